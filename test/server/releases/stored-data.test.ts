import { randomUUID } from "node:crypto";
import { createDownloader } from "@taptrail/client/images/download-rendition";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { issueToken } from "@taptrail/server/auth/tokens";
import { describe, expect, onTestFinished, test } from "vitest";
import { createFakeSocket } from "../../in-memory/fake-socket";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { sendRequest } from "../../support/accounts";
import { openProjectClient } from "../../support/sync-client";
import { startTestServer } from "../../support/test-server";
import { createVisitor } from "../sharing/visitor";
import { openDevice } from "./open-device";
import { STORED_LINK_PASSWORD } from "./stored-content";

const RELEASES = import.meta.glob("../../fixtures/releases/*.json", {
  eager: true,
  import: "default",
});

async function restoreRelease(release, user = release.user) {
  const server = await startTestServer({ databaseDump: release.databaseDump.join("\n") });
  onTestFinished(() => server.close());
  for (const [path, content] of Object.entries(release.mediaFiles))
    await server.context.mediaStore.writeObject(path, Buffer.from(content, "base64"));
  const token = await issueToken(server.context, user.id, "Test device");
  const fetchPath = (path) =>
    sendRequest(server.url, "GET", path, undefined, { Authorization: `Bearer ${token}` });
  return { access: { serverUrl: server.url, token }, fetchPath };
}

function sortById(rows) {
  return rows.toSorted((first, second) => first.id.localeCompare(second.id));
}

/** The captured tester's only detour was a closed overlay, which release 1.0.0 scored as indirect. */
function correctOutcomes(responses) {
  return JSON.parse(JSON.stringify(responses), (key, value) =>
    key === "outcome" && value === "indirect" ? "direct" : value,
  );
}

describe.each(Object.entries(RELEASES))("%s", (_path, release) => {
  test("its database gives the same content", async () => {
    const { fetchPath } = await restoreRelease(release);
    for (const [path, body] of Object.entries(correctOutcomes(release.responses)))
      expect(await fetchPath(path)).toMatchObject({ status: 200, body });
  });

  test("its images and recordings are served", async () => {
    const { fetchPath } = await restoreRelease(release);
    const responses = await Promise.all(release.mediaPaths.map(fetchPath));
    expect(responses.map(({ headers }) => headers.get("Content-Type"))).toEqual([
      "image/webp",
      "audio/wav",
      "audio/mp4",
    ]);
  });

  test("its share link and its test link open", async () => {
    const { fetchPath } = await restoreRelease(release);
    const paths = [`/s/${release.openLinkToken}/prototype`, `/t/${release.testLinkToken}/test`];
    const responses = await Promise.all(paths.map(fetchPath));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  test("its link password unlocks", async () => {
    const { access } = await restoreRelease(release);
    const visitor = createVisitor(access.serverUrl, release.protectedLinkToken);
    expect((await visitor.unlock(STORED_LINK_PASSWORD)).body).toEqual({ unlocked: true });
  });

  test("its secret variable is marked, and reaches no viewer", async () => {
    const { fetchPath } = await restoreRelease(release, release.viewer);
    const { rows } = (await fetchPath(`/documents/project/${release.projectId}`)).body;
    const activity = (await fetchPath(`/orgs/${rows.project[0].orgId}/activity`)).body;

    expect(rows.environment.filter(({ name }) => name === "Sandbox")).toMatchObject([
      {
        secretKeys: ["STRIPE_KEY"],
        variables: { base: "https://api.example.test", STRIPE_KEY: "" },
      },
    ]);
    expect(JSON.stringify(activity.items)).not.toContain("stored-key");
  });

  test("its cached secret leaves a viewer's device", async () => {
    const { access } = await restoreRelease(release, release.viewer);
    const cachedEntries = Object.entries(release.deviceStorage).filter(([key]) =>
      key.startsWith("document"),
    );
    const storage = createInMemoryStorage(Object.fromEntries(cachedEntries));
    const readStoredText = () => [...storage.entries.values()].join();
    expect(readStoredText()).toContain("stored-key");

    // Another project is open, so the cached one is never fetched.
    const dependencies = {
      backend: createHttpBackend(access),
      storage,
      socket: createFakeSocket(),
    };
    onTestFinished((await openProjectClient(randomUUID(), dependencies)).close);

    await expect.poll(readStoredText).not.toContain("stored-key");
    expect(readStoredText()).toContain("Sandbox");
  });

  test("a map of variables that was read before a stored change keeps that change", async () => {
    const { access, fetchPath } = await restoreRelease(release);
    const [{ id, version, variables }] = (
      await fetchPath(`/projects/${release.projectId}/environments`)
    ).body.items;
    const staleFields = {
      version: version - 2,
      variables: { ...variables, page: "1", added: "x" },
    };

    const { body } = await sendRequest(
      access.serverUrl,
      "PATCH",
      `/environments/${id}`,
      staleFields,
      {
        Authorization: `Bearer ${access.token}`,
      },
    );

    expect(body.variables).toEqual({ ...variables, page: "3", added: "x" });
  });

  test("its queued edits and uploads are delivered", async () => {
    const { access, fetchPath } = await restoreRelease(release);
    const files = createInMemoryFileStore();
    for (const [path, content] of Object.entries(release.deviceFiles))
      await files.writeFile(path, { bytes: Buffer.from(content, "base64") });
    const storage = createInMemoryStorage(release.deviceStorage);

    const device = await openDevice(release.projectId, {
      backend: createHttpBackend(access),
      storage,
      files,
      download: createDownloader(access),
    });
    onTestFinished(device.close);

    const countQueuedItems = () =>
      device.client.getOps().pendingOps.length + device.uploads.state.getState().size;
    await expect.poll(countQueuedItems).toBe(0);

    const { screens, hotspots } = (await fetchPath(`/projects/${release.projectId}`)).body;
    expect(device.client.getOps()).toMatchObject({ refusedOps: [], unreadableCount: 0 });
    expect(screens.filter((screen) => screen.placeholder === null)).toEqual([]);
    expect(sortById(screens)).toMatchObject(sortById(release.queuedProject.screens));
    expect(sortById(hotspots)).toMatchObject(sortById(release.queuedProject.hotspots));
  });
});
