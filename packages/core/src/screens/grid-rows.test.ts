import { expect, test } from "vitest";
import { createOutlineProject } from "../../../../test/support/outline";
import { findVerticalNeighbour, layOutGridRows } from "./grid-rows";

const OPTIONS = { columnCount: 2, rowHeights: { header: 10, screens: 100, empty: 50 } };

const project = createOutlineProject({
  A: { section: "First" },
  B: { section: "First" },
  C: { section: "First" },
  D: { section: "Second" },
});

function listRows({ view }, collapsedKeys = []) {
  return layOutGridRows(view.screenGroups, new Set(collapsedKeys), OPTIONS).map(
    ({ kind, screens, top }) => `${top} ${screens.map(({ name }) => name).join("") || kind}`,
  );
}

test("each section starts a new row below its header", () => {
  expect(listRows(project)).toEqual(["0 header", "10 AB", "110 C", "210 header", "220 D"]);
});

test("a collapsed section keeps only its header", () => {
  expect(listRows(project, [project.ids.First])).toEqual(["0 header", "10 header", "20 D"]);
});

test("a section with no screens gets an empty row", () => {
  const editedProject = project.applyEdits([{ op: "delete", entity: "screen", id: project.ids.D }]);

  expect(listRows(editedProject).at(-1)).toBe("220 empty");
});

test("a project without sections has no header and cannot be collapsed", () => {
  expect(listRows(createOutlineProject({ A: {} }), ["no-section"])).toEqual(["0 A"]);
});

test("moving down to a shorter row reaches its last screen", () => {
  const rows = layOutGridRows(project.view.screenGroups, new Set(), OPTIONS);

  expect(findVerticalNeighbour(rows, project.getScreens("B")[0], 1)?.name).toBe("C");
});
