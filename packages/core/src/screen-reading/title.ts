import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getGap, isInside } from "../image-analysis/box-math";
import type { Viewport } from "../play/viewport";
import { getTextSize, type Lettering } from "./lettering";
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
/** A status bar's clock and a logo. */
const MAX_LABEL_COUNT_ABOVE_HEADING = 2;
const TITLE_PATTERN = /^\p{Lu}.*\p{L}{2}/u;
const BUTTON_OR_SENTENCE_PATTERN = /^(back|cancel|done|edit|skip|close|save)$|[.,]$/i;

/** What is left of a word when one of its letters was not recognised. */
const LONE_LETTER_PATTERN = / [b-df-hj-np-tv-x] /;
/** A centred page puts its logo well inside the corner. `maxLeft` is a fraction of the width. */
const DESKTOP_LOGO_CORNER = { maxLeft: 0.15, maxTop: 56 };

type Heading = TextRun & Lettering;

/** True for one word that has a capital inside it, or two colours, as the name in a logo often does. */
function isWordmark({ text, hasTwoColors }: Heading): boolean {
  return !text.includes(" ") && (hasTwoColors || /\p{Ll}\p{Lu}\p{L}{2}/u.test(text));
}

function appendSecondLine(title: TextRun, labels: readonly TextRun[]): TextRun {
  const secondLine = labels.find((label) => {
    const gap = getGap(title, label);
    const isBelow = label.y > title.y && gap.x < 0 && gap.y < title.h / 2;
    return isBelow && /^[\p{Ll}\d]/u.test(label.text) && label.h > 0.8 * title.h;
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

/**
 * The label in the top bar, or else the largest heading that shows without scrolling. A logo and
 * the text of a picture are neither. Undefined also when only a part of the title was recognised.
 */
export function findTitle(
  labels: readonly TextRun[],
  barIcon: Rect | undefined,
  viewport: Viewport,
  getLettering: (label: TextRun) => Lettering,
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
    const isFirst = labels.filter(({ y }) => y < label.y).length <= MAX_LABEL_COUNT_ABOVE_HEADING;
    return label.y < MAX_TITLE_TOP || isFirst ? MIN_HEADING_SIZE : MIN_LOW_HEADING_SIZE;
  }

  function isArtwork(heading: Heading): boolean {
    if (barIcon && isInBar(heading)) return false;
    const isInLogoCorner =
      viewport.kind === "desktop" &&
      heading.x < DESKTOP_LOGO_CORNER.maxLeft * viewport.width &&
      heading.y < DESKTOP_LOGO_CORNER.maxTop;
    return isInLogoCorner || heading.isOnPicture || isWordmark(heading);
  }

  function getScore(label: Heading): number {
    return (label.size * (isInBar(label) ? 2 : 1)) / (1 + label.y / (2 * MAX_TITLE_TOP));
  }

  if (isMenu(labels)) return undefined;
  const [title] = labels
    .filter((label) => label.y < viewport.height && getTextSize(label) >= getMinSize(label))
    .filter(({ text }) => text.length <= MAX_TITLE_LENGTH && TITLE_PATTERN.test(text))
    .filter(({ text }) => !BUTTON_OR_SENTENCE_PATTERN.test(text) && !LONE_LETTER_PATTERN.test(text))
    .map((label): Heading => ({ ...label, ...getLettering(label) }))
    .filter((heading) => heading.size >= getMinSize(heading))
    .filter((heading) => !isArtwork(heading))
    .sort((first, second) => getScore(second) - getScore(first));
  return title && !title.isPartial ? appendSecondLine(title, labels) : undefined;
}
