import type { ScreenRegion } from "../geometry/anchor";
import { clamp, containsPoint, type Point } from "../geometry/rect";
import type { HotspotBox, ScreenLayout } from "./layout";
import type { PrototypeHotspot } from "./prototype";

interface Hit {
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

function comparePriority({ hotspot: first }: HotspotBox, { hotspot: second }: HotspotBox): number {
  return (
    Number(first.isShared) - Number(second.isShared) || first.w * first.h - second.w * second.h
  );
}

/** Finds what lies under `point`, which is in viewport points. */
export function hitTest(layout: ScreenLayout, scrollOffset: number, point: Point): Hit {
  const y = point.y - layout.frameTop;
  const pointRegion = getRegionAt(layout, y, layout.frameHeight);
  const isHit = ({ region, rect }: HotspotBox): boolean =>
    region === "body"
      ? pointRegion === "body" && containsPoint(rect, { x: point.x, y: y + scrollOffset })
      : containsPoint(rect, { x: point.x, y });
  const [box] = layout.boxes.filter(isHit).sort(comparePriority);
  const imageY = y + getRegionOffset(layout, box?.region ?? pointRegion, scrollOffset);
  return {
    hotspot: box?.hotspot ?? null,
    imagePoint: {
      x: clamp(point.x / layout.width, 0, 1),
      y: clamp(imageY / layout.imageHeight, 0, 1),
    },
    isInsideFrame: y >= 0 && y <= layout.frameHeight,
  };
}

/** The inverse of `hitTest`: where `imagePoint` appears in the viewport. */
export function projectImagePoint(
  layout: ScreenLayout,
  scrollOffset: number,
  imagePoint: Point,
): Point {
  const imageY = imagePoint.y * layout.imageHeight;
  const region = getRegionAt(layout, imageY, layout.imageHeight);
  return {
    x: imagePoint.x * layout.width,
    y: layout.frameTop + imageY - getRegionOffset(layout, region, scrollOffset),
  };
}
