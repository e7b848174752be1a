import type { QueryObserverOptions } from "@tanstack/query-core";
import { mergeThreadChanges, type ThreadList } from "@taptrail/core/comments/threads";
import { getCommentsQueryKey } from "@taptrail/protocol/comments";
import { listCommentsRoute } from "@taptrail/protocol/routes/comments";
import type { SyncClient } from "../sync-client";

/** A project's threads. A refetch transfers only what has changed. */
export function getCommentsQueryOptions(
  { backend, queryClient }: SyncClient,
  projectId: string,
): QueryObserverOptions<ThreadList> {
  const queryKey = getCommentsQueryKey(projectId);
  return {
    queryKey,
    async queryFn() {
      const knownList = queryClient.getQueryData<ThreadList>(queryKey);
      const changes = await backend.call(listCommentsRoute, {
        params: { id: projectId },
        query: { since: knownList?.revision },
      });
      return mergeThreadChanges(knownList?.threads ?? [], changes);
    },
    meta: { persist: true },
  };
}
