import type { QueryClient } from "@tanstack/query-core";
import { orgSchema } from "@taptrail/protocol/accounts";
import { parseJson } from "@taptrail/protocol/parse-json";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { protocolNumberSchema } from "@taptrail/protocol/routes/health";
import * as z from "@taptrail/protocol/zod";
import { ORGS_QUERY_KEY } from "../orgs-query";
import type { KeyValueStore } from "./key-value-store";

export const QUERY_KEY_PREFIX = "query/1/";

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  /** The PROTOCOL_NUMBER of the release whose schemas parsed `data`. */
  protocol: protocolNumberSchema,
});

/**
 * Another release's response may have another shape, so it is fetched again. The org list is parsed
 * instead, because no page opens offline without it.
 */
function parseStoredData({ queryKey, data, protocol }: z.infer<typeof storedQuerySchema>): unknown {
  if (protocol === PROTOCOL_NUMBER) return data;
  return queryKey[0] === ORGS_QUERY_KEY[0] ? z.array(orgSchema).safeParse(data).data : undefined;
}

/** Restores, and from then on stores, every query that has `meta: { persist: true }`. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStore,
): Promise<() => void> {
  for (const { value } of await storage.list(QUERY_KEY_PREFIX)) {
    const stored = parseJson(storedQuerySchema, value);
    if (stored)
      queryClient.setQueryData(stored.queryKey, parseStoredData(stored), { updatedAt: 0 });
  }
  return queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash, queryKey, state } = event.query;
    if (event.type !== "updated" || event.action.type !== "success" || !meta?.persist) return;
    const value = JSON.stringify({ queryKey, data: state.data, protocol: PROTOCOL_NUMBER });
    // A failed cache write costs only a refetch.
    storage.write([{ type: "put", key: QUERY_KEY_PREFIX + queryHash, value }]).catch(() => {});
  });
}
