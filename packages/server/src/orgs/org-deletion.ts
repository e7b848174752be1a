import { eq } from "drizzle-orm";
import { projects } from "../content/tables";
import type { ServerContext } from "../context";
import { acquireLock, runTransaction, type Transaction } from "../database/connection";
import { deleteMediaPrefixJob } from "../media/deletion-jobs";
import { authorizeAdmin } from "./access";
import { lockMembers } from "./locks";
import { listMemberships } from "./membership-rows";
import { deletedOrgs, orgs } from "./tables";

/** Returns the ids of the users who lose access. The org's other rows go by cascade. */
export async function deleteOrgRows(
  { jobQueue }: ServerContext,
  transaction: Transaction,
  orgId: string,
): Promise<string[]> {
  // The cascade would deadlock with an edit in progress, so it waits for each document's lock.
  const orgProjects = await transaction
    .select({ id: projects.id })
    .from(projects)
    .where(eq(projects.orgId, orgId));
  for (const { id } of [{ id: orgId }, ...orgProjects]) await acquireLock(transaction, id);

  const orgMemberships = await listMemberships(transaction, orgId);
  await transaction.delete(orgs).where(eq(orgs.id, orgId));
  await transaction.insert(deletedOrgs).values({ id: orgId });
  await jobQueue.enqueue(transaction, deleteMediaPrefixJob, { prefix: orgId });
  return orgMemberships.flatMap((membership) => membership.userId ?? []);
}

export async function deleteOrg(
  context: ServerContext,
  actorId: string,
  orgId: string,
): Promise<void> {
  const memberIds = await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, orgId);
    await authorizeAdmin(transaction, orgId, actorId);
    return deleteOrgRows(context, transaction, orgId);
  });
  for (const userId of memberIds) context.eventBus.publish({ type: "access.changed", userId });
}
