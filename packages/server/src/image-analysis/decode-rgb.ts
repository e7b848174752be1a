import type { Size } from "@taptrail/core/geometry/rect";
import type { RgbImage } from "@taptrail/core/image-analysis/gradient-map";
import type { Sharp } from "sharp";

/** Differs from both light and dark artwork, so the outline of an overlay stays visible. */
const TRANSPARENCY_BACKGROUND = "#808080";

export async function decodeRgb(pipeline: Sharp, { width, height }: Size): Promise<RgbImage> {
  const pixels = await pipeline
    .flatten({ background: TRANSPARENCY_BACKGROUND })
    // The default Lanczos kernel rings, which would add false edges.
    .resize(width, height, { fit: "fill", kernel: "linear" })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
  return { width, height, pixels };
}
