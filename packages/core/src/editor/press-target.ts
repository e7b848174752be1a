"worklet";

import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { BARS, type Bar } from "./bars";
import { getBarHandle, getScrollThumb } from "./canvas-controls";
import { isWithinRect, toCanvasRect, type CanvasPoint } from "../geometry/canvas-space";
import { getArea } from "../geometry/rect-math";
import { findResizableHotspot, includesId, type Modifiers, type Scene } from "./scene";

/** How far from a handle a press still takes it. */
const HIT_SLOP = { touch: 22, mouse: 7 };

/** The edge that a handle moves on each axis: -1 the left or top, 1 the right or bottom, 0 none. */
export interface ResizeHandle {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

export type PressTarget =
  | { type: "resize-handle"; hotspot: Hotspot; handle: ResizeHandle }
  | { type: "hotspot"; hotspot: Hotspot }
  | { type: "bar-handle"; bar: Bar }
  | { type: "scroll-thumb"; scrollRatio: number }
  | { type: "image" }
  | { type: "margin" };

function getHitSlop(scene: Scene): number {
  return scene.isTouch ? HIT_SLOP.touch : HIT_SLOP.mouse;
}

/** The middle half of a span belongs to neither edge, so that a small hotspot can still be moved. */
function findEdge(offset: number, length: number, hitSlop: number): -1 | 0 | 1 {
  const innerSlop = Math.min(hitSlop, length / 4);
  if (offset <= innerSlop) return -1;
  return offset >= length - innerSlop ? 1 : 0;
}

function findResizeHandle(scene: Scene, point: CanvasPoint): PressTarget | null {
  const hotspot = findResizableHotspot(scene);
  if (!hotspot) return null;
  const rect = toCanvasRect(hotspot, scene.frame);
  const findHandle = (hitSlop: number): ResizeHandle =>
    isWithinRect(point, rect, hitSlop)
      ? {
          x: findEdge(point.left - rect.left, rect.width, hitSlop),
          y: findEdge(point.top - rect.top, rect.height, hitSlop),
        }
      : { x: 0, y: 0 };
  const corner = findHandle(getHitSlop(scene));
  const handle = corner.x !== 0 && corner.y !== 0 ? corner : findHandle(getHitSlop(scene) / 2);
  return handle.x === 0 && handle.y === 0 ? null : { type: "resize-handle", hotspot, handle };
}

function findBarHandle(scene: Scene, point: CanvasPoint): PressTarget | null {
  if (scene.isReadOnly) return null;
  const hitSlop = isWithinRect(point, scene.frame) ? 0 : getHitSlop(scene) / 2;
  const bar = BARS.find((name) => isWithinRect(point, getBarHandle(scene, name), hitSlop));
  return bar ? { type: "bar-handle", bar } : null;
}

function findScrollThumb(scene: Scene, point: CanvasPoint): PressTarget | null {
  const thumb = getScrollThumb(scene);
  if (!thumb || !isWithinRect(point, thumb, getHitSlop(scene) / 2)) return null;
  return { type: "scroll-thumb", scrollRatio: thumb.scrollRatio };
}

/** The smallest hotspot under `point`. Among equal ones, such as a pasted copy, a selected one. */
export function findHotspotAt(scene: Scene, point: CanvasPoint): Hotspot | undefined {
  const getRank = (hotspot: Hotspot): number => (includesId(scene.selection, hotspot.id) ? 0 : 1);
  return scene.hotspots
    .filter((hotspot) => isWithinRect(point, toCanvasRect(hotspot, scene.frame)))
    .sort((first, second) => getArea(first) - getArea(second) || getRank(first) - getRank(second))
    .at(0);
}

export function findPressTarget(
  scene: Scene,
  point: CanvasPoint,
  modifiers: Modifiers,
): PressTarget {
  const control =
    findResizeHandle(scene, point) ?? findBarHandle(scene, point) ?? findScrollThumb(scene, point);
  if (control) return control;
  const hotspot = modifiers.mod ? undefined : findHotspotAt(scene, point);
  if (hotspot) return { type: "hotspot", hotspot };
  return { type: isWithinRect(point, scene.frame, HIT_SLOP.mouse) ? "image" : "margin" };
}
