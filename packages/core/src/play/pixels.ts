import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Size } from "../geometry/rect";
import { listTilesInRange, type Tile } from "../images/renditions";

export const CHANNEL_COUNT = 4;

/** Unpremultiplied RGBA bytes, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** A part of a screen's image, to be read at `width` by `height` pixels. */
export interface PixelRegion extends Size {
  /** Fractions of the image. */
  rect: Rect;
}

/** An image and the rectangle that it covers in a bitmap. */
export interface PlacedImage extends Rect {
  uri: string;
}

/** The tiles that `region` touches, each with the rectangle that it covers in the region's bitmap. */
export function placeTiles(
  image: Size,
  { rect, width, height }: PixelRegion,
  tiles: Tile[] = listTilesInRange(image, rect),
): (Tile & Rect)[] {
  return tiles.map(({ name, y, h }) => ({
    name,
    x: (-rect.x * width) / rect.w,
    y: ((y - rect.y) * height) / rect.h,
    w: width / rect.w,
    h: (h * height) / rect.h,
  }));
}
