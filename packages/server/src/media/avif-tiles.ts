import { buffer } from "node:stream/consumers";
import { mediaKeySchema } from "@taptrail/protocol/entities/screen";
import { and, eq, inArray } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { handleJob, type Job, type JobHandler } from "../jobs/queue";
import { withBitmap } from "./decode-image";
import { encodeTiles } from "./encode-renditions";
import { getOriginalPath, getRenditionPath } from "./image-paths";
import { findImage } from "./image-rows";
import { images } from "./tables";
import { writeDerivedFile } from "./write-derived-file";

/** Small enough for a job to finish during a graceful shutdown. */
const IMAGES_PER_JOB = 5;

export const encodeAvifJob: Job<{ imageKeys: string[] }> = {
  name: "encode-avif-tiles",
  dataSchema: z.object({ imageKeys: z.array(mediaKeySchema) }),
};

/** Has each image's AVIF tiles encoded in the background, once, in the order of `imageKeys`. */
export function requestAvifTiles(context: ServerContext, imageKeys: string[]): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const requestedImages = await transaction
      .update(images)
      .set({ isAvifRequested: true })
      .where(and(inArray(images.key, imageKeys), eq(images.isAvifRequested, false)))
      .returning({ key: images.key });
    const requestedKeys = new Set(requestedImages.map(({ key }) => key));
    const orderedKeys = [...new Set(imageKeys)].filter((key) => requestedKeys.has(key));
    for (let index = 0; index < orderedKeys.length; index += IMAGES_PER_JOB) {
      const data = { imageKeys: orderedKeys.slice(index, index + IMAGES_PER_JOB) };
      await context.jobQueue.enqueue(transaction, encodeAvifJob, data);
    }
  });
}

export async function encodeAvifTiles(context: ServerContext, imageKey: string): Promise<void> {
  const { database, mediaStore } = context;
  const image = await findImage(database, imageKey);
  if (!image) return;
  const reference = { orgId: image.orgId, imageKey };
  const original = await mediaStore.readObject(getOriginalPath(reference));
  if (!original) return;
  const tiles = await withBitmap(await buffer(original.stream), image, (bitmap) =>
    encodeTiles(bitmap, "avif"),
  );
  for (const { name, content } of tiles)
    await writeDerivedFile(context, imageKey, getRenditionPath(reference, name, "avif"), content);
}

export function createAvifHandler(context: ServerContext): JobHandler {
  return handleJob(encodeAvifJob, async ({ imageKeys }) => {
    for (const imageKey of imageKeys) await encodeAvifTiles(context, imageKey);
  });
}
