import type { Color, Phrase } from "@taptrail/protocol/screen-reading";
import { findMedian } from "../collections/median";
import { isInSameRow } from "../geometry/rect-math";
import { getGap } from "../image-analysis/box-math";
import { getTextSize } from "../screen-reading/lettering";
import { hasSameIndent, isInSidebar } from "./positions";
import { compareColors, findEmphasizedItem, haveSameBackground } from "./selected-item";
import type { ReadScreen } from "./suggestion";

const FIELD_PATTERN =
  /^(e-?mail( address)?|(first |last |full |user ?)?name|password|phone|address|message)$/i;
const VALUE_PATTERN = /^([£$€¥]\d|\d+[.,]\d\d|free$)/i;
const FIGURE_PATTERN = /^[£$€¥]?\d[\d.,]*[%kKM]?( |$)/;
const COUNT_PATTERN = /^\d{1,2}[ .,]/;
const SENTENCE_END_PATTERN = /\p{L}[.,]$/u;
/** In heights of its label. */
const MIN_CARD_HEIGHT = 8;
const MAX_FIGURE_GAP = 3;
const MIN_FIGURE_SIZE = 1.4;
/** In sizes of the screen's median text. */
const MIN_HEADING_SIZE = 1.6;
const MIN_TAB_COUNT = 3;
const MIN_TEXT_PHRASE_COUNT = 4;
/** The difference between the largest and the smallest channel. */
const MIN_ACCENT_CHROMA = 60;

function isCard({ control, h }: Phrase): boolean {
  return (control?.h ?? 0) > MIN_CARD_HEIGHT * h;
}

/** True for the caption of a large number, as on a dashboard. */
function isFigureCaption(phrase: Phrase, others: readonly Phrase[]): boolean {
  return others.some((other) => {
    const gap = getGap(other, phrase);
    const isAdjacent = gap.x < 0 && gap.y < MAX_FIGURE_GAP * phrase.h;
    const isLarge = getTextSize(other) > MIN_FIGURE_SIZE * getTextSize(phrase);
    return isAdjacent && isLarge && FIGURE_PATTERN.test(other.text);
  });
}

function isLargeHeading(phrase: Phrase, others: readonly Phrase[]): boolean {
  return getTextSize(phrase) > MIN_HEADING_SIZE * (findMedian(others.map(getTextSize)) ?? Infinity);
}

/** True in a row of tabs. One that led to other screens would be on them too, and count as a bar. */
function isLocalTab(phrase: Phrase, phrases: readonly Phrase[]): boolean {
  const row = phrases.flatMap((other) => (isInSameRow(other, phrase) && other.control) || []);
  return row.length >= MIN_TAB_COUNT && findEmphasizedItem(row) === row[0];
}

/** False for what is more likely a heading, a sentence's end, a count, or the name of a value or a field. */
export function isLikelyControl({ screen, reading }: ReadScreen, phrase: Phrase): boolean {
  const { text } = phrase;
  if (text === reading.title || SENTENCE_END_PATTERN.test(text) || COUNT_PATTERN.test(text))
    return false;
  const phrases = reading.phrases.filter((other) => !isInSidebar(screen, other));
  const others = phrases.filter((other) => other !== phrase);
  if (others.some((other) => other.text === text)) return false;
  if (FIELD_PATTERN.test(text) && others.some((other) => FIELD_PATTERN.test(other.text)))
    return false;
  const hasValue = others.some(
    (other) => other.x > phrase.x && isInSameRow(other, phrase) && VALUE_PATTERN.test(other.text),
  );
  if (hasValue && !isCard(phrase)) return false;
  return (
    !isFigureCaption(phrase, others) &&
    !isLargeHeading(phrase, others) &&
    !isLocalTab(phrase, phrases)
  );
}

function isSaturated(color: Color): boolean {
  return Math.max(...color) - Math.min(...color) >= MIN_ACCENT_CHROMA;
}

/** True for a phrase among other text that is drawn as no button, link, card, list row or bar item. */
export function isPlainText({ reading }: ReadScreen, phrase: Phrase): boolean {
  const { control } = phrase;
  if (!control || reading.phrases.length < MIN_TEXT_PHRASE_COUNT) return false;
  const others = reading.phrases.filter((other) => other !== phrase);
  const isAccented = isSaturated(control.color) || isSaturated(control.background);
  const hasOwnBackground = others.every(
    (other) => !other.control || !haveSameBackground(other.control, control),
  );
  const isListRow = others.some(
    (other) =>
      other.control &&
      getGap(other.control, control).y < control.h &&
      hasSameIndent(other, phrase) &&
      compareColors(other.control, control) < 1,
  );
  const isBarItem =
    others.filter((other) => isInSameRow(other, phrase)).length >= MIN_TAB_COUNT - 1;
  return !(isAccented || hasOwnBackground || isCard(phrase) || isListRow || isBarItem);
}
