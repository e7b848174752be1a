import { listGoalIndexes, measureAttempt } from "@taptrail/core/results/attempts";
import { createOutcomeCounts, getOutcome } from "@taptrail/core/results/outcomes";
import { summarizeResults } from "@taptrail/core/results/summarize";
import { listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { OutcomeCounts, TestResults } from "@taptrail/protocol/results";
import type { Page } from "@taptrail/protocol/route";
import type { Session } from "@taptrail/protocol/sessions";
import { and, count, eq, gt, isNull, sql, type SQL } from "drizzle-orm";
import { tests } from "../content/tables";
import { getTimestamp, type Clock, type ServerContext } from "../context";
import { readTestScreenIds } from "./frozen-prototypes";
import { readSessionDetails, serializeSession } from "./session-rows";
import { sessions, taskAttempts } from "./tables";

const SESSION_PAGE_SIZE = 100;

function selectIsPresent(clock: Clock): SQL.Aliased<boolean> {
  return sql<boolean>`${sessions.presentUntil} > ${getTimestamp(clock)}`.as("is_present");
}

export async function readResults(
  { database, clock }: ServerContext,
  test: Test,
): Promise<TestResults> {
  const screenIds = await readTestScreenIds(database, test);
  const [task] = listTasks(test.steps);
  const goalIndexes = listGoalIndexes(screenIds, task);
  const { visits, goalRoute, startT, endT, endReason, hintT } = taskAttempts;
  const { elapsedMs, isExcluded } = sessions;
  const isPresent = selectIsPresent(clock);
  const rows = await database
    .select({ visits, goalRoute, startT, endT, endReason, hintT, elapsedMs, isExcluded, isPresent })
    .from(taskAttempts)
    .innerJoin(sessions, eq(sessions.id, taskAttempts.sessionId))
    .where(and(eq(taskAttempts.testId, test.id), eq(taskAttempts.stepIndex, task?.stepIndex ?? 0)))
    .orderBy(sessions.participantNumber);
  const participants = rows.map((row) => ({
    ...measureAttempt(row, goalIndexes),
    isExcluded: row.isExcluded,
  }));
  return summarizeResults(participants, screenIds);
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
  const isPresent = selectIsPresent(clock);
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
