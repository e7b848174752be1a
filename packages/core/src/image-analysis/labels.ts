import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getBounds } from "../geometry/rect-math";
import {
  clusterRects,
  findSmallestEnclosing,
  getGap,
  inflateRect,
  scaleRect,
  type Cluster,
} from "./box-math";
import { getColorDistance } from "./color-distance";
import { GLYPH_THRESHOLD, MAX_ICON_SIZE, type GlyphBox } from "./glyph-boxes";
import type { GradientMap } from "./gradient-map";
import { isStroke, isText } from "./label-shapes";
import { splitLine } from "./line-parts";
import { splitIntoWords, type Word } from "./words";

const MIN_BLOCK_SIZE = 19;
const MAX_WORD_GAP = 9.5;
const MAX_STROKE_GAP = 9;
const CLEARANCE = 3;
const MIN_CONTRAST_TO_NOISE_RATIO = 12;
const MAX_CLEARANCE_EDGE_FRACTION = 0.04;

/** A line of text or an icon, in points. */
export interface Label extends Rect {
  /** From left to right. */
  words: Word[];
  /** False for a detail of an illustration, which has edges all around it. */
  hasPlainBackground: boolean;
}

/** A square or round icon. Letters of that size stand closer to their neighbours. */
function isBlock({ w, h }: Rect): boolean {
  return h >= MIN_BLOCK_SIZE && Math.abs(w - h) <= 2;
}

function areInSameLine(first: Rect, second: Rect): boolean {
  const gap = getGap(first, second);
  if (gap.x > 4 && (isBlock(first) || isBlock(second))) return false;
  if (gap.y < 0) return gap.x <= Math.max(0.5 * Math.max(first.h, second.h), MAX_WORD_GAP);
  // The lines of a menu icon, or the dots and strokes of another.
  if (isStroke(first) && isStroke(second)) return gap.x < 0 && gap.y <= MAX_STROKE_GAP;
  return gap.x < 0 && gap.y <= (Math.max(first.h, second.h) <= 6 ? 6 : 1.5);
}

/** Text may touch a divider, a picture or another line on one side. An icon may touch a stray dot. */
function hasPlainBackground(
  { width, magnitudes }: GradientMap,
  pixelsPerPoint: number,
  words: Word[],
): boolean {
  const label = getBounds(words);
  const contrast = Math.max(...words.map(({ ink }) => getColorDistance(ink.color, ink.background)));
  // The grain of a photograph is about as strong as its faint details.
  const threshold = Math.min(contrast / MIN_CONTRAST_TO_NOISE_RATIO, GLYPH_THRESHOLD / 2);
  const { x, y, w, h } = scaleRect(inflateRect(label, CLEARANCE), pixelsPerPoint);
  function countEdges(column: number, row: number, length: number, step: number): number {
    const start = Math.round(row) * width + Math.round(column);
    let edgeCount = 0;
    for (let offset = 0; offset < length; offset++)
      edgeCount += Number((magnitudes[start + offset * step] ?? 0) > threshold);
    return edgeCount;
  }
  const edgeCounts = [
    countEdges(x, y, w, 1),
    countEdges(x, y + h, w, 1),
    countEdges(x, y, h, width),
    countEdges(x + w, y, h, width),
  ];
  const allowedCount = Math.min(Math.max(...edgeCounts), isText(label) ? Infinity : 0.3 * w);
  const totalCount = edgeCounts.reduce((sum, count) => sum + count);
  return totalCount - allowedCount <= MAX_CLEARANCE_EDGE_FRACTION * 2 * (w + h);
}

/** No line crosses the side of a surface, so the details of a thumbnail do not join its title. */
function findLines(glyphs: GlyphBox[], surfaces: Rect[]): Cluster<GlyphBox>[] {
  const outlines = surfaces
    .filter(({ h }) => h > MAX_ICON_SIZE)
    .map((surface) => inflateRect(surface, 1));
  const parents = new Map(glyphs.map((glyph) => [glyph, findSmallestEnclosing(glyph, outlines)]));
  return clusterRects(
    glyphs,
    (first, second) => areInSameLine(first, second) && parents.get(first) === parents.get(second),
    MAX_STROKE_GAP,
  );
}

export function findLabels(
  map: GradientMap,
  pixelsPerPoint: number,
  glyphs: GlyphBox[],
  surfaces: Rect[],
): Label[] {
  return findLines(glyphs, surfaces)
    .flatMap((line) => splitLine(splitIntoWords(line)))
    .map((words) => ({ ...getBounds(words), words }))
    .filter(({ w, h }) => Math.max(w, h) >= 6 && (h >= 6 || (w <= MAX_ICON_SIZE && h >= 2.5)))
    .map((label) => ({
      ...label,
      hasPlainBackground: hasPlainBackground(map, pixelsPerPoint, label.words),
    }));
}
