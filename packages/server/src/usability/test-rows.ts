import type { Test } from "@taptrail/protocol/entities/test";
import type { Role } from "@taptrail/protocol/roles";
import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import { projects, tests } from "../content/tables";
import type { Executor } from "../database/connection";
import { memoizeQuery } from "../database/queries";
import { matchMembership } from "../orgs/access";
import { memberships } from "../orgs/tables";
import { sessions, type SessionRow } from "./tables";

export interface OwnedTest {
  test: Test;
  orgId: string;
}

export interface OwnedSession extends OwnedTest {
  session: SessionRow;
}

const IS_NOT_DELETED = and(isNull(tests.deletedAt), isNull(projects.deletedAt));

/** Finds nothing for a deleted test or project. */
export async function findTest(executor: Executor, condition: SQL): Promise<OwnedTest | null> {
  const [row] = await executor
    .select({ test: tests, orgId: projects.orgId })
    .from(tests)
    .innerJoin(projects, eq(projects.id, tests.projectId))
    .where(and(condition, IS_NOT_DELETED));
  return row ?? null;
}

const getTestWithRoleQuery = memoizeQuery((executor) =>
  executor
    .select({ test: tests, orgId: projects.orgId, role: memberships.role })
    .from(tests)
    .innerJoin(projects, eq(projects.id, tests.projectId))
    .leftJoin(memberships, matchMembership(projects.orgId, sql.placeholder("userId")))
    .where(and(eq(tests.id, sql.placeholder("testId")), IS_NOT_DELETED))
    .prepare("select_test_with_role"),
);

/** Like `findTest`, with the role of `userId` in the test's org from the same round trip. */
export async function findTestWithRole(
  executor: Executor,
  testId: string,
  userId: string,
): Promise<(OwnedTest & { role: Role | null }) | null> {
  const [row] = await getTestWithRoleQuery(executor).execute({ testId, userId });
  return row ?? null;
}

/** Finds nothing for a deleted test or project. */
export async function findSession(
  executor: Executor,
  condition: SQL,
): Promise<OwnedSession | null> {
  const [row] = await executor
    .select({ session: sessions, test: tests, orgId: projects.orgId })
    .from(sessions)
    .innerJoin(tests, eq(tests.id, sessions.testId))
    .innerJoin(projects, eq(projects.id, tests.projectId))
    .where(and(condition, IS_NOT_DELETED));
  return row ?? null;
}
