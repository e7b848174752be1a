import { LIMITS } from "@taptrail/protocol/limits";

const EXTENSION_PATTERN = /\.(png|jpe?g|jfif)$/i;
const SCALE_SUFFIX_PATTERN = /@\d+(\.\d+)?x$/i;

const naturalCollator = new Intl.Collator("en", { numeric: true });

function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join("");
}

/** macOS decomposes accents in file names, so names are composed before any comparison. */
function getBaseName(fileName: string): string {
  const stem = fileName.normalize("NFC").trim().replace(EXTENSION_PATTERN, "");
  return stem.replace(SCALE_SUFFIX_PATTERN, "").trim();
}

/** `fileName` as a value that `Screen.sourceName` accepts. */
export function getSourceName(fileName: string): string {
  return truncateText(fileName.replace(/[\p{Cc}\p{Cs}]/gu, ""), LIMITS.fileNameLength);
}

/** "Sign in@3x.png" gives "Sign in". */
export function getScreenName(fileName: string): string {
  const name = truncateText(getBaseName(getSourceName(fileName)), LIMITS.nameLength);
  return name || "Untitled";
}

/** Equal for two exports of one screen: ignores case, the extension and a scale such as `@2x`. */
export function getMatchKey(fileName: string): string {
  return getBaseName(getSourceName(fileName)).toLowerCase();
}

/** Natural order: "2.png" precedes "10.png", and "Cart.png" precedes "Cart empty.png". */
export function compareFileNames(first: string, second: string): number {
  return naturalCollator.compare(getBaseName(first), getBaseName(second));
}
