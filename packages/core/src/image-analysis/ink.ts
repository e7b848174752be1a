import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { inflateRect, scaleRect } from "./box-math";
import { getColorDistance } from "./color-distance";
import type { RgbImage } from "./gradient-map";

/** A smaller distance from the background is JPEG noise. */
const MIN_INK_DISTANCE = 16;
/** Below the median, because horizontal and touching strokes make long crossings. */
const STEM_PERCENTILE = 0.4;
const MIN_UNDERLINE_FRACTION = 0.82;

/** How a word or an icon is drawn. */
export interface Ink {
  color: number[];
  background: number[];
  /** The thickness of a vertical stroke in points, times its contrast. Bold and dark text weigh more. */
  weight: number;
  isUnderlined: boolean;
  /** True for an outline with nothing in it. */
  isHollow: boolean;
}

/** `rect` in whole pixels of `image`, with a margin of one. */
function toPixelRect(image: RgbImage, pixelsPerPoint: number, rect: Rect): Rect {
  const { x, y, w, h } = inflateRect(scaleRect(rect, pixelsPerPoint), 1);
  const [left, top] = [Math.max(Math.round(x), 0), Math.max(Math.round(y), 0)];
  return {
    x: left,
    y: top,
    w: Math.min(Math.round(w), image.width - left),
    h: Math.min(Math.round(h), image.height - top),
  };
}

/** The corner of `box` that is most like the other three, one of which may lie on the next letter. */
function measureBackground({ width, pixels }: RgbImage, { x, y, w, h }: Rect): number[] {
  const corners = [y, y + h - 1]
    .flatMap((row) => [x, x + w - 1].map((column) => 3 * (row * width + column)))
    .map((offset) => [...pixels.subarray(offset, offset + 3)]);
  const sumDistances = (color: number[]): number =>
    corners.reduce((sum, corner) => sum + getColorDistance(color, corner), 0);
  return corners.reduce((best, corner) =>
    sumDistances(corner) < sumDistances(best) ? corner : best,
  );
}

/** For each row of `box`, each pixel's distance from `background`. */
function listDistanceRows(
  { width, pixels }: RgbImage,
  box: Rect,
  background: number[],
): number[][] {
  const rows: number[][] = [];
  for (let y = box.y; y < box.y + box.h; y++) {
    const row: number[] = [];
    for (let x = box.x; x < box.x + box.w; x++)
      row.push(getColorDistance(pixels, background, 3 * (y * width + x)));
    rows.push(row);
  }
  return rows;
}

/** The hue comes from all pixels, because the fringes of subpixel antialiasing cancel in a sum. */
function measureColor(
  { width, pixels }: RgbImage,
  box: Rect,
  background: number[],
  contrast: number,
): number[] {
  const sums = background.map((backgroundValue, channel) => {
    let sum = 0;
    for (let y = box.y; y < box.y + box.h; y++) {
      for (let x = box.x; x < box.x + box.w; x++)
        sum += (pixels[3 * (y * width + x) + channel] ?? 0) - backgroundValue;
    }
    return sum;
  });
  const scale = contrast / Math.max(...sums.map(Math.abs), 1);
  return background.map((value, channel) => value + (sums[channel] ?? 0) * scale);
}

/** The summed distance of each stroke that `row` crosses. A stroke ends where the distance is least. */
function listCrossings(row: number[], contrast: number): number[] {
  const crossings: number[] = [];
  let [sum, peak] = [0, 0];
  row.forEach((distance, index) => {
    sum += distance;
    peak = Math.max(peak, distance);
    const nextDistance = row[index + 1] ?? Infinity;
    if (distance > 0.6 * peak || nextDistance < distance) return;
    if (peak > contrast / 2) crossings.push(sum);
    [sum, peak] = [0, 0];
  });
  return crossings;
}

function hasUnderline(rows: number[][], contrast: number): boolean {
  const inkFractions = rows
    .slice(Math.floor(0.6 * rows.length))
    .map((row) => row.filter((distance) => distance > contrast / 2).length / row.length);
  const lineIndex = inkFractions.findIndex((fraction) => fraction >= MIN_UNDERLINE_FRACTION);
  // The baseline of joined or serif letters has no gap above it.
  return lineIndex > 0 && Math.min(...inkFractions.slice(0, lineIndex)) < 0.15;
}

function sliceMiddle<Item>(items: Item[]): Item[] {
  return items.slice(Math.round(0.3 * items.length), Math.round(0.7 * items.length));
}

/** `rect` is in points. */
export function measureInk(image: RgbImage, pixelsPerPoint: number, rect: Rect): Ink {
  const box = toPixelRect(image, pixelsPerPoint, rect);
  const background = measureBackground(image, toPixelRect(image, 1, box));
  const rows = listDistanceRows(image, box, background);
  const contrast = Math.max(...rows.map((row) => Math.max(...row)), MIN_INK_DISTANCE);
  const crossings = rows
    .flatMap((row) => listCrossings(row, contrast))
    .sort((first, second) => first - second);
  return {
    color: measureColor(image, box, background, contrast),
    background,
    weight: (crossings[Math.floor(STEM_PERCENTILE * crossings.length)] ?? 0) / pixelsPerPoint,
    isUnderlined: rect.w > 1.8 * rect.h && hasUnderline(rows, contrast),
    isHollow: sliceMiddle(rows).every((row) => Math.max(...sliceMiddle(row)) < contrast / 2),
  };
}
