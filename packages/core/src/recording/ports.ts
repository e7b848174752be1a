import type { EndReason, SessionEvent } from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";

/** A recording whose bytes the platform holds. It is stored as JSON. */
export interface AudioClip {
  /** Where the platform finds the bytes. */
  location: string;
  /** The session time of the first sample. */
  t: number;
  durationMs: number;
  levels: number[];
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
}

export interface EventBatch {
  events: SessionEvent[];
  t: number;
  isHidden: boolean;
  viewport: Size | null;
}

export interface SessionEnding {
  reason: EndReason;
  t: number;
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

export interface RecordingListener {
  getSessionTime(): number;
  onClip(clip: AudioClip): void;
  /** Receives the live level, from 0 to 100. */
  onLevel(level: number): void;
  /** The device was unplugged, or the permission withdrawn. */
  onFailure(): void;
}

export interface Microphone {
  /** Shows the permission prompt. Rejects when it is denied or there is no microphone. */
  open(): Promise<void>;
  start(listener: RecordingListener): Promise<void>;
  /** Hands over the last clip. Does nothing unless started. */
  stop(): Promise<void>;
  close(): void;
}
