import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter } from "../geometry/rect";
import { getOverlap } from "../geometry/rect-math";
import { getGap, isInside, scaleRect } from "../image-analysis/box-math";
import { getColorDistance } from "../image-analysis/color-distance";
import type { GradientMap } from "../image-analysis/gradient-map";
import type { Glyph } from "./glyphs";
import type { TextRun } from "./phrases";

// Sizes and rectangles are in points.
const MAX_INK_DISTANCE = 40;
/** In text sizes. */
const MAX_LETTER_GAP = 0.5;
const MIN_TEXTURE_MAGNITUDE = 3;
/** Dense text has about 0.2. */
const MIN_PICTURE_TEXTURE = 0.3;
const PICTURE_HEIGHTS = { min: 60, max: 400 };
const MARGIN = { gap: 2, height: 3 };

/** What a screen's text is drawn among. */
export interface Surroundings {
  glyphs: readonly Glyph[];
  /** Smallest first. */
  elements: readonly Rect[];
  map: GradientMap;
  pixelsPerPoint: number;
}

/** How a phrase is drawn. */
export interface Lettering {
  /** The height of its capitals. */
  size: number;
  /** True when letters directly before or after it were not recognised. */
  isPartial: boolean;
  isOnPicture: boolean;
  hasTwoColors: boolean;
}

/** The height of the capitals of `text`, whose box also holds its descenders. */
export function getTextSize({ text, h }: TextRun): number {
  return /[gjpqy/()]/.test(text) ? 0.79 * h : h;
}

/** The fraction of the pixels in `area` that differ from their neighbours. */
function measureTexture(area: Rect, { map, pixelsPerPoint }: Surroundings): number {
  const imageRect = { x: 0, y: 0, w: map.width, h: map.height };
  const { x, y, w, h } = getOverlap(scaleRect(area, pixelsPerPoint), imageRect);
  let texturedCount = 0;
  for (let row = Math.ceil(y); row < y + h; row++) {
    for (let column = Math.ceil(x); column < x + w; column++)
      if ((map.magnitudes[row * map.width + column] ?? 0) >= MIN_TEXTURE_MAGNITUDE)
        texturedCount += 1;
  }
  return texturedCount / Math.max(w * h, 1);
}

/** True when the element around `phrase` is textured, or the margins above and below it both are. */
function isOnPicture(phrase: Rect, surroundings: Surroundings): boolean {
  const isTextured = (area: Rect): boolean =>
    measureTexture(area, surroundings) >= MIN_PICTURE_TEXTURE;
  const minHeight = Math.max(PICTURE_HEIGHTS.min, 3 * phrase.h);
  const element = surroundings.elements.find((box) => box.h >= minHeight && isInside(phrase, box));
  if (element && element.h <= PICTURE_HEIGHTS.max && isTextured(element)) return true;
  const marginTops = [phrase.y - MARGIN.gap - MARGIN.height, phrase.y + phrase.h + MARGIN.gap];
  return marginTops.every((y) => isTextured({ ...phrase, y, h: MARGIN.height }));
}

function hasSameColor(glyph: Glyph, other: Glyph = glyph): boolean {
  return getColorDistance(glyph.color, other.color) <= MAX_INK_DISTANCE;
}

export function measureLettering(phrase: TextRun, surroundings: Surroundings): Lettering {
  const rowGlyphs = surroundings.glyphs
    .filter((glyph) => getOverlap(glyph, phrase).h > glyph.h / 2 && glyph.h > phrase.h / 6)
    .sort((first, second) => first.x - second.x);
  const letters = rowGlyphs.filter((glyph) => containsPoint(phrase, getCenter(glyph)));
  // The box of a recognised word can include an adjacent icon, but its first letter cannot.
  const size = Math.min(getTextSize(phrase), letters[0]?.h ?? Infinity);
  const isLetterSized = ({ h }: Glyph): boolean => h > 0.6 * size && h < 1.4 * size;
  const recoloredLetters = letters.filter(
    (letter) => isLetterSized(letter) && !hasSameColor(letter, letters[0]),
  );
  return {
    size,
    isPartial: rowGlyphs.some(
      (glyph) =>
        !letters.includes(glyph) &&
        getGap(glyph, phrase).x < MAX_LETTER_GAP * size &&
        isLetterSized(glyph) &&
        hasSameColor(glyph, letters[0]),
    ),
    isOnPicture: isOnPicture(phrase, surroundings),
    // A gradient has more than two.
    hasTwoColors:
      recoloredLetters.length > 0 &&
      recoloredLetters.every((letter) => hasSameColor(letter, recoloredLetters[0])),
  };
}
