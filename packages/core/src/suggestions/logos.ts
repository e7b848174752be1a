import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { groupBy } from "../collections/group-by";
import { containsPoint, getCenter } from "../geometry/rect";
import { getPosition, isPhoneScreen } from "./positions";
import type { ReadScreen } from "./suggestion";
import { EXACT_SCORE, type TargetIndex } from "./target-index";

/** In fractions of the image's width. A centred page puts its logo well inside the corner. */
const LOGO_CORNER = { maxLeft: 0.15, maxCenterY: 0.05, maxWidth: 0.25 };

/** The mark in a wide screen's top left corner. Its `identity` is equal on screens with the same mark. */
function findCornerMark(
  { screen, reading }: ReadScreen,
  findTargets: TargetIndex,
): { screen: Screen; rect: Rect; identity: string | number } | null {
  if (isPhoneScreen(screen)) return null;
  const icon = reading.icons.find(({ kind }) => kind === "logo");
  const phrase = reading.phrases.find((candidate) =>
    icon
      ? containsPoint(icon, getCenter(candidate))
      : candidate.x < LOGO_CORNER.maxLeft &&
        getPosition(screen, candidate).y < LOGO_CORNER.maxCenterY,
  );
  // The first item of a navigation bar, or a page's heading.
  const namesScreen = findTargets(phrase?.text ?? "").some(
    ({ source, score }) => source === "name" && score >= EXACT_SCORE,
  );
  if (namesScreen) return null;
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
  const marks = screens.flatMap((screen) => findCornerMark(screen, findTargets) ?? []);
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
