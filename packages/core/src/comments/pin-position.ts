import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { transferRect } from "../geometry/anchor";
import { clamp, clampRect, type Point, type Size } from "../geometry/rect";

/** A pin on one image. */
export interface PinPosition extends Point {
  imageKey: string;
  /** True when the spot was not found in this image. */
  isEstimated: boolean;
}

/** The widths of the regions that identify a spot, as fractions of the image's shorter side. */
export const PIN_REGION_WIDTHS = [0.24, 0.5];

/** A region around `point` that is twice as wide as it is high. */
export function getPinRegion(point: Point, image: Size, regionWidth: number): Rect {
  const widthPx = regionWidth * Math.min(image.width, image.height);
  const w = widthPx / image.width;
  const h = widthPx / 2 / image.height;
  return clampRect({ x: point.x - w / 2, y: point.y - h / 2, w, h });
}

/** Where `point` goes when the region `source` becomes `target`. */
export function movePinWithRegion(point: Point, source: Rect, target: Rect): Point {
  return {
    x: clamp(target.x + ((point.x - source.x) / source.w) * target.w, 0, 1),
    y: clamp(target.y + ((point.y - source.y) / source.h) * target.h, 0, 1),
  };
}

/** Keeps `point` at its distance from the top, or from the bottom when that puts it in the footer. */
export function estimatePin(
  point: Point,
  source: Size,
  target: Size & { footerPx: number },
): Point {
  const rect = { x: point.x, y: point.y, w: 0, h: 0 };
  const bottomAnchoredRect = transferRect(rect, { source, target, anchor: "bottom" });
  const isInFooter = (1 - bottomAnchoredRect.y) * target.height < target.footerPx;
  const { x, y } = isInFooter
    ? bottomAnchoredRect
    : transferRect(rect, { source, target, anchor: "top" });
  return { x, y };
}
