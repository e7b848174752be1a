import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point } from "../geometry/rect";
import { translateRect } from "../geometry/rect-math";
import { inflateRect } from "../image-analysis/box-math";
import { negateOffset, reversePair, type ImagePair } from "./correlation";
import { getKeypointBounds, listKeypointsIn, type FeatureMap, type Keypoint } from "./feature-map";
import { reappearsInRow } from "./offset-votes";

/** In pixels, between the keypoints of one line of text. */
const MAX_LINE_HEIGHT = 30;
const MIN_LINE_HEIGHT = 5;
/** The keypoints of two words are at most one line height and this many pixels apart. */
const WORD_GAP_MARGIN = 8;
const MIN_WORD_KEYPOINT_COUNT = 3;
/** Text whose keypoints the source has in the same row is a neighbour that moved closer. */
const MAX_KNOWN_FRACTION = 0.5;
/** In widths of the label. More new text than this is a sentence around it. */
const MAX_GROWTH = 2;
const MIN_LINE_ASPECT_RATIO = 2;
/** How far one corner is found from itself in two images, in pixels. */
const KEYPOINT_TOLERANCE = 2;

/** The keypoints that continue `line` in `direction`, without a gap. */
function listAdjoiningKeypoints(map: FeatureMap, line: Rect, direction: -1 | 1): Keypoint[] {
  const end = direction === 1 ? line.x + line.w : line.x;
  const getDistance = ({ x }: Point): number => direction * (x - end);
  const candidates = listKeypointsIn(map, inflateRect(line, map.width, KEYPOINT_TOLERANCE))
    .filter((keypoint) => getDistance(keypoint) > KEYPOINT_TOLERANCE)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const keypoints: Keypoint[] = [];
  let distance = 0;
  for (const keypoint of candidates) {
    if (getDistance(keypoint) - distance > line.h + WORD_GAP_MARGIN) break;
    distance = getDistance(keypoint);
    keypoints.push(keypoint);
  }
  return keypoints;
}

/** The keypoints of the words that were added at one end of `line`, which moved by `offset`. */
function listAddedKeypoints(
  pair: ImagePair,
  line: Rect,
  offset: Point,
  direction: -1 | 1,
): Keypoint[] {
  const sourceLine = translateRect(line, negateOffset(offset));
  if (listAdjoiningKeypoints(pair.source, sourceLine, direction).length >= MIN_WORD_KEYPOINT_COUNT)
    return [];
  const keypoints = listAdjoiningKeypoints(pair.target, line, direction);
  const knownCount = keypoints.filter((keypoint) =>
    reappearsInRow(reversePair(pair), keypoint, -offset.y),
  ).length;
  const isNewText =
    keypoints.length >= MIN_WORD_KEYPOINT_COUNT &&
    knownCount < MAX_KNOWN_FRACTION * keypoints.length;
  return isNewText ? keypoints : [];
}

/** Moves `rect` by `offset`, and widens it over the words that its one line of text has gained. */
export function extendOverLabel(pair: ImagePair, rect: Rect, offset: Point): Rect {
  const movedRect = translateRect(rect, offset);
  const keypoints = listKeypointsIn(pair.source, rect);
  if (keypoints.length < MIN_WORD_KEYPOINT_COUNT) return movedRect;
  const line = translateRect(getKeypointBounds(keypoints), offset);
  const isTextLine =
    line.h >= MIN_LINE_HEIGHT &&
    line.h <= MAX_LINE_HEIGHT &&
    line.w > MIN_LINE_ASPECT_RATIO * line.h;
  if (!isTextLine) return movedRect;
  const left = listAddedKeypoints(pair, line, offset, -1).at(-1)?.x ?? line.x;
  const right = listAddedKeypoints(pair, line, offset, 1).at(-1)?.x ?? line.x + line.w;
  const growth = right - left - line.w;
  if (growth > MAX_GROWTH * line.w) return movedRect;
  return { ...movedRect, x: movedRect.x + left - line.x, w: movedRect.w + growth };
}
