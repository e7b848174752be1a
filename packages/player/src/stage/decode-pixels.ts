import type { Pixels } from "@taptrail/core/play/pixels";
import { createElement } from "../ui/dom";

export async function decodePixels(dataUrl: string): Promise<Pixels | null> {
  const image = createElement("img", { src: dataUrl });
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
  context?.drawImage(image, 0, 0);
  return context?.getImageData(0, 0, image.width, image.height) ?? null;
}
