import { randomUUID } from "node:crypto";
import { SHARE_LIMITS } from "@taptrail/protocol/routes/sharing";
import { expect, test } from "vitest";
import { sendRequest } from "../../support/accounts";
import { sendEdits } from "../../support/content";
import { buildCreate, buildScreen, buildUpdate } from "../../support/edits";
import { uploadImage } from "../../support/images";
import { useTestServer } from "../../support/use-test-server";
import { createVisitor, shareProject } from "./visitor";

const server = await useTestServer();

async function listStatuses(visitor, paths, headers = {}) {
  return Promise.all(paths.map(async (path) => (await visitor.get(path, headers)).status));
}

test("a created link is listed, without its password's hash", async () => {
  const { admin, projectId, link } = await shareProject(server, "a password");

  const { body } = await admin.request("GET", `/projects/${projectId}/share-links`);

  expect(body.items).toEqual([
    {
      id: link.id,
      version: 1,
      projectId,
      token: expect.stringMatching(/^[\w-]{32}$/),
      url: `${server.url}/s/${link.token}`,
      hasPassword: true,
      revoked: false,
      createdAt: expect.any(String),
      creatorId: expect.any(String),
      creatorName: "Test Admin",
      name: null,
      startScreenId: null,
      sectionIds: null,
      versionId: null,
      expiresAt: null,
      commentsEnabled: false,
    },
  ]);
});

test("a repeated create makes one link", async () => {
  const { admin, projectId } = await shareProject(server);
  const body = { id: randomUUID(), projectId };

  const [first, second] = await Promise.all(
    [1, 2].map(() => admin.request("POST", "/share-links", body)),
  );

  expect([first.status, second.status, second.body]).toEqual([201, 201, first.body]);
});

test("a project's active links are limited", async () => {
  const { admin, projectId } = await shareProject(server);

  const responses = await Promise.all(
    Array.from({ length: SHARE_LIMITS.activeLinksPerProject }, () =>
      admin.request("POST", "/share-links", { projectId }),
    ),
  );

  expect(responses.filter(({ status }) => status !== 201).map(({ body }) => body)).toEqual([
    { code: "invalid", message: "This project has 50 links. Revoke one first." },
  ]);
});

test("each change to a link is in the activity feed once", async () => {
  const { admin, link } = await shareProject(server);
  await admin.request("PATCH", `/share-links/${link.id}`, { password: "a password" });
  await admin.request("PATCH", `/share-links/${link.id}`, { password: null });
  await admin.request("DELETE", `/share-links/${link.id}`);
  await admin.request("DELETE", `/share-links/${link.id}`);

  const { items } = (await admin.request("GET", `/orgs/${admin.orgId}/activity`)).body;

  expect(items.filter(({ objectId }) => objectId === link.id).map(({ verb }) => verb)).toEqual([
    "revoked",
    "password-removed",
    "password-set",
    "created",
  ]);
});

test("the page holds the first image, is not indexed and sends no referrer", async () => {
  const { visitor, link, imagePath } = await shareProject(server);

  const { body, headers } = await visitor.get();

  expect(body).toContain(`src="/s/${link.token}${imagePath}"`);
  expect(Object.fromEntries(headers)).toMatchObject({
    "x-robots-tag": "noindex, nofollow",
    "referrer-policy": "no-referrer",
    "cache-control": "no-store",
  });
});

test("the page does not grow with the project", async () => {
  const { admin, projectId, visitor } = await shareProject(server);
  const smallPage = (await visitor.get()).body;

  await sendEdits(
    admin,
    projectId,
    Array.from({ length: 50 }, () => buildScreen(projectId)),
  );

  expect((await visitor.get()).body).toBe(smallPage);
});

test("a visitor gets the prototype again only when it has changed", async () => {
  const { admin, projectId, screen, visitor } = await shareProject(server);
  const path = `/prototype?knownVersion=${(await visitor.get("/prototype")).body.version}`;
  expect((await visitor.get(path)).status).toBe(204);

  await sendEdits(admin, projectId, [buildUpdate("screen", screen.id, { name: "Start" })]);

  expect((await visitor.get(path)).body.prototype.screens).toMatchObject([{ name: "Start" }]);
});

test("a visitor never receives API docs", async () => {
  const { admin, projectId, screen, visitor } = await shareProject(server);
  const endpoint = buildCreate("endpoint", { projectId, method: "GET", path: "/internal-orders" });
  await sendEdits(admin, projectId, [
    endpoint,
    buildCreate("pin", { endpointId: endpoint.id, screenId: screen.id }),
  ]);

  const text = `${(await visitor.get()).bytes}${(await visitor.get("/prototype")).bytes}`;

  expect(text).toContain(screen.id);
  expect(text).not.toMatch(new RegExp(`internal-orders|${endpoint.id}`));
});

test("a link serves only the images of its project's live screens", async () => {
  const { admin, screen, visitor, imagePath } = await shareProject(server);
  const paths = [imagePath, `/media/${(await uploadImage(admin)).imageKey}/tile-0`];
  expect(await listStatuses(visitor, paths)).toEqual([200, 404]);

  await admin.request("DELETE", `/screens/${screen.id}`);

  expect(await listStatuses(visitor, paths)).toEqual([404, 404]);
});

test("revoking ends access at once, also to an image that the browser has cached", async () => {
  const { admin, link, visitor, imagePath } = await shareProject(server);
  const headers = {
    "If-None-Match": (await visitor.get(imagePath)).headers.get("ETag"),
    "Cache-Control": "max-age=0",
  };
  const paths = ["", "/prototype", imagePath];
  expect(await listStatuses(visitor, paths, headers)).toEqual([200, 200, 304]);

  await admin.request("DELETE", `/share-links/${link.id}`);

  expect(await listStatuses(visitor, paths, headers)).toEqual([410, 410, 410]);
});

test("a deleted project's link is dead until the project is restored", async () => {
  const { admin, projectId, visitor } = await shareProject(server);

  await admin.request("DELETE", `/projects/${projectId}`);
  expect((await visitor.get()).status).toBe(410);
  await sendEdits(admin, projectId, [{ op: "restore", entity: "project", id: projectId }]);

  expect((await visitor.get()).status).toBe(200);
});

test.each(["no-such-token", "%00", "%F0%9F%99%82"])(
  "the unknown token %s gets a page",
  async (token) => {
    const { status, headers } = await createVisitor(server.url, token).get();

    expect([status, headers.get("Content-Type")]).toEqual([404, "text/html; charset=utf-8"]);
  },
);

test.each(["missing.js", "..%2Fpackage.json"])("the player has no asset %s", async (name) => {
  expect((await sendRequest(server.url, "GET", `/player/${name}`)).status).toBe(404);
});
