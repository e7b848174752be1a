import { expect, test } from "vitest";
import { createEditorProject, createScene } from "../../../../../test/support/editor-scene";
import { MARK_COLORS } from "../../brand/mark-colors";
import { IDLE } from "../gestures/gesture";
import { buildUpdateEdits } from "../hotspot-edits";
import { getFoldTop, listOverlayShapes } from "./shapes";

function listShapes(project, overrides = {}) {
  return listOverlayShapes(project.view, createScene(project, overrides), IDLE, null);
}

test("a hotspot turns red when its target is deleted", () => {
  const project = createEditorProject([[20, 20, 100, 40]], [{}, {}]);
  const targetId = project.view.screens[1].id;
  project.applyEdits(buildUpdateEdits(project.listHotspots(), { targetId }));
  expect(listShapes(project).at(-1)!.color).toBe(MARK_COLORS.hotspot);

  project.applyEdits([{ op: "delete", entity: "screen", id: targetId }]);

  expect(listShapes(project).at(-1)!.color).toBe(MARK_COLORS.unlinked);
});

test("50 hotspots take no more shapes than one", () => {
  const boxes = Array.from({ length: 50 }, (_, index) => [20, index * 15, 100, 10]);
  expect(listShapes(createEditorProject(boxes))).toHaveLength(3);
});

test.each([
  [false, true],
  [true, false],
])("with isReadOnly %s, resize handles are drawn: %s", (isReadOnly, hasHandles) => {
  const project = createEditorProject([[20, 20, 100, 40]]);
  const shapes = listShapes(project, { selection: project.listHotspots(), isReadOnly });
  expect(shapes.some(({ key }) => key === "handles-fill")).toBe(hasHandles);
});

test.each([
  [800, null],
  [2000, 800],
])("a screen %i high has its fold at %s", (height, foldTop) => {
  expect(getFoldTop(createScene(createEditorProject([], [{ height }])))).toBe(foldTop);
});
