import { expect, test } from "vitest";
import { buildLink, buildPrototype, VIEWPORT } from "../../../../test/support/prototypes";
import { findClearPosition, snapControl } from "./control-position";

const AREA = { viewport: VIEWPORT, controlWidth: 150, insets: { top: 50, bottom: 30 } };

function findPosition(fieldsByScreenId) {
  const prototype = buildPrototype(fieldsByScreenId);
  return findClearPosition(AREA, prototype, prototype.screens[0]);
}

test("the control starts in the one gap between the hotspots", () => {
  const hotspots = [buildLink("a", { w: 1, h: 0.6 }), buildLink("b", { y: 0.656, w: 1, h: 0.344 })];
  expect(findPosition({ home: { hotspots } })).toEqual({ side: "right", top: 480 });
});

test("the control takes the left edge when the next screen's hotspots fill the right", () => {
  const screens = {
    home: { hotspots: [buildLink("list")] },
    list: { hotspots: [buildLink("home", { x: 0.8, w: 0.2, h: 1 })] },
  };
  expect(findPosition(screens).side).toBe("left");
});

test("a dragged control stays clear of the system's bars", () => {
  expect(snapControl(AREA, 120, 900)).toEqual({ side: "left", top: 720 });
});
