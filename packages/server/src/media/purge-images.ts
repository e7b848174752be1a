import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { and, eq, isNotNull, isNull, lte, not, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { commentThreads } from "../comments/tables";
import { getImageLockKey } from "../content/stored-images";
import { screens } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction, type Transaction } from "../database/connection";
import { handleJob, type Job, type JobHandler } from "../jobs/queue";
import { snapshotRows } from "../snapshots/tables";
import { deleteOrphanedImagesJob } from "./deletion-jobs";
import { images } from "./tables";

/** An edit that refers to a newer image may still be queued on a device. */
const MIN_UNUSED_IMAGE_AGE_MS = 24 * 60 * 60_000;

const purgeImagesJob: Job<object> = {
  name: "purge-unreferenced-images",
  dataSchema: z.object({}),
  schedule: "47 3 * * *",
};

/** `screens` includes tombstones, and duplicates in any project. */
const isUnreferenced = sql`(
  not exists (select from ${screens} where ${screens.imageKey} = ${images.key})
  and not exists (select from ${snapshotRows} where ${snapshotRows.imageKey} = ${images.key})
  and not exists (select from ${commentThreads} where ${commentThreads.imageKey} = ${images.key})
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

async function deleteUnreferencedImages(
  { jobQueue }: ServerContext,
  transaction: Transaction,
  orgId: string,
  filter: SQL,
): Promise<void> {
  // Waits for edits that have read one of the images, so that their references are seen.
  await acquireLock(transaction, getImageLockKey(orgId));
  const deletedImages = await transaction
    .delete(images)
    .where(and(eq(images.orgId, orgId), isUnreferenced, filter))
    .returning({ orgId: images.orgId, imageKey: images.key });
  if (deletedImages.length > 0)
    await jobQueue.enqueue(transaction, deleteOrphanedImagesJob, { images: deletedImages });
}

/** Deletes the images that nothing has referred to for 30 days. */
export async function purgeUnreferencedImages(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  await markUnreferencedImages(context);
  const isExpired = lte(images.unreferencedSince, getTimestamp(clock, -RESTORE_WINDOW_MS));
  const orgs = await database.selectDistinct({ id: images.orgId }).from(images).where(isExpired);
  for (const org of orgs) {
    await runTransaction(database, (transaction) =>
      deleteUnreferencedImages(context, transaction, org.id, isExpired),
    );
  }
}

/** Deletes an org's unreferenced images without the wait of 30 days. */
export function purgeUnusedOrgImages(context: ServerContext, orgId: string): Promise<void> {
  const isOldEnough = lte(images.createdAt, getTimestamp(context.clock, -MIN_UNUSED_IMAGE_AGE_MS));
  return runTransaction(context.database, (transaction) =>
    deleteUnreferencedImages(context, transaction, orgId, isOldEnough),
  );
}

/** Runs `deleteRows`, and deletes the images to which only those rows referred. */
export async function deleteRowsWithImages(
  context: ServerContext,
  transaction: Transaction,
  orgId: string,
  deleteRows: () => Promise<void>,
): Promise<void> {
  // No image can be uploaded or replaced between the two reads.
  await acquireLock(transaction, getImageLockKey(orgId));
  const unrelatedImages = await transaction
    .select({ key: images.key })
    .from(images)
    .where(and(eq(images.orgId, orgId), isUnreferenced));
  await deleteRows();
  const unrelatedKeys = sql.param(unrelatedImages.map(({ key }) => key));
  await deleteUnreferencedImages(
    context,
    transaction,
    orgId,
    sql`${images.key} <> all(${unrelatedKeys}::text[])`,
  );
}

export function createImagePurgeHandler(context: ServerContext): JobHandler {
  return handleJob(purgeImagesJob, () => purgeUnreferencedImages(context));
}
