import type { Size } from "../geometry/rect";
import type { Box, ImageShape } from "./page-model";

/** 180 dpi. */
const PIXELS_PER_POINT = 2.5;
/** Keeps a narrow column legible when the reader zooms in. */
const MIN_WIDTH_PX = 480;

export const JPEG_QUALITY_PERCENT = 82;

/** The pixels of a decoded tile that `shape` shows, and the size of the JPEG to reduce them to. */
export function planJpeg({ box, crop }: ImageShape, tileSize: Size): { source: Box; output: Size } {
  const source = {
    x: 0,
    y: crop.y * tileSize.height,
    width: tileSize.width,
    height: crop.h * tileSize.height,
  };
  const width = Math.min(
    Math.max(Math.round(box.width * PIXELS_PER_POINT), MIN_WIDTH_PX),
    source.width,
  );
  return { source, output: { width, height: Math.ceil((source.height * width) / source.width) } };
}
