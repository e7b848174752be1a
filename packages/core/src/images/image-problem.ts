import { LIMITS } from "@taptrail/protocol/limits";
import type { Size } from "../geometry/rect";

/** Bounds the tile count, which the pixel limit alone does not for a very narrow image. */
const MAX_HEIGHT_PX = 200_000;

/** A ZIP is held in memory while its files are read. */
export const ZIP_LIMITS = { fileCount: 1000, byteCount: 250 * 2 ** 20 };

const PROBLEM_DESCRIPTIONS = {
  "too-many-bytes": `is over ${LIMITS.imageBytes / 2 ** 20} MB. Export it at a smaller scale, or as a JPG.`,
  "too-many-pixels": `is over ${LIMITS.imagePixels / 1e6} megapixels. Export it at a smaller scale.`,
  "too-tall": `is over ${MAX_HEIGHT_PX.toLocaleString("en")} pixels tall. Split it into several screens.`,
  "unsupported-format": "isn't a PNG or JPG. Export it as one of those.",
  damaged: "is cut short or damaged. Export it again.",
  unreadable: "couldn't be read. Choose it again.",
  "storage-full": "couldn't be saved on this device. Free some space and add it again.",
  "zip-empty": "has no files in it. Export it again.",
  "zip-too-many-files": `holds over ${ZIP_LIMITS.fileCount.toLocaleString("en")} files. Unpack it and add the folder, or export fewer frames.`,
  "zip-too-many-bytes": `is over ${ZIP_LIMITS.byteCount / 2 ** 20} MB unpacked. Unpack it and add the folder, or export fewer frames.`,
};

export type ImageProblem = keyof typeof PROBLEM_DESCRIPTIONS;

export function findSizeProblem({ width, height }: Size): ImageProblem | null {
  if (width * height > LIMITS.imagePixels) return "too-many-pixels";
  return height > MAX_HEIGHT_PX ? "too-tall" : null;
}

/** User-facing text that names the file, the cause and the remedy. */
export function describeImageProblem(fileName: string, problem: ImageProblem): string {
  return `“${fileName}” ${PROBLEM_DESCRIPTIONS[problem]}`;
}
