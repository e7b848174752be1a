import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, type Point } from "../geometry/rect";
import { scorePatch, type ImagePair } from "./correlation";
import { listKeypointsAround, sampleEvenly, type FeatureMap, type Keypoint } from "./feature-map";

const NEAR_KEYPOINT_COUNT = 24;
const FAR_KEYPOINT_COUNT = 24;
const RANGE_KEYPOINT_COUNT = 800;
const DISTANCE_OFFSET = 8;

/** A row's label names its switch from across the screen, and a card's title the link below it. */
const NEIGHBORHOODS = [
  { horizontalWeight: 0.025, share: 0.68 },
  { horizontalWeight: 1, share: 0.32 },
];

export interface WeightedKeypoint {
  keypoint: Keypoint;
  weight: number;
}

/** The keypoints around a region. */
export interface RegionContext {
  nearestKeypoints: Keypoint[];
  /** The nearest and a sample of the others, with weights that fall with distance and sum to 1. */
  samples: WeightedKeypoint[];
}

function getProximity(rect: Rect, { x, y }: Point, horizontalWeight: number): number {
  const gapX = Math.max(rect.x - x, x - rect.x - rect.w, 0);
  const gapY = Math.max(rect.y - y, y - rect.y - rect.h, 0);
  const distance = DISTANCE_OFFSET + horizontalWeight * gapX + gapY;
  return 1 / (distance * distance * distance);
}

export function collectContext(map: FeatureMap, rect: Rect): RegionContext {
  const keypointsAround = [rect.y, rect.y + rect.h].flatMap((y) =>
    listKeypointsAround(map, y, RANGE_KEYPOINT_COUNT),
  );
  const keypoints = [...new Set(keypointsAround)].filter(
    (keypoint) => !containsPoint(rect, keypoint),
  );
  const context: RegionContext = { nearestKeypoints: [], samples: [] };
  for (const { horizontalWeight, share } of NEIGHBORHOODS) {
    const neighbors = keypoints
      .map((keypoint) => ({ keypoint, weight: getProximity(rect, keypoint, horizontalWeight) }))
      .sort((first, second) => second.weight - first.weight);
    const nearest = neighbors.slice(0, NEAR_KEYPOINT_COUNT);
    const samples = [
      ...nearest,
      ...sampleEvenly(neighbors.slice(NEAR_KEYPOINT_COUNT), FAR_KEYPOINT_COUNT),
    ];
    const scale = share / sumValues(samples.map(({ weight }) => weight));
    context.nearestKeypoints.push(...nearest.map(({ keypoint }) => keypoint));
    context.samples.push(
      ...samples.map(({ keypoint, weight }) => ({ keypoint, weight: weight * scale })),
    );
  }
  return context;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** The weight of the keypoints of `context` that reappear at `offset`, from 0 to 1. */
export function scoreContext(pair: ImagePair, context: RegionContext, offset: Point): number {
  return sumValues(
    context.samples.map(({ keypoint, weight }) => weight * scorePatch(pair, keypoint, offset)),
  );
}
