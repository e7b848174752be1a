import type { Trigger } from "@taptrail/protocol/interactions";
import type { ScreenRegion } from "../geometry/anchor";
import { clamp, containsPoint, type Point } from "../geometry/rect";
import type { HotspotBox, ScreenLayout } from "./layout";
import { isScreenSwipe, type PrototypeHotspot } from "./prototype";

const TAP_TRIGGERS: Trigger[] = ["tap", "hover"];

export interface Hit {
  hotspot: PrototypeHotspot | null;
  /** Fractions of the whole image, clamped to it. */
  imagePoint: Point;
  isInsideFrame: boolean;
}

/** The distance from a frame coordinate in `region` to its image coordinate. */
function getRegionOffset(layout: ScreenLayout, region: ScreenRegion, scrollOffset: number): number {
  if (region === "header") return 0;
  return region === "body" ? scrollOffset : layout.imageHeight - layout.frameHeight;
}

function getRegionAt(layout: ScreenLayout, y: number, totalHeight: number): ScreenRegion {
  if (y < layout.headerHeight) return "header";
  return y > totalHeight - layout.footerHeight ? "footer" : "body";
}

function getFloatingOffset(layout: ScreenLayout, { hotspot, rect }: HotspotBox): number {
  return hotspot.y * layout.imageHeight - rect.y;
}

/** A hover hotspot counts double, so that a tap on a button with a tooltip presses the button. */
function getWeightedArea({ w, h, trigger }: PrototypeHotspot): number {
  return w * h * (trigger === "hover" ? 2 : 1);
}

function comparePriority(first: HotspotBox, second: HotspotBox): number {
  return (
    Number(second.region === "floating") - Number(first.region === "floating") ||
    Number(first.hotspot.isShared) - Number(second.hotspot.isShared) ||
    getWeightedArea(first.hotspot) - getWeightedArea(second.hotspot)
  );
}

/** Finds the hotspot with one of `triggers` under `point`, which is in viewport points. */
export function hitTest(
  layout: ScreenLayout,
  scrollOffset: number,
  point: Point,
  triggers: Trigger[] = TAP_TRIGGERS,
): Hit {
  const x = point.x - layout.frameLeft;
  const y = point.y - layout.frameTop;
  const pointRegion = getRegionAt(layout, y, layout.frameHeight);

  function isHit({ hotspot, region, rect }: HotspotBox): boolean {
    if (!triggers.includes(hotspot.trigger ?? "tap")) return false;
    if (isScreenSwipe(hotspot)) return true;
    if (region !== "body") return containsPoint(rect, { x, y });
    return pointRegion === "body" && containsPoint(rect, { x, y: y + scrollOffset });
  }

  const [box] = layout.boxes.filter(isHit).sort(comparePriority);
  const offset =
    box?.region === "floating"
      ? getFloatingOffset(layout, box)
      : getRegionOffset(layout, box?.region ?? pointRegion, scrollOffset);
  return {
    hotspot: box && box.hotspot.target.type !== "none" ? box.hotspot : null,
    imagePoint: {
      x: clamp(x / layout.width, 0, 1),
      y: clamp((y + offset) / layout.imageHeight, 0, 1),
    },
    isInsideFrame: containsPoint({ x: 0, y: 0, w: layout.width, h: layout.frameHeight }, { x, y }),
  };
}

/** The inverse of `hitTest`: where `imagePoint`, on the hotspot `hotspotId`, is in the viewport. */
export function projectImagePoint(
  layout: ScreenLayout,
  scrollOffset: number,
  imagePoint: Point,
  hotspotId: string | null = null,
): Point {
  const imageY = imagePoint.y * layout.imageHeight;
  const box = layout.boxes.find(({ hotspot }) => hotspot.id === hotspotId);
  const offset =
    box?.region === "floating"
      ? getFloatingOffset(layout, box)
      : getRegionOffset(layout, getRegionAt(layout, imageY, layout.imageHeight), scrollOffset);
  return {
    x: layout.frameLeft + imagePoint.x * layout.width,
    y: layout.frameTop + imageY - offset,
  };
}
