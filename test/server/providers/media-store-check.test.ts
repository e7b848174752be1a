import { mkdtemp, readdir, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkMediaStore } from "@taptrail/server/media/check-store";
import { openMediaStore } from "@taptrail/server/media/create-store";
import { createDirectoryStore } from "@taptrail/server/media/directory-store";
import { expect, onTestFinished, test } from "vitest";
import { listenOnLoopback, LOOPBACK_HOST } from "../../../dev/listen";

const ACCESS_DENIED = "<Error><Code>AccessDenied</Code><Message>Access Denied</Message></Error>";

test("a usable MEDIA_DIR is left empty", async () => {
  const directory = await mkdtemp(join(tmpdir(), "taptrail-media-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await openMediaStore({ MEDIA_DIR: directory });
  expect(await readdir(directory)).toEqual([]);
});

test("a MEDIA_DIR that is a file is named with the cause", async () => {
  await expect(openMediaStore({ MEDIA_DIR: import.meta.filename })).rejects.toThrow(
    /MEDIA_DIR: cannot write a file .*ENOTDIR/,
  );
});

test("a bucket without the list permission is named with the cause", async () => {
  const bucket = createServer((request, response) => {
    if (request.url.includes("list-type=2")) response.writeHead(403).end(ACCESS_DENIED);
    else request.resume().on("end", () => response.end());
  });
  onTestFinished(() => bucket.close().closeAllConnections());

  const opening = openMediaStore({
    S3_ENDPOINT: `http://${LOOPBACK_HOST}:${await listenOnLoopback(bucket)}`,
    S3_BUCKET: "media",
    S3_ACCESS_KEY_ID: "id",
    S3_SECRET_ACCESS_KEY: "secret",
  });

  await expect(opening).rejects.toThrow(
    "S3_BUCKET: cannot list and delete files (AccessDenied: Access Denied)",
  );
});

test("a store whose listing misses its files is refused", async () => {
  const directory = await mkdtemp(join(tmpdir(), "taptrail-media-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const store = { ...createDirectoryStore(directory), deletePrefix: async () => {} };

  await expect(checkMediaStore(store, "S3_BUCKET")).rejects.toThrow(
    "S3_BUCKET: cannot list and delete files",
  );
});
