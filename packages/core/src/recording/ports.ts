import type {
  Answer,
  AttemptReport,
  EndReason,
  SessionEvent,
  TimedViewport,
} from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import type { PcmSamples } from "./pcm";

/** A recording whose bytes the platform holds. It is stored as JSON. */
export interface AudioClip {
  /** Where the platform finds the bytes. */
  location: string;
  /** The session time of the first sample. */
  t: number;
  durationMs: number;
  /** Only on an M4A recording, which release 1.0.0 queued on phones. Any other clip is PCM. */
  levels?: number[];
}

export interface SessionAccess {
  id: string;
  serverUrl: string;
  token: string;
}

interface SessionStart {
  id: string;
  linkToken: string;
  consentVoice: boolean;
  testerLabel?: string;
}

export interface EventBatch {
  events: SessionEvent[];
  attempts: AttemptReport[];
  answers: Answer[];
  t: number;
  isHidden: boolean;
  viewport: Size | null;
  viewports: TimedViewport[];
}

export interface SessionEnding {
  reason: EndReason;
  t: number;
  hiddenMs?: number;
}

/** Each call rejects with ApiError for an answer of our server, and with anything else otherwise. */
export interface SessionTransport {
  /** Resolves with the session's token. */
  startSession(serverUrl: string, start: SessionStart, idempotencyKey: string): Promise<string>;
  sendEvents(access: SessionAccess, batch: EventBatch): Promise<unknown>;
  sendClip(access: SessionAccess, clip: AudioClip): Promise<unknown>;
  sendEnding(access: SessionAccess, ending: SessionEnding): Promise<unknown>;
  /** Frees the bytes of a clip that was sent or refused. */
  discardClip(clip: AudioClip): void;
}

/** Synchronous, so that a write during unload completes. */
export interface TextStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export interface CapturedFrame {
  samples: PcmSamples;
  /** Whole milliseconds since the Unix epoch. */
  endTime: number;
}

export interface Microphone {
  /** Shows the permission prompt. Rejects when it is denied or there is no microphone. */
  open(): Promise<void>;
  /**
   * Starts the capture, also after `close`, or restarts one that has stalled. Rejects only when
   * another attempt cannot succeed.
   */
  start(onFrame: (frame: CapturedFrame) => void): Promise<void>;
  /** Stops the capture and releases the device. */
  close(): void;
}
