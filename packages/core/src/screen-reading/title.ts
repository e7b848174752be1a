import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getGap, isInside } from "../image-analysis/box-math";
import type { Viewport } from "../play/viewport";
import type { TextRun } from "./phrases";

// Sizes and rectangles are in points.
const MAX_TITLE_TOP = 240;
const MAX_BAR_TITLE_TOP = 100;
const MIN_TITLE_SIZE = 11;
const MIN_HEADING_SIZE = 14;
const MIN_LOW_HEADING_SIZE = 17;
const MAX_TITLE_LENGTH = 40;
const MIN_MENU_ITEM_COUNT = 3;
const MENU_TOLERANCE = 2.5;

/** The height of the capitals of `text`, whose box also holds its descenders. */
export function getTextSize({ text, h }: TextRun): number {
  return /[gjpqy/()]/.test(text) ? 0.79 * h : h;
}

function appendSecondLine(title: TextRun, labels: readonly TextRun[]): TextRun {
  const secondLine = labels.find((label) => {
    const gap = getGap(title, label);
    const isBelow = label.y > title.y && gap.x < 0 && gap.y < title.h / 2;
    return isBelow && /^\p{Ll}/u.test(label.text) && label.h > 0.8 * title.h;
  });
  const text = secondLine ? `${title.text} ${secondLine.text}` : title.text;
  return text.length <= 2 * MAX_TITLE_LENGTH ? { ...title, text } : title;
}

/** True when all of `labels` are the items of one menu, so that none of them is a heading. */
function isMenu(labels: readonly TextRun[]): boolean {
  const [first] = labels;
  if (!first || labels.length < MIN_MENU_ITEM_COUNT) return false;
  return labels.every(
    (label) =>
      Math.abs(label.x - first.x) < MENU_TOLERANCE &&
      Math.abs(getTextSize(label) - getTextSize(first)) < MENU_TOLERANCE,
  );
}

/** The label in the top bar, or else the largest heading that shows without scrolling. */
export function findTitle(
  labels: readonly TextRun[],
  barIcon: Rect | undefined,
  viewport: Viewport,
): TextRun | undefined {
  function isInBar(label: TextRun): boolean {
    const isCentered = Math.abs(getCenter(label).x - viewport.width / 2) < 12;
    // The middle of a desktop's top bar holds navigation or a search field.
    if (isCentered && viewport.kind !== "desktop") return label.y < MAX_BAR_TITLE_TOP;
    if (!barIcon || label.x > viewport.width / 3) return false;
    return getGap(label, barIcon).y < 0 && !isInside(label, barIcon);
  }

  function getMinSize(label: TextRun): number {
    if (isInBar(label)) return MIN_TITLE_SIZE;
    if (label.y < MAX_TITLE_TOP) return MIN_HEADING_SIZE;
    return MIN_LOW_HEADING_SIZE;
  }

  function getScore(label: TextRun): number {
    return (getTextSize(label) * (isInBar(label) ? 2 : 1)) / (1 + label.y / (2 * MAX_TITLE_TOP));
  }

  if (isMenu(labels)) return undefined;
  const [title] = labels
    .filter((label) => label.y < viewport.height && getTextSize(label) >= getMinSize(label))
    .filter(({ text }) => text.length <= MAX_TITLE_LENGTH && /^\p{Lu}.*\p{L}{2}/u.test(text))
    .filter(({ text }) => !/^(back|cancel|done|edit|skip|close|save)$|[.,]$/i.test(text))
    .sort((first, second) => getScore(second) - getScore(first));
  return title && appendSecondLine(title, labels);
}
