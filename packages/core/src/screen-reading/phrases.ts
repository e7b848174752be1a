import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getBounds, sortInReadingOrder } from "../geometry/rect-math";
import { getGap } from "../image-analysis/box-math";

const MAX_ICON_CONFIDENCE = 45;
const MIN_WORD_CONFIDENCE = 60;
const MIN_PHRASE_CONFIDENCE = 76;
/** A doubtful icon lowers the confidence of the word beside it. */
const MIN_CAPITALIZED_WORD_CONFIDENCE = 66;
/** An icon, or a character of another script, is often read as one to three letters. */
const MIN_SHORT_PHRASE_CONFIDENCE = 91;
/** In line heights. */
const MAX_WORD_GAP = 1.1;
const MAX_LABEL_WORD_COUNT = 7;
const MIN_PARAGRAPH_LINE_LENGTH = 28;

/** The mark between two breadcrumbs, a divider, or symbols that no label has between its words. */
const SEPARATOR_PATTERN = /^[>›»|[\]{}®©=~*_][^\p{L}\p{N}]*$/u;
const CAPITALIZED_WORD_PATTERN = /^\p{Lu}\p{Ll}{4,}$/u;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const SHORT_WORD_PATTERN =
  /^(I|A|\d+|[£$€]\d|OK|GO|MY|NO|IN|UP|US|UI|ID|QR|TV|[A-Z][a-z]|in|up|on|us|me|it|to|go|of)$/;

export interface TextRun extends Rect {
  text: string;
}

export interface RecognizedWord extends TextRun {
  /** From 0 to 100. */
  confidence: number;
}

/** False for what is likely an icon before or after a label. */
function canEndPhrase({ text, confidence }: RecognizedWord): boolean {
  if (text.length <= 2) return confidence >= MIN_PHRASE_CONFIDENCE && SHORT_WORD_PATTERN.test(text);
  return confidence >= MIN_WORD_CONFIDENCE && ALPHANUMERIC_PATTERN.test(text);
}

/** True for the mark between two breadcrumbs, and for what is likely an icon between two labels. */
function isSeparator({ text, confidence }: RecognizedWord): boolean {
  return SEPARATOR_PATTERN.test(text) || (text.length <= 2 && confidence < MAX_ICON_CONFIDENCE);
}

function splitAtGaps(line: readonly RecognizedWord[]): RecognizedWord[][] {
  const runs: RecognizedWord[][] = [];
  for (const [index, word] of line.entries()) {
    const previous = line[index - 1];
    const isAdjacent =
      previous && getGap(previous, word).x <= MAX_WORD_GAP * Math.max(previous.h, word.h);
    if (isAdjacent && !isSeparator(word)) runs.at(-1)?.push(word);
    else runs.push([word]);
  }
  return runs;
}

/** In a sans-serif typeface, a capital I looks like a vertical bar or a small L. */
function correctCapitalI(line: readonly RecognizedWord[]): RecognizedWord[] {
  return line.map((word, index) => {
    const next = line[index + 1];
    const isPronoun =
      word.text === "|" &&
      next &&
      getGap(word, next).x < word.h / 2 &&
      /^([\p{Ll}']{2,}|AM)$/u.test(next.text);
    return { ...word, text: isPronoun ? "I" : word.text.replace(/^(U|[A-Z]{2,})l$/, "$1I") };
  });
}

function getMinConfidence(words: readonly RecognizedWord[]): number {
  if (words.every(({ text }) => text.length <= 3)) return MIN_SHORT_PHRASE_CONFIDENCE;
  const isCapitalized = words.every(({ text }) => CAPITALIZED_WORD_PATTERN.test(text));
  return isCapitalized ? MIN_CAPITALIZED_WORD_CONFIDENCE : MIN_PHRASE_CONFIDENCE;
}

function joinWords(run: RecognizedWord[]): TextRun | null {
  const endFlags = run.map(canEndPhrase);
  const words = run.slice(Math.max(endFlags.indexOf(true), 0), endFlags.lastIndexOf(true) + 1);
  if (words.length === 0) return null;
  const confidence = words.reduce((sum, word) => sum + word.confidence, 0) / words.length;
  if (confidence < getMinConfidence(words)) return null;
  return { ...getBounds(words), text: words.map((word) => word.text).join(" ") };
}

/** Joins adjacent words, and drops what was not read reliably. */
export function groupPhrases(lines: readonly RecognizedWord[][]): TextRun[] {
  return sortInReadingOrder(
    lines
      .map(correctCapitalI)
      .flatMap(splitAtGaps)
      .flatMap((run) => joinWords(run) ?? []),
  );
}

/** True for a sentence or a line of a paragraph, which is not the label of a control. */
export function isRunningText(phrase: TextRun, phrases: readonly TextRun[]): boolean {
  if (phrase.text.split(" ").length > MAX_LABEL_WORD_COUNT) return true;
  return phrases.some((other) => {
    const [upper, lower] = other.y < phrase.y ? [other, phrase] : [phrase, other];
    const gap = getGap(upper, lower);
    const isWrapped = upper.text.length >= MIN_PARAGRAPH_LINE_LENGTH && /^\p{Ll}/u.test(lower.text);
    return other !== phrase && isWrapped && gap.x < 0 && gap.y < upper.h;
  });
}
