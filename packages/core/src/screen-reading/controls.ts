import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { containsPoint, getCenter, type Size } from "../geometry/rect";
import { getBounds, sortInReadingOrder } from "../geometry/rect-math";
import {
  clusterRects,
  getGap,
  growToSize,
  inflateRect,
  isInside,
  scaleRect,
} from "../image-analysis/box-math";
import type { Glyph } from "./glyphs";
import { classifyIcon } from "./icons";

// Sizes and rectangles are in points.
const TOUCH_TARGET_SIZE = 44;
const ICON_CORNER = { width: 64, height: 130 };
const LOGO_CORNER = { width: 260, height: 72 };
const LOGO = { maxLeft: 56, minWidth: 56, maxGap: 20 };
const SIDEBAR = { maxLabelLeft: 90, maxWidth: 290, padding: 8 };
const DISCLOSURE_MARK = { maxSize: 13, maxThinSize: 16, maxThinWidth: 10, minGap: 12 };
const CAPTION = { maxGap: 10, maxWidth: 130 };
const MAX_CONTROL_HEIGHT = 96;
const CARD_PICTURE = { maxSize: 300, maxGap: 24, maxIndent: 16 };

type Icon = ScreenReading["icons"][number];

/** The button, row or card that `label` names. `elements` is sorted smallest first. */
export function findControlBox(
  label: Rect,
  phrases: readonly Rect[],
  elements: readonly Rect[],
): Rect {
  const holdsOnlyLabel = (box: Rect): boolean =>
    phrases.every(
      (phrase) => !containsPoint(box, getCenter(phrase)) || getGap(phrase, label).y < label.h,
    );
  const picture = elements.find(
    (element) =>
      Math.min(element.w, element.h) > MAX_CONTROL_HEIGHT &&
      Math.max(element.w, element.h) <= CARD_PICTURE.maxSize &&
      element.y < label.y - MAX_CONTROL_HEIGHT &&
      getGap(element, label).y < CARD_PICTURE.maxGap &&
      Math.abs(label.x - element.x) < CARD_PICTURE.maxIndent &&
      holdsOnlyLabel(element),
  );
  if (picture) return inflateRect(getBounds([picture, label]), 6);
  const box = elements.find((element) => isInside(label, element));
  return box && box.h <= MAX_CONTROL_HEIGHT && holdsOnlyLabel(box)
    ? box
    : inflateRect(label, 10, 8);
}

/** Widens `box` to the whole row when it lies in a sidebar that is `sidebarWidth` wide. */
export function widenToSidebar(box: Rect, sidebarWidth: number): Rect {
  if (getCenter(box).x >= sidebarWidth) return box;
  return { x: SIDEBAR.padding, y: box.y, w: sidebarWidth - 2 * SIDEBAR.padding, h: box.h };
}

function hasChevronSize({ w, h }: Rect): boolean {
  const isThin = Math.min(w, h) <= DISCLOSURE_MARK.maxThinWidth;
  return Math.max(w, h) <= (isThin ? DISCLOSURE_MARK.maxThinSize : DISCLOSURE_MARK.maxSize);
}

/** True for a sidebar row that ends in a small chevron. It unfolds a menu, and opens no screen. */
export function hasDisclosureMark(
  label: Rect,
  glyphs: readonly Rect[],
  sidebarWidth: number,
): boolean {
  if (label.x > SIDEBAR.maxLabelLeft) return false;
  return glyphs
    .filter(
      (glyph) =>
        glyph.x < (sidebarWidth || SIDEBAR.maxWidth) &&
        Math.abs(getCenter(glyph).y - getCenter(label).y) < 5,
    )
    .filter((glyph) => glyph.x > label.x && getGap(glyph, label).x > DISCLOSURE_MARK.minGap)
    .filter((glyph, _index, row) =>
      row.every((other) => other === glyph || getGap(glyph, other).x > 3),
    )
    .some(hasChevronSize);
}

/** `arrow` and the letters that directly follow it, in any script. Empty if they are too many for a button. */
function findCaption(arrow: Rect, glyphs: readonly Rect[]): Rect[] {
  const letters = glyphs.filter(
    (glyph) => glyph.x > arrow.x && getGap(glyph, arrow).y < 0 && glyph.h < TOUCH_TARGET_SIZE,
  );
  const [button] = clusterRects(
    [arrow, ...letters],
    (first, second) => getGap(first, second).x < CAPTION.maxGap,
  );
  return button && button.w <= CAPTION.maxWidth ? button.members : [];
}

/** A back arrow in the top left corner, or a close button in either top corner. `glyphs` are in pixels. */
export function findCornerIcon(
  glyphs: readonly Glyph[],
  phrases: readonly Rect[],
  page: Size,
  pixelsPerPoint: number,
): Icon | undefined {
  const icons = glyphs.flatMap((glyph): Icon[] => {
    const rect = scaleRect(glyph, 1 / pixelsPerPoint);
    const center = getCenter(rect);
    const isLeft = center.x < ICON_CORNER.width;
    const isInCorner =
      center.y < ICON_CORNER.height && (isLeft || center.x > page.width - ICON_CORNER.width);
    if (!isInCorner || phrases.some((phrase) => containsPoint(phrase, center))) return [];
    const kind = classifyIcon(glyph, pixelsPerPoint);
    if (kind === null || (kind === "back" && !isLeft)) return [];
    // On iOS the previous screen's name directly follows the arrow, and is part of the button.
    const captions = phrases.filter(
      (phrase) => getGap(phrase, rect).y < 0 && getGap(phrase, rect).x < CAPTION.maxGap,
    );
    const unrecognizedCaption =
      kind === "back" && captions.length === 0
        ? findCaption(
            rect,
            glyphs.map((other) => scaleRect(other, 1 / pixelsPerPoint)),
          )
        : [];
    return [
      {
        ...getBounds([growToSize(rect, TOUCH_TARGET_SIZE), ...captions, ...unrecognizedCaption]),
        kind,
      },
    ];
  });
  // A second one is a carousel's arrow or a field's clear button.
  return sortInReadingOrder(icons)[0];
}

/** A mark with a name beside it, or a name alone, in the top left corner. */
export function findLogo(glyphs: readonly Rect[]): Icon | undefined {
  const cornerGlyphs = glyphs.filter(
    ({ x, y, w, h }) => x + w < LOGO_CORNER.width && y + h < LOGO_CORNER.height,
  );
  const logo = clusterRects(
    cornerGlyphs,
    (first, second) => getGap(first, second).y < 0 && getGap(first, second).x < LOGO.maxGap,
  ).find(({ x, w }) => x < LOGO.maxLeft && w >= LOGO.minWidth);
  return logo && { ...growToSize(inflateRect(logo, 8), TOUCH_TARGET_SIZE), kind: "logo" };
}
