import type { Edit } from "@taptrail/protocol/edits";
import { MAX_SOURCE_PATH_COUNT, type Screen } from "@taptrail/protocol/entities/screen";
import {
  formatFilePath,
  getMatchKey,
  getScreenName,
  getSectionName,
  removeDownloadSuffix,
  type FilePath,
} from "./file-names";
import type { ImportedImage, ImportMatch } from "./import-match";
import { getDirectoryKey, listSourcePaths, type MatchableProject } from "./name-candidates";

export interface ImportDestination {
  projectId: string;
  /** For the new screens whose files are in no directory. */
  sectionId: string | null;
}

interface PlanOptions extends ImportDestination {
  project: MatchableProject;
  generateId(): string;
}

function getPathKey({ directories, fileName }: FilePath): string {
  return [
    ...directories.slice(-1).map(getDirectoryKey),
    removeDownloadSuffix(getMatchKey(fileName)),
  ].join("/");
}

function isKnownPath(screen: Screen, image: ImportedImage): boolean {
  return listSourcePaths(screen).some((path) => getPathKey(path) === getPathKey(image));
}

/** Records the file of `image`. Past the limit the oldest paths go, except the very first. */
function getSourceFields(
  image: ImportedImage,
  screen?: Screen,
): Partial<Pick<Screen, "sourceName" | "sourcePaths">> {
  if (!image.hasOriginalName) return {};
  const paths = [...(screen ? listSourcePaths(screen) : []), image];
  const [firstPath = "", ...laterPaths] = new Set(paths.map(formatFilePath));
  return {
    sourceName: image.fileName,
    sourcePaths: [firstPath, ...laterPaths.slice(1 - MAX_SOURCE_PATH_COUNT)],
  };
}

/** The innermost directory, or "iOS / Cart" when `allDirectories` has two that are called Cart. */
function getDirectoryLabel(directories: string[], allDirectories: string[][]): string {
  const isAmbiguous = allDirectories.some(
    (other) => other.at(-1) === directories.at(-1) && other.at(-2) !== directories.at(-2),
  );
  return getSectionName(directories.slice(isAmbiguous ? -2 : -1).join(" / "));
}

/** The section called `name`, or else the renamed one that holds the screens of that directory. */
function findSectionId({ sections, screens }: MatchableProject, name: string): string | undefined {
  const hasName = (text = ""): boolean => getDirectoryKey(text) === getDirectoryKey(name);
  const sibling = screens.find((screen) =>
    listSourcePaths(screen).some(({ directories }) => hasName(directories.at(-1))),
  );
  return (
    sections.find((section) => hasName(section.name)) ??
    sections.find(({ id }) => id === sibling?.sectionId)
  )?.id;
}

/** The edits of one import. The screen rules and the server then move hotspots and bars. */
export function planImportEdits(matches: readonly ImportMatch[], options: PlanOptions): Edit[] {
  const { projectId, project, generateId } = options;
  const allDirectories = matches.map(({ image }) => image.directories);
  const sectionIdsByName = new Map<string, string>();
  const edits: Edit[] = [];

  function createSection(name: string): string {
    const id = generateId();
    edits.push({ op: "create", entity: "section", id, payload: { projectId, name } });
    return id;
  }

  function resolveSectionId({ directories }: ImportedImage): string | null {
    if (directories.length === 0) return options.sectionId;
    const name = getDirectoryLabel(directories, allDirectories);
    const id = sectionIdsByName.get(name) ?? findSectionId(project, name) ?? createSection(name);
    sectionIdsByName.set(name, id);
    return id;
  }

  for (const match of matches) {
    const { image } = match;
    const { imageKey, width, height } = image;
    if (match.status === "new") {
      const position = { projectId, sectionId: resolveSectionId(image) };
      const payload = {
        ...position,
        ...getSourceFields(image),
        imageKey,
        width,
        height,
        name: getScreenName(image.fileName),
      };
      // `imageKey` is a fresh UUID, so it also serves as the new screen's id.
      edits.push({ op: "create", entity: "screen", id: imageKey, payload });
    } else if (match.status === "changed") {
      const payload = { ...getSourceFields(image, match.screen), imageKey, width, height };
      edits.push({ op: "update", entity: "screen", id: match.screen.id, payload });
    } else if (image.hasOriginalName && !isKnownPath(match.screen, image)) {
      edits.push({
        op: "update",
        entity: "screen",
        id: match.screen.id,
        payload: getSourceFields(image, match.screen),
      });
    }
  }
  return edits;
}
