import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { getBounds } from "../geometry/rect-math";
import { findSmallestEnclosing, getGap, isInside } from "./box-math";
import { isText } from "./label-shapes";
import type { PageFeatures } from "./page-features";

const CAPTION = { minWidth: 11, maxWidth: 110, maxHeight: 17 };
const PICTURE_SIZE = { min: 13, max: 84 };
const MAX_CAPTION_GAP = 20;
/** A badge moves the centre of its icon to the right. */
const PICTURE_OFFSET = { min: -3, max: 16 };
const MAX_TILE_WIDTH = 200;
const MAX_ROW_GAP = 70;
/** Of a tile's height to that of its content, where nothing bounds it. */
const PADDED_HEIGHT_RATIO = 1.4;
const MAX_HEIGHT_RATIO = 2;

/** A picture and the caption that is centred below it. */
interface Tile extends Rect {
  caption: Rect;
}

function findTile(caption: Rect, marks: Rect[]): Tile | undefined {
  if (caption.w < CAPTION.minWidth || caption.w > CAPTION.maxWidth) return undefined;
  if (caption.h > Math.min(CAPTION.maxHeight, 0.8 * caption.w)) return undefined;
  const centerX = getCenter(caption).x;
  const parts = marks.filter((mark) => {
    const gap = caption.y - mark.y - mark.h;
    const isAbove = mark.x <= centerX + 4 && mark.x + mark.w >= centerX - 4;
    return isAbove && gap >= 0 && gap <= MAX_CAPTION_GAP;
  });
  if (parts.length === 0) return undefined;
  const picture = getBounds(parts);
  const offset = getCenter(picture).x - centerX;
  const isPicture =
    picture.h >= Math.max(PICTURE_SIZE.min, caption.h + 1) &&
    picture.w - 2 * Math.max(offset, 0) <= 1.7 * picture.h &&
    offset >= PICTURE_OFFSET.min &&
    offset <= PICTURE_OFFSET.max;
  return isPicture ? { ...getBounds([picture, caption]), caption } : undefined;
}

function getOffsetX(first: Rect, second: Rect): number {
  return Math.abs(getCenter(first).x - getCenter(second).x);
}

function getOffsetY(first: Tile, second: Tile): number {
  return Math.abs(first.caption.y - second.caption.y);
}

function listRow(tile: Tile, tiles: Tile[]): Tile[] {
  return tiles.filter((other) => getOffsetY(tile, other) <= 4);
}

/** The nearest of `labels` counts as a tile, because a caption can touch its icon and merge with it. */
function getColumnPitch(tile: Tile, tiles: Tile[], labels: Rect[]): number {
  if (listRow(tile, tiles).length < 2) return Infinity;
  const neighbors = labels.filter(
    (label) => getGap(label, tile.caption).y < 0 && getGap(label, tile).x > 0,
  );
  return Math.min(...neighbors.map((label) => getOffsetX(tile.caption, label)));
}

function isOnlyContent(tile: Tile, container: Rect, labels: Rect[]): boolean {
  return labels.every((label) => !isInside(label, container) || isInside(label, tile));
}

function findCell(
  tile: Tile,
  tiles: Tile[],
  { page, surfaces, labels }: PageFeatures,
): Rect | undefined {
  const stackedTiles = tiles.filter(
    (other) =>
      getOffsetX(tile.caption, other.caption) <= 3 &&
      getGap(tile, other).y >= 0 &&
      getGap(tile, other).y <= MAX_ROW_GAP,
  );
  // A tile that is alone in the last row is as wide as the one above it.
  const w = Math.min(
    ...[tile, ...stackedTiles].map((other) => getColumnPitch(other, tiles, labels)),
  );
  const container = findSmallestEnclosing(tile, surfaces) ?? page;
  const hasOwnOutline = container.w < 1.5 * w;
  if (w > MAX_TILE_WIDTH || w < tile.caption.w) return undefined;
  if (hasOwnOutline) return isOnlyContent(tile, container, labels) ? container : undefined;

  const x = getCenter(tile.caption).x - w / 2;
  // The shortest tile has no badge.
  const content = listRow(tile, tiles).reduce((shortest, other) =>
    other.h < shortest.h ? other : shortest,
  );
  if (container.h <= MAX_HEIGHT_RATIO * content.h) return { ...container, x, w };
  const rowPitch = Math.min(...stackedTiles.map((other) => getOffsetY(tile, other)));
  const h = stackedTiles.length > 0 ? rowPitch : PADDED_HEIGHT_RATIO * content.h;
  return { x, y: getCenter(content).y - h / 2, w, h };
}

/** The cells of launchers, icon grids and action bars: captioned pictures side by side. */
export function findTiles(features: PageFeatures): Rect[] {
  const captions = features.labels.filter((label) => label.hasPlainBackground);
  const pictures = features.surfaces
    .filter(({ w, h }) => Math.max(w, h) <= PICTURE_SIZE.max)
    .filter((surface) => !captions.some((label) => isText(label) && isInside(label, surface)));
  const marks = [...pictures, ...features.labels];
  const tiles = captions.flatMap((caption) => findTile(caption, marks) ?? []);
  return tiles.flatMap((tile) => findCell(tile, tiles, features) ?? []);
}
