import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { selectProjectView } from "../documents/project-view";
import { captureReplacedImage, planImageRollback } from "./replaced-image";

function createProjectWithScreen(hotspotFields = []) {
  const emptyDocument = createProjectDocument();
  const screenEdit = buildScreen(emptyDocument.scope.id, { headerPx: 81, footerPx: 61 });
  const hotspotEdits = hotspotFields.map((fields) => buildHotspot(screenEdit.id, fields));
  const document = commitToDocument(emptyDocument, [screenEdit, ...hotspotEdits]);
  const view = selectProjectView(document);
  return { document, view, screen: view.screens[0] };
}

function listContent({ tables }) {
  const rows = [...tables.screen.values(), ...tables.hotspot.values()];
  return rows.map(({ version: _version, ...fields }) => fields);
}

test("a refused image deletes its new screen", () => {
  const { view, screen } = createProjectWithScreen();
  expect(planImageRollback(view, screen.imageKey)).toEqual([
    { op: "delete", entity: "screen", id: screen.id },
  ]);
});

test("a refused image keeps a new screen that has gained a hotspot", () => {
  const { view, screen } = createProjectWithScreen([{}]);
  expect(planImageRollback(view, screen.imageKey)).toEqual([]);
});

test("a refused replacement restores the screen exactly, although it had clamped a hotspot", () => {
  const { document, view, screen } = createProjectWithScreen([{ y: 0.7 }]);
  const replacedImage = captureReplacedImage(view, screen);
  const imageKey = randomUUID();
  const replacedDocument = commitToDocument(document, [
    buildUpdate("screen", screen.id, { imageKey, width: 260, height: 90 }),
  ]);

  const edits = planImageRollback(selectProjectView(replacedDocument), imageKey, replacedImage);

  expect(listContent(commitToDocument(replacedDocument, edits))).toEqual(listContent(document));
});

test("a refused replacement leaves a screen that has another image by now", () => {
  const { view, screen } = createProjectWithScreen();
  expect(planImageRollback(view, randomUUID(), captureReplacedImage(view, screen))).toEqual([]);
});
