import { issueToken } from "@taptrail/server/auth/tokens";
import { sendRequest } from "../../support/accounts";
import { startTestServer, type TestServer } from "../../support/test-server";

/** Starts this release's server on a captured database and media. */
export async function restoreServer(release, overrides = {}) {
  const server = await startTestServer({
    ...overrides,
    databaseDump: release.databaseDump.join("\n"),
  });
  // Captured tokens, sessions and invitations would otherwise expire as the capture ages.
  if (release.capturedAt) server.clock.advance(Date.parse(release.capturedAt) - Date.now());
  for (const [path, content] of Object.entries(release.mediaFiles))
    await server.context.mediaStore.writeObject(path, Buffer.from(content, "base64"));
  return server;
}

export function fetchWithToken({ url }: TestServer, token: string, path: string) {
  return sendRequest(url, "GET", path, undefined, { Authorization: `Bearer ${token}` });
}

export async function signInUser(server: TestServer, user) {
  const token = await issueToken(server.context, user.id, "Test device");
  return {
    access: { serverUrl: server.url, token },
    fetchPath: (path) => fetchWithToken(server, token, path),
  };
}

/** The queues that the server works on. */
export async function listJobNames({ context }: TestServer) {
  const { rows } = await context.database.$client.query("select name from pgboss.queue order by 1");
  return rows.map(({ name }) => name);
}
