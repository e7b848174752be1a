import type { Size } from "../../geometry/rect";
import type { Pixels, PlacedImage } from "../pixels";

function createContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels`);
  return context;
}

/** False where a privacy setting makes the browser return blank or random canvas data. */
export function canReadCanvas(): boolean {
  const context = createContext({ width: 4, height: 4 });
  context.fillStyle = "#404040";
  context.fillRect(0, 0, 4, 4);
  const { data } = context.getImageData(0, 0, 4, 4);
  // Some browsers add noise of one or two levels, which is harmless.
  return data.every((value, index) => index % 4 === 3 || Math.abs(value - 0x40) < 8);
}

/** The canvas can be displayed even where it cannot be read. */
export async function drawImages(
  images: PlacedImage[],
  size: Size,
): Promise<CanvasRenderingContext2D> {
  const context = createContext(size);
  for (const { uri, x, y, w, h } of images) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    context.drawImage(image, x, y, w, h);
  }
  return context;
}

/** Rejects when an image fails to load or the browser refuses the read. */
export async function readPixels(images: PlacedImage[], size: Size): Promise<Pixels> {
  if (!canReadCanvas()) throw new Error("The browser blocks canvas reads");
  return (await drawImages(images, size)).getImageData(0, 0, size.width, size.height);
}

/** Returns a data URL. */
export function encodePixels({ data, ...size }: Pixels): string {
  const context = createContext(size);
  context.putImageData(new ImageData(new Uint8ClampedArray(data), size.width), 0, 0);
  return context.canvas.toDataURL();
}
