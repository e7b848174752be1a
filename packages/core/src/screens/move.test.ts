import { expect, test } from "vitest";
import { createOutlineProject } from "../../../../test/support/outline";
import { buildMoveEdits, buildStepEdits } from "./move";
import { findDropDestination, listReorderItems } from "./reorder-items";

const project = createOutlineProject({
  A: { section: "First" },
  B: { section: "First" },
  C: { section: "First" },
  D: { section: "Second" },
  E: {},
});
const { view, ids } = project;

/** Sections are separated by a bar, and the screens in no section come last. */
function formatOrder(edits) {
  return project
    .applyEdits(edits)
    .listGroups()
    .map((names) => names.join(""))
    .join("|");
}

function buildMove(names: string, section: string, before?: string) {
  const destination = { sectionId: ids[section] ?? null, beforeId: ids[before] ?? null };
  return buildMoveEdits(view, project.getScreens(...names), destination);
}

test.each([
  ["C", "First", "A", "CAB|D|E"],
  ["A", "First", undefined, "BCA|D|E"],
  ["AC", "Second", "D", "B|ACD|E"],
  ["BE", "First", "B", "ABEC|D|"],
  ["AD", "none", undefined, "BC||EAD"],
])("moving %s to section %s before %s gives %s", (names, section, before, expectedOrder) => {
  expect(formatOrder(buildMove(names, section, before))).toBe(expectedOrder);
});

test.each(["B", "C"])("dropping a screen where it is (before %s) makes no edit", (before) => {
  expect(buildMove("B", "First", before)).toEqual([]);
});

test.each([
  ["B", -1, "BAC|D|E"],
  ["AB", 1, "CAB|D|E"],
  ["C", 1, "AB|CD|E"],
  ["D", -1, "ABCD||E"],
  ["A", -1, "ABC|D|E"],
  ["E", 1, "ABC|D|E"],
])("stepping %s by %i gives %s", (names, step, expectedOrder) => {
  expect(formatOrder(buildStepEdits(view, project.getScreens(...names), step))).toBe(expectedOrder);
});

// The list is: First, A, B, C, Second, D, No section, E.
test.each([
  [1, 3, "BCA|D|E"],
  [1, 4, "BC|AD|E"],
  [5, 0, "DABC||E"],
  [5, 4, "ABCD||E"],
  [2, 7, "AC|D|EB"],
  [1, 0, "ABC|D|E"],
])("dragging list item %i to index %i gives %s", (fromIndex, toIndex, expectedOrder) => {
  const items = listReorderItems(view.screenGroups);
  const destination = findDropDestination(items, fromIndex, toIndex);

  expect(formatOrder(buildMoveEdits(view, [items[fromIndex].screen], destination))).toBe(
    expectedOrder,
  );
});
