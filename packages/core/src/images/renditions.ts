import type { Size } from "../geometry/rect";

const MAX_TILE_WIDTH_PX = 2880;
const MAX_TILE_STRIDE_PX = 3200;
/** Bounds the memory of an encoder. Any phone screen exported at 3x still fits one tile. */
const MAX_TILE_PIXELS = 4_000_000;
/** Each tile extends this far under the next one, so that no rounding can open a gap. */
export const TILE_OVERLAP_PX = 16;

const THUMBNAIL_WIDTH_PX = 400;
const MAX_THUMBNAIL_ASPECT_RATIO = 2.4;

export type RenditionName = "thumbnail" | `tile-${number}`;

/** A vertical span, in fractions of the image height. */
export interface VerticalRange {
  y: number;
  h: number;
}

/** A full-width strip of an image. Draw tiles in order, so that each covers its predecessor's end. */
export interface Tile extends VerticalRange {
  name: RenditionName;
}

export function isRenditionName(name: string): name is RenditionName {
  return /^(thumbnail|tile-(0|[1-9]\d{0,4}))$/.test(name);
}

function limitWidth({ width, height }: Size, maxWidth: number): Size {
  if (width <= maxWidth) return { width, height };
  return { width: maxWidth, height: Math.max(Math.round((height * maxWidth) / width), 1) };
}

/** The pixel size of the bitmap that the tiles are cut from. */
export function getTiledSize(image: Size): Size {
  return limitWidth(image, MAX_TILE_WIDTH_PX);
}

export function listTiles(image: Size): Tile[] {
  const { width, height } = getTiledSize(image);
  const stridePx = Math.min(Math.floor(MAX_TILE_PIXELS / width), MAX_TILE_STRIDE_PX);
  const tileCount = Math.max(Math.ceil((height - TILE_OVERLAP_PX) / stridePx), 1);
  return Array.from({ length: tileCount }, (_, index) => {
    const topPx = index * stridePx;
    const heightPx = Math.min(stridePx + TILE_OVERLAP_PX, height - topPx);
    return { name: `tile-${index}`, y: topPx / height, h: heightPx / height };
  });
}

export function listRenditionNames(image: Size): RenditionName[] {
  return ["thumbnail", ...listTiles(image).map((tile) => tile.name)];
}

export function listTilesInRange(image: Size, range: VerticalRange): Tile[] {
  return listTiles(image).filter((tile) => tile.y < range.y + range.h && tile.y + tile.h > range.y);
}

/** The fraction of the image height, from the top, that the thumbnail and the placeholder show. */
export function getThumbnailCoverage({ width, height }: Size): number {
  return Math.min((width * MAX_THUMBNAIL_ASPECT_RATIO) / height, 1);
}

export function getThumbnailSize(image: Size): Size {
  const height = Math.round(image.height * getThumbnailCoverage(image));
  return limitWidth({ width: image.width, height }, THUMBNAIL_WIDTH_PX);
}
