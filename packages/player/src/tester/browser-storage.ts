import type { TextStorage } from "@taptrail/core/recording/ports";

/** Reading `localStorage` throws where site data is blocked, so it is deferred to each call. */
export const deviceStorage: TextStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
};

/**
 * The session is remembered per tab: a reload resumes it, while the next person to open the link
 * on a shared computer inherits neither the session nor its consent.
 */
export function readTabSessionId(tabKey: string): string | null {
  try {
    return sessionStorage.getItem(tabKey);
  } catch {
    return null;
  }
}

export function writeTabSessionId(tabKey: string, sessionId: string): void {
  try {
    sessionStorage.setItem(tabKey, sessionId);
  } catch {
    // Site data is blocked. The session runs, and only cannot be resumed.
  }
}
