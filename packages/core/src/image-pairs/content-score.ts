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

function sumScores(pair: ImagePair, rect: Rect, offset: Point): { score: number; weight: number } {
  const total = { score: 0, weight: 0 };
  for (const keypoint of sampleEvenly(listKeypointsIn(pair.source, rect), MAX_KEYPOINT_COUNT)) {
    const weight = isOnOutline(rect, keypoint) ? OUTLINE_WEIGHT : 1;
    const colorFactor = isRecolored(pair, keypoint, offset) ? 1 - RECOLORING_PENALTY : 1;
    total.score += weight * colorFactor * scorePatch(pair, keypoint, offset);
    total.weight += weight;
  }
  return total;
}

/**
 * The fraction of the keypoints, in `rect` of the source and at `offset` from it in the target,
 * that the other image has too. Two blank regions score 1.
 */
export function scoreContent(pair: ImagePair, rect: Rect, offset: Point): number {
  const forward = sumScores(pair, rect, offset);
  const backward = sumScores(reversePair(pair), translateRect(rect, offset), negateOffset(offset));
  const weight = forward.weight + backward.weight;
  return weight === 0 ? 1 : (forward.score + backward.score) / weight;
}
