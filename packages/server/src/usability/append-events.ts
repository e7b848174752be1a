import { findScreen, type Prototype } from "@taptrail/core/play/prototype";
import { appendVisits, getGoalRoute } from "@taptrail/core/results/visits";
import { ApiError } from "@taptrail/protocol/errors";
import type { appendEventsRoute } from "@taptrail/protocol/routes/tester";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import { getTimestamp, type Clock, type ServerContext } from "../context";
import type { RouteCall } from "../http/route-handler";
import { readFrozenPrototype, readTestScreens } from "./frozen-prototypes";
import { changeSession } from "./session-rows";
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

/** Skips the events that are already stored. Returns how many the session now has. */
export async function appendEvents(
  context: ServerContext,
  owned: OwnedSession,
  batch: RouteCall<typeof appendEventsRoute>["body"],
): Promise<number> {
  const { clock, database } = context;
  const prototype = await readFrozenPrototype(database, owned.test);
  const { screenIds, goalIndex } = await readTestScreens(database, owned.test);
  const updated = await changeSession(context, owned, async (session, transaction) => {
    const events = batch.events
      .map((event, index) => ({ ...event, seq: event.seq ?? session.eventCount + index }))
      .filter((event) => event.seq >= session.eventCount);
    checkEvents(session, prototype, events);
    if (session.endedAt !== null) return {};
    const { visits, firstTapSeqs } = appendVisits(session.visits, events, screenIds);
    const eventRows = events.map((event) => ({
      ...event,
      sessionId: session.id,
      testId: session.testId,
      isFirstTap: firstTapSeqs.has(event.seq),
    }));
    if (eventRows.length > 0) await transaction.insert(sessionEvents).values(eventRows);
    return {
      visits,
      goalRoute: getGoalRoute(visits, goalIndex),
      eventCount: session.eventCount + events.length,
      elapsedMs: Math.max(session.elapsedMs, batch.t, ...events.map((event) => event.t)),
      viewport: batch.viewport ?? session.viewport,
      presentUntil: batch.isHidden ? getTimestamp(clock) : getPresenceDeadline(clock),
    };
  });
  return updated.session.eventCount;
}
