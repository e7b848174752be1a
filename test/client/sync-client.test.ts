import { isOnline } from "@taptrail/client/transport/connectivity";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { RETRY_AFTER_SECONDS } from "../in-memory/fault-switch";
import { buildCreate } from "../support/edits";
import { createFixture, renameDuringFault } from "./support/sync-fixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Creates the project "New" through the queue, so that the client never fetches its document. */
async function createThroughQueue() {
  const fixture = await createFixture();
  const edit = buildCreate("project", { orgId: fixture.editor.orgId, name: "New" });
  fixture.client.dispatch({ kind: "project", id: edit.id }, [edit]);
  await vi.advanceTimersByTimeAsync(0);
  return { ...fixture, newProjectId: edit.id };
}

describe("the edit queue", () => {
  test("an offline edit is still shown after a restart without a connection", async () => {
    const { client, openClient } = await renameDuringFault("unreachable");
    client.close();
    expect((await openClient()).getView().project.name).toBe("Renamed");
  });

  test("an acknowledged new project opens after a restart without a connection", async () => {
    const { server, client, openClient, newProjectId } = await createThroughQueue();
    client.close();
    server.faults.fault = "unreachable";
    expect((await openClient(newProjectId)).getView().project.name).toBe("New");
  });

  test("an edit whose response is lost is applied once", async () => {
    const { server, client, fetchServerProject } = await renameDuringFault("lost-response");
    server.faults.fault = "none";
    await vi.advanceTimersByTimeAsync(1000);
    expect(await fetchServerProject()).toMatchObject({ name: "Renamed", version: 2 });
    expect(client.getOps().pendingOps).toEqual([]);
  });

  test("a 403 reverts the edit and keeps the server's message", async () => {
    const { client } = await renameDuringFault(403);
    expect(client.getView().project.name).toBe("Original");
    expect(client.getOps()).toMatchObject({
      pendingOps: [],
      refusedOps: [{ refusal: "Only editors and admins can do this" }],
    });
  });

  test("a 401 keeps the edit for the next sign-in", async () => {
    const { server, client, onUnauthorized, openClient, fetchServerProject } =
      await renameDuringFault(401);
    expect(onUnauthorized).toHaveBeenCalled();
    client.close();
    server.faults.fault = "none";
    await openClient();
    expect((await fetchServerProject()).name).toBe("Renamed");
  });

  test("a 429 delays the retry by retryAfter", async () => {
    const { server, fetchServerProject } = await renameDuringFault(429);
    server.faults.fault = "none";
    await vi.advanceTimersByTimeAsync(RETRY_AFTER_SECONDS * 1000 - 1);
    expect((await fetchServerProject()).name).toBe("Original");
    await vi.advanceTimersByTimeAsync(1);
    expect((await fetchServerProject()).name).toBe("Renamed");
  });

  test("a slow server counts as offline", async () => {
    const { client } = await renameDuringFault("slow");
    await vi.advanceTimersByTimeAsync(5000);
    expect(isOnline(client.connectivity.getState())).toBe(false);
  });

  test("an edit is sent although storage is full", async () => {
    const { client, storage, buildRename, fetchServerProject } = await createFixture();
    storage.isFull = true;
    client.applyEdits(buildRename("Renamed"));
    await vi.advanceTimersByTimeAsync(0);
    expect((await fetchServerProject()).name).toBe("Renamed");
  });

  test("the queue drains although storage can no longer be read", async () => {
    const { client, storage, buildRename, fetchServerProject } = await createFixture();
    storage.list = () => Promise.reject(new Error("Storage connection lost"));
    client.applyEdits(buildRename("First"));
    client.applyEdits(buildRename("Second"));
    await vi.advanceTimersByTimeAsync(0);
    expect((await fetchServerProject()).name).toBe("Second");
  });

  test("an unreadable stored op is counted and kept", async () => {
    const { storage, openClient } = await createFixture();
    storage.entries.set("op/0-future", '{"format":99}');
    expect((await openClient()).getOps().unreadableCount).toBe(1);
    expect(storage.entries.get("op/0-future")).toBe('{"format":99}');
  });
});

describe("live updates", () => {
  test("a teammate's edit arrives without a request", async () => {
    const { server, client, renameAsTeammate } = await createFixture();
    server.faults.fault = "unreachable";
    await renameAsTeammate("Theirs");
    expect(client.getView().project.name).toBe("Theirs");
  });

  test("a heartbeat repairs a lost event", async () => {
    const { server, client, renameAsTeammate } = await createFixture();
    client.socket.isMuted = true;
    await renameAsTeammate("Theirs");
    client.socket.isMuted = false;
    server.sendHeartbeats();
    await vi.advanceTimersByTimeAsync(0);
    expect(client.getView().project.name).toBe("Theirs");
  });

  test("a gap in versions refetches the project", async () => {
    const { client, renameAsTeammate } = await createFixture();
    client.socket.isMuted = true;
    await renameAsTeammate("Lost");
    client.socket.isMuted = false;
    await renameAsTeammate("Theirs");
    await vi.advanceTimersByTimeAsync(1000);
    expect(client.getView().project).toMatchObject({ name: "Theirs", version: 3 });
  });

  test("a closed socket reconnects", async () => {
    const { client } = await createFixture();
    client.socket.close();
    await vi.advanceTimersByTimeAsync(1000);
    expect(client.socket.connectionCount).toBe(2);
  });

  test("removal from the org clears it from storage", async () => {
    const { server, editor, storage } = await createThroughQueue();
    server.setRole(editor.orgId, editor.user.id, null);
    await vi.advanceTimersByTimeAsync(1000);
    expect([...storage.entries].filter((entry) => entry.join().includes(editor.orgId))).toEqual([]);
  });
});
