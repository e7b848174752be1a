import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, type Point } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { findCorners } from "./corners";
import { smoothImage, type GrayImage } from "./gray-image";

/** Half the size of the patch around a keypoint. It is wider than high, as text is. */
export const PATCH_RADIUS: Point = { x: 7, y: 4 };

/** A corner. Each descriptor bit tells whether one sample of its patch is above the patch's mean. */
export interface Keypoint extends Point {
  upperBits: number;
  lowerBits: number;
}

/** Smoothed luminance with its keypoints, which are sorted by y. */
export interface FeatureMap extends GrayImage {
  keypoints: Keypoint[];
  /** The luminance before smoothing. */
  original: GrayImage;
}

function describeKeypoint({ width, pixels }: GrayImage, { x, y }: Point): Keypoint {
  const firstIndex = (y - PATCH_RADIUS.y) * width + x - PATCH_RADIUS.x;
  // 8 rows of 8 samples, in every second column.
  const getSample = (bit: number): number =>
    pixels[firstIndex + (bit >> 3) * width + 2 * (bit & 7)] ?? 0;
  let mean = 0;
  for (let bit = 0; bit < 64; bit++) mean += getSample(bit) / 64;
  let upperBits = 0;
  let lowerBits = 0;
  for (let bit = 0; bit < 32; bit++) {
    if (getSample(bit) > mean) upperBits |= 1 << bit;
    if (getSample(bit + 32) > mean) lowerBits |= 1 << bit;
  }
  return { x, y, upperBits, lowerBits };
}

export function computeFeatureMap(original: GrayImage): FeatureMap {
  const image = smoothImage(original);
  const corners = findCorners(image, { x: PATCH_RADIUS.x + 1, y: PATCH_RADIUS.y + 1 });
  return {
    ...image,
    original,
    keypoints: corners.map((corner) => describeKeypoint(image, corner)),
  };
}

function countBits(value: number): number {
  const pairs = value - ((value >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** The Hamming distance, from 0 to 32. Light on dark equals dark on light. */
export function getDescriptorDistance(first: Keypoint, second: Keypoint): number {
  const distance =
    countBits(first.upperBits ^ second.upperBits) + countBits(first.lowerBits ^ second.lowerBits);
  return Math.min(distance, 64 - distance);
}

/** The index of the first keypoint at or below `y`. */
function findKeypointIndex({ keypoints }: FeatureMap, y: number): number {
  let low = 0;
  let high = keypoints.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((keypoints[middle]?.y ?? 0) < y) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function listKeypointsIn(map: FeatureMap, rect: Rect): Keypoint[] {
  return map.keypoints
    .slice(findKeypointIndex(map, rect.y), findKeypointIndex(map, rect.y + rect.h + 1))
    .filter((keypoint) => containsPoint(rect, keypoint));
}

export function getKeypointBounds(keypoints: Keypoint[]): Rect {
  return getBounds(keypoints.map(({ x, y }) => ({ x, y, w: 0, h: 0 })));
}

/** Up to `count` keypoints on each side of the line `y`. */
export function listKeypointsAround(map: FeatureMap, y: number, count: number): Keypoint[] {
  const index = findKeypointIndex(map, y);
  return map.keypoints.slice(Math.max(index - count, 0), index + count);
}

/** At most `maxCount` evenly spaced items. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const rate = Math.min(maxCount / items.length, 1);
  return items.filter((_, index) => Math.floor((index + 1) * rate) > Math.floor(index * rate));
}
