import { randomUUID } from "node:crypto";
import { snapshotRows } from "@taptrail/server/snapshots/tables";
import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject, fetchProject, sendEdits } from "../../support/content";
import { buildCreate, buildHotspot, buildScreen, buildUpdate } from "../../support/edits";
import { postImage, renderImage, uploadImage } from "../../support/images";
import { useTestServer } from "../../support/use-test-server";
import { fetchVersion, listVersions, saveVersion } from "../../support/versions";

const server = await useTestServer();
const { database } = server.context;
const admin = await createAdmin(server);
const firstImage = await uploadImage(admin);
const secondImage = await uploadImage(admin, { color: "#fde68a", height: 1200 });

async function createLinkedProject() {
  const projectId = await createProject(admin);
  const [home, basket] = ["Home", "Basket"].map((name) =>
    buildScreen(projectId, { name, imageKey: firstImage.imageKey }),
  );
  const hotspot = buildHotspot(home.id, { targetId: basket.id });
  await sendEdits(admin, projectId, [home, basket, hotspot]);
  const replaceImage = () =>
    admin.request("PATCH", `/screens/${home.id}`, { imageKey: secondImage.imageKey });
  return { projectId, home, basket, hotspot, replaceImage };
}

describe("a named version", () => {
  test("holds the project's rows", async () => {
    const { projectId } = await createLinkedProject();
    const { sections, screens, hotspots } = await fetchProject(admin, projectId);
    const { id } = await saveVersion(admin, projectId);
    expect(await fetchVersion(admin, id)).toMatchObject({ sections, screens, hotspots });
  });

  test("is unchanged by later edits and versions", async () => {
    const { projectId, hotspot, replaceImage } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    const saved = await fetchVersion(admin, id);
    await replaceImage();
    await admin.request("DELETE", `/hotspots/${hotspot.id}`);
    await saveVersion(admin, projectId, "Second draft");
    expect(await fetchVersion(admin, id)).toEqual(saved);
  });

  test("lists its author and what changed since the previous version", async () => {
    const { projectId, home } = await createLinkedProject();
    await saveVersion(admin, projectId);
    await sendEdits(admin, projectId, [
      buildUpdate("screen", home.id, { name: "Shop" }),
      buildScreen(projectId),
    ]);
    await saveVersion(admin, projectId, "Second draft");
    expect((await listVersions(admin, projectId))[0]).toMatchObject({
      name: "Second draft",
      authorName: admin.user.displayName,
      screenCount: 3,
      changes: { addedCount: 1, changedCount: 1, removedCount: 0 },
      previewScreens: [{ name: "Shop", placeholder: expect.any(String) }, { name: "Screen" }],
    });
  });

  test("is saved once when its request is repeated", async () => {
    const { projectId } = await createLinkedProject();
    const body = { id: randomUUID(), projectId, name: "Draft" };
    const responses = await Promise.all([1, 2].map(() => admin.request("POST", "/versions", body)));
    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(await listVersions(admin, projectId)).toHaveLength(1);
  });

  test("cannot take the id of another organisation's version", async () => {
    const { id } = await saveVersion(admin, await createProject(admin));
    const outsider = await createAdmin(server);
    const body = { id, projectId: await createProject(outsider), name: "Mine" };
    expect((await outsider.request("POST", "/versions", body)).status).toBe(422);
  });

  test("shows an image that finished uploading after it was saved", async () => {
    const projectId = await createProject(admin);
    const screen = buildScreen(projectId);
    await sendEdits(admin, projectId, [screen]);
    const { id } = await saveVersion(admin, projectId);
    await postImage(admin, await renderImage({}), { key: screen.payload.imageKey });
    expect((await fetchVersion(admin, id)).screens[0].placeholder).toMatch(/^data:/);
  });

  test("gives its default to a field that was added after it was saved", async () => {
    const { projectId, hotspot } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    await database
      .update(snapshotRows)
      .set({ row: sql`(${snapshotRows.row}::jsonb - 'transition')::json` })
      .where(eq(snapshotRows.rowId, hotspot.id));
    expect((await admin.request("GET", `/versions/${id}`)).body.hotspots[0].transition).toBe(
      "push",
    );
  });

  test("stores only the project row and the rows that changed", async () => {
    const { projectId, hotspot } = await createLinkedProject();
    const countRows = () => database.$count(snapshotRows, eq(snapshotRows.projectId, projectId));
    await saveVersion(admin, projectId);
    const firstRowCount = await countRows();
    await sendEdits(admin, projectId, [buildUpdate("hotspot", hotspot.id, { y: 0.5 })]);
    await saveVersion(admin, projectId);
    expect(await countRows()).toBe(firstRowCount + 2);
  });
});

