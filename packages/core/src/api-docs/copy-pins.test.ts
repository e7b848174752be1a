import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  buildCreate,
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { createEmptyDocument } from "../documents/document";
import { selectProjectView } from "../documents/project-view";
import { buildPasteEdits, copyScreens } from "../screens/duplicate";
import { buildProjectCopyEdits } from "../screens/duplicate-project";
import { listUsages } from "./pins";

/** A hotspot that was pinned on screen A, and then shared on B and C. */
function createFixture() {
  const empty = createProjectDocument();
  const projectId = empty.scope.id;
  const sharedId = randomUUID();
  const screens = ["A", "B", "C"].map((name) => buildScreen(projectId, { name }));
  const hotspots = screens.map(({ id }) => buildHotspot(id, { sharedId }));
  const endpoint = buildCreate("endpoint", { projectId, method: "GET", path: "/pots" });
  const pin = buildCreate("pin", {
    endpointId: endpoint.id,
    screenId: screens[0].id,
    hotspotId: hotspots[0].id,
  });
  return { document: commitToDocument(empty, [...screens, ...hotspots, endpoint, pin]), hotspots };
}

function describeUsages(document) {
  const [endpointId] = document.tables.endpoint.keys();
  return listUsages(selectProjectView(document), endpointId).flatMap(({ screen, targets }) =>
    targets.map(({ hotspot }) => `${screen.name} ${hotspot ? "hotspot" : "screen"}`),
  );
}

test.each([0, 1])("detaching row %i of a shared hotspot keeps the pin on every screen", (index) => {
  const { document, hotspots } = createFixture();

  const detached = commitToDocument(document, [
    buildUpdate("hotspot", hotspots[index].id, { sharedId: null }),
  ]);

  expect(describeUsages(detached)).toEqual(["A hotspot", "B hotspot", "C hotspot"]);
});

test("a project's copy has no pin for a deleted hotspot", () => {
  const { document, hotspots } = createFixture();
  const view = selectProjectView(
    commitToDocument(document, [{ op: "delete", entity: "hotspot", id: hotspots[0].id }]),
  );
  const id = randomUUID();

  const copy = commitToDocument(
    createEmptyDocument({ kind: "project", id }),
    buildProjectCopyEdits(view, { id, name: "Copy" }, randomUUID),
  );

  expect(describeUsages(copy)).toEqual(["B hotspot", "C hotspot"]);
});

test("a duplicated screen has the pins of the screen and of its hotspots", () => {
  const fixture = createFixture();
  const [{ endpointId, screenId, hotspotId }] = fixture.document.tables.pin.values();
  const document = commitToDocument(fixture.document, [
    buildUpdate("hotspot", hotspotId, { sharedId: null }),
    buildCreate("pin", { endpointId, screenId }),
  ]);
  const view = selectProjectView(document);

  const edits = buildPasteEdits(
    view,
    copyScreens(view, [view.screens[0]]),
    { sectionId: null },
    randomUUID,
  );

  expect(describeUsages(commitToDocument(document, edits)).slice(4)).toEqual([
    "A copy screen",
    "A copy hotspot",
  ]);
});
