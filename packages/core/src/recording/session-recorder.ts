import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import type { EndReason } from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import type { PlayEngine } from "../play/engine";
import { createEventRecorder, type RecordedEvent } from "./event-recorder";
import { createOutbox, type OutboxPorts, type OutboxStatus } from "./outbox";
import type { StoredSession } from "./stored-sessions";
import { createVoiceRecorder, type CaptureStatus, type VoicePorts } from "./voice-recorder";

const FLUSH_INTERVAL_MS = 2000;
const PRESENCE_INTERVAL_MS = 10_000;

export type RecorderPorts = OutboxPorts & VoicePorts;

interface RecorderListener {
  onStatus(status: OutboxStatus): void;
  onCapture(status: CaptureStatus, level: number): void;
  onVoiceLost(): void;
  onLimitReached(): void;
}

export interface SessionRecorder {
  /** The microphone must be open. */
  startVoice(): void;
  stopVoice(): void;
  markGoalReached(): void;
  setViewport(size: Size): void;
  setHidden(isHidden: boolean): void;
  /** Stops recording and queues the ending. The listener hears `saved` once all is delivered. */
  end(reason: EndReason): void;
}

/** Continues from the wall clock across a reload, and is monotonic from then on. */
function createSessionClock({ startTime, elapsedMs }: StoredSession): () => number {
  const origin = performance.now() - Math.max(Date.now() - startTime, elapsedMs);
  return () => Math.min(Math.round(performance.now() - origin), SESSION_LIMITS.durationMs);
}

/** Records what happens in `engine`, and the voice, on one clock and into one outbox. */
export function startSessionRecorder(
  session: StoredSession,
  engine: PlayEngine,
  ports: RecorderPorts,
  listener: RecorderListener,
): SessionRecorder {
  let isHidden = false;
  const getSessionTime = createSessionClock(session);
  const outbox = createOutbox(session, ports, {
    isHidden: () => isHidden,
    onStatus: listener.onStatus,
    onClipRefused: handleVoiceFailure,
  });
  const voice = createVoiceRecorder(ports, {
    getSessionTime,
    onCapture: listener.onCapture,
    onFailure: handleVoiceFailure,
    onClip(clip) {
      outbox.updateSession({
        unsentClips: [...outbox.getSession().unsentClips, clip],
        elapsedMs: getSessionTime(),
      });
      outbox.flush();
    },
  });
  const events = createEventRecorder(getSessionTime, recordEvent);
  const unsubscribe = engine.subscribe((event) =>
    event.type === "controls" ? storeToggles() : events.handlePlayEvent(event),
  );
  const timers = [
    setInterval(outbox.flush, FLUSH_INTERVAL_MS),
    setInterval(() => isHidden || reportPresence(), PRESENCE_INTERVAL_MS),
  ];

  function recordEvent(event: RecordedEvent): void {
    const { eventCount, unsentEvents } = outbox.getSession();
    if (eventCount === SESSION_LIMITS.eventCount) return listener.onLimitReached();
    outbox.updateSession({
      unsentEvents: [...unsentEvents, { ...event, seq: eventCount, stepIndex: 0 }],
      eventCount: eventCount + 1,
      elapsedMs: getSessionTime(),
      history: engine.getHistory(),
    });
    if (event.type === "navigate") outbox.flush();
  }

  function storeToggles(): void {
    const { toggledIds } = engine.getControlValues();
    if (toggledIds !== outbox.getSession().toggledIds) outbox.updateSession({ toggledIds });
  }

  function reportPresence(): void {
    if (session.hasEnded) return;
    const elapsedMs = getSessionTime();
    if (elapsedMs === SESSION_LIMITS.durationMs) return listener.onLimitReached();
    outbox.updateSession({ elapsedMs });
    outbox.reportPresence();
  }

  function stopVoice(): void {
    outbox.updateSession({ isVoiceOn: false });
    voice.close();
  }

  function handleVoiceFailure(): void {
    stopVoice();
    listener.onVoiceLost();
  }

  return {
    startVoice: voice.enable,
    stopVoice,
    markGoalReached: () => outbox.updateSession({ hasReachedGoal: true }),
    setViewport({ width, height }) {
      if (width < 1 || height < 1) return;
      outbox.updateSession({ viewport: { width: Math.round(width), height: Math.round(height) } });
    },
    setHidden(nextIsHidden) {
      isHidden = nextIsHidden;
      voice.setPaused(isHidden);
      events.flushScroll();
      reportPresence();
    },
    end(reason) {
      unsubscribe();
      timers.forEach((timer) => clearInterval(timer));
      events.flushScroll();
      // A tester who returns after the time limit had left at the last recorded moment.
      const now = getSessionTime();
      const t = now < SESSION_LIMITS.durationMs ? now : outbox.getSession().elapsedMs;
      stopVoice();
      outbox.updateSession({ hasEnded: true, unsentEnding: session.unsentEnding ?? { reason, t } });
      outbox.flush();
    },
  };
}
