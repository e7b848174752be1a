import type { Screen } from "@taptrail/protocol/entities/screen";
import type { Size } from "../geometry/rect";
import type { FilePath } from "./file-names";

export interface ImportedImage extends Size, FilePath {
  /** False when the source gave no name, as for a pasted picture. Its name matches no screen. */
  hasOriginalName: boolean;
  imageKey: string;
  imageHash: string;
}

/** `order` means that several screens have the name, and their images did not tell them apart. */
export type MatchBasis = "name" | "image" | "order" | "user";

export type ImportMatch<Image extends ImportedImage = ImportedImage> =
  | {
      status: "new";
      image: Image;
      /** A screen that it may be a renamed export of. */ suggestion?: Screen;
    }
  | { status: "changed" | "unchanged"; image: Image; screen: Screen; basis: MatchBasis };

export function createMatch<Image extends ImportedImage>(
  image: Image,
  screen: Screen,
  basis: MatchBasis,
): ImportMatch<Image> {
  return {
    status: screen.imageHash === image.imageHash ? "unchanged" : "changed",
    image,
    screen,
    basis,
  };
}

/** Matches `image` to `screen`. A screen takes one file, so the one that had it becomes new. */
export function reassignScreen<Image extends ImportedImage>(
  matches: readonly ImportMatch<Image>[],
  image: Image,
  screen: Screen,
): ImportMatch<Image>[] {
  return matches.map((match) => {
    if (match.image === image) return createMatch(image, screen, "user");
    const previousScreen = match.status === "new" ? match.suggestion : match.screen;
    return previousScreen?.id === screen.id ? { status: "new", image: match.image } : match;
  });
}

const MATCH_STATUSES = ["changed", "unchanged", "new"] as const;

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
