import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { clusterRects, getGap, growToSize, inflateRect, isInside, scaleRect } from "./box-math";
import { listRowRuns } from "./components";
import { MAX_ROW_HEIGHT } from "./control-sizes";
import type { GradientMap } from "./gradient-map";
import { isIcon } from "./label-shapes";

const DIVIDER_THRESHOLD = 4;
const MIN_DIVIDER_LENGTH = 140;
const MAX_DIVIDER_THICKNESS = 4;
const MIN_ROW_HEIGHT = 36;
/** A row's content is centred between its boundaries to within this. */
const CENTER_TOLERANCE = 6;
const MAX_LEADING_GAP = 34;

/** Thin horizontal lines, in points. The straight sides of `surfaces` are left out. */
export function findDividers(map: GradientMap, pixelsPerPoint: number, surfaces: Rect[]): Rect[] {
  const segments: Rect[] = [];
  for (let y = 0; y < map.height; y++) {
    for (const { start, end, isEdge } of listRowRuns(map, y, DIVIDER_THRESHOLD)) {
      const isLong = end - start >= MIN_DIVIDER_LENGTH * pixelsPerPoint;
      if (isEdge && isLong)
        segments.push(scaleRect({ x: start, y, w: end - start, h: 1 }, 1 / pixelsPerPoint));
    }
  }
  const isSurfaceSide = (line: Rect): boolean =>
    surfaces.some(
      (surface) =>
        isInside(line, inflateRect(surface, 3)) && !isInside(line, inflateRect(surface, 3, -3)),
    );
  return clusterRects(
    segments,
    (first, second) => getGap(first, second).y <= 2 && getGap(first, second).x < 0,
  ).filter((line) => line.h <= MAX_DIVIDER_THICKNESS && !isSurfaceSide(line));
}

/** The row that `band` is centred in, when a divider bounds it on at least one side. */
function fitToDividers(band: Rect, dividers: Rect[], container: Rect): Rect | null {
  const centerY = getCenter(band).y;
  const offsets = dividers.map((divider) => getCenter(divider).y - centerY);
  const above = Math.min(...offsets.filter((offset) => offset < 0).map(Math.abs));
  const below = Math.min(...offsets.filter((offset) => offset > 0));
  const nearest = Math.min(above, below);
  const [top, bottom] =
    Math.abs(above - below) <= 2 * CENTER_TOLERANCE ? [above, below] : [nearest, nearest];
  const h = top + bottom;
  if (h < Math.max(MIN_ROW_HEIGHT, band.h) || h > Math.min(MAX_ROW_HEIGHT, band.h + 64))
    return null;
  // A divider is often inset on the left only, so its right end gives the row's margin.
  const margin = Math.max(
    container.x + container.w - Math.max(...dividers.map(({ x, w }) => x + w)),
    0,
  );
  return { x: container.x + margin, y: centerY - top, w: container.w - 2 * margin, h };
}

/** The row that starts with an icon or a thumbnail followed by text. */
function fitToLeadingImage(band: Rect, members: Rect[], container: Rect): Rect | null {
  const [leading, text] = [...members].sort((first, second) => first.x - second.x);
  if (!leading || !text || band.h > MAX_ROW_HEIGHT) return null;
  const margin = leading.x - container.x;
  const gap = getGap(leading, text).x;
  const isImage = leading.h >= 16 && leading.w <= 1.6 * leading.h;
  if (!isImage || isIcon(text) || text.h > 24 || margin > 40 || gap < 0 || gap > MAX_LEADING_GAP)
    return null;
  const content = { ...band, x: leading.x, w: Math.max(container.w - 2 * margin, band.w) };
  return growToSize(inflateRect(content, Math.min(margin, 8), 7), 0, 48);
}

function isCutBy(band: Rect, row: Rect): boolean {
  return [row.y, row.y + row.h].some((y) => y > band.y + 2 && y < band.y + band.h - 2);
}

/** List rows among the `items` that lie directly in `container`. */
export function findRows(items: Rect[], dividers: Rect[], container: Rect): Rect[] {
  const ownDividers = dividers.filter(
    (divider) => isInside(divider, container) && divider.w >= container.w / 2,
  );
  const bands = clusterRects(items, (first, second) => {
    const isTextPair = Math.max(first.h, second.h) <= 24 && Math.abs(first.x - second.x) <= 3;
    return getGap(first, second).y < (isTextPair ? 14 : 0);
  });
  const rows = bands.flatMap((band) => {
    const row = fitToDividers(band, ownDividers, container);
    const cutsOtherBand = row && bands.some((other) => other !== band && isCutBy(other, row));
    return (cutsOtherBand ? null : row) ?? fitToLeadingImage(band, band.members, container) ?? [];
  });
  // A row without a similar neighbour is a header or a card's own content, and not a list.
  const areSiblings = (first: Rect, second: Rect): boolean =>
    first !== second &&
    Math.abs(first.x - second.x) <= 3 &&
    getGap(first, second).y <= MIN_ROW_HEIGHT;
  return rows.filter((row) => rows.some((otherRow) => areSiblings(row, otherRow)));
}
