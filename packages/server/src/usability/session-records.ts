import { groupBy } from "@taptrail/core/collections/group-by";
import type { StudyRecords } from "@taptrail/core/results/summarize-study";
import { sumCounts, type Visits } from "@taptrail/core/results/visits";
import type { Test } from "@taptrail/protocol/entities/test";
import type { EndReason, GoalRoute } from "@taptrail/protocol/sessions";
import {
  and,
  count,
  eq,
  isNotNull,
  isNull,
  max,
  min,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { getTimestamp, type ServerContext } from "../context";
import type { Executor } from "../database/connection";
import { aggregateColumn, memoizeQuery } from "../database/queries";
import { sessionAnswers, sessions, taskAttempts } from "./tables";

/** Bounds the size of one row. */
const SESSIONS_PER_BATCH = 200;
/** About 30 MB, or ten studies of 1,000 sessions. */
const MAX_CACHED_VISIT_COUNT = 500_000;

const TEST_ID = sql.placeholder("testId");
const NOW = sql.placeholder("now");
const SKIPPED_NUMBERS = sql.placeholder("skippedNumbers");

type QueryValues = Record<"testId" | "now", string>;

type SessionAttempt = StudyRecords["attempts"][number] & {
  participantNumber: number;
  isEnded: boolean;
};
type AttemptsByParticipant = ReadonlyMap<number, SessionAttempt[]>;

export function matchPresentSession(now: string | Placeholder): SQL<boolean> {
  return sql<boolean>`${sessions.presentUntil} > ${now}`;
}

function matchCountedSession(sessionId: Column): SQL | undefined {
  return and(
    eq(sessions.id, sessionId),
    eq(sessions.testId, TEST_ID),
    eq(sessions.isExcluded, false),
  );
}

const getAttemptBatchesQuery = memoizeQuery((executor) =>
  executor
    .select({
      stepIndex: aggregateColumn<number>(taskAttempts.stepIndex),
      visits: aggregateColumn<Visits>(taskAttempts.visits),
      goalRoute: aggregateColumn<GoalRoute | null>(taskAttempts.goalRoute),
      startT: aggregateColumn<number>(taskAttempts.startT),
      endT: aggregateColumn<number | null>(taskAttempts.endT),
      endReason: aggregateColumn<EndReason | null>(taskAttempts.endReason),
      hintT: aggregateColumn<number | null>(taskAttempts.hintT),
      participantNumber: aggregateColumn<number>(sessions.participantNumber),
      elapsedMs: aggregateColumn<number>(sessions.elapsedMs),
      isPresent: aggregateColumn<boolean>(matchPresentSession(NOW)),
      isEnded: aggregateColumn<boolean>(isNotNull(sessions.endedAt)),
    })
    .from(taskAttempts)
    .innerJoin(sessions, matchCountedSession(taskAttempts.sessionId))
    .where(
      and(
        eq(taskAttempts.testId, TEST_ID),
        sql`${sessions.participantNumber} not in (select unnest(${SKIPPED_NUMBERS}::int[]))`,
      ),
    )
    .groupBy(sql`${sessions.participantNumber} / ${SESSIONS_PER_BATCH}`)
    .prepare("select_attempt_batches"),
);

/** Leaves out the participants with `skippedNumbers`. */
async function listAttempts(
  executor: Executor,
  values: QueryValues,
  skippedNumbers: number[],
): Promise<SessionAttempt[]> {
  const batches = await getAttemptBatchesQuery(executor).execute({ ...values, skippedNumbers });
  return batches.flatMap((columns) =>
    columns.visits.map((visits, index) => ({
      visits,
      stepIndex: columns.stepIndex[index] ?? 0,
      goalRoute: columns.goalRoute[index] ?? null,
      startT: columns.startT[index] ?? 0,
      endT: columns.endT[index] ?? null,
      endReason: columns.endReason[index] ?? null,
      hintT: columns.hintT[index] ?? null,
      participantNumber: columns.participantNumber[index] ?? 0,
      elapsedMs: columns.elapsedMs[index] ?? 0,
      isPresent: columns.isPresent[index] ?? false,
      isEnded: columns.isEnded[index] ?? false,
    })),
  );
}

// An ended session takes no more events, and a link token never has a participant number twice.
const endedAttemptsByLinkToken = new LRUCache<string, AttemptsByParticipant>({
  maxSize: MAX_CACHED_VISIT_COUNT,
  sizeCalculation: (attempts) =>
    sumCounts([...attempts.values()].flat().map(({ visits }) => visits.screenIndexes.length)),
});

/** Reads each ended session once, so the result can include one that is now excluded or deleted. */
async function readAttempts(
  executor: Executor,
  values: QueryValues,
  linkToken: string,
): Promise<AttemptsByParticipant> {
  const cachedEntries = [...(endedAttemptsByLinkToken.get(linkToken) ?? [])];
  const cachedNumbers = cachedEntries.map(([participantNumber]) => participantNumber);
  const attempts = await listAttempts(executor, values, cachedNumbers);
  const entries = [...groupBy(attempts, ({ participantNumber }) => participantNumber)];
  const endedEntries = entries.filter(([, [{ isEnded, isPresent }]]) => isEnded && !isPresent);
  if (endedEntries.length > 0)
    endedAttemptsByLinkToken.set(linkToken, new Map([...cachedEntries, ...endedEntries]));
  return new Map([...cachedEntries, ...entries]);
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
  const { isExcluded, startedAt, endedAt, participantNumber } = sessions;
  const isActive = and(isNull(endedAt), matchPresentSession(NOW));
  return executor
    .select({
      isExcluded,
      participantNumbers: sql<
        number[]
      >`json_agg(${participantNumber} order by ${participantNumber})`,
      activeCount: sql<number>`(count(*) filter (where ${isActive}))::int`,
      start: min(startedAt),
      end: max(startedAt),
    })
    .from(sessions)
    .where(eq(sessions.testId, TEST_ID))
    .groupBy(isExcluded)
    .prepare("select_session_groups");
});

