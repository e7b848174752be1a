import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createEditorProject } from "../../../../test/support/editor-scene";
import { buildCreate } from "../../../../test/support/edits";
import { listCalls } from "../api-docs/pins";
import { buildCopyEdits, placeCopies } from "./clipboard";
import { buildDeleteEdits, buildUpdateEdits } from "./hotspot-edits";

function copyAll(project) {
  return { screen: project.view.screens[0], hotspots: project.listHotspots() };
}

function pasteOnScreen(project, copied, screenIndex) {
  const { view } = project;
  const screen = view.screens[screenIndex];
  project.applyEdits(
    buildCopyEdits(view, placeCopies(view, copied, screen), screen.id, randomUUID),
  );
}

test("on a taller 2x screen, a paste keeps its distance from the top or, in a bar, the bottom", () => {
  const project = createEditorProject(
    [
      [20, 100, 100, 40],
      [0, 740, 80, 60],
    ],
    [{}, { width: 800, height: 3000 }],
  );
  pasteOnScreen(project, copyAll(project), 1);
  expect(project.listPixelBoxes()[1]).toEqual([
    [40, 200, 200, 80],
    [0, 2880, 160, 120],
  ]);
});

test("repeated pastes on the same screen cascade", () => {
  const project = createEditorProject([[20, 100, 100, 40]]);
  const copied = copyAll(project);
  pasteOnScreen(project, copied, 0);
  pasteOnScreen(project, copied, 0);
  expect(project.listPixelBoxes()[0]).toEqual([
    [20, 100, 100, 40],
    [32, 112, 100, 40],
    [44, 124, 100, 40],
  ]);
});

test("a copy keeps the link and is not shared", () => {
  const project = createEditorProject([[20, 100, 100, 40]], [{}, {}]);
  const link = { targetId: project.view.screens[1].id, transition: "fade", isOverlay: true };
  project.applyEdits(buildUpdateEdits(project.listHotspots(), { ...link, sharedId: randomUUID() }));
  pasteOnScreen(project, copyAll(project), 1);
  expect(project.listHotspots(1)).toMatchObject([{ ...link, sharedId: null }]);
});

test("a copy in another project is unlinked", () => {
  const project = createEditorProject([[20, 100, 100, 40]]);
  const otherProject = createEditorProject([]);
  const targetId = project.view.screens[0].id;
  project.applyEdits(buildUpdateEdits(project.listHotspots(), { targetId }));
  pasteOnScreen(otherProject, copyAll(project), 0);
  expect(otherProject.listHotspots()).toMatchObject([{ targetId: null }]);
});

describe("a hotspot with a pin", () => {
  function createPinnedProject() {
    const project = createEditorProject([[20, 100, 100, 40]], [{}, {}]);
    const [{ id: hotspotId, screenId, projectId }] = project.listHotspots();
    const endpoint = buildCreate("endpoint", { projectId, method: "POST", path: "/orders" });
    const pin = buildCreate("pin", { endpointId: endpoint.id, screenId, hotspotId });
    project.applyEdits([endpoint, pin]);
    return project;
  }

  function listPinnedPaths(project, screenIndex) {
    const [hotspot] = project.listHotspots(screenIndex);
    const calls = listCalls(project.view, { screenId: hotspot.screenId, hotspot });
    return calls.map(({ endpoint }) => endpoint.path);
  }

  test("is pasted with it", () => {
    const project = createPinnedProject();
    pasteOnScreen(project, copyAll(project), 1);
    expect(listPinnedPaths(project, 1)).toEqual(["/orders"]);
  });

  test("keeps it through a cut and a paste", () => {
    const project = createPinnedProject();
    const copied = copyAll(project);
    project.applyEdits(buildDeleteEdits(copied.hotspots));
    pasteOnScreen(project, copied, 1);
    expect(listPinnedPaths(project, 1)).toEqual(["/orders"]);
  });

  test("is pasted without it in another project", () => {
    const otherProject = createEditorProject([]);
    pasteOnScreen(otherProject, copyAll(createPinnedProject()), 0);
    expect(otherProject.view.tables.pin.size).toBe(0);
  });
});
