import type { Commit } from "@taptrail/core/edits/commit";
import { isWriteOf } from "@taptrail/core/edits/edit-batch";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { idSchema } from "@taptrail/protocol/fields";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import type { Job } from "../jobs/queue";

/** Reads the images of some screens, and gives them their titles and their hotspots' labels. */
export const readScreensJob: Job<{ projectId: string; screenIds: string[] }> = {
  name: "read-screens",
  dataSchema: z.object({ projectId: idSchema, screenIds: z.array(idSchema) }),
  pollingIntervalSeconds: 1,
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
  if (screenReader && screenIds.length > 0)
    await jobQueue.enqueue(transaction, readScreensJob, { projectId: change.scope.id, screenIds });
}
