import pg from "pg";
import { expect, test } from "vitest";
import { createAdmin } from "../../support/accounts";
import { createProject } from "../../support/content";
import { useTestServer } from "../../support/use-test-server";

const REQUEST_COUNT = 32;

const server = await useTestServer();

test.each([
  ["edits", (id) => ["PATCH", `/projects/${id}`, { name: "Blocked" }], 200],
  ["new links", (projectId) => ["POST", "/share-links", { projectId }], 201],
])("%s that wait for a project's row lock block nothing else", async (_title, build, status) => {
  const admin = await createAdmin(server);
  const [lockedId, otherId] = [await createProject(admin), await createProject(admin)];
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query(`begin; select from projects where id = '${lockedId}' for update`);
  const countBlockedConnections = async () =>
    (
      await client.query(
        "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))",
      )
    ).rowCount;
  const blockedRequests = Array.from({ length: REQUEST_COUNT }, () =>
    admin.request(...build(lockedId)),
  );
  await expect.poll(countBlockedConnections).toBeGreaterThan(0);

  const otherEdit = await admin.request("PATCH", `/projects/${otherId}`, { name: "Free" });
  const health = await admin.request("GET", "/health");
  await client.end();

  const responses = [otherEdit, health, ...(await Promise.all(blockedRequests))];
  expect(responses.map((response) => response.status)).toEqual([
    200,
    200,
    ...Array(REQUEST_COUNT).fill(status),
  ]);
});
