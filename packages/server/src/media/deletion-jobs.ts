import { mediaKeySchema } from "@taptrail/protocol/entities/screen";
import { idSchema } from "@taptrail/protocol/fields";
import { z } from "zod";
import type { ServerContext } from "../context";
import { runTransaction } from "../database/connection";
import { handleJob, type Job, type JobHandler } from "../jobs/queue";
import { getImagePrefix, type ImageReference } from "./image-paths";
import { lockImage } from "./image-rows";

/** Deletes every stored object below the directory `prefix`, such as an org's id. */
export const deleteMediaPrefixJob: Job<{ prefix: string }> = {
  name: "delete-media-prefix",
  dataSchema: z.object({ prefix: z.string().regex(/^[\w-]+(\/[\w-]+)*$/) }),
};

/** Deletes the files of each image that has no row. A key that was uploaded again is skipped. */
export const deleteOrphanedImagesJob: Job<{ images: ImageReference[] }> = {
  name: "delete-orphaned-images",
  dataSchema: z.object({
    images: z.array(z.object({ orgId: idSchema, imageKey: mediaKeySchema })),
  }),
};

export function deleteOrphanedImage(context: ServerContext, image: ImageReference): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const row = await lockImage(transaction, image.imageKey);
    if (row?.orgId !== image.orgId) await context.mediaStore.deletePrefix(getImagePrefix(image));
  });
}

export function createDeletionHandlers(context: ServerContext): JobHandler[] {
  return [
    handleJob(deleteMediaPrefixJob, ({ prefix }) => context.mediaStore.deletePrefix(prefix)),
    handleJob(deleteOrphanedImagesJob, async ({ images }) => {
      for (const image of images) await deleteOrphanedImage(context, image);
    }),
  ];
}
