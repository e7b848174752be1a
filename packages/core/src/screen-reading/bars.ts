import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter, type Size } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { clusterRects, getGap } from "../image-analysis/box-math";
import type { GradientMap } from "../image-analysis/gradient-map";

// Sizes and rectangles are in points.
const MAX_TAB_BAR_HEIGHT = 104;
const MAX_TAB_HEIGHT = 60;
const MIN_TAB_HEIGHT = 16;
const TAB_COUNTS = { min: 3, max: 6 };
const TAB_PADDING = 6;
const MAX_PITCH_DEVIATION = 0.16;
const SIDEBAR_WIDTHS = { min: 150, max: 330 };
const MIN_BORDER_MAGNITUDE = 4;

/** The lines from `top` to `bottom` at which a border or a change of colour spans the image. */
export function listBorders(
  { width, height, magnitudes }: GradientMap,
  pixelsPerPoint: number,
  [top, bottom]: [number, number],
): number[] {
  const borders: number[] = [];
  const endRow = Math.min(bottom * pixelsPerPoint, height);
  for (let row = Math.max(Math.round(top * pixelsPerPoint), 0); row < endRow; row++) {
    const edgePixels = magnitudes
      .subarray(row * width, (row + 1) * width)
      .filter((magnitude) => magnitude >= MIN_BORDER_MAGNITUDE);
    if (edgePixels.length >= 0.96 * width) borders.push(row / pixelsPerPoint);
  }
  return borders;
}

/** The position of the vertical border at which a sidebar on the left ends, or 0. */
export function findSidebarWidth(
  { width, height, magnitudes }: GradientMap,
  pixelsPerPoint: number,
): number {
  const rowCount = Math.min(height, width / 2);
  const endColumn = Math.min(SIDEBAR_WIDTHS.max * pixelsPerPoint, width);
  for (let column = Math.round(SIDEBAR_WIDTHS.min * pixelsPerPoint); column < endColumn; column++) {
    let edgePixelCount = 0;
    for (let row = 0; row < rowCount; row++)
      if ((magnitudes[row * width + column] ?? 0) >= MIN_BORDER_MAGNITUDE) edgePixelCount += 1;
    if (edgePixelCount >= 0.8 * rowCount) return column / pixelsPerPoint;
  }
  return 0;
}

/** The distance between the centres of `items`, or null unless they spread evenly across `page`. */
function measurePitch(items: Rect[], page: Size): number | null {
  if (items.length < TAB_COUNTS.min || items.length > TAB_COUNTS.max) return null;
  const centers = items.map((item) => getCenter(item).x);
  const [first, last] = [Math.min(...centers), Math.max(...centers)];
  const pitch = (last - first) / (items.length - 1);
  const tolerance = MAX_PITCH_DEVIATION * pitch;
  const isEven = centers.every((x, index) => Math.abs(x - first - index * pitch) <= tolerance);
  const isCentered = Math.abs(first + last - page.width) <= 2 * tolerance;
  const hasTabSizes = items.every(({ w, h }) => w < pitch && h >= MIN_TAB_HEIGHT);
  const fillsWidth = pitch * items.length >= 0.7 * page.width && first >= 0.3 * pitch;
  return isEven && isCentered && hasTabSizes && fillsWidth ? pitch : null;
}

/** The tappable boxes of a tab bar at the bottom of `page`. It needs no readable text. */
export function findTabs(glyphs: readonly Rect[], page: Size): Rect[] {
  const barGlyphs = glyphs
    .filter(({ y, h }) => y >= page.height - MAX_TAB_BAR_HEIGHT && h <= MAX_TAB_HEIGHT)
    // Leaves out the home indicator, and a device's rounded corners.
    .filter(({ x, w }) => w < page.width / 4 && x > 0 && x + w < page.width);
  const rows = clusterRects(barGlyphs, (first, second) => getGap(first, second).y < 0).sort(
    (first, second) => second.y - first.y,
  );
  // From the bottom up: a row of labels with the icons above it, or one row alone.
  const candidates = rows.flatMap((row, index) => [
    [...row.members, ...(rows[index + 1]?.members ?? [])],
    row.members,
  ]);
  for (const members of candidates) {
    const { y, h } = getBounds(members);
    const items = clusterRects(members, (first, second) => getGap(first, second).x < 8)
      // Leaves out a badge's count, which is beside the top of its icon.
      .filter((item) => item.y + item.h > y + h / 2)
      .sort((first, second) => first.x - second.x);
    const pitch = h <= MAX_TAB_HEIGHT ? measurePitch(items, page) : null;
    if (pitch === null) continue;
    const left = getCenter(items[0] ?? getBounds(items)).x - pitch / 2;
    return items.map((_item, index) => ({
      x: left + index * pitch,
      y: y - TAB_PADDING,
      w: pitch,
      h: h + 2 * TAB_PADDING,
    }));
  }
  return [];
}
