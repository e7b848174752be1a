import { expect, test } from "vitest";
import { fillArea, resolveViewport } from "./viewport";

test.each([
  [390, 844, "phone"],
  [750, 1334, "phone"],
  [1080, 2400, "phone"],
  [1440, 3120, "phone"],
  [1560, 3376, "phone"],
  [1170, 43_845, "phone"],
  [768, 1024, "tablet"],
  [1668, 2388, "tablet"],
  [2360, 1640, "tablet"],
  [2732, 2048, "tablet"],
  [1440, 1024, "desktop"],
  [1440, 5200, "desktop"],
  [1920, 1080, "desktop"],
  [1920, 4000, "desktop"],
  [2880, 1800, "desktop"],
])("%i x %i is guessed to be a %s", (width, height, kind) => {
  expect(resolveViewport(null, [{ width, height }]).kind).toBe(kind);
});

test("most of the first screens decide", () => {
  const phone = { width: 1170, height: 2532 };

  expect(resolveViewport(null, [{ width: 1920, height: 1080 }, phone, phone])).toEqual({
    kind: "phone",
    width: 390,
    height: 844,
  });
});

test("the viewport takes the shape of the first screen that is one device high", () => {
  const screens = [
    { width: 1080, height: 6000 },
    { width: 1080, height: 2160 },
  ];

  expect(resolveViewport(null, screens)).toEqual({ kind: "phone", width: 390, height: 780 });
});

test("a chosen kind wins, and turns with its screens", () => {
  expect(resolveViewport("phone", [{ width: 2532, height: 1170 }])).toEqual({
    kind: "phone",
    width: 844,
    height: 390,
  });
});

test.each([
  ["a portrait prototype on an upright phone", [390, 844], [430, 932], 430],
  ["a portrait prototype above a keyboard", [390, 844], [430, 400], 430],
  ["a portrait prototype on a phone on its side", [390, 844], [932, 430], 390],
  ["a landscape prototype on a phone on its side", [844, 390], [932, 430], 932],
])("the stage's width for %s", (_name, viewport, area, expectedWidth) => {
  const toSize = ([width, height]) => ({ width, height });
  expect(fillArea(toSize(viewport), toSize(area)).width).toBe(expectedWidth);
});

test("cropped dialogs and sheets before a phone's screen do not suggest a desktop", () => {
  const overlays = [280, 300, 400, 500, 560].map((height) => ({ width: 780, height }));

  expect(resolveViewport(null, [...overlays, { width: 780, height: 1600 }])).toEqual({
    kind: "phone",
    width: 390,
    height: 800,
  });
});

test("desktop screens outvote a wider export of a phone's screen", () => {
  const desktopScreen = { width: 1280, height: 720 };

  expect(
    resolveViewport(null, [desktopScreen, desktopScreen, { width: 1290, height: 2796 }]).kind,
  ).toBe("desktop");
});
