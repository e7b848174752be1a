import { createAttempt } from "@taptrail/core/results/attempts";
import { ApiError } from "@taptrail/protocol/errors";
import { eq, sql } from "drizzle-orm";
import { hashToken } from "../auth/tokens";
import { getTimestamp, type ServerContext } from "../context";
import { acquireLock, runTransaction } from "../database/connection";
import { getPresenceDeadline } from "./append-events";
import { readFrozenPrototype } from "./frozen-prototypes";
import { publishResultsChanged } from "./live-results";
import { requireAttemptContext } from "./store-attempts";
import { publications, sessions, taskAttempts, type SessionRow } from "./tables";
import type { OwnedTest } from "./test-rows";
import { createTestEndedError } from "./tester-access";

interface NewSession {
  id: string;
  token: string;
  consentVoice: boolean;
  testerLabel?: string;
}

/** A repeat with the same `id` and `token` returns the existing session. */
export async function startSession(
  context: ServerContext,
  owned: OwnedTest,
  { id, token, consentVoice, testerLabel }: NewSession,
): Promise<SessionRow> {
  const { test } = owned;
  const tokenHash = hashToken(token);
  const prototype = await readFrozenPrototype(context.database, test);
  const session = await runTransaction(context.database, async (transaction) => {
    await acquireLock(transaction, `session/${id}`);
    const [existingSession] = await transaction.select().from(sessions).where(eq(sessions.id, id));
    if (existingSession?.tokenHash === tokenHash) return existingSession;
    const [publication] = await transaction
      .update(publications)
      .set({ startedSessionCount: sql`${publications.startedSessionCount} + 1` })
      .where(eq(publications.testId, test.id))
      .returning({ participantNumber: publications.startedSessionCount });
    if (!publication || test.status !== "live") throw createTestEndedError();
    const [insertedSession] = await transaction
      .insert(sessions)
      .values({
        id,
        tokenHash,
        consentVoice,
        testId: test.id,
        participantNumber: publication.participantNumber,
        testerLabel: testerLabel ?? `Participant ${publication.participantNumber}`,
        startedAt: getTimestamp(context.clock),
        presentUntil: getPresenceDeadline(context.clock),
      })
      .onConflictDoNothing()
      .returning();
    if (!insertedSession)
      throw new ApiError("invalid", "This session already exists", { field: "id" });
    // The intro of a test with one step shows its task, so that task starts with the session.
    if (test.steps.length === 1) {
      const attempt = createAttempt(requireAttemptContext(test, prototype, 0), 0, 0);
      await transaction.insert(taskAttempts).values({ ...attempt, sessionId: id, testId: test.id });
    }
    return insertedSession;
  });
  publishResultsChanged(context, owned);
  return session;
}
