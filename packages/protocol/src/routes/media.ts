import { mediaKeySchema } from "../entities/screen";
import { createTextSchema, idSchema } from "../fields";
import { LIMITS } from "../limits";
import { defineRoute } from "../route";
import * as z from "../zod";

/** The text fields of an image upload. They precede the `file` part. */
export const imageUploadFieldsSchema = z.object({
  orgId: idSchema,
  key: mediaKeySchema.optional(),
  /** Replaces the part's file name, which React Native percent-encodes, in error messages. */
  fileName: createTextSchema(LIMITS.fileNameLength).optional(),
});

const uploadedImageSchema = z.object({ imageKey: mediaKeySchema, width: z.int(), height: z.int() });

export type UploadedImage = z.infer<typeof uploadedImageSchema>;

export const uploadMediaRoute = defineRoute({
  method: "POST",
  path: "/media",
  summary:
    "Upload a PNG or JPG as orgId, an optional key and file; or, with a test session's token, a recording as file",
  requestType: "multipart/form-data",
  formFields: imageUploadFieldsSchema.pick({ orgId: true }),
  status: 201,
  response: z.union([uploadedImageSchema, z.object({ audioKey: z.string() })]),
});

/** Names the org that owns a rendition, so that a device can evict it when its user leaves. */
export const ORG_ID_HEADER = "Org-Id";

export const getRenditionRoute = defineRoute({
  method: "GET",
  path: "/media/:key/renditions/:name",
  summary: "Read an image's thumbnail, or one of its tiles: tile-0, tile-1 and so on",
  params: z.object({ key: mediaKeySchema, name: z.string() }),
  responseType: "image/webp",
});
