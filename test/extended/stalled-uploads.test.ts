import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { uploadImage } from "../support/images";
import { startProductionCluster } from "../support/production-cluster";

const UPLOADS_PER_SENDER = 6;
const FILE_START =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\nPNG';

/** A server to which `senderCount` admins have sent the first bytes of `uploadCount` uploads each. */
async function stallUploads({ senderCount = 1, uploadCount = 80 } = {}) {
  const cluster = await startProductionCluster(1);
  onTestFinished(cluster.close);
  const admins = await Promise.all(Array.from({ length: senderCount }, () => createAdmin(cluster)));
  const uploads = admins.flatMap(({ token }) => {
    const headers = {
      Authorization: `Bearer ${token}`,
      "Content-Type": "multipart/form-data; boundary=x",
    };
    return Array.from({ length: uploadCount }, () =>
      request(`${cluster.url}/media`, { method: "POST", headers }).on("error", () => {}),
    );
  });
  await Promise.all(
    uploads.map((upload) => new Promise((resolve) => upload.write(FILE_START, resolve))),
  );
  const countDirectories = async () => (await readdir(cluster.temporaryDirectory)).length;
  await expect.poll(countDirectories).toBeGreaterThanOrEqual(senderCount * UPLOADS_PER_SENDER);
  return { cluster, admin: admins[0], uploads, countDirectories };
}

test("one account's stalled uploads hold six files and delay no other account", async () => {
  const { cluster, countDirectories } = await stallUploads();

  await uploadImage(await createAdmin(cluster));

  expect(await countDirectories()).toBe(UPLOADS_PER_SENDER);
});

test("an upload preempts one of the stalled uploads that hold every permit", async () => {
  const { cluster, uploads } = await stallUploads({
    senderCount: 8,
    uploadCount: UPLOADS_PER_SENDER,
  });

  await uploadImage(await createAdmin(cluster));

  expect(uploads.filter((upload) => upload.destroyed)).toHaveLength(1);
});

test("aborted uploads release their files and permits", async () => {
  const { admin, uploads, countDirectories } = await stallUploads();

  for (const upload of uploads) upload.destroy();
  await uploadImage(admin);

  await expect.poll(countDirectories).toBe(0);
});

test("a restart deletes the temporary files of a killed process", async () => {
  const { cluster, countDirectories } = await stallUploads();

  await cluster.killAndRestart(0);

  expect(await countDirectories()).toBe(0);
});
