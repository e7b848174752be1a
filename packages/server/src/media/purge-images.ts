import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { and, eq, isNotNull, isNull, lte, not, sql } from "drizzle-orm";
import { z } from "zod";
import { getImageLockKey } from "../content/stored-images";
import { screens } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction } from "../database/connection";
import { handleJob, type Job, type JobHandler } from "../jobs/queue";
import { snapshotRows } from "../snapshots/tables";
import { deleteOrphanedImagesJob } from "./deletion-jobs";
import { images } from "./tables";

const purgeImagesJob: Job<object> = {
  name: "purge-unreferenced-images",
  dataSchema: z.object({}),
  schedule: "47 3 * * *",
};

/** `screens` includes tombstones, and duplicates in any project. */
const isUnreferenced = sql`(
  not exists (select from ${screens} where ${screens.imageKey} = ${images.key})
  and not exists (select from ${snapshotRows} where ${snapshotRows.imageKey} = ${images.key})
)`;

async function markUnreferencedImages({ database, clock }: ServerContext): Promise<void> {
  await database
    .update(images)
    .set({ unreferencedSince: null })
    .where(and(isNotNull(images.unreferencedSince), not(isUnreferenced)));
  await database
    .update(images)
    .set({ unreferencedSince: getTimestamp(clock) })
    .where(and(isNull(images.unreferencedSince), isUnreferenced));
}

/** Deletes the images that nothing has referred to for 30 days. */
export async function purgeUnreferencedImages(context: ServerContext): Promise<void> {
  const { database, clock, jobQueue } = context;
  await markUnreferencedImages(context);
  const cutoff = getTimestamp(clock, -RESTORE_WINDOW_MS);
  const isExpired = and(lte(images.unreferencedSince, cutoff), isUnreferenced);
  const orgs = await database.selectDistinct({ id: images.orgId }).from(images).where(isExpired);
  for (const org of orgs) {
    await runTransaction(database, async (transaction) => {
      // Waits for edits that have read one of the images, so that their references are seen.
      await acquireLock(transaction, getImageLockKey(org.id));
      const deletedImages = await transaction
        .delete(images)
        .where(and(eq(images.orgId, org.id), isExpired))
        .returning({ orgId: images.orgId, imageKey: images.key });
      await jobQueue.enqueue(transaction, deleteOrphanedImagesJob, { images: deletedImages });
    });
  }
}

export function createImagePurgeHandler(context: ServerContext): JobHandler {
  return handleJob(purgeImagesJob, () => purgeUnreferencedImages(context));
}
