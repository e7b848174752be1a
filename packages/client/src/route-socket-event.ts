import type { QueryClient } from "@tanstack/query-core";
import type { SocketEvent } from "@taptrail/protocol/socket-events";
import type { DocumentStore } from "./documents/document-store";

const INVALIDATION_BATCH_MS = 150;

/** The one place where socket events reach the cache. */
export function createEventRouter(
  queryClient: QueryClient,
  documents: DocumentStore,
): (event: SocketEvent) => void {
  const scheduledKeys = new Set<string>();

  function scheduleInvalidation(queryKey: string[]): void {
    const key = queryKey.join("/");
    if (scheduledKeys.has(key)) return;
    scheduledKeys.add(key);
    setTimeout(() => {
      scheduledKeys.delete(key);
      // A running fetch may predate the event, and cancelling it would starve a busy query.
      if (queryClient.isFetching({ queryKey })) scheduleInvalidation(queryKey);
      else void queryClient.invalidateQueries({ queryKey });
    }, INVALIDATION_BATCH_MS);
  }

  return (event) => {
    if (event.type === "activity") scheduleInvalidation(["activity", event.orgId]);
    else if (event.type === "invalidated") scheduleInvalidation(event.queryKey);
    else if (event.type !== "heartbeat") documents.receiveEvent(event);
    else
      for (const [orgId, versions] of Object.entries(event.versions))
        documents.receiveVersions(orgId, versions);
  };
}
