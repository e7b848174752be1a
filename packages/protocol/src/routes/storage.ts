import { defineRoute, idParamsSchema } from "../route";
import * as z from "../zod";

const storageUsageSchema = z.object({
  imageBytes: z.int(),
  audioBytes: z.int(),
  quotaBytes: z.int(),
});

export type StorageUsage = z.infer<typeof storageUsageSchema>;

/** Voice stops at this fraction of the quota, so that testers cannot take the room for screens. */
export const AUDIO_QUOTA_FRACTION = 0.9;

export const getStorageRoute = defineRoute({
  method: "GET",
  path: "/orgs/:id/storage",
  summary: "Get an org's storage quota, and the size of its images and recordings as uploaded",
  params: idParamsSchema,
  response: storageUsageSchema,
});

export const freeStorageRoute = defineRoute({
  method: "POST",
  path: "/orgs/:id/storage/purge",
  summary: "Purge an org's deleted content and unused images now. This cannot be undone.",
  params: idParamsSchema,
  response: storageUsageSchema,
});
