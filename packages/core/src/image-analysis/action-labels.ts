import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getGap } from "./box-math";
import { FINGER_SIZE, MAX_PHONE_WIDTH } from "./control-sizes";
import { isChevron } from "./label-boxes";
import { isIcon, isText, type Label } from "./labels";
import { isAccented, isBlue, isUnderlined } from "./link-labels";

const MAX_TOOLBAR_HEIGHT = 76;
/** An icon this close to text belongs to that text. */
const ICON_TEXT_GAP = 24;
/** Two texts that are closer than this are words of one label. */
const MIN_ITEM_GAP = 18;
/** A card with no more lines is a tile, which acts as a whole. */
const MAX_TILE_TEXT_COUNT = 3;
const MAX_MARKER_SIZE = 16;
const MAX_TILE_BUTTON_COUNT = 2;
const MIN_FORM_HEIGHT = 140;

/** A button, field, bar, row or card, with what lies directly in it. */
export interface Control extends Rect {
  labels: Label[];
  isRow: boolean;
  /** The buttons and fields in it. */
  buttons: Rect[];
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

/** A star or a flag beside the first of a row's lines. A row's picture is larger, or centred. */
function isRowMarker(icon: Rect, control: Rect, texts: Rect[]): boolean {
  return (
    isIcon(icon) &&
    icon.h <= MAX_MARKER_SIZE &&
    icon.y + icon.h < control.y + control.h / 2 &&
    texts.every((text) => text.x > icon.x + icon.w)
  );
}

/** The chevron at the end of a row belongs to it. A pair of them goes back and forward. */
function isDisclosureChevron(icon: Label, { x, w, labels }: Control): boolean {
  const isAtEnd = x + w - icon.x <= FINGER_SIZE + 8;
  return isAtEnd && isChevron(icon) && !labels.some((other) => isChevronPair(icon, other));
}

function isChevronPair(chevron: Rect, other: Rect): boolean {
  const gap = getGap(chevron, other);
  const isSameSize = Math.abs(chevron.w - other.w) + Math.abs(chevron.h - other.h) <= 1;
  return isSameSize && gap.y < 0 && gap.x > 0 && gap.x <= FINGER_SIZE;
}

function listGaps(texts: Rect[]): number[] {
  const sortedTexts = [...texts].sort((first, second) => first.x - second.x);
  return sortedTexts.slice(1).map((text, index) => getGap(text, sortedTexts[index] ?? text).x);
}

/** True for icons or links side by side, and false for a title with its value. */
function isToolbar({ w, h, isRow }: Control, texts: Rect[]): boolean {
  const isOneLine = texts.every((text) => texts.every((other) => getGap(text, other).y < 0));
  if (h > MAX_TOOLBAR_HEIGHT || !isOneLine || texts.length === 1) return false;
  const isSpacedAsLinks = listGaps(texts).every((gap) => gap >= MIN_ITEM_GAP && gap <= FINGER_SIZE);
  if (isRow) return texts.length >= 3 && isSpacedAsLinks;
  return w > MAX_PHONE_WIDTH || texts.length !== 2 || isSpacedAsLinks;
}

/** True when `control` only holds other controls, as a form's card or a table's row does. */
function isPanel(control: Control, texts: Rect[], page: Rect): boolean {
  if (control.w > MAX_PHONE_WIDTH)
    return control.h > MAX_TOOLBAR_HEIGHT || texts.length + control.buttons.length > 1;
  if (control.buttons.length > MAX_TILE_BUTTON_COUNT) return true;
  if (control.isRow || control.h <= MAX_TOOLBAR_HEIGHT) return false;
  // On a phone most cards open something, however many lines they hold.
  if (page.w <= MAX_PHONE_WIDTH)
    return control.h > MIN_FORM_HEIGHT && control.buttons.some(({ w }) => w > 0.6 * control.w);
  const isOneStack = texts.every((text) => texts.every((other) => getGap(text, other).x < 0));
  return control.buttons.length > 0 || texts.length > MAX_TILE_TEXT_COUNT || !isOneStack;
}

/** Coloured text is a link among other text. Alone in a narrow control, it is that control's label. */
function selectLinks(control: Control, texts: Label[]): Label[] {
  const isCard = !control.isRow && control.h > MAX_TOOLBAR_HEIGHT;
  const isLinkColored = isCard ? isAccented : isBlue;
  const canHoldLink = texts.length + control.buttons.length > 1 || control.w > MAX_PHONE_WIDTH;
  const isTinted = !isCard && control.w <= MAX_PHONE_WIDTH && texts.every(isLinkColored);
  return texts.filter(
    (text) => isUnderlined(text) || (canHoldLink && !isTinted && isLinkColored(text)),
  );
}

/** The labels of `control` that act on their own. */
export function selectActionLabels(control: Control, page: Rect): Label[] {
  const { labels } = control;
  if (control.w <= 2 * FINGER_SIZE) return [];
  const texts = labels.filter(isText);
  if (isPanel(control, texts, page)) return labels;
  if (labels.length < 2) return selectLinks(control, texts);
  if (isToolbar(control, texts)) return labels;
  // A phone's rows indent their text further from a leading icon.
  const minTextGap = control.w > MAX_PHONE_WIDTH ? ICON_TEXT_GAP : 2 * ICON_TEXT_GAP;
  const isApartFromText = (icon: Rect): boolean =>
    texts.every((text) => getGap(icon, text).x >= minTextGap);
  const icons = labels.filter(
    (label) =>
      !isText(label) &&
      !isDisclosureChevron(label, control) &&
      (isActionIcon(label, texts) || isApartFromText(label) || isRowMarker(label, control, texts)),
  );
  return [...icons, ...selectLinks(control, texts)];
}
