import { randomUUID } from "node:crypto";
import { createWebSocket } from "@taptrail/client/transport/web-socket";
import { SOCKET_CLOSE_CODES } from "@taptrail/protocol/socket-events";
import { countAdmins } from "@taptrail/server/orgs/membership-rows";
import { describe, expect, onTestFinished, test } from "vitest";
import { createAdmin, createMember, createUser } from "../../support/accounts";
import { createProject } from "../../support/content";
import { generateEmail, inviteMember } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();

async function getOwnMembershipPath(member) {
  const { body } = await member.request("GET", `/orgs/${member.orgId}/memberships`);
  return `/memberships/${body.items.find(({ userId }) => userId === member.user.id).id}`;
}

async function connectSocket(member) {
  const received = { events: [], closeCodes: [] };
  const disconnect = createWebSocket(member).connect({
    onEvent: (event) => received.events.push(event),
    onClose: (code) => received.closeCodes.push(code),
  });
  onTestFinished(disconnect);
  await expect.poll(() => received.events.length).toBeGreaterThan(0);
  return received;
}

describe("an org", () => {
  test.each([
    ["   ", 422],
    ["界".repeat(60), 201],
    ["x".repeat(61), 422],
  ])("named %j answers %i", async (name, expectedStatus) => {
    const user = await createUser(server);
    expect((await user.request("POST", "/orgs", { id: randomUUID(), name })).status).toBe(
      expectedStatus,
    );
  });

  test("is created once when the request is repeated", async () => {
    const [user, body] = [await createUser(server), { id: randomUUID(), name: "Studio" }];
    const [first, second] = await Promise.all(
      [1, 2].map(() => user.request("POST", "/orgs", body)),
    );
    expect([first.status, second.body]).toEqual([201, first.body]);
  });

  test("cannot be joined by creating its id again", async () => {
    const [admin, outsider] = [await createAdmin(server), await createUser(server)];
    expect(
      (await outsider.request("POST", "/orgs", { id: admin.orgId, name: "Mine" })).status,
    ).toBe(422);
  });

  test("is renamed for its other members at once", async () => {
    const admin = await createAdmin(server);
    const viewer = await createMember(server, admin.orgId, "viewer");
    const { events } = await connectSocket(viewer);

    await admin.request("PATCH", `/orgs/${admin.orgId}`, { version: 1, name: "Renamed" });

    await expect
      .poll(() => events)
      .toContainEqual({ type: "invalidated", orgId: admin.orgId, queryKey: ["orgs"] });
    expect((await viewer.request("GET", "/orgs")).body.items).toMatchObject([
      { name: "Renamed", version: 2 },
    ]);
  });
});

test("a demotion applies to the member's next write", async () => {
  const admin = await createAdmin(server);
  const editor = await createMember(server, admin.orgId, "editor");

  await admin.request("PATCH", `/memberships/${editor.membershipId}`, { role: "viewer" });

  await expect(createProject(editor)).rejects.toMatchObject({ status: 403 });
});

test("a removal closes the member's socket and ends their access", async () => {
  const admin = await createAdmin(server);
  const editor = await createMember(server, admin.orgId, "editor");
  const { closeCodes } = await connectSocket(editor);

  await admin.request("DELETE", `/memberships/${editor.membershipId}`);

  await expect.poll(() => closeCodes).toEqual([SOCKET_CLOSE_CODES.accessChanged]);
  expect((await editor.request("GET", `/orgs/${admin.orgId}/projects`)).status).toBe(403);
});

test("a viewer can leave", async () => {
  const viewer = await createMember(server, (await createAdmin(server)).orgId, "viewer");
  await viewer.request("DELETE", `/memberships/${viewer.membershipId}`);
  expect((await viewer.request("GET", "/orgs")).body.items).toEqual([]);
});

test("an editor cannot promote themselves", async () => {
  const editor = await createMember(server, (await createAdmin(server)).orgId, "editor");
  expect(
    (await editor.request("PATCH", `/memberships/${editor.membershipId}`, { role: "admin" }))
      .status,
  ).toBe(403);
});

describe.each([
  ["leave", "DELETE", undefined],
  ["become an editor", "PATCH", { role: "editor" }],
])("when admins try to %s", (_name, method, body) => {
  test("the last one is refused, although another is invited", async () => {
    const admin = await createAdmin(server);
    await inviteMember(admin, generateEmail(), "admin");

    const response = await admin.request(method, await getOwnMembershipPath(admin), body);

    expect([response.status, response.body.message]).toEqual([
      422,
      expect.stringContaining("needs an admin"),
    ]);
  });

  test("all at once, one remains", async () => {
    const founder = await createAdmin(server);
    const others = await Promise.all(
      Array.from({ length: 7 }, () => createMember(server, founder.orgId, "admin")),
    );
    const admins = [founder, ...others];
    const paths = await Promise.all(admins.map(getOwnMembershipPath));

    await Promise.all(admins.map((admin, index) => admin.request(method, paths[index], body)));

    expect(await countAdmins(server.context.database, founder.orgId)).toBe(1);
  });
});
