import { images } from "@taptrail/server/media/tables";
import { createImageMeasureHandler } from "@taptrail/server/storage/measure-images";
import { expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject } from "../../support/content";
import { addScreen, postImage, renderImage } from "../../support/images";
import { createStudy, startTester } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";

const [QUOTA_BYTES, IMAGE_BYTES] = [1_000_000, 400_000];
const DAY_MS = 24 * 60 * 60_000;

const server = await useTestServer({ storageQuotaGigabytes: QUOTA_BYTES / 1e9 });
const paddedImage = Buffer.concat([await renderImage()], IMAGE_BYTES);

const readUsage = async (admin) =>
  (await admin.request("GET", `/orgs/${admin.orgId}/storage`)).body;
const freeSpace = async (admin) =>
  (await admin.request("POST", `/orgs/${admin.orgId}/storage/purge`)).body;

test("usage is the size of the images and the audio as uploaded", async () => {
  const admin = await createAdmin(server);
  const tester = await startTester(await createStudy(admin), true);
  const { imageBytes } = await readUsage(admin);

  await postImage(admin, paddedImage);
  await tester.sendPcm(0, new Int16Array(16_000));

  expect(await readUsage(admin)).toEqual({
    imageBytes: imageBytes + IMAGE_BYTES,
    audioBytes: 32_000,
    quotaBytes: QUOTA_BYTES,
  });
});

test("parallel uploads cannot pass the quota", async () => {
  const admin = await createAdmin(server);
  const responses = await Promise.all([1, 2, 3].map(() => postImage(admin, paddedImage)));
  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 422, body: { field: "quota", message: expect.stringContaining("storage is full") } },
  ]);
});

test("testers' audio leaves room for screens", async () => {
  const admin = await createAdmin(server);
  const tester = await startTester(await createStudy(admin), true);
  server.clock.advance(60_000);

  for (let t = 0; t < 35_000; t += 1000) await tester.sendPcm(t, new Int16Array(16_000));

  const image = Buffer.concat([paddedImage], QUOTA_BYTES / 10);
  expect((await postImage(admin, image)).status).toBe(201);
});

test.each([
  [0.8, true],
  [0.9, false],
])("with %d of the quota used, a tester's voiceEnabled is %s", async (fraction, expectedValue) => {
  const admin = await createAdmin(server);
  const { linkToken } = await createStudy(admin);
  const { imageBytes } = await readUsage(admin);
  await postImage(admin, Buffer.concat([paddedImage], QUOTA_BYTES * fraction - imageBytes));

  const { body } = await admin.request("GET", `/t/${linkToken}/test`);

  expect(body.voiceEnabled).toBe(expectedValue);
});

test("freeing space erases a deleted screen's image and keeps a live one's", async () => {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  await addScreen(admin, projectId, { image: paddedImage });
  const { id } = await addScreen(admin, projectId, { image: paddedImage });
  await admin.request("DELETE", `/screens/${id}`);
  expect((await freeSpace(admin)).imageBytes).toBe(IMAGE_BYTES);
});

test.each([
  [0, IMAGE_BYTES],
  [1, 0],
])(
  "freeing space %i days after an unused upload leaves %i bytes",
  async (dayCount, expectedBytes) => {
    const admin = await createAdmin(server);
    await postImage(admin, paddedImage);
    server.clock.advance(dayCount * DAY_MS);
    expect((await freeSpace(admin)).imageBytes).toBe(expectedBytes);
  },
);

test("an image that was stored without its size is measured", async () => {
  const admin = await createAdmin(server);
  await postImage(admin, paddedImage);
  await server.context.database.update(images).set({ byteCount: null });
  await createImageMeasureHandler(server.context).run({});
  expect((await readUsage(admin)).imageBytes).toBe(IMAGE_BYTES);
});
