import { pipeline } from "node:stream/promises";
import { isRenditionName } from "@taptrail/core/images/renditions";
import { ApiError } from "@taptrail/protocol/errors";
import type { Response } from "express";
import type { ServerContext } from "../context";
import { requestAvifTiles } from "./avif-tiles";
import { createMissingImageError } from "./image-access";
import { getRenditionPath, type ImageReference, type RenditionFormat } from "./image-paths";
import type { StoredObject } from "./store";

interface RenditionReference extends ImageReference {
  /** Any string. One that is not a RenditionName finds nothing. */
  name: string;
}

interface StoredRendition extends StoredObject {
  format: RenditionFormat;
}

function reportReadFailure({ logger }: ServerContext, error: unknown): never {
  logger.error({ err: error }, "media store read failed");
  throw new ApiError("unavailable", "The server can't read its images right now. Try again soon.");
}

export async function readRendition(
  context: ServerContext,
  { name, ...image }: RenditionReference,
  format: RenditionFormat = "webp",
): Promise<StoredRendition | null> {
  if (!isRenditionName(name)) return null;
  const object = await context.mediaStore
    .readObject(getRenditionPath(image, name, format))
    .catch((error: unknown) => reportReadFailure(context, error));
  return object && { ...object, format };
}

/** The size in bytes of a WebP rendition, or null for a missing one. */
export async function measureRendition(
  context: ServerContext,
  { name, ...image }: RenditionReference,
): Promise<number | null> {
  if (!isRenditionName(name)) return null;
  return context.mediaStore
    .measureObject(getRenditionPath(image, name, "webp"))
    .catch((error: unknown) => reportReadFailure(context, error));
}

export async function streamRendition(
  response: Response,
  rendition: StoredRendition | null,
): Promise<void> {
  if (!rendition) throw createMissingImageError();
  response.type(`image/${rendition.format}`).set("Content-Length", String(rendition.size));
  await pipeline(rendition.stream, response);
}

async function readSmallestRendition(
  context: ServerContext,
  reference: RenditionReference,
): Promise<StoredRendition | null> {
  const avifRendition = await readRendition(context, reference, "avif");
  if (avifRendition) return avifRendition;
  await requestAvifTiles(context, [reference.imageKey]);
  return readRendition(context, reference);
}

/**
 * Answers a visitor whom the caller has authorized for `reference`. The browser revalidates on
 * every use, so revoking a link also ends access to its cached images.
 */
export async function sendRendition(
  context: ServerContext,
  reference: RenditionReference,
  response: Response,
): Promise<void> {
  // The ETag is weak, so that a cached WebP stays valid once its AVIF exists.
  response.vary("Accept").set({
    "Cache-Control": "private, no-cache",
    ETag: `W/"${reference.imageKey}"`,
  });
  if (response.req.fresh) {
    response.status(304).end();
    return;
  }
  // A wildcard does not count: browsers that cannot decode AVIF send one too.
  const acceptsAvif = response.req.accepts().includes("image/avif");
  const read =
    acceptsAvif && reference.name !== "thumbnail" ? readSmallestRendition : readRendition;
  await streamRendition(response, await read(context, reference));
}
