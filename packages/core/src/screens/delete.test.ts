import { expect, test } from "vitest";
import { buildUpdate } from "../../../../test/support/edits";
import { createOutlineProject } from "../../../../test/support/outline";
import { listDeletionEffects } from "./delete";

const project = createOutlineProject({
  Home: { section: "First", links: ["Cart", "Cart"] },
  Cart: { section: "First", links: ["Done"] },
  Paying: { section: "Second", timer: "Done" },
  Done: { section: "Second" },
});

test.each([
  [["Cart"], ["This will unlink 2 hotspots on Home."]],
  [["Done"], ["This will unlink 1 hotspot and 1 timer on 2 screens."]],
  [["Home", "Cart"], ["Paying will become the start screen."]],
  [["Paying"], []],
])("deleting %j has the effects %j", (names, expectedEffects) => {
  expect(listDeletionEffects(project.view, project.getScreens(...names))).toEqual(expectedEffects);
});

test("the first screen of the first section takes over as the start screen", () => {
  const { view, getName } = project.applyEdits([
    buildUpdate("section", project.ids.Second, { afterId: null }),
    { op: "delete", entity: "screen", id: project.ids.Home },
  ]);

  expect(getName(view.project.startScreenId)).toBe("Paying");
});
