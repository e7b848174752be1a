import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter, type Point } from "../geometry/rect";
import { translateRect } from "../geometry/rect-math";
import { getIntersectionOverUnion } from "../image-analysis/box-math";
import { scoreContent } from "./content-score";
import { collectContext, scoreContext, type RegionContext } from "./context";
import { negateOffset, reversePair, type ImagePair } from "./correlation";
import { listKeypointsIn, type FeatureMap } from "./feature-map";
import { reappearsInRow, voteForOffsets } from "./offset-votes";
import {
  collectEvidence,
  CONTENT_KEYPOINT_WEIGHT,
  getExclusiveSupport,
  listEvidenceKeypoints,
  type Evidence,
} from "./twin-evidence";

const MAX_CONTENT_OFFSET_COUNT = 16;
const MAX_CONTEXT_OFFSET_COUNT = 4;
/** A content score from which a match without twins needs no support from its context. */
export const STRONG_SCORE = 0.7;
export const MIN_SCORE = 0.3;
export const MIN_CONTEXT_SCORE = 0.12;
/** Candidates whose content scores differ by less are twins, and their contexts decide. */
export const TWIN_SCORE_MARGIN = 0.18;
/** How much the scores of equal content differ between subpixel positions. */
const SCORE_NOISE = 0.05;
const MIN_SUPPORT_RATIO = 1.5;
/** Half the weight of a whole context. */
const CLEAR_SUPPORT_MARGIN = 0.5;
const MIN_SAME_NEIGHBOR_FRACTION = 0.8;
const SAME_POSITION_OVERLAP = 0.7;

export interface RectMatch {
  offset: Point;
  score: number;
}

interface Candidate extends RectMatch {
  evidence: Evidence[];
}

interface Ranking {
  best: Candidate;
  /** Other positions that show the same content. */
  twins: Candidate[];
  context: RegionContext;
  /** At the offset of `best`. */
  contextScore: number;
}

export function isSamePosition(rect: Rect, first: Point, second: Point): boolean {
  const overlap = getIntersectionOverUnion(translateRect(rect, first), translateRect(rect, second));
  return overlap >= SAME_POSITION_OVERLAP;
}

export function selectUniqueMatch(rect: Rect, matches: RectMatch[]): RectMatch | null {
  const [first] = matches;
  return first && matches.every(({ offset }) => isSamePosition(rect, offset, first.offset))
    ? first
    : null;
}

export function voteWithContext(pair: ImagePair, context: RegionContext): Point[] {
  return voteForOffsets(pair, context.nearestKeypoints, MAX_CONTEXT_OFFSET_COUNT);
}

