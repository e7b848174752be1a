import { eq, isNull } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { handleJob, type JobHandler } from "../jobs/queue";
import { getOriginalPath } from "../media/image-paths";
import { images } from "../media/tables";

const IMAGES_PER_RUN = 5000;

const measureImagesJob = {
  name: "measure-images",
  dataSchema: z.object({}),
  schedule: "*/10 * * * *",
};

/** Fills in `byteCount` for the images that were stored without one. */
export function createImageMeasureHandler({ database, mediaStore }: ServerContext): JobHandler {
  return handleJob(measureImagesJob, async () => {
    const unmeasuredImages = await database
      .select({ orgId: images.orgId, imageKey: images.key })
      .from(images)
      .where(isNull(images.byteCount))
      .limit(IMAGES_PER_RUN);
    for (const image of unmeasuredImages) {
      const byteCount = (await mediaStore.measureObject(getOriginalPath(image))) ?? 0;
      await database.update(images).set({ byteCount }).where(eq(images.key, image.imageKey));
    }
  });
}
