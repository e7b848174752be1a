"worklet";

import type { Point } from "../../geometry/rect";
import { isWithinRect, toImagePoint } from "../../geometry/canvas-space";
import { findElementAt, isBesideHotspot } from "../elements";
import { findHotspotAt } from "../press-target";
import { listIds, type Scene } from "../scene";
import type { GestureOutcome, Pressing } from "./gesture";

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** While hotspots are selected a tap only clears the selection, unless it continues their row. */
function isClearingTap(point: Point, { elements, selection }: Scene): boolean {
  const element = findElementAt(elements, point);
  return selection.some((hotspot) => !element || !isBesideHotspot(element, hotspot));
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
