import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { groupBy } from "../collections/group-by";
import { clampRect, containsPoint, getCenter } from "../geometry/rect";
import { inflateRect } from "../image-analysis/box-math";
import { getPosition, isPhoneScreen } from "./positions";
import type { ReadScreen } from "./suggestion";
import { EXACT_SCORE, type TargetIndex } from "./target-index";

/** In fractions of the image's width. A centred page puts its logo well inside the corner. */
const LOGO_CORNER = { maxLeft: 0.15, maxCenterY: 0.05, maxWidth: 0.25 };

/** A native app's bar is lower, under the status bar, and its name is no link. */
const PHONE_BAR = { maxLeft: 0.2, maxCenterY: 0.13 };
/** A bar's button or field, a clock, a phone number or an email address. */
const BAR_TEXT_PATTERN = /^(search|menu|back|cancel|close|edit|skip|done|carrier)\b|^[+(]?\d|@/i;

interface Mark {
  screen: Screen;
  rect: Rect;
  /** Equal on screens with the same mark. */
  identity: string | number;
}

function canBeLogo(text: string, findTargets: TargetIndex): boolean {
  if (BAR_TEXT_PATTERN.test(text)) return false;
  // The first item of a navigation bar, or a page's heading.
  return !findTargets(text).some(({ source, score }) => source === "name" && score >= EXACT_SCORE);
}

/** The name in the top bar of a website on a phone. */
function findPhoneMark({ screen, reading }: ReadScreen, findTargets: TargetIndex): Mark | null {
  if (reading.icons.length > 0 || reading.tabs.length > 0) return null;
  const [phrase, ...others] = reading.phrases.filter(
    (candidate) => getPosition(screen, candidate).y < PHONE_BAR.maxCenterY,
  );
  if (!phrase?.control || others.length > 0 || phrase.x > PHONE_BAR.maxLeft) return null;
  if (!canBeLogo(phrase.text, findTargets)) return null;
  const rect = clampRect(inflateRect(phrase, 0.03, phrase.h / 2));
  return { screen, rect, identity: phrase.text };
}

/** The mark in a wide screen's top left corner. */
function findCornerMark({ screen, reading }: ReadScreen, findTargets: TargetIndex): Mark | null {
  const icon = reading.icons.find(({ kind }) => kind === "logo");
  const phrase = reading.phrases.find((candidate) =>
    icon
      ? containsPoint(icon, getCenter(candidate))
      : candidate.x < LOGO_CORNER.maxLeft &&
        getPosition(screen, candidate).y < LOGO_CORNER.maxCenterY,
  );
  if (!canBeLogo(phrase?.text ?? "", findTargets)) return null;
  if (icon) return { screen, rect: icon, identity: icon.w };
  if (!phrase?.control) return null;
  const rect = phrase.control.w <= LOGO_CORNER.maxWidth ? phrase.control : phrase;
  return { screen, rect, identity: phrase.text };
}

/** The corner marks that several screens repeat. */
export function findLogos(
  screens: readonly ReadScreen[],
  findTargets: TargetIndex,
): Map<Screen, Rect> {
  const marks = screens.flatMap(
    (source) =>
      (isPhoneScreen(source.screen) ? findPhoneMark : findCornerMark)(source, findTargets) ?? [],
  );
  const repeatedMarks = [...groupBy(marks, ({ identity }) => identity).values()].filter(
    (copies) => copies.length > 1,
  );
  return new Map(repeatedMarks.flat().map(({ screen, rect }) => [screen, rect]));
}

/** `source` without the words of `logo`, which name the product and no screen. */
export function omitLogoPhrases(source: ReadScreen, logo: Rect | undefined): ReadScreen {
  if (!logo) return source;
  const phrases = source.reading.phrases.filter(
    (phrase) => !containsPoint(logo, getCenter(phrase)),
  );
  return { ...source, reading: { ...source.reading, phrases } };
}
