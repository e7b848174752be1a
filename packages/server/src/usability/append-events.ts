import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import { getFirstTaskIndex } from "@taptrail/core/studies/steps";
import { ApiError } from "@taptrail/protocol/errors";
import type { appendEventsRoute } from "@taptrail/protocol/routes/tester";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import { getTimestamp, type Clock, type ServerContext } from "../context";
import type { RouteCall } from "../http/route-handler";
import { readFrozenPrototype } from "./frozen-prototypes";
import { changeSession } from "./session-rows";
import { storeAnswers } from "./store-answers";
import { storeAttempts } from "./store-attempts";
import { sessionEvents, type SessionRow } from "./tables";
import type { OwnedSession } from "./test-rows";

/** A tester who has sent nothing for this long counts as having left. */
const PRESENCE_TIMEOUT_MS = 30_000;

export function getPresenceDeadline(clock: Clock): string {
  return getTimestamp(clock, PRESENCE_TIMEOUT_MS);
}

function checkEvents(session: SessionRow, prototype: Prototype, events: SessionEvent[]): void {
  events.forEach((event, index) => {
    if (session.endedAt !== null) throw new ApiError("invalid", "This session has finished");
    const expectedSeq = session.eventCount + index;
    if (event.seq !== expectedSeq)
      throw new ApiError("invalid", `Send event ${expectedSeq} next`, { field: "seq" });
    if (!findScreen(prototype, event.screenId))
      throw new ApiError("invalid", "That screen isn't in this test", { field: "screenId" });
  });
}

/** Skips whatever is already stored. Returns how many events the session now has. */
export async function appendEvents(
  context: ServerContext,
  owned: OwnedSession,
  batch: RouteCall<typeof appendEventsRoute>["body"],
): Promise<number> {
  const { clock, database } = context;
  const { test } = owned;
  const { attempts: reports, answers, viewports } = batch;
  const prototype = await readFrozenPrototype(database, test);
  const updated = await changeSession(context, owned, async (session, transaction) => {
    const sessionId = session.id;
    const events = batch.events
      .map((event, index) => ({
        ...event,
        seq: event.seq ?? session.eventCount + index,
        stepIndex: event.stepIndex ?? getFirstTaskIndex(test.steps),
      }))
      .filter((event) => event.seq >= session.eventCount);
    checkEvents(session, prototype, events);
    if (session.endedAt !== null) return {};
    const update = { test, prototype, sessionId, reports, events };
    const firstTapSeqs = await storeAttempts(transaction, update);
    await storeAnswers(transaction, test, sessionId, answers);
    const eventRows = events.map((event) => ({
      ...event,
      sessionId,
      testId: test.id,
      isFirstTap: firstTapSeqs.has(event.seq),
    }));
    if (eventRows.length > 0) await transaction.insert(sessionEvents).values(eventRows);
    const times = [
      ...events.map((event) => event.t),
      ...[...reports, ...answers].map(({ startT, endT }) => endT ?? startT),
    ];
    return {
      eventCount: session.eventCount + events.length,
      elapsedMs: Math.max(session.elapsedMs, batch.t, ...times),
      viewport: batch.viewport ?? session.viewport,
      viewports: viewports.length < session.viewports.length ? session.viewports : viewports,
      presentUntil: batch.isHidden ? getTimestamp(clock) : getPresenceDeadline(clock),
    };
  });
  return updated.session.eventCount;
}
