import fc from "fast-check";
import { expect, test } from "vitest";
import { buildLink, buildPrototypeScreen, VIEWPORT } from "../../../../test/support/prototypes";
import { hitTest, projectImagePoint } from "./hit-test";
import { layOutScreen } from "./layout";

const buildBand = (id, top, height, fields = {}) =>
  buildLink("target", { id, x: 0, w: 1, y: top / 2000, h: height / 2000, ...fields });

function layOutTallScreen(hotspots, { scale = 1, viewport = VIEWPORT } = {}) {
  const sizes = {
    width: 400 * scale,
    height: 2000 * scale,
    headerPx: 80 * scale,
    footerPx: 60 * scale,
  };
  return layOutScreen(buildPrototypeScreen("tall", { ...sizes, hotspots }), viewport);
}

const findHotspotId = (layout, scrollOffset, y) =>
  hitTest(layout, scrollOffset, { x: 200, y }).hotspot?.id;

test.each([0, 500, 1200])("the bars' hotspots stay with them at offset %i", (scrollOffset) => {
  const layout = layOutTallScreen([buildBand("header", 20, 40), buildBand("footer", 1950, 40)]);

  expect([40, 770].map((y) => findHotspotId(layout, scrollOffset, y))).toEqual([
    "header",
    "footer",
  ]);
});

test("a body hotspot takes no tap where a bar covers it", () => {
  const layout = layOutTallScreen([buildBand("body", 100, 1500)]);

  expect([70, 90, 730, 750].map((y) => findHotspotId(layout, 300, y))).toEqual([
    undefined,
    "body",
    "body",
    undefined,
  ]);
});

test("a screen's own hotspot beats a smaller shared one", () => {
  const layout = layOutTallScreen([
    buildBand("shared", 290, 20, { isShared: true }),
    buildBand("own", 200, 200),
  ]);

  expect(findHotspotId(layout, 0, 300)).toBe("own");
});

test("the smaller of two overlapping hotspots wins", () => {
  const layout = layOutTallScreen([buildBand("large", 200, 200), buildBand("small", 290, 20)]);

  expect(findHotspotId(layout, 0, 300)).toBe("small");
});

test.each([2, 4])("a %ix export is laid out as the 1x one is", (scale) => {
  const hotspots = [buildBand("footer", 1950, 40)];

  expect(layOutTallScreen(hotspots, { scale })).toEqual(layOutTallScreen(hotspots));
});

test("bars that would cover the viewport scroll with the body", () => {
  const layout = layOutTallScreen([], { viewport: { width: 400, height: 150 } });

  expect(layout).toMatchObject({ headerHeight: 0, footerHeight: 0 });
});

test("a recorded tap is drawn where it was made", () => {
  const layout = layOutTallScreen([]);

  fc.assert(
    fc.property(fc.nat(1200), fc.nat(799), (scrollOffset, row) => {
      const { imagePoint } = hitTest(layout, scrollOffset, { x: 100, y: row + 0.5 });
      expect(projectImagePoint(layout, scrollOffset, imagePoint)).toEqual({
        x: 100,
        y: expect.closeTo(row + 0.5),
      });
    }),
    { seed: 1 },
  );
});
