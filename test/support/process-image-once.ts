import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { processImage, type ProcessedImage } from "@taptrail/server/media/process-image";
import type { ReceivedFile } from "@taptrail/server/media/receive-file";

const imagesByHash = new Map<string, ProcessedImage>();

/** Memoizes the real `processImage` by content, since fixtures upload the same few images. */
export async function processImageOnce(file: ReceivedFile) {
  const contentHash = hash("sha256", await readFile(file.path));
  const image = imagesByHash.get(contentHash) ?? (await processImage(file));
  imagesByHash.set(contentHash, image);
  return image;
}