test("versions are listed in pages, newest first", async () => {
  const projectId = await createProject(admin);
  const names = Array.from({ length: 51 }, (_, index) => `Draft ${index}`);
  for (const name of names) await saveVersion(admin, projectId, name);
  const path = `/projects/${projectId}/versions`;
  const first = (await admin.request("GET", path)).body;
  const second = (await admin.request("GET", `${path}?cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names.toReversed());
  expect(second.nextCursor).toBeNull();
});

describe("an automatic version", () => {
  test("holds the screen as it was before its image was replaced", async () => {
    const { projectId, replaceImage } = await createLinkedProject();
    const { screens, hotspots } = await fetchProject(admin, projectId);
    await replaceImage();
    const [version] = await listVersions(admin, projectId);
    expect(await fetchVersion(admin, version.id)).toMatchObject({
      name: null,
      reason: "update",
      screens,
      hotspots,
    });
  });

  test("is saved once for an update of several images", async () => {
    const { projectId, home, basket } = await createLinkedProject();
    const { imageKey } = secondImage;
    const updates = [home, basket].map(({ id }) => buildUpdate("screen", id, { imageKey }));
    await sendEdits(admin, projectId, updates);
    expect(await listVersions(admin, projectId)).toMatchObject([{ changes: { changedCount: 2 } }]);
  });

  test("is not saved for other edits", async () => {
    const { projectId, home } = await createLinkedProject();
    await sendEdits(admin, projectId, [buildUpdate("screen", home.id, { name: "Shop" })]);
    expect(await listVersions(admin, projectId)).toEqual([]);
  });
});

describe("a restore", () => {
  test("brings back images, hotspots and deleted screens under their ids", async () => {
    const { projectId, home, basket, hotspot, replaceImage } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    await replaceImage();
    await admin.request("DELETE", `/screens/${basket.id}`);
    await admin.request("POST", `/versions/${id}/restore`);
    expect(await fetchProject(admin, projectId)).toMatchObject({
      screens: [
        { id: home.id, imageKey: firstImage.imageKey, placeholder: expect.any(String) },
        { id: basket.id },
      ],
      hotspots: [{ id: hotspot.id, ...hotspot.payload }],
    });
  });

  test("of one screen leaves the others", async () => {
    const { projectId, home, basket } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    const renames = [home, basket].map((screen) =>
      buildUpdate("screen", screen.id, { name: "New" }),
    );
    await sendEdits(admin, projectId, renames);
    await admin.request("POST", `/versions/${id}/restore`, { screenIds: [home.id] });
    const { screens } = await fetchProject(admin, projectId);
    expect(screens.map(({ name }) => name)).toEqual(["Home", "New"]);
  });

  test("of a version saved during an analysis runs the analysis again", async () => {
    const { projectId, home, basket } = await createLinkedProject();
    const pendingImage = { imageKey: randomUUID(), width: 390, height: 844 };
    await sendEdits(admin, projectId, [buildUpdate("screen", home.id, pendingImage)]);
    const { id } = await saveVersion(admin, projectId);
    await postImage(admin, await renderImage({}), { key: pendingImage.imageKey });
    await expect
      .poll(() => fetchProject(admin, projectId), { timeout: 30_000 })
      .toMatchObject({
        screens: [{ isAnalyzing: false }, { id: basket.id }],
      });
    const { change } = (await admin.request("POST", `/versions/${id}/restore`)).body;
    expect(change.rows.screen).toMatchObject([{ id: home.id, isAnalyzing: true }]);
  });

  test("first saves what it replaces", async () => {
    const { projectId, home } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    await sendEdits(admin, projectId, [buildUpdate("screen", home.id, { name: "Shop" })]);
    await admin.request("POST", `/versions/${id}/restore`);
    expect(await listVersions(admin, projectId)).toMatchObject([
      { reason: "restore", previewScreens: [{ name: "Shop" }] },
      { id },
    ]);
  });

  test("that changes nothing saves no version", async () => {
    const { projectId } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    expect((await admin.request("POST", `/versions/${id}/restore`)).status).toBe(200);
    expect(await listVersions(admin, projectId)).toHaveLength(1);
  });

  test("writes no API docs or tests", async () => {
    const { projectId, home, replaceImage } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    const endpoint = buildCreate("endpoint", { projectId, method: "GET", path: "/plants" });
    await sendEdits(admin, projectId, [
      endpoint,
      buildCreate("pin", { endpointId: endpoint.id, screenId: home.id }),
      buildCreate("test", { projectId, title: "Checkout" }),
    ]);
    await replaceImage();
    const { change } = (await admin.request("POST", `/versions/${id}/restore`)).body;
    expect(Object.keys(change.rows)).toEqual(["project", "screen", "hotspot"]);
  });
});

describe("activity", () => {
  async function readLatestEvent() {
    return (await admin.request("GET", `/orgs/${admin.orgId}/activity`)).body.items[0];
  }

  test("links an update of images to the version from before it", async () => {
    const { projectId, replaceImage } = await createLinkedProject();
    await replaceImage();
    const [version] = await listVersions(admin, projectId);
    expect((await readLatestEvent()).details).toEqual({ versionId: version.id });
  });

  test("drops its link to a deleted version", async () => {
    const { projectId, replaceImage } = await createLinkedProject();
    await replaceImage();
    const [version] = await listVersions(admin, projectId);
    await admin.request("DELETE", `/versions/${version.id}`);
    expect((await readLatestEvent()).details).toEqual({});
  });

  test("reports a restore, and not the edits that make it up", async () => {
    const { projectId } = await createLinkedProject();
    const { id } = await saveVersion(admin, projectId);
    await sendEdits(admin, projectId, [buildScreen(projectId)]);
    await admin.request("POST", `/versions/${id}/restore`);
    expect(await readLatestEvent()).toMatchObject({ verb: "version-restored" });
  });
});
