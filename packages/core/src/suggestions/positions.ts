import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { memoizeByIdentity } from "../documents/row-index";
import { getCenter, type Point } from "../geometry/rect";
import { getArea, getOverlap } from "../geometry/rect-math";
import { resolveViewport } from "../play/viewport";

/** In fractions of the image's width. A selected item is often bolder, which moves its neighbours. */
const POSITION_TOLERANCE = 0.012;
const MAX_SIDEBAR_ITEM_CENTER = 0.15;
const POSITION_STEP_COUNT = 150;
/** Of the smaller rectangle. */
const MAX_OVERLAP_FRACTION = 0.3;

export const isPhoneScreen = memoizeByIdentity(
  (screen: Screen): boolean => resolveViewport(null, [screen]).kind === "phone",
);

export function isInSidebar(screen: Screen, { x, w }: Rect): boolean {
  return x + w / 2 < MAX_SIDEBAR_ITEM_CENTER && !isPhoneScreen(screen);
}

/** The centre of `rect` in fractions of the image's width, which compare across screens of any height. */
export function getPosition({ width, height }: Screen, rect: Rect): Point {
  const { x, y } = getCenter(rect);
  return { x, y: (y * height) / width };
}

/** Rounds `coordinate`, a fraction of the image's width, so that it can be part of a key. */
export function getPositionStep(coordinate: number): number {
  return Math.round(coordinate * POSITION_STEP_COUNT);
}

export function isSamePosition(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) <= POSITION_TOLERANCE;
}

export function hasSameIndent(first: Rect, second: Rect): boolean {
  return Math.abs(first.x - second.x) < POSITION_TOLERANCE;
}

export function areOverlapping(first: Rect, second: Rect): boolean {
  const smallerArea = Math.min(getArea(first), getArea(second));
  return getArea(getOverlap(first, second)) > MAX_OVERLAP_FRACTION * smallerArea;
}
