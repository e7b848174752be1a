import { createHash } from "node:crypto";
import type { Org, User } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import type { SoleAdminOrg } from "@taptrail/protocol/routes/me";
import { and, desc, eq, isNull } from "drizzle-orm";
import { recordActivity } from "../activity/record-activity";
import { activityEvents } from "../activity/tables";
import { deleteCodes } from "../auth/code-store";
import { unconfirmedIdentities, users } from "../auth/tables";
import { projects } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Executor, type Transaction } from "../database/connection";
import { lockMembers, lockUser } from "../orgs/locks";
import { publishMembersChanged } from "../orgs/membership-changes";
import { countAdmins, listMemberships } from "../orgs/membership-rows";
import { deleteOrgRows } from "../orgs/org-deletion";
import { listUserOrgs } from "../orgs/org-rows";
import { memberships } from "../orgs/tables";

async function isSoleAdmin(executor: Executor, org: Org): Promise<boolean> {
  return org.role === "admin" && (await countAdmins(executor, org.id)) === 1;
}

function computeFingerprint(org: Omit<SoleAdminOrg, "fingerprint">): string {
  const memberIds = org.otherMembers.map((member) => member.id);
  const listedValues = [org.id, org.name, [...org.projectNames].sort(), memberIds.sort()];
  return createHash("sha256").update(JSON.stringify(listedValues)).digest("base64url");
}

export async function listSoleAdminOrgs(
  executor: Executor,
  userId: string,
): Promise<SoleAdminOrg[]> {
  const soleAdminOrgs: SoleAdminOrg[] = [];
  for (const org of await listUserOrgs(executor, userId)) {
    if (!(await isSoleAdmin(executor, org))) continue;
    const orgMemberships = await listMemberships(executor, org.id);
    const liveProjects = await executor
      .select({ name: projects.name })
      .from(projects)
      .where(and(eq(projects.orgId, org.id), isNull(projects.deletedAt)))
      .orderBy(desc(projects.updatedAt));
    const listing = {
      id: org.id,
      name: org.name,
      projectNames: liveProjects.map((project) => project.name),
      otherMembers: orgMemberships.filter(
        (row) => row.status === "active" && row.userId !== userId,
      ),
    };
    soleAdminOrgs.push({ ...listing, fingerprint: computeFingerprint(listing) });
  }
  return soleAdminOrgs;
}

interface ConfirmedPreview {
  confirmedOrgIds?: string[];
  confirmedFingerprints?: string[];
}

function isConfirmed(values: string[], confirmedValues = values): boolean {
  const confirmedSet = new Set(confirmedValues);
  return confirmedSet.size === values.length && values.every((value) => confirmedSet.has(value));
}

function checkPreview(soleAdminOrgs: SoleAdminOrg[], preview: ConfirmedPreview): void {
  const orgIds = soleAdminOrgs.map((org) => org.id);
  const fingerprints = soleAdminOrgs.map((org) => org.fingerprint);
  if (
    isConfirmed(orgIds, preview.confirmedOrgIds) &&
    isConfirmed(fingerprints, preview.confirmedFingerprints)
  )
    return;
  throw new ApiError(
    "invalid",
    "The list of what goes with your account has changed, so nothing was deleted. Check it and confirm again.",
  );
}

/** Returns the ids of the orgs that had invited the user's address. */
async function deleteUserRows(
  { secretKey }: ServerContext,
  transaction: Transaction,
  { id, email }: User,
): Promise<string[]> {
  const invitations = await transaction
    .delete(memberships)
    .where(eq(memberships.invitedEmail, email))
    .returning({ orgId: memberships.orgId });
  await transaction.delete(unconfirmedIdentities).where(eq(unconfirmedIdentities.email, email));
  await deleteCodes(transaction, secretKey, email);
  // Locks activity rows before the user row, in the same order as an edit by this user does.
  await transaction
    .update(activityEvents)
    .set({ actorId: null })
    .where(eq(activityEvents.actorId, id));
  await transaction.delete(users).where(eq(users.id, id));
  return invitations.map(({ orgId }) => orgId);
}

/** One transaction, which also enqueues the file deletions, so a crash leaves all or nothing. */
export async function deleteAccount(
  context: ServerContext,
  user: User,
  preview: ConfirmedPreview,
): Promise<void> {
  const affectedUserIds = [user.id];
  const affectedOrgIds: string[] = [];
  await runTransaction(context.database, async (transaction) => {
    await lockUser(transaction, user.id);
    // Every user's orgs are listed in the same order, so two deletions cannot deadlock.
    for (const org of await listUserOrgs(transaction, user.id))
      await lockMembers(transaction, org.id);

    checkPreview(await listSoleAdminOrgs(transaction, user.id), preview);

    // Listed again, because a role may have changed before its lock was granted.
    for (const org of await listUserOrgs(transaction, user.id)) {
      if (await isSoleAdmin(transaction, org)) {
        affectedUserIds.push(...(await deleteOrgRows(context, transaction, org.id)));
        continue;
      }
      const origin = { orgId: org.id, actorId: user.id, at: getTimestamp(context.clock) };
      await recordActivity(transaction, origin, [
        {
          verb: "left",
          objectType: "org",
          objectId: org.id,
          objectName: org.name,
          projectId: null,
        },
      ]);
      affectedOrgIds.push(org.id);
    }
    affectedOrgIds.push(...(await deleteUserRows(context, transaction, user)));
  });

  for (const userId of new Set(affectedUserIds))
    context.eventBus.publish({ type: "access.changed", userId });
  for (const orgId of affectedOrgIds) publishMembersChanged(context.eventBus, orgId);
}
