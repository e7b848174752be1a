import { randomUUID } from "node:crypto";
import { createSignOutQueue } from "@taptrail/client/access/sign-out-queue";
import { signOutRoute } from "@taptrail/protocol/routes/auth";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createInMemoryFileStore } from "../in-memory/file-store";
import { createMediaDevice } from "./support/media-device";
import { createFixture, renameDuringFault } from "./support/sync-fixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const DRAFT_FIELD = { name: "text", valueJson: '"Typed"', baseJson: '""', baseVersion: 1 };

describe("deleting a project", () => {
  const deleteProject = ({ client, projectId }) =>
    client.sendEditsNow(client.scope, [{ op: "delete", entity: "project", id: projectId }]);

  test("without a connection fails, and queues nothing", async () => {
    const fixture = await createFixture();
    fixture.server.faults.fault = "unreachable";
    await expect(deleteProject(fixture)).rejects.toThrow("Can't reach the server");
    expect(fixture.client.getOps().pendingOps).toEqual([]);
  });

  test("behind an edit that the server fails on reports that error", async () => {
    await expect(deleteProject(await renameDuringFault(500))).rejects.toMatchObject({
      status: 500,
    });
  });
});

describe("removal from an org", () => {
  test("deletes its refused edits and its drafts", async () => {
    const { server, editor, client, storage, projectId } = await renameDuringFault(403);
    client.drafts.writeFields("name", [DRAFT_FIELD], projectId);
    server.faults.fault = "none";

    server.setRole(editor.orgId, editor.user.id, null);
    await vi.advanceTimersByTimeAsync(1000);

    expect([...storage.entries.keys()].filter((key) => /^(op|draft)\//.test(key))).toEqual([]);
  });

  test("deletes its unsent images", async () => {
    const { server, member, files, interceptUpload, openApp } = await createMediaDevice();
    interceptUpload.mockRejectedValue(new Error("Connection reset"));
    await (await openApp()).addScreen();

    server.setRole(member.orgId, member.user.id, null);
    await vi.advanceTimersByTimeAsync(1000);

    expect(await files.listFiles("")).toEqual([]);
  });
});

test.each([
  ["viewer", 1],
  ["admin", 0],
])("making an editor %s reduces their access %i times", async (role, expectedCount) => {
  const { server, editor, client } = await createFixture();
  const onAccessReduced = vi.fn();
  client.accessReduced.subscribe(onAccessReduced);
  server.setRole(editor.orgId, editor.user.id, role);
  await vi.advanceTimersByTimeAsync(1000);
  expect(onAccessReduced).toHaveBeenCalledTimes(expectedCount);
});

/** Signs out an offline device that holds a project, an image, and unsent work of every kind. */
async function signOutOffline(keepsUnsentWork: boolean) {
  const fixture = await renameDuringFault("unreachable");
  const { server, editor, client, storage } = fixture;
  const files = createInMemoryFileStore();
  for (const path of ["cache/key/thumbnail.webp", "exports/Shop.pdf", "uploads/key.png"])
    await files.writeFile(path, { bytes: new Uint8Array(1), mediaType: "image/png" });
  client.drafts.writeFields("name", [DRAFT_FIELD]);
  storage.entries.set("upload/key", "{}");
  client.close();

  const revokedTokens = [];
  server.handleUserRoute(signOutRoute, ({ token }) => void revokedTokens.push(token));
  const secureItems = new Map();
  const createQueue = () =>
    createSignOutQueue({
      secureStore: {
        getItem: (key) => secureItems.get(key),
        setItem: (key, value) => secureItems.set(key, value),
      },
      createBackend: server.createBackend,
      openAccountStorage: async () => ({ storage, files }),
      generateId: randomUUID,
      onAccountDeleted() {},
    });
  let queue = createQueue();
  queue.addSignOut({ ...editor, userId: editor.user.id, keepsUnsentWork });
  queue.retryNow();
  await vi.advanceTimersByTimeAsync(0);

  return {
    ...fixture,
    revokedTokens,
    secureItems,
    async restartOnline() {
      queue.stop();
      server.faults.fault = "none";
      queue = createQueue();
      queue.retryNow();
      await vi.advanceTimersByTimeAsync(0);
    },
    /** The first segment of every stored key and path. */
    async listStoredKinds() {
      const paths = (await files.listFiles("")).map(({ path }) => path);
      return [...storage.entries.keys(), ...paths].map((key) => key.split("/")[0]).sort();
    },
  };
}

describe("signing out offline", () => {
  test("wipes the device at once", async () => {
    expect(await (await signOutOffline(false)).listStoredKinds()).toEqual([]);
  });

  test("revokes the token after a restart, and then forgets it", async () => {
    const { editor, revokedTokens, secureItems, restartOnline } = await signOutOffline(false);
    await restartOnline();
    expect(revokedTokens).toEqual([editor.token]);
    expect([...secureItems.values()]).toEqual(["[]"]);
  });
});

describe("a device that is signed out from elsewhere", () => {
  test("keeps only unsent work", async () => {
    const { listStoredKinds, restartOnline } = await signOutOffline(true);
    await restartOnline();
    expect(await listStoredKinds()).toEqual(["client-id", "draft", "op", "upload", "uploads"]);
  });

  test("sends that work after the next sign-in", async () => {
    const { restartOnline, openClient, fetchServerProject } = await signOutOffline(true);
    await restartOnline();
    await openClient();
    expect((await fetchServerProject()).name).toBe("Renamed");
  });

  test("deletes that work at a launch after the account's deletion", async () => {
    const { server, editor, listStoredKinds, restartOnline } = await signOutOffline(true);
    await restartOnline();
    server.deletedUserIds.add(editor.user.id);
    await restartOnline();
    expect(await listStoredKinds()).toEqual([]);
  });
});
