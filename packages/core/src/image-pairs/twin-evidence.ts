import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point } from "../geometry/rect";
import { isOnOutline } from "./content-score";
import { sumValues, type RegionContext, type WeightedKeypoint } from "./context";
import { correlatePatch, type ImagePair } from "./correlation";
import { listKeypointsIn, sampleEvenly, type FeatureMap } from "./feature-map";

const MAX_CONTENT_KEYPOINT_COUNT = 96;
/** One differing digit in a control, or else in its row, outweighs the other surroundings. */
export const CONTENT_KEYPOINT_WEIGHT = 4;
const SAME_ROW_FACTOR = 16;
const MAX_MATCH_ERROR = 0.15;
/** A patch prefers one position when its error at the other exceeds this multiple, plus the margin. */
const ERROR_RATIO = 2;
const ERROR_MARGIN = 0.06;

/** How one keypoint fits at one position. `error` is 1 minus the correlation. */
export interface Evidence {
  weight: number;
  error: number;
}

/** The keypoints in and around `rect` that can tell two similar positions apart. */
export function listEvidenceKeypoints(
  map: FeatureMap,
  rect: Rect,
  context: RegionContext,
): WeightedKeypoint[] {
  const content = listKeypointsIn(map, rect).filter((keypoint) => !isOnOutline(rect, keypoint));
  const isInRow = ({ y }: Point): boolean => y >= rect.y && y <= rect.y + rect.h;
  return [
    ...sampleEvenly(content, MAX_CONTENT_KEYPOINT_COUNT).map((keypoint) => ({
      keypoint,
      weight: CONTENT_KEYPOINT_WEIGHT,
    })),
    ...context.samples.map(({ keypoint, weight }) => ({
      keypoint,
      weight: isInRow(keypoint) ? SAME_ROW_FACTOR * weight : weight,
    })),
  ];
}

export function collectEvidence(
  pair: ImagePair,
  keypoints: WeightedKeypoint[],
  offset: Point,
): Evidence[] {
  return keypoints.map(({ keypoint, weight }) => ({
    weight,
    error: 1 - correlatePatch(pair, keypoint, offset),
  }));
}

/** The weight of the keypoints that fit clearly better in `evidence` than in `otherEvidence`. */
export function getExclusiveSupport(evidence: Evidence[], otherEvidence: Evidence[]): number {
  const exclusiveEvidence = evidence.filter(
    ({ error }, index) =>
      error <= MAX_MATCH_ERROR &&
      (otherEvidence[index]?.error ?? 1) > ERROR_RATIO * error + ERROR_MARGIN,
  );
  return sumValues(exclusiveEvidence.map(({ weight }) => weight));
}
