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
import { planRestore } from "../versions/plan-restore";
import { buildPasteEdits, copyScreens } from "./duplicate";

const MENU_FIELDS = {
  trigger: "hover",
  isOverlay: true,
  overlayKind: "menu",
  overlayOffsetX: 0.25,
  keepInView: true,
};

const emptyDocument = createProjectDocument();
const [off, on] = ["Off", "On"].map((name) => buildScreen(emptyDocument.scope.id, { name }));
const menu = buildHotspot(off.id, { ...MENU_FIELDS, targetId: on.id });
const toggle = buildHotspot(off.id, { y: 0.5, targetType: "toggle", targetId: on.id });
const document = commitToDocument(emptyDocument, [off, on, menu, toggle]);
const view = selectProjectView(document);

test("copied screens keep their interactions, which lead to the copies", () => {
  const edits = buildPasteEdits(
    view,
    copyScreens(view, view.screens),
    { sectionId: null },
    randomUUID,
  );
  const { screens, hotspotsByScreenId } = selectProjectView(commitToDocument(document, edits));
  const [offCopy, onCopy] = screens.slice(2);
  expect(hotspotsByScreenId.get(offCopy.id)).toMatchObject([
    { ...MENU_FIELDS, targetId: onCopy.id },
    { targetType: "toggle", targetId: onCopy.id },
  ]);
});

test("a restored version has its interactions", () => {
  const changed = commitToDocument(document, [
    buildUpdate("hotspot", menu.id, {
      trigger: "tap",
      overlayKind: "sheet",
      overlayOffsetX: 0,
      keepInView: false,
    }),
    buildUpdate("hotspot", toggle.id, { targetType: "back" }),
  ]);
  const edits = planRestore(selectProjectView(changed), {
    versionId: randomUUID(),
    snapshot: view,
  });
  const { hotspotsByScreenId } = selectProjectView(commitToDocument(changed, edits));
  expect(hotspotsByScreenId.get(off.id)).toMatchObject([menu.payload, toggle.payload]);
});
