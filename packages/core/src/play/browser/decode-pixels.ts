import type { Pixels } from "../pixels";

export async function decodePixels(dataUrl: string): Promise<Pixels | null> {
  const image = new Image();
  image.src = dataUrl;
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
  context?.drawImage(image, 0, 0);
  return context?.getImageData(0, 0, image.width, image.height) ?? null;
}
