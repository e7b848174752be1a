import { randomUUID } from "node:crypto";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { createWebSocket } from "@taptrail/client/transport/web-socket";
import { pickRect } from "@taptrail/core/geometry/rect-math";
import { defineEntityRoutes } from "@taptrail/protocol/routes/content";
import { listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import {
  findScreenReadingsRoute,
  listLinkSuggestionsRoute,
} from "@taptrail/protocol/routes/screen-reading";
import { EMPTY_READING } from "@taptrail/protocol/screen-reading";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createAdmin, createMember } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen } from "../support/edits";
import { uploadImage } from "../support/images";
import { createManualReader } from "../support/manual-reader";
import { buildPhrase } from "../support/readings";
import { useTestServer } from "../support/use-test-server";

const { screenReader, completeCall } = createManualReader();
const testServer = await useTestServer({ screenReader });
const realServer = {
  url: testServer.url,
  createAdmin: () => createAdmin(testServer),
  createMember: (orgId, role) => createMember(testServer, orgId, role),
  createBackend: createHttpBackend,
  createSocket: createWebSocket,
  uploadImage,
  completeReading: (_projectId, _screenId, reading) => completeCall(reading),
};
const inMemoryServer = {
  ...createInMemoryServer({ hasScreenReader: true }),
  uploadImage() {
    const imageKey = randomUUID();
    const size = { width: 390, height: 844 };
    inMemoryServer.content.addImage(imageKey, { ...size, imageHash: "0", placeholder: "data:," });
    return { imageKey, ...size };
  },
  completeReading: (projectId, screenId, reading) =>
    inMemoryServer.content.addReading(projectId, screenId, reading),
};
const HELP_PHRASE = buildPhrase("Help");
const READING = { ...EMPTY_READING, title: "Welcome", phrases: [HELP_PHRASE] };
const projectRoutes = defineEntityRoutes("project");
const screenRoutes = defineEntityRoutes("screen");
const hotspotRoutes = defineEntityRoutes("hotspot");

