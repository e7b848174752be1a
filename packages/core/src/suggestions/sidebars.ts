import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { isInSameRow } from "../geometry/rect-math";
import { groupBy } from "../collections/group-by";
import { isPhoneScreen } from "./positions";
import { compareColors, findTypicalAppearance } from "./selected-item";
import type { ReadScreen } from "./suggestion";
import { EXACT_SCORE, PARTIAL_SCORE, type TargetIndex } from "./target-index";

/** In fractions of the image's width. */
const MAX_ITEM_CENTER = 0.15;
const MAX_ROW_INSET = 0.01;
const MIN_SCREEN_COUNT = 3;

export function isInSidebar(screen: Screen, { x, w }: Rect): boolean {
  return x + w / 2 < MAX_ITEM_CENTER && !isPhoneScreen(screen);
}

/** By label, the one screen on which that item of a sidebar is drawn as selected. */
function findSelectedItems(screens: readonly ReadScreen[]): Map<string, Screen> {
  const items = screens.flatMap(({ screen, reading }) =>
    reading.phrases.flatMap((phrase) =>
      phrase.control && isInSidebar(screen, phrase)
        ? { ...phrase.control, label: phrase.text, screen }
        : [],
    ),
  );
  const selectedItems = [...groupBy(items, ({ label }) => label).values()].flatMap((copies) => {
    const baseline = findTypicalAppearance(copies);
    if (!baseline || copies.length < MIN_SCREEN_COUNT) return [];
    const emphasizedCopies = copies.filter((copy) => compareColors(copy, baseline) >= 1);
    return emphasizedCopies.length === 1 ? emphasizedCopies : [];
  });
  // With two on one screen, the upper one is the heading of the other's group.
  const soleItems = [...groupBy(selectedItems, ({ screen }) => screen).values()].filter((group) =>
    group.every((item) => isInSameRow(item, group[0])),
  );
  return new Map(soleItems.map(([{ label, screen }]) => [label, screen]));
}

/** The labels of rows that start at the screen's edge, less those that mostly unfold a menu. */
function listRowLabels(screens: readonly ReadScreen[]): string[] {
  const phrases = screens.flatMap(({ screen, reading }) =>
    reading.phrases.filter((phrase) => isInSidebar(screen, phrase)),
  );
  return [...groupBy(phrases, ({ text }) => text)].flatMap(([label, copies]) => {
    const controls = copies.flatMap(({ control }) => control ?? []);
    const isRow = controls.some(({ x }) => x < MAX_ROW_INSET);
    return isRow && controls.length > copies.length / 2 ? label : [];
  });
}

/** The one screen that `label` shortens or extends, as "Blank" does "Blank layout". */
function findPartialTarget(label: string, findTargets: TargetIndex): Screen | undefined {
  const matches = findTargets(label).filter(
    ({ score, isComplete, containsLabel }) =>
      containsLabel || (isComplete && score >= PARTIAL_SCORE),
  );
  const [match] = matches;
  return matches.length === 1 && !match?.differsInNumber ? match?.screen : undefined;
}

/**
 * By label, the targets of the sidebar items that name no screen exactly: the screen on which the item
 * is selected, or else one that it names in part and that no other item leads to.
 */
export function findSidebarTargets(
  screens: readonly ReadScreen[],
  findTargets: TargetIndex,
): Map<string, Screen> {
  const targetsByLabel = findSelectedItems(screens);
  const labels = listRowLabels(screens);
  const exactMatches = labels.flatMap(findTargets).filter(({ score }) => score >= EXACT_SCORE);
  const linkedScreens = new Set([
    ...targetsByLabel.values(),
    ...exactMatches.map(({ screen }) => screen),
  ]);
  const labelsByTarget = groupBy(
    labels.filter((label) => !targetsByLabel.has(label)),
    (label) => findPartialTarget(label, findTargets),
  );
  for (const [target, [label, rivalLabel]] of labelsByTarget)
    if (target && !rivalLabel && !linkedScreens.has(target)) targetsByLabel.set(label, target);
  return targetsByLabel;
}
