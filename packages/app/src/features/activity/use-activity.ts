import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { ActivityEvent } from "@taptrail/protocol/activity";
import type { Page } from "@taptrail/protocol/route";
import { listActivityRoute } from "@taptrail/protocol/routes/activity";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useBackend } from "@/data/account";

type ActivityPages = InfiniteData<Page<ActivityEvent>>;

function flattenPages({ pages }: ActivityPages): ActivityEvent[] {
  return pages.flatMap((page) => page.items);
}

function keepFirstPage(data: ActivityPages | undefined): ActivityPages | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Live: each `activity` socket event invalidates this query. */
export function useActivity(orgId: string): UseInfiniteQueryResult<ActivityEvent[]> {
  const backend = useBackend();
  const queryClient = useQueryClient();
  // A refetch reads every loaded page again, so the next visit starts with one.
  useEffect(
    () => () => void queryClient.setQueryData(["activity", orgId], keepFirstPage),
    [queryClient, orgId],
  );
  return useInfiniteQuery({
    queryKey: ["activity", orgId],
    queryFn: ({ pageParam }) =>
      backend.call(listActivityRoute, {
        params: { id: orgId },
        query: { cursor: pageParam || undefined },
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    // The page stays mounted below an editor that it opened, where every edit would refetch it.
    subscribed: useIsFocused(),
    staleTime: 0,
    meta: { persist: true },
  });
}
