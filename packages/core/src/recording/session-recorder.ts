import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import type { EndReason } from "@taptrail/protocol/sessions";
import { clamp, type Size } from "../geometry/rect";
import { createOutbox, type OutboxPorts, type OutboxStatus } from "./outbox";
import { createSessionClock } from "./session-clock";
import { createStepRecorder, type StepRecorder } from "./step-recorder";
import { isExpired, type StoredSession } from "./stored-sessions";
import { createVoiceRecorder, type CaptureStatus, type VoicePorts } from "./voice-recorder";

const FLUSH_INTERVAL_MS = 2000;
const PRESENCE_INTERVAL_MS = 10_000;
/** A size that lasted less than this, as while a window is being resized, is not kept. */
const MIN_VIEWPORT_DURATION_MS = 500;

export type RecorderPorts = OutboxPorts & VoicePorts;

interface RecorderListener {
  onStatus(status: OutboxStatus): void;
  onCapture(status: CaptureStatus, level: number): void;
  onVoiceLost(): void;
  onLimitReached(): void;
}

export interface SessionRecorder extends StepRecorder {
  /** The microphone must be open. */
  startVoice(): void;
  stopVoice(): void;
  setViewport(size: Size): void;
  /** Stops the session's clock and its voice. */
  setHidden(isHidden: boolean): void;
  /** Stops recording and queues the ending. The listener hears `saved` once all is delivered. */
  end(reason: EndReason): void;
}

/** Records the steps and the voice on one clock and into one outbox. */
export function startSessionRecorder(
  session: StoredSession,
  ports: RecorderPorts,
  listener: RecorderListener,
): SessionRecorder {
  let isHidden = false;
  const clock = createSessionClock(session.elapsedMs);
  const outbox = createOutbox(session, ports, {
    isHidden: () => isHidden,
    onStatus: listener.onStatus,
    onClipRefused: handleVoiceFailure,
  });
  const steps = createStepRecorder(outbox, clock, listener.onLimitReached);
  const voice = createVoiceRecorder(ports, {
    getSessionTime: clock.getTime,
    onCapture: listener.onCapture,
    onFailure: handleVoiceFailure,
    onClip: (clip) => flushOutbox({ unsentClips: [...outbox.getSession().unsentClips, clip] }),
  });
  const timers = [
    setInterval(() => flushOutbox(), FLUSH_INTERVAL_MS),
    setInterval(() => isHidden || reportPresence(), PRESENCE_INTERVAL_MS),
  ];

  function flushOutbox(changes?: Partial<StoredSession>): void {
    outbox.updateSession({ ...changes, elapsedMs: clock.getTime() });
    outbox.flush();
  }

  function reportPresence(): void {
    if (outbox.getSession().hasEnded) return;
    if (isExpired(session)) return listener.onLimitReached();
    outbox.updateSession({ elapsedMs: clock.getTime(), lastSeenTime: Date.now() });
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

  function setViewport(size: Size): void {
    const [width, height] = [Math.round(size.width), Math.round(size.height)];
    const { viewport, viewports } = outbox.getSession();
    if (width < 1 || height < 1 || (width === viewport?.width && height === viewport.height))
      return;
    const now = clock.getTime();
    const replacedViewport = viewports.find(({ t }) => now - t < MIN_VIEWPORT_DURATION_MS);
    const keptViewports = viewports
      .filter((other) => other !== replacedViewport)
      .slice(0, SESSION_LIMITS.viewportCount - 1);
    outbox.updateSession({
      viewport: { width, height },
      viewports: [...keptViewports, { t: replacedViewport?.t ?? now, width, height }],
    });
  }

  return {
    ...steps,
    startVoice: voice.enable,
    stopVoice,
    setViewport,
    setHidden(nextIsHidden) {
      isHidden = nextIsHidden;
      clock.setPaused(isHidden);
      voice.setPaused(isHidden);
      steps.flushScroll();
      reportPresence();
    },
    end(reason) {
      timers.forEach((timer) => clearInterval(timer));
      const t = clock.getTime();
      // A tester who returns after the time limit had left at the last recorded moment.
      const totalMs = isExpired(session) ? t : Date.now() - session.startTime;
      const hiddenMs = clamp(totalMs - t, 0, SESSION_LIMITS.durationMs);
      stopVoice();
      flushOutbox({
        hasEnded: true,
        unsentEnding: session.unsentEnding ?? { reason, t, hiddenMs },
      });
    },
  };
}
