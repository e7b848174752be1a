import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter, type Point } from "../geometry/rect";
import { getArea, translateRect } from "../geometry/rect-math";
import { inflateRect, scaleRect } from "../image-analysis/box-math";
import { fitRectToBorders, isClosedBox } from "./borders";
import { scoreDeformedContent } from "./content-score";
import { negateOffset, type ImagePair } from "./correlation";
import { computeFeatureMap, getKeypointBounds, listKeypointsIn } from "./feature-map";
import { resampleArea } from "./gray-image";
import { isOccupied, STRONG_SCORE } from "./match-rect";
import { voteForOffsets } from "./offset-votes";

/** Within 2% of 1, the search at equal scale finds the control. */
const SCALES = [0.7, 0.75, 0.8, 0.85, 0.9, 0.95, 1.05, 1.1, 1.16, 1.23, 1.3, 1.4, 1.5];
const FINE_SCALE_FACTORS = [0.97, 0.985, 1, 1.015, 1.03];
/** A second position that scores within this of the best makes the match ambiguous. */
const AMBIGUITY_MARGIN = 0.1;
const MATCH_COUNT_PER_SCALE = 3;
const CROP_MARGIN = 16;
/** Fewer keypoints would match something at one of so many scales. */
const MIN_KEYPOINT_COUNT = 6;
/** Bounds the cost, at the size of a card. */
const MAX_AREA = 60_000;

interface ResizedMatch {
  rect: Rect;
  score: number;
  scale: number;
}

/** Where no border shows the new size, only the content is scaled and the padding stays. */
function fitScaledRect(pair: ImagePair, rect: Rect, offset: Point, scale: number): Rect {
  const fittedRect = fitRectToBorders(pair, rect, offset);
  if (isClosedBox(pair.target, fittedRect)) return fittedRect;
  const content = getKeypointBounds(listKeypointsIn(pair.source, rect));
  const paddedRect = {
    x: content.x - (content.x - rect.x) / scale,
    y: content.y - (content.y - rect.y) / scale,
    w: content.w + (rect.w - content.w) / scale,
    h: content.h + (rect.h - content.h) / scale,
  };
  return translateRect(paddedRect, offset);
}

function listMatchesAtScale(pair: ImagePair, rect: Rect, scale: number): ResizedMatch[] {
  const area = inflateRect(rect, CROP_MARGIN);
  const source = computeFeatureMap(resampleArea(pair.source.original, area, scale));
  const croppedPair = { source, target: pair.target };
  const croppedRect = scaleRect(translateRect(rect, negateOffset(area)), scale);
  return voteForOffsets(
    croppedPair,
    listKeypointsIn(source, croppedRect),
    MATCH_COUNT_PER_SCALE,
  ).map((offset) => ({
    rect: fitScaledRect(croppedPair, croppedRect, offset, scale),
    score: scoreDeformedContent(croppedPair, croppedRect, offset),
    scale,
  }));
}

/** Best first. */
function listMatches(
  pair: ImagePair,
  rect: Rect,
  scales: number[],
  minScore: number,
): ResizedMatch[] {
  return scales
    .flatMap((scale) => listMatchesAtScale(pair, rect, scale))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score);
}

/** The positions at which the target shows the content of `rect` larger or smaller, best first. */
export function listResizedMatches(pair: ImagePair, rect: Rect): ResizedMatch[] {
  if (getArea(rect) > MAX_AREA || listKeypointsIn(pair.source, rect).length < MIN_KEYPOINT_COUNT)
    return [];
  const [coarseMatch] = listMatches(pair, rect, SCALES, STRONG_SCORE / 2);
  if (!coarseMatch) return [];
  const fineScales = FINE_SCALE_FACTORS.map((factor) => factor * coarseMatch.scale);
  return listMatches(pair, rect, fineScales, STRONG_SCORE);
}

/** Finds a control that was drawn larger or smaller, with its label. */
export function matchResized(pair: ImagePair, rect: Rect): Rect | null {
  const matches = listResizedMatches(pair, rect);
  const [best] = matches;
  if (!best) return null;
  // A field's label, at another size and without the field, is a heading or a caption.
  if (isClosedBox(pair.source, rect) && !isClosedBox(pair.target, best.rect)) return null;
  const isUnique = matches
    .filter(({ score }) => score > best.score - AMBIGUITY_MARGIN)
    .every((match) => containsPoint(best.rect, getCenter(match.rect)));
  return isUnique && !isOccupied(pair, rect, best.rect) ? best.rect : null;
}
