import { hasSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import { randomUUID } from "node:crypto";
import type { Backend, ServerAccess } from "@taptrail/client/transport/backend";
import { ApiError } from "@taptrail/protocol/errors";
import { parseInput } from "@taptrail/protocol/parse-input";
import { PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { hasPermission, type Role } from "@taptrail/protocol/roles";
import type { Route } from "@taptrail/protocol/route";
import { getHealthRoute } from "@taptrail/protocol/routes/health";
import { getAccountStatusRoute } from "@taptrail/protocol/routes/me";
import { createOrgRoute, listOrgsRoute } from "@taptrail/protocol/routes/orgs";
import { getReadingsQueryKey } from "@taptrail/protocol/screen-reading";
import { createDocumentEvent, SOCKET_CLOSE_CODES } from "@taptrail/protocol/socket-events";
import { addContentRoutes } from "./content-routes";
import { createContentStore } from "./content-store";
import { createFakeSocket, type FakeSocket } from "./fake-socket";
import { createFaultSwitch } from "./fault-switch";
import { addReadingRoutes } from "./reading-routes";

const SERVER_URL = "https://taptrail.test";

export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

const getRouteKey = ({ method, path }: Route) => `${method} ${path}`;
const copyAsJson = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * A stand-in for the server, with orgs and all content routes. A test adds other routes with
 * `handleUserRoute` and `handlePublicRoute`. Requests and responses are checked against `protocol`.
 */
export function createInMemoryServer({ hasScreenReader = false } = {}) {
  const usersByToken = new Map();
  const orgs = new Map();
  const roles = new Map<string, Role | null>();
  const sockets = new Map<FakeSocket, string>();
  const handlers = new Map();
  const faults = createFaultSwitch();

  const getRole = (orgId: string, userId: string) => roles.get(`${orgId}/${userId}`) ?? null;

  function emit(event) {
    for (const [socket, userId] of sockets)
      if (getRole(event.orgId, userId)) socket.emit(copyAsJson(event));
  }

  const content = createContentStore({
    authorize(orgId, userId, permission) {
      if (!hasPermission(getRole(orgId, userId), permission))
        throw new ApiError("forbidden", "Your role doesn't allow this");
    },
    canReadSecrets: (orgId, userId) => hasPermission(getRole(orgId, userId), "secrets.read"),
    onCommit: (orgId, change) =>
      emit({
        ...createDocumentEvent(orgId, change),
        ...(hasSecrets(change.rows) && { rows: null }),
      }),
    onReading: (orgId, projectId) =>
      emit({ type: "invalidated", orgId, queryKey: getReadingsQueryKey(projectId) }),
  });

  function sendHeartbeat(socket: FakeSocket) {
    const versions = {};
    for (const { scope, version, tables } of content.documents.values()) {
      const orgId = tables.project.get(scope.id)?.orgId ?? scope.id;
      if (getRole(orgId, sockets.get(socket)!)) (versions[orgId] ??= {})[scope.id] = version;
    }
    socket.emit({ type: "heartbeat", protocol: server.protocol, versions });
  }

  function createDirectBackend({ token }: Partial<ServerAccess>): Backend {
    return {
      async call(route, input, { headers = {}, rawBody } = {}) {
        const handle = handlers.get(getRouteKey(route));
        if (!handle)
          throw new ApiError("not_found", `No in-memory handler for ${getRouteKey(route)}`);
        const [params, query, body] = ["params", "query", "body"].map((part) =>
          parseInput(route[part], copyAsJson(input[part] ?? {})),
        );
        return route.response.parse(
          copyAsJson(await handle({ params, query, body, rawBody, headers, token })),
        );
      },
    };
  }

  const server = {
    url: SERVER_URL,
    protocol: PROTOCOL_NUMBER,
    deletedUserIds: new Set<string>(),
    content,
    faults,
    emit,
    sendHeartbeats: () => [...sockets.keys()].forEach(sendHeartbeat),
    createBackend: (access: ServerAccess) => faults.wrapBackend(createDirectBackend(access)),
    createSocket({ token }: ServerAccess) {
      const socket = createFakeSocket(() =>
        faults.fault === "unreachable" ? socket.close() : sendHeartbeat(socket),
      );
      sockets.set(socket, usersByToken.get(token)?.id);
      return socket;
    },
    handlePublicRoute: (route: Route, handle) => void handlers.set(getRouteKey(route), handle),
    handleUserRoute: (route: Route, handle) =>
      server.handlePublicRoute(route, (call) => {
        if (!usersByToken.has(call.token))
          throw new ApiError("unauthorized", "Sign in to continue");
        return handle({ ...call, user: usersByToken.get(call.token) });
      }),
    /** The returned `backend` bypasses the fault switch, for setting up and inspecting data. */
    createUser(email = `user-${randomUUID().slice(0, 8)}@taptrail.test`) {
      const user = {
        id: randomUUID(),
        email,
        displayName: "Test User",
        createdAt: new Date().toISOString(),
      };
      const token = randomUUID();
      usersByToken.set(token, user);
      return { user, token, serverUrl: SERVER_URL, backend: createDirectBackend({ token }) };
    },
    createOrg(userId: string, name = "Test org", id: string = randomUUID()) {
      orgs.set(id, { id, name, createdAt: new Date().toISOString(), version: 1 });
      content.addOrg(id);
      server.setRole(id, userId, "admin");
      return { ...orgs.get(id), role: "admin" };
    },
    createAdmin() {
      const admin = server.createUser();
      return { ...admin, orgId: server.createOrg(admin.user.id).id };
    },
    createMember(orgId: string, role: Role) {
      const member = server.createUser();
      server.setRole(orgId, member.user.id, role);
      return { ...member, orgId };
    },
    /** A null `role` removes the member. */
    setRole(orgId: string, userId: string, role: Role | null) {
      roles.set(`${orgId}/${userId}`, role);
      for (const [socket, socketUserId] of sockets)
        if (socketUserId === userId) socket.close(SOCKET_CLOSE_CODES.accessChanged);
    },
  };

  server.handlePublicRoute(getHealthRoute, () => ({
    status: "ok",
    service: "taptrail",
    protocol: server.protocol,
  }));
  server.handlePublicRoute(getAccountStatusRoute, ({ body }) => ({
    isDeleted: server.deletedUserIds.has(body.userId),
  }));
  server.handleUserRoute(createOrgRoute, ({ user, body }) =>
    server.createOrg(user.id, body.name, body.id),
  );
  server.handleUserRoute(listOrgsRoute, ({ user }) => {
    const items = [...orgs.values()].map((org) => ({ ...org, role: getRole(org.id, user.id) }));
    return { items: items.filter((org) => org.role), nextCursor: null };
  });
  addContentRoutes(server);
  addReadingRoutes(server, hasScreenReader);
  return server;
}
