import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createEditorProject, toRect } from "../../../../test/support/editor-scene";
import { describeSharing } from "./descriptions";
import { buildUpdateEdits } from "./hotspot-edits";
import { listRowNeighbors, listTabTargetIds, suggestAnchor, suggestBar } from "./share-suggestions";
import { buildShareEdits } from "./sharing";

const TAB_BOX = [0, 740, 80, 50];
const SCREENS = [{}, { height: 2000 }, { width: 800, height: 1600 }];

function shareHotspots(project, overrides = {}) {
  const [source, ...targets] = project.view.screens;
  const hotspots = project.listHotspots();
  const request = { source, targets, hotspots, anchor: "bottom", barHeights: {}, ...overrides };
  project.applyEdits(buildShareEdits(project.view, request, randomUUID));
}

function createSharedProject(overrides = {}) {
  const project = createEditorProject([TAB_BOX], SCREENS);
  shareHotspots(project, overrides);
  return project;
}

describe("sharing", () => {
  test("keeps the distance from the bottom at any height and scale", () => {
    expect(createSharedProject().listPixelBoxes()).toEqual([
      [TAB_BOX],
      [[0, 1940, 80, 50]],
      [[0, 1480, 160, 100]],
    ]);
  });

  test("brings the bar's height along, scaled to each image", () => {
    const { view } = createSharedProject({ barHeights: { footerPx: 60 } });
    expect(view.screens.map((screen) => screen.footerPx)).toEqual([60, 60, 120]);
  });

  test("sets no bar on a screen that is too short for it", () => {
    const project = createEditorProject([TAB_BOX], [{}, { height: 100, headerPx: 50 }]);
    shareHotspots(project, { barHeights: { footerPx: 60 } });
    expect(project.view.screens.map((screen) => screen.footerPx)).toEqual([60, 0]);
  });

  test("again removes the unticked screens and doubles nothing", () => {
    const project = createSharedProject();
    shareHotspots(project, { targets: [project.view.screens[2]] });
    expect(project.listPixelBoxes().map((boxes) => boxes.length)).toEqual([1, 0, 1]);
  });

  test("again with another anchor moves the existing rows", () => {
    const project = createSharedProject();
    shareHotspots(project, { anchor: "top" });
    expect(project.listPixelBoxes()[1]).toEqual([TAB_BOX]);
  });

  test("with no screens makes the hotspot an ordinary one", () => {
    const project = createSharedProject();
    shareHotspots(project, { targets: [] });
    expect(project.listHotspots()).toMatchObject([{ sharedId: null }]);
  });

  test("carries an edit to every screen but a detached one", () => {
    const project = createSharedProject();
    project.applyEdits(buildUpdateEdits(project.listHotspots(1), { sharedId: null }));
    project.applyEdits(buildUpdateEdits(project.listHotspots(2), { transition: "fade" }));
    const transitions = [0, 1, 2].map((index) => project.listHotspots(index)[0].transition);
    expect(transitions).toEqual(["fade", "push", "fade"]);
  });

  test("does not count a deleted screen", () => {
    const project = createSharedProject();
    project.applyEdits([{ op: "delete", entity: "screen", id: project.view.screens[1].id }]);
    expect(describeSharing(project.view, project.listHotspots())).toBe("Shared on 2 screens");
  });
});

describe("suggestions", () => {
  const boxes = [TAB_BOX, [80, 744, 80, 44], [20, 500, 200, 50], [0, 0, 400, 800]];

  test("offer the rest of the row, and not a hotspot that merely spans it", () => {
    const project = createEditorProject(boxes);
    const [tab, nextTab] = project.listHotspots();
    expect(listRowNeighbors(project.view, [tab])).toEqual([nextTab]);
  });

  test("leave out a neighbour that is shared on other screens", () => {
    const project = createEditorProject(boxes, SCREENS);
    const [tab, nextTab] = project.listHotspots();
    shareHotspots(project, { hotspots: [nextTab] });
    expect(listRowNeighbors(project.view, [tab])).toEqual([]);
  });

  test("offer a tab that is already shared with the tabs beside it", () => {
    const project = createEditorProject(boxes, SCREENS);
    const link = { targetId: project.view.screens[1].id, transition: "none" };
    project.applyEdits(buildUpdateEdits(project.listHotspots(), link));
    const [tab, nextTab] = project.listHotspots();
    shareHotspots(project, { hotspots: [nextTab] });
    expect(listRowNeighbors(project.view, [tab])).toMatchObject([{ id: nextTab.id }]);
  });

  test("include the screens that tabs open, and not one that is pushed", () => {
    const [hotspot] = createEditorProject([TAB_BOX]).listHotspots();
    const row = [
      { ...hotspot, targetId: "home", transition: "none" },
      { ...hotspot, targetId: "compose", transition: "push" },
      { ...hotspot, targetId: "library", transition: "none" },
    ];
    expect(listTabTargetIds(row)).toEqual(["home", "library"]);
  });

  test.each([
    ["bottom", TAB_BOX],
    ["top", [20, 500, 200, 50]],
  ])("anchor to the %s a hotspot at %j", (anchor, box) => {
    const project = createEditorProject([box]);
    expect(suggestAnchor(project.view.screens[0], project.listHotspots())).toBe(anchor);
  });

  test.each([
    ["the screen's own footer", { footerPx: 90 }, [toRect([0, 730, 400, 70])], 90],
    ["a detected bar", {}, [toRect([0, 730, 400, 70])], 70],
    ["the row's own depth", {}, [], 60],
  ])("take the bar's height from %s", (_name, fields, elements, heightPx) => {
    const [screen] = createEditorProject([], [fields]).view.screens;
    const suggestion = suggestBar(screen, toRect(TAB_BOX), "bottom", elements);
    expect(suggestion).toEqual({ bar: "footerPx", heightPx });
  });

  test("include no bar for a hotspot in the middle of the screen", () => {
    const [screen] = createEditorProject([]).view.screens;
    expect(suggestBar(screen, toRect([20, 400, 200, 50]), "top", [])).toBeNull();
  });
});
