import { getOutcome, isCompleted } from "@taptrail/core/results/outcomes";
import type { Participant } from "@taptrail/core/results/summarize";
import { describePath, getTaskAttempt } from "@taptrail/core/results/visits";
import { ApiError } from "@taptrail/protocol/errors";
import type { Session } from "@taptrail/protocol/sessions";
import { eq } from "drizzle-orm";
import { getTimestamp, type ServerContext } from "../context";
import { runTransaction, type Transaction } from "../database/connection";
import { readTestScreens, type TestScreens } from "./frozen-prototypes";
import { publishResultsChanged } from "./live-results";
import { sessions, type SessionRow } from "./tables";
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

type ParticipantRow = Pick<
  SessionRow,
  "visits" | "elapsedMs" | "goalRoute" | "endReason" | "isExcluded"
> & { isPresent: boolean };

export function createParticipant(row: ParticipantRow, { goalIndex }: TestScreens): Participant {
  return {
    outcome: getOutcome(row, goalIndex !== -1),
    isExcluded: row.isExcluded,
    ...getTaskAttempt(row.visits, goalIndex, row.elapsedMs),
  };
}

export function serializeSession(row: SessionRow, screens: TestScreens, now: string): Session {
  const { id, testId, testerLabel, consentVoice, startedAt, endedAt, audioKey } = row;
  const isPresent = row.presentUntil > now;
  const { visits, ...participant } = createParticipant({ ...row, isPresent }, screens);
  return {
    id,
    testId,
    testerLabel,
    consentVoice,
    startedAt,
    endedAt,
    audioKey,
    completed: isCompleted(participant.outcome),
    ...participant,
    ...describePath(visits, screens.screenIds),
  };
}

export async function createSessionResponse(
  { database, clock }: ServerContext,
  { session, test }: OwnedSession,
): Promise<Session> {
  return serializeSession(session, await readTestScreens(database, test), getTimestamp(clock));
}
