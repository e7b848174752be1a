import {
  getThumbnailCoverage,
  getThumbnailSize,
  listTiles,
  TILE_OVERLAP_PX,
  type RenditionName,
} from "@taptrail/core/images/renditions";
import sharp, { type Sharp } from "sharp";
import type { Bitmap } from "./decode-image";
import type { RenditionFormat } from "./image-paths";

const ENCODER_OPTIONS = {
  webp: { quality: 85, smartSubsample: true },
  avif: { quality: 60, effort: 2 },
};
const PLACEHOLDER_BOUNDS = { width: 24, height: 36, fit: "inside" } as const;
const PLACEHOLDER_OPTIONS = { quality: 40, alphaQuality: 20 };
const RGBA_CHANNEL_COUNT = 4;

export interface Rendition {
  name: RenditionName;
  content: Buffer;
}

export interface EncodedImage {
  renditions: Rendition[];
  /** A data URL of about 300 bytes. */
  placeholder: string;
}

/** The next tile draws the overlap again, which would double the opacity of translucent pixels. */
async function clearTranslucentOverlap(tile: Sharp): Promise<Sharp> {
  if (!(await tile.metadata()).hasAlpha) return tile;
  const { data, info } = await tile.raw().toBuffer({ resolveWithObject: true });
  const overlap = data.subarray(-TILE_OVERLAP_PX * info.width * RGBA_CHANNEL_COUNT);
  for (let index = RGBA_CHANNEL_COUNT - 1; index < overlap.length; index += RGBA_CHANNEL_COUNT) {
    if (overlap[index] !== 255) overlap[index] = 0;
  }
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

export async function encodeTiles(bitmap: Bitmap, format: RenditionFormat): Promise<Rendition[]> {
  const tiles = listTiles(bitmap);
  const renditions: Rendition[] = [];
  for (const tile of tiles) {
    const pixels = bitmap.extractRange(tile);
    const pipeline = tile === tiles.at(-1) ? pixels : await clearTranslucentOverlap(pixels);
    const content = await pipeline.toFormat(format, ENCODER_OPTIONS[format]).toBuffer();
    renditions.push({ name: tile.name, content });
  }
  return renditions;
}

export async function encodeImage(bitmap: Bitmap): Promise<EncodedImage> {
  const topRange = { y: 0, h: getThumbnailCoverage(bitmap) };
  const thumbnail = await bitmap
    .extractRange(topRange)
    .resize({ ...getThumbnailSize(bitmap), fit: "fill" })
    .webp(ENCODER_OPTIONS.webp)
    .toBuffer();
  const placeholder = await sharp(thumbnail)
    .resize(PLACEHOLDER_BOUNDS)
    .webp(PLACEHOLDER_OPTIONS)
    .toBuffer();
  return {
    renditions: [{ name: "thumbnail", content: thumbnail }, ...(await encodeTiles(bitmap, "webp"))],
    placeholder: `data:image/webp;base64,${placeholder.toString("base64")}`,
  };
}
