import { SESSION_LIMITS } from "@taptrail/protocol/session-limits";
import type {
  Answer,
  AttemptReport,
  SessionEvent,
  TimedViewport,
} from "@taptrail/protocol/sessions";
import type { Size } from "../geometry/rect";
import type { PlayHistory } from "../play/history";
import { EMPTY_ANSWER, type AnswerValues } from "./answers";
import type { AudioClip, SessionAccess, SessionEnding, TextStorage } from "./ports";
import type { StepPosition } from "./step-sequence";

// Raise the number when StoredSession changes by more than a field with a default.
const STORAGE_KEY = "taptrail.tester-sessions.1";

/** After this long away, whoever opens the app next may not be the tester who consented. */
const RESUME_TIMEOUT_MS = 10 * 60_000;

/** What resumes a session after a reload, with its outbox. */
export interface StoredSession extends SessionAccess, StepPosition {
  /** Missing from a session that release 1.0.0 stored. */
  linkToken?: string;
  participant?: string;
  /** Set until the server has answered the start. `token` is empty meanwhile. */
  pendingStart: { idempotencyKey: string; consentVoice: boolean } | null;
  /** Milliseconds since the Unix epoch, by the device's clock. */
  startTime: number;
  /** On the same clock, when the page was last known to be visible. */
  lastSeenTime?: number;
  elapsedMs: number;
  phaseStartT: number;
  history: PlayHistory;
  /** Text that is typed into the prototype is never stored. */
  toggledIds: readonly string[];
  hasReachedGoal: boolean;
  hintT: number | null;
  /** The answer that is being written. */
  answer: AnswerValues;
  viewport: Size | null;
  viewports: TimedViewport[];
  isVoiceOn: boolean;
  eventCount: number;
  hasEnded: boolean;
  unsentEvents: SessionEvent[];
  unsentAttempts: AttemptReport[];
  unsentAnswers: Answer[];
  unsentClips: AudioClip[];
  unsentEnding: SessionEnding | null;
}

/** Also completes a session that an earlier release stored. */
export function createStoredSession(
  fields: Pick<StoredSession, "id" | "serverUrl"> & Partial<StoredSession>,
): StoredSession {
  return {
    token: "",
    pendingStart: null,
    startTime: Date.now(),
    elapsedMs: 0,
    stepIndex: 0,
    phase: "task",
    phaseStartT: 0,
    history: [],
    toggledIds: [],
    hasReachedGoal: false,
    hintT: null,
    answer: EMPTY_ANSWER,
    viewport: null,
    viewports: [],
    isVoiceOn: false,
    eventCount: 0,
    hasEnded: false,
    unsentEvents: [],
    unsentAttempts: [],
    unsentAnswers: [],
    unsentClips: [],
    unsentEnding: null,
    ...fields,
  };
}

export function listStoredSessions(storage: TextStorage): StoredSession[] {
  try {
    return JSON.parse(storage.getItem(STORAGE_KEY) ?? "[]").map(createStoredSession);
  } catch {
    return [];
  }
}

/** The time limit includes the time for which the page was hidden. */
export function isExpired({ startTime }: StoredSession): boolean {
  return Date.now() - startTime >= SESSION_LIMITS.durationMs;
}

/** The session that was running when the app last stopped, while it can still be resumed. */
export function findInterruptedSession(storage: TextStorage): StoredSession | undefined {
  return listStoredSessions(storage).find((session) => {
    const {
      linkToken,
      hasEnded,
      startTime,
      elapsedMs,
      lastSeenTime = startTime + elapsedMs,
    } = session;
    const isRecent = Date.now() - lastSeenTime < RESUME_TIMEOUT_MS;
    return linkToken !== undefined && !hasEnded && isRecent && !isExpired(session);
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
