import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase } from "@taptrail/protocol/screen-reading";
import { transferRect } from "../geometry/anchor";
import { getPosition, getPositionStep, isInSidebar } from "./positions";
import { listSidebarRows } from "./sidebar-rows";
import type { ReadScreen } from "./suggestion";

/** In fractions of the image's width. */
const ROW_TOLERANCE = 0.006;
const MIN_ROW_DISTANCE = 0.014;
const MIN_COMMON_ROW_COUNT = 2;

interface SidebarItem {
  screen: Screen;
  phrase: Phrase;
  /** Of the centre, in fractions of the image's width. */
  y: number;
}

/** The rows of the sidebars that are the same, each with every label that was recognised for it. */
interface SidebarLayout {
  rows: (SidebarItem & { labels: Set<string>; screenCount: number })[];
  screenCount: number;
}

function listSidebarPhrases({ screen, reading }: ReadScreen): Phrase[] {
  return reading.phrases.filter((phrase) => isInSidebar(screen, phrase));
}

/** Equal for one label at one indent. A menu's heading and one of its items may have the same label. */
function getIndentKey({ text, x }: Phrase): string {
  return `${text.toLowerCase()}/${getPositionStep(x)}`;
}

function transferPhrase({ screen, phrase }: SidebarItem, target: Screen): Phrase {
  const options = { source: screen, target, anchor: "top" } as const;
  const control = phrase.control && { ...phrase.control, ...transferRect(phrase.control, options) };
  return { ...phrase, ...transferRect(phrase, options), control };
}

function replacePhrases({ screen, reading }: ReadScreen, phrases: Phrase[]): ReadScreen {
  return { screen, reading: { ...reading, phrases } };
}

/** Makes a sidebar row a menu's heading on every screen if its chevron was found on one. */
export function propagateMenuHeadings(screens: readonly ReadScreen[]): ReadScreen[] {
  const headings = screens.flatMap(listSidebarPhrases).filter(({ control }) => control === null);
  const headingKeys = new Set(headings.map(getIndentKey));
  return screens.map((source) =>
    replacePhrases(
      source,
      source.reading.phrases.map((phrase) =>
        isInSidebar(source.screen, phrase) && headingKeys.has(getIndentKey(phrase))
          ? { ...phrase, control: null }
          : phrase,
      ),
    ),
  );
}

function isAtSameHeight(first: SidebarItem, second: SidebarItem): boolean {
  return Math.abs(first.y - second.y) <= ROW_TOLERANCE;
}

/** True for two different rows that one sidebar has no room for. A misread label still ends where it should. */
function areInConflict(first: SidebarItem, second: SidebarItem): boolean {
  const endOffset = first.phrase.x + first.phrase.w - second.phrase.x - second.phrase.w;
  const isSameRow = isAtSameHeight(first, second) && Math.abs(endOffset) <= ROW_TOLERANCE / 2;
  return !isSameRow && Math.abs(first.y - second.y) < MIN_ROW_DISTANCE;
}

/** True when `items` repeat rows of `layout`, and an unfolded menu has moved none of them. */
function fitsLayout(items: readonly SidebarItem[], { rows }: SidebarLayout): boolean {
  let matchCount = 0;
  for (const item of items) {
    const copies = rows.filter((row) => row.labels.has(item.phrase.text));
    if (copies.some((row) => isAtSameHeight(row, item))) matchCount += 1;
    else if (copies.length > 0 || rows.some((row) => areInConflict(row, item))) return false;
  }
  return matchCount >= Math.max(MIN_COMMON_ROW_COUNT, items.length / 3);
}

function addToLayout(layout: SidebarLayout, items: readonly SidebarItem[]): void {
  layout.screenCount += 1;
  for (const item of items) {
    const row = layout.rows.find((other) => isAtSameHeight(other, item));
    if (row) {
      row.labels.add(item.phrase.text);
      row.screenCount += 1;
    } else layout.rows.push({ ...item, labels: new Set([item.phrase.text]), screenCount: 1 });
  }
}

/** Adds the sidebar rows that were not recognised, from the screens whose sidebar has the same layout. */
export function addMissingSidebarRows(screens: readonly ReadScreen[]): ReadScreen[] {
  const layouts: SidebarLayout[] = [];
  const sidebars = screens.map((source) => {
    const { screen } = source;
    const items = listSidebarRows(source).map((phrase) => ({
      screen,
      phrase,
      y: getPosition(screen, phrase).y,
    }));
    const layout = layouts.find((other) => fitsLayout(items, other)) ?? {
      rows: [],
      screenCount: 0,
    };
    if (layout.screenCount === 0 && items.length >= MIN_COMMON_ROW_COUNT) layouts.push(layout);
    addToLayout(layout, items);
    return { source, items, layout };
  });
  return sidebars.map(({ source, items, layout }) => {
    const lastRowY = items.at(-1)?.y ?? 0;
    const missingPhrases = layout.rows
      .filter((row) => !items.some((item) => isAtSameHeight(item, row)))
      // Below the last row, those that few screens have are the items of an unfolded menu.
      .filter((row) => row.y < lastRowY || row.screenCount > layout.screenCount / 2)
      .map((row) => transferPhrase(row, source.screen));
    return replacePhrases(source, [...source.reading.phrases, ...missingPhrases]);
  });
}
