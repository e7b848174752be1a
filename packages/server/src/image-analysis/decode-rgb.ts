import { buffer } from "node:stream/consumers";
import type { Size } from "@taptrail/core/geometry/rect";
import type { RgbImage } from "@taptrail/core/image-analysis/gradient-map";
import type { Sharp } from "sharp";
import { openOriginal } from "../media/decode-image";
import { createMissingImageError } from "../media/image-access";
import { getOriginalPath } from "../media/image-paths";
import type { ImageRow } from "../media/image-rows";
import type { MediaStore } from "../media/store";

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

export async function decodeOriginal(
  mediaStore: MediaStore,
  { orgId, key }: ImageRow,
  size: Size,
): Promise<RgbImage> {
  const original = await mediaStore.readObject(getOriginalPath({ orgId, imageKey: key }));
  if (!original) throw createMissingImageError();
  return decodeRgb(await openOriginal(await buffer(original.stream)), size);
}
