import type { Size } from "../geometry/rect";

/** 8-bit RGB pixels, row by row. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Per pixel, the largest channel difference between its opposite neighbours. */
export interface GradientMap extends Size {
  magnitudes: Uint8Array;
}

function getColorDistance(pixels: Uint8Array, firstIndex: number, secondIndex: number): number {
  let distance = 0;
  for (let channel = 0; channel < 3; channel++) {
    const difference =
      (pixels[firstIndex * 3 + channel] ?? 0) - (pixels[secondIndex * 3 + channel] ?? 0);
    distance = Math.max(distance, Math.abs(difference));
  }
  return distance;
}

export function computeGradientMap({ width, height, pixels }: RgbImage): GradientMap {
  const magnitudes = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const upOffset = y > 0 ? width : 0;
    const downOffset = y < height - 1 ? width : 0;
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      magnitudes[index] = Math.max(
        getColorDistance(pixels, x > 0 ? index - 1 : index, x < width - 1 ? index + 1 : index),
        getColorDistance(pixels, index - upOffset, index + downOffset),
      );
    }
  }
  return { width, height, magnitudes };
}
