import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchReadings, type ProjectReadings } from "@taptrail/client/readings-query";
import { memoizeByIdentity } from "@taptrail/core/documents/row-index";
import { getReadingsQueryKey, type ScreenReadings } from "@taptrail/protocol/screen-reading";
import { useEffect } from "react";
import { useAccount, useClient } from "./account";
import { useProject, useProjectScope } from "./page-scope";

/** A socket event announces each reading. Polling covers an event that was lost. */
const POLLING_INTERVAL_MS = 10_000;
const NO_READINGS = {};

/** Every caller gets the same map, on whose identity the suggestions are memoized. */
const getReadingMap = memoizeByIdentity(
  (readingsByKey: ProjectReadings["readingsByKey"]): ScreenReadings =>
    new Map(Object.entries(readingsByKey)),
);

export function useReadingsQuery(projectId: string | undefined): UseQueryResult<ProjectReadings> {
  const { client, imageCache } = useAccount();
  return useQuery({
    queryKey: getReadingsQueryKey(projectId ?? ""),
    async queryFn() {
      // A large project's readings are several times the size of the image that the page waits for.
      await imageCache.waitForRequestedImages();
      return fetchReadings(client, projectId ?? "");
    },
    enabled: projectId !== undefined,
    refetchInterval: ({ state }) => (state.data?.pendingCount ? POLLING_INTERVAL_MS : false),
    meta: { persist: true },
  });
}

/** What the server has read in a project's images. Offline, it is what this device has stored. */
export function useProjectReadings(projectId: string | undefined): ScreenReadings {
  return getReadingMap(useReadingsQuery(projectId).data?.readingsByKey ?? NO_READINGS);
}

/** The readings of the open project, kept up to date with its screens. */
export function useReadings(): ScreenReadings {
  const { queryClient } = useClient();
  const { id } = useProjectScope();
  const readings = useProjectReadings(id);
  const screens = useProject((view) => view.screens);
  const hasUnreadScreen = screens.some(
    ({ imageKey, placeholder }) => placeholder !== null && !readings.has(imageKey),
  );
  useEffect(() => {
    const queryKey = getReadingsQueryKey(id);
    const isPolling = Boolean(queryClient.getQueryData<ProjectReadings>(queryKey)?.pendingCount);
    if (hasUnreadScreen && !isPolling)
      void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }, [queryClient, id, hasUnreadScreen]);
  return readings;
}
