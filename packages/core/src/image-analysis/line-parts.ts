import { getCenter } from "../geometry/rect";
import { getGap } from "./box-math";
import { isText, isToolbarIcon } from "./label-shapes";
import type { Word } from "./words";

/** Wider than a space in body text. */
const MIN_SEPARATOR_GAP = 6.5;
/** Of a breadcrumb's home icon, or a link of two letters. */
const MIN_SEPARATED_ITEM_WIDTH = 9.5;
const RATING_ICON_COUNT = 5;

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

/** One of the equal stars or hearts among `words`. */
function isRatingIcon(word: Word, words: Word[]): boolean {
  const isSameSize = ({ w, h }: Word): boolean =>
    Math.abs(w - word.w) <= 0.5 && Math.abs(h - word.h) <= 0.5;
  return isToolbarIcon(word) && words.filter(isSameSize).length === RATING_ICON_COUNT;
}

/** True for the icons of a dense toolbar, and for small buttons or tags side by side. */
function areSeparateControls(first: Word, second: Word): boolean {
  const pair = [first, second];
  return (
    (pair.every(isToolbarIcon) && getGap(first, second).x >= MIN_SEPARATOR_GAP) ||
    pair.every((word) => word.isRoundedRect && isText(word))
  );
}

/** Splits the `words` of a line at its separators, and between its controls. */
export function splitLine(words: Word[]): Word[][] {
  const parts: Word[][] = [[]];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const isNextControl =
      previous &&
      (areSeparateControls(previous, word) ||
        isRatingIcon(word, words) ||
        isRatingIcon(previous, words));
    if (isSeparator(word, previous, words[index + 1])) parts.push([]);
    else if (isNextControl) parts.push([word]);
    else parts.at(-1)?.push(word);
  });
  return parts.filter((part) => part.length > 0);
}
