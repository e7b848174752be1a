import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { createRectFromCorners, getBounds } from "../geometry/rect-math";
import { clusterRects, getGap, growToSize, inflateRect, type Cluster } from "./box-math";
import { getColorDistance } from "./color-distance";
import { FINGER_SIZE, MAX_BAR_HEIGHT, MAX_PHONE_WIDTH } from "./control-sizes";
import { isIcon, isText, isToolbarIcon } from "./label-shapes";
import type { Label } from "./labels";
import { isAccented } from "./link-labels";
import type { Word } from "./words";

const POINTER_SIZE = { min: 31, max: 42 };
const MAX_SMALL_ICON_SIZE = 14;
const TEXT_PADDING = { phone: 12, desktop: 14, logo: 6 };
const MIN_PADDING = 3;
const INLINE_ICON_GAP = 12;
/** A wider mark is a switch. */
const MAX_INLINE_ICON_WIDTH = 30;
const CARET_GAP = 17;
const LOGO_GAP = 16;
const MIN_LOGO_SIZE = 22;
const MAX_SUBTITLE_GAP = 11;
const MAX_REGULAR_TO_BOLD_RATIO = 0.75;
const SAME_COLOR_TOLERANCE = 30;
const MIN_WRAPPED_LINE_WIDTH = 140;

function getCenterOffsetY(first: Rect, second: Rect): number {
  return Math.abs(getCenter(first).y - getCenter(second).y);
}

/** An icon before or after `text`, which may be as short as a count. */
function isInlineIcon(icon: Rect, text: Label): boolean {
  const [firstWord, secondWord] = text.words;
  const hasOwnIcon =
    firstWord && secondWord && isIcon(firstWord) && getGap(firstWord, secondWord).x >= 6;
  if (icon.w > MAX_INLINE_ICON_WIDTH || (hasOwnIcon && icon.x < text.x)) return false;
  const isCaret = icon.x > text.x && icon.w <= 12 && icon.h < 0.7 * icon.w;
  const isCount =
    text.h >= 8 &&
    text.h < MIN_LOGO_SIZE &&
    !isToolbarIcon(text) &&
    text.x > icon.x &&
    isIcon(icon);
  return (
    !isText(icon) &&
    (isText(text) || isCount) &&
    getGap(icon, text).x <= (isCaret ? CARET_GAP : INLINE_ICON_GAP) &&
    getCenterOffsetY(icon, text) <= 4
  );
}

/** A logo or an avatar in the page's header, beside a name of one or two lines. */
function isHeaderPicture(picture: Rect, text: Rect): boolean {
  const gap = getGap(picture, text);
  return (
    picture.y + picture.h <= MAX_BAR_HEIGHT &&
    Math.min(picture.w, picture.h) >= MIN_LOGO_SIZE &&
    !isText(picture) &&
    isText(text) &&
    gap.x <= LOGO_GAP &&
    gap.y < 0
  );
}

function startsBelow(upper: Rect, lower: Rect, maxGap: number): boolean {
  return upper.y <= lower.y && Math.abs(upper.x - lower.x) <= 2 && getGap(upper, lower).y < maxGap;
}

function isSameColor(first: Word, second: Word): boolean {
  return getColorDistance(first.ink.color, second.ink.color) <= SAME_COLOR_TOLERANCE;
}

/** Short lines of one colour are a list of links. */
function isWrappedLine(upper: Label, lower: Label): boolean {
  const [upperWord, lowerWord] = [upper.words.at(-1), lower.words[0]];
  if (!upperWord || !lowerWord || !startsBelow(upper, lower, 0.6 * upper.h)) return false;
  return upper.w >= MIN_WRAPPED_LINE_WIDTH && isSameColor(upperWord, lowerWord);
}

