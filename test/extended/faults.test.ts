import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { expect, onTestFinished, test } from "vitest";
import { createFakeSocket } from "../in-memory/fake-socket";
import { createAdmin } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen } from "../support/edits";
import { startProductionCluster } from "../support/production-cluster";
import { openSocketFleet } from "../support/socket-fleet";
import { openProjectClient } from "../support/sync-client";

const POLL_OPTIONS = { timeout: 120_000, interval: 20 };

async function startCluster() {
  const cluster = await startProductionCluster(2);
  onTestFinished(() => cluster.close());
  return cluster;
}

/** Sends each call to the next process, as a load balancer without health checks would. */
function createRoundRobinBackend(cluster, token) {
  let callCount = 0;
  return {
    call: (...args) =>
      createHttpBackend({ serverUrl: cluster.processes[callCount++ % 2].url, token }).call(...args),
  };
}

test("5,000 edits are each applied once through 20 kills and 5 database disconnections", async () => {
  const cluster = await startCluster();
  const admin = await createAdmin(cluster);
  const projects = [];
  const clients = [];
  for (let index = 0; index < 5; index++) {
    const projectId = await createProject(admin);
    const screen = buildScreen(projectId);
    await sendEdits(admin, projectId, [screen]);
    const project = { projectId, screenId: screen.id, hotspotIds: [] };
    const openClient = () =>
      openProjectClient(projectId, {
        backend: createRoundRobinBackend(cluster, admin.token),
        socket: createFakeSocket(),
      });
    projects.push(project);
    clients.push({ project, client: await openClient() }, { project, client: await openClient() });
  }
  function retryAndCountPendingOps() {
    for (const { client } of clients) client.reconnect();
    return clients.flatMap(({ client }) => client.getOps().pendingOps).length;
  }

  for (let round = 0; round < 20; round++) {
    for (const { project, client } of clients) {
      const edits = Array.from({ length: 25 }, () => buildHotspot(project.screenId));
      for (const edit of edits) client.applyEdits(edit);
      project.hotspotIds.push(...edits.map(({ id }) => id));
    }
    await expect.poll(retryAndCountPendingOps, POLL_OPTIONS).toBeLessThan(220);
    if (round % 4 === 0) await cluster.terminateConnections();
    await expect.poll(retryAndCountPendingOps, POLL_OPTIONS).toBeLessThan(120);
    expect(cluster.processes.map((server) => server.isRunning())).toEqual([true, true]);
    await cluster.killAndRestart(round % 2);
    await expect.poll(retryAndCountPendingOps, POLL_OPTIONS).toBe(0);
  }

  for (const { client } of clients) client.close();
  expect(clients.flatMap(({ client }) => client.getOps().refusedOps)).toEqual([]);
  for (const { projectId, hotspotIds } of projects) {
    const { project, hotspots } = await fetchProject(
      { backend: createRoundRobinBackend(cluster, admin.token) },
      projectId,
    );
    expect(hotspots.map(({ id }) => id).sort()).toEqual(hotspotIds.sort());
    expect(project.version).toBe(2 + 1000);
  }
});

test("1,000 clients converge after the listening connections are terminated", async () => {
  const cluster = await startCluster();
  const fleet = await openSocketFleet(cluster);
  onTestFinished(() => fleet.close());

  await fleet.sendWrites(2);
  await cluster.terminateConnections("listen %");
  await fleet.sendWrites(0.5);

  const listVersions = () => [
    ...new Set(fleet.clients.map((client) => client.getView().project.version)),
  ];
  await expect.poll(listVersions, POLL_OPTIONS).toEqual([1 + 5]);
});
