import type { Membership } from "@taptrail/protocol/accounts";
import type { ActivityVerb } from "@taptrail/protocol/activity";
import { eq, sql } from "drizzle-orm";
import { recordActivity } from "../activity/record-activity";
import { users } from "../auth/tables";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Executor, type Transaction } from "../database/connection";
import type { EventBus } from "../realtime/event-bus";
import { lockMembers, lockUser } from "./locks";
import { requireMembership } from "./membership-rows";
import { memberships } from "./tables";

interface MembershipChange {
  membership: Membership;
  /** Absent when the change leaves no activity. */
  verb?: ActivityVerb;
}

/** Makes the org's clients refetch the two lists that show its members. */
export function publishMembersChanged(eventBus: EventBus, orgId: string): void {
  eventBus.publish(
    { type: "invalidated", orgId, queryKey: ["members", orgId] },
    { type: "activity", orgId },
  );
}

/** The member, or the existing account that an invitation is addressed to. */
async function findAffectedUserId(
  executor: Executor,
  { userId, invitedEmail }: Membership,
): Promise<string | null> {
  if (invitedEmail === null) return userId;
  const [user] = await executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, invitedEmail));
  return user?.id ?? null;
}

/** Runs `applyChange` under the org's members lock, records its activity, and publishes its events. */
export async function commitMembershipChange(
  { database, clock, eventBus }: ServerContext,
  { orgId, actorId }: { orgId: string; actorId: string },
  applyChange: (transaction: Transaction) => Promise<MembershipChange>,
): Promise<Membership> {
  const result = await runTransaction(database, async (transaction) => {
    await lockUser(transaction, actorId);
    await lockMembers(transaction, orgId);
    const { membership, verb } = await applyChange(transaction);
    if (verb) {
      // Someone who declines never joined, so the org does not learn their name.
      const origin = {
        orgId,
        actorId: verb === "declined" ? null : actorId,
        at: getTimestamp(clock),
      };
      await recordActivity(transaction, origin, [
        {
          verb,
          objectType: "membership",
          objectId: membership.id,
          objectName: "",
          memberUserId: membership.userId,
          projectId: null,
          details: { role: membership.role },
        },
      ]);
    }
    return { membership, userId: await findAffectedUserId(transaction, membership) };
  });

  if (result.userId) eventBus.publish({ type: "access.changed", userId: result.userId });
  publishMembersChanged(eventBus, orgId);
  return result.membership;
}

export interface MembershipRequest {
  membershipId: string;
  actor: { id: string; email: string };
}

/** `commitMembershipChange` for an existing membership, which is read again under the lock. */
export async function changeMembership(
  context: ServerContext,
  { membershipId, actor }: MembershipRequest,
  applyChange: (transaction: Transaction, membership: Membership) => Promise<MembershipChange>,
): Promise<Membership> {
  const { orgId } = await requireMembership(context.database, membershipId);
  return commitMembershipChange(context, { orgId, actorId: actor.id }, async (transaction) =>
    applyChange(transaction, await requireMembership(transaction, membershipId)),
  );
}

export async function updateMembership(
  transaction: Transaction,
  id: string,
  values: Partial<typeof memberships.$inferInsert>,
): Promise<Membership> {
  await transaction
    .update(memberships)
    .set({ ...values, version: sql`${memberships.version} + 1` })
    .where(eq(memberships.id, id));
  return requireMembership(transaction, id);
}
