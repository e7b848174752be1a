import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMediaStore } from "@taptrail/server/media/create-store";
import { afterAll, expect, test } from "vitest";
import { defineMediaStoreSuite } from "../../support/media-store-suite";

const directory = await mkdtemp(join(tmpdir(), "taptrail-store-"));
afterAll(() => rm(directory, { recursive: true }));

defineMediaStoreSuite(() => createMediaStore({ MEDIA_DIR: directory }));

test("incomplete S3 settings are named instead of falling back to MEDIA_DIR", () => {
  expect(() => createMediaStore({ MEDIA_DIR: directory, S3_BUCKET: "media" })).toThrow(
    "S3_ACCESS_KEY_ID: not set\n  S3_SECRET_ACCESS_KEY: not set",
  );
});
