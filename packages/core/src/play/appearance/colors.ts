import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point, Size } from "../../geometry/rect";
import { CHANNEL_COUNT, type PixelRegion, type Pixels } from "../pixels";

const MAX_PIXELS_PER_POINT = 2;
const MAX_PIXEL_COUNT = 150_000;
/** Colours that agree in all but this many low bits of each channel count as one. */
const IGNORED_BIT_COUNT = 2;

export type Color = readonly number[];

export const WHITE: Color = [255, 255, 255];
export const BLACK: Color = [0, 0, 0];

export interface SampledRegion extends PixelRegion {
  pixelsPerPoint: number;
}

/** `rect` of an image that is `widthInPoints` wide, at a resolution fit for measuring. */
export function createSampledRegion(image: Size, widthInPoints: number, rect: Rect): SampledRegion {
  const width = rect.w * widthInPoints;
  const height = (rect.h * widthInPoints * image.height) / image.width;
  const pixelsPerPoint = Math.min(
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_PIXELS_PER_POINT,
  );
  return {
    rect,
    pixelsPerPoint,
    width: Math.ceil(width * pixelsPerPoint),
    height: Math.ceil(height * pixelsPerPoint),
  };
}

/** Red, green and blue, as seen on a white background. */
export function readColor({ width, data }: Pixels, x: number, y: number): Color {
  const offset = (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT;
  const opacity = (data[offset + 3] ?? 0) / 255;
  const readChannel = (index: number): number =>
    255 + ((data[offset + index] ?? 0) - 255) * opacity;
  return [readChannel(0), readChannel(1), readChannel(2)];
}

/** Undefined outside the bitmap. */
export function findColor(pixels: Pixels, { x, y }: Point): Color | undefined {
  const isInBitmap = x >= 0 && y >= 0 && x < pixels.width && y < pixels.height;
  return isInBitmap ? readColor(pixels, x, y) : undefined;
}

/** Row by row. */
export function listColors(pixels: Pixels): Color[] {
  const { width, height } = pixels;
  return Array.from({ length: width * height }, (_, index) =>
    readColor(pixels, index % width, index / width),
  );
}

export function mixColors(first: Color, second: Color, secondWeight: number): Color {
  return first.map((value, index) => value + ((second[index] ?? 0) - value) * secondWeight);
}

/** The mean of the largest group of similar colours. */
export function findDominantColor(colors: Color[]): Color {
  const groups = new Map<number, { count: number; mean: Color }>();
  let largestGroup = { count: 0, mean: WHITE };
  for (const color of colors) {
    const key = color.reduce((bits, value) => (bits << 8) | (value >> IGNORED_BIT_COUNT), 0);
    const { count, mean } = groups.get(key) ?? { count: 0, mean: color };
    const group = { count: count + 1, mean: mixColors(mean, color, 1 / (count + 1)) };
    groups.set(key, group);
    if (group.count > largestGroup.count) largestGroup = group;
  }
  return largestGroup.mean;
}

/** Relative luminance, as WCAG defines it. */
export function getLuminance(color: Color): number {
  const [red = 0, green = 0, blue = 0] = color
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function formatColor(color: Color): string {
  return `rgb(${color.map(Math.round).join(", ")})`;
}
