import { createClipBuilder } from "./clip-builder";
import { FRAME_MS, measureLevel, SAMPLES_PER_MS, type PcmSamples } from "./pcm";
import type { AudioClip, CapturedFrame, Microphone } from "./ports";

// Checks are counted instead of time, so that a stall of this thread is not taken for an interruption.
const CHECK_INTERVAL_MS = 500;
const CHECKS_UNTIL_INTERRUPTED = 2;
const CHECKS_PER_RESTART = 4;

/** `recording` holds only while frames arrive. */
export type CaptureStatus = "starting" | "recording" | "interrupted";

export interface VoicePorts {
  microphone: Microphone;
  /** Keeps a clip on the device, and returns its location. Throws when storage is full. */
  storeClip(samples: PcmSamples): string;
}

interface VoiceListener {
  getSessionTime(): number;
  onClip(clip: AudioClip): void;
  /** `level` is the live level, from 0 to 100. */
  onCapture(status: CaptureStatus, level: number): void;
  /** The device was unplugged, the permission was withdrawn, or storage is full. */
  onFailure(): void;
}

interface VoiceRecorder {
  /** The microphone must be open. */
  enable(): void;
  setPaused(isPaused: boolean): void;
  /** Hands over the last clip. The recorder cannot be enabled again. */
  close(): void;
}

/** Holds the microphone only while it is enabled and not paused, and restarts it when frames stop. */
export function createVoiceRecorder(ports: VoicePorts, listener: VoiceListener): VoiceRecorder {
  const { microphone } = ports;
  const clipBuilder = createClipBuilder(handleClip);
  let phase: "idle" | "enabled" | "closed" = "idle";
  let isPaused = false;
  let isStartPending = false;
  let checksSinceFrame = 0;
  let checkTimer: ReturnType<typeof setInterval> | undefined;

  function shouldCapture(): boolean {
    return phase === "enabled" && !isPaused;
  }

  function handleClip(samples: PcmSamples, t: number): void {
    try {
      const durationMs = samples.length / SAMPLES_PER_MS;
      listener.onClip({ location: ports.storeClip(samples), t, durationMs });
    } catch {
      listener.onFailure();
    }
  }

  function handleFrame({ samples, endTime }: CapturedFrame): void {
    if (!shouldCapture()) return;
    const ageMs = Date.now() - endTime + FRAME_MS;
    const t = listener.getSessionTime() - ageMs;
    checksSinceFrame = 0;
    listener.onCapture("recording", measureLevel(samples));
    clipBuilder.addFrame(samples, t);
  }

  async function startMicrophone(): Promise<void> {
    if (isStartPending) return;
    isStartPending = true;
    await microphone.start(handleFrame).catch(() => shouldCapture() && listener.onFailure());
    isStartPending = false;
    if (!shouldCapture()) microphone.close();
  }

  function checkFrames(): void {
    checksSinceFrame += 1;
    if (checksSinceFrame % CHECKS_PER_RESTART === 0) void startMicrophone();
    if (checksSinceFrame !== CHECKS_UNTIL_INTERRUPTED) return;
    listener.onCapture("interrupted", 0);
    clipBuilder.flush();
  }

  function updateCapture(): void {
    clearInterval(checkTimer);
    if (phase === "enabled") listener.onCapture("starting", 0);
    if (shouldCapture()) {
      checksSinceFrame = 0;
      checkTimer = setInterval(checkFrames, CHECK_INTERVAL_MS);
      void startMicrophone();
    } else {
      microphone.close();
      clipBuilder.flush();
    }
  }

  return {
    enable() {
      if (phase === "idle") phase = "enabled";
      updateCapture();
    },
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      if (phase === "enabled") updateCapture();
    },
    close() {
      const wasEnabled = phase === "enabled";
      phase = "closed";
      if (wasEnabled) updateCapture();
    },
  };
}
