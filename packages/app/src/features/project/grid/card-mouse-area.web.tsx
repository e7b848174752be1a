import { useDraggable } from "@dnd-kit/core";
import { getGroupKey } from "@taptrail/core/screens/grid-rows";
import type { MouseEvent, ReactNode } from "react";
import { usePermission, useProject } from "@/data/page-scope";
import { useDensity } from "@/ui/density";
import { useGridStore } from "../grid-store";
import type { CardMouseAreaProps } from "./card-mouse-area";

/** react-native-web's responder ignores a Ctrl mouse down, and then warns about its mouse up. */
function hideCtrlPress(event: MouseEvent): void {
  if (event.ctrlKey) event.stopPropagation();
}

function DraggableCard({ screenId, children }: CardMouseAreaProps): ReactNode {
  const screenGroups = useProject((view) => view.screenGroups);
  const store = useGridStore();
  const { listeners, setNodeRef } = useDraggable({ id: screenId });

  function selectRange(): void {
    const { anchorId, selectedIds, collapsedKeys } = store.getState();
    const visibleIds = screenGroups
      .filter((group) => !collapsedKeys.has(getGroupKey(group)))
      .flatMap((group) => group.screens.map(({ id }) => id));
    const indexes = [visibleIds.indexOf(anchorId ?? ""), visibleIds.indexOf(screenId)];
    if (indexes.includes(-1)) return store.toggleScreen(screenId);
    store.selectScreens([
      ...selectedIds,
      ...visibleIds.slice(Math.min(...indexes), Math.max(...indexes) + 1),
    ]);
  }

  function handleModifierClick(event: MouseEvent): void {
    if (!event.shiftKey && !event.ctrlKey && !event.metaKey) return;
    event.stopPropagation();
    if (event.shiftKey) selectRange();
    else store.toggleScreen(screenId);
  }

  function openContextMenu(event: MouseEvent): void {
    event.preventDefault();
    const anchor = { x: event.clientX, y: event.clientY, width: 0, height: 0 };
    store.openOverlay({ kind: "screen-menu", screenIds: store.listTargetIds(screenId), anchor });
  }

  return (
    <div
      ref={setNodeRef}
      {...listeners}
      style={{ userSelect: "none", WebkitUserSelect: "none" }}
      onMouseDownCapture={hideCtrlPress}
      onMouseUpCapture={hideCtrlPress}
      onClickCapture={handleModifierClick}
      onContextMenu={openContextMenu}
    >
      {children}
    </div>
  );
}

export function CardMouseArea(props: CardMouseAreaProps): ReactNode {
  const canEdit = usePermission("content.write");
  const { isTouch } = useDensity();
  return canEdit && !isTouch ? <DraggableCard {...props} /> : props.children;
}
