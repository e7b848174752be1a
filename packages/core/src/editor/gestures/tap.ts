"worklet";

import type { Point } from "../../geometry/rect";
import { isWithinRect, toImagePoint } from "../../geometry/canvas-space";
import { getArea } from "../../geometry/rect-math";
import { findElementAt, isBesideHotspot } from "../elements";
import { findHotspotAt } from "../press-target";
import { listIds, type Scene } from "../scene";
import type { GestureOutcome, Pressing } from "./gesture";

/** As a fraction of the image. A click on a larger element is taken for one on the background. */
const MAX_CONTROL_AREA = 0.12;

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/**
 * While hotspots are selected a tap only clears the selection, unless it continues their row. A
 * mouse shows the box beforehand, so it also goes from a linked hotspot straight to the next control.
 */
function isClearingTap(point: Point, { elements, selection, isTouch }: Scene): boolean {
  const element = findElementAt(elements, point);
  if (!element) return selection.length > 0;
  const isPreviewedControl = !isTouch && getArea(element) <= MAX_CONTROL_AREA;
  return selection.some((hotspot) => {
    const isLinked = hotspot.targetType !== "screen" || hotspot.targetId !== null;
    return !isBesideHotspot(element, hotspot) && !(isLinked && isPreviewedControl);
  });
}

/** The outcome of a press that is released without moving. */
export function resolveTap(
  { pointer, target, modifiers }: Pressing,
  scene: Scene,
): GestureOutcome | undefined {
  if (target.type === "bar-handle") return { type: "open-bar-settings" };
  if (target.type === "scroll-thumb" || modifiers.pan) return undefined;

  const isAdditive = modifiers.shift || scene.tool === "select";
  // A resize handle's hit area covers part of its neighbours, so the hotspot is looked up again.
  const hotspot = modifiers.mod ? undefined : findHotspotAt(scene, pointer);
  if (hotspot) {
    const ids = isAdditive ? toggleId(listIds(scene.selection), hotspot.id) : [hotspot.id];
    return { type: "select", ids };
  }
  if (isAdditive) return undefined;

  const canFit = !scene.isReadOnly && isWithinRect(pointer, scene.frame);
  const point = toImagePoint(pointer, scene.frame);
  const fitsElement = canFit && (modifiers.mod || !isClearingTap(point, scene));
  return fitsElement ? { type: "fit-element", point } : { type: "select", ids: [] };
}
