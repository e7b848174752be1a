import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import type { Size } from "@taptrail/core/geometry/rect";
import { getThumbnailCoverage } from "@taptrail/core/images/renditions";
import type { Pixels } from "@taptrail/core/play/pixels";
import { File } from "expo-file-system";

/** Decodes the part of the image at `uri` that a thumbnail shows, scaled to `size`. */
export async function readThumbnailPixels(uri: string, size: Size): Promise<Pixels> {
  const encodedData = uri.startsWith("data:")
    ? Skia.Data.fromBase64(uri.slice(uri.indexOf(",") + 1))
    : Skia.Data.fromBytes(await new File(uri).bytes());
  const image = Skia.Image.MakeImageFromEncoded(encodedData);
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!image || !surface) throw new Error(`Cannot decode an image to ${size.width}x${size.height}`);

  const [width, height] = [image.width(), image.height()];
  const sourceRect = {
    x: 0,
    y: 0,
    width,
    height: height * getThumbnailCoverage({ width, height }),
  };
  const canvas = surface.getCanvas();
  canvas.drawImageRectOptions(
    image,
    sourceRect,
    { x: 0, y: 0, ...size },
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const data = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  // Garbage collection would let the bitmaps of a large import pile up in native memory.
  for (const resource of [surface, image]) resource.dispose();
  if (!data) throw new Error(`Cannot read the pixels of a ${size.width}x${size.height} surface`);
  return { ...size, data: Uint8Array.from(data) };
}
