import { randomUUID } from "node:crypto";
import { listActivityRoute } from "@taptrail/protocol/routes/activity";
import { deleteMeRoute } from "@taptrail/protocol/routes/me";
import { inviteMemberRoute, listMembershipsRoute } from "@taptrail/protocol/routes/memberships";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { SIGN_IN_CODE } from "../in-memory/account-routes";
import { createFixture, pressButton, readStoredAuth } from "./support/accounts";
import { renderApp } from "./support/render-app";

async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

test("a new install connects to a server and signs in by code", async () => {
  const { server, member } = createFixture();
  await renderApp(server, { services: { defaultServerUrl: null } });

  await enterText("Server address", "Team.example.test/org");
  await pressButton("Connect");
  await enterText("Email", member.user.email);
  await pressButton("Continue");
  await enterText("8-digit code", SIGN_IN_CODE);

  await screen.findByText("No projects yet");
  expect(readStoredAuth()).toEqual({
    serverUrl: "https://team.example.test",
    credentials: { token: member.token, user: member.user },
  });
});

test("an invitation appears in Members", async () => {
  const { server, member } = createFixture();
  const items = [];
  server.handleUserRoute(listMembershipsRoute, () => ({ items, nextCursor: null }));
  server.handleUserRoute(inviteMemberRoute, ({ body }) => {
    const expiresAt = new Date(Date.now() + 86_400_000).toISOString();
    const state = { status: "invited", expiresAt, hasDeliveryFailed: false, version: 1 };
    items.push({ ...body, ...state, id: randomUUID(), userId: null, user: null });
    return items.at(-1);
  });
  await renderApp(server, { url: `/org/${member.orgId}/members`, member });

  await pressButton("Invite");
  await enterText("Email", "Guest@taptrail.test");
  await pressButton("Send invitation");

  expect(await screen.findByText("guest@taptrail.test")).toBeOnTheScreen();
});

test("Activity shows an event when the socket announces it", async () => {
  const { server, member } = createFixture();
  const { orgId, user } = member;
  const items = [];
  server.handleUserRoute(listActivityRoute, () => ({ items, nextCursor: null }));
  await renderApp(server, { url: `/org/${orgId}/activity`, member });
  await screen.findByText("No activity yet");

  items.push({
    id: randomUUID(),
    orgId,
    actorId: user.id,
    actorName: user.displayName,
    verb: "created",
    objectType: "folder",
    objectId: randomUUID(),
    objectName: "Drafts",
    objectCount: 1,
    isObjectAvailable: true,
    fields: [],
    details: {},
    project: null,
    at: new Date().toISOString(),
  });
  server.emit({ type: "activity", orgId });

  expect(
    await screen.findByRole("link", { name: /Test User created the folder Drafts/ }),
  ).toBeOnTheScreen();
});

test("data deletion removes the credentials from the secure store", async () => {
  const { server, member } = createFixture();
  server.handleUserRoute(deleteMeRoute, () => undefined);
  await renderApp(server, { url: "/settings", member });

  await pressButton("Delete my data");
  await enterText(/to confirm$/, member.user.email);
  await pressButton("Delete for good");

  await screen.findByLabelText("Email");
  expect(readStoredAuth().credentials).toBeNull();
});
