import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  buildCreate,
  buildHotspot,
  buildScreen,
  buildUpdate,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { createEmptyDocument } from "../documents/document";
import { resolveFolderId } from "../documents/folder-tree";
import { isUnlinked, selectProjectView } from "../documents/project-view";

const buildDelete = ({ entity, id }) => ({ op: "delete", entity, id });
const buildRestore = ({ entity, id }) => ({ op: "restore", entity, id });
const listNames = (document) =>
  selectProjectView(document)
    .screens.map(({ name }) => name)
    .join("");

function createFixture(...screenFields) {
  const emptyDocument = createProjectDocument();
  const screens = ["A", "B", "C"].map((name, index) =>
    buildScreen(emptyDocument.scope.id, { name, ...screenFields[index] }),
  );
  return { screens, document: commitToDocument(emptyDocument, screens) };
}

describe("screens", () => {
  test("the first screen becomes the start screen", () => {
    const { document, screens } = createFixture();
    expect(selectProjectView(document).project).toMatchObject({
      startScreenId: screens[0].id,
      screenCount: 3,
    });
  });

  test("the first screen by order replaces a deleted start screen", () => {
    const { document, screens } = createFixture();
    const result = commitToDocument(document, [
      buildUpdate("screen", screens[2].id, { afterId: null }),
      buildDelete(screens[0]),
    ]);
    expect(selectProjectView(result).project.startScreenId).toBe(screens[2].id);
  });

  test("a move writes one screen", () => {
    const { document, screens } = createFixture();
    const result = commitToDocument(document, [
      buildUpdate("screen", screens[2].id, { afterId: screens[0].id }),
    ]);
    expect(selectProjectView(result).screens.map(({ name, version }) => [name, version])).toEqual([
      ["A", 2],
      ["C", 3],
      ["B", 2],
    ]);
  });

  test("moves stay correct after the gap between two screens is exhausted", () => {
    const { document, screens } = createFixture();
    const moves = Array.from({ length: 31 }, (_, index) =>
      buildUpdate("screen", screens[2 - (index % 2)].id, { afterId: screens[0].id }),
    );
    expect(listNames(commitToDocument(document, moves))).toBe("ACB");
  });

  test("a header and a footer must leave a body", () => {
    const { document, screens } = createFixture();
    const edit = buildUpdate("screen", screens[0].id, { headerPx: 444, footerPx: 400 });
    expect(() => commitToDocument(document, [edit])).toThrow(
      "Leave some room between the header and the footer",
    );
  });

  test("a screen cannot be restored after 30 days", () => {
    const { document, screens } = createFixture();
    const deleted = commitToDocument(document, [buildDelete(screens[1])]);
    expect(() =>
      commitToDocument(deleted, [buildRestore(screens[1])], "2027-02-01T00:00:00.000Z"),
    ).toThrow("more than 30 days ago");
  });
});

describe("hotspots", () => {
  function isHotspotUnlinked(document, id) {
    return isUnlinked(document.tables.hotspot.get(id), selectProjectView(document).screensById);
  }

  test("deleting the target unlinks a hotspot until the target is restored", () => {
    const { document, screens } = createFixture();
    const hotspot = buildHotspot(screens[0].id, { targetId: screens[1].id });
    const deleted = commitToDocument(document, [hotspot, buildDelete(screens[1])]);
    const restored = commitToDocument(deleted, [buildRestore(screens[1])]);
    expect([deleted, restored].map((result) => isHotspotUnlinked(result, hotspot.id))).toEqual([
      true,
      false,
    ]);
  });

  test("a target outside the project is refused", () => {
    const { document, screens } = createFixture();
    expect(() =>
      commitToDocument(document, [buildHotspot(screens[0].id, { targetId: randomUUID() })]),
    ).toThrow("That screen isn't in this project");
  });

  test("a URL replaces a screen target", () => {
    const { document, screens } = createFixture();
    const hotspot = buildHotspot(screens[0].id, { targetId: screens[1].id });
    const result = commitToDocument(document, [
      hotspot,
      buildUpdate("hotspot", hotspot.id, { url: "https://example.com" }),
    ]);
    expect(result.tables.hotspot.get(hotspot.id)).toMatchObject({
      targetType: "url",
      targetId: null,
      url: "https://example.com",
    });
  });

  test("moving a shared hotspot keeps its distance from the bottom of a taller screen", () => {
    const { document, screens } = createFixture(
      { width: 400, height: 800 },
      { width: 800, height: 4000 },
    );
    const shared = { sharedId: randomUUID(), anchor: "bottom" };
    const [source, copy] = [
      buildHotspot(screens[0].id, shared),
      buildHotspot(screens[1].id, shared),
    ];
    const result = commitToDocument(document, [
      source,
      copy,
      buildUpdate("hotspot", source.id, { y: 700 / 800, h: 50 / 800 }),
    ]);
    expect(result.tables.hotspot.get(copy.id)).toMatchObject({
      y: expect.closeTo(3800 / 4000, 9),
      h: expect.closeTo(100 / 4000, 9),
    });
  });
});

test("a longer replacement at twice the scale re-anchors bars and hotspots", () => {
  const { document, screens } = createFixture({
    width: 400,
    height: 800,
    headerPx: 50,
    footerPx: 80,
  });
  const hotspots = [200, 740].map((top) =>
    buildHotspot(screens[0].id, { y: top / 800, h: 40 / 800 }),
  );
  const replacement = buildUpdate("screen", screens[0].id, {
    imageKey: randomUUID(),
    width: 800,
    height: 2400,
  });

  const { tables } = commitToDocument(document, [...hotspots, replacement]);

  expect(tables.screen.get(screens[0].id)).toMatchObject({
    headerPx: 100,
    footerPx: 160,
    isAnalyzing: true,
  });
  expect(
    [...tables.hotspot.values()].map(({ y, h }) => [Math.round(y * 2400), Math.round(h * 2400)]),
  ).toEqual([
    [400, 80],
    [2280, 80],
  ]);
});

describe("folders", () => {
  const orgId = randomUUID();
  const parent = buildCreate("folder", { orgId, name: "Parent" });
  const child = buildCreate("folder", { orgId, name: "Child", parentId: parent.id });
  const document = commitToDocument(createEmptyDocument({ kind: "org", id: orgId }), [
    parent,
    child,
  ]);

  test("a folder cannot move into its descendant", () => {
    expect(() =>
      commitToDocument(document, [buildUpdate("folder", parent.id, { parentId: child.id })]),
    ).toThrow("A folder can't be moved into itself");
  });

  test("the contents of a deleted folder belong to its parent", () => {
    expect(
      resolveFolderId(commitToDocument(document, [buildDelete(child)]).tables.folder, child.id),
    ).toBe(parent.id);
  });
});
