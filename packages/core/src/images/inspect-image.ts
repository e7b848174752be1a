import { imageMeta } from "image-meta";
import type { Size } from "../geometry/rect";
import { detectImageFormat, type ImageFormat } from "./image-format";
import { findSizeProblem, type ImageProblem } from "./image-problem";

/** EXIF orientations from 5 to 8 turn the image by a quarter. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

const DATA_MARKERS = {
  // The chunk types IDAT and IEND.
  png: { start: [0x49, 0x44, 0x41, 0x54], end: [0x49, 0x45, 0x4e, 0x44] },
  // The markers "start of scan" and "end of image".
  jpeg: { start: [0xff, 0xda], end: [0xff, 0xd9] },
};

export interface ImageHeader extends Size {
  imageFormat: ImageFormat;
}

function findSequence(bytes: Uint8Array, sequence: number[], startIndex: number): number {
  const [firstByte = 0] = sequence;
  let index = bytes.indexOf(firstByte, startIndex);
  while (index !== -1 && !sequence.every((byte, offset) => bytes[index + offset] === byte))
    index = bytes.indexOf(firstByte, index + 1);
  return index;
}

function hasEndMarker(bytes: Uint8Array, format: ImageFormat): boolean {
  const { start, end } = DATA_MARKERS[format];
  const dataIndex = findSequence(bytes, start, 0);
  return dataIndex !== -1 && findSequence(bytes, end, dataIndex) !== -1;
}

function readOrientedSize(bytes: Uint8Array): Size | null {
  try {
    const { width, height, orientation = 1 } = imageMeta(bytes);
    if (height === 0) return null;
    const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION;
    return isTransposed ? { width: height, height: width } : { width, height };
  } catch {
    return null;
  }
}

/**
 * Measures a file without decoding it, so that a screen can appear before its upload, and most bad
 * files are refused even offline. The server's full decode has the last word.
 */
export function inspectImage(bytes: Uint8Array): ImageHeader | { problem: ImageProblem } {
  const imageFormat = detectImageFormat(bytes);
  if (!imageFormat) return { problem: "unsupported-format" };
  const size = readOrientedSize(bytes);
  if (!size || !hasEndMarker(bytes, imageFormat)) return { problem: "damaged" };
  const problem = findSizeProblem(size);
  return problem ? { problem } : { imageFormat, ...size };
}
