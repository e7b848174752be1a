"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { BARS, getBarEdge } from "./bars";
import type { Modifiers, Scene } from "./scene";

/** In canvas points, so that zooming in gives finer control. */
const SNAP_DISTANCE = { touch: 7, mouse: 5 };

export type Axis = "x" | "y";

/** A line across the image at `position` on `axis`, shown while an edge is snapped to it. */
export interface Guide {
  axis: Axis;
  position: number;
}

interface Snap {
  /** The distance from the nearest edge to its line, or 0 when no line is in range. */
  offset: number;
  guides: Guide[];
}

/** Snaps the nearest of `edges`, which are positions of `rect` on `axis`. */
export type SnapEdges = (axis: Axis, edges: number[], rect: Rect) => Snap;

const NO_SNAP: Snap = { offset: 0, guides: [] };

export function listEdges(rect: Rect, axis: Axis): [number, number] {
  return axis === "x" ? [rect.x, rect.x + rect.w] : [rect.y, rect.y + rect.h];
}

/** Snaps to the image's edges, the bars, the hotspots not in `draggedIds` and nearby elements. */
export function createSnapper(
  scene: Scene,
  modifiers: Modifiers,
  draggedIds: readonly string[] = [],
): SnapEdges {
  if (modifiers.mod) return () => NO_SNAP;
  const distance = scene.isTouch ? SNAP_DISTANCE.touch : SNAP_DISTANCE.mouse;
  const tolerance = { x: distance / scene.frame.width, y: distance / scene.frame.height };
  const hotspots = scene.hotspots.filter((hotspot) => !draggedIds.includes(hotspot.id));

  // A busy image has an edge at almost every position, so only elements beside `rect` count.
  function listLines(axis: Axis, rect: Rect): number[] {
    const crossAxis = axis === "x" ? "y" : "x";
    const [start, end] = listEdges(rect, crossAxis);
    const elements = scene.elements.filter((element) => {
      const [elementStart, elementEnd] = listEdges(element, crossAxis);
      return Math.max(elementStart - end, start - elementEnd) <= tolerance[crossAxis];
    });
    const barEdges = axis === "y" ? BARS.map((bar) => getBarEdge(scene.screen, bar)) : [];
    return [
      0,
      1,
      ...barEdges,
      ...[...hotspots, ...elements].flatMap((box) => listEdges(box, axis)),
    ];
  }

  return (axis, edges, rect) => {
    let nearestSnap = NO_SNAP;
    let nearestDistance = tolerance[axis];
    for (const position of listLines(axis, rect)) {
      for (const edge of edges) {
        if (Math.abs(position - edge) >= nearestDistance) continue;
        nearestDistance = Math.abs(position - edge);
        nearestSnap = { offset: position - edge, guides: [{ axis, position }] };
      }
    }
    return nearestSnap;
  };
}
