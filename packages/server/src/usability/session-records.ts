import type { StudyRecords } from "@taptrail/core/results/summarize-study";
import type { Visits } from "@taptrail/core/results/visits";
import type { EndReason, GoalRoute } from "@taptrail/protocol/sessions";
import {
  and,
  count,
  eq,
  gt,
  isNull,
  max,
  min,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { aggregateColumn, memoizeQuery } from "../database/queries";
import { sessionAnswers, sessions, taskAttempts } from "./tables";

/** Bounds the size of one row, and lets Node parse a batch while PostgreSQL builds the next. */
const SESSIONS_PER_BATCH = 200;

const TEST_ID = sql.placeholder("testId");
const NOW = sql.placeholder("now");

type QueryValues = Record<"testId" | "now", string>;

export function selectIsPresent(now: string | Placeholder): SQL.Aliased<boolean> {
  return sql<boolean>`${sessions.presentUntil} > ${now}`.as("is_present");
}

function matchCountedSession(sessionId: Column): SQL | undefined {
  return and(
    eq(sessions.id, sessionId),
    eq(sessions.testId, TEST_ID),
    eq(sessions.isExcluded, false),
  );
}

const getAttemptBatchesQuery = memoizeQuery((executor) => {
  const { stepIndex, visits, goalRoute, startT, endT, endReason, hintT } = taskAttempts;
  const batchIndex = sql`${sessions.participantNumber} / ${SESSIONS_PER_BATCH}`.as("batch_index");
  const sessionColumns = {
    batchIndex,
    elapsedMs: sessions.elapsedMs,
    isPresent: selectIsPresent(NOW),
  };
  const attempts = executor
    .select({ stepIndex, visits, goalRoute, startT, endT, endReason, hintT, ...sessionColumns })
    .from(taskAttempts)
    .innerJoin(sessions, matchCountedSession(taskAttempts.sessionId))
    .where(eq(taskAttempts.testId, TEST_ID))
    .orderBy(batchIndex, sessions.participantNumber)
    .as("attempts");
  return executor
    .select({
      stepIndex: aggregateColumn<number>(attempts.stepIndex),
      visits: aggregateColumn<Visits>(attempts.visits),
      goalRoute: aggregateColumn<GoalRoute | null>(attempts.goalRoute),
      startT: aggregateColumn<number>(attempts.startT),
      endT: aggregateColumn<number | null>(attempts.endT),
      endReason: aggregateColumn<EndReason | null>(attempts.endReason),
      hintT: aggregateColumn<number | null>(attempts.hintT),
      elapsedMs: aggregateColumn<number>(attempts.elapsedMs),
      isPresent: aggregateColumn<boolean>(attempts.isPresent),
    })
    .from(attempts)
    .groupBy(attempts.batchIndex)
    .orderBy(attempts.batchIndex)
    .prepare("select_attempt_batches");
});

/** In the order of the participants. */
async function listAttempts(
  executor: Executor,
  values: QueryValues,
): Promise<StudyRecords["attempts"]> {
  const batches = await getAttemptBatchesQuery(executor).execute(values);
  return batches.flatMap((columns) =>
    columns.visits.map((visits, index) => ({
      visits,
      stepIndex: columns.stepIndex[index] ?? 0,
      goalRoute: columns.goalRoute[index] ?? null,
      startT: columns.startT[index] ?? 0,
      endT: columns.endT[index] ?? null,
      endReason: columns.endReason[index] ?? null,
      hintT: columns.hintT[index] ?? null,
      elapsedMs: columns.elapsedMs[index] ?? 0,
      isPresent: columns.isPresent[index] ?? false,
    })),
  );
}

const getAnswerGroupsQuery = memoizeQuery((executor) => {
  const { stepIndex, kind, rating, choiceIndexes, text } = sessionAnswers;
  const hasText = sql<boolean>`${text} <> ''`.as("has_text");
  return executor
    .select({ stepIndex, kind, rating, choiceIndexes, hasText, count: count() })
    .from(sessionAnswers)
    .innerJoin(sessions, matchCountedSession(sessionAnswers.sessionId))
    .where(eq(sessionAnswers.testId, TEST_ID))
    .groupBy(stepIndex, kind, rating, choiceIndexes, hasText)
    .prepare("select_answer_groups");
});

const getSessionGroupsQuery = memoizeQuery((executor) => {
  const { isExcluded, startedAt, endedAt, presentUntil } = sessions;
  const isActive = and(isNull(endedAt), gt(presentUntil, NOW));
  return executor
    .select({
      isExcluded,
      sessionCount: count(),
      activeCount: sql<number>`(count(*) filter (where ${isActive}))::int`,
      start: min(startedAt),
      end: max(startedAt),
    })
    .from(sessions)
    .where(eq(sessions.testId, TEST_ID))
    .groupBy(isExcluded)
    .prepare("select_session_groups");
});

async function countSessions(
  executor: Executor,
  values: QueryValues,
): Promise<StudyRecords["sessions"]> {
  const groups = await getSessionGroupsQuery(executor).execute(values);
  const counted = groups.find((group) => !group.isExcluded);
  return {
    sessionCount: counted?.sessionCount ?? 0,
    activeCount: counted?.activeCount ?? 0,
    excludedCount: groups.find((group) => group.isExcluded)?.sessionCount ?? 0,
    period: counted?.start && counted.end ? { start: counted.start, end: counted.end } : null,
  };
}

/** What a test's sessions contribute to its results. */
export async function readSessionRecords(
  { database, clock }: ServerContext,
  testId: string,
): Promise<Omit<StudyRecords, "steps" | "prototype">> {
  const values = { testId, now: getTimestamp(clock) };
  const [attempts, answerGroups, sessionCounts] = await Promise.all([
    listAttempts(database, values),
    getAnswerGroupsQuery(database).execute(values),
    countSessions(database, values),
  ]);
  return { attempts, answerGroups, sessions: sessionCounts };
}
