import { bytesToHex } from "@noble/hashes/utils.js";
import { compareFilePaths, formatFilePath, parseFilePath } from "@taptrail/core/images/file-names";
import { describeImageProblem, type ImageProblem } from "@taptrail/core/images/image-problem";
import type { ImportedImage, ImportMatch } from "@taptrail/core/images/import-match";
import { inspectImage, type ImageHeader } from "@taptrail/core/images/inspect-image";
import { LIMITS } from "@taptrail/protocol/limits";
import { generateId } from "@/platform/generate-id";
import { hashBytes } from "./hash-bytes";
import { runWithProgress } from "./import-progress";
import type { PickedFile } from "./picked-file";
import { unpackArchives } from "./unpack-archives";

export type PickedImage = ImportedImage & ImageHeader & { file: PickedFile };
export type PickedMatch = ImportMatch<PickedImage>;

interface InspectedFiles {
  images: PickedImage[];
  /** One user-facing message per refused file. */
  refusals: string[];
}

type Inspection = (ImageHeader & { imageHash: string }) | { problem: ImageProblem };

async function inspectFile(file: PickedFile): Promise<Inspection> {
  if (file.size > LIMITS.imageBytes) return { problem: "too-many-bytes" };
  const bytes = await file.readBytes().catch(() => null);
  if (!bytes) return { problem: "unreadable" };
  const header = inspectImage(bytes);
  if ("problem" in header) return header;
  return { ...header, imageHash: bytesToHex(await hashBytes(bytes)) };
}

/**
 * Reads `pickedFiles` one at a time, in natural order. A file with no name is called "Screen N",
 * continuing from `screenCount`.
 */
export async function inspectFiles(
  pickedFiles: PickedFile[],
  screenCount: number,
): Promise<InspectedFiles> {
  const images: PickedImage[] = [];
  const { files, refusals } = await unpackArchives(pickedFiles);
  const sortedFiles = files
    .map((file) => ({ ...parseFilePath(file.name), file }))
    .sort(compareFilePaths);
  await runWithProgress("Reading", sortedFiles, async ({ file, directories, fileName }) => {
    const hasOriginalName = file.name !== "";
    const path = { directories, fileName: fileName || `Screen ${screenCount + images.length + 1}` };
    const inspection = await inspectFile(file);
    if ("problem" in inspection) {
      refusals.push(describeImageProblem(formatFilePath(path), inspection.problem));
      return;
    }
    images.push({ ...inspection, ...path, hasOriginalName, file, imageKey: generateId() });
  });
  return { images, refusals };
}
