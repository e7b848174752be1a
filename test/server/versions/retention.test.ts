import { findImage } from "@taptrail/server/media/image-rows";
import { purgeUnreferencedImages } from "@taptrail/server/media/purge-images";
import { purgeTombstones } from "@taptrail/server/retention/purge-tombstones";
import { snapshotRows } from "@taptrail/server/snapshots/tables";
import { purgeExpiredVersions } from "@taptrail/server/versions/version-changes";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createAdmin, createMember } from "../../support/accounts";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { buildHotspot } from "../../support/edits";
import { addScreen, uploadImage } from "../../support/images";
import { publishTest } from "../../support/usability";
import { useTestServer } from "../../support/use-test-server";
import { listVersions, saveVersion } from "../../support/versions";

const DAY_MS = 24 * 60 * 60 * 1000;
const PURGED_TEXT = /Pricing|pricing\.example/;

const server = await useTestServer();
const { context } = server;

async function purgeAfter(dayCount) {
  await purgeUnreferencedImages(context);
  server.clock.advance(dayCount * DAY_MS);
  await purgeExpiredVersions(context);
  await purgeTombstones(context);
  await purgeUnreferencedImages(context);
}

/** Home is the start screen, and nothing links to Pricing. */
async function createFixture() {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  const home = await addScreen(admin, projectId, { name: "Home" });
  const pricing = await addScreen(admin, projectId, { name: "Pricing" });
  const hotspot = buildHotspot(pricing.id, { url: "https://pricing.example/" });
  await sendEdits(admin, projectId, [hotspot]);
  return {
    admin,
    projectId,
    home,
    pricing,
    hotspot,
    replaceImage: async () =>
      admin.request("PATCH", `/screens/${home.id}`, await uploadImage(admin)),
    deletePricing: () => admin.request("DELETE", `/screens/${pricing.id}`),
    // A new member's token has not expired.
    readHistory: async () =>
      listVersions(await createMember(server, admin.orgId, "viewer"), projectId),
    readStoredRows: () =>
      context.database.select().from(snapshotRows).where(eq(snapshotRows.projectId, projectId)),
  };
}

describe("an automatic version", () => {
  test.each([
    [89, 1],
    [91, 0],
  ])("after %i days is listed %i times", async (dayCount, expectedCount) => {
    const { replaceImage, readHistory } = await createFixture();
    await replaceImage();
    await purgeAfter(dayCount);
    expect(await readHistory()).toHaveLength(expectedCount);
  });

  test("that is given a name no longer expires", async () => {
    const { admin, replaceImage, readHistory } = await createFixture();
    await replaceImage();
    const [{ id }] = await readHistory();
    await admin.request("PATCH", `/versions/${id}`, { name: "Kept" });
    await purgeAfter(400);
    expect(await readHistory()).toMatchObject([{ id, name: "Kept" }]);
  });

  test("keeps its replaced image stored", async () => {
    const { home, replaceImage } = await createFixture();
    await replaceImage();
    await purgeAfter(60);
    expect(await findImage(context.database, home.imageKey)).toBeDefined();
  });

  test("releases its replaced image when it expires", async () => {
    const { home, replaceImage } = await createFixture();
    await replaceImage();
    await purgeAfter(91);
    await purgeAfter(31);
    expect(await findImage(context.database, home.imageKey)).toBeUndefined();
  });
});

describe("a purged screen", () => {
  test("leaves automatic versions, with its hotspots", async () => {
    const { replaceImage, deletePricing, readStoredRows } = await createFixture();
    await replaceImage();
    await deletePricing();
    await purgeAfter(31);
    const storedText = JSON.stringify(await readStoredRows());
    expect(storedText).toContain("Home");
    expect(storedText).not.toMatch(PURGED_TEXT);
  });

  test("comes back from a named version under its id", async () => {
    const { admin, projectId, home, pricing, hotspot, deletePricing } = await createFixture();
    const { id } = await saveVersion(admin, projectId);
    await deletePricing();
    await purgeAfter(31);
    await purgeAfter(31);
    await admin.request("POST", `/versions/${id}/restore`);
    expect(await fetchProject(admin, projectId)).toMatchObject({
      screens: [{ id: home.id }, { id: pricing.id, placeholder: expect.any(String) }],
      hotspots: [{ id: hotspot.id, ...hotspot.payload }],
    });
  });

  test("goes with the last named version that holds it", async () => {
    const { admin, projectId, replaceImage, deletePricing, readStoredRows } = await createFixture();
    const { id } = await saveVersion(admin, projectId);
    await replaceImage();
    await deletePricing();
    await purgeAfter(31);
    await admin.request("DELETE", `/versions/${id}`);
    expect(JSON.stringify(await readStoredRows())).not.toMatch(PURGED_TEXT);
  });

  test("leaves a published test that does not show it", async () => {
    const { admin, projectId, deletePricing, readStoredRows } = await createFixture();
    await publishTest(admin, projectId);
    await deletePricing();
    await purgeAfter(31);
    expect(JSON.stringify(await readStoredRows())).not.toMatch(PURGED_TEXT);
  });

  test("stays in a published test that shows it", async () => {
    const { admin, projectId, pricing, hotspot, deletePricing } = await createFixture();
    const { testId } = await publishTest(admin, projectId, { startScreenId: pricing.id });
    await deletePricing();
    await purgeAfter(31);
    expect((await admin.request("GET", `/tests/${testId}/prototype`)).body.screens).toMatchObject([
      { name: "Pricing", hotspots: [{ id: hotspot.id }] },
    ]);
  });
});

test("a purged test leaves no snapshot", async () => {
  const { admin, projectId, readStoredRows } = await createFixture();
  const { testId } = await publishTest(admin, projectId);
  await admin.request("DELETE", `/tests/${testId}`);
  await purgeAfter(31);
  expect(await readStoredRows()).toEqual([]);
});

test("a purged project leaves no snapshot", async () => {
  const { admin, projectId, readStoredRows } = await createFixture();
  await saveVersion(admin, projectId);
  await publishTest(admin, projectId);
  await admin.request("DELETE", `/projects/${projectId}`);
  await purgeAfter(31);
  expect(await readStoredRows()).toEqual([]);
});