/** What a test's sessions contribute to its results. A draft has no link token, and no sessions. */
export async function readSessionRecords(
  { database, clock }: ServerContext,
  test: Test,
): Promise<Omit<StudyRecords, "steps" | "prototype">> {
  const values = { testId: test.id, now: getTimestamp(clock) };
  const [attempts, answerGroups, sessionGroups] = await Promise.all([
    readAttempts(database, values, test.linkToken ?? ""),
    getAnswerGroupsQuery(database).execute(values),
    getSessionGroupsQuery(database).execute(values),
  ]);
  const counted = sessionGroups.find((group) => !group.isExcluded);
  return {
    attempts: counted?.participantNumbers.flatMap((number) => attempts.get(number) ?? []) ?? [],
    answerGroups,
    sessions: {
      sessionCount: counted?.participantNumbers.length ?? 0,
      activeCount: counted?.activeCount ?? 0,
      excludedCount:
        sessionGroups.find((group) => group.isExcluded)?.participantNumbers.length ?? 0,
      period: counted?.start && counted.end ? { start: counted.start, end: counted.end } : null,
    },
  };
}

const getSessionsDigestQuery = memoizeQuery((executor) => {
  const { participantNumber } = sessions;
  // PostgreSQL's `xmin` changes with each write to the row, which every batch of events makes.
  const state = sql`row(${participantNumber}, ${sessions}.xmin, ${matchPresentSession(NOW)})::text`;
  return executor
    .select({
      digest: sql<string | null>`md5(string_agg(${state}, '' order by ${participantNumber}))`,
    })
    .from(sessions)
    .where(eq(sessions.testId, TEST_ID))
    .prepare("select_sessions_digest");
});

/** Changes whenever a session of `test` starts, is written to, times out or is deleted. */
export async function readSessionsDigest(
  { database, clock }: ServerContext,
  test: Test,
): Promise<string> {
  const values = { testId: test.id, now: getTimestamp(clock) };
  const [row] = await getSessionsDigestQuery(database).execute(values);
  return row?.digest ?? "";
}
