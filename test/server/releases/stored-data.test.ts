import { randomUUID } from "node:crypto";
import { createSignOutQueue } from "@taptrail/client/access/sign-out-queue";
import { createDownloader } from "@taptrail/client/images/download-rendition";
import { fetchReadings } from "@taptrail/client/readings-query";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { flushStoredSessions } from "@taptrail/core/recording/outbox";
import {
  EMPTY_READING,
  getReadingsQueryKey,
  screenReadingSchema,
} from "@taptrail/protocol/screen-reading";
import { findLinkedUser } from "@taptrail/server/auth/social-identities";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { transport } from "../../../packages/player/src/tester/transport";
import { createFakeSocket } from "../../in-memory/fake-socket";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { sendRequest } from "../../support/accounts";
import { openProjectClient } from "../../support/sync-client";
import { createVisitor } from "../sharing/visitor";
import { createSettingsStore, openDevice } from "./open-device";
import { fetchWithToken, listJobNames, restoreServer, signInUser } from "./restore-release";
import { STORED_IDENTITY, STORED_LINK_PASSWORD, STORED_VISITOR_KEY } from "./stored-content";
import { DRAFT_NAME, QUEUED_COMMENT_TEXT, QUEUED_REPLY_TEXT, UNSENT_REASON } from "./stored-device";

const RELEASES = import.meta.glob("../../fixtures/releases/*.json", {
  eager: true,
  import: "default",
});
/** The captures that hold a row of every table, and every kind of unsent work. */
const COMPLETE_CAPTURES = Object.entries(RELEASES).filter(([, release]) => release.capturedAt);

/** For a test that writes: a server of its own, with the captured admin signed in. */
async function restoreOwnServer(release) {
  const server = await restoreServer(release);
  onTestFinished(() => server.close());
  return { server, ...(await signInUser(server, release.user)) };
}

