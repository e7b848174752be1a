import { ACCOUNT_LIMITS, type Org } from "@taptrail/protocol/accounts";
import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import type { Executor } from "../database/connection";
import { memberships, orgs } from "./tables";

export function listUserOrgs(executor: Executor, userId: string): Promise<Org[]> {
  return executor
    .select({
      id: orgs.id,
      name: orgs.name,
      createdAt: orgs.createdAt,
      version: orgs.version,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(orgs, eq(orgs.id, memberships.orgId))
    .where(eq(memberships.userId, userId))
    .orderBy(orgs.createdAt, orgs.id);
}

/** Throws when `userId` cannot join or create another org. */
export async function checkOrgLimit(executor: Executor, userId: string): Promise<void> {
  const { orgsPerUser } = ACCOUNT_LIMITS;
  if ((await executor.$count(memberships, eq(memberships.userId, userId))) < orgsPerUser) return;
  throw new ApiError("invalid", `You can belong to ${orgsPerUser} organisations at most`);
}
