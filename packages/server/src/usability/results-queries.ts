import { createOutcomeCounts, getOutcome } from "@taptrail/core/results/outcomes";
import { summarizeStudy } from "@taptrail/core/results/summarize-study";
import { listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { OutcomeCounts, TestResults } from "@taptrail/protocol/results";
import type { Page } from "@taptrail/protocol/route";
import type { Session } from "@taptrail/protocol/sessions";
import { and, asc, count, desc, eq, gt, isNull, lt } from "drizzle-orm";
import { tests } from "../content/tables";
import { getTimestamp, type ServerContext } from "../context";
import { readFrozenPrototype } from "./frozen-prototypes";
import { matchPresentSession, readSessionRecords } from "./session-records";
import { readSessionDetails, serializeSession } from "./session-rows";
import { sessions, taskAttempts, type SessionRow } from "./tables";

const SESSION_PAGE_SIZE = 100;

export async function readResults(context: ServerContext, test: Test): Promise<TestResults> {
  const [prototype, records] = await Promise.all([
    test.status === "draft" ? { screens: [] } : readFrozenPrototype(context.database, test),
    readSessionRecords(context, test),
  ]);
  return summarizeStudy({ steps: test.steps, prototype, ...records });
}

export async function findAdjacentSessionId(
  { database }: ServerContext,
  session: SessionRow,
  direction: "previous" | "next",
): Promise<string | null> {
  const [compare, order] = direction === "next" ? ([gt, asc] as const) : ([lt, desc] as const);
  const [row] = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.testId, session.testId),
        compare(sessions.participantNumber, session.participantNumber),
      ),
    )
    .orderBy(order(sessions.participantNumber))
    .limit(1);
  return row?.id ?? null;
}

/** `cursor` is the participant number after which the page starts. */
export async function listSessions(
  context: ServerContext,
  test: Test,
  cursor = "0",
): Promise<Page<Session>> {
  const rows = await context.database
    .select()
    .from(sessions)
    .where(and(eq(sessions.testId, test.id), gt(sessions.participantNumber, Number(cursor))))
    .orderBy(sessions.participantNumber)
    .limit(SESSION_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, SESSION_PAGE_SIZE);
  const details = await readSessionDetails(
    context,
    test,
    pageRows.map(({ id }) => id),
  );
  return {
    items: pageRows.map((row) => serializeSession(row, details)),
    nextCursor: rows.length > SESSION_PAGE_SIZE ? String(pageRows.at(-1)?.participantNumber) : null,
  };
}

export async function listTestOutcomes(
  { database, clock }: ServerContext,
  projectId: string,
): Promise<{ testId: string; outcomeCounts: OutcomeCounts }[]> {
  const { testId, stepIndex, goalRoute, endReason } = taskAttempts;
  const { steps } = tests;
  const isPresent = matchPresentSession(getTimestamp(clock)).as("is_present");
  const groups = await database
    .select({ testId, steps, stepIndex, goalRoute, endReason, isPresent, sessionCount: count() })
    .from(taskAttempts)
    .innerJoin(sessions, eq(sessions.id, taskAttempts.sessionId))
    .innerJoin(tests, eq(tests.id, testId))
    .where(
      and(eq(tests.projectId, projectId), isNull(tests.deletedAt), eq(sessions.isExcluded, false)),
    )
    .groupBy(tests.id, testId, stepIndex, goalRoute, endReason, isPresent);
  const countsByTestId = new Map<string, OutcomeCounts>();
  for (const group of groups) {
    const [firstTask] = listTasks(group.steps);
    if (firstTask?.stepIndex !== group.stepIndex) continue;
    const counts = countsByTestId.get(group.testId) ?? createOutcomeCounts();
    counts[getOutcome(group, firstTask.goalScreenIds.length > 0)] += group.sessionCount;
    countsByTestId.set(group.testId, counts);
  }
  return [...countsByTestId].map(([id, outcomeCounts]) => ({ testId: id, outcomeCounts }));
}
