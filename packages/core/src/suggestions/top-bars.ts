import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase } from "@taptrail/protocol/screen-reading";
import { groupBy } from "../collections/group-by";
import { transferRect } from "../geometry/anchor";
import { clampRect, containsPoint, getCenter, type Point } from "../geometry/rect";
import { groupIntoRows } from "../geometry/rect-math";
import { inflateRect } from "../image-analysis/box-math";
import { getPosition, isPhoneScreen, isSamePosition } from "./positions";
import { findSelectedIndexes, findTypicalAppearance } from "./selected-item";
import { createLabelKey, type ReadScreen, type SuggestedLink, type Suggestion } from "./suggestion";
import { EXACT_SCORE, PARTIAL_SCORE, type TargetIndex } from "./target-index";

/** In fractions of the image's width. */
const MAX_BAR_CENTER = { phone: 0.55, wide: 0.2 };
const MIN_ITEM_COUNT = 3;
/** A screen has a bar when it shows this fraction of its labels. Recognition misses the others. */
const MIN_MATCHING_FRACTION = 0.6;
const LABEL_PATTERN = /^[^/]*\p{L}{2}[^/]*$/u;

interface BarItem extends Phrase {
  control: NonNullable<Phrase["control"]>;
  screen: Screen;
  position: Point;
}

type BarLink = SuggestedLink & Pick<Suggestion, "isConfident">;

/** A row of labels that several screens repeat. */
interface TopBar {
  items: BarItem[];
  /** For each screen that has the bar, its copies of `items` by index. */
  copiesByScreen: Map<Screen, (BarItem | undefined)[]>;
}

function listTopItems({ screen, reading }: ReadScreen): BarItem[] {
  const maxCenter = MAX_BAR_CENTER[isPhoneScreen(screen) ? "phone" : "wide"];
  const items: BarItem[] = [];
  for (const phrase of reading.phrases) {
    const { x, y, w, h, text, control } = phrase;
    const position = getPosition(screen, phrase);
    if (control && position.y < maxCenter && LABEL_PATTERN.test(text))
      items.push({ x, y, w, h, text, control, screen, position });
  }
  return items;
}

function findTopBars(screens: readonly ReadScreen[]): TopBar[] {
  const itemsByScreen = screens.map(listTopItems);
  const itemsByText = groupBy(itemsByScreen.flat(), ({ text }) => text.toLowerCase());
  const assignedItems = new Set<BarItem | undefined>();
  const isCopy = (item: BarItem, other: BarItem): boolean =>
    isSamePosition(item.position, other.position) && !assignedItems.has(other);
  const listSameLabels = (item: BarItem): BarItem[] =>
    itemsByText.get(item.text.toLowerCase()) ?? [];
  const isRepeated = (item: BarItem): boolean =>
    listSameLabels(item).some((other) => other !== item && isCopy(item, other));

  function createBar(items: BarItem[]): TopBar {
    const copies = items.flatMap((item) =>
      listSameLabels(item).filter((other) => isCopy(item, other)),
    );
    const entries = [...groupBy(copies, ({ screen }) => screen)]
      .filter(([, screenCopies]) => screenCopies.length >= MIN_MATCHING_FRACTION * items.length)
      .map(([screen, screenCopies]): [Screen, (BarItem | undefined)[]] => [
        screen,
        items.map((item) => screenCopies.find((other) => isCopy(item, other))),
      ]);
    return { items, copiesByScreen: new Map(entries) };
  }

  // The screen on which most of a bar was recognised defines it.
  const rows = itemsByScreen
    .flatMap((items) => groupIntoRows(items.filter(isRepeated)))
    .filter((row) => row.length >= MIN_ITEM_COUNT)
    .sort((first, second) => second.length - first.length);
  const bars: TopBar[] = [];
  for (const row of rows) {
    if (row.some((item) => assignedItems.has(item))) continue;
    const bar = createBar(row);
    for (const copy of [...bar.copiesByScreen.values()].flat()) assignedItems.add(copy);
    if (bar.copiesByScreen.size > 1) bars.push(bar);
  }
  return bars;
}

/** For each item of `bar`, the screens on which it is selected. */
function listSelectedScreens({ items, copiesByScreen }: TopBar): Screen[][] {
  const rows = [...copiesByScreen.values()];
  const typicalAppearances = items.map(
    (item, index) =>
      findTypicalAppearance(rows.flatMap((row) => row[index]?.control ?? [])) ?? item.control,
  );
  const selectedIndexes = findSelectedIndexes(
    rows.map((row) => typicalAppearances.map((typical, index) => row[index]?.control ?? typical)),
  );
  return items.map((_item, index) =>
    [...copiesByScreen.keys()].filter((_screen, rowIndex) => selectedIndexes[rowIndex] === index),
  );
}

function findItemTarget(
  item: BarItem,
  selectedOn: Screen[],
  findTargets: TargetIndex,
): { target: Screen; isConfident: boolean } | null {
  const isPhone = isPhoneScreen(item.screen);
  // On a wide screen, an item is also selected on the screens of the menu that it unfolds.
  const mayBeMenu = !isPhone && selectedOn.length > 1;
  const matches = findTargets(item.text);
  const match =
    matches.find(({ score }) => score >= EXACT_SCORE) ??
    matches.find(({ screen }) => !mayBeMenu && selectedOn.includes(screen)) ??
    matches.find(
      ({ score, isComplete, differsInNumber }) =>
        selectedOn.length === 0 && score >= PARTIAL_SCORE && isComplete && !differsInNumber,
    );
  if (match) return { target: match.screen, isConfident: true };
  return selectedOn[0] ? { target: selectedOn[0], isConfident: isPhone } : null;
}

function listItemLinks(bar: TopBar, findTargets: TargetIndex): BarLink[] {
  const selectedScreens = listSelectedScreens(bar);
  return bar.items.flatMap((item, index) => {
    const decision = findItemTarget(item, selectedScreens[index] ?? [], findTargets);
    if (!decision) return [];
    const isBoxShared = bar.items.some(
      (other) => other !== item && containsPoint(item.control, getCenter(other)),
    );
    const labelHeight = (item.h * item.screen.height) / item.screen.width;
    const box = isBoxShared ? clampRect(inflateRect(item, labelHeight / 2, item.h)) : item.control;
    const key = createLabelKey(item.text);
    const { target, isConfident } = decision;
    return [...bar.copiesByScreen.keys()].map((screen) => {
      const { x, y, w, h } = transferRect(box, {
        source: item.screen,
        target: screen,
        anchor: "top",
      });
      return { x, y, w, h, screen, key, label: item.text, target, isConfident, shareKey: key };
    });
  });
}

/** One suggestion for each navigation bar or row of tabs near the top: its items as shared hotspots. */
export function suggestTopBars(
  screens: readonly ReadScreen[],
  findTargets: TargetIndex,
): Suggestion[] {
  return findTopBars(screens).flatMap((bar) =>
    [...groupBy(listItemLinks(bar, findTargets), (link) => link.isConfident)].map(
      ([isConfident, links]): Suggestion => ({
        id: `top-bar/${links[0].screen.id}/${links[0].key}`,
        kind: "top-bar",
        isConfident,
        links,
        bars: [],
      }),
    ),
  );
}
