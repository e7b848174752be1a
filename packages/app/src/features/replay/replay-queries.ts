import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getResultsQueryKey } from "@taptrail/protocol/results";
import type { RouteResponse } from "@taptrail/protocol/route";
import { getSessionRoute, listEventsRoute } from "@taptrail/protocol/routes/results";
import type { SessionEvent } from "@taptrail/protocol/sessions";
import { useBackend } from "@/data/account";
import { useProjectScope } from "@/data/page-scope";

export type SessionDetails = RouteResponse<typeof getSessionRoute>;

export function useSessionDetails(id: string): UseQueryResult<SessionDetails> {
  const backend = useBackend();
  return useQuery({
    queryKey: [...getResultsQueryKey(useProjectScope().id), "session", id],
    queryFn: () => backend.call(getSessionRoute, { params: { id } }),
    gcTime: 0,
  });
}

/** Raw events are held only while their replay is open, and do not change during it. */
export function useSessionEvents(id: string): UseQueryResult<SessionEvent[]> {
  const backend = useBackend();
  return useQuery({
    queryKey: ["session-events", id],
    queryFn: async () => (await backend.call(listEventsRoute, { params: { id } })).items,
    staleTime: "static",
    gcTime: 0,
  });
}
