import { FilterMode, ImageFormat, MipmapMode, Skia } from "@shopify/react-native-skia";
import { JPEG_QUALITY_PERCENT, planJpeg } from "@taptrail/core/export/jpeg-plan";
import { PAGE_COLORS, type ImageShape } from "@taptrail/core/export/page-model";
import { File } from "expo-file-system";

/** A data URI, because expo-print on iOS cannot load local files. */
export async function encodeJpegUri(shape: ImageShape, tileUri: string): Promise<string> {
  const tile = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(await new File(tileUri).bytes()),
  );
  if (!tile) throw new Error(`Cannot decode ${shape.tileName} of image ${shape.imageKey}`);
  const { source, output } = planJpeg(shape, { width: tile.width(), height: tile.height() });
  const surface = Skia.Surface.Make(output.width, output.height);
  if (!surface) throw new Error(`Cannot allocate a ${output.width}x${output.height} surface`);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(PAGE_COLORS.matte));
  canvas.drawImageRectOptions(
    tile,
    source,
    { x: 0, y: 0, ...output },
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
  // Garbage collection would let hundreds of bitmaps pile up in native memory.
  for (const resource of [snapshot, surface, tile]) resource.dispose();
  return `data:image/jpeg;base64,${base64}`;
}
