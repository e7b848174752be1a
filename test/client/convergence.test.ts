import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createFaultSwitch } from "../in-memory/fault-switch";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { createInMemoryStorage } from "../in-memory/key-value-store";
import { createProject } from "../support/content";
import { createRandom } from "../support/random";
import { generateEdit } from "../support/random-edits";
import { openProjectClient } from "../support/sync-client";

const STEP_COUNT = 250;
const FAULTS = ["none", "none", "none", "unreachable", "lost-response", "duplicate"];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createDevice(server, orgId, projectId) {
  const member = server.createMember(orgId, "editor");
  const faults = createFaultSwitch();
  const storage = createInMemoryStorage({ "client-id": randomUUID() });
  const openClient = () =>
    openProjectClient(projectId, {
      backend: faults.wrapBackend(member.backend),
      socket: server.createSocket(member),
      storage,
    });
  return { member, faults, openClient, client: await openClient() };
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "three clients converge, and each edit is applied once or refused (seed %i)",
  async (seed) => {
    const random = createRandom(seed);
    vi.spyOn(Math, "random").mockImplementation(random.nextFraction);
    const server = createInMemoryServer();
    const admin = server.createAdmin();
    const projectId = await createProject(admin);
    const devices = await Promise.all(
      [1, 2, 3].map(() => createDevice(server, admin.orgId, projectId)),
    );
    let editCount = 0;

    function applyRandomEdit({ client }) {
      client.applyEdits(generateEdit(client.views.getView(client.scope), random));
      editCount += 1;
    }
    async function restartApp(device) {
      device.client.close();
      device.client = await device.openClient();
    }
    const changeFault = ({ faults }) => (faults.fault = random.pickItem(FAULTS));
    const changeEventLoss = ({ client }) => (client.socket.isMuted = random.nextBoolean(0.3));
    const changeRole = ({ member }) =>
      server.setRole(admin.orgId, member.user.id, random.nextBoolean(0.2) ? "viewer" : "editor");
    const actions = [
      ...Array(6).fill(applyRandomEdit),
      restartApp,
      changeFault,
      changeEventLoss,
      changeRole,
    ];

    for (let step = 0; step < STEP_COUNT; step++) {
      await random.pickItem(actions)(random.pickItem(devices));
      if (random.nextBoolean()) await vi.advanceTimersByTimeAsync(random.nextInteger(0, 1500));
    }
    for (const { faults, client } of devices) {
      faults.fault = "none";
      client.socket.isMuted = false;
    }
    await vi.advanceTimersByTimeAsync(20_000);
    server.sendHeartbeats();
    await vi.advanceTimersByTimeAsync(1000);

    const serverDocument = server.content.documents.get(projectId);
    for (const { client } of devices) {
      expect(client.getOps().pendingOps).toEqual([]);
      expect(client.views.getView(client.scope)).toEqual(serverDocument);
    }
    const refusedCount = devices.flatMap(({ client }) => client.getOps().refusedOps).length;
    const appliedCount = serverDocument.version - 1;
    expect(appliedCount + refusedCount).toBe(editCount);
  },
);
