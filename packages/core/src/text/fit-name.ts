import { clamp } from "../geometry/rect";

const SINGLE_WORD_PATTERN = /^\p{Lu}?\p{Ll}+$/u;
const MIN_FONT_SIZE = 9;
/** The advances of Inter's letters, in font sizes. */
const LETTER_WIDTHS = { narrow: 0.36, regular: 0.62, wide: 0.9 };

interface NameStyle {
  fontSize: number;
  lineCount: number;
}

function estimateLetterWidth(letter: string): number {
  if (/[\p{Lu}mw]/u.test(letter)) return LETTER_WIDTHS.wide;
  return /[fijlrt]/.test(letter) ? LETTER_WIDTHS.narrow : LETTER_WIDTHS.regular;
}

/** A second line would break a single word in the middle, so it is set smaller on one line of `width`. */
export function fitName(name: string, width: number, style: NameStyle): NameStyle {
  if (!SINGLE_WORD_PATTERN.test(name)) return style;
  const wordWidth = [...name].reduce((sum, letter) => sum + estimateLetterWidth(letter), 0);
  const fittedSize = Math.floor(width / wordWidth);
  return { fontSize: clamp(fittedSize, MIN_FONT_SIZE, style.fontSize), lineCount: 1 };
}
