import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import type { PlayHistory } from "../play/history";
import type { AudioClip, SessionAccess, SessionEnding, TextStorage } from "./ports";

// Raise the number when StoredSession changes shape.
const STORAGE_KEY = "taptrail.tester-sessions.1";

/** After this long away, whoever opens the app next may not be the tester who consented. */
const RESUME_TIMEOUT_MS = 10 * 60_000;

/** What resumes a session after a reload, with its outbox. */
export interface StoredSession extends SessionAccess {
  /** Missing from a session that release 1.0.0 stored. */
  linkToken?: string;
  /** Milliseconds since the Unix epoch, by the device's clock. */
  startTime: number;
  elapsedMs: number;
  history: PlayHistory;
  /** Missing until a toggle is flipped. Typed text is never stored. */
  toggledIds?: readonly string[];
  viewport: Size | null;
  isVoiceOn: boolean;
  hasReachedGoal: boolean;
  eventCount: number;
  hasEnded: boolean;
  unsentEvents: SessionEvent[];
  unsentClips: AudioClip[];
  unsentEnding: SessionEnding | null;
}

export function createStoredSession(
  access: SessionAccess,
  linkToken: string,
  isVoiceOn: boolean,
): StoredSession {
  return {
    ...access,
    linkToken,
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

/** The session that was running when the app last stopped, while it can still be resumed. */
export function findInterruptedSession(storage: TextStorage): StoredSession | undefined {
  return listStoredSessions(storage).find(({ linkToken, hasEnded, startTime, elapsedMs }) => {
    const maxAgeMs = Math.min(elapsedMs + RESUME_TIMEOUT_MS, SESSION_LIMITS.durationMs);
    return linkToken !== undefined && !hasEnded && Date.now() - startTime < maxAgeMs;
  });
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
