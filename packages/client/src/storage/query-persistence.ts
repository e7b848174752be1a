import type { QueryClient } from "@tanstack/query-core";
import { parseJson } from "@taptrail/protocol/parse-json";
import { z } from "zod";
import type { KeyValueStore } from "./key-value-store";

// Raise the number when a persisted response changes shape. The entries are only a cache.
export const QUERY_KEY_PREFIX = "query/1/";

const storedQuerySchema = z.object({ queryKey: z.array(z.unknown()), data: z.unknown() });

/** Restores, and from then on stores, every query that has `meta: { persist: true }`. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStore,
): Promise<() => void> {
  for (const { value } of await storage.list(QUERY_KEY_PREFIX)) {
    const stored = parseJson(storedQuerySchema, value);
    if (stored) queryClient.setQueryData(stored.queryKey, stored.data, { updatedAt: 0 });
  }
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (event.type !== "updated" || event.action.type !== "success" || !meta?.persist) return;
    const value = JSON.stringify({ queryKey, data: state.data });
    // A failed cache write costs only a refetch.
    storage.write([{ type: "put", key: QUERY_KEY_PREFIX + queryHash, value }]).catch(() => {});
  });
}
