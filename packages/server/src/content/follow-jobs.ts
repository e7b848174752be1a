import type { Commit } from "@taptrail/core/edits/commit";
import { isWriteOf } from "@taptrail/core/edits/edit-batch";
import { isReadyForAnalysis } from "@taptrail/core/edits/following";
import { idSchema } from "@taptrail/protocol/fields";
import { z } from "zod";
import type { Transaction } from "../database/connection";
import type { Job, JobQueue } from "../jobs/queue";

/** Moves a screen's hotspots and bars to where their controls are in its new image. */
export const followScreenJob: Job<{ screenId: string }> = {
  name: "follow-screen",
  dataSchema: z.object({ screenId: idSchema }),
  workerCount: 2,
  pollingIntervalSeconds: 0.5,
};

/** Enqueues a job for each screen that `commit` gave both a reason for analysis and its image. */
export async function enqueueFollowJobs(
  jobQueue: JobQueue,
  transaction: Transaction,
  { writes }: Commit,
): Promise<void> {
  for (const { before, after } of writes.filter((write) => isWriteOf(write, "screen"))) {
    const hasJob = before?.imageKey === after.imageKey && isReadyForAnalysis(before);
    if (isReadyForAnalysis(after) && !hasJob)
      await jobQueue.enqueue(transaction, followScreenJob, { screenId: after.id });
  }
}
