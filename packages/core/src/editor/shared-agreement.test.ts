import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createEditorProject, toRect } from "../../../../test/support/editor-scene";
import { buildHotspot, buildUpdate } from "../../../../test/support/edits";
import { listLiveRows } from "../documents/document";
import { applyEdits } from "../edits/apply-edits";
import { createUndoStep, invertStep } from "../edits/invert";
import { buildPasteEdits, copyScreens } from "../screens/duplicate";
import { listCoveredHotspots } from "./covered-hotspots";
import { buildDeleteEdits, buildUpdateEdits } from "./hotspot-edits";
import { listRowNeighbors } from "./share-suggestions";
import { buildShareEdits, listSharedRows, previewSharing } from "./sharing";

const TAB_BOXES = [0, 130, 260].map((left) => [left, 740, 130, 50]);

function createRequest(view, hotspot, targets, overrides = {}) {
  return {
    source: view.screensById.get(hotspot.screenId),
    hotspots: [hotspot],
    neighbors: listRowNeighbors(view, [hotspot]),
    targets: targets.filter(({ id }) => id !== hotspot.screenId),
    anchor: "bottom",
    barHeights: {},
    ...overrides,
  };
}

function shareBar(project, sourceIndex, screenCount, overrides = {}) {
  const { view } = project;
  const [hotspot] = project.listHotspots(sourceIndex);
  const request = createRequest(view, hotspot, view.screens.slice(0, screenCount), overrides);
  project.applyEdits(buildShareEdits(view, request, randomUUID));
  return previewSharing(view, request);
}

/** Three tabs on the first three of four screens. */
function createBarProject() {
  const project = createEditorProject(TAB_BOXES, [{}, {}, { height: 1600 }, {}]);
  shareBar(project, 0, 3);
  return project;
}

const listSharedIds = (hotspots) => hotspots.map(({ sharedId }) => sharedId);
const buildPaste = (view, copied) => buildPasteEdits(view, copied, { sectionId: null }, randomUUID);

describe.each([
  ["another screen", 0],
  ["the detached screen", 1],
])("extending a bar with a detached tab from %s", (_name, sourceIndex) => {
  function extendBar() {
    const project = createBarProject();
    const sharedIds = listSharedIds(project.listHotspots());
    project.applyEdits(buildUpdateEdits([project.listHotspots(1)[2]], { sharedId: null }));
    shareBar(project, sourceIndex, 4);
    return { project, sharedIds };
  }

  test("gives the new screen all three shared tabs", () => {
    const { project, sharedIds } = extendBar();
    expect(listSharedIds(project.listHotspots(3))).toEqual(sharedIds);
  });

  test("leaves the other screens unchanged", () => {
    const { project, sharedIds } = extendBar();
    expect([0, 1, 2].map((index) => listSharedIds(project.listHotspots(index)))).toEqual([
      sharedIds,
      [sharedIds[0], sharedIds[1], null],
      sharedIds,
    ]);
  });
});

describe("sharing over a screen's own hotspot", () => {
  function shareOverHotspot(replacesConflicts) {
    const project = createBarProject();
    const edit = buildHotspot(project.view.screens[3].id, toRect([40, 745, 50, 40]));
    project.applyEdits([edit]);
    return { project, ownId: edit.id, preview: shareBar(project, 0, 4, { replacesConflicts }) };
  }

  test("reports the conflict", () => {
    const { preview, ownId } = shareOverHotspot(false);
    expect(preview.conflicts).toMatchObject([{ id: ownId }]);
  });

  test("keeps it instead of the shared one by default", () => {
    const { project } = shareOverHotspot(false);
    const [, ...otherSharedIds] = listSharedIds(project.listHotspots());
    expect(listSharedIds(project.listHotspots(3))).toEqual([null, ...otherSharedIds]);
  });

  test("replaces it on request", () => {
    const { project } = shareOverHotspot(true);
    expect(listSharedIds(project.listHotspots(3))).toEqual(listSharedIds(project.listHotspots()));
  });
});

test.each([
  ["target", { targetType: "back" }],
  ["position", { x: 0.01 }],
])("a pasted screen has the %s that a shared tab got after the copy", (_name, patch) => {
  const project = createBarProject();
  const copied = copyScreens(project.view, [project.view.screens[0]]);
  project.applyEdits(buildUpdateEdits([project.listHotspots(1)[0]], patch));

  project.applyEdits(buildPaste(project.view, copied));

  const { hotspotsByScreenId, screens } = project.view;
  expect(hotspotsByScreenId.get(screens.at(-1).id)[0]).toMatchObject(patch);
});

