import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import type { Pixels } from "@taptrail/core/play/pixels";

export async function decodePixels(dataUrl: string): Promise<Pixels | null> {
  const base64 = dataUrl.slice(dataUrl.indexOf(",") + 1);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = image.readPixels(0, 0, { ...size, ...format });
  return data instanceof Uint8Array ? { ...size, data } : null;
}
