import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getBounds, sortInReadingOrder } from "../geometry/rect-math";
import { getGap } from "../image-analysis/box-math";

const MAX_ICON_CONFIDENCE = 45;
const MIN_WORD_CONFIDENCE = 60;
const MIN_PHRASE_CONFIDENCE = 76;
/** An icon, or a character of another script, is often read as one to three letters. */
const MIN_SHORT_PHRASE_CONFIDENCE = 91;
/** In line heights. */
const MAX_WORD_GAP = 1.1;
const MAX_LABEL_WORD_COUNT = 7;
const MIN_PARAGRAPH_LINE_LENGTH = 28;

const BREADCRUMB_SEPARATOR_PATTERN = /^[>›»]$/;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const SHORT_WORD_PATTERN =
  /^(I|A|\d+|[£$€]\d|OK|GO|MY|NO|IN|UP|US|[A-Z][a-z]|in|up|on|us|me|it|to|go|of)$/;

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
  return (
    BREADCRUMB_SEPARATOR_PATTERN.test(text) ||
    (text.length <= 2 && confidence < MAX_ICON_CONFIDENCE)
  );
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

function joinWords(run: RecognizedWord[]): TextRun | null {
  const endFlags = run.map(canEndPhrase);
  const words = run.slice(Math.max(endFlags.indexOf(true), 0), endFlags.lastIndexOf(true) + 1);
  if (words.length === 0) return null;
  const confidence = words.reduce((sum, word) => sum + word.confidence, 0) / words.length;
  const isShort = words.every((word) => word.text.length <= 3);
  if (confidence < (isShort ? MIN_SHORT_PHRASE_CONFIDENCE : MIN_PHRASE_CONFIDENCE)) return null;
  return { ...getBounds(words), text: words.map((word) => word.text).join(" ") };
}

/** Joins adjacent words, and drops what was not read reliably. */
export function groupPhrases(lines: readonly RecognizedWord[][]): TextRun[] {
  return sortInReadingOrder(lines.flatMap(splitAtGaps).flatMap((run) => joinWords(run) ?? []));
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
