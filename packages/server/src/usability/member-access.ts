import { ApiError } from "@taptrail/protocol/errors";
import type { Permission, Role } from "@taptrail/protocol/roles";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { authorizeOrg, checkPermission } from "../orgs/access";
import { sessions } from "./tables";
import { findSession, findTestWithRole, type OwnedSession, type OwnedTest } from "./test-rows";

interface MemberCall {
  user: { id: string };
  params: { id: string };
}

export async function authorizeTest(
  { database }: ServerContext,
  { user, params }: MemberCall,
  permission: Permission,
): Promise<OwnedTest> {
  const owned = await findTestWithRole(database, params.id, user.id);
  if (!owned) throw new ApiError("not_found", "This test no longer exists");
  checkPermission(owned.role, permission);
  return owned;
}

export async function authorizeSession(
  { database }: ServerContext,
  { user, params }: MemberCall,
  permission: Permission,
): Promise<OwnedSession & { role: Role }> {
  const owned = await findSession(database, eq(sessions.id, params.id));
  if (!owned) throw new ApiError("not_found", "This session no longer exists");
  const role = await authorizeOrg(database, { orgId: owned.orgId, userId: user.id, permission });
  return { ...owned, role };
}
