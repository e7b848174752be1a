import type { Heatmap } from "@taptrail/protocol/results";
import { clamp, type Size } from "../geometry/rect";
import { HEATMAP_GRID_SIZE } from "./heatmap";

type Color = readonly [red: number, green: number, blue: number];

/** The inferno ramp at steps of 0.1, from 0.3: its darker start would vanish on dark artwork. */
const HEAT_RAMP: readonly Color[] = [
  [106, 23, 110],
  [147, 38, 103],
  [188, 55, 84],
  [221, 81, 58],
  [243, 120, 25],
  [252, 165, 10],
  [246, 215, 70],
  [252, 255, 164],
];

/** Odd, so that one pixel lies exactly on each cell's centre. */
const PIXELS_PER_CELL = 9;
export const HEAT_BITMAP_SIZE = HEATMAP_GRID_SIZE * PIXELS_PER_CELL;

/** A cell's glow reaches this many times its longer side. */
const GLOW_RADIUS_CELLS = 1.7;
const MAX_GLOW_RADIUS_CELLS = 4;
const MIN_GLOW_RADIUS_CELLS = 0.9;
const MAX_OPACITY = 0.72;
/** Enough that adjacent steps differ by at most 1 in any channel. */
const PALETTE_STEP_COUNT = 700;

export function getHeatColor(intensity: number): Color {
  const position = clamp(intensity, 0, 1) * (HEAT_RAMP.length - 1);
  const [lower, upper] = [HEAT_RAMP[Math.floor(position)], HEAT_RAMP[Math.ceil(position)]];
  const mixChannel = (channel: 0 | 1 | 2): number => {
    const [start, end] = [lower?.[channel] ?? 0, upper?.[channel] ?? 0];
    return Math.round(start + (end - start) * (position % 1));
  };
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

export function getMaxCount(cells: Heatmap["cells"]): number {
  return Math.max(0, ...cells.map((cell) => cell.count));
}

/** Radii in bitmap pixels that look round on `image`, as far as the shape of its cells allows. */
function getGlowRadii({ width, height }: Size): { radiusX: number; radiusY: number } {
  const radius = Math.min(
    GLOW_RADIUS_CELLS * Math.max(width, height),
    MAX_GLOW_RADIUS_CELLS * Math.min(width, height),
  );
  return {
    radiusX: Math.max(radius / width, MIN_GLOW_RADIUS_CELLS) * PIXELS_PER_CELL,
    radiusY: Math.max(radius / height, MIN_GLOW_RADIUS_CELLS) * PIXELS_PER_CELL,
  };
}

/** One cell's glow, row by row. It reaches `reachX` and `reachY` pixels from its centre. */
interface GlowKernel {
  reachX: number;
  reachY: number;
  weights: Float32Array;
}

function createGlowKernel(image: Size): GlowKernel {
  const { radiusX, radiusY } = getGlowRadii(image);
  const [reachX, reachY] = [Math.floor(radiusX), Math.floor(radiusY)];
  const weights: number[] = [];
  for (let y = -reachY; y <= reachY; y++) {
    for (let x = -reachX; x <= reachX; x++)
      weights.push(Math.max(1 - (x / radiusX) ** 2 - (y / radiusY) ** 2, 0) ** 3);
  }
  return { reachX, reachY, weights: new Float32Array(weights) };
}

function colorPixels(intensities: Float32Array, coverages: Float32Array): Uint8Array<ArrayBuffer> {
  const palette = Array.from({ length: PALETTE_STEP_COUNT + 1 }, (_, step) =>
    getHeatColor(step / PALETTE_STEP_COUNT),
  );
  const pixels = new Uint8Array(4 * intensities.length);
  for (let index = 0; index < intensities.length; index++) {
    const intensity = intensities[index] ?? 0;
    const color = palette[Math.round(intensity * PALETTE_STEP_COUNT)];
    if (intensity === 0 || !color) continue;
    const opacity = Math.min(0.6 * (coverages[index] ?? 0) + 1.4 * intensity, MAX_OPACITY);
    pixels[4 * index] = color[0];
    pixels[4 * index + 1] = color[1];
    pixels[4 * index + 2] = color[2];
    pixels[4 * index + 3] = Math.round(255 * opacity);
  }
  return pixels;
}

/**
 * Draws the grid as a square of unpremultiplied RGBA pixels, to be stretched over `image`. Each
 * cell glows with a peak of its count over the maximum. Glows combine by their maximum and not by
 * their sum, so no pixel claims more taps than a cell has.
 */
export function renderHeatPixels(cells: Heatmap["cells"], image: Size): Uint8Array<ArrayBuffer> {
  const { reachX, reachY, weights } = createGlowKernel(image);
  const maxCount = getMaxCount(cells);
  const intensities = new Float32Array(HEAT_BITMAP_SIZE ** 2);
  const coverages = new Float32Array(HEAT_BITMAP_SIZE ** 2);
  const clampToBitmap = (value: number): number => clamp(value, 0, HEAT_BITMAP_SIZE - 1);

  for (const { column, row, count } of cells) {
    const peak = count / maxCount;
    const centerX = Math.floor((column + 0.5) * PIXELS_PER_CELL);
    const centerY = Math.floor((row + 0.5) * PIXELS_PER_CELL);
    const [left, right] = [clampToBitmap(centerX - reachX), clampToBitmap(centerX + reachX)];
    const [top, bottom] = [clampToBitmap(centerY - reachY), clampToBitmap(centerY + reachY)];
    for (let y = top; y <= bottom; y++) {
      const weightOffset = (y - centerY + reachY) * (2 * reachX + 1) + reachX - centerX;
      for (let x = left; x <= right; x++) {
        const weight = weights[weightOffset + x] ?? 0;
        const index = y * HEAT_BITMAP_SIZE + x;
        if (weight * peak > (intensities[index] ?? 0)) intensities[index] = weight * peak;
        if (weight > (coverages[index] ?? 0)) coverages[index] = weight;
      }
    }
  }
  return colorPixels(intensities, coverages);
}

/** An SVG path with one circle per dot, for an image that is drawn at `size`. */
export function buildDotsPath(dots: Heatmap["dots"], size: Size, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0 `;
  const circle = `${halfCircle}${2 * radius} 0${halfCircle}${-2 * radius} 0`;
  return dots
    .map(
      ({ x, y }) =>
        `M${(x * size.width - radius).toFixed(1)} ${(y * size.height).toFixed(1)}${circle}`,
    )
    .join("");
}
