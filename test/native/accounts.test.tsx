import { randomUUID } from "node:crypto";
import { listActivityRoute } from "@taptrail/protocol/routes/activity";
import { deleteMeRoute } from "@taptrail/protocol/routes/me";
import { inviteMemberRoute, listMembershipsRoute } from "@taptrail/protocol/routes/memberships";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getItem } from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { addAccountRoutes, PROVIDER_RESPONSE, SIGN_IN_CODE } from "../in-memory/account-routes";
import { createInMemoryServer } from "../in-memory/in-memory-server";
import { renderApp } from "./support/render-app";

function createFixture() {
  const server = createInMemoryServer();
  const member = server.createAdmin();
  addAccountRoutes(server, member);
  return { server, member };
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}

async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

const readStoredAuth = () => JSON.parse(getItem("taptrail.auth"));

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

test("a provider's redirect signs in", async () => {
  const { server, member } = createFixture();
  const returnPath = `/sign-in/social?providerResponse=${PROVIDER_RESPONSE}`;
  openAuthSessionAsync.mockImplementation(async () => {
    // Android also hands the redirect to the router, as a deep link.
    if (Platform.OS === "android") router.navigate(returnPath);
    return { type: "success", url: `taptrail:/${returnPath}` };
  });
  await renderApp(server);

  await pressButton("Continue with SSO");

  await screen.findByText("No projects yet");
  expect([readStoredAuth().credentials.token, router.canGoBack()]).toEqual([member.token, false]);
});

test("closing the provider's sheet shows a message", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await renderApp(createFixture().server);

  await pressButton("Continue with SSO");

  expect(await screen.findByText("Sign-in with SSO was cancelled.")).toBeOnTheScreen();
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
