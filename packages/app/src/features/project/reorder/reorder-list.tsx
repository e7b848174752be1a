import { buildMoveEdits } from "@taptrail/core/screens/move";
import {
  findDropDestination,
  listReorderItems,
  type ReorderItem,
} from "@taptrail/core/screens/reorder-items";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import ReorderableList, { type ReorderableListReorderEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { playHaptic } from "@/platform/haptics";
import { LAYOUT } from "@/ui/theme/tokens";
import { REORDER_ROW_HEIGHT, ReorderHeader, ReorderRow } from "./reorder-row";

function getItemLayout(
  _items: unknown,
  index: number,
): { index: number; offset: number; length: number } {
  return { index, offset: index * REORDER_ROW_HEIGHT, length: REORDER_ROW_HEIGHT };
}

function handleIndexChange(): void {
  "worklet";
  scheduleOnRN(playHaptic, "tick");
}

export function ReorderList(): ReactNode {
  const view = useProjectView();
  const applyEdits = useApplyEdits();
  const currentItems = useMemo(() => listReorderItems(view.screenGroups), [view.screenGroups]);
  // The list reports a drop as indexes, so a teammate's edit must not shift the items during a drag.
  const [frozenItems, setFrozenItems] = useState<ReorderItem[] | null>(null);
  const items = frozenItems ?? currentItems;

  const handleDragEnd = useCallback(({ from, to }: ReorderableListReorderEvent) => {
    "worklet";
    if (from === to) scheduleOnRN(setFrozenItems, null);
  }, []);

  function handleDragStart(): void {
    playHaptic("lift");
    setFrozenItems(items);
  }

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const screen = items[from]?.screen;
    const destination = findDropDestination(items, from, to);
    if (screen && destination) applyEdits(buildMoveEdits(view, [screen], destination));
    playHaptic("confirm");
    setFrozenItems(null);
  }

  return (
    <ReorderableList
      aria-label="Screen order"
      role="region"
      data={items}
      keyExtractor={(item) => item.key}
      getItemLayout={getItemLayout}
      windowSize={7}
      contentContainerStyle={{ alignSelf: "center", width: "100%", maxWidth: LAYOUT.columnWidth }}
      onDragEnd={handleDragEnd}
      onIndexChange={handleIndexChange}
      onReorder={handleReorder}
      renderItem={({ item: { group, screen } }) =>
        screen ? (
          <ReorderRow screen={screen} onDragStart={handleDragStart} />
        ) : (
          <ReorderHeader group={group} />
        )
      }
    />
  );
}
