import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";

export interface SessionClock {
  getTime(): number;
  setPaused(isPaused: boolean): void;
}

/** A monotonic clock that continues from `elapsedMs`. Paused time never counts. */
export function createSessionClock(elapsedMs: number): SessionClock {
  let origin = performance.now() - elapsedMs;
  let pausedTime: number | null = null;
  const getExactTime = (): number => pausedTime ?? performance.now() - origin;
  return {
    getTime: () => Math.min(Math.round(getExactTime()), SESSION_LIMITS.durationMs),
    setPaused(isPaused) {
      const time = getExactTime();
      origin = performance.now() - time;
      pausedTime = isPaused ? time : null;
    },
  };
}
