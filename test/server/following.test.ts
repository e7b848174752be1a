import { randomUUID } from "node:crypto";
import { listChangedRegionsRoute } from "@taptrail/protocol/routes/image-analysis";
import { createLogger } from "@taptrail/server/logger";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen, buildUpdate } from "../support/edits";
import { postImage, uploadImage } from "../support/images";
import { createBanner, createRow, isOnControl, renderLayout } from "../support/screen-layouts";
import { openOfflineClient } from "../support/sync-client";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer({ logger: createLogger("silent") });
const admin = await createAdmin(server);
const first = await renderLayout({
  scale: 1,
  blocks: [createRow("Log out"), createRow("Privacy")],
});
const second = await renderLayout({
  scale: 1,
  headerHeight: 100,
  blocks: [createBanner(), createRow("Log out")],
});
const [firstImage, secondImage] = await Promise.all(
  [first, second].map(({ image }) => uploadImage(admin, image)),
);

afterEach(() => vi.restoreAllMocks());

async function createLinkedScreen({ control = "Log out", imageKey = firstImage.imageKey } = {}) {
  const projectId = await createProject(admin);
  const screen = buildScreen(projectId, { ...firstImage, imageKey, headerPx: 80 });
  await sendEdits(admin, projectId, [screen, buildHotspot(screen.id, first.rects[control])]);
  const buildReplacement = (fields = {}) =>
    buildUpdate("screen", screen.id, { ...secondImage, ...fields });
  return { projectId, screenId: screen.id, buildReplacement };
}

function waitForAnalysis(projectId) {
  return vi.waitFor(async () => {
    const { screens, hotspots } = await fetchProject(admin, projectId);
    expect(screens[0].isAnalyzing).toBe(false);
    return { screen: screens[0], hotspot: hotspots[0] };
  }, 25_000);
}

async function expectHotspotToFollow(projectId) {
  const { hotspot } = await waitForAnalysis(projectId);
  expect([isOnControl(hotspot, second.rects["Log out"]), hotspot.needsCheck]).toEqual([
    true,
    false,
  ]);
}

test("a PATCH with a new image answers isAnalyzing, and then the hotspot follows", async () => {
  const { projectId, screenId } = await createLinkedScreen();
  const { body } = await admin.request("PATCH", `/screens/${screenId}`, {
    imageKey: secondImage.imageKey,
  });
  expect(body).toMatchObject({ isAnalyzing: true });
  await expectHotspotToFollow(projectId);
});

test("a hotspot that was drawn offline follows into an image that arrived before it", async () => {
  const projectId = await createProject(admin);
  const screen = buildScreen(projectId, firstImage);
  await sendEdits(admin, projectId, [screen]);
  const client = await openOfflineClient(projectId, admin);
  onTestFinished(client.close);
  client.applyEdits(buildHotspot(screen.id, first.rects["Log out"]));
  await sendEdits(admin, projectId, [buildUpdate("screen", screen.id, secondImage)]);
  await waitForAnalysis(projectId);

  client.goOnline();

  await expect.poll(() => client.getOps().pendingOps).toEqual([]);
  await expectHotspotToFollow(projectId);
});

test("the header follows its bar", async () => {
  const { projectId, buildReplacement } = await createLinkedScreen();
  await sendEdits(admin, projectId, [buildReplacement()]);
  expect((await waitForAnalysis(projectId)).screen.headerPx).toBe(100);
});

test("a hotspot whose control is gone stays and needs a check", async () => {
  const { projectId, buildReplacement } = await createLinkedScreen({ control: "Privacy" });
  await sendEdits(admin, projectId, [buildReplacement()]);
  expect((await waitForAnalysis(projectId)).hotspot).toMatchObject({
    ...first.rects.Privacy,
    needsCheck: true,
  });
});

test("a hotspot follows when the new image arrives after the edit", async () => {
  const { projectId, buildReplacement } = await createLinkedScreen();
  const key = randomUUID();
  await sendEdits(admin, projectId, [buildReplacement({ imageKey: key })]);
  await postImage(admin, second.image, { key });
  await expectHotspotToFollow(projectId);
});

test("a hotspot follows when the earlier image arrives last", async () => {
  const key = randomUUID();
  const { projectId, buildReplacement } = await createLinkedScreen({ imageKey: key });
  await sendEdits(admin, projectId, [buildReplacement()]);
  await waitForAnalysis(projectId);
  await postImage(admin, first.image, { key });
  await expectHotspotToFollow(projectId);
});

test("a hotspot follows when the job's first attempt fails", async () => {
  const { projectId, buildReplacement } = await createLinkedScreen();
  vi.spyOn(server.context.mediaStore, "readObject").mockRejectedValueOnce(
    new Error("Store outage"),
  );
  await sendEdits(admin, projectId, [buildReplacement()]);
  await expectHotspotToFollow(projectId);
});

test("another org's image is not analysed as an origin", async () => {
  const foreignImage = await uploadImage(await createAdmin(server), first.image);
  const projectId = await createProject(admin);
  const screen = buildScreen(projectId, { ...secondImage, isAnalyzing: true });
  const rect = first.rects["Log out"];
  const origin = { ...rect, imageKey: foreignImage.imageKey };
  await sendEdits(admin, projectId, [screen, buildHotspot(screen.id, { ...rect, origin })]);
  expect((await waitForAnalysis(projectId)).hotspot).toMatchObject({ ...rect, needsCheck: true });
});

test("the changed regions of two images are the same when read again", async () => {
  const params = { key: secondImage.imageKey, previousKey: firstImage.imageKey };
  const changes = await admin.backend.call(listChangedRegionsRoute, { params });
  expect(changes.regions).not.toEqual([]);
  expect(await admin.backend.call(listChangedRegionsRoute, { params })).toEqual(changes);
});

test("changed regions need access to the earlier image too", async () => {
  const foreignImage = await uploadImage(await createAdmin(server), first.image);
  const { status } = await admin.request(
    "GET",
    `/media/${secondImage.imageKey}/changes/${foreignImage.imageKey}`,
  );
  expect(status).toBe(403);
});

test("a job whose last attempt fails marks the hotspots for a check", async () => {
  const setRetryLimit = (limit) =>
    server.context.database.$client.query("update pgboss.queue set retry_limit = $1", [limit]);
  await setRetryLimit(0);
  onTestFinished(() => setRetryLimit(14));
  const { projectId, buildReplacement } = await createLinkedScreen();
  vi.spyOn(server.context.mediaStore, "readObject").mockRejectedValue(new Error("EIO"));

  await sendEdits(admin, projectId, [buildReplacement()]);

  expect((await waitForAnalysis(projectId)).hotspot.needsCheck).toBe(true);
});
