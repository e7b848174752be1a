import { randomUUID } from "node:crypto";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { parseFilePath } from "@taptrail/core/images/file-names";
import { planImportEdits } from "@taptrail/core/images/import-plan";
import { matchImages } from "@taptrail/core/images/match-images";
import { commitToDocument, createProjectDocument } from "./edits";

/** Files with the same `picture` resemble each other. */
export function createFile(path: string, fields = {}) {
  const imageKey = randomUUID();
  return {
    ...parseFilePath(path),
    width: 390,
    height: 844,
    hasOriginalName: true,
    imageKey,
    imageHash: imageKey,
    picture: imageKey,
    ...fields,
  };
}

/** A project in memory, with the matching and the edits of an import but no pixels. */
export function createImportProject() {
  let document = createProjectDocument();
  const filesByKey = new Map();
  const comparer = {
    measureSimilarity: async (file, screen) =>
      file.picture === filesByKey.get(screen.imageKey)?.picture ? 0.9 : 0.2,
    selectLikelyScreens: async (_file, screens) => screens,
  };

  function getView() {
    const view = selectProjectView(document);
    const screens = view.screens.map((screen) => ({
      ...screen,
      imageHash: filesByKey.get(screen.imageKey)?.imageHash,
    }));
    return { ...view, screens };
  }

  function applyEdits(edits) {
    document = commitToDocument(document, edits);
  }

  function applyMatches(matches, sectionId = null) {
    for (const { image } of matches) filesByKey.set(image.imageKey, image);
    const edits = planImportEdits(matches, {
      projectId: document.scope.id,
      sectionId,
      project: getView(),
      generateId: randomUUID,
    });
    applyEdits(edits);
    return edits;
  }

  const matchFiles = (files, sectionId = null) =>
    matchImages(
      files.map((file) => (typeof file === "string" ? createFile(file) : file)),
      { project: getView(), sectionId, comparer },
    );

  /** "Section: Screen". */
  const getLabel = ({ name, sectionId }) =>
    [document.tables.section.get(sectionId)?.name, name].filter(Boolean).join(": ");

  return {
    id: document.scope.id,
    getView,
    applyEdits,
    applyMatches,
    matchFiles,
    importFiles: async (files, sectionId?) =>
      applyMatches(await matchFiles(files, sectionId), sectionId),
    listScreens: () => getView().screens.map(getLabel),
    listTargets: async (files, sectionId?) =>
      (await matchFiles(files, sectionId)).map((match) =>
        match.screen ? getLabel(match.screen) : "new",
      ),
  };
}
