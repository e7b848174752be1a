import { expect, test } from "vitest";
import { createEditorProject, createScene } from "../../../../../test/support/editor-scene";
import { IDLE } from "../gestures/gesture";
import { buildUpdateEdits } from "../hotspot-edits";
import { getMarkKindsById } from "./mark-kind";
import { buildOverlayShapes, findFold } from "./shapes";

function listShapes(project, overrides = {}) {
  const scene = createScene(project, overrides);
  const markKindsById = getMarkKindsById(project.view, scene.hotspots);
  return Object.keys(buildOverlayShapes(scene, markKindsById, IDLE, null));
}

test("a hotspot turns red when its target is deleted", () => {
  const project = createEditorProject([[20, 20, 100, 40]], [{}, {}]);
  const targetId = project.view.screens[1].id;
  project.applyEdits(buildUpdateEdits(project.listHotspots(), { targetId }));
  expect(listShapes(project)).toEqual(["idle-hotspot"]);

  project.applyEdits([{ op: "delete", entity: "screen", id: targetId }]);

  expect(listShapes(project)).toEqual(["idle-unlinked"]);
});

test("50 hotspots take no more shapes than one", () => {
  const boxes = Array.from({ length: 50 }, (_, index) => [20, index * 15, 100, 10]);
  expect(listShapes(createEditorProject(boxes))).toHaveLength(1);
});

test.each([
  [false, true],
  [true, false],
])("with isReadOnly %s, resize handles are drawn: %s", (isReadOnly, hasHandles) => {
  const project = createEditorProject([[20, 20, 100, 40]]);
  const shapes = listShapes(project, { selection: project.listHotspots(), isReadOnly });
  expect(shapes.includes("handles-unlinked")).toBe(hasHandles);
});

test.each([
  [800, null],
  [2000, 0.4],
])("a screen %i high has its fold at %s", (height, fold) => {
  expect(findFold(createScene(createEditorProject([], [{ height }])).layout)).toBe(fold);
});
