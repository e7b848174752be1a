import { z } from "zod";
import { parseSettings, type Environment } from "../settings";
import { checkMediaStore } from "./check-store";
import { createDirectoryStore } from "./directory-store";
import { createS3Store } from "./s3-store";
import type { MediaStore } from "./store";

const directorySettingsSchema = z.object({ MEDIA_DIR: z.string() });

const s3SettingsSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** An S3-compatible bucket when any of its settings is given, and otherwise MEDIA_DIR. */
export function createMediaStore(environment: Environment): MediaStore {
  if (!Object.keys(s3SettingsSchema.shape).some((name) => environment[name]))
    return createDirectoryStore(parseSettings(directorySettingsSchema, environment).MEDIA_DIR);

  const settings = parseSettings(s3SettingsSchema, environment);
  return createS3Store({
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

/** Creates the store, and throws a `SettingsError` unless it is usable. */
export async function openMediaStore(environment: Environment): Promise<MediaStore> {
  const store = createMediaStore(environment);
  await checkMediaStore(store, environment.S3_BUCKET ? "S3_BUCKET" : "MEDIA_DIR");
  return store;
}
