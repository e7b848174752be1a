import { createOutcomeCounts, getOutcome } from "@taptrail/core/results/outcomes";
import { summarizeStudy, type StudyRecords } from "@taptrail/core/results/summarize-study";
import { listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { OutcomeCounts, TestResults } from "@taptrail/protocol/results";
import type { Page } from "@taptrail/protocol/route";
import type { Session } from "@taptrail/protocol/sessions";
import {
  and,
  asc,
  count,
  desc,
  eq,
  gt,
  isNull,
  lt,
  max,
  min,
  sql,
  type Column,
  type SQL,
} from "drizzle-orm";
import { tests } from "../content/tables";
import { getTimestamp, type Clock, type ServerContext } from "../context";
import { readFrozenPrototype } from "./frozen-prototypes";
import { readSessionDetails, serializeSession } from "./session-rows";
import { sessionAnswers, sessions, taskAttempts, type SessionRow } from "./tables";

const SESSION_PAGE_SIZE = 100;

function selectIsPresent(clock: Clock): SQL.Aliased<boolean> {
  return sql<boolean>`${sessions.presentUntil} > ${getTimestamp(clock)}`.as("is_present");
}

function matchCountedSession(sessionId: Column, testId: string): SQL | undefined {
  return and(
    eq(sessions.id, sessionId),
    eq(sessions.testId, testId),
    eq(sessions.isExcluded, false),
  );
}

function listAttempts(
  { database, clock }: ServerContext,
  testId: string,
): Promise<StudyRecords["attempts"]> {
  const { stepIndex, visits, goalRoute, startT, endT, endReason, hintT } = taskAttempts;
  const sessionColumns = { elapsedMs: sessions.elapsedMs, isPresent: selectIsPresent(clock) };
  return database
    .select({ stepIndex, visits, goalRoute, startT, endT, endReason, hintT, ...sessionColumns })
    .from(taskAttempts)
    .innerJoin(sessions, matchCountedSession(taskAttempts.sessionId, testId))
    .where(eq(taskAttempts.testId, testId))
    .orderBy(sessions.participantNumber);
}

function listAnswerGroups(
  { database }: ServerContext,
  testId: string,
): Promise<StudyRecords["answerGroups"]> {
  const { stepIndex, kind, rating, choiceIndexes, text } = sessionAnswers;
  const hasText = sql<boolean>`${text} <> ''`.as("has_text");
  return database
    .select({ stepIndex, kind, rating, choiceIndexes, hasText, count: count() })
    .from(sessionAnswers)
    .innerJoin(sessions, matchCountedSession(sessionAnswers.sessionId, testId))
    .where(eq(sessionAnswers.testId, testId))
    .groupBy(stepIndex, kind, rating, choiceIndexes, hasText);
}

async function countSessions(
  { database, clock }: ServerContext,
  testId: string,
): Promise<StudyRecords["sessions"]> {
  const { isExcluded, startedAt, endedAt, presentUntil } = sessions;
  const isActive = and(isNull(endedAt), gt(presentUntil, getTimestamp(clock)));
  const activeCount = sql<number>`(count(*) filter (where ${isActive}))::int`;
  const groups = await database
    .select({
      isExcluded,
      sessionCount: count(),
      activeCount,
      start: min(startedAt),
      end: max(startedAt),
    })
    .from(sessions)
    .where(eq(sessions.testId, testId))
    .groupBy(isExcluded);
  const counted = groups.find((group) => !group.isExcluded);
  return {
    sessionCount: counted?.sessionCount ?? 0,
    activeCount: counted?.activeCount ?? 0,
    excludedCount: groups.find((group) => group.isExcluded)?.sessionCount ?? 0,
    period: counted?.start && counted.end ? { start: counted.start, end: counted.end } : null,
  };
}

export async function readResults(context: ServerContext, test: Test): Promise<TestResults> {
  const [prototype, attempts, answerGroups, sessionCounts] = await Promise.all([
    test.status === "draft" ? { screens: [] } : readFrozenPrototype(context.database, test),
    listAttempts(context, test.id),
    listAnswerGroups(context, test.id),
    countSessions(context, test.id),
  ]);
  return summarizeStudy({
    steps: test.steps,
    prototype,
    attempts,
    answerGroups,
    sessions: sessionCounts,
  });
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
