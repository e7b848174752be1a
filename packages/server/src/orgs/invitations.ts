import { randomUUID } from "node:crypto";
import { ACCOUNT_LIMITS, type Membership } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import type { Role } from "@taptrail/protocol/roles";
import { and, eq } from "drizzle-orm";
import { activityEvents } from "../activity/tables";
import { getTimestamp, type ServerContext } from "../context";
import { authorizeAdmin } from "./access";
import { mailInvitationJob } from "./invitation-job";
import {
  changeMembership,
  commitMembershipChange,
  updateMembership,
  type MembershipRequest,
} from "./membership-changes";
import { listMemberships, requireMembership } from "./membership-rows";
import { checkOrgLimit } from "./org-rows";
import { memberships } from "./tables";

interface NewInvitation {
  id?: string;
  orgId: string;
  invitedEmail: string;
  role: Role;
}

function findInvitationRefusal(existing: Membership[], email: string): string | null {
  const { membershipsPerOrg } = ACCOUNT_LIMITS;
  if (existing.some(({ user }) => user?.email === email)) return "This person is already a member";
  if (existing.some(({ invitedEmail }) => invitedEmail === email))
    return "This address is already invited. You can resend the invitation from the list.";
  if (existing.length >= membershipsPerOrg)
    return `An organisation can have ${membershipsPerOrg} members and invitations at most`;
  return null;
}

export function inviteMember(
  context: ServerContext,
  actorId: string,
  { id = randomUUID(), orgId, invitedEmail, role }: NewInvitation,
): Promise<Membership> {
  return commitMembershipChange(context, { orgId, actorId }, async (transaction) => {
    await authorizeAdmin(transaction, orgId, actorId);
    const existing = await listMemberships(transaction, orgId);
    const repeated = existing.find((row) => row.id === id && row.invitedEmail === invitedEmail);
    if (repeated) return { membership: repeated };
    const refusal = findInvitationRefusal(existing, invitedEmail);
    if (refusal) throw new ApiError("invalid", refusal, { field: "invitedEmail" });

    await transaction.insert(memberships).values({
      id,
      orgId,
      role,
      status: "invited",
      invitedEmail,
      inviterId: actorId,
      invitedAt: getTimestamp(context.clock),
    });
    await context.jobQueue.enqueue(transaction, mailInvitationJob, { membershipId: id });
    return { membership: await requireMembership(transaction, id), verb: "invited" };
  });
}

export function resendInvitation(
  context: ServerContext,
  request: MembershipRequest,
): Promise<Membership> {
  const { membershipId, actor } = request;
  return changeMembership(context, request, async (transaction, { orgId, status }) => {
    await authorizeAdmin(transaction, orgId, actor.id);
    if (status === "active") throw new ApiError("invalid", "This invitation was already accepted");
    await context.jobQueue.enqueue(transaction, mailInvitationJob, { membershipId });
    const values = { inviterId: actor.id, invitedAt: getTimestamp(context.clock) };
    return { membership: await updateMembership(transaction, membershipId, values) };
  });
}

export function acceptInvitation(
  context: ServerContext,
  request: MembershipRequest,
): Promise<Membership> {
  const { membershipId, actor } = request;
  return changeMembership(context, request, async (transaction, membership) => {
    if (membership.userId === actor.id) return { membership };
    if (membership.invitedEmail !== actor.email)
      throw new ApiError("forbidden", "This invitation was sent to another email address");
    if (membership.expiresAt && membership.expiresAt <= getTimestamp(context.clock))
      throw new ApiError("gone", "This invitation has expired. Ask an admin to resend it.");
    await checkOrgLimit(transaction, actor.id);

    // Earlier events showed the invited address, which is cleared below.
    await transaction
      .update(activityEvents)
      .set({ memberUserId: actor.id })
      .where(
        and(
          eq(activityEvents.orgId, membership.orgId),
          eq(activityEvents.objectType, "membership"),
          eq(activityEvents.objectId, membershipId),
        ),
      );
    const acceptedMembership = await updateMembership(transaction, membershipId, {
      userId: actor.id,
      status: "active",
      invitedEmail: null,
      hasDeliveryFailed: false,
    });
    return { membership: acceptedMembership, verb: "joined" };
  });
}
