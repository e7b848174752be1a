export interface Countdown {
  /** Replaces any running countdown. */
  start(durationMs: number, onElapsed: () => void): void;
  cancel(): void;
  setPaused(isPaused: boolean): void;
}

/** A timeout that keeps its remaining time while paused. */
export function createCountdown(): Countdown {
  let task: { remainingMs: number; onElapsed(): void } | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let resumeTime = 0;
  let isPaused = false;

  function cancel(): void {
    clearTimeout(timeout);
    task = null;
  }

  function scheduleTask(): void {
    clearTimeout(timeout);
    if (!task || isPaused) return;
    const { remainingMs, onElapsed } = task;
    resumeTime = Date.now();
    timeout = setTimeout(() => {
      cancel();
      onElapsed();
    }, remainingMs);
  }

  return {
    cancel,
    start(durationMs, onElapsed) {
      task = { remainingMs: durationMs, onElapsed };
      scheduleTask();
    },
    setPaused(shouldPause) {
      if (shouldPause === isPaused) return;
      isPaused = shouldPause;
      if (task && isPaused) task.remainingMs -= Date.now() - resumeTime;
      scheduleTask();
    },
  };
}