export function isSubtitle(upper: Label, lower: Label): boolean {
  const [upperWord, lowerWord] = [upper.words.at(-1), lower.words[0]];
  if (!upperWord || !lowerWord || !startsBelow(upper, lower, MAX_SUBTITLE_GAP)) return false;
  const hasLink = isAccented(upper) || isAccented(lower);
  const maxWeightRatio = isSameColor(upperWord, lowerWord) ? MAX_REGULAR_TO_BOLD_RATIO : 1;
  return lowerWord.weight < maxWeightRatio * upperWord.weight && !hasLink;
}

/** Joins the lines of a title, and text with the icon beside it. */
export function groupLabels(labels: Label[], page: Rect): Cluster<Label>[] {
  const belongsTo = (first: Label, second: Label): boolean =>
    isInlineIcon(first, second) ||
    isHeaderPicture(first, second) ||
    isWrappedLine(first, second) ||
    (page.w <= MAX_PHONE_WIDTH && isSubtitle(first, second));
  return clusterRects(
    labels,
    (first, second) => belongsTo(first, second) || belongsTo(second, first),
    FINGER_SIZE,
  );
}

/** Extends `group` over the avatar or logo among `surfaces` that it names. */
export function includeHeaderPicture(group: Rect, surfaces: Rect[]): Rect {
  const pictures = surfaces.filter(
    (surface) => surface.h <= FINGER_SIZE + 4 && isHeaderPicture(surface, group),
  );
  return getBounds([group, ...pictures]);
}

function growInProportion(icon: Rect): Rect {
  const size = Math.max(2.2 * Math.sqrt(icon.w * icon.h), POINTER_SIZE.min);
  return growToSize(inflateRect(icon, 4), Math.min(size, POINTER_SIZE.max));
}

function growToTargetSize(label: Rect, page: Rect): Rect {
  const isDesktop = page.w > MAX_PHONE_WIDTH;
  const maxSize = isDesktop ? POINTER_SIZE.max : FINGER_SIZE;
  if (isText(label)) {
    const padding = isDesktop ? TEXT_PADDING.desktop : TEXT_PADDING.phone;
    const isLogo = label.h > MIN_LOGO_SIZE;
    return growToSize(inflateRect(label, isLogo ? TEXT_PADDING.logo : padding, 4), maxSize);
  }
  const isSmall = isDesktop || Math.max(label.w, label.h) <= MAX_SMALL_ICON_SIZE;
  return isSmall ? growInProportion(label) : growToSize(inflateRect(label, 4), maxSize);
}

/** Cuts `box` halfway between `label` and each of `neighbors`, so that adjacent boxes do not overlap. */
function clipAtNeighbors(box: Rect, label: Rect, neighbors: Rect[]): Rect {
  const start = { x: box.x, y: box.y };
  const end = { x: box.x + box.w, y: box.y + box.h };
  for (const neighbor of neighbors) {
    const gap = getGap(label, neighbor);
    if (gap.x < 0 && gap.y < 0) continue;
    if (gap.y >= 0 && getGap(box, neighbor).x >= 0) continue;
    const [axis, length] = gap.y < 0 ? (["x", label.w] as const) : (["y", label.h] as const);
    const padding = Math.max(gap[axis] / 2, MIN_PADDING);
    if (neighbor[axis] < label[axis]) start[axis] = Math.max(start[axis], label[axis] - padding);
    else end[axis] = Math.min(end[axis], label[axis] + length + padding);
  }
  return createRectFromCorners(start, end);
}

/** The box that a finger needs around `label`, or on a desktop `page` a pointer. */
export function padLabel(label: Rect, page: Rect, neighbors: Rect[]): Rect {
  const box = clipAtNeighbors(growToTargetSize(label, page), label, neighbors);
  // An icon's box stays square in a dense toolbar.
  const maxHeight = isText(label) ? box.h : Math.max(box.w, POINTER_SIZE.min, label.h + 16);
  return inflateRect(box, 0, Math.min(maxHeight - box.h, 0) / 2);
}

export function padCheckbox(checkbox: Rect, neighbors: Rect[]): Rect {
  return clipAtNeighbors(growInProportion(checkbox), checkbox, neighbors);
}

export function padSwitch(outline: Rect): Rect {
  return inflateRect(outline, 6);
}
