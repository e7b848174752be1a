import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import type { Size } from "@taptrail/core/geometry/rect";
import { detectImageFormat, MAX_SIGNATURE_BYTES } from "@taptrail/core/images/image-format";
import {
  describeImageProblem,
  findSizeProblem,
  type ImageProblem,
} from "@taptrail/core/images/image-problem";
import { ApiError } from "@taptrail/protocol/errors";
import sharp from "sharp";
import { ImageDecodeError, withBitmap } from "./decode-image";
import { encodeImage, type EncodedImage } from "./encode-renditions";
import type { ReceivedFile } from "./receive-file";

export type ProcessedImage = EncodedImage & Size;
export type ImageProcessor = (file: ReceivedFile) => Promise<ProcessedImage>;

function refuseFile(file: ReceivedFile, problem: ImageProblem): never {
  throw new ApiError("invalid", describeImageProblem(file.name, problem), { field: "file" });
}

async function measureImage(file: ReceivedFile): Promise<Size> {
  // The signature check keeps untrusted bytes away from sharp's other loaders, such as SVG.
  const signature = await buffer(createReadStream(file.path, { end: MAX_SIGNATURE_BYTES - 1 }));
  if (!detectImageFormat(signature)) refuseFile(file, "unsupported-format");
  const { autoOrient: size } = await sharp(file.path, { failOn: "error", limitInputPixels: false })
    .metadata()
    .catch(() => refuseFile(file, "damaged"));
  const problem = findSizeProblem(size);
  return problem ? refuseFile(file, problem) : size;
}

/** Validates `file` and encodes its renditions. Throws an `invalid` ApiError that names the file. */
export async function processImage(file: ReceivedFile): Promise<ProcessedImage> {
  const size = await measureImage(file);
  try {
    return { ...size, ...(await withBitmap(file.path, size, encodeImage)) };
  } catch (error) {
    if (error instanceof ImageDecodeError) refuseFile(file, "damaged");
    throw error;
  }
}
