import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type ImageInfo,
} from "@shopify/react-native-skia";
import type { Size } from "@taptrail/core/geometry/rect";
import { CHANNEL_COUNT, type Pixels, type PlacedImage } from "@taptrail/core/play/pixels";

function getImageInfo({ width, height }: Size): ImageInfo {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
}

/** Draws `images` into a bitmap of `size`. Rejects when one cannot be decoded. */
export async function readPixels(images: PlacedImage[], { width, height }: Size): Promise<Pixels> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} by ${height} pixels`);
  for (const { uri, x, y, w, h } of images) {
    const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
    if (!image) throw new Error(`Cannot decode the image at ${uri}`);
    const source = Skia.XYWHRect(0, 0, image.width(), image.height());
    surface
      .getCanvas()
      .drawImageRectOptions(
        image,
        source,
        Skia.XYWHRect(x, y, w, h),
        FilterMode.Linear,
        MipmapMode.None,
        null,
      );
    // The garbage collector does not know of the decoded bitmap's size.
    image.dispose();
  }
  const data = surface.makeImageSnapshot().readPixels(0, 0, getImageInfo({ width, height }));
  if (!(data instanceof Uint8Array)) throw new Error("readPixels returned no 8-bit data");
  return { width, height, data };
}

/** Returns a data URL. */
export function encodePixels(pixels: Pixels): string {
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.data));
  const image = Skia.Image.MakeImage(getImageInfo(pixels), data, pixels.width * CHANNEL_COUNT);
  return `data:image/png;base64,${image?.encodeToBase64() ?? ""}`;
}
