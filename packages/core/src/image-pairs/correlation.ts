import type { Point } from "../geometry/rect";
import { PATCH_RADIUS, type FeatureMap } from "./feature-map";

const PATCH_WIDTH = 2 * PATCH_RADIUS.x + 1;
const PATCH_HEIGHT = 2 * PATCH_RADIUS.y + 1;
/** Unrelated text seldom correlates above the first value, and equal text seldom below the second. */
const MISMATCH_CORRELATION = 0.72;
const MATCH_CORRELATION = 0.9;

/** Two images at the same pixels per point. An offset leads from `source` to `target`. */
export interface ImagePair {
  source: FeatureMap;
  target: FeatureMap;
}

export function reversePair({ source, target }: ImagePair): ImagePair {
  return { source: target, target: source };
}

export function negateOffset({ x, y }: Point): Point {
  return { x: -x, y: -y };
}

/**
 * The absolute normalised cross-correlation of the patch at `point` with the one at `offset` from
 * it, which ignores a change of colours. Subtracting each row's mean ignores dividers and baselines.
 */
export function correlatePatch({ source, target }: ImagePair, point: Point, offset: Point): number {
  const left = point.x - PATCH_RADIUS.x;
  const top = point.y - PATCH_RADIUS.y;
  const targetLeft = Math.floor(left + offset.x);
  const targetTop = Math.floor(top + offset.y);
  const { width, height, pixels } = target;
  if (targetLeft < 0 || targetLeft + PATCH_WIDTH >= width) return 0;
  if (targetTop < 0 || targetTop + PATCH_HEIGHT >= height) return 0;
  const fractionX = left + offset.x - targetLeft;
  const fractionY = top + offset.y - targetTop;

  let covariance = 0;
  let sourceVariance = 0;
  let targetVariance = 0;
  for (let row = 0; row < PATCH_HEIGHT; row++) {
    const sourceStart = (top + row) * source.width + left;
    const targetStart = (targetTop + row) * width + targetLeft;
    let sourceSum = 0;
    let targetSum = 0;
    let leftValue =
      (pixels[targetStart] ?? 0) * (1 - fractionY) + (pixels[targetStart + width] ?? 0) * fractionY;
    for (let column = 0; column < PATCH_WIDTH; column++) {
      const index = targetStart + column + 1;
      const rightValue =
        (pixels[index] ?? 0) * (1 - fractionY) + (pixels[index + width] ?? 0) * fractionY;
      const targetValue = leftValue + (rightValue - leftValue) * fractionX;
      const sourceValue = source.pixels[sourceStart + column] ?? 0;
      leftValue = rightValue;
      sourceSum += sourceValue;
      targetSum += targetValue;
      covariance += sourceValue * targetValue;
      sourceVariance += sourceValue * sourceValue;
      targetVariance += targetValue * targetValue;
    }
    covariance -= (sourceSum * targetSum) / PATCH_WIDTH;
    sourceVariance -= (sourceSum * sourceSum) / PATCH_WIDTH;
    targetVariance -= (targetSum * targetSum) / PATCH_WIDTH;
  }
  return Math.abs(covariance) / Math.sqrt((sourceVariance + 1) * (targetVariance + 1));
}

/** 1 when the patch at `point` reappears at `offset`, and 0 when it does not. */
export function scorePatch(pair: ImagePair, point: Point, offset: Point): number {
  const excess = correlatePatch(pair, point, offset) - MISMATCH_CORRELATION;
  return Math.min(Math.max(excess / (MATCH_CORRELATION - MISMATCH_CORRELATION), 0), 1);
}

export function sumPatchScores(pair: ImagePair, points: readonly Point[], offset: Point): number {
  return points.reduce((sum, point) => sum + scorePatch(pair, point, offset), 0);
}

const DIRECTIONS: Point[] = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

/** Climbs from `initialOffset` to the quarter pixel at which the patches at `points` correlate best. */
export function refineOffset(
  pair: ImagePair,
  points: readonly Point[],
  initialOffset: Point,
): Point {
  const correlateAt = (offset: Point): number =>
    points.reduce((sum, point) => sum + correlatePatch(pair, point, offset), 0);
  let best = { offset: initialOffset, correlation: correlateAt(initialOffset) };
  for (const step of [1, 0.5, 0.25]) {
    if (best.correlation > 0.995 * points.length) break;
    for (const { x, y } of DIRECTIONS) {
      const offset = { x: best.offset.x + x * step, y: best.offset.y + y * step };
      const correlation = correlateAt(offset);
      if (correlation > best.correlation) best = { offset, correlation };
    }
  }
  return best.offset;
}
