import { createSignInPurgeHandler } from "@taptrail/server/auth/purge-job";
import { issueToken } from "@taptrail/server/auth/tokens";
import { expect, test } from "vitest";
import { createUser } from "../../support/accounts";
import { useTestServer } from "../../support/use-test-server";

const DAY_MS = 24 * 60 * 60_000;

const server = await useTestServer();

test.each([
  [89, 200],
  [90, 401],
])("a token that was idle for %i days answers %i", async (dayCount, expectedStatus) => {
  const user = await createUser(server);
  server.clock.advance(dayCount * DAY_MS);
  expect((await user.request("GET", "/me")).status).toBe(expectedStatus);
});

test("a request restarts the 90 days", async () => {
  const user = await createUser(server);
  server.clock.advance(60 * DAY_MS);
  await user.request("GET", "/me");
  server.clock.advance(60 * DAY_MS);
  expect((await user.request("GET", "/me")).status).toBe(200);
});

test("the purge job takes an expired token off the list of devices", async () => {
  const { user, request } = await createUser(server);
  server.clock.advance(91 * DAY_MS);
  const token = await issueToken(server.context, user.id, "New device");

  await createSignInPurgeHandler(server.context).run({});

  const headers = { Authorization: `Bearer ${token}` };
  const { body } = await request("GET", "/me/devices", undefined, headers);
  expect(body.items).toMatchObject([{ name: "New device" }]);
});
