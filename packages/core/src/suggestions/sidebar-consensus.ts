import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Phrase } from "@taptrail/protocol/screen-reading";
import { transferRect } from "../geometry/anchor";
import { getPosition } from "./positions";
import { isInSidebar } from "./sidebars";
import type { ReadScreen } from "./suggestion";

/** Positions are compared in this many steps per image width. */
const POSITION_STEP_COUNT = 150;

interface SidebarItem {
  screen: Screen;
  phrase: Phrase;
}

function listSidebarPhrases({ screen, reading }: ReadScreen): Phrase[] {
  return reading.phrases.filter((phrase) => isInSidebar(screen, phrase));
}

/** Equal for one label at one indent. A menu's heading and one of its items may have the same label. */
function getIndentKey({ text, x }: Phrase): string {
  return `${text.toLowerCase()}/${Math.round(x * POSITION_STEP_COUNT)}`;
}

/** Equal for the space between the same two rows. Above the first row, `upper` is undefined. */
function getGapKey(screen: Screen, upper: Phrase | undefined, lower: Phrase): string {
  const getRowKey = (phrase: Phrase): string =>
    `${phrase.text.toLowerCase()}/${Math.round(getPosition(screen, phrase).y * POSITION_STEP_COUNT)}`;
  return `${upper ? getRowKey(upper) : ""}/${getRowKey(lower)}`;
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

/** Adds the sidebar rows that were not recognised, from screens that have them between the same rows. */
export function addMissingSidebarRows(screens: readonly ReadScreen[]): ReadScreen[] {
  const itemsByGap = new Map<string, SidebarItem>();
  for (const source of screens) {
    const { screen } = source;
    const phrases = listSidebarPhrases(source);
    for (const [index, phrase] of phrases.entries()) {
      const lower = phrases[index + 1];
      if (lower) itemsByGap.set(getGapKey(screen, phrases[index - 1], lower), { screen, phrase });
    }
  }
  return screens.map((source) => {
    const missingPhrases = listSidebarPhrases(source).flatMap((lower, index, phrases) => {
      const item = itemsByGap.get(getGapKey(source.screen, phrases[index - 1], lower));
      return item ? transferPhrase(item, source.screen) : [];
    });
    return replacePhrases(source, [...source.reading.phrases, ...missingPhrases]);
  });
}
