import { useQueries } from "@tanstack/react-query";
import { listIds } from "@taptrail/core/editor/scene";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { findMatchingScreensRoute } from "@taptrail/protocol/routes/image-analysis";
import { useState } from "react";
import { useBackend } from "@/data/account";
import { useProject, useProjectSettings } from "@/data/page-scope";

const MATCH_TIMEOUT_MS = 120_000;

export interface AnchoredRegion {
  region: Rect;
  anchor: Hotspot["anchor"];
}

export interface ScreenChoice {
  /** Every screen but the source. */
  screens: Screen[];
  chosenScreens: Screen[];
  /** `knownMatchIds`, and the screens whose image matches the source's in every region. */
  matchingIds: ReadonlySet<string>;
  isMatching: boolean;
  matchError: Error | null;
  retryMatching(): void;
  setChosen(screenIds: readonly string[], isChosen: boolean): void;
}

interface ScreenChoiceOptions {
  currentIds?: readonly string[];
  /** Screens that match whatever the comparison of the images finds. */
  knownMatchIds?: readonly string[];
}

/**
 * A choice among the other screens. It starts from `currentIds`, or without them from the screens
 * that match. The user's own ticks are kept apart, so that matches arriving later leave them alone.
 */
export function useScreenChoice(
  source: Screen,
  regions: AnchoredRegion[],
  { currentIds, knownMatchIds = [] }: ScreenChoiceOptions = {},
): ScreenChoice {
  const backend = useBackend();
  const project = useProjectSettings();
  const allScreens = useProject((view) => view.screens);
  const [userChoices, setUserChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const queries = useQueries({
    queries: regions.map((region) => ({
      queryKey: ["region-matches", source.id, source.imageKey, region],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        backend.call(
          findMatchingScreensRoute,
          { params: { id: project.id }, body: { screenId: source.id, ...region } },
          { signal, timeoutMs: MATCH_TIMEOUT_MS },
        ),
      gcTime: 0,
    })),
  });

  const screens = allScreens.filter(({ id }) => id !== source.id);
  const matchSets = queries.map(({ data }) => new Set(data?.screenIds));
  const hasMatchingImage = (id: string): boolean =>
    matchSets.length > 0 && matchSets.every((ids) => ids.has(id));
  const matchingIds = new Set(
    listIds(screens).filter((id) => knownMatchIds.includes(id) || hasMatchingImage(id)),
  );
  const defaultIds = currentIds ? new Set(currentIds) : matchingIds;
  return {
    screens,
    matchingIds,
    chosenScreens: screens.filter(({ id }) => userChoices.get(id) ?? defaultIds.has(id)),
    isMatching: queries.some((query) => query.isFetching),
    matchError: queries.find((query) => query.error)?.error ?? null,
    retryMatching: () => queries.forEach((query) => void query.refetch()),
    setChosen: (screenIds, isChosen) =>
      setUserChoices(
        (choices) => new Map([...choices, ...screenIds.map((id) => [id, isChosen] as const)]),
      ),
  };
}
