import {
  DndContext,
  DragOverlay,
  MouseSensor,
  pointerWithin,
  useDroppable,
  useSensor,
  useSensors,
  type Announcements,
  type CollisionDetection,
  type DragMoveEvent,
  type DragStartEvent,
} from "@dnd-kit/core";
import { clamp } from "@taptrail/core/geometry/rect";
import { buildMoveEdits, getDestinationAt } from "@taptrail/core/screens/move";
import type { ReactNode } from "react";
import { useProjectView } from "@/data/page-scope";
import { useApplyEdits } from "@/data/use-apply-edits";
import { useGridStore } from "../grid-store";
import type { DragProviderProps, DropRowProps } from "./drag-and-drop";
import { DragPreview } from "./drag-preview";

const SENSOR_OPTIONS = { activationConstraint: { distance: 6 } };
const AUTO_SCROLL_OPTIONS = { threshold: { x: 0, y: 0.1 }, layoutShiftCompensation: false };

// The library's own announcements would read out ids.
const ANNOUNCEMENTS: Announcements = {
  onDragStart: () => "Moving screens",
  onDragOver: () => undefined,
  onDragEnd: () => "Dropped",
  onDragCancel: () => "Move cancelled",
};

/** Reports the row under the pointer, with the pointer's distance from the row's left edge. */
const findRowUnderPointer: CollisionDetection = (input) =>
  pointerWithin(input).map(({ id }) => {
    const rowLeft = input.droppableRects.get(id)?.left ?? 0;
    return { id, data: { offsetX: (input.pointerCoordinates?.x ?? 0) - rowLeft } };
  });

export function DragProvider({ rows, metrics, children }: DragProviderProps): ReactNode {
  const view = useProjectView();
  const store = useGridStore();
  const applyEdits = useApplyEdits();
  const sensors = useSensors(useSensor(MouseSensor, SENSOR_OPTIONS));
  const { padding, gap, cardWidth, thumbnailHeight } = metrics;

  function startDrag({ active }: DragStartEvent): void {
    store.setState({ draggedIds: store.listTargetIds(String(active.id)) });
  }

  function updateDropTarget({ collisions }: DragMoveEvent): void {
    const [collision] = collisions ?? [];
    const row = rows.find(({ key }) => key === collision?.id);
    const nearestGap = Math.round(
      (collision?.data?.offsetX - padding + gap / 2) / (cardWidth + gap),
    );
    store.setState({
      dropTarget: row
        ? { rowKey: row.key, column: clamp(nearestGap, 0, row.screens.length) }
        : null,
    });
  }

  function clearDrag(): void {
    store.setState({ draggedIds: [], dropTarget: null });
  }

  function dropScreens(event: DragMoveEvent): void {
    updateDropTarget(event);
    const { draggedIds, dropTarget } = store.getState();
    const row = rows.find(({ key }) => key === dropTarget?.rowKey);
    clearDrag();
    if (!row || !dropTarget) return;
    const screens = view.screens.filter(({ id }) => draggedIds.includes(id));
    applyEdits(
      buildMoveEdits(
        view,
        screens,
        getDestinationAt(row.group, row.startIndex + dropTarget.column),
      ),
    );
  }

  return (
    <DndContext
      sensors={sensors}
      autoScroll={AUTO_SCROLL_OPTIONS}
      accessibility={{ announcements: ANNOUNCEMENTS }}
      collisionDetection={findRowUnderPointer}
      onDragStart={startDrag}
      onDragMove={updateDropTarget}
      onDragEnd={dropScreens}
      onDragCancel={clearDrag}
    >
      {children}
      <DragOverlay dropAnimation={null} style={{ cursor: "grabbing" }}>
        <DragPreview width={cardWidth} height={thumbnailHeight} />
      </DragOverlay>
    </DndContext>
  );
}

export function DropRow({ rowKey, children }: DropRowProps): ReactNode {
  const { setNodeRef } = useDroppable({ id: rowKey });
  return <div ref={setNodeRef}>{children}</div>;
}
