import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";
import { createAdmin, createMember } from "../support/accounts";
import { createProject } from "../support/content";
import { buildTap, createStudy, startTester } from "../support/usability";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();
const admin = await createAdmin(server);
const study = await createStudy(admin);

test("a JSON body is read whatever its Content-Type", async () => {
  const headers = { "Content-Type": "application/x-www-form-urlencoded" };
  const path = `/screens/${study.help.id}`;
  expect((await admin.request("PATCH", path, { name: "FAQ" }, headers)).body.name).toBe("FAQ");
});

test.each(["/projects", "/orgs/1/unknown", "/unknown"])(
  "the undefined API route GET %s answers a JSON 404 instead of the web app",
  async (path) => {
    const response = await admin.request("GET", path, undefined, { Accept: "*/*" });
    expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
  },
);

test.each(["/", "/org", "/project/1", "/settings", "/sign-in"])(
  "GET %s reaches the web app",
  async (path) => {
    expect((await admin.request("GET", path)).headers.get("Content-Type")).toMatch(/^text\/html/);
  },
);

test("an endpoint's headers and params may be objects", async () => {
  const { body } = await admin.request("POST", "/endpoints", {
    id: randomUUID(),
    projectId: study.projectId,
    method: "GET",
    path: "/plants",
    headers: { Accept: "application/json" },
    params: { limit: "10" },
  });
  expect(body).toMatchObject({
    headers: [{ key: "Accept", value: "application/json" }],
    params: [{ key: "limit", value: "10", in: "query" }],
  });
});

test("events without seq are appended in order", async () => {
  const tester = await startTester(study);
  const path = `/sessions/${tester.id}/events`;
  for (const t of [100, 200])
    await tester.request("POST", path, { events: [buildTap(study.home, t)] });
  expect((await admin.request("GET", path)).body.items).toMatchObject([
    { seq: 0, t: 100 },
    { seq: 1, t: 200 },
  ]);
});

test("the socket's first message may be the bare token", async () => {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`);
  onTestFinished(() => socket.close());
  await once(socket, "open");
  socket.send(admin.token);
  const [message] = await Promise.race([once(socket, "message"), once(socket, "close")]);
  expect(JSON.parse(message)).toMatchObject({ type: "heartbeat" });
});

test("DELETE /orgs/:id removes the org and its projects for every member", async () => {
  const owner = await createAdmin(server);
  const editor = await createMember(server, owner.orgId, "editor");
  const projectId = await createProject(owner);
  await owner.request("DELETE", `/orgs/${owner.orgId}`);
  expect((await editor.request("GET", "/orgs")).body.items).toEqual([]);
  expect((await editor.request("GET", `/projects/${projectId}`)).status).toBe(404);
});
