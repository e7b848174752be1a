import { QueryClient } from "@tanstack/query-core";
import { ApiError } from "@taptrail/protocol/errors";

const STALE_TIME_MS = 30_000;

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < 1 && !(error instanceof ApiError && error.status < 500);
}

/** Connectivity is tracked by the sync client, so react-query never pauses a request itself. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
