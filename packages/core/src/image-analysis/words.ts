import { getArea, getBounds } from "../geometry/rect-math";
import { getGap, type Cluster } from "./box-math";
import { getColorDistance } from "./color-distance";
import type { GlyphBox } from "./glyph-boxes";
import type { Ink } from "./ink";
import { isStroke } from "./label-shapes";

const MIN_SPACE_WIDTH = 2.5;
/** Slate-gray body text stays below this. */
const MIN_ACCENT_CHROMA = 52;
const MIN_CHROMA_OVER_BACKGROUND = 32;
const MIN_TINT_STEP = 0.18;
/** A narrower word is a letter, a digit or a punctuation mark. */
export const MIN_WORD_WIDTH = 12;

/** The glyphs between two spaces or changes of colour. `ink` is that of the largest. */
export interface Word extends GlyphBox {
  /** The mean over its glyphs of `Ink.weight`. */
  weight: number;
  /** How many of its glyphs are horizontal strokes. */
  strokeCount: number;
}

export function getChroma(color: number[]): number {
  return Math.max(...color) - Math.min(...color);
}

export function hasAccentColor({ color, background }: Ink): boolean {
  return (
    getChroma(color) >=
    Math.max(MIN_ACCENT_CHROMA, getChroma(background) + MIN_CHROMA_OVER_BACKGROUND)
  );
}

/** From 0 for a gray to 1. Unlike chroma, it is the same for thin and thick strokes of one colour. */
function getTint({ color, background }: Ink): number {
  const difference = color.map((value, channel) => value - (background[channel] ?? 0));
  return getChroma(difference) / Math.max(getColorDistance(color, background), 1);
}

/** True when `ink` is an accent colour and `other` is that of plain text. */
export function isAccentBeside(ink: Ink, other: Ink): boolean {
  return hasAccentColor(ink) && getTint(ink) >= getTint(other) + MIN_TINT_STEP;
}

function appendGlyph(word: Word, glyph: GlyphBox): Word {
  const bounds = getBounds([word, glyph]);
  const isEnclosed = getArea(bounds) <= 1.2 * getArea(word);
  const strokeCount = word.strokeCount + Number(isStroke(glyph));
  if (isEnclosed) return { ...word, ...bounds, strokeCount };
  return {
    ...bounds,
    ink: getArea(glyph) > getArea(word) ? glyph.ink : word.ink,
    weight: (word.weight * word.w + glyph.ink.weight * glyph.w) / (word.w + glyph.w),
    strokeCount,
    isRoundedRect: false,
  };
}

/** A change of colour also ends a word, because Chinese and Japanese have no spaces. */
export function splitIntoWords(line: Cluster<GlyphBox>): Word[] {
  const spaceWidth = Math.max(MIN_SPACE_WIDTH, 0.17 * line.h);
  function isContinuedBy(word: Word, glyph: GlyphBox): boolean {
    const gap = getGap(word, glyph).x;
    const isRecolored = isAccentBeside(word.ink, glyph.ink) || isAccentBeside(glyph.ink, word.ink);
    return gap < 0 || (gap < spaceWidth && !isRecolored);
  }

  const words: Word[] = [];
  for (const glyph of [...line.members].sort((first, second) => first.x - second.x)) {
    const word = words.at(-1);
    if (word && isContinuedBy(word, glyph)) words[words.length - 1] = appendGlyph(word, glyph);
    else words.push({ ...glyph, weight: glyph.ink.weight, strokeCount: Number(isStroke(glyph)) });
  }
  return words;
}
