import { runTransaction } from "@taptrail/server/database/connection";
import { deleteMediaPrefixJob, deleteOrphanedImage } from "@taptrail/server/media/deletion-jobs";
import { findImage } from "@taptrail/server/media/image-rows";
import { purgeUnreferencedImages } from "@taptrail/server/media/purge-images";
import { writeDerivedFile } from "@taptrail/server/media/write-derived-file";
import { expect, test, vi } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject, sendEdits } from "../../support/content";
import { buildScreen, buildUpdate } from "../../support/edits";
import { addScreen, uploadImage } from "../../support/images";
import { listMediaFiles } from "../../support/media-files";
import { publishTest } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const DAY_MS = 24 * 60 * 60 * 1000;

const server = await useTestServer();
const { context } = server;

async function purgeNowAndAfter(dayCount) {
  await purgeUnreferencedImages(context);
  server.clock.advance(dayCount * DAY_MS);
  await purgeUnreferencedImages(context);
}

async function isStored(imageKey) {
  return (await findImage(context.database, imageKey)) !== undefined;
}

async function createScreen() {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  const { id, imageKey } = await addScreen(admin, projectId);
  const setImage = (image) => sendEdits(admin, projectId, [buildUpdate("screen", id, image)]);
  const replaceImage = async () => setImage(await uploadImage(admin));
  return { admin, projectId, id, imageKey, setImage, replaceImage };
}

test("the files of an image that nothing has referred to for 30 days are deleted", async () => {
  const admin = await createAdmin(server);
  await uploadImage(admin);
  await purgeNowAndAfter(30);
  await expect.poll(() => listMediaFiles(server, admin.orgId)).toEqual([]);
});

test("the 30 days start when the last reference ends, not at the upload", async () => {
  const { imageKey, replaceImage } = await createScreen();
  await purgeNowAndAfter(60);
  await replaceImage();
  await purgeNowAndAfter(29);
  expect(await isStored(imageKey)).toBe(true);
});

test("a new reference restarts the 30 days", async () => {
  const { imageKey, setImage, replaceImage } = await createScreen();
  await replaceImage();
  await purgeNowAndAfter(20);
  await setImage({ imageKey });
  await purgeNowAndAfter(1);
  await replaceImage();
  await purgeNowAndAfter(20);
  expect(await isStored(imageKey)).toBe(true);
});

test("a tombstone's image is kept", async () => {
  const { admin, projectId, id, imageKey } = await createScreen();
  await sendEdits(admin, projectId, [{ op: "delete", entity: "screen", id }]);
  await purgeNowAndAfter(31);
  expect(await isStored(imageKey)).toBe(true);
});

test("an image that only a duplicate in another project uses is kept", async () => {
  const { admin, imageKey, replaceImage } = await createScreen();
  const duplicateId = await createProject(admin);
  await sendEdits(admin, duplicateId, [buildScreen(duplicateId, { imageKey })]);
  await replaceImage();
  await purgeNowAndAfter(31);
  expect(await isStored(imageKey)).toBe(true);
});

test("an image that only a published test uses is kept", async () => {
  const { admin, projectId, id, imageKey, replaceImage } = await createScreen();
  await publishTest(admin, projectId, { startScreenId: id });
  await replaceImage();
  await purgeNowAndAfter(31);
  expect(await isStored(imageKey)).toBe(true);
});

test("a late deletion job spares a key that has been uploaded again", async () => {
  const { admin, imageKey } = await createScreen();
  await deleteOrphanedImage(context, { orgId: admin.orgId, imageKey });
  const expected = ["original", "thumbnail.webp", "tile-0.webp"];
  expect(await listMediaFiles(server, admin.orgId)).toEqual(expected);
});

test("a file derived from a purged image is not stored", async () => {
  const admin = await createAdmin(server);
  const { imageKey } = await uploadImage(admin);
  await purgeNowAndAfter(30);
  await writeDerivedFile(context, imageKey, `${admin.orgId}/derived`, Buffer.alloc(1));
  expect(await listMediaFiles(server, admin.orgId)).not.toContain("derived");
});

test("the prefix deletion job retries after a store failure", async () => {
  const { admin } = await createScreen();
  vi.spyOn(context.mediaStore, "deletePrefix").mockRejectedValueOnce(new Error("EIO"));
  await runTransaction(context.database, (transaction) =>
    context.jobQueue.enqueue(transaction, deleteMediaPrefixJob, { prefix: admin.orgId }),
  );
  await expect.poll(() => listMediaFiles(server, admin.orgId)).toEqual([]);
});
