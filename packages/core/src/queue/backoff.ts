import { ApiError } from "@taptrail/protocol/errors";

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 16_000;

/** 1, 2, 4, 8 and then 16 seconds, for a `failureCount` from 1. */
export function getBackoffDelay(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

/** The backoff delay up to `maxBackoffMs`, or the `retryAfter` of `error` when that is longer. */
export function getRetryDelay(
  error: unknown,
  failureCount: number,
  maxBackoffMs = MAX_DELAY_MS,
): number {
  const retryAfterSeconds = error instanceof ApiError ? (error.body.retryAfter ?? 0) : 0;
  return Math.max(retryAfterSeconds * 1000, Math.min(getBackoffDelay(failureCount), maxBackoffMs));
}
