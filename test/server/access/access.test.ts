import { randomUUID } from "node:crypto";
import { isAbsentSchema } from "@taptrail/protocol/route";
import { memberships } from "@taptrail/server/orgs/tables";
import { expect, test } from "vitest";
import { createAdmin, createMember, createUser, sendRequest } from "../../support/accounts";
import { useTestServer } from "../../support/use-test-server";
import { ACTORS, type Actor } from "./access-row";
import { ACCESS_TABLE, createAccessOrg } from "./access-table";

const DENIED_STATUSES = [401, 403, 404];

const server = await useTestServer();
const sharedOrg = await createAccessOrg(server);

async function createActor(actor: Actor, orgId: string) {
  if (actor === "anonymous") return { request: (...args) => sendRequest(server.url, ...args) };
  if (actor === "outsider") return createAdmin(server);
  if (actor !== "invited") return createMember(server, orgId, actor);
  const invitee = await createUser(server);
  await server.context.database.insert(memberships).values({
    id: randomUUID(),
    orgId,
    role: "admin",
    status: "invited",
    invitedEmail: invitee.user.email,
  });
  return invitee;
}

const sharedCallers = {};
for (const actor of ACTORS) sharedCallers[actor] = await createActor(actor, sharedOrg.orgId);

async function createRequest({ deletesOrg, buildRequest }) {
  const { orgId, createFixture } = deletesOrg ? await createAccessOrg(server) : sharedOrg;
  return { ...(await buildRequest(await createFixture())), orgId };
}

test("every route has exactly one row", () => {
  const routes = server.routeHandlers.map(({ route }) => `${route.method} ${route.path}`);
  expect(ACCESS_TABLE.map((row) => row.route).sort()).toEqual(routes.sort());
});

test.each(ACCESS_TABLE)("$route", async (row) => {
  const { route, allowed, allowedStatus, deletesOrg, signsOut } = row;
  const [method] = route.split(" ");
  const outcomes = {};
  let request;
  for (const actor of ACTORS) {
    request ??= await createRequest(row);
    const { orgId, path, body } = request;
    const caller = deletesOrg || signsOut ? await createActor(actor, orgId) : sharedCallers[actor];
    const { status } = await caller.request(method, path, body);
    if (status < 400 || status === allowedStatus) outcomes[actor] = "allowed";
    else outcomes[actor] = DENIED_STATUSES.includes(status) ? "denied" : status;
    // An accepted write can use up its fixture.
    if (method !== "GET" && outcomes[actor] !== "denied") request = undefined;
  }
  expect(outcomes).toEqual(
    Object.fromEntries(
      ACTORS.map((actor) => [actor, allowed.includes(actor) ? "allowed" : "denied"]),
    ),
  );
});

test("every route refuses an account with no org before it reads the body", async () => {
  const { request } = await createUser(server);
  const routesWithBody = server.routeHandlers
    .filter(({ route }) => route.requestType || !isAbsentSchema(route.body))
    .map(({ route }) => `${route.method} ${route.path}`);
  const unguardedRoutes = [];
  for (const { route, allowed, buildRequest } of ACCESS_TABLE) {
    if (!routesWithBody.includes(route) || allowed.includes("outsider")) continue;
    const { path } = await buildRequest(await sharedOrg.createFixture());
    const { status } = await request(route.split(" ")[0], path, "not an object");
    if (!DENIED_STATUSES.includes(status)) unguardedRoutes.push(route);
  }
  expect(unguardedRoutes).toEqual([]);
});
