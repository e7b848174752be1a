import type { Microphone, RecordingListener } from "./ports";

interface VoiceRecorder {
  enable(): void;
  setPaused(isPaused: boolean): void;
  /** Resolves after the last clip was handed over. It cannot be enabled again. */
  close(): Promise<void>;
}

/** Runs the microphone while it is enabled and not paused, with one start or stop at a time. */
export function createVoiceRecorder(
  microphone: Microphone,
  listener: RecordingListener,
): VoiceRecorder {
  let phase: "idle" | "enabled" | "closed" = "idle";
  let isPaused = false;
  let isRunning = false;
  let transition: Promise<void> | null = null;

  async function synchronize(): Promise<void> {
    while (transition) await transition;
    const shouldRun = phase === "enabled" && !isPaused;
    if (shouldRun === isRunning) return;
    isRunning = shouldRun;
    transition = (shouldRun ? microphone.start(listener) : microphone.stop())
      .catch(listener.onFailure)
      .finally(() => (transition = null));
    await transition;
  }

  return {
    enable() {
      if (phase === "closed") return microphone.close();
      phase = "enabled";
      void synchronize();
    },
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      void synchronize();
    },
    async close() {
      const wasEnabled = phase === "enabled";
      phase = "closed";
      await synchronize();
      if (wasEnabled) microphone.close();
    },
  };
}
