import type { Membership } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import type { Role } from "@taptrail/protocol/roles";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Transaction } from "../database/connection";
import { authorizeAdmin } from "./access";
import { changeMembership, updateMembership, type MembershipRequest } from "./membership-changes";
import { countAdmins } from "./membership-rows";
import { memberships } from "./tables";

async function checkNotLastAdmin(transaction: Transaction, membership: Membership): Promise<void> {
  if (membership.status !== "active" || membership.role !== "admin") return;
  if ((await countAdmins(transaction, membership.orgId)) > 1) return;
  throw new ApiError(
    "invalid",
    "An organisation needs an admin. Make someone else an admin first.",
  );
}

export function changeRole(
  context: ServerContext,
  request: MembershipRequest,
  role: Role,
): Promise<Membership> {
  return changeMembership(context, request, async (transaction, membership) => {
    await authorizeAdmin(transaction, membership.orgId, request.actor.id);
    if (membership.role === role) return { membership };
    await checkNotLastAdmin(transaction, membership);
    return {
      membership: await updateMembership(transaction, membership.id, { role }),
      verb: "role-changed",
    };
  });
}

/** An admin removes a member or withdraws an invitation; anyone leaves or declines their own. */
export async function deleteMembership(
  context: ServerContext,
  request: MembershipRequest,
): Promise<void> {
  const { actor } = request;
  await changeMembership(context, request, async (transaction, membership) => {
    const isOwn = membership.userId === actor.id || membership.invitedEmail === actor.email;
    if (!isOwn) await authorizeAdmin(transaction, membership.orgId, actor.id);
    await checkNotLastAdmin(transaction, membership);
    await transaction.delete(memberships).where(eq(memberships.id, membership.id));
    if (membership.status === "active") return { membership, verb: isOwn ? "left" : "removed" };
    return { membership, verb: isOwn ? "declined" : "withdrawn" };
  });
}
