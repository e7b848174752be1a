import { getPairAnalysisSizes } from "@taptrail/core/image-pairs/image-pair";
import { decodeRgb } from "@taptrail/server/image-analysis/decode-rgb";
import sharp from "sharp";

/** Decodes two files as the server does before it compares them. */
export async function decodeImagePair(source: Buffer | string, target: Buffer | string) {
  const [sourceSize, targetSize] = await Promise.all(
    [source, target].map((file) => sharp(file).metadata()),
  );
  const sizes = getPairAnalysisSizes(sourceSize, targetSize);
  return {
    source: await decodeRgb(sharp(source), sizes.source),
    target: await decodeRgb(sharp(target), sizes.target),
    widthRatio: sourceSize.width / targetSize.width,
  };
}
