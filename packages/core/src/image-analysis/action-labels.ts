import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getGap, listGaps } from "./box-math";
import { findCheckbox } from "./checkboxes";
import {
  isButtonWithIcon,
  isNavigationBar,
  isPanel,
  isToolbar,
  MAX_TOOLBAR_HEIGHT,
  MIN_ITEM_GAP,
  type Control,
} from "./control-kinds";
import { FINGER_SIZE, MAX_PHONE_WIDTH } from "./control-sizes";
import { isChevron, isIcon, isText } from "./label-shapes";
import type { Label } from "./labels";
import { isAccented, isBlue, isUnderlined } from "./link-labels";

/** An icon this close to text belongs to that text. */
const ICON_TEXT_GAP = 24;
const MAX_TITLE_HEIGHT = 18;
const MAX_CHECKBOX_SIZE = 24;
const MAX_TILE_WIDTH = 140;
const MAX_MARKER_SIZE = 16;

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
  const isAtEnd =
    x + w - icon.x <= FINGER_SIZE + 8 &&
    labels.every((other) => other.x <= icon.x || !other.hasPlainBackground);
  return isAtEnd && isChevron(icon) && !labels.some((other) => isChevronPair(icon, other));
}

function isChevronPair(chevron: Rect, other: Rect): boolean {
  const gap = getGap(chevron, other);
  const isSameSize = Math.abs(chevron.w - other.w) + Math.abs(chevron.h - other.h) <= 1;
  return isSameSize && gap.y < 0 && gap.x > 0 && gap.x <= FINGER_SIZE;
}

/** Coloured text is a link among other text. Alone in a narrow control, it is that control's label. */
function selectLinks(control: Control, texts: Label[]): Label[] {
  const isCard = !control.isRow && control.h > MAX_TOOLBAR_HEIGHT;
  const isLinkColored = isCard ? isAccented : isBlue;
  const ownTextCount = control.w <= MAX_TILE_WIDTH ? 2 : 1;
  const canHoldLink =
    texts.length + control.buttons.length > ownTextCount || control.w > MAX_PHONE_WIDTH;
  const isLinkPair =
    texts.length === 2 &&
    control.labels.length === 2 &&
    listGaps(texts).every((gap) => gap >= MIN_ITEM_GAP);
  const isTinted =
    !isCard && !isLinkPair && control.w <= MAX_PHONE_WIDTH && texts.every(isLinkColored);
  return texts.filter(
    (text) => isUnderlined(text) || (canHoldLink && !isTinted && isLinkColored(text)),
  );
}

/** Checkboxes with their captions. A row that has only one is itself that choice. */
function selectChoices({ labels, h, isRow, buttons }: Control): Label[] {
  const marks = labels.flatMap((label) => findCheckbox(label) ?? []);
  const holdsOtherControls = !isRow && (h > MAX_TOOLBAR_HEIGHT || buttons.length > 0);
  return labels.filter((label) => {
    const mark = findCheckbox(label);
    if (!mark || mark.h > MAX_CHECKBOX_SIZE) return false;
    return (
      holdsOtherControls || marks.some((other) => other !== mark && Math.abs(other.h - mark.h) <= 1)
    );
  });
}

/** A word of one to three letters has the shape of an icon. At the start of a row it is the title. */
function isShortTitle(label: Label, control: Control): boolean {
  const isInFirstHalf = ({ x }: Rect): boolean => x < getCenter(control).x;
  const leadingLabels = control.labels.filter(isInFirstHalf);
  const isListRow =
    control.isRow ||
    leadingLabels.length === control.labels.length ||
    control.labels.some((icon) => isDisclosureChevron(icon, control));
  return (
    isListRow &&
    isInFirstHalf(label) &&
    label.h <= MAX_TITLE_HEIGHT &&
    leadingLabels.length <= 2 &&
    leadingLabels.every((other) => !isText(other) && other.x <= label.x)
  );
}

/** The labels of `control` that act on their own. */
export function selectActionLabels(control: Control, page: Rect): Label[] {
  const { labels } = control;
  if (control.w <= 2 * FINGER_SIZE) return [];
  const texts = labels.filter((label) => isText(label) || isShortTitle(label, control));
  if (isPanel(control, texts, page) || isNavigationBar(control, texts, page)) return labels;
  if (labels.length < 2 || isButtonWithIcon(control, page)) return selectLinks(control, texts);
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
  return [...icons, ...selectChoices(control), ...selectLinks(control, texts)];
}
