import { expect, test } from "vitest";
import { createOutlineProject } from "../../../../test/support/outline";
import { buildPresentationPatch, suggestOverlayKind } from "./overlay-kind";

const PHONE = [780, 1688];
const DESKTOP = [1440, 900];

function suggestKind([baseWidth, baseHeight], [width, height], { x = 0, bounds = undefined } = {}) {
  const { view, ids } = createOutlineProject({
    Base: { width: baseWidth, height: baseHeight, links: [{ x, w: 0.1 }] },
    Other: { width: baseWidth, height: baseHeight },
    Target: { width, height },
  });
  const [hotspot] = view.hotspotsByScreenId.get(ids.Base);
  return suggestOverlayKind(view, hotspot, view.screensById.get(ids.Target), bounds);
}

test.each([
  [PHONE, [780, 1688], null],
  [PHONE, [780, 4000], null],
  [PHONE, [390, 844], null],
  [PHONE, [390, 1600], null],
  [PHONE, [1170, 2532], null],
  [PHONE, [750, 1334], null],
  [PHONE, [720, 1600], null],
  [PHONE, [1688, 780], null],
  [PHONE, [540, 280], "dialog"],
  [PHONE, [684, 900], "dialog"],
  [PHONE, [780, 700], "sheet"],
  [PHONE, [600, 1688], "drawer-left"],
  [PHONE, [520, 1688], "drawer-left"],
  [PHONE, [400, 320], "menu"],
  [PHONE, [716, 112], "toast"],
  [DESKTOP, [1440, 700], null],
  [DESKTOP, [1280, 800], null],
  [DESKTOP, [640, 400], "dialog"],
  [DESKTOP, [320, 280], "menu"],
  [DESKTOP, [480, 900], "drawer-left"],
])("over %j, an image of %j is a %s", (baseSize, size, expectedKind) => {
  expect(suggestKind(baseSize, size)).toBe(expectedKind);
});

test("a drawer opens from the side of its hotspot", () => {
  expect(suggestKind(PHONE, [600, 1688], { x: 0.85 })).toBe("drawer-right");
});

test.each([
  [{ x: 0.04, y: 0.88, w: 0.92, h: 0.07 }, "toast"],
  [{ x: 0, y: 0.1, w: 1, h: 0.9 }, "sheet"],
  [{ x: 0.25, y: 0, w: 0.75, h: 1 }, "drawer-right"],
])("a full-size image that is solid only at %j is a %s", (bounds, expectedKind) => {
  expect(suggestKind(PHONE, PHONE, { bounds })).toBe(expectedKind);
});

test.each([
  ["dialog", { isOverlay: false, overlayKind: "full" }],
  ["full", {}],
])("relinking a %s overlay to a full screen changes %j", (overlayKind, expectedPatch) => {
  const hotspot = { isOverlay: true, overlayKind, targetId: "old", trigger: "tap" };

  expect(buildPresentationPatch(hotspot, null)).toEqual(expectedPatch);
});
