import type { Commit } from "@taptrail/core/edits/commit";
import { isWriteOf } from "@taptrail/core/edits/edit-batch";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { idSchema } from "@taptrail/protocol/fields";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import type { Job } from "../jobs/queue";
import { countPendingScreens } from "./stored-readings";

const readingBatchSchema = z.object({
  projectId: idSchema,
  screenIds: z.array(idSchema),
  /** How many unread screens of the same project preceded `screenIds`. */
  backlogCount: z.int().default(0),
});

export type ReadingBatch = z.infer<typeof readingBatchSchema>;

/**
 * Reads the images of some screens, and gives them their titles and their hotspots' labels.
 * Every project's first unread screen precedes any project's second, so projects alternate.
 */
export const readScreensJob: Job<ReadingBatch> = {
  name: "read-screens",
  dataSchema: readingBatchSchema,
  pollingIntervalSeconds: 1,
  getPriority: ({ backlogCount }) => -backlogCount,
};

function isReadable({ deletedAt, placeholder }: Screen): boolean {
  return deletedAt === null && placeholder !== null;
}

/** Enqueues one job for the screens that `commit` restored or gave a stored image. */
export async function enqueueReadingJob(
  { jobQueue, screenReader }: ServerContext,
  transaction: Transaction,
  { writes, change }: Commit,
): Promise<void> {
  const screenIds = writes
    .filter((write) => isWriteOf(write, "screen"))
    .filter(
      ({ before, after }) =>
        isReadable(after) && !(before?.imageKey === after.imageKey && isReadable(before)),
    )
    .map(({ after }) => after.id);
  if (!screenReader || screenIds.length === 0) return;
  const projectId = change.scope.id;
  const pendingCount = await countPendingScreens(transaction, projectId);
  const backlogCount = Math.max(pendingCount - screenIds.length, 0);
  await jobQueue.enqueue(transaction, readScreensJob, { projectId, screenIds, backlogCount });
}
