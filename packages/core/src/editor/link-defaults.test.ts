import { expect, test } from "vitest";
import { createEditorProject, toRect } from "../../../../test/support/editor-scene";
import { acceptsLinkDefaults, isOnTab } from "./link-defaults";

const project = createEditorProject([[0, 0, 50, 50]], [{ footerPx: 60 }]);
const [screen] = project.view.screens;
const tabs = [0, 100, 200, 300].map((left) => toRect([left, 744, 100, 48]));
const buttons = [20, 210].map((left) => toRect([left, 744, 170, 48]));
const sidebarRow = toRect([4, 200, 60, 30]);

test.each([
  ["a cell of a tab bar", tabs, tabs[1], false, true],
  ["a box drawn inside such a cell", tabs, toRect([120, 750, 60, 36]), false, true],
  ["a box in the footer, while no elements have loaded", [], tabs[1], false, true],
  ["a sidebar row on a desktop screen", [], sidebarRow, true, true],
  ["the same box on a phone screen", [], sidebarRow, false, false],
  ["one of two buttons side by side", buttons, buttons[1], false, false],
])("isOnTab for %s", (_name, elements, rect, isDesktop, expected) => {
  expect(isOnTab(screen, elements, rect, isDesktop)).toBe(expected);
});

test.each([
  [{}, true],
  [{ transition: "fade" }, false],
  [{ targetId: screen.id }, false],
  [{ trigger: "swipe-left" }, false],
])("a hotspot with %j accepts defaults: %s", (fields, expected) => {
  expect(acceptsLinkDefaults({ ...project.listHotspots()[0], ...fields })).toBe(expected);
});
