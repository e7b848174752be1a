import { groupBy } from "@taptrail/core/collections/group-by";
import { getAnalysisSize } from "@taptrail/core/image-analysis/find-elements";
import { ApiError } from "@taptrail/protocol/errors";
import {
  EMPTY_READING,
  getReadingsQueryKey,
  type ScreenReading,
} from "@taptrail/protocol/screen-reading";
import { and, desc, eq, inArray, isNotNull, isNull } from "drizzle-orm";
import { z } from "zod";
import { findProjectUnchecked } from "../content/read-document";
import { projects, screens } from "../content/tables";
import type { ServerContext } from "../context";
import { runTransaction, type Executor } from "../database/connection";
import { decodeOriginal } from "../image-analysis/decode-rgb";
import type { ElementFinder } from "../image-analysis/element-finder";
import { handleJob, type Job, type JobHandler } from "../jobs/queue";
import { findImage, type ImageRow } from "../media/image-rows";
import { images } from "../media/tables";
import { applyReading } from "./apply-reading";
import { readScreensJob, type ReadingBatch } from "./reading-jobs";
import type { ScreenReader } from "./screen-reader";
import { isUnreadScreen } from "./stored-readings";
import { imageReadings } from "./tables";

/** About a minute's work. */
const IMAGES_PER_SWEEP = 30;
/** Exceeds any project's screen count, so that swept screens never delay an upload. */
const SWEEP_BACKLOG_COUNT = 1_000_000;

const sweepJob: Job<object> = {
  name: "find-unread-screens",
  dataSchema: z.object({}),
  schedule: "* * * * *",
};

interface ReadingContext extends ServerContext {
  screenReader: ScreenReader;
  elementFinder: ElementFinder;
}

/** The reading of `image`, or of another upload of the same file to its org. */
async function findReadingByHash(
  executor: Executor,
  { orgId, imageHash }: ImageRow,
): Promise<ScreenReading | undefined> {
  const [row] = await executor
    .select({ reading: imageReadings.reading })
    .from(imageReadings)
    .innerJoin(images, eq(images.key, imageReadings.imageKey))
    .where(and(eq(images.orgId, orgId), eq(images.imageHash, imageHash)))
    .limit(1);
  return row?.reading;
}

async function analyzeImage(context: ReadingContext, row: ImageRow): Promise<ScreenReading> {
  try {
    return await context.screenReader.readScreen({
      elements: await context.elementFinder.listElements(row),
      image: await decodeOriginal(context.mediaStore, row, getAnalysisSize(row)),
      sourceSize: { width: row.width, height: row.height },
    });
  } catch (error) {
    // No retry brings back an original that the media store has lost.
    if (error instanceof ApiError && error.code === "not_found") return EMPTY_READING;
    throw error;
  }
}

/** Returns true if it ran text recognition, and false if that was not needed. */
async function readScreen(
  context: ReadingContext,
  projectId: string,
  screenId: string,
): Promise<boolean> {
  const { database, eventBus } = context;
  const view = await findProjectUnchecked(context, projectId);
  const screen = view?.screensById.get(screenId);
  const image = screen && (await findImage(database, screen.imageKey));
  if (!screen || !image || image.orgId !== view?.project.orgId) return false;
  const storedReading = await findReadingByHash(database, image);
  const reading = storedReading ?? (await analyzeImage(context, image));
  await database
    .insert(imageReadings)
    .values({ imageKey: image.key, reading })
    .onConflictDoNothing();
  await applyReading(context, screen, reading);
  eventBus.publish({
    type: "invalidated",
    orgId: image.orgId,
    queryKey: getReadingsQueryKey(projectId),
  });
  return !storedReading;
}

function enqueueBatch({ database, jobQueue }: ServerContext, batch: ReadingBatch): Promise<void> {
  return runTransaction(database, (transaction) =>
    jobQueue.enqueue(transaction, readScreensJob, batch),
  );
}

/** Runs text recognition at most once, and enqueues the screens of `batch` that remain. */
async function readBatch(context: ReadingContext, batch: ReadingBatch): Promise<void> {
  let doneCount = 0;
  for (const screenId of batch.screenIds) {
    doneCount += 1;
    if (await readScreen(context, batch.projectId, screenId)) break;
  }
  if (doneCount === batch.screenIds.length) return;
  await enqueueBatch(context, {
    projectId: batch.projectId,
    screenIds: batch.screenIds.slice(doneCount),
    backlogCount: batch.backlogCount + doneCount,
  });
}

/** Enqueues screens that were stored with no job, those of recently edited projects first. */
export async function enqueueUnreadScreens(context: ServerContext): Promise<void> {
  const { database } = context;
  const unreadKeys = database
    .select({ imageKey: screens.imageKey })
    .from(screens)
    .innerJoin(projects, eq(projects.id, screens.projectId))
    .where(and(isUnreadScreen, isNotNull(screens.placeholder), isNull(projects.deletedAt)))
    .orderBy(desc(projects.updatedAt))
    .limit(IMAGES_PER_SWEEP);
  // Includes every copy of a screen, since none of them counts as unread once the image is read.
  const rows = await database
    .select({ id: screens.id, projectId: screens.projectId })
    .from(screens)
    .where(inArray(screens.imageKey, unreadKeys));
  for (const [projectId, projectRows] of groupBy(rows, (row) => row.projectId))
    await enqueueBatch(context, {
      projectId,
      screenIds: projectRows.map(({ id }) => id),
      backlogCount: SWEEP_BACKLOG_COUNT,
    });
}

export function createReadingHandlers(
  context: ServerContext,
  elementFinder: ElementFinder,
): JobHandler[] {
  const { screenReader } = context;
  if (!screenReader) return [];
  return [
    handleJob(sweepJob, () => enqueueUnreadScreens(context)),
    handleJob(readScreensJob, (batch) =>
      readBatch({ ...context, screenReader, elementFinder }, batch),
    ),
  ];
}
