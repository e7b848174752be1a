import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { getMatchKey, parseFilePath, removeDownloadSuffix, type FilePath } from "./file-names";
import type { ImportedImage } from "./import-match";

export type MatchableProject = Pick<ProjectView, "screens" | "sections">;

/** A screen that has the name of a file. */
export interface NameCandidate<Image> {
  image: Image;
  screen: Screen;
  /** False when the names are equal only without the file's " (1)". */
  isExactName: boolean;
  /** How many innermost directories are equal: 0 when either has none, and -1 when they differ. */
  directoryAffinity: number;
}

/** The files that `screen` came from, oldest first. With none, its own name stands in. */
export function listSourcePaths({ sourcePaths, sourceName, name }: Screen): FilePath[] {
  const paths = sourcePaths.map(parseFilePath);
  const fileName = sourceName ?? paths.at(-1)?.fileName ?? name;
  return paths.some((path) => path.fileName === fileName)
    ? paths
    : [...paths, { directories: [], fileName }];
}

export function getDirectoryKey(name: string): string {
  return removeDownloadSuffix(getMatchKey(name));
}

function getDirectoryAffinity(first: string[], second: string[]): number {
  if (first.length === 0 || second.length === 0) return 0;
  const [firstKeys = [], secondKeys = []] = [first, second].map((names) =>
    names.map(getDirectoryKey).reverse(),
  );
  const mismatchIndex = firstKeys.findIndex((key, index) => key !== secondKeys[index]);
  if (mismatchIndex === 0) return -1;
  return mismatchIndex === -1 ? firstKeys.length : mismatchIndex;
}

/** Pairs each image with the screens of its name. `sectionId` stands in for a missing directory. */
export function listNameCandidates<Image extends ImportedImage>(
  images: readonly Image[],
  project: MatchableProject,
  sectionId: string | null,
): NameCandidate<Image>[] {
  const getSectionPath = (id: string | null): string[] =>
    project.sections.filter((section) => section.id === id).map(({ name }) => name);
  const sourcesByKey = new Map<string, { screen: Screen; locations: string[][] }[]>();
  for (const screen of project.screens) {
    const paths = listSourcePaths(screen);
    const locations = [
      ...paths.map((path) => path.directories),
      getSectionPath(screen.sectionId),
    ].filter((location) => location.length > 0);
    for (const key of new Set(paths.map(({ fileName }) => getMatchKey(fileName))))
      sourcesByKey.set(key, [...(sourcesByKey.get(key) ?? []), { screen, locations }]);
  }

  return images
    .filter((image) => image.hasOriginalName)
    .flatMap((image) => {
      const exactKey = getMatchKey(image.fileName);
      const directories =
        image.directories.length > 0 ? image.directories : getSectionPath(sectionId);
      return [...new Set([exactKey, removeDownloadSuffix(exactKey)])].flatMap((key) =>
        (sourcesByKey.get(key) ?? []).map(({ screen, locations }) => {
          const affinities = locations.map((location) =>
            getDirectoryAffinity(directories, location),
          );
          const directoryAffinity = affinities.length > 0 ? Math.max(...affinities) : 0;
          return { image, screen, isExactName: key === exactKey, directoryAffinity };
        }),
      );
    });
}
