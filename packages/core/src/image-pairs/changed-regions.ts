import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { ChangedRegions } from "@taptrail/protocol/routes/image-analysis";
import { clamp, clampRect, type Point } from "../geometry/rect";
import { getBounds, getOverlap } from "../geometry/rect-math";
import { getGap, scaleRect } from "../image-analysis/box-math";
import type { RgbImage } from "../image-analysis/gradient-map";
import { scoreContent } from "./content-score";
import { reversePair, type ImagePair } from "./correlation";
import { listKeypointsIn, sampleEvenly, type FeatureMap } from "./feature-map";
import { createEqualWidthPair, type DecodedPair } from "./image-pair";
import { STRONG_SCORE } from "./match-rect";
import { voteForOffsets } from "./offset-votes";

/** Cells are compared, and blocks of cells vote for the offsets by which content moved. */
const CELL_SIZE = { w: 16, h: 8 };
const BLOCK_SIZE = { w: 96, h: 48 };
const MIN_BLOCK_KEYPOINT_COUNT = 2;
const BLOCK_VOTER_COUNT = 8;
const MAX_OFFSET_COUNT = 8;
/** How far from a block that moved the same offset is tried. */
const OFFSET_RANGE = 500;
const COLOR_TOLERANCE = 14;
const CONTRAST_TOLERANCE = 0.2;
const MAX_DIFFERING_PIXEL_COUNT = 3;
const BACKGROUND_TOLERANCE = 3;
const MERGE_GAP = { x: 32, y: 8 };

interface Comparison {
  pair: ImagePair;
  image: RgbImage;
  otherImage: RgbImage;
}

/** The least and greatest value of `channel` among the pixels less than `radius` from `center`. */
function getValueRange(
  { width, height, pixels }: RgbImage,
  center: Point,
  radius: number,
  channel: number,
): { min: number; max: number } {
  const range = { min: 255, max: 0 };
  for (
    let y = Math.max(Math.floor(center.y - radius) + 1, 0);
    y < Math.min(center.y + radius, height);
    y++
  ) {
    for (
      let x = Math.max(Math.floor(center.x - radius) + 1, 0);
      x < Math.min(center.x + radius, width);
      x++
    ) {
      const value = pixels[3 * (y * width + x) + channel] ?? 0;
      range.min = Math.min(range.min, value);
      range.max = Math.max(range.max, value);
    }
  }
  return range;
}

/** The tolerance grows with the local contrast, since edges differ between export scales. */
function isPixelDifferent(
  { image, otherImage }: Comparison,
  index: number,
  otherPoint: Point,
): boolean {
  const otherIndex = Math.round(otherPoint.y) * otherImage.width + Math.round(otherPoint.x);
  for (let channel = 0; channel < 3; channel++) {
    const value = image.pixels[3 * index + channel] ?? 0;
    if (Math.abs(value - (otherImage.pixels[3 * otherIndex + channel] ?? 0)) <= COLOR_TOLERANCE)
      continue;
    const { min, max } = getValueRange(otherImage, otherPoint, 1, channel);
    const surroundings = getValueRange(otherImage, otherPoint, 2, channel);
    const tolerance = COLOR_TOLERANCE + CONTRAST_TOLERANCE * (surroundings.max - surroundings.min);
    if (value < min - tolerance || value > max + tolerance) return true;
  }
  return false;
}

/** Beyond its edges the other image repeats, so a longer plain background is no change. */
function isCellEqual(comparison: Comparison, cell: Rect, offset: Point): boolean {
  const { width, height } = comparison.otherImage;
  let differingCount = 0;
  for (let y = cell.y; y < cell.y + cell.h; y++) {
    const otherY = clamp(y + offset.y, 0, height - 1);
    for (let x = cell.x; x < cell.x + cell.w; x++) {
      const otherX = clamp(x + offset.x, 0, width - 1);
      if (isPixelDifferent(comparison, y * comparison.image.width + x, { x: otherX, y: otherY }))
        differingCount += 1;
    }
    if (differingCount > MAX_DIFFERING_PIXEL_COUNT) return false;
  }
  return true;
}

