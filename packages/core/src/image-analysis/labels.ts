import type { Rect } from "@taptrail/protocol/entities/hotspot";
import {
  clusterRects,
  getGap,
  getIntersectionOverUnion,
  inflateRect,
  scaleRect,
  type Cluster,
} from "./box-math";
import { findComponents, type Component } from "./components";
import type { GradientMap } from "./gradient-map";

const GLYPH_THRESHOLD = 50;
/** Finds pale icons and captions. Only small marks count at this threshold, because shadows reach it too. */
const FAINT_GLYPH_THRESHOLD = 20;
const MAX_FAINT_STRONG_FRACTION = 0.4;
const MIN_BLOCK_SIZE = 19;
export const MAX_WORD_GAP = 9.5;
const MAX_GLYPH_HEIGHT = 38;
const MAX_WORD_WIDTH = 200;
const CLEARANCE = 3;
const MAX_CLEARANCE_EDGE_FRACTION = 0.04;
/** Bounds the quadratic clustering on a photograph or on noise. */
const MAX_GLYPH_COUNT = 3000;
/** An outline up to this size is an icon or a large letter, and not a control. */
export const MAX_ICON_SIZE = 29;

function isGlyph({ w, h }: Rect): boolean {
  const isDivider = h < 2.5 && w > MAX_ICON_SIZE;
  return Math.max(w, h) >= 1.5 && h <= MAX_GLYPH_HEIGHT && w <= MAX_WORD_WIDTH && !isDivider;
}

/** A square or round icon. Letters of that size stand closer to their neighbours. */
function isBlock({ w, h }: Rect): boolean {
  return h >= MIN_BLOCK_SIZE && Math.abs(w - h) <= 2;
}

function areInSameLabel(first: Rect, second: Rect): boolean {
  const gap = getGap(first, second);
  if (gap.x > 4 && (isBlock(first) || isBlock(second))) return false;
  if (gap.y < 0) return gap.x <= Math.max(0.5 * Math.max(first.h, second.h), MAX_WORD_GAP);
  // The dots and strokes of one icon.
  return gap.x < 0 && gap.y <= (Math.max(first.h, second.h) <= 6 ? 6 : 1.5);
}

/** True when most of `component` is below the normal threshold. A sliver is part of a shadow. */
function isFaintMark({ width, magnitudes }: GradientMap, { bounds, runs }: Component): boolean {
  const values = runs.flatMap(({ y, start, end }) => [
    ...magnitudes.subarray(y * width + start, y * width + end),
  ]);
  const strongCount = values.filter((value) => value > GLYPH_THRESHOLD).length;
  return bounds.h < 3 * bounds.w && strongCount < MAX_FAINT_STRONG_FRACTION * values.length;
}

/** Lines of text and icons, in points. */
export function findLabels(map: GradientMap, pixelsPerPoint: number, surfaces: Rect[]): Cluster[] {
  const faintComponents = findComponents(map, FAINT_GLYPH_THRESHOLD).filter(
    (component) =>
      Math.max(component.bounds.w, component.bounds.h) <= MAX_ICON_SIZE * pixelsPerPoint &&
      component.isEdge &&
      isFaintMark(map, component),
  );
  const glyphs = [...findComponents(map, GLYPH_THRESHOLD), ...faintComponents]
    .filter((component) => component.isEdge)
    .map(({ bounds }) => scaleRect(inflateRect(bounds, -1), 1 / pixelsPerPoint))
    .filter(
      (rect) =>
        isGlyph(rect) && surfaces.every((surface) => getIntersectionOverUnion(rect, surface) < 0.7),
    );
  return clusterRects(glyphs.slice(0, MAX_GLYPH_COUNT), areInSameLabel).filter(
    ({ w, h }) => Math.max(w, h) >= 7 && (h >= 6 || (w <= MAX_ICON_SIZE && h >= 2.5)),
  );
}

export function isText({ w, h }: Rect): boolean {
  return w >= 22 && h >= 6.5 && w > (h > 15 ? 1.9 : 1.5) * h;
}

export function isIcon({ w, h }: Rect): boolean {
  return Math.max(w, h) >= 13 && Math.max(w, h) <= MAX_GLYPH_HEIGHT && (w <= 1.5 * h || h < 6.5);
}

/** Text and icons stand on a plain background. A detail of an illustration has edges all around it. */
export function hasPlainBackground(
  { width, magnitudes }: GradientMap,
  pixelsPerPoint: number,
  label: Rect,
): boolean {
  const { x, y, w, h } = scaleRect(inflateRect(label, CLEARANCE), pixelsPerPoint);
  const countEdge = (column: number, row: number): number =>
    Number((magnitudes[Math.round(row) * width + Math.round(column)] ?? 0) > GLYPH_THRESHOLD / 2);
  let edgeCount = 0;
  for (let offset = 0; offset < w; offset++)
    edgeCount += countEdge(x + offset, y) + countEdge(x + offset, y + h);
  for (let offset = 0; offset < h; offset++)
    edgeCount += countEdge(x, y + offset) + countEdge(x + w, y + offset);
  return edgeCount <= MAX_CLEARANCE_EDGE_FRACTION * 2 * (w + h);
}
