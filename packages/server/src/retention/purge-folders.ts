import { and, eq, gt, lt, sql } from "drizzle-orm";
import { deleteChangeLog } from "../content/change-log";
import { folders } from "../content/tables";
import { acquireLock, type Transaction } from "../database/connection";
import { orgs } from "../orgs/tables";

/** The `deletedAt` of a purged folder. No restore window reaches it. */
export const FOLDER_PURGE_TIME = new Date(0).toISOString();

/** A folder's tombstone is permanent, so its purge erases the name and keeps the row. */
export async function purgeFolders(
  transaction: Transaction,
  orgId: string,
  cutoff: string,
): Promise<void> {
  await acquireLock(transaction, orgId);
  const isExpired = and(lt(folders.deletedAt, cutoff), gt(folders.deletedAt, FOLDER_PURGE_TIME));
  const { rowCount } = await transaction
    .update(folders)
    .set({ name: "Deleted folder", deletedAt: FOLDER_PURGE_TIME })
    .where(and(eq(folders.orgId, orgId), isExpired));
  if (!rowCount) return;
  await deleteChangeLog(transaction, orgId, { kind: "org", id: orgId });
  await transaction
    .update(orgs)
    .set({ documentVersion: sql`${orgs.documentVersion} + 1` })
    .where(eq(orgs.id, orgId));
}
