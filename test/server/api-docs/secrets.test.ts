import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { ORGS_QUERY_KEY } from "@taptrail/client/orgs-query";
import { createWebSocket } from "@taptrail/client/transport/web-socket";
import { describe, expect, onTestFinished, test } from "vitest";
import WebSocket from "ws";
import { createFakeSocket } from "../../in-memory/fake-socket";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { createAdmin, createMember } from "../../support/accounts";
import { createProject, sendEdits } from "../../support/content";
import { buildCreate, buildUpdate } from "../../support/edits";
import { openProjectClient } from "../../support/sync-client";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const editor = await createMember(server, admin.orgId, "editor");
const viewer = await createMember(server, admin.orgId, "viewer");

const SECRET = "made-up-secret";

const projectId = await createProject(admin);
const environment = buildCreate("environment", {
  projectId,
  name: "Live",
  variables: { base: "https://a.test", door: SECRET },
  secretKeys: ["door"],
});
const endpoint = buildCreate("endpoint", {
  projectId,
  method: "POST",
  path: `/login?token=${SECRET}`,
});
const { version } = await sendEdits(admin, projectId, [environment, endpoint]);

/** Writes a secret to a variable and to a header. The second user to do so causes two conflicts. */
function buildSecretEdits() {
  const value = `${SECRET}-${randomUUID()}`;
  return [
    {
      ...buildUpdate("environment", environment.id, { variableChanges: [{ key: "door", value }] }),
      version,
    },
    { ...buildUpdate("endpoint", endpoint.id, { headers: [{ key: "X-Auth", value }] }), version },
  ];
}
for (const user of [admin, editor]) await sendEdits(user, projectId, buildSecretEdits());

const demoteMember = ({ membershipId }) =>
  admin.request("PATCH", `/memberships/${membershipId}`, { role: "viewer" });

test.each([
  ["the document", `/documents/project/${projectId}`],
  ["the environments", `/projects/${projectId}/environments`],
  ["the endpoints", `/projects/${projectId}/endpoints`],
  ["Activity", `/orgs/${admin.orgId}/activity`],
])("a secret in %s reaches an editor and not a viewer", async (_name, path) => {
  const responses = await Promise.all([editor, viewer].map((user) => user.request("GET", path)));

  expect(
    responses.map(({ status, body }) => [status, JSON.stringify(body).includes(SECRET)]),
  ).toEqual([
    [200, true],
    [200, false],
  ]);
});

test.each([0, 1])("the socket event of secret edit %i carries no secret", async (index) => {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`);
  onTestFinished(() => socket.close());
  await once(socket, "open");
  socket.send(viewer.token);
  await once(socket, "message");
  const events = [];
  socket.on("message", (message) => events.push(JSON.parse(String(message))));

  const change = await sendEdits(admin, projectId, [buildSecretEdits()[index]]);

  await expect
    .poll(() => events)
    .toContainEqual(expect.objectContaining({ version: change.version }));
  expect(JSON.stringify(events)).not.toContain(SECRET);
});

test("a request that is repeated after a demotion gets its receipt without secrets", async () => {
  const member = await createMember(server, admin.orgId, "editor");
  const headers = { "Idempotency-Key": randomUUID() };
  const sendRename = () =>
    member.request("PATCH", `/environments/${environment.id}`, { name: "Renamed" }, headers);
  await sendRename();
  await demoteMember(member);

  const { body } = await sendRename();

  expect(body.name).toBe("Renamed");
  expect(JSON.stringify(body)).not.toContain(SECRET);
});

test("a demotion clears the device's documents, drafts and refused edits of secrets", async () => {
  const member = await createMember(server, admin.orgId, "editor");
  const storage = createInMemoryStorage();
  const client = await openProjectClient(projectId, {
    backend: member.backend,
    storage,
    socket: createFakeSocket(),
  });
  onTestFinished(client.close);
  const field = {
    name: "entries",
    valueJson: "[]",
    baseJson: JSON.stringify(SECRET),
    baseVersion: 1,
  };
  client.drafts.writeFields(`environment/${environment.id}/form`, [field], projectId);
  await demoteMember(member);
  client.applyEdits(...buildSecretEdits());
  await expect.poll(() => client.getOps().refusedOps).toHaveLength(1);

  await client.queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });

  await expect.poll(() => [...storage.entries.values()].join()).not.toContain(SECRET);
});

describe("a variable that becomes secret leaves a viewer's copy of a closed project", () => {
  async function cacheOrdinaryVariable() {
    const closedProjectId = await createProject(admin);
    const fields = { projectId: closedProjectId, name: "Staging", variables: { door: SECRET } };
    const creation = buildCreate("environment", fields);
    await sendEdits(admin, closedProjectId, [creation]);
    const storage = createInMemoryStorage();
    const readStoredText = () => [...storage.entries.values()].join();
    const openProject = (id) =>
      openProjectClient(id, { backend: viewer.backend, storage, socket: createWebSocket(viewer) });
    const earlierClient = await openProject(closedProjectId);
    await expect.poll(readStoredText).toContain(SECRET);
    await expect.poll(readStoredText).toContain('"viewer"');
    earlierClient.close();
    return {
      readStoredText,
      openOtherProject: async () => onTestFinished((await openProject(projectId)).close),
      markSecret: () =>
        admin.request("PATCH", `/environments/${creation.id}`, { secretKeys: ["door"] }),
    };
  }

  test("while the app runs", async () => {
    const { readStoredText, openOtherProject, markSecret } = await cacheOrdinaryVariable();
    await openOtherProject();

    await markSecret();

    await expect.poll(readStoredText).not.toContain(SECRET);
    expect(readStoredText()).toContain("Staging");
  });

  test("at the next start", async () => {
    const { readStoredText, openOtherProject, markSecret } = await cacheOrdinaryVariable();
    await markSecret();

    await openOtherProject();

    await expect.poll(readStoredText).not.toContain(SECRET);
  });
});
