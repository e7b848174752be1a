import { LIMITS } from "@taptrail/protocol/limits";

const PROBLEM_DESCRIPTIONS = {
  "too-many-bytes": `is over ${LIMITS.imageBytes / 2 ** 20} MB. Export it at a smaller scale, or as a JPG.`,
  "too-many-pixels": `is over ${LIMITS.imagePixels / 1e6} megapixels. Export it at a smaller scale.`,
  "unsupported-format": "isn't a PNG or JPG. Export it as one of those.",
  damaged: "is cut short or damaged. Export it again.",
  unreadable: "couldn't be read. Choose it again.",
  "storage-full": "couldn't be saved on this device. Free some space and add it again.",
};

export type ImageProblem = keyof typeof PROBLEM_DESCRIPTIONS;

/** User-facing text that names the file, the cause and the remedy. */
export function describeImageProblem(fileName: string, problem: ImageProblem): string {
  return `“${fileName}” ${PROBLEM_DESCRIPTIONS[problem]}`;
}
