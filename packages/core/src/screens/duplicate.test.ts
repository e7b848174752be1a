import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { buildCreate, commitToDocument } from "../../../../test/support/edits";
import { createOutlineProject } from "../../../../test/support/outline";
import { createEmptyDocument } from "../documents/document";
import { selectProjectView } from "../documents/project-view";
import { createCopyName } from "./copy-rows";
import { buildPasteEdits, copyScreens, getPasteTarget } from "./duplicate";
import { buildProjectCopyEdits } from "./duplicate-project";

const HOME_TAB = { to: "Home", shared: "Tab" };

const project = createOutlineProject({
  Home: { section: "Shop", sourceName: "home.png", links: ["Cart", HOME_TAB] },
  Cart: { section: "Shop", links: ["Done", HOME_TAB] },
  Done: { section: "Shop", timer: "Home" },
});

function listTargets({ screens, screensById, hotspotsByScreenId }) {
  return screens.map(({ id, name }) => [
    name,
    hotspotsByScreenId.get(id).map(({ targetId }) => screensById.get(targetId)?.name ?? null),
  ]);
}

function pasteScreens(targetProject, names, target = { sectionId: null }) {
  const copied = copyScreens(project.view, project.getScreens(...names));
  return targetProject.applyEdits(buildPasteEdits(targetProject.view, copied, target, randomUUID));
}

function copyProject({ view }) {
  const id = randomUUID();
  const edits = buildProjectCopyEdits(view, { id, name: "Copy" }, randomUUID);
  return selectProjectView(commitToDocument(createEmptyDocument({ kind: "project", id }), edits));
}

test("duplicates follow their originals in the same section", () => {
  const result = pasteScreens(
    project,
    ["Home", "Cart"],
    getPasteTarget(project.getScreens("Home", "Cart")),
  );

  expect(result.listGroups()).toEqual([["Home", "Cart", "Home copy", "Cart copy", "Done"], []]);
});

test("duplicates link to each other, while a shared hotspot keeps its target", () => {
  expect(listTargets(pasteScreens(project, ["Home", "Cart"]).view).slice(3)).toEqual([
    ["Home copy", ["Cart copy", "Home"]],
    ["Cart copy", ["Done", "Home"]],
  ]);
});

test("a duplicate is not matched to its original's file", () => {
  expect(pasteScreens(project, ["Home"]).getScreens("Home copy")).toMatchObject([
    { sourceName: null },
  ]);
});

test("pasting into another project unlinks targets that were not copied", () => {
  expect(listTargets(pasteScreens(createOutlineProject({}), ["Home", "Cart"]).view)).toEqual([
    ["Home", ["Cart", "Home"]],
    ["Cart", [null, "Home"]],
  ]);
});

test("a project's copy has the same links", () => {
  expect(listTargets(copyProject(project))).toEqual(listTargets(project.view));
});

test("a project's copy refers to no row of the original", () => {
  const copyJson = JSON.stringify(
    Object.values(copyProject(project).tables).map((table) => [...table.values()]),
  );

  expect(Object.values(project.ids).filter((id) => copyJson.includes(id))).toEqual([]);
});

test("a project's copy keeps the pins of its live screens only", () => {
  const endpoint = buildCreate("endpoint", {
    projectId: project.view.project.id,
    method: "GET",
    path: "/cart",
  });
  const pinnedProject = project.applyEdits([
    endpoint,
    buildCreate("pin", { endpointId: endpoint.id, screenId: project.ids.Cart, sequence: 3 }),
    buildCreate("pin", { endpointId: endpoint.id, screenId: project.ids.Done }),
  ]);

  const copy = copyProject(
    pinnedProject.applyEdits([{ op: "delete", entity: "screen", id: project.ids.Done }]),
  );

  expect([...copy.tables.pin.values()]).toMatchObject([
    { screenId: copy.screens[1].id, sequence: 3 },
  ]);
});

test.each([
  ["Home", [], "Home"],
  ["Home", ["Home", "Home copy"], "Home copy 2"],
  ["Home copy", ["Home", "Home copy"], "Home copy 2"],
  ["🌿".repeat(120), ["🌿".repeat(120)], `${"🌿".repeat(115)} copy`],
])("copy name %#", (name, usedNames, expectedName) => {
  expect(createCopyName(name, new Set(usedNames))).toBe(expectedName);
});
