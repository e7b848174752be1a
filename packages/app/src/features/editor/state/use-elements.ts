import { queryOptions, useQuery } from "@tanstack/react-query";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { listElementsRoute } from "@taptrail/protocol/routes/image-analysis";
import { useClient } from "@/data/account";
import { usePermission } from "@/data/page-scope";

const NO_ELEMENTS: Rect[] = [];

export interface ScreenElements {
  /** The boxes detected in the screen's image. Empty until they have loaded. */
  elements: Rect[];
  /** Further boxes, which only Narrow and Widen select. */
  alternatives: Rect[];
  /** Resolves from the cache when it can. */
  loadElements(): Promise<Rect[]>;
}

export function useElements({ imageKey, placeholder }: Screen): ScreenElements {
  const { backend, queryClient } = useClient();
  const canEdit = usePermission("content.write");
  const options = queryOptions({
    queryKey: ["boxes", imageKey],
    queryFn: () =>
      backend.call(listElementsRoute, { params: { key: imageKey } }, { timeoutMs: 60_000 }),
    staleTime: Infinity,
  });
  const { data } = useQuery({ ...options, enabled: canEdit && placeholder !== null });
  return {
    elements: data?.items ?? NO_ELEMENTS,
    alternatives: data?.alternatives ?? NO_ELEMENTS,
    loadElements: async () => (await queryClient.ensureQueryData(options)).items,
  };
}
