import type { Screen } from "@taptrail/protocol/entities/screen";
import { transferRect } from "../geometry/anchor";
import { findLabel } from "../screen-reading/hotspot-labels";
import { findSelectedIndexes } from "./selected-item";
import type { ReadScreen, SuggestedLink, Suggestion } from "./suggestion";
import { EXACT_SCORE, SAME_STEMS_SCORE, type TargetIndex, type TargetMatch } from "./target-index";

/** In fractions of the image's width. */
const POSITION_TOLERANCE = 0.03;
const INK_TOLERANCE = 0.12;

interface TabbedScreen extends ReadScreen {
  labels: (string | null)[];
}

/** Up to two tabs look different on two screens, since each has its own selected. */
function hasSameBar(first: TabbedScreen, second: TabbedScreen): boolean {
  const tabCount = first.reading.tabs.length;
  if (tabCount !== second.reading.tabs.length) return false;
  const getBottomOffset = ({ width, height }: Screen, bottom: number): number =>
    ((1 - bottom) * height) / width;
  const pairs = first.reading.tabs.map((tab, index) => {
    const other = second.reading.tabs[index] ?? tab;
    const offset =
      getBottomOffset(first.screen, tab.y + tab.h) -
      getBottomOffset(second.screen, other.y + other.h);
    const [label, otherLabel] = [first.labels[index], second.labels[index]];
    const hasOtherLabel = !!label && !!otherLabel && label !== otherLabel;
    const hasSameInk = Math.abs(tab.inkArea - other.inkArea) <= INK_TOLERANCE * tab.inkArea;
    const isAligned = Math.max(Math.abs(offset), Math.abs(tab.x - other.x)) <= POSITION_TOLERANCE;
    return {
      hasOtherLabel,
      isEqual: isAligned && (label && otherLabel ? !hasOtherLabel : hasSameInk),
    };
  });
  // One label may have been misread.
  return (
    pairs.filter(({ isEqual }) => isEqual).length >= tabCount - 2 &&
    pairs.filter(({ hasOtherLabel }) => hasOtherLabel).length <= 1
  );
}

function groupByBar(screens: readonly ReadScreen[]): [TabbedScreen, ...TabbedScreen[]][] {
  const groups: [TabbedScreen, ...TabbedScreen[]][] = [];
  for (const { screen, reading } of screens) {
    if (reading.tabs.length === 0) continue;
    const member = { screen, reading, labels: reading.tabs.map((tab) => findLabel(reading, tab)) };
    const group = groups.find(([first]) => hasSameBar(first, member));
    if (group) group.push(member);
    else groups.push([member]);
  }
  return groups;
}

/**
 * The screen that a tab names, preferably one on which it is selected, or else the first such screen
 * with no back arrow. One that has an arrow is further in, or only seems to have the tab selected
 * because of a badge or of what shows through the bar.
 */
function findTabTarget(
  label: string | null,
  selectedOn: ReadScreen[],
  findTargets: TargetIndex,
): Screen | undefined {
  const matches = findTargets(label ?? "");
  const topLevelScreens = selectedOn.filter(({ reading }) => reading.icons.length === 0);
  const findMatchAmong = (screens: ReadScreen[], minScore: number): TargetMatch | undefined =>
    matches.find(
      (match) => match.score >= minScore && screens.some(({ screen }) => screen === match.screen),
    );
  const target =
    findMatchAmong(selectedOn, SAME_STEMS_SCORE) ??
    findMatchAmong(topLevelScreens, 0) ??
    matches.find(({ score }) => score >= EXACT_SCORE) ??
    topLevelScreens[0];
  return target?.screen;
}

function listTabLinks(
  group: [TabbedScreen, ...TabbedScreen[]],
  findTargets: TargetIndex,
): SuggestedLink[] {
  const [source] = group;
  const selectedIndexes = findSelectedIndexes(group.map(({ reading }) => reading.tabs));
  return source.reading.tabs.flatMap((tab, index) => {
    const label = group.map(({ labels }) => labels[index]).find(Boolean) ?? null;
    const selectedOn = group.filter(
      (_member, memberIndex) => selectedIndexes[memberIndex] === index,
    );
    const target = findTabTarget(label, selectedOn, findTargets);
    if (!target || group.every(({ screen }) => screen === target)) return [];
    const key = `tab-${index}`;
    return group.map(({ screen }) => ({
      ...transferRect(tab, { source: source.screen, target: screen, anchor: "bottom" }),
      screen,
      key,
      label,
      target,
      shareKey: key,
    }));
  });
}

/** One suggestion for each tab bar: its tabs as shared hotspots, and the bar as a fixed footer. */
export function suggestTabBars(
  screens: readonly ReadScreen[],
  findTargets: TargetIndex,
): Suggestion[] {
  return groupByBar(screens)
    .map((group): Suggestion => ({
      id: `tab-bar/${group[0].screen.id}`,
      kind: "tab-bar",
      // The screens that a real tab bar opens have it too.
      isConfident: group.length > 1,
      links: listTabLinks(group, findTargets),
      bars: group.map(({ screen, reading }) => ({
        screen,
        key: "footer",
        bar: "footerPx",
        heightPx: Math.round(reading.footerHeight * screen.height),
      })),
    }))
    .filter(({ links }) => links.length > 0);
}
