import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { waitForSentEdits } from "@taptrail/client/edits/wait-for-sent-edits";
import type { ProjectView } from "@taptrail/core/documents/project-view";
import { createSnapshotView } from "@taptrail/core/versions/snapshot";
import type { Page, RouteResponse } from "@taptrail/protocol/route";
import { getVersionRoute, listVersionsRoute } from "@taptrail/protocol/routes/versions";
import { getVersionsQueryKey, type ProjectVersion } from "@taptrail/protocol/versions";
import { useAccount, useBackend } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";

/** A version is as large as its project, so one that is no longer shown leaves memory. */
const VERSION_CACHE_TIME_MS = 10 * 60_000;

export interface LoadedVersion {
  version: ProjectVersion;
  snapshot: ProjectView;
}

export function createLoadedVersion(
  response: RouteResponse<typeof getVersionRoute>,
): LoadedVersion {
  const { project, sections, screens, hotspots, ...version } = response;
  const rows = { project: [project], section: sections, screen: screens, hotspot: hotspots };
  return { version, snapshot: createSnapshotView(project.id, rows) };
}

function flattenPages({ pages }: InfiniteData<Page<ProjectVersion>>): ProjectVersion[] {
  return pages.flatMap((page) => page.items);
}

/** The open project's versions, newest first. A socket event invalidates them. */
export function useVersions(): UseInfiniteQueryResult<ProjectVersion[]> {
  const backend = useBackend();
  const { id } = useProjectScope();
  return useInfiniteQuery({
    queryKey: [...getVersionsQueryKey(id), "list"],
    queryFn: ({ pageParam }) =>
      backend.call(listVersionsRoute, {
        params: { id },
        query: { cursor: pageParam || undefined },
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    staleTime: 0,
    meta: { persist: true },
  });
}

/** An empty `id` loads nothing. */
export function useVersion(id: string): UseQueryResult<LoadedVersion> {
  const backend = useBackend();
  return useQuery({
    queryKey: [...getVersionsQueryKey(useProjectScope().id), "content", id],
    queryFn: () => backend.call(getVersionRoute, { params: { id } }),
    select: createLoadedVersion,
    enabled: id !== "",
    gcTime: VERSION_CACHE_TIME_MS,
  });
}

/**
 * The id of the version saved before this user's latest update, which may still be queued, or else
 * before anyone's.
 */
export function useLatestUpdateId(): UseQueryResult<string | null> {
  const { client, user } = useAccount();
  const scope = useProjectScope();
  return useQuery({
    queryKey: ["latest-update", scope.id],
    async queryFn() {
      await waitForSentEdits(client, scope);
      const { items } = await client.backend.call(listVersionsRoute, { params: { id: scope.id } });
      const updates = items.filter(({ reason }) => reason === "update");
      return (updates.find(({ authorId }) => authorId === user.id) ?? updates[0])?.id ?? null;
    },
    gcTime: 0,
  });
}