describe("after any sequence of operations", () => {
  const pickItem = (items, index) => items[index % items.length];

  /** Each returns its edits. `hotspot` and `screen` are live, and `choice` is a random integer. */
  const OPERATIONS = {
    share({ view, hotspot, choice }) {
      const targets = view.screens.filter((_, index) => (choice >> (index + 1)) % 2 === 1);
      const request = createRequest(view, hotspot, targets, {
        replacesConflicts: choice % 2 === 1,
      });
      return buildShareEdits(view, request, randomUUID);
    },
    retarget: ({ hotspot, screen }) => buildUpdateEdits([hotspot], { targetId: screen.id }),
    setDuration: ({ hotspot, choice }) => buildUpdateEdits([hotspot], { durationMs: 100 + choice }),
    detach: ({ hotspot }) => buildUpdateEdits([hotspot], { sharedId: null }),
    copy({ view, screen, copies }) {
      copies.push(copyScreens(view, [screen]));
      return [];
    },
    paste: ({ view, copies, choice }) => buildPaste(view, pickItem(copies, choice)),
    removeRow: ({ hotspot }) => buildDeleteEdits([hotspot]),
    deleteHotspot: ({ view, hotspot }) => buildDeleteEdits(listSharedRows(view, hotspot)),
    deleteScreen: ({ screen }) => [{ op: "delete", entity: "screen", id: screen.id }],
    restore({ view, choice }) {
      const entity = pickItem(["screen", "hotspot"], choice);
      const deletedRows = [...view.tables[entity].values()].filter((row) => row.deletedAt);
      const row = pickItem(deletedRows, choice >> 1);
      return row ? [{ op: "restore", entity, id: row.id }] : [];
    },
    replaceImage: ({ screen, choice }) => [
      buildUpdate("screen", screen.id, {
        imageKey: randomUUID(),
        width: 400,
        height: 800 + choice,
      }),
    ],
    // Any earlier step, because a toast's Undo and a teammate's edits both break the stack order.
    undo: ({ view, steps, choice }) =>
      steps.length > 0 ? invertStep(pickItem(steps, choice), view.tables) : [],
  };

  const operationsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(255), fc.nat(255)),
    { minLength: 10, maxLength: 40, size: "max" },
  );

  function runOperations(operations, assertStep) {
    const project = createBarProject();
    const copies = [copyScreens(project.view, [project.view.screens[0]])];
    const steps = [];
    for (const [name, hotspotIndex, choice] of operations) {
      const { view } = project;
      const hotspots = view.screens.flatMap(({ id }) => view.hotspotsByScreenId.get(id));
      if (hotspots.length === 0) return;
      const hotspot = pickItem(hotspots, hotspotIndex);
      const screen = pickItem(view.screens, choice);
      const edits = OPERATIONS[name]({ view, hotspot, screen, choice, copies, steps });
      const document = { scope: { kind: "project", id: view.project.id }, tables: view.tables };
      const result = applyEdits(document, edits, { timestamp: view.project.updatedAt });
      steps.push(createUndoStep(view.tables, result));
      project.applyEdits(edits);
      assertStep({ name, edits, view: project.view });
    }
  }

  function assertForAnySequence(assertStep) {
    fc.assert(
      fc.property(operationsArbitrary, (operations) => runOperations(operations, assertStep)),
      { seed: 17, numRuns: 100 },
    );
  }

  test("all rows of a shared hotspot have the same target and options", () => {
    assertForAnySequence(({ view }) => {
      const rows = listLiveRows(view.tables.hotspot).filter((row) => row.sharedId);
      const variants = rows.map((row) => [row.sharedId, row.targetId, row.durationMs].join());
      expect(new Set(variants).size).toBe(new Set(listSharedIds(rows)).size);
    });
  });

  test("sharing adds no row that is covered", () => {
    assertForAnySequence(({ name, edits, view }) => {
      if (name !== "share") return;
      const createdIds = edits.filter(({ op }) => op === "create").map(({ id }) => id);
      for (const row of createdIds.map((id) => view.tables.hotspot.get(id))) {
        const earlierRows = view.hotspotsByScreenId
          .get(row.screenId)
          .filter(({ id }) => !createdIds.includes(id));
        expect(listCoveredHotspots([...earlierRows, row])).not.toContain(row);
      }
    });
  });

  test("no screen has two rows of one shared hotspot", () => {
    assertForAnySequence(({ view }) => {
      const rows = listLiveRows(view.tables.hotspot).filter((row) => row.sharedId);
      expect(new Set(rows.map((row) => row.sharedId + row.screenId)).size).toBe(rows.length);
    });
  });
});
