import type { Test } from "@taptrail/protocol/entities/test";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import { projects, tests } from "../content/tables";
import type { Executor } from "../database/connection";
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
