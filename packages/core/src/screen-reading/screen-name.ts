import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ScreenReading } from "@taptrail/protocol/screen-reading";
import { getScreenName } from "../images/file-names";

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

/** The name that `screen` takes from its title. Null if it has a real name, or one that a user gave. */
export function findTitleName(
  screen: Screen,
  { title }: ScreenReading,
  screens: readonly Screen[],
): string | null {
  const { name, sourceName, recognizedName } = screen;
  const isImportedName = !sourceName || name === getScreenName(sourceName);
  if (title === null || recognizedName !== null || !isImportedName || !isGenericName(name))
    return null;
  const usedNames = new Set(screens.map((other) => other.name));
  let candidate = title;
  for (let number = 2; usedNames.has(candidate); number++) candidate = `${title} ${number}`;
  return candidate;
}
