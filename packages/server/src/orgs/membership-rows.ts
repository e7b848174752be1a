import { ACCOUNT_LIMITS, type Invitation, type Membership } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { users } from "../auth/tables";
import { getTimestamp, type ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { memberships, orgs } from "./tables";

const INVITATION_LIFETIME_MS = ACCOUNT_LIMITS.invitationLifetimeDays * 24 * 60 * 60_000;

async function selectMemberships(executor: Executor, filter: SQL): Promise<Membership[]> {
  const rows = await executor
    .select({
      id: memberships.id,
      orgId: memberships.orgId,
      userId: memberships.userId,
      user: { email: users.email, displayName: users.displayName },
      role: memberships.role,
      status: memberships.status,
      invitedEmail: memberships.invitedEmail,
      invitedAt: memberships.invitedAt,
      hasDeliveryFailed: memberships.hasDeliveryFailed,
      version: memberships.version,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(filter)
    .orderBy(users.displayName, memberships.invitedEmail, memberships.id);
  return rows.map(({ invitedAt, ...membership }) => {
    const expiresAt = new Date(Date.parse(invitedAt) + INVITATION_LIFETIME_MS).toISOString();
    return { ...membership, expiresAt: membership.status === "invited" ? expiresAt : null };
  });
}

export function listMemberships(executor: Executor, orgId: string): Promise<Membership[]> {
  return selectMemberships(executor, eq(memberships.orgId, orgId));
}

export async function requireMembership(executor: Executor, id: string): Promise<Membership> {
  const [membership] = await selectMemberships(executor, eq(memberships.id, id));
  if (!membership) throw new ApiError("not_found", "This member or invitation no longer exists");
  return membership;
}

export function countAdmins(executor: Executor, orgId: string): Promise<number> {
  return executor.$count(
    memberships,
    and(
      eq(memberships.orgId, orgId),
      eq(memberships.role, "admin"),
      eq(memberships.status, "active"),
    ),
  );
}

/** The unexpired invitations to `email`. */
export function listInvitations(
  { database, clock }: ServerContext,
  email: string,
): Promise<Invitation[]> {
  const expiryCutoff = getTimestamp(clock, -INVITATION_LIFETIME_MS);
  return database
    .select({
      id: memberships.id,
      orgId: orgs.id,
      orgName: orgs.name,
      role: memberships.role,
      inviterName: users.displayName,
    })
    .from(memberships)
    .innerJoin(orgs, eq(orgs.id, memberships.orgId))
    .leftJoin(users, eq(users.id, memberships.inviterId))
    .where(and(eq(memberships.invitedEmail, email), gt(memberships.invitedAt, expiryCutoff)))
    .orderBy(memberships.invitedAt);
}
