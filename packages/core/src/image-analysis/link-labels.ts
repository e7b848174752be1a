import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getBounds } from "../geometry/rect-math";
import { isIcon, isText } from "./label-shapes";
import type { Label } from "./labels";
import { getChroma, hasAccentColor, isAccentBeside, MIN_WORD_WIDTH, type Word } from "./words";

/** Of bold to plain words: between the nearest two, and between the groups' means. */
const MIN_BOLD_RATIO = { nearest: 1.14, mean: 1.33 };
const MIN_LINK_WIDTH = 16;
const MIN_SENTENCE_WORD_COUNT = 4;

function getTotalWidth(words: Word[]): number {
  return words.reduce((width, word) => width + word.w, 0);
}

function isMostly({ words }: Label, hasStyle: (word: Word) => boolean): boolean {
  return getTotalWidth(words.filter(hasStyle)) >= 0.6 * getTotalWidth(words);
}

export function isUnderlined(label: Label): boolean {
  return isMostly(label, ({ ink }) => ink.isUnderlined);
}

export function isAccented(label: Label): boolean {
  return isMostly(label, ({ ink }) => hasAccentColor(ink));
}

/** Red, amber and green text in a row is more often a status or an amount than a link. */
export function isBlue(label: Label): boolean {
  return isMostly(label, ({ ink }) => {
    const [red = 0, , blue = 0] = ink.color;
    return hasAccentColor(ink) && blue - red >= getChroma(ink.color) / 2;
  });
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The weight of the lightest bold word, when `words` fall into a plain and a bold group. */
function findBoldThreshold(words: Word[]): number {
  if (words.length < MIN_SENTENCE_WORD_COUNT) return Infinity;
  const weights = words.map(({ weight }) => weight).sort((first, second) => first - second);
  const boldWeights = weights.filter(
    (weight, index) =>
      weight >= MIN_BOLD_RATIO.nearest * (weights[index - 1] ?? Infinity) &&
      getMean(weights.slice(index)) >= MIN_BOLD_RATIO.mean * getMean(weights.slice(0, index)),
  );
  return boldWeights.at(-1) ?? Infinity;
}

function listRuns(words: Word[], isMember: (word: Word) => boolean): Rect[] {
  const runs: Word[][] = [[]];
  for (const word of words) {
    if (isMember(word)) runs.at(-1)?.push(word);
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length > 0)
    .map(getBounds)
    .filter(({ w, h }) => w >= MIN_LINK_WIDTH && w > 1.5 * h);
}

/** The runs of words that stand out in `label` by colour or underline, or with `includesBold` by weight. */
export function findInlineLinks({ words }: Label, includesBold: boolean): Rect[] {
  const textWords = words.filter((word) => word.w >= MIN_WORD_WIDTH && !isIcon(word));
  const boldThreshold = includesBold ? findBoldThreshold(textWords) : Infinity;
  const styleTests: ((word: Word) => boolean)[] = [
    ({ ink }) => textWords.some((word) => isAccentBeside(ink, word.ink)),
    ({ ink }) => ink.isUnderlined,
    ({ weight }) => weight >= boldThreshold,
  ];
  for (const hasStyle of styleTests) {
    const links = listRuns(words, hasStyle);
    if (links.length > 0)
      return listRuns(words, (word) => !hasStyle(word)).some(isText) ? links : [];
  }
  return [];
}
