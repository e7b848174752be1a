import { join } from "node:path";
import type { Size } from "@taptrail/core/geometry/rect";
import { getTiledSize, type VerticalRange } from "@taptrail/core/images/renditions";
import { LIMITS } from "@taptrail/protocol/limits";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { withTemporaryDirectory } from "./temporary-directory";

// Each input is a temporary file, which libvips' operation cache would keep open after its deletion.
sharp.cache(false);

const limitEncoding = pLimit(2);

/** An interlaced or progressive file is decoded whole, at up to 8 bytes a pixel. */
const limitLargeDecoding = pLimit(1);
const LARGE_IMAGE_PIXELS = 16_000_000;

/** Decoded pixels at the tiled size. */
export interface Bitmap extends Size {
  extractRange(range: VerticalRange): Sharp;
}

export class ImageDecodeError extends Error {
  override readonly name = "ImageDecodeError";
}

/** A pipeline that yields the original `input` upright and in 8-bit sRGB. */
export async function openOriginal(input: string | Buffer): Promise<Sharp> {
  const pipeline = sharp(input, {
    autoOrient: true,
    failOn: "error",
    limitInputPixels: LIMITS.imagePixels,
  });
  const { space } = await pipeline.metadata();
  // In a 16-bit pipeline, sharp converts an embedded profile to Display P3 instead of sRGB.
  return space === "rgb16" ? pipeline.pipelineColourspace("srgb") : pipeline;
}

async function decodeToFile(input: string | Buffer, size: Size, outputPath: string): Promise<void> {
  const original = await openOriginal(input);
  const resizeOptions = { ...size, fit: "fill", fastShrinkOnLoad: false } as const;
  try {
    await original.clone().resize(resizeOptions).toFile(outputPath);
  } catch (error) {
    // A decode that writes nothing tells a damaged input from a full disk, which is worth a retry.
    await original
      .resize(1, 1, { fit: "fill" })
      .toBuffer()
      .catch((cause: unknown) => {
        throw new ImageDecodeError("Decoding the input failed", { cause });
      });
    throw error;
  }
}

/**
 * Decodes `input` once, into an uncompressed file from which `encode` reads one range at a time.
 * In memory, a bitmap could take 256 MB. Two calls run at a time.
 */
export function withBitmap<Result>(
  input: string | Buffer,
  imageSize: Size,
  encode: (bitmap: Bitmap) => Promise<Result>,
): Promise<Result> {
  const { width, height } = getTiledSize(imageSize);
  const isLarge = imageSize.width * imageSize.height > LARGE_IMAGE_PIXELS;
  return limitEncoding(() =>
    withTemporaryDirectory(async (directory) => {
      const bitmapPath = join(directory, "bitmap.v");
      const decodeInput = (): Promise<void> => decodeToFile(input, { width, height }, bitmapPath);
      await (isLarge ? limitLargeDecoding(decodeInput) : decodeInput());
      return encode({
        width,
        height,
        extractRange: ({ y, h }) =>
          sharp(bitmapPath, { ignoreIcc: true }).extract({
            left: 0,
            width,
            top: Math.round(y * height),
            height: Math.round(h * height),
          }),
      });
    }),
  );
}