/** Best first, without the offsets that lead out of the target. */
export function scoreOffsets(
  pair: ImagePair,
  rect: Rect,
  offsets: Point[],
  minScore = MIN_SCORE,
): RectMatch[] {
  const targetBounds = { x: 0, y: 0, w: pair.target.width, h: pair.target.height };
  return [...new Map(offsets.map((offset) => [`${offset.x},${offset.y}`, offset])).values()]
    .filter((offset) => containsPoint(targetBounds, getCenter(translateRect(rect, offset))))
    .map((offset) => ({ offset, score: scoreContent(pair, rect, offset) }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score);
}

function getSupport(candidate: Candidate, twin: Candidate): number {
  const contentAdvantage = Math.max(candidate.score - twin.score - SCORE_NOISE, 0);
  return contentAdvantage + getExclusiveSupport(candidate.evidence, twin.evidence);
}

/** Finds the positions that show the content of `rect`, and lets the context choose among them. */
function rankCandidates(pair: ImagePair, rect: Rect, expectedOffset: Point): Ranking | null {
  const context = collectContext(pair.source, rect);
  const matches = scoreOffsets(pair, rect, [
    expectedOffset,
    ...voteForOffsets(pair, listKeypointsIn(pair.source, rect), MAX_CONTENT_OFFSET_COUNT),
    ...voteWithContext(pair, context),
  ]);
  const evidenceKeypoints = listEvidenceKeypoints(pair.source, rect, context);
  const candidates = matches
    .filter(({ score }) => score >= (matches[0]?.score ?? 0) - TWIN_SCORE_MARGIN)
    .map((match) => ({
      ...match,
      evidence: collectEvidence(pair, evidenceKeypoints, match.offset),
    }));
  if (candidates.length === 0) return null;
  const best = candidates.reduce((leader, candidate) =>
    getSupport(candidate, leader) > getSupport(leader, candidate) ? candidate : leader,
  );
  const twins = candidates.filter(({ offset }) => !isSamePosition(rect, offset, best.offset));
  return { best, twins, context, contextScore: scoreContext(pair, context, best.offset) };
}

function isDecisive({ best, twins, contextScore }: Ranking): boolean {
  const hasEqualTwin = twins.some(
    (twin) =>
      twin.score > best.score - TWIN_SCORE_MARGIN / 2 &&
      getSupport(best, twin) < CONTENT_KEYPOINT_WEIGHT,
  );
  if (hasEqualTwin && contextScore < MIN_CONTEXT_SCORE) return false;
  return twins.every((twin) => getSupport(best, twin) > MIN_SUPPORT_RATIO * getSupport(twin, best));
}

/** True when the search from the region at `offset` back into the source ends at `rect`. */
function isMutualMatch(pair: ImagePair, rect: Rect, offset: Point): boolean {
  const backwardOffset = negateOffset(offset);
  const ranking = rankCandidates(reversePair(pair), translateRect(rect, offset), backwardOffset);
  return (
    ranking !== null &&
    isDecisive(ranking) &&
    isSamePosition(rect, ranking.best.offset, backwardOffset)
  );
}

/** True when `targetRect` shows a part of the source other than `rect`, which moved there. */
export function isOccupied(pair: ImagePair, rect: Rect, targetRect: Rect): boolean {
  const match = rankCandidates(reversePair(pair), targetRect, { x: 0, y: 0 })?.best;
  if (!match || match.score < STRONG_SCORE) return false;
  const otherRect = translateRect(targetRect, match.offset);
  if (containsPoint(rect, getCenter(otherRect))) return false;
  const offset = negateOffset(match.offset);
  const ranking = rankCandidates(pair, otherRect, offset);
  return (
    ranking !== null && (!isDecisive(ranking) || isSamePosition(rect, ranking.best.offset, offset))
  );
}

/** True when the context of `rect` clearly prefers another position to the one at `offset`. */
export function isContradicted(pair: ImagePair, rect: Rect, offset: Point): boolean {
  const ranking = rankCandidates(pair, rect, offset);
  if (!ranking) return false;
  const { best, twins } = ranking;
  return twins
    .filter((twin) => isSamePosition(rect, twin.offset, offset))
    .some((twin) => getSupport(best, twin) - getSupport(twin, best) >= CLEAR_SUPPORT_MARGIN);
}

/** A changed label shifts sideways within its control, so the context may share only `offset.y`. */
function getContextScore(pair: ImagePair, context: RegionContext, offset: Point): number {
  const offsets = [offset, { x: 0, y: offset.y }];
  return Math.max(...offsets.map((shift) => scoreContext(pair, context, shift)));
}

/** True when only the surroundings of `rect` can identify it. */
function isBlankArea(map: FeatureMap, rect: Rect): boolean {
  return map.keypoints.length > 0 && listKeypointsIn(map, rect).length === 0;
}

/** The positions at which the target shows the content of `rect`, best first. */
export function listStrongMatches(pair: ImagePair, rect: Rect): RectMatch[] {
  const offsets = voteForOffsets(
    pair,
    listKeypointsIn(pair.source, rect),
    MAX_CONTENT_OFFSET_COUNT,
  );
  return scoreOffsets(pair, rect, offsets, STRONG_SCORE);
}

/** Among twins, finds the one that nothing else explains, in a row whose controls were reordered. */
function matchInReorderedRow(
  pair: ImagePair,
  rect: Rect,
  { best, twins, context }: Ranking,
): RectMatch | null {
  const neighbors = context.nearestKeypoints;
  const hasSameNeighbors = ({ offset }: RectMatch): boolean =>
    neighbors.filter((keypoint) => reappearsInRow(pair, keypoint, offset.y)).length >
    MIN_SAME_NEIGHBOR_FRACTION * neighbors.length;
  const matches = [best, ...twins]
    .filter((match) => match.score >= STRONG_SCORE && hasSameNeighbors(match))
    .filter(({ offset }) => !isOccupied(pair, rect, translateRect(rect, offset)));
  return selectUniqueMatch(rect, matches);
}

/** Where the content of `rect` went, or null when it is gone or the images leave a doubt. */
export function matchByContent(pair: ImagePair, rect: Rect): RectMatch | null {
  const ranking = rankCandidates(pair, rect, { x: 0, y: 0 });
  if (!ranking) return null;
  const { best, context } = ranking;
  const isBlank = isBlankArea(pair.source, rect);
  const isSupported =
    (best.score >= STRONG_SCORE && !isBlank) ||
    getContextScore(pair, context, best.offset) >= MIN_CONTEXT_SCORE;
  if (isDecisive(ranking) && isSupported && isMutualMatch(pair, rect, best.offset)) return best;
  return isBlank ? null : matchInReorderedRow(pair, rect, ranking);
}
