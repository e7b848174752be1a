import { hotspotEntity, type Hotspot, type Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { getRectRegion } from "../geometry/anchor";
import { getCenter } from "../geometry/rect";
import { getBounds, isInSameRow } from "../geometry/rect-math";
import { findElementAt } from "./elements";

const TAB_WIDTH = { min: 0.1, max: 0.52 };
/** Fractions of the image's width. */
const MAX_TAB_HEIGHT = 0.22;
const MIN_BAR_WIDTH = 0.7;
const TAB_TOLERANCE = 0.012;
const MAX_SIDEBAR_WIDTH = 0.22;
/** From this `compareSignatures` result, two images are states of one screen. */
export const MIN_STATE_SIMILARITY = 0.9;

export const TAB_DEFAULTS = { transition: "none" } as const;
export const STATE_CHANGE_DEFAULTS = { transition: "none", keepScroll: true } as const;

/** False once `hotspot` has had a target or an option, so that a default never replaces a choice. */
export function acceptsLinkDefaults(hotspot: Hotspot): boolean {
  const fields = ["targetId", "trigger", "transition", "durationMs", "isOverlay"] as const;
  return fields.every((field) => hotspot[field] === hotspotEntity.defaults[field]);
}

/** True when `element` is one of a row of equal, adjoining cells across the screen. */
function isBarCell(screen: Screen, elements: readonly Rect[], element: Rect): boolean {
  const cells = elements.filter(
    (other) => isInSameRow(element, other) && Math.abs(other.w - element.w) <= TAB_TOLERANCE,
  );
  const barWidth = getBounds(cells).w;
  return (
    (element.h * screen.height) / screen.width <= MAX_TAB_HEIGHT &&
    cells.length > 1 &&
    barWidth >= MIN_BAR_WIDTH &&
    Math.abs(barWidth / cells.length - element.w) <= TAB_TOLERANCE / 2
  );
}

/** True when `rect` is on a tab, a segment, or an item of a desktop sidebar. */
export function isOnTab(
  screen: Screen,
  elements: readonly Rect[],
  rect: Rect,
  isDesktop: boolean,
): boolean {
  if (isDesktop && rect.x + rect.w <= MAX_SIDEBAR_WIDTH && rect.x < rect.w / 4) return true;
  if (rect.w < TAB_WIDTH.min || rect.w > TAB_WIDTH.max) return false;
  const element = findElementAt(elements, getCenter(rect));
  return element ? isBarCell(screen, elements, element) : getRectRegion(rect, screen) === "footer";
}
