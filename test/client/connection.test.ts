import { QueryObserver } from "@tanstack/query-core";
import { getMismatchedProtocol, isOnline } from "@taptrail/client/transport/connectivity";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { sendEdits } from "../support/content";
import { createFixture, renameDuringFault } from "./support/sync-fixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const getStatus = ({ connectivity }) => ({
  isOnline: isOnline(connectivity.getState()),
  mismatchedProtocol: getMismatchedProtocol(connectivity.getState()),
});

describe("with a live socket", () => {
  test("the client is online within 5 s of one failed request", async () => {
    const { server, client } = await createFixture();
    server.faults.fault = "unreachable";
    await client.backend.call(listOrgsRoute, {}).catch(() => {});
    expect(getStatus(client).isOnline).toBe(false);

    server.faults.fault = "none";
    await vi.advanceTimersByTimeAsync(5000);

    expect(getStatus(client).isOnline).toBe(true);
  });

  async function failQuery() {
    const { server, client } = await createFixture();
    server.faults.fault = "unreachable";
    const observer = new QueryObserver(client.queryClient, {
      queryKey: ["members"],
      queryFn: () => client.backend.call(listOrgsRoute, {}),
    });
    observer.subscribe(() => {});
    await vi.advanceTimersByTimeAsync(2000);
    expect(observer.getCurrentResult().status).toBe("error");
    server.faults.fault = "none";
    return { client, observer };
  }

  test("a query that failed loads by itself within 5 s", async () => {
    const { observer } = await failQuery();

    await vi.advanceTimersByTimeAsync(5000);

    expect(observer.getCurrentResult().status).toBe("success");
  });

  test("a query that failed also loads when another request succeeds first", async () => {
    const { client, observer } = await failQuery();

    await client.backend.call(listOrgsRoute, {});
    await vi.advanceTimersByTimeAsync(5000);

    expect(observer.getCurrentResult().status).toBe("success");
  });

  test("an edit is sent within 5 s of the end of a long outage", async () => {
    const { server, fetchServerProject } = await renameDuringFault("unreachable");
    await vi.advanceTimersByTimeAsync(64_000);
    server.faults.fault = "none";
    await vi.advanceTimersByTimeAsync(5000);
    expect((await fetchServerProject()).name).toBe("Renamed");
  });

  test("a server error does not count as offline", async () => {
    const { client } = await renameDuringFault(500);
    expect(getStatus(client).isOnline).toBe(true);
  });
});

describe("an unreadable reply", () => {
  test("is a protocol mismatch, and not offline", async () => {
    const { client } = await renameDuringFault("unreadable");
    expect(getStatus(client)).toEqual({ isOnline: true, mismatchedProtocol: PROTOCOL_NUMBER + 1 });
  });

  test("keeps the edit for the updated app", async () => {
    const { server, client, openClient, fetchServerProject } =
      await renameDuringFault("unreadable");
    client.close();
    server.faults.fault = "none";
    await openClient();
    expect((await fetchServerProject()).name).toBe("Renamed");
  });

  test("on the socket is a mismatch with the server's number", async () => {
    const { server, client } = await createFixture();
    server.protocol = PROTOCOL_NUMBER + 1;
    client.socket.emitUnreadable();
    await vi.advanceTimersByTimeAsync(0);
    expect(getStatus(client)).toEqual({ isOnline: true, mismatchedProtocol: PROTOCOL_NUMBER + 1 });
  });

  test("on the socket is forgotten at the next heartbeat of the same protocol", async () => {
    const { server, client } = await createFixture();
    client.socket.emitUnreadable();
    expect(getStatus(client).mismatchedProtocol).toBe(PROTOCOL_NUMBER);
    server.sendHeartbeats();
    expect(getStatus(client).mismatchedProtocol).toBeNull();
  });
});

describe("a 1.0.0 server", () => {
  async function restartWithQueuedRename() {
    const fixture = await renameDuringFault("unreachable");
    fixture.client.close();
    fixture.server.protocol = undefined;
    fixture.server.faults.fault = "none";
    return { ...fixture, client: await fixture.openClient() };
  }

  test("is not sent an edit whose fields it could drop", async () => {
    const { client, fetchServerProject } = await restartWithQueuedRename();
    await vi.advanceTimersByTimeAsync(20_000);
    expect((await fetchServerProject()).name).toBe("Original");
    expect(getStatus(client)).toEqual({ isOnline: true, mismatchedProtocol: 1 });
  });

  test("receives the edit once it is updated", async () => {
    const { server, client, fetchServerProject } = await restartWithQueuedRename();
    server.protocol = PROTOCOL_NUMBER;
    client.socket.close();
    await vi.advanceTimersByTimeAsync(1000);
    expect((await fetchServerProject()).name).toBe("Renamed");
  });
});

test("of the queries that 1.0.0 stored, only the org list is restored", async () => {
  const { server, client, storage, openClient } = await createFixture();
  const orgs = client.queryClient.getQueryData(["orgs"]);
  client.close();
  for (const [name, data] of Object.entries({ orgs, members: [{ isOutdated: true }] }))
    storage.entries.set(`query/1/["${name}"]`, JSON.stringify({ queryKey: [name], data }));
  server.faults.fault = "unreachable";

  const { queryClient } = await openClient();

  expect(queryClient.getQueryData(["orgs"])).toEqual(orgs);
  expect(queryClient.getQueryData(["members"])).toBeUndefined();
});

test("edits that a deleted project refused apply in order after its restore", async () => {
  const { admin, projectId, client, buildRename, fetchServerProject } = await createFixture();
  client.socket.isMuted = true;
  await sendEdits(admin, projectId, [{ op: "delete", entity: "project", id: projectId }]);
  client.applyEdits(buildRename("First"));
  client.applyEdits(buildRename("Second"));
  await vi.advanceTimersByTimeAsync(0);
  await sendEdits(admin, projectId, [{ op: "restore", entity: "project", id: projectId }]);

  client.retryRefusedOps(client.getOps().refusedOps.map((op) => op.id));
  await vi.advanceTimersByTimeAsync(0);

  expect((await fetchServerProject()).name).toBe("Second");
  expect(client.getOps()).toMatchObject({ pendingOps: [], refusedOps: [] });
});
