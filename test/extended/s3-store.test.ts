import { randomUUID } from "node:crypto";
import { createMediaStore } from "@taptrail/server/media/create-store";
import sharp from "sharp";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { fetchRendition, uploadImage } from "../support/images";
import { defineMediaStoreSuite } from "../support/media-store-suite";
import { startTestServer } from "../support/test-server";
import { startSeaweedFs, WEED_PATH } from "./support/seaweedfs";

const LIST_PAGE_SIZE = 1000;

describe.skipIf(!WEED_PATH)("the S3 store, on SeaweedFS", () => {
  let mediaStore;

  beforeAll(async () => {
    const { settings, close } = await startSeaweedFs();
    mediaStore = createMediaStore(settings);
    return close;
  });

  defineMediaStoreSuite(() => mediaStore);

  test("deleting a prefix goes past the first page of its listing", async () => {
    const prefix = randomUUID();
    const paths = Array.from({ length: LIST_PAGE_SIZE + 5 }, (_, index) => `${prefix}/${index}`);
    for (const path of paths) await mediaStore.writeObject(path, Buffer.alloc(1));

    await mediaStore.deletePrefix(prefix);

    const sizes = await Promise.all(paths.map((path) => mediaStore.measureObject(path)));
    expect(new Set(sizes)).toEqual(new Set([null]));
  });

  test("the server stores and serves an image through it", async () => {
    const server = await startTestServer({ mediaStore });
    onTestFinished(server.close);
    const admin = await createAdmin(server);

    const { imageKey } = await uploadImage(admin, { width: 300, height: 500 });

    const { format, width, height } = await sharp(await fetchRendition(admin, imageKey)).metadata();
    expect({ format, width, height }).toEqual({ format: "webp", width: 300, height: 500 });
  });
});
