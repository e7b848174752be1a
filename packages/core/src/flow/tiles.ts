import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point, Size } from "../geometry/rect";
import type { MapCamera } from "./camera";

/** Phones rasterize a whole SVG view into one bitmap, so edges are drawn in tiles of this size. */
export const TILE_SIZE = 384;
/** Content is mounted this many pixels beyond the viewport. */
export const OVERSCAN = 160;
/** Strokes, arrowheads and dots extend this many pixels beyond an edge's bounds. */
const STROKE_MARGIN = 12;

/** The mounted part of the map, in pixels at `camera.scale`. */
export function getMountedRegion({ x, y }: MapCamera, { width, height }: Size): Rect {
  return { x: -x - OVERSCAN, y: -y - OVERSCAN, w: width + 2 * OVERSCAN, h: height + 2 * OVERSCAN };
}

/** `bounds` is in map coordinates, and `region` in pixels at `scale`. */
export function isInRegion(bounds: Rect, scale: number, region: Rect): boolean {
  return (
    bounds.x * scale - STROKE_MARGIN < region.x + region.w &&
    bounds.y * scale - STROKE_MARGIN < region.y + region.h &&
    (bounds.x + bounds.w) * scale + STROKE_MARGIN > region.x &&
    (bounds.y + bounds.h) * scale + STROKE_MARGIN > region.y
  );
}

function listTileOffsets(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / TILE_SIZE);
  const count = Math.ceil((start + length) / TILE_SIZE) - firstIndex;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * TILE_SIZE);
}

/** The top left corners of the tiles that cover `region`. */
export function listTileOrigins(region: Rect): Point[] {
  return listTileOffsets(region.y, region.h).flatMap((y) =>
    listTileOffsets(region.x, region.w).map((x) => ({ x, y })),
  );
}
