"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, type Point } from "../geometry/rect";
import { getArea, getOverlap, isInSameRow, sortInReadingOrder } from "../geometry/rect-math";

/** Below 1, because the finger-sized box of an icon can protrude from its row. */
const MIN_ENCLOSED_FRACTION = 0.75;

function isEnclosedBy(rect: Rect, container: Rect): boolean {
  return getArea(getOverlap(rect, container)) >= getArea(rect) * MIN_ENCLOSED_FRACTION;
}

function isSameBox(first: Rect, second: Rect): boolean {
  return isEnclosedBy(first, second) && isEnclosedBy(second, first);
}

export function findElementAt(elements: readonly Rect[], point: Point): Rect | undefined {
  return elements.find((element) => containsPoint(element, point));
}

/** True when `element` is next to `hotspot` in a row, as the tabs of a tab bar are. */
export function isBesideHotspot(element: Rect, hotspot: Rect): boolean {
  return isInSameRow(hotspot, element) && !isEnclosedBy(hotspot, element);
}

/** The element after or before `rect` in reading order that has no hotspot. Wraps at the ends. */
export function findAdjacentElement(
  elements: readonly Rect[],
  hotspots: readonly Rect[],
  rect: Rect,
  direction: 1 | -1,
): Rect | undefined {
  const freeElements = elements.filter(
    (element) => !hotspots.some((hotspot) => isSameBox(hotspot, element)),
  );
  if (freeElements.length === 0) return undefined;
  const boxes = sortInReadingOrder([rect, ...freeElements]);
  return boxes.at((boxes.indexOf(rect) + direction) % boxes.length);
}
