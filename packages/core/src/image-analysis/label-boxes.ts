import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { clusterRects, getGap, growToSize, inflateRect, isInside } from "./box-math";
import { isText } from "./labels";

export const FINGER_SIZE = 44;
const POINTER_SIZE = 30;
const MAX_PHONE_WIDTH = 500;
const MAX_CHECKBOX_SIZE = 14;
const MAX_BAR_HEIGHT = 76;
/** An icon this close to text belongs to that text. */
const ICON_TEXT_GAP = 24;
/** Two texts that are closer than this are words of one label. */
const MIN_ITEM_GAP = 18;
const INLINE_ICON_GAP = 12;

function isChevron({ w, h }: Rect): boolean {
  return w < 0.7 * h && w > 0.35 * h;
}

function isOnSameLine(first: Rect, second: Rect): boolean {
  return getGap(first, second).y < 0;
}

/** An icon inside a card, a field or a toolbar that acts on its own. A leading icon is decoration. */
function isActionIcon(icon: Rect, texts: Rect[]): boolean {
  return texts.every(
    (text) =>
      getGap(icon, text).y >= ICON_TEXT_GAP ||
      (text.x + FINGER_SIZE < icon.x &&
        (getGap(icon, text).x >= ICON_TEXT_GAP || getGap(icon, text).y >= 4)),
  );
}

function isTitleAndValue([first, second, third]: Rect[]): boolean {
  if (!first || !second || third) return false;
  const gap = getGap(first, second).x;
  return gap < MIN_ITEM_GAP || gap > FINGER_SIZE;
}

/** The `labels` inside `control` that act on their own. `isRow` says that it is a row of a list. */
export function selectActionLabels(control: Rect, labels: Rect[], isRow: boolean): Rect[] {
  if (labels.length < 2 || control.w <= 2 * FINGER_SIZE) return [];
  const texts = labels.filter(isText);
  const icons = labels.filter((label) => !isText(label));
  const isWide = control.w > MAX_PHONE_WIDTH;
  const isBar =
    control.h <= MAX_BAR_HEIGHT &&
    texts.length !== 1 &&
    (isWide || !isTitleAndValue(texts)) &&
    texts.every((text) => texts.every((other) => isOnSameLine(text, other)));
  if (!isRow && (isBar || (isWide && control.h > MAX_BAR_HEIGHT))) return labels;
  const isApartFromText = (icon: Rect): boolean =>
    texts.every((text) => getGap(icon, text).x >= ICON_TEXT_GAP);
  return icons.filter(
    (icon) => !isChevron(icon) && (isActionIcon(icon, texts) || (isWide && isApartFromText(icon))),
  );
}

/** The box that a finger needs around `label`, or on a desktop `page` a pointer. */
export function padLabel(label: Rect, page: Rect): Rect {
  const isSmall = page.w > MAX_PHONE_WIDTH || Math.max(label.w, label.h) <= MAX_CHECKBOX_SIZE;
  return growToSize(
    inflateRect(label, isText(label) ? 12 : 4, 4),
    isSmall ? POINTER_SIZE : FINGER_SIZE,
  );
}

function isInlineIcon(icon: Rect, text: Rect): boolean {
  return (
    !isText(icon) &&
    !isChevron(icon) &&
    isText(text) &&
    getGap(icon, text).x <= INLINE_ICON_GAP &&
    Math.abs(getCenter(icon).y - getCenter(text).y) <= 4
  );
}

/** Joins a title with its subtitle, and text with the icon beside it. */
export function groupLabels(labels: Rect[]): Rect[] {
  return clusterRects(
    labels,
    (first, second) =>
      (Math.abs(first.x - second.x) <= 2 && getGap(first, second).y < 11) ||
      isInlineIcon(first, second) ||
      isInlineIcon(second, first),
  );
}

/** Blue text is a link where it stands among other text. Alone in a control, it is that control's label. */
export function isAmongPlainText(control: Rect, labels: Rect[], links: Rect[]): boolean {
  return labels.some(
    (label) =>
      isText(label) &&
      isInside(label, control) &&
      !links.some((link) => isInside(label, inflateRect(link, 4))),
  );
}
