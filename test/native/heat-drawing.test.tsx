/** @jest-environment <rootDir>/test/native/support/skia-environment.cjs */
import * as skia from "@shopify/react-native-skia/lib/module/headless";
import { buildDotsPath, getHeatColor, renderHeatPixels } from "@taptrail/core/results/heat-pixels";
import { HeatDrawing } from "@/features/results/heatmap/heat-drawing";

// The native container needs the JSI module; the plain one draws through CanvasKit.
jest.mock("@shopify/react-native-skia/lib/module/sksg/Container", () =>
  jest.requireActual("@shopify/react-native-skia/lib/module/sksg/Container.js"),
);

// drawOffscreen awaits its own commit, which act() would hold back.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const SIZE = { width: 360, height: 1080 };

/** Paints `marks` with the real Skia, through CanvasKit. Returns a reader of RGBA pixels. */
async function paintMarks(marks) {
  const surface = skia.makeOffscreenSurface(SIZE.width, SIZE.height);
  const image = await skia.drawOffscreen(surface, <HeatDrawing marks={marks} size={SIZE} />);
  const format = {
    width: 1,
    height: 1,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: skia.AlphaType.Unpremul,
  };
  return (x: number, y: number) => [...image.readPixels(x, y, format)];
}

test("Skia paints a cell at its position, in the colour of its intensity", async () => {
  const cells = [
    { column: 10, row: 30, count: 1 },
    { column: 30, row: 5, count: 2 },
  ];
  const readPixel = await paintMarks({ pixels: renderHeatPixels(cells, SIZE), dotPaths: [] });

  const expectedColor = getHeatColor(0.5).map((channel) => expect.closeTo(channel, -1));
  expect(readPixel(94, 823).slice(0, 3)).toEqual(expectedColor);
  expect(readPixel(180, 540)).toEqual([0, 0, 0, 0]);
});

test("Skia paints a dot at the exact position of its tap", async () => {
  const path = buildDotsPath([{ x: 0.25, y: 0.5, isMiss: true }], SIZE, 4.5);
  const readPixel = await paintMarks({ pixels: null, dotPaths: [{ path, color: "#ff0000" }] });

  expect([readPixel(90, 540), readPixel(100, 540)]).toEqual([
    [255, 0, 0, 255],
    [0, 0, 0, 0],
  ]);
});
