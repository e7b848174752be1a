import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { getScreenName } from "../images/file-names";
import { findEmphasizedItem } from "../suggestions/selected-item";
import { findLabel } from "./hotspot-labels";

/** What cameras, screenshot tools and design tools put before a number or a date. */
const GENERIC_WORD_PATTERN =
  /simulator screen ?shot.*|screen ?shot|clean ?shot|whatsapp|untitled|artboard|picture|capture|pasted|screen|image|photo|frame|group|copy|img|pxl|dsc|\b(at|am|pm)\b|^shot(?=[\W_]*\d)/gi;
const RANDOM_ID_PATTERN = /^[\da-f-]{16,}$/i;
const ANDROID_SCREENSHOT_PATTERN = /^screenshot_\d{4}/i;

/** True for a name that says nothing about its screen, such as "IMG_2041", "7" or "Untitled". */
export function isGenericName(name: string): boolean {
  if (RANDOM_ID_PATTERN.test(name) || ANDROID_SCREENSHOT_PATTERN.test(name)) return true;
  if (/\p{L}/u.test(name.replace(GENERIC_WORD_PATTERN, ""))) return false;
  // "Photo" and "Group" alone can be real names.
  return /\d|untitled|image|screen ?shot/i.test(name);
}

/** On a tab's first screen, a title of one word that is not the tab's label is usually the product's name. */
function findOwnName(reading: ScreenReading): string | null {
  const { title, icons, tabs } = reading;
  const selectedTab = findEmphasizedItem(tabs);
  const tabLabel = selectedTab && icons.length === 0 ? findLabel(reading, selectedTab) : null;
  return tabLabel !== null && !title?.includes(" ") ? tabLabel : title;
}

/**
 * The name that `screen` takes from its title or its selected tab. Null if it has a real name, or
 * one that a user gave.
 */
export function findTitleName(
  screen: Screen,
  reading: ScreenReading,
  screens: readonly Screen[],
): string | null {
  const { name, sourceName, recognizedName } = screen;
  const isImportedName = !sourceName || name === getScreenName(sourceName);
  if (recognizedName !== null || !isImportedName || !isGenericName(name)) return null;
  const ownName = findOwnName(reading);
  if (ownName === null) return null;
  const usedNames = new Set(screens.map((other) => other.name));
  // A tab stays selected on the screens that it leads to, and names only the first.
  if (usedNames.has(ownName) && ownName !== reading.title) return null;
  let candidate = ownName;
  for (let number = 2; usedNames.has(candidate); number++) candidate = `${ownName} ${number}`;
  return candidate;
}
