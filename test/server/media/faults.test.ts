import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { request as createHttpRequest } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createLogger } from "@taptrail/server/logger";
import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { buildScreen } from "../../support/edits";
import { buildUploadForm, postImage, renderImage, uploadImage } from "../../support/images";
import { listMediaFiles } from "../../support/media-files";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer({ logger: createLogger("silent") });
const { mediaStore } = server.context;
const png = await renderImage();

const temporaryDirectory = await mkdtemp(join(tmpdir(), "taptrail-faults-"));
vi.stubEnv("TMPDIR", temporaryDirectory);
afterAll(() => rm(temporaryDirectory, { recursive: true }));
afterEach(() => vi.restoreAllMocks());

describe("an upload cut midway", () => {
  const listTemporaryEntries = () => readdir(temporaryDirectory, { recursive: true });

  async function sendPartialUpload(admin, key) {
    const multipart = new Response(buildUploadForm({ orgId: admin.orgId, key }, png));
    const body = Buffer.from(await multipart.arrayBuffer());
    const request = createHttpRequest(`${server.url}/media`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${admin.token}`,
        "Content-Type": multipart.headers.get("Content-Type"),
        "Content-Length": body.length,
      },
    });
    request.on("error", () => {}).write(body.subarray(0, -1000));
    // The request's directory and its partial file.
    await expect.poll(listTemporaryEntries).toHaveLength(2);
    request.destroy();
  }

  test("leaves no file behind", async () => {
    const admin = await createAdmin(server);
    await sendPartialUpload(admin, randomUUID());
    await expect.poll(listTemporaryEntries).toEqual([]);
    expect(await listMediaFiles(server, admin.orgId)).toEqual([]);
  });

  test("can be repeated with its key", async () => {
    const [admin, key] = [await createAdmin(server), randomUUID()];
    await sendPartialUpload(admin, key);
    expect((await postImage(admin, png, { key })).status).toBe(201);
  });
});

describe("a store that refuses writes", () => {
  /** Lets the original and the thumbnail through, so that the upload is partly written. */
  function refuseTileWrites() {
    const { writeObject } = mediaStore;
    vi.spyOn(mediaStore, "writeObject").mockImplementation(async (path, content) => {
      if (path.includes("tile-")) throw new Error("ENOSPC: no space left on device");
      await writeObject(path, content);
    });
  }

  test("gives a retryable error that names the file", async () => {
    refuseTileWrites();
    const { status, body } = await postImage(await createAdmin(server), png, { fileName: "a.png" });
    expect([status, body.message]).toEqual([
      503,
      "The server couldn't store “a.png”. Try again soon.",
    ]);
  });

  test("keeps no part of the image", async () => {
    const admin = await createAdmin(server);
    refuseTileWrites();
    await postImage(admin, png);
    expect(await listMediaFiles(server, admin.orgId)).toEqual([]);
  });

  test("is cleaned by a job when it refuses the deletion too", async () => {
    const admin = await createAdmin(server);
    refuseTileWrites();
    vi.spyOn(mediaStore, "deletePrefix").mockRejectedValueOnce(new Error("EROFS"));
    await postImage(admin, png);
    await expect.poll(() => listMediaFiles(server, admin.orgId)).toEqual([]);
  });

  test("accepts the same key once it has recovered", async () => {
    const [admin, key] = [await createAdmin(server), randomUUID()];
    refuseTileWrites();
    await postImage(admin, png, { key });
    vi.restoreAllMocks();
    expect((await postImage(admin, png, { key })).status).toBe(201);
  });
});

test("a store that hangs under many uploads does not delay edits", async () => {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  let releaseWrites;
  const blockedWrite = new Promise<void>((resolve) => (releaseWrites = resolve));
  const writeObject = vi.spyOn(mediaStore, "writeObject").mockReturnValue(blockedWrite);
  const uploads = Array.from({ length: 20 }, () => postImage(admin, png));
  await expect.poll(() => writeObject.mock.calls.length).toBeGreaterThanOrEqual(4);

  await sendEdits(admin, projectId, [buildScreen(projectId)]);

  expect((await fetchProject(admin, projectId)).screens).toHaveLength(1);
  releaseWrites();
  await Promise.all(uploads);
});

test("a store that refuses reads gives a retryable error", async () => {
  const admin = await createAdmin(server);
  const { imageKey } = await uploadImage(admin, png);
  vi.spyOn(mediaStore, "readObject").mockRejectedValue(new Error("EIO"));
  expect((await admin.request("GET", `/media/${imageKey}/renditions/tile-0`)).status).toBe(503);
});
