import { JPEG_QUALITY_PERCENT, planJpeg } from "@taptrail/core/export/jpeg-plan";
import { PAGE_COLORS, type ImageShape } from "@taptrail/core/export/page-model";
import type { Size } from "@taptrail/core/geometry/rect";

export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a ${width}x${height} canvas`);
  return context;
}

export async function encodeJpeg(shape: ImageShape, tileUri: string): Promise<ArrayBuffer> {
  const tile = await createImageBitmap(await (await fetch(tileUri)).blob());
  const { source, output } = planJpeg(shape, tile);
  const context = createCanvasContext(output);
  context.fillStyle = PAGE_COLORS.matte;
  context.fillRect(0, 0, output.width, output.height);
  context.imageSmoothingQuality = "medium";
  context.drawImage(
    tile,
    source.x,
    source.y,
    source.width,
    source.height,
    0,
    0,
    output.width,
    output.height,
  );
  tile.close();
  const jpeg = await context.canvas.convertToBlob({
    type: "image/jpeg",
    quality: JPEG_QUALITY_PERCENT / 100,
  });
  return jpeg.arrayBuffer();
}
