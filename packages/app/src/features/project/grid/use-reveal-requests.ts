import type { ProjectView } from "@taptrail/core/documents/project-view";
import { getGroupKey, type GridRow } from "@taptrail/core/screens/grid-rows";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { useEffect, useEffectEvent, useRef } from "react";
import { useProjectView } from "@/data/page-scope";
import { useGridState, useGridStore } from "../grid-store";

/** A row with version 0 was created on this device, so a teammate's edit never scrolls the grid. */
function findCreatedId(view: ProjectView, { tables }: ProjectView): string | undefined {
  return [...view.screens, ...view.sections].find(
    ({ id, version }) => version === 0 && !tables.screen.has(id) && !tables.section.has(id),
  )?.id;
}

/** Calls `scrollToRow` for each reveal request, and for each screen or section that the user adds. */
export function useRevealRequests(rows: GridRow[], scrollToRow: (row: GridRow) => void): void {
  const view = useProjectView();
  const store = useGridStore();
  const requestId = useGridState((state) => state.revealRequestId);
  const previousViewRef = useRef(view);
  const revealRow = useEffectEvent(scrollToRow);

  useEffect(() => {
    const createdId = findCreatedId(view, previousViewRef.current);
    previousViewRef.current = view;
    if (createdId) store.setState({ revealRequestId: createdId });
  }, [view, store]);

  useEffect(() => {
    if (requestId === null) return;
    const isRequested = (screen: Screen): boolean => screen.id === requestId;
    const row = rows.find(
      ({ kind, group, screens }) =>
        kind !== "header" && (group.section?.id === requestId || screens.some(isRequested)),
    );
    const owningGroup = rows.find((candidate) => candidate.group.screens.some(isRequested))?.group;
    // Expanding the collapsed section changes `rows`, which runs this effect again.
    if (owningGroup && !row) return store.toggleSection(getGroupKey(owningGroup));
    if (row) revealRow(row);
    store.setState({ revealRequestId: null });
  }, [requestId, rows, store]);
}
