import type { Size } from "@taptrail/core/geometry/rect";
import { getThumbnailCoverage } from "@taptrail/core/images/renditions";
import type { Pixels } from "@taptrail/core/play/pixels";

/** Decodes the part of the image at `uri` that a thumbnail shows, scaled to `size`. */
export async function readThumbnailPixels(uri: string, { width, height }: Size): Promise<Pixels> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a ${width}x${height} canvas`);
  const sourceHeight = Math.round(image.height * getThumbnailCoverage(image));
  const bitmap = await createImageBitmap(image, 0, 0, image.width, sourceHeight, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: "high",
  });
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}
