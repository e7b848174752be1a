import { expect, test } from "vitest";
import { clampFrame, zoomFrame } from "../camera/frame";
import { adaptFrame, fitFrame, getCameraLimits, getScrollOvershoot, revealRect } from "./camera";
import { toCanvasRect } from "../geometry/canvas-space";

const layout = {
  canvas: { width: 1000, height: 856 },
  obscuredHeight: 0,
  image: { width: 1200, height: 2400 },
  viewport: { width: 400, height: 800 },
};
const tallLayout = { ...layout, image: { width: 1200, height: 12_000 } };

test("a screen of one viewport is fitted whole and centred", () => {
  expect(fitFrame(layout)).toEqual({ left: 300, top: 28, width: 400, height: 800 });
});

test("a tall screen is fitted down to its fold", () => {
  expect(fitFrame(tallLayout)).toEqual({ left: 300, top: 28, width: 400, height: 4000 });
});

test("a phone on its side shows the top of a portrait screen at a legible width", () => {
  const canvas = { width: 667, height: 323 };
  expect(fitFrame({ ...layout, canvas })).toEqual({
    left: 197.5,
    top: 28,
    width: 272,
    height: 544,
  });
});

test("a tall screen cannot be scrolled past its end", () => {
  const frame = clampFrame({ ...fitFrame(tallLayout), top: -9000 }, getCameraLimits(tallLayout));
  expect(frame.top + frame.height).toBe(828);
});

test("zoom stops at 800%", () => {
  expect(zoomFrame(fitFrame(layout), 100, { left: 0, top: 0 }, getCameraLimits(layout)).width).toBe(
    3200,
  );
});

test("a hotspot at the foot of the screen is revealed above a sheet", () => {
  const sheetLayout = { ...layout, obscuredHeight: 400 };
  const rect = { x: 0, y: 0.9, w: 1, h: 0.1 };
  const frame = clampFrame(
    revealRect(fitFrame(layout), rect, sheetLayout),
    getCameraLimits(sheetLayout),
  );
  expect(toCanvasRect(rect, frame)).toEqual({ left: 300, top: 348, width: 400, height: 80 });
});

test("revealing a hotspot that is in view moves nothing", () => {
  const frame = fitFrame(layout);
  expect(revealRect(frame, { x: 0.2, y: 0.2, w: 0.5, h: 0.1 }, layout)).toEqual(frame);
});

test("a fitted screen is refitted when the window changes", () => {
  const smallLayout = { ...layout, canvas: { width: 600, height: 456 } };
  expect(adaptFrame(fitFrame(layout), layout, smallLayout)).toEqual(fitFrame(smallLayout));
});

test("a zoomed screen keeps its zoom when its image is replaced by a taller one", () => {
  const frame = { left: 100, top: -50, width: 800, height: 1600 };
  expect(adaptFrame(frame, layout, tallLayout)).toEqual({ ...frame, height: 8000 });
});

test("a drag at the canvas's corner scrolls only along the axis that overflows", () => {
  const overshoot = getScrollOvershoot({ left: 1000, top: 850 }, fitFrame(tallLayout), tallLayout);
  expect(overshoot).toEqual({ left: 0, top: 22 });
});
