import { expect, test } from "vitest";
import {
  buildHotspot,
  buildScreen,
  commitToDocument,
  createProjectDocument,
} from "../../../../test/support/edits";
import { selectProjectView } from "../documents/project-view";
import { compareProjects } from "./compare";
import { describeFollowing } from "./describe";
import { listHotspotChanges } from "./hotspot-changes";
import { createSnapshotView, selectSnapshotRows } from "./snapshot";

const empty = createProjectDocument();
const screen = buildScreen(empty.scope.id);
const before = selectProjectView(commitToDocument(empty, [screen, buildHotspot(screen.id)]));
const rows = selectSnapshotRows(before);
const NEW_IMAGE = { imageKey: "replacement-image-key" };
const origin = { imageKey: screen.payload.imageKey, x: 0.1, y: 0.1, w: 0.5, h: 0.1 };

function compareWith(screenFields, hotspotFields = {}) {
  const after = createSnapshotView(empty.scope.id, {
    ...rows,
    screen: [{ ...rows.screen[0], ...screenFields }],
    hotspot: [{ ...rows.hotspot[0], ...hotspotFields }],
  });
  return compareProjects(before, after)[0];
}

test("a hotspot that the server moved is reported as followed, with its direction", () => {
  expect(listHotspotChanges(compareWith(NEW_IMAGE, { x: 0.2, y: 0.3, origin }))).toMatchObject([
    { kind: "followed", description: "Moved down and right" },
  ]);
});

test("a hotspot that a user moved is not reported as followed", () => {
  expect(listHotspotChanges(compareWith(NEW_IMAGE, { y: 0 }))).toMatchObject([
    { kind: "edited", description: "Moved up" },
  ]);
});

test("a hotspot at the same point of a taller export at another scale has not moved", () => {
  const tallerImage = { ...NEW_IMAGE, width: 780, height: 844 * 4 };
  expect(listHotspotChanges(compareWith(tallerImage, { y: 0.05, h: 0.05, origin }))).toEqual([]);
});

test("nothing is reported as followed during the analysis", () => {
  const comparison = compareWith({ ...NEW_IMAGE, isAnalyzing: true }, { y: 0.3, origin });
  expect(describeFollowing([comparison])).toBe("");
});

test("the summary counts followed and flagged hotspots", () => {
  const followed = compareWith(NEW_IMAGE, { y: 0.3, origin });
  const flagged = compareWith(NEW_IMAGE, { needsCheck: true, origin });
  expect(describeFollowing([followed, followed, flagged])).toBe(
    "2 hotspots followed their buttons.\n1 to check.",
  );
});

test("a screen whose only difference is its file name is unchanged", () => {
  expect(compareWith({ sourceName: "Home@3x.png" }).status).toBe("unchanged");
});

test("a screen whose only difference is a pending analysis is unchanged", () => {
  expect(compareWith({ isAnalyzing: true }).status).toBe("unchanged");
});

test("a screen whose only difference is in a hotspot is changed", () => {
  expect(compareWith({}, { targetType: "back" }).status).toBe("changed");
});