/** Content that moves covers and uncovers plain background, which is no change of its own. */
function isBackground({ width, pixels, keypoints }: FeatureMap, cell: Rect): boolean {
  if (keypoints.length === 0) return false;
  const firstValue = pixels[cell.y * width + cell.x] ?? 0;
  for (let y = cell.y; y < cell.y + cell.h; y++) {
    const row = pixels.subarray(y * width + cell.x, y * width + cell.x + cell.w);
    if (row.some((value) => Math.abs(value - firstValue) > BACKGROUND_TOLERANCE)) return false;
  }
  return true;
}

function* splitIntoTiles(area: Rect, size: Pick<Rect, "w" | "h">): Generator<Rect> {
  for (let y = area.y; y < area.y + area.h; y += size.h) {
    for (let x = area.x; x < area.x + area.w; x += size.w)
      yield getOverlap({ x, y, ...size }, area);
  }
}

function findBlockOffset(pair: ImagePair, block: Rect): Point | undefined {
  const keypoints = listKeypointsIn(pair.source, block);
  if (keypoints.length < MIN_BLOCK_KEYPOINT_COUNT) return undefined;
  return voteForOffsets(pair, sampleEvenly(keypoints, BLOCK_VOTER_COUNT), 1).find(
    (offset) => scoreContent(pair, block, offset) >= STRONG_SCORE,
  );
}

/** The offsets of the blocks nearest to `block`, without repeats. */
function listNearbyOffsets(movedBlocks: { block: Rect; offset: Point }[], block: Rect): Point[] {
  const offsets = new Map<string, Point>();
  const nearbyBlocks = movedBlocks
    .map(({ block: { x, y }, offset }) => ({
      offset,
      distance: Math.hypot(x - block.x, y - block.y),
    }))
    .filter(({ distance }) => distance < OFFSET_RANGE)
    .sort((first, second) => first.distance - second.distance);
  for (const { offset } of nearbyBlocks) {
    if (offsets.size === MAX_OFFSET_COUNT) break;
    offsets.set(`${Math.round(offset.x)},${Math.round(offset.y)}`, offset);
  }
  return [...offsets.values()];
}

function mergeIntoRegions(regions: Rect[], rect: Rect): Rect[] {
  const neighbors = regions.filter((region) => {
    const gap = getGap(region, rect);
    return gap.x <= MERGE_GAP.x && gap.y <= MERGE_GAP.y;
  });
  if (neighbors.length === 0) return [...regions, rect];
  const otherRegions = regions.filter((region) => !neighbors.includes(region));
  return mergeIntoRegions(otherRegions, getBounds([rect, ...neighbors]));
}

/** The regions of `image`, in fractions, that `otherImage` shows neither there nor moved. */
function findUnmatchedRegions(comparison: Comparison): Rect[] {
  const { pair, image, otherImage } = comparison;
  const blocks = [...splitIntoTiles({ x: 0, y: 0, w: image.width, h: image.height }, BLOCK_SIZE)];
  const listChangedCells = (cells: Rect[], offset: Point): Rect[] =>
    cells.filter((cell) => !isCellEqual(comparison, cell, offset));
  const changedBlocks = blocks
    .map((block) => ({
      block,
      cells: listChangedCells([...splitIntoTiles(block, CELL_SIZE)], { x: 0, y: 0 }),
    }))
    .filter(({ cells }) => cells.length > 0);
  const movedBlocks = changedBlocks.flatMap(({ block }) => {
    const offset = findBlockOffset(pair, block);
    return offset ? [{ block, offset }] : [];
  });
  const bottomOffset = { x: 0, y: otherImage.height - image.height };
  return changedBlocks
    .flatMap(({ block, cells }) =>
      [...listNearbyOffsets(movedBlocks, block), bottomOffset].reduce(listChangedCells, cells),
    )
    .filter((cell) => !isBackground(pair.source, cell))
    .reduce(mergeIntoRegions, [])
    .map((region) => clampRect(scaleRect(region, 1 / image.width, 1 / image.height)));
}

/** `source` is the earlier image. */
export function findChangedRegions({ source, target }: DecodedPair): ChangedRegions {
  const pair = createEqualWidthPair(source, target);
  return {
    regions: findUnmatchedRegions({ pair: reversePair(pair), image: target, otherImage: source }),
    previousRegions: findUnmatchedRegions({ pair, image: source, otherImage: target }),
  };
}
