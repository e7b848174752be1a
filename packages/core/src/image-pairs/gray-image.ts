import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, type Size } from "../geometry/rect";
import type { RgbImage } from "../image-analysis/gradient-map";

/** 8-bit luminance, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export function computeLuminance({ width, height, pixels }: RgbImage): GrayImage {
  const luminance = new Uint8Array(width * height);
  for (let index = 0; index < luminance.length; index++) {
    const red = pixels[3 * index] ?? 0;
    const green = pixels[3 * index + 1] ?? 0;
    const blue = pixels[3 * index + 2] ?? 0;
    luminance[index] = (5 * red + 9 * green + 2 * blue) >> 4;
  }
  return { width, height, pixels: luminance };
}

/** Applies a 3x3 binomial filter, so that a shift by half a pixel changes little. */
export function smoothImage({ width, height, pixels: luminance }: GrayImage): GrayImage {
  const smoothed = new Uint8Array(luminance.length);
  const columnSums = new Uint16Array(width);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const rowAbove = Math.max(y - 1, 0) * width;
    const rowBelow = Math.min(y + 1, height - 1) * width;
    for (let x = 0; x < width; x++) {
      const outerSum = (luminance[rowAbove + x] ?? 0) + (luminance[rowBelow + x] ?? 0);
      columnSums[x] = outerSum + 2 * (luminance[row + x] ?? 0);
    }
    for (let x = 0; x < width; x++) {
      const left = columnSums[Math.max(x - 1, 0)] ?? 0;
      const right = columnSums[Math.min(x + 1, width - 1)] ?? 0;
      smoothed[row + x] = (left + 2 * (columnSums[x] ?? 0) + right + 8) >> 4;
    }
  }
  return { width, height, pixels: smoothed };
}

/** `area` of `image`, enlarged by `scale` with bilinear interpolation. Edge pixels repeat outwards. */
export function resampleArea(image: GrayImage, area: Rect, scale: number): GrayImage {
  const width = Math.round(area.w * scale);
  const height = Math.round(area.h * scale);
  const pixels = new Uint8Array(width * height);
  const interpolateRow = (index: number, fraction: number): number =>
    (image.pixels[index] ?? 0) * (1 - fraction) + (image.pixels[index + 1] ?? 0) * fraction;
  for (let row = 0; row < height; row++) {
    const y = clamp(area.y + (row + 0.5) / scale - 0.5, 0, image.height - 1);
    const top = Math.floor(y);
    for (let column = 0; column < width; column++) {
      const x = clamp(area.x + (column + 0.5) / scale - 0.5, 0, image.width - 1);
      const left = Math.floor(x);
      const upper = interpolateRow(top * image.width + left, x - left);
      const lower = interpolateRow((top + 1) * image.width + left, x - left);
      pixels[row * width + column] = Math.round(upper + (lower - upper) * (y - top));
    }
  }
  return { width, height, pixels };
}
