import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter, type Point } from "../geometry/rect";
import { getArea, getOverlap } from "../geometry/rect-math";
import { WHOLE_IMAGE } from "../play/overlay-shape";

/** Low, because the finger-sized box of an icon can protrude far from a low row. */
const MIN_ENCLOSED_FRACTION = 0.5;
/** A smaller change is not visible. */
const MIN_AREA_RATIO = 1.2;
const MAX_ITEM_WIDTH_FRACTION = 0.75;
const MAX_ITEM_HEIGHT_FRACTION = 0.4;

function isAround(outer: Rect, inner: Rect): boolean {
  return (
    getArea(outer) > MIN_AREA_RATIO * getArea(inner) &&
    getArea(getOverlap(inner, outer)) > MIN_ENCLOSED_FRACTION * getArea(inner)
  );
}

/** The next larger box around `rect`: its row, its containers, and last the whole image. */
export function findWiderBox(boxes: readonly Rect[], rect: Rect): Rect | undefined {
  const [container] = [...boxes, WHOLE_IMAGE]
    .filter((box) => isAround(box, rect))
    .sort((first, second) => getArea(first) - getArea(second));
  if (!container) return undefined;
  const skipsRow =
    rect.w < MAX_ITEM_WIDTH_FRACTION * container.w &&
    rect.h < MAX_ITEM_HEIGHT_FRACTION * container.h;
  return skipsRow ? { x: container.x, y: rect.y, w: container.w, h: rect.h } : container;
}

/** The largest box inside `rect` that holds `focus`, or else the nearest one. */
export function findNarrowerBox(
  boxes: readonly Rect[],
  rect: Rect,
  focus: Point,
): Rect | undefined {
  const getDistance = (box: Rect): number =>
    containsPoint(box, focus)
      ? 0
      : Math.hypot(getCenter(box).x - focus.x, getCenter(box).y - focus.y);
  return boxes
    .filter((box) => isAround(rect, box))
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) || getArea(second) - getArea(first),
    )[0];
}
