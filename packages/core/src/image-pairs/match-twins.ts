import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter, type Point } from "../geometry/rect";
import { translateRect } from "../geometry/rect-math";
import { negateOffset, reversePair, type ImagePair } from "./correlation";
import { listKeypointsIn } from "./feature-map";
import {
  isContradicted,
  isSamePosition,
  listStrongMatches,
  matchByContent,
  selectUniqueMatch,
  TWIN_SCORE_MARGIN,
  type RectMatch,
} from "./match-rect";
import { reappearsInRow } from "./offset-votes";

/** About one word. */
const ROW_LABEL_KEYPOINT_COUNT = 16;
const MIN_ROW_LABEL_FRACTION = 0.5;
/** The direction from one twin to another may turn by 35 degrees. */
const MIN_DIRECTION_COSINE = 0.82;
/** A search returns a limited number of offsets, so a larger count of twins may be incomplete. */
const MAX_TWIN_COUNT = 12;
const NO_OFFSET = { x: 0, y: 0 };

/** False when what stood beside `rect`, such as a switch's label, is not beside it at `offset`. */
function keepsRowLabel(pair: ImagePair, rect: Rect, offset: Point): boolean {
  const getDistance = ({ x }: Point): number => Math.abs(x - getCenter(rect).x);
  const label = listKeypointsIn(pair.source, { ...rect, x: 0, w: pair.source.width })
    .filter((keypoint) => !containsPoint(rect, keypoint))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, ROW_LABEL_KEYPOINT_COUNT);
  const keptCount = label.filter((keypoint) => reappearsInRow(pair, keypoint, offset.y)).length;
  return keptCount >= MIN_ROW_LABEL_FRACTION * label.length;
}

/** One match for each position of the target that shows the same content as `rect`. */
function listTwins(pair: ImagePair, rect: Rect): RectMatch[] {
  const twins: RectMatch[] = [];
  for (const match of listStrongMatches(pair, rect)) {
    const isListed = twins.some(({ offset }) => isSamePosition(rect, offset, match.offset));
    if (match.score >= 1 - TWIN_SCORE_MARGIN && !isListed) twins.push(match);
  }
  return twins;
}

/** The unit vectors from `origin` to the other `twins`. */
function listDirections(twins: RectMatch[], origin: RectMatch): Point[] {
  return twins
    .filter((twin) => twin !== origin)
    .map(({ offset }) => ({ x: offset.x - origin.offset.x, y: offset.y - origin.offset.y }))
    .map(({ x, y }) => ({ x: x / Math.hypot(x, y), y: y / Math.hypot(x, y) }));
}

/** True when each of `expectedDirections` has a counterpart of its own in `directions`. */
function hasDirections(directions: Point[], expectedDirections: Point[]): boolean {
  const remainingDirections = [...directions];
  return expectedDirections.every((expected) => {
    const getCosine = ({ x, y }: Point): number => x * expected.x + y * expected.y;
    remainingDirections.sort((first, second) => getCosine(first) - getCosine(second));
    const nearest = remainingDirections.pop();
    return nearest !== undefined && getCosine(nearest) >= MIN_DIRECTION_COSINE;
  });
}

/** The twins that have the others on the same sides as `rect` has, if both images hold as many. */
function listTwinsInSameArrangement(pair: ImagePair, rect: Rect): RectMatch[] {
  const twins = listTwins(pair, rect);
  const sourceTwins = listTwins({ source: pair.source, target: pair.source }, rect);
  const origin = sourceTwins.find(({ offset }) => isSamePosition(rect, offset, NO_OFFSET));
  if (!origin || sourceTwins.length !== twins.length || twins.length > MAX_TWIN_COUNT) return [];
  const sourceDirections = listDirections(sourceTwins, origin);
  return twins.filter((twin) => hasDirections(listDirections(twins, twin), sourceDirections));
}

/** True when the twin at `offset` and a part of the source other than `rect` match each other. */
function isClaimed(pair: ImagePair, rect: Rect, offset: Point): boolean {
  const match = matchByContent(reversePair(pair), translateRect(rect, offset));
  return match !== null && !isSamePosition(rect, match.offset, negateOffset(offset));
}

/** Chooses among twins that their contexts do not tell apart, as after a change of width. */
export function matchAmongTwins(pair: ImagePair, rect: Rect): RectMatch | null {
  const twins = listTwinsInSameArrangement(pair, rect);
  const match = selectUniqueMatch(
    rect,
    twins.filter(({ offset }) => keepsRowLabel(pair, rect, offset)),
  );
  if (!match || isContradicted(pair, rect, match.offset)) return null;
  return isClaimed(pair, rect, match.offset) ? null : match;
}
