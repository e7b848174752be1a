import {
  estimatePin,
  getPinRegion,
  movePinWithRegion,
  PIN_REGION_WIDTHS,
  type PinPosition,
} from "@taptrail/core/comments/pin-position";
import type { Commit } from "@taptrail/core/edits/commit";
import { isWriteOf } from "@taptrail/core/edits/edit-batch";
import type { Point } from "@taptrail/core/geometry/rect";
import { idSchema } from "@taptrail/protocol/fields";
import { and, eq, inArray, notInArray, sql } from "drizzle-orm";
import { z } from "zod";
import { projects, screens } from "../content/tables";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import type { PairAnalyzer } from "../image-analysis/pair-analyzer";
import { handleJob, type Job, type JobHandler, type JobQueue } from "../jobs/queue";
import type { ImageRow } from "../media/image-rows";
import { images } from "../media/tables";
import { commentThreads, type ThreadRow } from "./tables";
import { runThreadTransaction } from "./thread-transaction";

/** Finds the spots of a screen's threads in its current image. */
export const followPinsJob: Job<{ screenId: string }> = {
  name: "follow-comment-pins",
  dataSchema: z.object({ screenId: idSchema }),
};

/** Enqueues a job for each screen with threads whose new image became readable in `commit`. */
export async function enqueuePinJobs(
  jobQueue: JobQueue,
  transaction: Transaction,
  { writes }: Commit,
): Promise<void> {
  const screenIds = writes
    .filter((write) => isWriteOf(write, "screen"))
    .filter(({ before, after }) => before && after.placeholder !== null)
    .filter(
      ({ before, after }) => before?.imageKey !== after.imageKey || before.placeholder === null,
    )
    .map(({ after }) => after.id);
  if (screenIds.length === 0) return;
  const rows = await transaction
    .selectDistinct({ screenId: commentThreads.screenId })
    .from(commentThreads)
    .where(inArray(commentThreads.screenId, screenIds));
  for (const row of rows) await jobQueue.enqueue(transaction, followPinsJob, row);
}

/** A thread's spot on an image where it is known. */
interface KnownSpot extends Point {
  threadId: string;
  imageKey: string;
}

function getOriginalSpot({ id, imageKey, x, y }: ThreadRow): KnownSpot {
  return { threadId: id, imageKey, x, y };
}

/** A spot that changes a little with each export may match only its latest image. */
function listLatestSpots(threads: ThreadRow[]): KnownSpot[] {
  return threads.flatMap(({ id, positions }) => {
    const position = positions.findLast(({ isEstimated }) => !isEstimated);
    return position ? { ...position, threadId: id } : [];
  });
}

interface PinSearch {
  analyzer: PairAnalyzer;
  sources: ImageRow[];
  target: ImageRow;
}

/** The points in `target`, by thread id. Each round searches for what earlier ones did not find. */
async function locateSpots(
  { analyzer, sources, target }: PinSearch,
  rounds: KnownSpot[][],
): Promise<Map<string, Point>> {
  const pointsByThreadId = new Map<string, Point>();

  async function searchImage(source: ImageRow, spots: KnownSpot[]): Promise<void> {
    for (const regionWidth of PIN_REGION_WIDTHS) {
      const queries = spots
        .filter((spot) => spot.imageKey === source.key && !pointsByThreadId.has(spot.threadId))
        .map((spot) => ({ spot, region: getPinRegion(spot, source, regionWidth) }));
      if (queries.length === 0) return;
      const regions = queries.map(({ region }) => region);
      const { rects } = await analyzer.locateRegions({ source, target }, { rects: regions });
      for (const [index, { spot, region }] of queries.entries()) {
        const rect = rects[index];
        if (rect) pointsByThreadId.set(spot.threadId, movePinWithRegion(spot, region, rect));
      }
    }
  }

  for (const spots of rounds) for (const source of sources) await searchImage(source, spots);
  return pointsByThreadId;
}

async function followPins(
  context: ServerContext,
  analyzer: PairAnalyzer,
  screenId: string,
): Promise<void> {
  const { database } = context;
  const [row] = await database
    .select({ screen: screens, target: images })
    .from(screens)
    .innerJoin(projects, eq(projects.id, screens.projectId))
    .innerJoin(images, and(eq(images.key, screens.imageKey), eq(images.orgId, projects.orgId)))
    .where(eq(screens.id, screenId));
  if (!row) return;
  const { screen, target } = row;
  const lacksPosition = and(
    eq(commentThreads.screenId, screenId),
    notInArray(commentThreads.imageKey, [target.key, ""]),
    sql`not ${commentThreads.positions} @> ${JSON.stringify([{ imageKey: target.key }])}::jsonb`,
  );
  const threads = await database.select().from(commentThreads).where(lacksPosition);
  if (threads.length === 0) return;

  const rounds = [threads.map(getOriginalSpot), listLatestSpots(threads)];
  const sourceKeys = new Set(rounds.flat().map((spot) => spot.imageKey));
  const sources = await database
    .select()
    .from(images)
    .where(and(eq(images.orgId, target.orgId), inArray(images.key, [...sourceKeys])));
  const pointsByThreadId = await locateSpots({ analyzer, sources, target }, rounds);

  const project = { orgId: target.orgId, projectId: screen.projectId };
  await runThreadTransaction(context, project, async (transaction) => {
    for (const thread of threads) {
      const point = pointsByThreadId.get(thread.id);
      const source = sources.find(({ key }) => key === thread.imageKey) ?? target;
      const position: PinPosition = {
        ...(point ?? estimatePin(thread, source, screen)),
        imageKey: target.key,
        isEstimated: !point,
      };
      await transaction
        .update(commentThreads)
        .set({
          positions: sql`${commentThreads.positions} || ${JSON.stringify([position])}::jsonb`,
        })
        .where(and(eq(commentThreads.id, thread.id), lacksPosition));
    }
    return threads.map(({ id }) => id);
  });
}

export function createPinFollowHandler(context: ServerContext, analyzer: PairAnalyzer): JobHandler {
  return handleJob(followPinsJob, ({ screenId }) => followPins(context, analyzer, screenId));
}
