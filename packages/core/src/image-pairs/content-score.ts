import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point } from "../geometry/rect";
import { translateRect } from "../geometry/rect-math";
import { negateOffset, reversePair, scorePatch, type ImagePair } from "./correlation";
import { listKeypointsIn, sampleEvenly } from "./feature-map";

const MAX_KEYPOINT_COUNT = 48;
const MAX_CORNER_RADIUS = 28;
/** A patch this near a control's outline also shows what is behind the control. */
const OUTLINE_WIDTH = 3;
const OUTLINE_WEIGHT = 0.25;
const LUMINANCE_TOLERANCE = 16;
/** Small enough that a recoloured control stays a twin of those that kept the colour. */
const RECOLORING_PENALTY = 0.08;
/** In pixels. Glyphs and icons snap to the pixel grid one by one. */
const MAX_SHIFT = { x: 2, y: 1 };
const SHIFT_PENALTY = 0.05;
/** Below this the content is unrelated, and not worth 15 times the correlations. */
const MIN_RIGID_SCORE = 0.2;

/** Treats `rect` as a control with fully rounded ends. */
export function isOnOutline(rect: Rect, { x, y }: Point): boolean {
  const radius = Math.min(rect.w / 2, rect.h / 2, MAX_CORNER_RADIUS);
  const distanceX = Math.max(rect.x + radius - x, x - (rect.x + rect.w - radius), 0);
  const distanceY = Math.max(rect.y + radius - y, y - (rect.y + rect.h - radius), 0);
  return Math.hypot(distanceX, distanceY) > radius - OUTLINE_WIDTH;
}

function isRecolored({ source, target }: ImagePair, { x, y }: Point, offset: Point): boolean {
  const targetIndex = Math.round(y + offset.y) * target.width + Math.round(x + offset.x);
  const difference = (source.pixels[y * source.width + x] ?? 0) - (target.pixels[targetIndex] ?? 0);
  return Math.abs(difference) > LUMINANCE_TOLERANCE;
}

/** The best score of the patch at `point` within `MAX_SHIFT` of `offset`. */
function scoreShiftedPatch(pair: ImagePair, point: Point, offset: Point): number {
  let bestScore = scorePatch(pair, point, offset);
  for (let y = -MAX_SHIFT.y; y <= MAX_SHIFT.y; y++) {
    for (let x = -MAX_SHIFT.x; x <= MAX_SHIFT.x; x++) {
      const maxScore = 1 - SHIFT_PENALTY * Math.hypot(x, y);
      if (maxScore <= bestScore) continue;
      const score = scorePatch(pair, point, { x: offset.x + x, y: offset.y + y });
      bestScore = Math.max(bestScore, maxScore * score);
    }
  }
  return bestScore;
}

function sumScores(
  pair: ImagePair,
  rect: Rect,
  offset: Point,
  scoreKeypoint: typeof scorePatch,
): { score: number; weight: number } {
  const total = { score: 0, weight: 0 };
  for (const keypoint of sampleEvenly(listKeypointsIn(pair.source, rect), MAX_KEYPOINT_COUNT)) {
    const weight = isOnOutline(rect, keypoint) ? OUTLINE_WEIGHT : 1;
    const colorFactor = isRecolored(pair, keypoint, offset) ? 1 - RECOLORING_PENALTY : 1;
    total.score += weight * colorFactor * scoreKeypoint(pair, keypoint, offset);
    total.weight += weight;
  }
  return total;
}

/**
 * The fraction of the keypoints, in `rect` of the source and at `offset` from it in the target,
 * that the other image has too. Two blank regions score 1.
 */
export function scoreContent(
  pair: ImagePair,
  rect: Rect,
  offset: Point,
  scoreKeypoint = scorePatch,
): number {
  const forward = sumScores(pair, rect, offset, scoreKeypoint);
  const backward = sumScores(
    reversePair(pair),
    translateRect(rect, offset),
    negateOffset(offset),
    scoreKeypoint,
  );
  const weight = forward.weight + backward.weight;
  return weight === 0 ? 1 : (forward.score + backward.score) / weight;
}

/** Like `scoreContent`, for content whose parts have moved slightly against each other. */
export function scoreDeformedContent(pair: ImagePair, rect: Rect, offset: Point): number {
  const rigidScore = scoreContent(pair, rect, offset);
  return rigidScore < MIN_RIGID_SCORE
    ? rigidScore
    : scoreContent(pair, rect, offset, scoreShiftedPatch);
}
