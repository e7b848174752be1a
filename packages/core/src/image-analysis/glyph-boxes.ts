import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea } from "../geometry/rect-math";
import { getIntersectionOverUnion } from "./box-math";
import { findComponents, type Component } from "./components";
import type { GradientMap, RgbImage } from "./gradient-map";
import { measureInk, type Ink } from "./ink";
import { getOutline, isRoundedRect } from "./surfaces";

export const GLYPH_THRESHOLD = 50;
/** Finds pale icons and captions. Only small marks count at this threshold, because shadows reach it too. */
const FAINT_GLYPH_THRESHOLD = 12;
const MAX_FAINT_STRONG_FRACTION = 0.55;
const MAX_WORD_WIDTH = 200;
/** An underline joins the words of a link into one mark. */
const UNDERLINED_LINK = { maxWidth: 400, minHeight: 10, maxHeight: 20 };
/** Bounds the clustering on a photograph or on noise. */
const MAX_GLYPH_COUNT = 6000;
const MIN_SHAPE_SIZE = 11;
export const MAX_GLYPH_HEIGHT = 38;
/** An outline up to this size is an icon or a large letter, and not a control. */
export const MAX_ICON_SIZE = 29;

/** A letter, a run of touching letters or an icon, in points. */
export interface GlyphBox extends Rect {
  ink: Ink;
  /** True for the square, circle or pill of a checkbox, a switch, a badge or a small button. */
  isRoundedRect: boolean;
}

function isGlyph({ w, h }: Rect): boolean {
  const isDivider = h < 2.5 && w > MAX_ICON_SIZE;
  const isVerticalRule = w < 2.5 && h > 24;
  const isLineHigh = h >= UNDERLINED_LINK.minHeight && h <= UNDERLINED_LINK.maxHeight;
  const maxWidth = isLineHigh ? UNDERLINED_LINK.maxWidth : MAX_WORD_WIDTH;
  const isInRange = Math.max(w, h) >= 1.5 && h <= MAX_GLYPH_HEIGHT && w <= maxWidth;
  return Math.min(w, h) > 0 && isInRange && !isDivider && !isVerticalRule;
}

/** True for the rounded corner of a screen or an overlay. */
function isInCorner({ x, y, w, h }: Rect, { width, height }: GradientMap): boolean {
  return (x === 0 || x + w === width) && (y === 0 || y + h === height);
}

/** True for a pale icon or word. A sliver or a sparse outline is part of a shadow. */
function isFaintMark(
  { width, magnitudes }: GradientMap,
  pixelsPerPoint: number,
  { bounds, runs, isEdge }: Component,
): boolean {
  const maxSizePx = MAX_ICON_SIZE * pixelsPerPoint;
  const isSliver = bounds.h >= 3 * bounds.w && bounds.h > 0.6 * maxSizePx;
  if (!isEdge || bounds.h > maxSizePx || isSliver) return false;
  let [pixelCount, strongCount] = [0, 0];
  for (const { y, start, end } of runs) {
    pixelCount += end - start;
    for (let x = start; x < end; x++)
      strongCount += Number((magnitudes[y * width + x] ?? 0) > GLYPH_THRESHOLD);
  }
  const isWord = pixelCount > 0.5 * getArea(bounds) && runs.length > 2 * bounds.h;
  // The normal threshold finds only the sides of a thin checkbox, and not its corners.
  const isSquare =
    bounds.w >= MIN_SHAPE_SIZE * pixelsPerPoint && Math.abs(bounds.w - bounds.h) <= 2;
  const isFaint = strongCount < MAX_FAINT_STRONG_FRACTION * pixelCount;
  return (bounds.w <= maxSizePx || isWord) && (isFaint || isSquare);
}

/** The marks of `image` that are not the outline of one of `surfaces`. */
export function findGlyphBoxes(
  image: RgbImage,
  map: GradientMap,
  pixelsPerPoint: number,
  surfaces: Rect[],
): GlyphBox[] {
  const components = [
    ...findComponents(map, GLYPH_THRESHOLD).filter(({ isEdge }) => isEdge),
    ...findComponents(map, FAINT_GLYPH_THRESHOLD).filter((component) =>
      isFaintMark(map, pixelsPerPoint, component),
    ),
  ];
  const isSurface = (rect: Rect): boolean =>
    Math.max(rect.w, rect.h) > 20 &&
    surfaces.some((surface) => getIntersectionOverUnion(rect, surface) >= 0.7);
  return components
    .filter(({ bounds }) => !isInCorner(bounds, map))
    .map((component) => ({
      component,
      rect: getOutline(component, pixelsPerPoint),
    }))
    .filter(({ rect }) => isGlyph(rect) && !isSurface(rect))
    .sort((first, second) => getArea(second.rect) - getArea(first.rect))
    .slice(0, MAX_GLYPH_COUNT)
    .map(({ component, rect }) => ({
      ...rect,
      ink: measureInk(image, pixelsPerPoint, rect),
      isRoundedRect:
        rect.h >= MIN_SHAPE_SIZE &&
        rect.w >= rect.h - 1 &&
        isRoundedRect(component, pixelsPerPoint, 0.9),
    }));
}
