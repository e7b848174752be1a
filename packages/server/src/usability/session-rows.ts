import { listGoalIndexes, measureAttempt } from "@taptrail/core/results/attempts";
import { isCompleted } from "@taptrail/core/results/outcomes";
import { describePath } from "@taptrail/core/results/visits";
import { findTask, getFirstTaskIndex, listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import { answerSchema, type Measures, type Session } from "@taptrail/protocol/sessions";
import { eq, inArray } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Transaction } from "../database/connection";
import { readTestScreenIds } from "./frozen-prototypes";
import { publishResultsChanged } from "./live-results";
import {
  sessionAnswers,
  sessions,
  taskAttempts,
  type AnswerRow,
  type AttemptRow,
  type SessionRow,
} from "./tables";
import type { OwnedSession } from "./test-rows";

type SessionChanges = Partial<SessionRow>;

/** Runs `plan` with the session's row locked, and stores the changes that it returns. */
export async function changeSession(
  context: ServerContext,
  owned: OwnedSession,
  plan: (session: SessionRow, transaction: Transaction) => SessionChanges | Promise<SessionChanges>,
): Promise<OwnedSession> {
  const isThisSession = eq(sessions.id, owned.session.id);
  const session = await runTransaction(context.database, async (transaction) => {
    const [row] = await transaction.select().from(sessions).where(isThisSession).for("update");
    if (!row) throw new ApiError("not_found", "This session no longer exists");
    const changes = await plan(row, transaction);
    if (Object.keys(changes).length > 0)
      await transaction.update(sessions).set(changes).where(isThisSession);
    return { ...row, ...changes };
  });
  publishResultsChanged(context, owned);
  return { ...owned, session };
}

/** What serialising some sessions of one test needs beside their rows. */
interface SessionDetails {
  test: Test;
  screenIds: string[];
  attempts: AttemptRow[];
  answers: AnswerRow[];
  now: string;
}

const UNSTARTED_MEASURES = {
  isUnaided: false,
  durationMs: 0,
  tapCount: 0,
  missCount: 0,
  path: [],
  pathLength: 0,
};

export async function readSessionDetails(
  { database, clock }: ServerContext,
  test: Test,
  sessionIds: string[],
): Promise<SessionDetails> {
  const screenIds = await readTestScreenIds(database, test);
  const attempts = await database
    .select()
    .from(taskAttempts)
    .where(inArray(taskAttempts.sessionId, sessionIds))
    .orderBy(taskAttempts.stepIndex);
  const answers = await database
    .select()
    .from(sessionAnswers)
    .where(inArray(sessionAnswers.sessionId, sessionIds))
    .orderBy(sessionAnswers.stepIndex, sessionAnswers.startT);
  return { test, screenIds, attempts, answers, now: getTimestamp(clock) };
}

function measureTask(
  { test, screenIds, now }: SessionDetails,
  { elapsedMs, endedAt, presentUntil }: SessionRow,
  attempt: AttemptRow | undefined,
): Measures {
  const isPresent = endedAt === null && presentUntil > now;
  if (!attempt) return { ...UNSTARTED_MEASURES, outcome: isPresent ? "active" : "left" };
  const goalIndexes = listGoalIndexes(screenIds, findTask(test.steps, attempt.stepIndex));
  const { visits, ...measures } = measureAttempt({ ...attempt, elapsedMs, isPresent }, goalIndexes);
  return { ...measures, ...describePath(visits, screenIds) };
}

export function serializeSession(row: SessionRow, details: SessionDetails): Session {
  const { id, testId, testerLabel, consentVoice, startedAt, endedAt, audioKey, isExcluded } = row;
  const { steps } = details.test;
  const attemptRows = details.attempts.filter(({ sessionId }) => sessionId === id);
  const firstAttemptRow = attemptRows.find(
    ({ stepIndex }) => stepIndex === getFirstTaskIndex(steps),
  );
  const attempts = attemptRows.map((attempt) => {
    const { stepIndex, startT, endT } = attempt;
    return { stepIndex, startT, endT, ...measureTask(details, row, attempt) };
  });
  const completedCount = attempts.filter(({ outcome }) => isCompleted(outcome)).length;
  return {
    id,
    testId,
    testerLabel,
    consentVoice,
    startedAt,
    endedAt,
    audioKey,
    isExcluded,
    completed: completedCount === listTasks(steps).length,
    ...measureTask(details, row, firstAttemptRow),
    attempts,
    answers: details.answers
      .filter(({ sessionId }) => sessionId === id)
      .map((answer) => answerSchema.parse(answer)),
  };
}

export async function createSessionResponse(
  context: ServerContext,
  { session, test }: OwnedSession,
): Promise<Session> {
  return serializeSession(session, await readSessionDetails(context, test, [session.id]));
}
