import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Prototype } from "@taptrail/core/play/prototype";
import type { Test } from "@taptrail/protocol/entities/test";
import {
  getResultsQueryKey,
  type Heatmap,
  type OutcomeCounts,
  type TapFilter,
  type TestResults,
} from "@taptrail/protocol/results";
import {
  getHeatmapRoute,
  getResultsRoute,
  getTestPrototypeRoute,
  listSessionsRoute,
  listTestOutcomesRoute,
} from "@taptrail/protocol/routes/results";
import type { Session } from "@taptrail/protocol/sessions";
import { useBackend } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";
import { isInProgress } from "./session-status";
import type { TaskStudy } from "./study";

/** A tester who vanishes sends nothing, so no socket event says that they have left. */
const ACTIVE_POLL_INTERVAL_MS = 10_000;

export function useTestOutcomes(): UseQueryResult<Record<string, OutcomeCounts>> {
  const backend = useBackend();
  const { id } = useProjectScope();
  return useQuery({
    queryKey: [...getResultsQueryKey(id), "outcomes"],
    queryFn: async () => (await backend.call(listTestOutcomesRoute, { params: { id } })).items,
    select: (items) => Object.fromEntries(items.map((item) => [item.testId, item.outcomeCounts])),
    refetchInterval: ({ state }) =>
      state.data?.some((item) => item.outcomeCounts.active > 0) && ACTIVE_POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useFrozenPrototype({ id }: Test): UseQueryResult<Prototype> {
  const backend = useBackend();
  return useQuery({
    queryKey: ["frozen-prototype", id],
    queryFn: () => backend.call(getTestPrototypeRoute, { params: { id } }),
    staleTime: "static",
  });
}

export function useResults({ id, projectId }: Test): UseQueryResult<TestResults> {
  const backend = useBackend();
  return useQuery({
    queryKey: [...getResultsQueryKey(projectId), id, "summary"],
    queryFn: () => backend.call(getResultsRoute, { params: { id } }),
    refetchInterval: ({ state }) => Boolean(state.data?.activeCount) && ACTIVE_POLL_INTERVAL_MS,
  });
}

export function useSessions({ id, projectId }: Test): UseInfiniteQueryResult<Session[]> {
  const backend = useBackend();
  return useInfiniteQuery({
    queryKey: [...getResultsQueryKey(projectId), id, "sessions"],
    queryFn: ({ pageParam }) =>
      backend.call(listSessionsRoute, {
        params: { id },
        query: { cursor: pageParam || undefined },
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.items.some(isInProgress)) && ACTIVE_POLL_INTERVAL_MS,
  });
}

export function useHeatmap(
  { test: { id, projectId }, task: { stepIndex }, results }: TaskStudy,
  screenId: string,
  filter: TapFilter,
): UseQueryResult<Heatmap> {
  const backend = useBackend();
  return useQuery({
    queryKey: [...getResultsQueryKey(projectId), id, "heatmap", stepIndex, screenId, filter],
    queryFn: () =>
      backend.call(getHeatmapRoute, { params: { id, screenId }, query: { filter, stepIndex } }),
    refetchInterval: results.outcomeCounts.active > 0 && ACTIVE_POLL_INTERVAL_MS,
  });
}