async function restoreDevice(release, access) {
  const files = createInMemoryFileStore();
  for (const [path, content] of Object.entries(release.deviceFiles))
    await files.writeFile(path, { bytes: Buffer.from(content, "base64") });
  const device = await openDevice(release.projectId, {
    backend: createHttpBackend(access),
    storage: createInMemoryStorage(release.deviceStorage),
    files,
    download: createDownloader(access),
  });
  onTestFinished(device.close);
  return device;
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
  let server;
  beforeAll(async () => {
    server = await restoreServer(release);
    return server.close;
  });

  test("its database gives the same content", async () => {
    const { fetchPath } = await signInUser(server, release.user);
    for (const [path, body] of Object.entries(correctOutcomes(release.responses)))
      expect(await fetchPath(path)).toMatchObject({ status: 200, body });
  });

  test("its images and recordings are served", async () => {
    const { fetchPath } = await signInUser(server, release.user);
    const responses = await Promise.all(release.mediaPaths.map(fetchPath));
    expect(responses.map(({ headers }) => headers.get("Content-Type"))).toEqual([
      "image/webp",
      "audio/wav",
      "audio/mp4",
    ]);
  });

  test("its share link and its test link open", async () => {
    const { fetchPath } = await signInUser(server, release.user);
    const paths = [`/s/${release.openLinkToken}/prototype`, `/t/${release.testLinkToken}/test`];
    const responses = await Promise.all(paths.map(fetchPath));
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  test("its link password unlocks", async () => {
    const { access } = await signInUser(server, release.user);
    const visitor = createVisitor(access.serverUrl, release.protectedLinkToken);
    expect((await visitor.unlock(STORED_LINK_PASSWORD)).body).toEqual({ unlocked: true });
  });

  test("its secret variable is marked, and reaches no viewer", async () => {
    const { fetchPath } = await signInUser(server, release.viewer);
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
    const { access } = await signInUser(server, release.viewer);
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
    const { access, fetchPath } = await restoreOwnServer(release);
    const { items } = (await fetchPath(`/projects/${release.projectId}/environments`)).body;
    const { id, version, variables } = items.find(({ name }) => name === "Sandbox");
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
    const { access, fetchPath } = await restoreOwnServer(release);

    const device = await restoreDevice(release, access);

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

describe.each(COMPLETE_CAPTURES)("%s, on the server", (_path, release) => {
  let server;
  beforeAll(async () => {
    // Without a reader, the server registers no reading jobs.
    const screenReader = { readScreen: async () => EMPTY_READING, close() {} };
    server = await restoreServer(release, { screenReader });
    return server.close;
  });

  test("its token is still signed in", async () => {
    expect((await fetchWithToken(server, release.userToken, "/orgs")).status).toBe(200);
  });

  test("its provider identity still names its user", async () => {
    expect(await findLinkedUser(server.context.database, STORED_IDENTITY)).toEqual(release.user);
  });

  test("its report opens", async () => {
    expect((await sendRequest(server.url, "GET", release.reportPath)).status).toBe(200);
  });

  test("its visitor still owns their comment", async () => {
    const visitor = createVisitor(server.url, release.reviewLinkToken);
    const { body } = await visitor.get("/comments", { "Visitor-Key": STORED_VISITOR_KEY });
    expect(body.items).toMatchObject([{ text: "Show the total", isOwn: true }]);
  });

  test("each job that it may have queued has a worker", async () => {
    expect(await listJobNames(server)).toEqual(expect.arrayContaining(release.jobNames));
  });

  test("its screen readings are served", async () => {
    const { access } = await signInUser(server, release.user);
    const dependencies = { backend: createHttpBackend(access), socket: createFakeSocket() };
    const client = await openProjectClient(release.projectId, dependencies);
    onTestFinished(client.close);

    const { readingsByKey } = await fetchReadings(client, release.projectId);

    const phrases = Object.values(readingsByKey).flatMap((reading) => reading.phrases);
    expect(phrases.map(({ text }) => text)).toContain("Check out");
  });
});

describe.each(COMPLETE_CAPTURES)("%s, on a device", (_path, release) => {
  const { projectId, signedOutDevice, testerDevice } = release;

  test("its queued comments are delivered", async () => {
    const { access, fetchPath } = await restoreOwnServer(release);

    const { comments } = await restoreDevice(release, access);

    await expect.poll(() => comments.items.getState()).toEqual([]);
    expect((await fetchPath(`/projects/${projectId}/comments`)).body.items).toContainEqual(
      expect.objectContaining({
        text: QUEUED_COMMENT_TEXT,
        isResolved: true,
        replies: [expect.objectContaining({ text: QUEUED_REPLY_TEXT })],
      }),
    );
  });

  test("its draft has the typed text", async () => {
    const { nameDraft } = await restoreDevice(release, (await restoreOwnServer(release)).access);
    expect(nameDraft.state.getState().values).toEqual({ name: DRAFT_NAME });
  });

  // The app restores cached queries unparsed, and never fetches a reading twice.
  test("its cached readings have this release's shape, or another query key", async () => {
    const { client } = await restoreDevice(release, (await restoreOwnServer(release)).access);
    const cachedData = client.queryClient.getQueryData(getReadingsQueryKey(projectId));
    const readings = Object.values(cachedData?.readingsByKey ?? {});
    expect(readings).toMatchObject(readings.map((reading) => screenReadingSchema.parse(reading)));
  });

  test("its tester's unsent session is delivered", async () => {
    const { server, fetchPath } = await restoreOwnServer(release);
    const settingsJson = JSON.stringify(testerDevice.settings);
    const settings = JSON.parse(settingsJson.replaceAll(testerDevice.serverUrl, server.url));

    flushStoredSessions({ storage: createSettingsStore(settings), transport });

    await expect
      .poll(async () => (await fetchPath(`/sessions/${testerDevice.sessionId}`)).body)
      .toMatchObject({
        endedAt: expect.any(String),
        outcome: "gave-up",
        answers: [{ text: UNSENT_REASON }],
      });
  });

  test("its unfinished sign-out revokes the token", async () => {
    const { server } = await restoreOwnServer(release);
    const readStatus = async () =>
      (await fetchWithToken(server, signedOutDevice.token, "/orgs")).status;
    const queue = createSignOutQueue({
      secureStore: createSettingsStore({ ...signedOutDevice.settings }),
      createBackend: ({ token }) => createHttpBackend({ serverUrl: server.url, token }),
      openAccountStorage: async () => ({
        storage: createInMemoryStorage(),
        files: createInMemoryFileStore(),
      }),
    });
    onTestFinished(queue.stop);
    expect(await readStatus()).toBe(200);

    queue.retryNow();

    await expect.poll(readStatus).toBe(401);
  });
});
