import { MAX_SOURCE_PATH_LENGTH } from "@taptrail/protocol/entities/screen";
import { LIMITS } from "@taptrail/protocol/limits";

const EXTENSION_PATTERN = /\.(png|jpe?g|jfif)$/i;
/** A browser adds " (1)" to a second download, after the scale. */
const DOWNLOAD_SUFFIX_PATTERN = / ?\(\d+\)$/;
const SCALE_SUFFIX_PATTERN = / ?@\d+(\.\d+)?x(?=( ?\(\d+\))?$)/i;
/** Some design tools write each scale to a directory such as "2x". */
const SCALE_DIRECTORY_PATTERN = /^@?\d(\.\d+)?x$/i;
const MAX_DIRECTORY_COUNT = Math.floor(
  (MAX_SOURCE_PATH_LENGTH - LIMITS.fileNameLength) / (LIMITS.nameLength + 1),
);

const naturalCollator = new Intl.Collator("en", { numeric: true });

export interface FilePath {
  /** Outermost first. */
  directories: string[];
  fileName: string;
}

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

/** `text` as a value that `Section.name` accepts, unless it is empty. */
export function getSectionName(text: string): string {
  return truncateText(getSourceName(text).normalize("NFC"), LIMITS.nameLength).trim();
}

export function parseFilePath(path: string): FilePath {
  const segments = path.split("/");
  const directories = segments
    .slice(0, -1)
    .map(getSectionName)
    .filter((name) => name !== "" && !SCALE_DIRECTORY_PATTERN.test(name));
  return {
    directories: directories.slice(-MAX_DIRECTORY_COUNT),
    fileName: getSourceName(segments.at(-1) ?? ""),
  };
}

export function formatFilePath({ directories, fileName }: FilePath): string {
  return [...directories, fileName].join("/");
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

export function removeDownloadSuffix(matchKey: string): string {
  return matchKey.replace(DOWNLOAD_SUFFIX_PATTERN, "");
}

/** Natural order: "2.png" precedes "10.png", and "Cart.png" precedes "Cart empty.png". */
export function compareFileNames(first: string, second: string): number {
  return naturalCollator.compare(getBaseName(first), getBaseName(second));
}

export function compareFilePaths(first: FilePath, second: FilePath): number {
  return (
    naturalCollator.compare(first.directories.join("/"), second.directories.join("/")) ||
    compareFileNames(first.fileName, second.fileName)
  );
}
