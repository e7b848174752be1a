import { expect, test } from "vitest";
import { createEditorProject } from "../../../../test/support/editor-scene";
import { buildUpdate } from "../../../../test/support/edits";
import { listPublishWarnings } from "./publishing";

/** The first of two unconnected screens has a hotspot with `needsCheck`. */
function listWarningTitles(startIndex: number) {
  const project = createEditorProject([[0, 0, 100, 50]], [{}, {}]);
  project.applyEdits([buildUpdate("hotspot", project.listHotspots()[0].id, { needsCheck: true })]);
  const startScreenId = project.view.screens[startIndex].id;
  const task = { type: "task", text: "Pay", startScreenId, goalScreenIds: [] };
  return listPublishWarnings(project.view, [task]).map(({ title }) => title);
}

test("publishing warns of a hotspot that needs a check", () => {
  expect(listWarningTitles(0)).toEqual(["1 hotspot to check"]);
});

test("a hotspot on a screen that testers cannot reach gives no warning", () => {
  expect(listWarningTitles(1)).toEqual([]);
});
