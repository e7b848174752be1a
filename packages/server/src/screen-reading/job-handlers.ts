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
import { readScreensJob } from "./reading-jobs";
import type { ScreenReader } from "./screen-reader";
import { isUnreadScreen } from "./stored-readings";
import { imageReadings } from "./tables";

/** A job with more screens enqueues the rest, so that other projects get their turn. */
const SCREENS_PER_JOB = 4;
/** About a minute's work, which is the longest that a new upload waits behind older screens. */
const IMAGES_PER_SWEEP = 30;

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

async function readScreen(
  context: ReadingContext,
  projectId: string,
  screenId: string,
): Promise<void> {
  const { database, eventBus } = context;
  const view = await findProjectUnchecked(context, projectId);
  const screen = view?.screensById.get(screenId);
  const image = screen && (await findImage(database, screen.imageKey));
  if (!screen || !image || image.orgId !== view?.project.orgId) return;
  const reading =
    (await findReadingByHash(database, image)) ?? (await analyzeImage(context, image));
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
}

function enqueueScreens(
  { database, jobQueue }: ServerContext,
  projectId: string,
  screenIds: string[],
): Promise<void> {
  return runTransaction(database, (transaction) =>
    jobQueue.enqueue(transaction, readScreensJob, { projectId, screenIds }),
  );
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
    await enqueueScreens(
      context,
      projectId,
      projectRows.map(({ id }) => id),
    );
}

export function createReadingHandlers(
  context: ServerContext,
  elementFinder: ElementFinder,
): JobHandler[] {
  const { screenReader } = context;
  if (!screenReader) return [];
  return [
    handleJob(sweepJob, () => enqueueUnreadScreens(context)),
    handleJob(readScreensJob, async ({ projectId, screenIds }) => {
      for (const screenId of screenIds.slice(0, SCREENS_PER_JOB))
        await readScreen({ ...context, screenReader, elementFinder }, projectId, screenId);
      if (screenIds.length > SCREENS_PER_JOB)
        await enqueueScreens(context, projectId, screenIds.slice(SCREENS_PER_JOB));
    }),
  ];
}
