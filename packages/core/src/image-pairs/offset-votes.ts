import { memoizeByIdentity } from "../documents/row-index";
import type { Point } from "../geometry/rect";
import { correlatePatch, refineOffset, type ImagePair } from "./correlation";
import {
  getDescriptorDistance,
  listKeypointsAround,
  sampleEvenly,
  type FeatureMap,
  type Keypoint,
} from "./feature-map";

const MAX_VOTER_COUNT = 24;
const REFINEMENT_POINT_COUNT = 5;
const MAX_DESCRIPTOR_DISTANCE = 10;
const MIN_VOTE_CORRELATION = 0.7;
/** Keypoints searched above and below a region: many screens' worth, yet a bound on a long page. */
const SEARCH_KEYPOINT_COUNT = 10_000;
/** A keypoint with more equals is part of a pattern, such as a dot grid, and identifies nothing. */
const MAX_SIMILAR_KEYPOINT_COUNT = 1000;
const MAX_VOTE_COUNT = 96;
const HALF_WEIGHT_DISTANCE = 20_000;
/** The least weight of a candidate, as a fraction of the best one's. */
const MIN_RELATIVE_WEIGHT = 0.2;
const STRONG_VOTE_WEIGHT = 0.65;
const CLUSTER_RADIUS = 1.5;

interface Vote {
  offset: Point;
  weight: number;
}

interface OffsetVotes extends Vote {
  voters: Keypoint[];
}

function areOffsetsClose(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) <= CLUSTER_RADIUS && Math.abs(first.y - second.y) <= CLUSTER_RADIUS
  );
}

/** Neighbouring regions share most of their context, so a keypoint's votes are kept per target. */
const getVoteCache = memoizeByIdentity((_target: FeatureMap) => new Map<Keypoint, Vote[]>());

/** Distance only breaks ties, so that the nearest of many twins become candidates. */
function getVoteWeight(correlation: number, { x, y }: Point): number {
  return correlation ** 4 / (1 + (Math.abs(x) + Math.abs(y)) / HALF_WEIGHT_DISTANCE);
}

function computeVotes(pair: ImagePair, voter: Keypoint): Vote[] {
  const offsets: Point[] = [];
  for (const candidate of listKeypointsAround(pair.target, voter.y, SEARCH_KEYPOINT_COUNT)) {
    if (getDescriptorDistance(voter, candidate) > MAX_DESCRIPTOR_DISTANCE) continue;
    if (offsets.length === MAX_SIMILAR_KEYPOINT_COUNT) return [];
    offsets.push({ x: candidate.x - voter.x, y: candidate.y - voter.y });
  }
  const votes: Vote[] = [];
  for (const offset of offsets) {
    const correlation = correlatePatch(pair, voter, offset);
    if (correlation >= MIN_VOTE_CORRELATION)
      votes.push({ offset, weight: getVoteWeight(correlation, offset) });
  }
  return votes.sort((first, second) => second.weight - first.weight).slice(0, MAX_VOTE_COUNT);
}

function listVotes(pair: ImagePair, voter: Keypoint): Vote[] {
  const cache = getVoteCache(pair.target);
  const votes = cache.get(voter) ?? computeVotes(pair, voter);
  cache.set(voter, votes);
  return votes;
}

/** True when the target has the patch of `keypoint` anywhere in the row `offsetY` below it. */
export function reappearsInRow(pair: ImagePair, keypoint: Keypoint, offsetY: number): boolean {
  return listVotes(pair, keypoint).some(
    ({ offset, weight }) => Math.abs(offset.y - offsetY) <= 1 && weight >= STRONG_VOTE_WEIGHT,
  );
}

function collectVotes(pair: ImagePair, voters: Keypoint[]): OffsetVotes[] {
  const votesByOffset = new Map<number, OffsetVotes>();
  for (const voter of voters) {
    for (const { offset, weight } of listVotes(pair, voter)) {
      const key = offset.y * (pair.source.width + pair.target.width) + offset.x;
      const votes = votesByOffset.get(key) ?? { offset, voters: [], weight: 0 };
      votes.voters.push(voter);
      votes.weight += weight;
      votesByOffset.set(key, votes);
    }
  }
  return [...votesByOffset.values()];
}

/** The offsets at which most of `keypoints` reappear in the target, best first. */
export function voteForOffsets(pair: ImagePair, keypoints: Keypoint[], maxCount: number): Point[] {
  const allVotes = collectVotes(pair, sampleEvenly(keypoints, MAX_VOTER_COUNT));
  const peaks: OffsetVotes[] = [];
  for (const votes of allVotes.sort((first, second) => second.weight - first.weight)) {
    if (peaks.length === maxCount || votes.weight < MIN_RELATIVE_WEIGHT * (peaks[0]?.weight ?? 0))
      break;
    if (!peaks.some((peak) => areOffsetsClose(peak.offset, votes.offset))) peaks.push(votes);
  }
  return peaks.map(({ offset, voters }) =>
    refineOffset(pair, sampleEvenly(voters, REFINEMENT_POINT_COUNT), offset),
  );
}
