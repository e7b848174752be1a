import { rankTargets } from "@taptrail/core/suggestions/rank-targets";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useMemo, useState } from "react";
import { useProject, useProjectStore } from "@/data/page-scope";
import { useReadings } from "@/data/use-readings";
import { useEditor } from "../state/editor-context";

/**
 * The project's screens, the selection's likeliest targets first. They are ranked once, when the
 * picker mounts, so that neither a pick nor a late reading moves a tile under the pointer.
 */
export function useRankedTargets(): Screen[] {
  const { getView } = useProjectStore();
  const readings = useReadings();
  const [hotspot] = useEditor().selection;
  const screensById = useProject((view) => view.screensById);
  const [rankedIds] = useState(() =>
    hotspot ? rankTargets(getView(), readings, hotspot).map(({ id }) => id) : [],
  );
  return useMemo(
    () =>
      [...new Set([...rankedIds, ...screensById.keys()])].flatMap(
        (id) => screensById.get(id) ?? [],
      ),
    [rankedIds, screensById],
  );
}
