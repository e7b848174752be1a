import fc from "fast-check";
import { OVERLAY_KINDS } from "@taptrail/protocol/interactions";
import { expect, test } from "vitest";
import { buildOverlayLink, startEngine, VIEWPORT } from "../../../../test/support/prototypes";

/** Opens an overlay of `size` from a 2x screen. Returns `[x, y, w, h]` of its solid part in view. */
function placeOverlay(
  kind,
  [width, height],
  {
    link = {},
    base = {},
    bounds = { x: 0, y: 0, w: 1, h: 1 },
    viewport = VIEWPORT,
    scrollY = 0,
  } = {},
) {
  const hotspot = buildOverlayLink("overlay", kind, link);
  const engine = startEngine({
    base: { width: 800, height: 1600, hotspots: [hotspot], ...base },
    overlay: { width, height },
  });
  engine.setViewport(viewport);
  engine.setOverlayShape("image-overlay", { bounds, rows: [], rowHeight: 1 });
  engine.handleScroll("base", scrollY);
  engine.handleHotspotPress(hotspot);
  const [{ layout }] = engine.listPlacedScreens();
  return [
    layout.frameLeft + bounds.x * layout.width,
    layout.frameTop + bounds.y * layout.imageHeight,
    bounds.w * layout.width,
    bounds.h * layout.imageHeight + layout.frameHeight - layout.imageHeight,
  ].map((length) => Math.round(length) + 0);
}

test.each([
  ["dialog", [600, 400], [50, 300, 300, 200]],
  ["sheet", [800, 600], [0, 500, 400, 300]],
  ["drawer-left", [600, 1600], [0, 0, 300, 800]],
  ["drawer-right", [600, 1600], [100, 0, 300, 800]],
  ["menu", [400, 300], [8, 84, 200, 150]],
  ["toast", [600, 100], [50, 710, 300, 50]],
  ["full", [600, 300], [0, 300, 400, 200]],
])("a %s of %j pixels is at %j", (kind, size, expectedRect) => {
  expect(placeOverlay(kind, size)).toEqual(expectedRect);
});

test("a menu with no room below opens above its hotspot, aligned to its right edge", () => {
  const link = { x: 0.8, y: 0.9, w: 0.1, h: 0.05 };

  expect(placeOverlay("menu", [400, 300], { link })).toEqual([160, 566, 200, 150]);
});

test("a menu follows a hotspot that has scrolled", () => {
  const options = { base: { height: 4000 }, link: { x: 0.1, y: 0.5, h: 0.02 }, scrollY: 0.4 };

  expect(placeOverlay("menu", [400, 300], options)).toEqual([40, 244, 200, 150]);
});

test("a toast clears the fixed footer", () => {
  expect(placeOverlay("toast", [600, 100], { base: { footerPx: 160 } })[1]).toBe(658);
});

test("an offset moves a dialog", () => {
  const link = { overlayOffset: { x: 0.1, y: -0.25 } };

  expect(placeOverlay("dialog", [600, 400], { link })).toEqual([90, 100, 300, 200]);
});

test("the shadow around an exported drawer leaves no gap at the edge", () => {
  const bounds = { x: 50 / 700, y: 50 / 1700, w: 600 / 700, h: 1600 / 1700 };

  expect(placeOverlay("drawer-left", [700, 1700], { bounds })).toEqual([0, 0, 300, 800]);
});

test("a drawer reaches the foot of a taller window", () => {
  expect(
    placeOverlay("drawer-left", [600, 1600], { viewport: { width: 400, height: 900 } })[3],
  ).toBe(900);
});

test("the solid part of any overlay is inside a window of any height", () => {
  const span = fc.tuple(fc.nat(90), fc.integer({ min: 5, max: 100 }));
  const size = fc.tuple(fc.constantFrom(800, 1000), fc.integer({ min: 50, max: 1600 }));
  const windowHeight = fc.integer({ min: 300, max: 1000 });

  fc.assert(
    fc.property(
      fc.constantFrom(...OVERLAY_KINDS),
      size,
      span,
      windowHeight,
      (kind, imageSize, [top, extent], height) => {
        const bounds = { x: 0.1, w: 0.7, y: top / 100, h: Math.min(extent, 100 - top) / 100 };
        const [x, y, w, h] = placeOverlay(kind, imageSize, {
          bounds,
          viewport: { width: 400, height },
        });
        expect(Math.min(x, y, 401 - x - w, height + 1 - y - h)).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
