import { ApiError } from "@taptrail/protocol/errors";
import { hasPermission, type Permission, type Role } from "@taptrail/protocol/roles";
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { memoizeQuery } from "../database/queries";
import { memberships } from "./tables";

export function matchMembership(orgId: SQLWrapper, userId: SQLWrapper): SQL | undefined {
  return and(eq(memberships.orgId, orgId), eq(memberships.userId, userId));
}

const getRoleQuery = memoizeQuery((executor) =>
  executor
    .select({ role: memberships.role })
    .from(memberships)
    .where(matchMembership(sql.placeholder("orgId"), sql.placeholder("userId")))
    .prepare("select_role"),
);

export async function findRole(
  executor: Executor,
  orgId: string,
  userId: string,
): Promise<Role | null> {
  const [membership] = await getRoleQuery(executor).execute({ orgId, userId });
  return membership?.role ?? null;
}

export function checkPermission(role: Role | null, permission: Permission): asserts role is Role {
  if (role === null) throw new ApiError("forbidden", "You aren't a member of this organisation");
  if (hasPermission(role, permission)) return;
  const permittedRoles = hasPermission("editor", permission) ? "editors and admins" : "admins";
  throw new ApiError("forbidden", `Only ${permittedRoles} can do this`);
}

interface OrgAccessRequest {
  orgId: string;
  userId: string;
  permission: Permission;
}

export async function authorizeOrg(
  executor: Executor,
  { orgId, userId, permission }: OrgAccessRequest,
): Promise<Role> {
  const role = await findRole(executor, orgId, userId);
  checkPermission(role, permission);
  return role;
}

/** A first check for a request whose org is named only by its unread body. */
export async function authorizeAnyOrg(
  executor: Executor,
  { userId, permission }: Omit<OrgAccessRequest, "orgId">,
): Promise<void> {
  const rows = await executor
    .selectDistinct({ role: memberships.role })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const bestRow = rows.find(({ role }) => hasPermission(role, permission)) ?? rows[0];
  checkPermission(bestRow?.role ?? null, permission);
}

export async function authorizeAdmin(
  executor: Executor,
  orgId: string,
  userId: string,
): Promise<void> {
  await authorizeOrg(executor, { orgId, userId, permission: "org.manage" });
}
