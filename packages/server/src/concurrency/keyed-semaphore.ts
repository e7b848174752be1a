import { ApiError } from "@taptrail/protocol/errors";

const RETRY_AFTER_SECONDS = 2;

export interface SemaphoreOptions {
  /** Tasks that may run at once, per key. */
  permitCount: number;
  timeoutMs: number;
  /** User-facing text of the `unavailable` error for a task that waited `timeoutMs`. */
  timeoutMessage: string;
}

type KeyedSemaphore<Key> = <Result>(key: Key, task: () => Promise<Result>) => Promise<Result>;

interface KeyState {
  runningCount: number;
  /** In arrival order. */
  waiters: Set<() => void>;
}

/** Bounds the share of a resource that one key, such as a project or a user, can hold. */
export function createKeyedSemaphore<Key = string>({
  permitCount,
  timeoutMs,
  timeoutMessage,
}: SemaphoreOptions): KeyedSemaphore<Key> {
  const statesByKey = new Map<Key, KeyState>();

  function waitForPermit({ waiters }: KeyState): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiters.delete(grantPermit);
        reject(new ApiError("unavailable", timeoutMessage, { retryAfter: RETRY_AFTER_SECONDS }));
      }, timeoutMs);
      function grantPermit(): void {
        waiters.delete(grantPermit);
        clearTimeout(timer);
        resolve();
      }
      waiters.add(grantPermit);
    });
  }

  function releasePermit(key: Key, state: KeyState): void {
    const [grantPermit] = state.waiters;
    if (grantPermit) return grantPermit();
    state.runningCount--;
    if (state.runningCount === 0) statesByKey.delete(key);
  }

  return async (key, task) => {
    const state = statesByKey.get(key) ?? { runningCount: 0, waiters: new Set() };
    statesByKey.set(key, state);
    if (state.runningCount < permitCount) state.runningCount++;
    else await waitForPermit(state);
    try {
      return await task();
    } finally {
      releasePermit(key, state);
    }
  };
}
