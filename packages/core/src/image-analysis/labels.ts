import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { clusterRects, getGap, inflateRect, scaleRect } from "./box-math";
import { getColorDistance } from "./color-distance";
import { GLYPH_THRESHOLD, MAX_GLYPH_HEIGHT, MAX_ICON_SIZE, type GlyphBox } from "./glyph-boxes";
import type { GradientMap } from "./gradient-map";
import { splitIntoWords, type Word } from "./words";

const MIN_BLOCK_SIZE = 19;
const MAX_WORD_GAP = 9.5;
/** Wider than a space in body text. */
const MIN_SEPARATOR_GAP = 6.5;
/** Of a breadcrumb's home icon, or a link of two letters. */
const MIN_SEPARATED_ITEM_WIDTH = 9.5;
const MAX_DIGIT_HEIGHT = 12.5;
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

export function isText({ w, h }: Rect): boolean {
  return w >= 22 && h >= 6.5 && w > (h > 15 ? 1.9 : 1.5) * h;
}

export function isIcon({ w, h }: Rect): boolean {
  return Math.max(w, h) >= 13 && Math.max(w, h) <= MAX_GLYPH_HEIGHT && (w <= 1.5 * h || h < 6.5);
}

/** An icon that is as low as body text is square, which one or two digits are not. */
export function isToolbarIcon(rect: Rect): boolean {
  if (rect.h > MAX_DIGIT_HEIGHT) return isIcon(rect);
  return rect.h >= 8 && Math.abs(rect.w - rect.h) <= 1;
}

/** A square or round icon. Letters of that size stand closer to their neighbours. */
function isBlock({ w, h }: Rect): boolean {
  return h >= MIN_BLOCK_SIZE && Math.abs(w - h) <= 2;
}

function areInSameLine(first: Rect, second: Rect): boolean {
  const gap = getGap(first, second);
  if (gap.x > 4 && (isBlock(first) || isBlock(second))) return false;
  if (gap.y < 0) return gap.x <= Math.max(0.5 * Math.max(first.h, second.h), MAX_WORD_GAP);
  // The dots and strokes of one icon.
  return gap.x < 0 && gap.y <= (Math.max(first.h, second.h) <= 6 ? 6 : 1.5);
}

/** A slash, bar, chevron or dot between two links, as in a breadcrumb or a footer. */
function isSeparator(word: Word, previous: Word | undefined, next: Word | undefined): boolean {
  if (!previous || !next || Math.min(previous.w, next.w) < MIN_SEPARATED_ITEM_WIDTH) return false;
  const lineHeight = Math.max(previous.h, next.h);
  const isDot =
    word.w <= 5 && word.h <= 7 && word.h >= 0.7 * word.w && word.y < getCenter(next).y + 1;
  const gap = Math.min(getGap(word, previous).x, getGap(word, next).x);
  return (
    isDot || (word.w <= 0.65 * lineHeight && gap >= Math.max(MIN_SEPARATOR_GAP, 0.45 * lineHeight))
  );
}

/** Splits a line at its separators, and between the icons of a dense toolbar. */
function splitLine(words: Word[]): Word[][] {
  const parts: Word[][] = [[]];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const isNextIcon =
      previous &&
      [previous, word].every(isToolbarIcon) &&
      getGap(previous, word).x >= MIN_SEPARATOR_GAP;
    if (isSeparator(word, previous, words[index + 1])) parts.push([]);
    else if (isNextIcon) parts.push([word]);
    else parts.at(-1)?.push(word);
  });
  return parts.filter((part) => part.length > 0);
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

export function findLabels(map: GradientMap, pixelsPerPoint: number, glyphs: GlyphBox[]): Label[] {
  return clusterRects(glyphs, areInSameLine, 6)
    .flatMap((line) => splitLine(splitIntoWords(line)))
    .map((words) => ({ ...getBounds(words), words }))
    .filter(({ w, h }) => Math.max(w, h) >= 6 && (h >= 6 || (w <= MAX_ICON_SIZE && h >= 2.5)))
    .map((label) => ({
      ...label,
      hasPlainBackground: hasPlainBackground(map, pixelsPerPoint, label.words),
    }));
}
