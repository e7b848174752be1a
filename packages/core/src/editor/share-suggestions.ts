import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { getRectRegion } from "../geometry/anchor";
import { containsPoint } from "../geometry/rect";
import { getBarHeightAt, type Bar } from "./bars";
import { getBounds, isInSameRow } from "../geometry/rect-math";
import { TAB_DEFAULTS } from "./link-defaults";
import { includesId } from "./scene";
import { isShared, listSharedScreenIds } from "./sharing";

/** A bar reaches at most this far from its edge, as a fraction of the image's shorter side. */
const MAX_BAR_FRACTION = 0.4;
const MIN_BAR_WIDTH = 0.95;
/** A row of this many hotspots is taken for a tab bar. */
export const MIN_TAB_COUNT = 3;

type Anchor = Hotspot["anchor"];

interface BarSuggestion {
  bar: Bar;
  heightPx: number;
}

function isTab({ targetType, isOverlay, transition }: Hotspot): boolean {
  return targetType === "screen" && !isOverlay && transition === TAB_DEFAULTS.transition;
}

/**
 * The other hotspots in the row of `selection`. A shared one that has no other screen in common
 * with the selection belongs to another bar, and is left out unless it is a tab beside tabs.
 */
export function listRowNeighbors(view: ProjectView, selection: readonly Hotspot[]): Hotspot[] {
  const hotspots = view.hotspotsByScreenId.get(selection[0]?.screenId ?? "") ?? [];
  const screenIds = new Set(listSharedScreenIds(view, selection));
  const canJoin = (hotspot: Hotspot): boolean =>
    !isShared(view, hotspot) ||
    [hotspot, ...selection].every(isTab) ||
    listSharedScreenIds(view, [hotspot]).some((id) => id !== hotspot.screenId && screenIds.has(id));
  return hotspots.filter(
    (hotspot) =>
      !includesId(selection, hotspot.id) &&
      selection.some((selectedHotspot) => isInSameRow(selectedHotspot, hotspot)) &&
      canJoin(hotspot),
  );
}

/** The screens that the tabs among `hotspots` open. Each shows the bar, with another tab selected. */
export function listTabTargetIds(hotspots: readonly Hotspot[]): string[] {
  if (hotspots.length < MIN_TAB_COUNT) return [];
  return hotspots.filter(isTab).flatMap(({ targetId }) => targetId ?? []);
}

/** The height of a bar that ends at the inner edge of `rect`, or null if that is too deep for a bar. */
function measureBar(screen: Screen, bar: Bar, rect: Rect): number | null {
  const heightPx = getBarHeightAt(screen, bar, bar === "headerPx" ? rect.y + rect.h : rect.y);
  return heightPx <= Math.min(screen.width, screen.height) * MAX_BAR_FRACTION ? heightPx : null;
}

/** The edge from which `hotspots` should keep their distance on a screen of another height. */
export function suggestAnchor(screen: Screen, hotspots: readonly Hotspot[]): Anchor {
  const sharedHotspot = hotspots.find((hotspot) => hotspot.sharedId !== null);
  if (sharedHotspot) return sharedHotspot.anchor;
  const bounds = getBounds(hotspots);
  const isAtBottom =
    getRectRegion(bounds, screen) === "footer" || measureBar(screen, "footerPx", bounds) !== null;
  return isAtBottom ? "bottom" : "top";
}

/** The bar that holds `bounds`: the screen's own, a detected one, or one just deep enough. */
export function suggestBar(
  screen: Screen,
  bounds: Rect,
  anchor: Anchor,
  elements: readonly Rect[],
): BarSuggestion | null {
  const bar = anchor === "top" ? "headerPx" : "footerPx";
  if (getRectRegion(bounds, screen) === (anchor === "top" ? "header" : "footer"))
    return { bar, heightPx: screen[bar] };

  const center = { x: 0.5, y: bounds.y + bounds.h / 2 };
  const barElement = elements.find((box) => box.w >= MIN_BAR_WIDTH && containsPoint(box, center));
  const heightPx =
    (barElement && measureBar(screen, bar, barElement)) ?? measureBar(screen, bar, bounds);
  return heightPx ? { bar, heightPx } : null;
}
