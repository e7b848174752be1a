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

/** A new project with two clients. With no socket events, each refetches it after the other's edit. */
async function openSharedProject(cluster, admin) {
  const projectId = await createProject(admin);
  const screen = buildScreen(projectId);
  await sendEdits(admin, projectId, [screen]);
  const openClient = () =>
    openProjectClient(projectId, {
      backend: createRoundRobinBackend(cluster, admin.token),
      socket: createFakeSocket(),
    });
  const clients = [await openClient(), await openClient()];
  return { projectId, screenId: screen.id, clients, hotspotIds: [] };
}

function retryAndCountPendingOps(clients) {
  for (const client of clients) client.reconnect();
  return clients.flatMap((client) => client.getOps().pendingOps).length;
}

test("5,000 edits are each applied once through 20 kills and 5 database disconnections", async () => {
  const cluster = await startCluster();
  const admin = await createAdmin(cluster);
  admin.backend = createRoundRobinBackend(cluster, admin.token);
  const projects = [];

  for (let round = 0; round < 20; round++) {
    // New projects keep the refetched documents small.
    const roundProjects = await Promise.all(
      Array.from({ length: 5 }, () => openSharedProject(cluster, admin)),
    );
    projects.push(...roundProjects);
    for (const project of roundProjects) {
      for (const client of project.clients) {
        const edits = Array.from({ length: 25 }, () => buildHotspot(project.screenId));
        for (const edit of edits) client.applyEdits(edit);
        project.hotspotIds.push(...edits.map(({ id }) => id));
      }
    }
    const clients = roundProjects.flatMap((project) => project.clients);
    const pollPendingCount = () =>
      expect.poll(() => retryAndCountPendingOps(clients), POLL_OPTIONS);

    await pollPendingCount().toBeLessThan(220);
    if (round % 4 === 0) await cluster.terminateConnections();
    await pollPendingCount().toBeLessThan(120);
    expect(cluster.processes.map((server) => server.isRunning())).toEqual([true, true]);
    await cluster.killAndRestart(round % 2);
    await pollPendingCount().toBe(0);

    for (const client of clients) client.close();
    expect(clients.flatMap((client) => client.getOps().refusedOps)).toEqual([]);
  }

  for (const { projectId, hotspotIds } of projects) {
    const { project, hotspots } = await fetchProject(admin, projectId);
    expect(hotspots.map(({ id }) => id).sort()).toEqual(hotspotIds.sort());
    expect(project.version).toBe(2 + 50);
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
