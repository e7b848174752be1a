"worklet";

import { getContentArea } from "../camera";
import { includesId, type Scene } from "../scene";
import type { Drag, Panning, Pressing } from "./gesture";

/** A swipe has travelled at least this many points up or down. */
const MIN_SWIPE_DISTANCE = 16;
/** A swipe travels at least this many points up or down for each point sideways. */
const MIN_SWIPE_SLOPE = 3;
/** A drag that goes this many points sideways without being a swipe stays a drag. */
const MAX_SWIPE_DRIFT = 40;

/** True for a finger on an image that scrolls, unless it holds a handle or a selected hotspot. */
export function canBecomeScroll({ target }: Pressing, scene: Scene): boolean {
  const isScrollable = scene.frame.height > getContentArea(scene.layout).height + 1;
  if (!scene.isTouch || !isScrollable) return false;
  if (target.type === "hotspot") return !includesId(scene.selection, target.hotspot.id);
  return target.type === "image";
}

/** Turns `drag` into a scroll once it has proved to be a swipe up or down. */
export function resolveSwipe(drag: Drag): Drag | Panning {
  const { swipeStart, pointer } = drag;
  if (!swipeStart) return drag;
  const drift = Math.abs(pointer.left - swipeStart.left);
  const distance = Math.abs(pointer.top - swipeStart.top);
  if (distance >= Math.max(MIN_SWIPE_DISTANCE, drift * MIN_SWIPE_SLOPE))
    return { name: "panning", pointer: swipeStart, ratio: { x: 0, y: 1 }, hasMomentum: true };
  return drift > MAX_SWIPE_DRIFT ? { ...drag, swipeStart: null } : drag;
}
