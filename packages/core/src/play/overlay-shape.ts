import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point, Size } from "../geometry/rect";
import { CHANNEL_COUNT, type PixelRegion, type Pixels } from "./pixels";

/** A scrim or shadow that a designer draws around a dialog is more transparent than this. */
const MIN_SOLID_ALPHA = 200;
const MAX_PIXEL_COUNT = 400_000;
/** Below this many widths, an image counts as a repeat of the last row that was read. */
const MAX_READ_ASPECT_RATIO = 4;

export const WHOLE_IMAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };

/** The solid part of an overlay's image. All lengths are fractions of the image. */
export interface OverlayShape {
  bounds: Rect;
  rowHeight: number;
  /** The first and last solid column of each row. `left` exceeds `right` in an empty row. */
  rows: { left: number; right: number }[];
}

export function getShapeRegion(image: Size): PixelRegion {
  const heightPx = Math.min(image.height, image.width * MAX_READ_ASPECT_RATIO);
  const scale = Math.min(Math.sqrt(MAX_PIXEL_COUNT / (image.width * heightPx)), 1);
  return {
    rect: { ...WHOLE_IMAGE, h: heightPx / image.height },
    width: Math.ceil(image.width * scale),
    height: Math.ceil(heightPx * scale),
  };
}

/** `pixels` are those of `getShapeRegion(image)`. */
export function measureOverlayShape(image: Size, { width, height, data }: Pixels): OverlayShape {
  const rowHeight = getShapeRegion(image).rect.h / height;
  const rows = Array.from({ length: height }, (_, y) => {
    const isClear = (x: number): boolean =>
      (data[(y * width + x + 1) * CHANNEL_COUNT - 1] ?? 0) < MIN_SOLID_ALPHA;
    let [start, end] = [0, width];
    while (start < width && isClear(start)) start++;
    if (start === width) return { left: 1, right: 0 };
    while (isClear(end - 1)) end--;
    return { left: start / width, right: end / width };
  });
  const solidFlags = rows.map(({ left, right }) => left < right);
  if (!solidFlags.includes(true)) return { bounds: WHOLE_IMAGE, rowHeight, rows };
  const x = Math.min(...rows.map(({ left }) => left));
  const y = solidFlags.indexOf(true) * rowHeight;
  const right = Math.max(...rows.map((row) => row.right));
  const bottom = solidFlags.at(-1) ? 1 : (solidFlags.lastIndexOf(true) + 1) * rowHeight;
  return { bounds: { x, y, w: right - x, h: bottom - y }, rowHeight, rows };
}

export function isSolidAt({ rows, rowHeight }: OverlayShape, { x, y }: Point): boolean {
  const row = rows[Math.floor(y / rowHeight)] ?? rows.at(-1);
  return row !== undefined && x >= row.left && x <= row.right;
}
