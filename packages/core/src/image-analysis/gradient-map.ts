import type { Size } from "../geometry/rect";
import { getColorDistance } from "./color-distance";

/** 8-bit RGB pixels, row by row. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Per pixel, the largest channel difference between its opposite neighbours. */
export interface GradientMap extends Size {
  magnitudes: Uint8Array;
}

export function computeGradientMap({ width, height, pixels }: RgbImage): GradientMap {
  const magnitudes = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const upStep = y > 0 ? 3 * width : 0;
    const downStep = y < height - 1 ? 3 * width : 0;
    for (let x = 0; x < width; x++) {
      const offset = 3 * (y * width + x);
      const leftStep = x > 0 ? 3 : 0;
      const rightStep = x < width - 1 ? 3 : 0;
      magnitudes[y * width + x] = Math.max(
        getColorDistance(pixels, pixels, offset - leftStep, offset + rightStep),
        getColorDistance(pixels, pixels, offset - upStep, offset + downStep),
      );
    }
  }
  return { width, height, magnitudes };
}
