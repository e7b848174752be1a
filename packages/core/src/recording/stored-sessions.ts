import type { SessionEvent } from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import type { PlayHistory } from "../play/history";
import type { AudioClip, SessionAccess, SessionEnding, TextStorage } from "./ports";

// Raise the number when StoredSession changes shape.
const STORAGE_KEY = "taptrail.tester-sessions.1";

/** What resumes a session after a reload, with its outbox. */
export interface StoredSession extends SessionAccess {
  /** Milliseconds since the Unix epoch, by the device's clock. */
  startTime: number;
  elapsedMs: number;
  history: PlayHistory;
  viewport: Size | null;
  isVoiceOn: boolean;
  hasReachedGoal: boolean;
  eventCount: number;
  hasEnded: boolean;
  unsentEvents: SessionEvent[];
  unsentClips: AudioClip[];
  unsentEnding: SessionEnding | null;
}

export function createStoredSession(access: SessionAccess, isVoiceOn: boolean): StoredSession {
  return {
    ...access,
    isVoiceOn,
    startTime: Date.now(),
    elapsedMs: 0,
    history: [],
    viewport: null,
    hasReachedGoal: false,
    eventCount: 0,
    hasEnded: false,
    unsentEvents: [],
    unsentClips: [],
    unsentEnding: null,
  };
}

export function listStoredSessions(storage: TextStorage): StoredSession[] {
  try {
    return JSON.parse(storage.getItem(STORAGE_KEY) ?? "[]");
  } catch {
    return [];
  }
}

/** Replaces the stored session `id`, or deletes it when `session` is null. */
export function writeStoredSession(
  storage: TextStorage,
  id: string,
  session: StoredSession | null,
): void {
  const otherSessions = listStoredSessions(storage).filter((other) => other.id !== id);
  try {
    storage.setItem(STORAGE_KEY, JSON.stringify([...otherSessions, ...(session ? [session] : [])]));
  } catch {
    // Storage is full or blocked. The session goes on from memory, and only cannot be resumed.
  }
}
