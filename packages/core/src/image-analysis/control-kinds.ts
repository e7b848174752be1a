import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getGap, listGaps } from "./box-math";
import { FINGER_SIZE, MAX_PHONE_WIDTH } from "./control-sizes";
import { isChevron, isIcon, isText } from "./label-shapes";
import type { Label } from "./labels";

export const MAX_TOOLBAR_HEIGHT = 76;
/** Two texts that are closer than this are words of one label. */
export const MIN_ITEM_GAP = 18;
/** A card with no more lines is a tile, which acts as a whole. */
const MAX_TILE_TEXT_COUNT = 3;
const MAX_TILE_BUTTON_COUNT = 2;
const MIN_FORM_HEIGHT = 140;

/** A button, field, bar, row or card, with what lies directly in it. */
export interface Control extends Rect {
  labels: Label[];
  isRow: boolean;
  /** The buttons and fields in it. */
  buttons: Rect[];
}

/** True for a navigation bar or a search bar, whose items act apart. */
export function isNavigationBar(control: Control, texts: Rect[], page: Rect): boolean {
  const { w, h, labels, buttons, isRow } = control;
  if (h > MAX_TOOLBAR_HEIGHT || w < 0.8 * page.w) return false;
  if (buttons.some((field) => field.w > w / 2)) return true;
  if (isRow) return false;
  const hasMenuIcon = labels.some((label) => isIcon(label) && label.words[0]?.strokeCount === 3);
  const title = texts.find((text) => Math.abs(getCenter(text).x - page.w / 2) <= 2);
  const hasBackChevron = labels.some(
    ({ x, words: [word] }) => x < FINGER_SIZE && word && isChevron(word),
  );
  return hasMenuIcon || (title !== undefined && hasBackChevron);
}

/** True for icons or links side by side, and false for a title with its value. */
export function isToolbar({ w, h, isRow }: Control, texts: Rect[]): boolean {
  const isOneLine = texts.every((text) => texts.every((other) => getGap(text, other).y < 0));
  if (h > MAX_TOOLBAR_HEIGHT || !isOneLine || texts.length === 1) return false;
  const isSpacedAsLinks = listGaps(texts).every((gap) => gap >= MIN_ITEM_GAP && gap <= FINGER_SIZE);
  if (isRow) return texts.length >= 3 && isSpacedAsLinks;
  if (w > MAX_PHONE_WIDTH || isSpacedAsLinks) return true;
  return texts.length > 2 && listGaps(texts).some((gap) => gap >= MIN_ITEM_GAP);
}

/** True when `control` only holds other controls, as a form's card or a table's row does. */
export function isPanel(control: Control, texts: Rect[], page: Rect): boolean {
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

/** A wide button with a centred label and an icon at its start. */
export function isButtonWithIcon(control: Control, page: Rect): boolean {
  const [icon, text, otherLabel] = [...control.labels].sort((first, second) => first.x - second.x);
  if (!icon || !text || otherLabel || isText(icon) || control.w > page.w - 2) return false;
  const offset = getCenter(text).x - getCenter(control).x;
  return control.h <= MAX_TOOLBAR_HEIGHT && isText(text) && offset >= -2 && offset <= icon.w;
}
