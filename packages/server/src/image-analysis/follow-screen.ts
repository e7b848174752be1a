import {
  applyFollowResult,
  isReadyForAnalysis,
  type FollowResult,
} from "@taptrail/core/edits/following";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { and, eq, inArray, isNotNull } from "drizzle-orm";
import { followScreenJob } from "../content/follow-jobs";
import { hotspots, projects, screens } from "../content/tables";
import { writeDocument } from "../content/write-document";
import type { ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { handleJob, type JobHandler } from "../jobs/queue";
import type { ImageRow } from "../media/image-rows";
import { images } from "../media/tables";
import type { PairAnalyzer } from "./pair-analyzer";

interface FollowTask {
  orgId: string;
  screen: Screen;
  /** Those that have an origin. */
  hotspots: Hotspot[];
}

/** Includes deleted rows, so that a restored screen does not wait for ever. */
async function findFollowTask(executor: Executor, screenId: string): Promise<FollowTask | null> {
  const [row] = await executor
    .select({ screen: screens, orgId: projects.orgId })
    .from(screens)
    .innerJoin(projects, eq(projects.id, screens.projectId))
    .where(eq(screens.id, screenId));
  if (!row || !isReadyForAnalysis(row.screen)) return null;
  const hasOrigin = and(eq(hotspots.screenId, screenId), isNotNull(hotspots.origin));
  return { ...row, hotspots: await executor.select().from(hotspots).where(hasOrigin) };
}

/** Usually one key. A hotspot that an earlier analysis did not find has an older origin. */
function listOriginKeys(task: FollowTask): string[] {
  const origins = [task.screen.barOrigin, ...task.hotspots.map(({ origin }) => origin)];
  return [...new Set(origins.flatMap((origin) => origin?.imageKey ?? []))];
}

/** An origin is client input, so only the images of the screen's org count. */
async function readImages(executor: Executor, task: FollowTask): Promise<Map<string, ImageRow>> {
  const keys = [task.screen.imageKey, ...listOriginKeys(task)];
  const rows = await executor
    .select()
    .from(images)
    .where(and(eq(images.orgId, task.orgId), inArray(images.key, keys)));
  return new Map(rows.map((row) => [row.key, row]));
}

async function analyzeScreen(
  analyzer: PairAnalyzer,
  task: FollowTask,
  imagesByKey: Map<string, ImageRow>,
): Promise<FollowResult> {
  const { screen } = task;
  const target = imagesByKey.get(screen.imageKey);
  const result: FollowResult = {
    screen,
    hotspots: task.hotspots,
    bars: null,
    rectsById: new Map(),
  };
  for (const key of listOriginKeys(task)) {
    const source = imagesByKey.get(key);
    if (!source || !target) continue;
    const origins = task.hotspots.flatMap(({ id, origin }) =>
      origin?.imageKey === key ? { ...origin, id } : [],
    );
    const barOrigin = screen.barOrigin?.imageKey === key ? screen.barOrigin : undefined;
    const { rects, bars } = await analyzer.locateRegions(
      { source, target },
      {
        rects: origins,
        bars: barOrigin && {
          header: barOrigin.headerPx / source.height,
          footer: barOrigin.footerPx / source.height,
        },
      },
    );
    for (const [index, { id }] of origins.entries()) result.rectsById.set(id, rects[index] ?? null);
    if (bars) {
      const toPixels = (fraction: number): number => Math.round(fraction * target.height);
      result.bars = { headerPx: toPixels(bars.header), footerPx: toPixels(bars.footer) };
    }
  }
  return result;
}

async function runFollowTask(
  context: ServerContext,
  analyzer: PairAnalyzer,
  task: FollowTask,
): Promise<void> {
  const imagesByKey = await readImages(context.database, task);
  const result = await analyzeScreen(analyzer, task, imagesByKey);
  await writeDocument(context, {
    scope: { kind: "project", id: task.screen.projectId },
    author: null,
    async plan(_document, transaction) {
      const hasImageArrived = (await readImages(transaction, task)).size > imagesByKey.size;
      return hasImageArrived
        ? { edits: [] }
        : { edits: [], writeRows: (batch) => applyFollowResult(batch, result) };
    },
  });
}

/** Idempotent, since every position is derived from an origin that the job never writes. */
async function followScreen(
  context: ServerContext,
  analyzer: PairAnalyzer,
  screenId: string,
): Promise<void> {
  let task = await findFollowTask(context.database, screenId);
  // Edits that arrive during one pass can leave work for another.
  while (task) {
    await runFollowTask(context, analyzer, task);
    task = await findFollowTask(context.database, screenId);
  }
}

export function createFollowHandler(context: ServerContext, analyzer: PairAnalyzer): JobHandler {
  return handleJob(followScreenJob, async ({ screenId }, isLastAttempt) => {
    try {
      await followScreen(context, analyzer, screenId);
    } catch (error) {
      if (!isLastAttempt) throw error;
      // No region counts as found, so the hotspots are marked for a check and the analysis ends.
      const locateRegions = () => Promise.resolve({ rects: [], bars: null });
      await followScreen(context, { ...analyzer, locateRegions }, screenId);
    }
  });
}
