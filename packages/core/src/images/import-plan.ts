import type { Edit } from "@taptrail/protocol/edits";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Size } from "../geometry/rect";
import { getMatchKey, getScreenName, getSourceName } from "./file-names";

export interface ImportedImage extends Size {
  fileName: string;
  /** False when the source gave no name, as for a pasted picture. Such a file matches no screen. */
  hasOriginalName: boolean;
  imageKey: string;
  imageHash: string;
}

export type ImportMatch<Image extends ImportedImage = ImportedImage> =
  | { status: "new"; image: Image }
  | { status: "changed" | "unchanged"; image: Image; screen: Screen };

function groupScreensByMatchKey(screens: readonly Screen[]): Map<string, Screen[]> {
  const groups = new Map<string, Screen[]>();
  for (const screen of screens) {
    const matchKey = getMatchKey(screen.sourceName ?? screen.name);
    groups.set(matchKey, [...(groups.get(matchKey) ?? []), screen]);
  }
  return groups;
}

/** Among files and screens of one name, the closest pairs are made first. */
const PAIRING_RULES: ((image: ImportedImage, screen: Screen) => boolean)[] = [
  (image, screen) => image.imageHash === screen.imageHash,
  (image, screen) => getSourceName(image.fileName) === screen.sourceName,
  () => true,
];

/** Pairs each image with at most one screen that was imported from a file of the same name. */
export function matchImages<Image extends ImportedImage>(
  images: readonly Image[],
  screens: readonly Screen[],
): ImportMatch<Image>[] {
  const unmatchedScreens = groupScreensByMatchKey(screens);
  const screensByImage = new Map<Image, Screen>();
  for (const isPair of PAIRING_RULES) {
    for (const image of images) {
      if (!image.hasOriginalName || screensByImage.has(image)) continue;
      const candidates = unmatchedScreens.get(getMatchKey(image.fileName)) ?? [];
      const screen = candidates.find((candidate) => isPair(image, candidate));
      if (!screen) continue;
      screensByImage.set(image, screen);
      candidates.splice(candidates.indexOf(screen), 1);
    }
  }
  return images.map((image) => {
    const screen = screensByImage.get(image);
    if (!screen) return { status: "new", image };
    return {
      status: screen.imageHash === image.imageHash ? "unchanged" : "changed",
      image,
      screen,
    };
  });
}

export const MATCH_STATUSES = ["changed", "unchanged", "new"] as const;

export function countMatches(
  matches: readonly ImportMatch[],
): Record<ImportMatch["status"], number> {
  const counts = { changed: 0, unchanged: 0, new: 0 };
  for (const { status } of matches) counts[status] += 1;
  return counts;
}

/** "31 changed, 7 unchanged, 2 new". */
export function summarizeMatches(matches: readonly ImportMatch[]): string {
  const counts = countMatches(matches);
  return MATCH_STATUSES.filter((status) => counts[status] > 0)
    .map((status) => `${counts[status]} ${status}`)
    .join(", ");
}

export interface ImportDestination {
  projectId: string;
  sectionId: string | null;
}

/** The edits of one import. The screen rules re-anchor hotspots and bars when a size changes. */
export function planImportEdits(
  matches: readonly ImportMatch[],
  destination: ImportDestination,
): Edit[] {
  return matches.flatMap((match): Edit[] => {
    if (match.status === "unchanged") return [];
    const { imageKey, width, height, fileName, hasOriginalName } = match.image;
    const fields = {
      imageKey,
      width,
      height,
      ...(hasOriginalName && { sourceName: getSourceName(fileName) }),
    };
    if (match.status === "changed")
      return [{ op: "update", entity: "screen", id: match.screen.id, payload: fields }];
    // `imageKey` is a fresh UUID, so it also serves as the new screen's id.
    const payload = { ...fields, ...destination, name: getScreenName(fileName) };
    return [{ op: "create", entity: "screen", id: imageKey, payload }];
  });
}
