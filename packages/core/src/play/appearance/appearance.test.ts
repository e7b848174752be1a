import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { createSampledRegion, readColor } from "./colors";
import { measureFloatingElement } from "./floating-element";
import { measureField } from "./text-field";

/** Renders SVG `shapes`, given in points, at two pixels a point. */
async function renderRegion(width, height, shapes) {
  const region = createSampledRegion({ width, height }, width, { x: 0, y: 0, w: 1, h: 1 });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${region.width}" height="${region.height}">${shapes}</svg>`;
  const data = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return [region, { width: region.width, height: region.height, data }];
}

describe("a floating element", () => {
  const LIST =
    '<rect width="120" height="120" fill="#eee"/><rect y="50" width="120" height="2" fill="#999"/>';
  const PHOTO =
    '<filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.15"/></filter><rect width="120" height="120"/><rect width="120" height="120" filter="url(#noise)"/>';
  const SHADOW =
    '<filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="4"/></filter><rect x="32" y="36" width="56" height="56" rx="20" opacity="0.3" filter="url(#blur)"/>';

  async function measureButton(radius, { margin = 0, shadow = SHADOW, background = LIST } = {}) {
    const button = `<rect x="32" y="32" width="56" height="56" rx="${radius}" fill="#06f"/>`;
    const [start, extent] = [(32 - margin) / 120, (56 + 2 * margin) / 120];
    const hotspot = { x: start, y: start, w: extent, h: extent };
    return measureFloatingElement(
      hotspot,
      ...(await renderRegion(120, 120, background + shadow + button)),
    );
  }

  test.each([0, 16, 28])("keeps a corner radius of %i", async (radius) => {
    expect(Math.abs((await measureButton(radius)).radius * 56 - radius)).toBeLessThan(2.5);
  });

  test("is found inside a loosely drawn hotspot", async () => {
    const { rect } = await measureButton(28, { margin: 6 });

    expect([rect.x * 120, rect.w * 120]).toEqual([expect.closeTo(32, 0), expect.closeTo(56, -0.5)]);
  });

  test("gets no shadow that it was not drawn with", async () => {
    expect([await measureButton(16), await measureButton(16, { shadow: "" })]).toMatchObject([
      { hasShadow: true },
      { hasShadow: false },
    ]);
  });

  test("is covered, with its shadow, by the rows that pass behind it", async () => {
    const { patch } = await measureButton(28);

    const reds = [51, 70, 93].map((y) => readColor(patch, 120, 2 * y)[0]);

    expect(reds).toEqual([0x99, 0xee, 0xee].map((red) => expect.closeTo(red, -0.8)));
  });

  test("on a photo is covered by a texture, and not by a flat colour", async () => {
    const { patch } = await measureButton(28, { background: PHOTO });

    const reds = Array.from({ length: 112 }, (_, index) => readColor(patch, 64 + index, 120)[0]);

    expect(new Set(reds).size).toBeGreaterThan(25);
  });

  test("on a photo leaves the corners of its box uncovered", async () => {
    const { patch } = await measureButton(28, { background: PHOTO });

    const alphaOffset = (52 * patch.width + 52) * 4 + 3;

    expect(patch.data[alphaOffset]).toBe(0);
  });
});

describe("a text field", () => {
  const drawBox = (x, y, w, h, fill) =>
    `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}"/>`;
  const measureShapes = async (...shapes) =>
    measureField(...(await renderRegion(300, 50, shapes.join(""))));
  const SEARCH_FIELD = [
    drawBox(0, 0, 300, 50, "white"),
    '<rect x="1" y="1" width="298" height="48" rx="24" fill="#f0f0f8" stroke="#888"/>',
    drawBox(16, 16, 18, 18, "#888"),
    drawBox(45, 18, 90, 14, "#888"),
    drawBox(266, 16, 18, 18, "#888"),
  ];

  test("has its text between its icons", async () => {
    const { x, w } = (await measureShapes(...SEARCH_FIELD)).textRect;

    expect([x, x + w].map((fraction) => Math.round(fraction * 300))).toEqual([44, 260]);
  });

  test("takes its background, and a darker shade of its placeholder", async () => {
    expect(await measureShapes(...SEARCH_FIELD)).toMatchObject({
      backgroundColor: "rgb(240, 240, 248)",
      textColor: "rgb(54, 54, 54)",
    });
  });

  test("has light text when it is dark and empty", async () => {
    expect((await measureShapes(drawBox(0, 0, 300, 50, "black"))).textColor).toBe(
      "rgb(204, 204, 204)",
    );
  });

  test("leaves the label above its placeholder uncovered", async () => {
    const { textRect } = await measureShapes(
      drawBox(0, 0, 300, 50, "white"),
      drawBox(16, 6, 40, 9, "black"),
      drawBox(16, 26, 90, 14, "#aaa"),
    );

    expect(textRect.y * 50).toBeGreaterThan(15);
  });
});