describe.each([
  ["real", realServer],
  ["in-memory", inMemoryServer],
])("the %s server", (_name, server) => {
  async function createFixture() {
    const admin = await server.createAdmin();
    const projectId = await createProject(admin);
    const screen = buildScreen(projectId);
    await sendEdits(admin, projectId, [screen]);
    const updateScreen = (member, body, headers = {}) =>
      member.backend.call(screenRoutes.update, { params: { id: screen.id }, body }, { headers });
    return { admin, projectId, screenId: screen.id, updateScreen };
  }

  test("a create needs only the fields without a default, and answers with the whole row", async () => {
    const { admin, projectId, screenId } = await createFixture();
    const body = { id: randomUUID(), screenId, x: 0, y: 0, w: 0.5, h: 0.5, url: "example.com" };
    const { change: _change, ...row } = await admin.backend.call(hotspotRoutes.create, { body });
    expect(row).toEqual({
      ...body,
      projectId,
      version: 3,
      deletedAt: null,
      targetType: "url",
      targetId: null,
      url: "https://example.com",
      transition: "push",
      durationMs: 300,
      keepScroll: false,
      isOverlay: false,
      trigger: "tap",
      overlayKind: "full",
      overlayOffsetX: 0,
      overlayOffsetY: 0,
      keepInView: false,
      sharedId: null,
      anchor: "top",
      needsCheck: false,
      origin: null,
      label: null,
    });
  });

  test("a repeated Idempotency-Key gets the first outcome and changes nothing", async () => {
    const { admin, projectId, updateScreen } = await createFixture();
    const headers = { "Idempotency-Key": randomUUID() };
    const firstResponse = await updateScreen(admin, { name: "First" }, headers);
    await updateScreen(admin, { name: "Second" });
    expect(await updateScreen(admin, { name: "First" }, headers)).toEqual(firstResponse);
    expect((await fetchProject(admin, projectId)).screens).toMatchObject([
      { name: "Second", version: 4 },
    ]);
  });

  test("a repeated Idempotency-Key gets a stored refusal too", async () => {
    const { admin, screenId, updateScreen } = await createFixture();
    const headers = { "Idempotency-Key": randomUUID() };
    await admin.backend.call(screenRoutes.delete, { params: { id: screenId } });
    await updateScreen(admin, { name: "Late" }, headers).catch(() => {});
    await admin.backend.call(screenRoutes.restore, { params: { id: screenId } });
    await expect(updateScreen(admin, { name: "Late" }, headers)).rejects.toMatchObject({
      status: 422,
      message: "This screen no longer exists",
    });
  });

  test("stale patches of different fields merge", async () => {
    const { admin, updateScreen } = await createFixture();
    await updateScreen(admin, { version: 2, name: "Home" });
    expect(await updateScreen(admin, { version: 2, headerPx: 80 })).toMatchObject({
      name: "Home",
      headerPx: 80,
    });
  });

  test("an out-of-range value gets a 422 that names its field", async () => {
    const { admin, updateScreen } = await createFixture();
    await expect(updateScreen(admin, { timerMs: 100 })).rejects.toMatchObject({
      body: { code: "invalid", field: "timerMs", message: "Use a time from 0.5 to 30 seconds" },
    });
  });

  test("a batch with one invalid edit writes nothing", async () => {
    const { admin, projectId, screenId } = await createFixture();
    const expected = await fetchProject(admin, projectId);
    await expect(
      sendEdits(admin, projectId, [
        buildScreen(projectId),
        buildHotspot(screenId, { targetId: randomUUID() }),
      ]),
    ).rejects.toMatchObject({ status: 422 });
    expect(await fetchProject(admin, projectId)).toEqual(expected);
  });

  test("a viewer cannot write", async () => {
    const { admin, updateScreen } = await createFixture();
    await expect(
      updateScreen(await server.createMember(admin.orgId, "viewer"), { name: "Home" }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("another org's admin cannot read", async () => {
    const { projectId } = await createFixture();
    await expect(fetchProject(await server.createAdmin(), projectId)).rejects.toMatchObject({
      status: 403,
    });
  });

  test("an unknown token gets a 401", async () => {
    await expect(
      server.createBackend({ serverUrl: server.url, token: "unknown" }).call(listOrgsRoute, {}),
    ).rejects.toMatchObject({ status: 401 });
  });

  test("a deleted project leaves the project list", async () => {
    const { admin, projectId } = await createFixture();
    await admin.backend.call(projectRoutes.delete, { params: { id: projectId } });
    expect(await admin.backend.call(projectRoutes.list, { params: { id: admin.orgId } })).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test("the socket carries a change to the org's members only", async () => {
    const { admin, updateScreen } = await createFixture();
    async function collectEvents(member) {
      const events = [];
      onTestFinished(
        server
          .createSocket(member)
          .connect({ onEvent: (event) => events.push(event), onClose() {} }),
      );
      await expect.poll(() => events.length).toBe(1);
      return () => events.filter((event) => event.type === "screen.updated");
    }
    const listOutsiderEvents = await collectEvents(await server.createAdmin());
    const listViewerEvents = await collectEvents(await server.createMember(admin.orgId, "viewer"));

    await updateScreen(admin, { name: "Home" });

    await expect
      .poll(listViewerEvents)
      .toMatchObject([{ version: 3, rows: { screen: [{ name: "Home" }] } }]);
    expect(listOutsiderEvents()).toEqual([]);
  });

  describe("a screen that has been read", async () => {
    const admin = await server.createAdmin();
    const projectId = await createProject(admin);
    const params = { id: projectId };
    const { imageKey } = await server.uploadImage(admin);
    const screen = buildScreen(projectId, { name: "IMG_1", sourceName: "IMG_1.png", imageKey });
    const helpScreen = buildScreen(projectId, { name: "Help" });
    const fetchReadings = (member, id = projectId) =>
      member.backend.call(findScreenReadingsRoute, {
        params: { id },
        body: { imageKeys: [imageKey] },
      });
    await sendEdits(admin, projectId, [screen, helpScreen]);
    const unreadResponse = await fetchReadings(admin);
    await server.completeReading(projectId, screen.id, READING);
    await vi.waitUntil(async () => (await fetchReadings(admin)).pendingCount === 0, 30_000);

    test("was pending before", () => {
      expect(unreadResponse).toEqual({ items: [], pendingCount: 1 });
    });

    test("has a reading that a viewer gets", async () => {
      expect(await fetchReadings(await server.createMember(admin.orgId, "viewer"))).toEqual({
        items: [{ imageKey, reading: READING }],
        pendingCount: 0,
      });
    });

    test("gives no reading to another org that knows its image key", async () => {
      const outsider = await server.createAdmin();
      expect((await fetchReadings(outsider, await createProject(outsider))).items).toEqual([]);
    });

    test("is named after its title", async () => {
      await expect
        .poll(async () => (await fetchProject(admin, projectId)).screens.map(({ name }) => name))
        .toEqual(["Welcome", "Help"]);
    });

    test("has suggestions while a screen without a stored image is pending", async () => {
      expect(await admin.backend.call(listLinkSuggestionsRoute, { params })).toEqual({
        items: [
          {
            ...pickRect(HELP_PHRASE),
            id: expect.any(String),
            screenId: screen.id,
            targetType: "screen",
            targetId: helpScreen.id,
            label: "Help",
          },
        ],
        nextCursor: null,
        pendingCount: 1,
      });
    });

    test("refuses its suggestions to another org's admin", async () => {
      const { backend } = await server.createAdmin();
      await expect(backend.call(listLinkSuggestionsRoute, { params })).rejects.toMatchObject({
        status: 403,
      });
    });

    test("labels a new hotspot in the same commit", async () => {
      const hotspot = buildHotspot(screen.id, pickRect(HELP_PHRASE));
      onTestFinished(async () => {
        await admin.backend.call(hotspotRoutes.delete, { params: { id: hotspot.id } });
      });
      const { rows } = await sendEdits(admin, projectId, [hotspot]);
      expect(rows.hotspot).toMatchObject([{ label: "Help" }]);
    });
  });
});
