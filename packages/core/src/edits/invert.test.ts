import { ENTITY_NAMES } from "@taptrail/protocol/entities/registry";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildCreate,
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
  TEST_TIMESTAMP,
} from "../../../../test/support/edits";
import { createRandom } from "../../../../test/support/random";
import { generateEdit } from "../../../../test/support/random-edits";
import { listLiveRows, mergeRows, sortByOrder } from "../documents/document";
import { applyEdits } from "./apply-edits";
import { createUndoStep, invertStep } from "./invert";

function createEditor(initialDocument) {
  const editor = {
    document: initialDocument,
    applyGesture(edits) {
      const step = createUndoStep(
        editor.document.tables,
        applyEdits(editor.document, edits, { timestamp: TEST_TIMESTAMP }),
      );
      editor.document = commitToDocument(editor.document, edits);
      return step;
    },
    revertSteps: (steps) =>
      [...steps]
        .reverse()
        .map((step) => editor.applyGesture(invertStep(step, editor.document.tables))),
  };
  return editor;
}

/** Live rows in order, without the fields that only encode order and history. */
function describeContent({ tables }) {
  const ignoredValues = { version: 0, order: 0, deletedStartScreenIds: [] };
  return ENTITY_NAMES.map((entity) =>
    sortByOrder(listLiveRows(tables[entity])).map((row) => ({ ...row, ...ignoredValues })),
  );
}

function generateGesture(document, random) {
  const edits = [];
  for (let count = random.nextInteger(1, 3); count > 0; count--)
    edits.push(generateEdit(commitToDocument(document, edits), random));
  return edits;
}

test("any run of gestures, undone, restores the project, and redone, restores the result", () => {
  const property = fc.property(
    fc.integer(),
    fc.integer({ min: 1, max: 25 }),
    (seed, gestureCount) => {
      const random = createRandom(seed);
      const editor = createEditor(createProjectDocument());
      const applyGestures = (length) =>
        Array.from({ length }, () => editor.applyGesture(generateGesture(editor.document, random)));
      applyGestures(15);
      const initialContent = describeContent(editor.document);
      const steps = applyGestures(gestureCount);
      const finalContent = describeContent(editor.document);

      const redoSteps = editor.revertSteps(steps);
      expect(describeContent(editor.document)).toEqual(initialContent);
      editor.revertSteps(redoSteps);
      expect(describeContent(editor.document)).toEqual(finalContent);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150, endOnFailure: true });
});

test("undo keeps a field that a teammate has changed since", () => {
  const editor = createEditor(createProjectDocument());
  const screen = buildScreen(editor.document.scope.id);
  editor.applyGesture([screen]);
  const step = editor.applyGesture([
    buildUpdate("screen", screen.id, { name: "Mine", headerPx: 80 }),
  ]);
  editor.applyGesture([buildUpdate("screen", screen.id, { name: "Theirs" })]);

  editor.revertSteps([step]);

  expect(editor.document.tables.screen.get(screen.id)).toMatchObject({
    name: "Theirs",
    headerPx: 0,
  });
});

test("undo keeps a screen on which a teammate has drawn a hotspot", () => {
  const editor = createEditor(createProjectDocument());
  const screen = buildScreen(editor.document.scope.id);
  const step = editor.applyGesture([screen]);
  editor.applyGesture([buildHotspot(screen.id)]);

  editor.revertSteps([step]);

  expect(editor.document.tables.screen.get(screen.id).deletedAt).toBeNull();
});

test("undoing the restore of a live test does not delete it", () => {
  const editor = createEditor(createProjectDocument());
  const creation = buildCreate("test", { projectId: editor.document.scope.id, title: "Checkout" });
  editor.applyGesture([creation]);
  const { tables } = editor.document;
  const liveTest = {
    ...tables.test.get(creation.id),
    status: "live",
    deletedAt: TEST_TIMESTAMP,
    version: 99,
  };
  editor.document = { ...editor.document, tables: mergeRows(tables, { test: [liveTest] }) };

  const step = editor.applyGesture([{ op: "restore", entity: "test", id: creation.id }]);

  expect(editor.document.tables.test.get(creation.id).status).toBe("live");
  expect(invertStep(step, editor.document.tables)).toEqual([]);
});
