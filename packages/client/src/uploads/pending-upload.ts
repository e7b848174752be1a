import { replacedImageSchema } from "@taptrail/core/images/replaced-image";
import { mediaKeySchema } from "@taptrail/protocol/entities/screen";
import { idSchema } from "@taptrail/protocol/fields";
import * as z from "@taptrail/protocol/zod";

export const UPLOAD_DIRECTORY = "uploads";

export const pendingUploadSchema = z.object({
  format: z.literal(1),
  /** Uploads are sent in ascending order. */
  sequence: z.number(),
  imageKey: mediaKeySchema,
  orgId: idSchema,
  projectId: idSchema,
  fileName: z.string(),
  imageFormat: z.enum(["png", "jpeg"]),
  width: z.int(),
  height: z.int(),
  /** What to restore if the server refuses this upload. Absent for a new screen. */
  replacedImage: replacedImageSchema.optional(),
  /** Set once the server has refused the upload. Its file is deleted then. */
  refusal: z
    .object({
      message: z.string(),
      /** What the server objected to, such as "file" or "quota". */
      field: z.string().optional(),
      isDismissed: z.boolean(),
    })
    .optional(),
});

export type PendingUpload = z.infer<typeof pendingUploadSchema>;

export function getUploadPath(upload: Pick<PendingUpload, "imageKey" | "imageFormat">): string {
  return `${UPLOAD_DIRECTORY}/${upload.imageKey}.${upload.imageFormat}`;
}
