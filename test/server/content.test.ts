import { randomUUID } from "node:crypto";
import { createServer } from "node:http";
import { UnreachableError } from "@taptrail/client/transport/backend";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { defineEntityRoutes } from "@taptrail/protocol/routes/content";
import { purgeTombstones } from "@taptrail/server/retention/purge-tombstones";
import { describe, expect, onTestFinished, test } from "vitest";
import { listenOnLoopback } from "../../dev/listen";
import { createAdmin } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildScreen } from "../support/edits";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();

async function createFixture() {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  const screen = buildScreen(projectId, { name: "Original" });
  await sendEdits(admin, projectId, [screen]);
  return { admin, projectId, screen };
}

test("concurrent requests with one Idempotency-Key apply once", async () => {
  const { admin, projectId, screen } = await createFixture();
  const headers = { "Idempotency-Key": randomUUID() };
  const responses = await Promise.all(
    Array.from({ length: 8 }, () =>
      admin.request("PATCH", `/screens/${screen.id}`, { name: "Home" }, headers),
    ),
  );
  expect(responses.map(({ body }) => body.version)).toEqual(Array(8).fill(3));
  expect((await fetchProject(admin, projectId)).project.version).toBe(3);
});

test("a create cannot take over the id of another org's row", async () => {
  const [owner, outsider] = [await createFixture(), await createFixture()];
  const { status } = await outsider.admin.request("POST", "/screens", {
    ...outsider.screen.payload,
    id: owner.screen.id,
  });
  const { rows } = await server.context.database.$client.query(
    "select project_id from screens where id = $1",
    [owner.screen.id],
  );
  expect([status, rows]).toEqual([422, [{ project_id: owner.projectId }]]);
});

test("a project cannot move into another org's folder", async () => {
  const [owner, outsider] = [await createFixture(), await createFixture()];
  const folder = await owner.admin.request("POST", "/folders", {
    id: randomUUID(),
    orgId: owner.admin.orgId,
    name: "Private",
  });
  const { body } = await outsider.admin.request("PATCH", `/projects/${outsider.projectId}`, {
    folderId: folder.body.id,
  });
  expect(body).toEqual({
    code: "invalid",
    field: "folderId",
    message: "That folder isn't in this organisation",
  });
});

describe("conflicts", () => {
  async function listConflictsAfterRenames(renames) {
    const { admin, screen } = await createFixture();
    for (const [clientId, name] of renames)
      await admin.request(
        "PATCH",
        `/screens/${screen.id}`,
        { version: 2, name },
        { "Client-Id": clientId },
      );
    const { body } = await admin.request("GET", `/orgs/${admin.orgId}/activity`);
    return body.items.flatMap((event) => event.details.conflict ?? []);
  }

  test("overwriting another client's newer value records that value", async () => {
    expect(
      await listConflictsAfterRenames([
        ["laptop", "First"],
        ["phone", "Second"],
      ]),
    ).toMatchObject([{ field: "name", overwrittenValue: { name: "First" } }]);
  });

  test("one client's consecutive edits do not conflict", async () => {
    expect(
      await listConflictsAfterRenames([
        ["laptop", "First"],
        ["laptop", "Second"],
      ]),
    ).toEqual([]);
  });

  test("equal values do not conflict", async () => {
    expect(
      await listConflictsAfterRenames([
        ["laptop", "Same"],
        ["phone", "Same"],
      ]),
    ).toEqual([]);
  });
});

describe("the tombstone purge", () => {
  test("deletes an expired screen with its hotspots, and keeps a recent one", async () => {
    const { admin, projectId, screen } = await createFixture();
    const recentScreen = buildScreen(projectId, { name: "Recent" });
    await sendEdits(admin, projectId, [recentScreen, buildHotspot(screen.id)]);
    await admin.request("DELETE", `/screens/${screen.id}`);
    server.clock.advance(RESTORE_WINDOW_MS + 1);
    await admin.request("DELETE", `/screens/${recentScreen.id}`);

    await purgeTombstones(server.context);

    const { rows } = (await admin.request("GET", `/documents/project/${projectId}`)).body;
    expect([rows.screen.map(({ name }) => name), rows.hotspot]).toEqual([["Recent"], undefined]);
  });

  test("leaves a hotspot that led to a purged screen valid to copy", async () => {
    const { admin, projectId, screen } = await createFixture();
    const target = buildScreen(projectId);
    await sendEdits(admin, projectId, [target, buildHotspot(screen.id, { targetId: target.id })]);
    await admin.request("DELETE", `/screens/${target.id}`);
    server.clock.advance(RESTORE_WINDOW_MS + 1);

    await purgeTombstones(server.context);

    const [hotspot] = (await fetchProject(admin, projectId)).hotspots;
    const copy = await admin.request("POST", "/hotspots", { ...hotspot, id: randomUUID() });
    expect(copy).toMatchObject({ status: 201, body: { targetId: null } });
  });

  test("deletes an expired project", async () => {
    const { admin, projectId } = await createFixture();
    await admin.request("DELETE", `/projects/${projectId}`);
    server.clock.advance(RESTORE_WINDOW_MS + 1);
    await purgeTombstones(server.context);
    expect((await admin.request("GET", `/documents/project/${projectId}`)).status).toBe(404);
  });
});

test.each([200, 403, 422])(
  "a captive portal's %i counts as an unreachable server",
  async (status) => {
    const portal = createServer((_request, response) =>
      response.writeHead(status, { Connection: "close" }).end("<h1>Accept the terms</h1>"),
    );
    onTestFinished(() => void portal.close());
    const backend = createHttpBackend({
      serverUrl: `http://127.0.0.1:${await listenOnLoopback(portal)}`,
    });
    await expect(
      backend.call(defineEntityRoutes("screen").delete, { params: { id: randomUUID() } }),
    ).rejects.toThrow(UnreachableError);
  },
);
