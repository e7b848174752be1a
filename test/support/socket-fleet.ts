import { setTimeout as delay } from "node:timers/promises";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { createWebSocket } from "@taptrail/client/transport/web-socket";
import "./global-web-socket";
import { createAdmin, createMember } from "./accounts";
import { createProject, sendEdits } from "./content";
import { buildUpdate } from "./edits";
import { openProjectClient } from "./sync-client";

const ORG_COUNT = 100;
const CLIENTS_PER_ORG = 10;
const WRITES_PER_SECOND = 200;

async function openOrg(cluster, orgIndex: number) {
  const connectTo = (member, index) => ({
    ...member,
    serverUrl: cluster.processes[index % cluster.processes.length].url,
  });
  const admin = await createAdmin(cluster);
  const projectId = await createProject(admin);
  const clients = await Promise.all(
    Array.from({ length: CLIENTS_PER_ORG }, async (_, index) => {
      const access = connectTo(await createMember(cluster, admin.orgId, "viewer"), index);
      return openProjectClient(projectId, {
        backend: createHttpBackend(access),
        socket: createWebSocket(access),
      });
    }),
  );
  return {
    projectId,
    clients,
    writer: { ...admin, backend: createHttpBackend(connectTo(admin, orgIndex)) },
  };
}

/** 1,000 real sync clients in 100 orgs, spread over the processes of `cluster`. */
export async function openSocketFleet(cluster) {
  const orgs = [];
  for (let index = 0; index < ORG_COUNT; index++) orgs.push(await openOrg(cluster, index));
  const clients = orgs.flatMap((org) => org.clients);
  return {
    orgs,
    clients,
    /** Renames the projects in turn at a fixed rate. Each new name is its `performance.now()`. */
    async sendWrites(seconds: number) {
      const startTime = performance.now();
      await Promise.all(
        Array.from({ length: seconds * WRITES_PER_SECOND }, async (_, index) => {
          const dueTime = startTime + (index * 1000) / WRITES_PER_SECOND;
          await delay(dueTime - performance.now());
          const { writer, projectId } = orgs[index % ORG_COUNT];
          await sendEdits(writer, projectId, [
            buildUpdate("project", projectId, { name: String(dueTime) }),
          ]);
        }),
      );
    },
    close: () => clients.forEach((client) => client.close()),
  };
}
