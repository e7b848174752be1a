import type { SessionEvent } from "@taptrail/protocol/sessions";
import type { PlayEvent } from "../play/events";

const SCROLL_SAMPLE_INTERVAL_MS = 80;

export type RecordedEvent = Omit<SessionEvent, "seq" | "stepIndex">;

interface EventRecorder {
  handlePlayEvent(event: PlayEvent): void;
  /** Records the scroll position that is being held back. */
  flushScroll(): void;
}

const EMPTY_FIELDS = { x: null, y: null, hotspotId: null, isMiss: false, cause: null };

function roundFraction(fraction: number): number {
  return Number(fraction.toFixed(6));
}

/** Turns the play engine's events into session events, sampling the scroll position. */
export function createEventRecorder(
  getSessionTime: () => number,
  recordEvent: (event: RecordedEvent) => void,
): EventRecorder {
  let heldScroll: RecordedEvent | null = null;
  let scrollTimer: ReturnType<typeof setTimeout> | undefined;

  function flushScroll(): void {
    const event = heldScroll;
    clearTimeout(scrollTimer);
    heldScroll = null;
    if (event) recordEvent(event);
  }

  function handlePlayEvent(event: PlayEvent): void {
    if (!("screenId" in event)) return;
    const { type, screenId } = event;
    const fields = { ...EMPTY_FIELDS, type, screenId, t: getSessionTime() };
    if (event.type === "scroll") {
      if (!heldScroll) scrollTimer = setTimeout(flushScroll, SCROLL_SAMPLE_INTERVAL_MS);
      heldScroll = { ...fields, y: roundFraction(event.y) };
      return;
    }
    flushScroll();
    const hotspotId = event.hotspotId ?? null;
    if (event.type === "tap" || event.type === "swipe") {
      const isMiss = event.type === "tap" && event.isMiss;
      recordEvent({
        ...fields,
        x: roundFraction(event.x),
        y: roundFraction(event.y),
        hotspotId,
        isMiss,
      });
    } else if (event.type === "input") recordEvent({ ...fields, hotspotId });
    else if (event.cause !== "start") {
      // Restart is the only jump that a tester can make.
      recordEvent({
        ...fields,
        cause: event.cause === "jump" ? "restart" : event.cause,
        hotspotId,
      });
    }
  }

  return { handlePlayEvent, flushScroll };
}
