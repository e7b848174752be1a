import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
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
import { selectProjectView } from "../documents/project-view";
import { applyEdits } from "../edits/apply-edits";
import { createUndoStep, invertStep } from "../edits/invert";
import { planRestore } from "./plan-restore";
import { createSnapshotView, selectSnapshotRows } from "./snapshot";

const SEEDS = Array.from({ length: 60 }, (_, seed) => seed);

function planFrom(current, saved, screenIds) {
  const snapshot = createSnapshotView(saved.scope.id, selectSnapshotRows(selectProjectView(saved)));
  return planRestore(selectProjectView(current), { versionId: randomUUID(), snapshot, screenIds });
}

function restoreView(current, saved, screenIds) {
  return selectProjectView(commitToDocument(current, planFrom(current, saved, screenIds)));
}

/** A snapshot's rows in order, without the fields that the rules derive. */
function describeContent(view) {
  const { section, screen, hotspot } = selectSnapshotRows(view);
  const hotspots = hotspot.toSorted((first, second) => first.id.localeCompare(second.id));
  const derivedValues = { version: 0, order: 0, isAnalyzing: false };
  return [...section, ...screen, ...hotspots].map((row) => ({ ...row, ...derivedValues }));
}

function generateHistory(seed) {
  const random = createRandom(seed);
  const editRandomly = (document) =>
    Array.from({ length: 50 }).reduce(
      (state) => commitToDocument(state, [generateEdit(state, random)]),
      document,
    );
  const saved = editRandomly(createProjectDocument());
  return { saved, current: editRandomly(saved) };
}

function createThreeScreens() {
  const empty = createProjectDocument();
  const projectId = empty.scope.id;
  const [home, basket, paid] = ["Home", "Basket", "Paid"].map((name) =>
    buildScreen(projectId, { name }),
  );
  return { projectId, home, basket, paid, saved: commitToDocument(empty, [home, basket, paid]) };
}

const buildDelete = ({ id }) => ({ op: "delete", entity: "screen", id });
const buildRestore = ({ id }) => ({ op: "restore", entity: "screen", id });

function commitEach(document, edits) {
  return edits.reduce((state, edit) => commitToDocument(state, [edit]), document);
}

describe("restoring a whole version", () => {
  test("gives its rows in its order after any edits", () => {
    for (const { saved, current } of SEEDS.map(generateHistory)) {
      const expected = describeContent(selectProjectView(saved));
      expect(describeContent(restoreView(current, saved))).toEqual(expected);
    }
  });

  test("is reverted by one undo", () => {
    for (const { saved, current } of SEEDS.map(generateHistory)) {
      const edits = planFrom(current, saved);
      const result = applyEdits(current, edits, { timestamp: TEST_TIMESTAMP });
      const restored = commitToDocument(current, edits);
      const undoEdits = invertStep(createUndoStep(current.tables, result), restored.tables);
      expect(describeContent(selectProjectView(commitToDocument(restored, undoEdits)))).toEqual(
        describeContent(selectProjectView(current)),
      );
    }
  });

  test("takes no edits when nothing differs", () => {
    const { saved } = generateHistory(0);
    expect(planFrom(saved, saved)).toEqual([]);
  });

  test("revives a tombstone that is past the restore window", () => {
    const { saved, paid } = createThreeScreens();
    const current = commitToDocument(saved, [buildDelete(paid)], "2026-01-01T00:00:00.000Z");
    expect(restoreView(current, saved).screensById.has(paid.id)).toBe(true);
  });
});

describe("restoring one screen", () => {
  test("leaves it in its current section", () => {
    const { saved, projectId, home } = createThreeScreens();
    const section = buildCreate("section", { projectId, name: "Shop" });
    const move = buildUpdate("screen", home.id, { name: "Renamed", sectionId: section.id });
    const view = restoreView(commitToDocument(saved, [section, move]), saved, [home.id]);
    expect(view.screensById.get(home.id)).toMatchObject({ name: "Home", sectionId: section.id });
  });

  test.each([
    ["stays shared when the others only moved", { y: 0.5 }, expect.any(String)],
    ["is detached when the others act differently", { targetType: "back" }, null],
  ])("a shared hotspot %s", (_title, patch, expectedSharedId) => {
    const { saved: screens, home, basket, paid } = createThreeScreens();
    const fields = { sharedId: randomUUID(), targetId: paid.id };
    const tabs = [home, basket].map(({ id }) => buildHotspot(id, fields));
    const saved = commitToDocument(screens, tabs);
    const current = commitToDocument(saved, [buildUpdate("hotspot", tabs[0].id, patch)]);
    expect(restoreView(current, saved, [home.id]).hotspotsByScreenId.get(home.id)).toMatchObject([
      { y: 0.1, targetId: paid.id, sharedId: expectedSharedId },
    ]);
  });

  test("is refused for a screen that the version lacks", () => {
    const { saved } = createThreeScreens();
    expect(() => planFrom(saved, saved, [randomUUID()])).toThrow("isn't in this version");
  });
});

describe("a deleted start screen", () => {
  const { saved, projectId, home, basket, paid } = createThreeScreens();
  const choosePaid = buildUpdate("project", projectId, { startScreenId: paid.id });
  const getStartId = (edits) => selectProjectView(commitEach(saved, edits)).project.startScreenId;

  test("is the start again once restored", () => {
    expect(getStartId([buildDelete(home), buildRestore(home)])).toBe(home.id);
  });

  test("is the start again after its replacement was deleted too", () => {
    expect(getStartId([buildDelete(home), buildDelete(basket), buildRestore(home)])).toBe(home.id);
  });

  test("yields to a start screen that was chosen meanwhile", () => {
    expect(getStartId([buildDelete(home), choosePaid, buildRestore(home)])).toBe(paid.id);
  });

  test("is the start again when a version restores it", () => {
    const current = commitEach(saved, [buildDelete(home)]);
    expect(restoreView(current, saved).project.startScreenId).toBe(home.id);
  });

  test("yields to a later choice when a version restores it", () => {
    const current = commitEach(saved, [buildDelete(home), choosePaid]);
    expect(restoreView(current, saved).project.startScreenId).toBe(paid.id);
  });
});
