import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase } from "@taptrail/protocol/screen-reading";
import { groupBy } from "../collections/group-by";
import { getPosition, getPositionStep } from "./positions";
import { findEmphasizedItem } from "./selected-item";
import { findUnfoldingLabels, listSidebarRows } from "./sidebar-rows";
import type { ReadScreen } from "./suggestion";
import { EXACT_SCORE, findPartialMatch, type TargetIndex, type TargetMatch } from "./target-index";

/** In fractions of the image's width. */
const MAX_ROW_INSET = 0.01;
const MIN_SCREEN_COUNT = 3;

interface SidebarItem extends NonNullable<Phrase["control"]> {
  label: string;
  screen: Screen;
}

function isRepeatedAtOnePosition(items: readonly SidebarItem[]): boolean {
  const itemsByPosition = groupBy(items, (item) =>
    getPositionStep(getPosition(item.screen, item).y),
  );
  return [...itemsByPosition.values()].some((copies) => copies.length >= MIN_SCREEN_COUNT);
}

/** By label, the copies of each row that is mostly a control, and starts at the edge or is repeated. */
function groupItems(screens: readonly ReadScreen[]): Map<string, SidebarItem[]> {
  const rows = screens.flatMap((source) =>
    listSidebarRows(source).map(({ text, control }) => ({ text, control, screen: source.screen })),
  );
  const itemsByLabel = new Map<string, SidebarItem[]>();
  for (const [label, copies] of groupBy(rows, ({ text }) => text)) {
    const items = copies.flatMap(({ control, screen }) =>
      control ? { ...control, label, screen } : [],
    );
    const isRow = isRepeatedAtOnePosition(items) || items.some(({ x }) => x < MAX_ROW_INSET);
    if (isRow && items.length > copies.length / 2) itemsByLabel.set(label, items);
  }
  return itemsByLabel;
}

/** By label, the one screen on which that item is drawn as selected. */
function findSelectedScreens(itemsByLabel: Map<string, SidebarItem[]>): Map<string, Screen> {
  const selectedItems = [...itemsByLabel.values()].flatMap((copies) =>
    copies.length >= MIN_SCREEN_COUNT ? (findEmphasizedItem(copies) ?? []) : [],
  );
  // With two on one screen, the upper one is the heading of the other's group.
  const soleItems = [...groupBy(selectedItems, ({ screen }) => screen).values()].filter(
    (group) => group.length === 1,
  );
  return new Map(soleItems.map(([{ label, screen }]) => [label, screen]));
}

/**
 * By label, the target of each sidebar item. One item leads to each screen, so the kinds of evidence
 * apply from the strongest, and each may assign only the screens that are left.
 */
export function findSidebarTargets(
  screens: readonly ReadScreen[],
  findTargets: TargetIndex,
): Map<string, Screen | null> {
  const itemsByLabel = groupItems(screens);
  const targetsByLabel = new Map<string, Screen | null>(
    [...itemsByLabel.keys()].map((label) => [label, null]),
  );

  function findExactTarget(label: string, source: TargetMatch["source"]): Screen | undefined {
    return findTargets(label).find((match) => match.source === source && match.score >= EXACT_SCORE)
      ?.screen;
  }

  /** Labels that no screen shows together are one label, recognised in several ways. */
  function isOneItem(labels: string[]): boolean {
    const items = labels.flatMap((label) => itemsByLabel.get(label) ?? []);
    return new Set(items.map(({ screen }) => screen)).size === items.length;
  }

  function assignTargets(findTarget: (label: string) => Screen | undefined): void {
    const assignedScreens = new Set(targetsByLabel.values());
    const openLabels = [...itemsByLabel.keys()].filter((label) => !targetsByLabel.get(label));
    for (const [target, labels] of groupBy(openLabels, findTarget)) {
      if (!target || assignedScreens.has(target) || !isOneItem(labels)) continue;
      for (const label of labels) targetsByLabel.set(label, target);
    }
  }

  for (const label of itemsByLabel.keys())
    targetsByLabel.set(label, findExactTarget(label, "name") ?? null);
  for (const label of findUnfoldingLabels(screens)) itemsByLabel.delete(label);
  const selectedScreens = findSelectedScreens(itemsByLabel);
  assignTargets((label) => selectedScreens.get(label));
  assignTargets((label) => findExactTarget(label, "title"));
  assignTargets((label) => findPartialMatch(findTargets(label))?.screen);
  return targetsByLabel;
}
