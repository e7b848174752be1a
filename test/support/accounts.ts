import { randomUUID } from "node:crypto";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import type { Role } from "@taptrail/protocol/roles";
import { createOrgRoute } from "@taptrail/protocol/routes/orgs";
import { issueToken } from "@taptrail/server/auth/tokens";
import { upsertUser } from "@taptrail/server/auth/users";
import { memberships } from "@taptrail/server/orgs/tables";
import type { TestServer } from "./test-server";

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestMember = TestUser & { orgId: string };

/** A raw HTTP call that resolves for every status. A FormData `body` is sent as multipart. */
export async function sendRequest(
  serverUrl: string,
  method: string,
  path: string,
  body?: unknown,
  headers = {},
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(serverUrl + path, {
    method,
    headers: { ...(isJson && { "Content-Type": "application/json" }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
    redirect: "manual",
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = response.headers.get("Content-Type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: hasJson ? JSON.parse(String(bytes)) : String(bytes),
  };
}

export async function createUser(server: TestServer, displayName = "Test User") {
  const user = await upsertUser(
    server.context,
    `user-${randomUUID().slice(0, 8)}@taptrail.test`,
    displayName,
  );
  const token = await issueToken(server.context, user.id, "Test device");
  return {
    user,
    token,
    serverUrl: server.url,
    backend: createHttpBackend({ serverUrl: server.url, token }),
    request: (method: string, path: string, body?: unknown, headers = {}) =>
      sendRequest(server.url, method, path, body, { Authorization: `Bearer ${token}`, ...headers }),
  };
}

/** A new user who is the admin of a new org. */
export async function createAdmin(server: TestServer, orgName = "Test org"): Promise<TestMember> {
  const admin = await createUser(server, "Test Admin");
  const org = await admin.backend.call(createOrgRoute, {
    body: { id: randomUUID(), name: orgName },
  });
  return { ...admin, orgId: org.id };
}

export async function createMember(server: TestServer, orgId: string, role: Role) {
  const member = await createUser(server, `Test ${role}`);
  const membershipId = randomUUID();
  await server.context.database
    .insert(memberships)
    .values({ id: membershipId, orgId, userId: member.user.id, role, status: "active" });
  return { ...member, orgId, membershipId };
}
