import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request as createRequest } from "node:http";
import { tmpdir } from "node:os";
import { relative } from "node:path";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { createWebSocket } from "@taptrail/client/transport/web-socket";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import manifest from "../../package.json" with { type: "json" };
import "../support/global-web-socket";
import { createAdmin, sendRequest } from "../support/accounts";
import { createProject } from "../support/content";
import { PRODUCTION_ENTRY, startProductionCluster } from "../support/production-cluster";
import { openProjectClient } from "../support/sync-client";

const cluster = await startProductionCluster(2);
const [firstProcess, secondProcess] = cluster.processes;
const admin = await createAdmin(cluster);
afterAll(() => cluster.close());

async function createProtectedLink(password) {
  return (
    await admin.request("POST", "/share-links", {
      id: randomUUID(),
      projectId: await createProject(admin),
      password,
    })
  ).body.token;
}

test("start-up names each missing setting", () => {
  const { status, stderr } = spawnSync(process.execPath, [PRODUCTION_ENTRY], {
    env: { OIDC_ACME_CLIENT_ID: "id" },
    cwd: tmpdir(),
    encoding: "utf8",
  });
  expect([status, stderr.match(/\w+(?=: not set)/g)]).toEqual([
    1,
    [
      "DATABASE_URL",
      "PUBLIC_URL",
      "SECRET_KEY",
      "SMTP_URL",
      "MAIL_FROM",
      "MEDIA_DIR",
      "OIDC_ACME_ISSUER",
      "OIDC_ACME_CLIENT_SECRET",
    ],
  ]);
});

describe("two processes", () => {
  test("an edit on one reaches a socket on the other", async () => {
    const projectId = await createProject(admin);
    const access = { serverUrl: secondProcess.url, token: admin.token };
    const client = await openProjectClient(projectId, {
      backend: createHttpBackend(access),
      socket: createWebSocket(access),
    });
    onTestFinished(() => client.close());
    await admin.request("PATCH", `/projects/${projectId}`, { name: "Renamed" });
    // Shorter than the heartbeat interval, so that only the event can deliver the name.
    await expect.poll(() => client.getView().project.name, { timeout: 10_000 }).toBe("Renamed");
  });

  test("wrong passwords count towards one lockout", async () => {
    const token = await createProtectedLink("correct");
    const statuses = [];
    for (let attempt = 0; attempt < 5; attempt++) {
      statuses.push(
        (
          await sendRequest(cluster.processes[attempt % 2].url, "POST", `/s/${token}/unlock`, {
            password: "wrong",
          })
        ).status,
      );
    }
    expect(statuses.map((status) => status === 429)).toEqual([false, false, false, false, true]);
  });
});

test("visitors behind a loopback proxy have their own addresses by default", async () => {
  const token = await createProtectedLink("correct");
  const unlockLink = (password, address) =>
    sendRequest(
      cluster.url,
      "POST",
      `/s/${token}/unlock`,
      { password },
      { "X-Forwarded-For": address },
    );
  for (let attempt = 0; attempt < 5; attempt++) await unlockLink("wrong", "203.0.113.1");
  expect((await unlockLink("correct", "203.0.113.2")).body).toEqual({ unlocked: true });
});

describe("the web app", () => {
  test("a page has a strict script policy", async () => {
    const { headers } = await sendRequest(cluster.url, "GET", `/org/${admin.orgId}`);
    expect(headers.get("Content-Security-Policy").split(";")).toContain("script-src 'self'");
  });

  async function listScriptPaths() {
    return (await sendRequest(cluster.url, "GET", "/")).body.match(/\/_expo\/[^"]+\.js/g);
  }

  test("the entry script holds this release's version", async () => {
    const entryPath = (await listScriptPaths()).find((path) => path.includes("/index-"));
    const { body } = await sendRequest(cluster.url, "GET", entryPath);
    expect(/"scheme":"taptrail","version":"([^"]+)"/.exec(body)[1]).toBe(manifest.version);
  });

  test("a script is precompressed and immutable", async () => {
    const scriptPath = (await listScriptPaths()).at(-1);
    const { headers } = await sendRequest(cluster.url, "GET", scriptPath, undefined, {
      "Accept-Encoding": "br",
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-encoding": "br",
      "content-length": expect.any(String),
      "cache-control": "public, max-age=31536000, immutable",
    });
  });

  test.each([
    ["/mail-logo.png", "cross-origin"],
    ["/startup.js", "same-origin"],
  ])("the resource policy of %s is %s", async (path, expectedPolicy) => {
    const { headers } = await sendRequest(cluster.url, "GET", path);
    expect(headers.get("Cross-Origin-Resource-Policy")).toBe(expectedPolicy);
  });

  test.each([
    ["/_expo/static/js/web/missing.js", "*/*"],
    ["/unknown-resource", "application/json"],
  ])("%s is a 404", async (path, accept) => {
    const { status, body } = await sendRequest(cluster.url, "GET", path, undefined, {
      Accept: accept,
    });
    expect([status, body.code]).toEqual([404, "not_found"]);
  });
});

test("the request log has request ids and no token, code or password", async () => {
  const linkToken = await createProtectedLink("link-password");
  await sendRequest(cluster.url, "POST", `/s/${linkToken}/unlock`, { password: "link-password" });
  await sendRequest(cluster.url, "POST", "/auth/email", { email: "log@taptrail.test" });
  const [code] = cluster.mailCatcher.mails.at(-1).subject.match(/\d{8}/);
  const { body, headers } = await sendRequest(cluster.url, "POST", "/auth/email", {
    email: "log@taptrail.test",
    code,
  });

  await expect
    .poll(() => firstProcess.logEntries.at(-1))
    .toMatchObject({ requestId: headers.get("Request-Id"), route: "/auth/email", status: 200 });
  const log = JSON.stringify(firstProcess.logEntries);
  expect(
    [admin.token, body.token, linkToken, code, "link-password", "log@taptrail.test"].filter(
      (secret) => log.includes(secret),
    ),
  ).toEqual([]);
});

test("SIGTERM to `npm start` lets a running request finish", async () => {
  // npm runs a script in a shell, and forwards a signal only to that shell.
  const startScript = manifest.scripts.start.replace(relative(".", PRODUCTION_ENTRY), '"$0"');
  const ownCluster = await startProductionCluster(1, ["sh", "-c", startScript, PRODUCTION_ENTRY]);
  onTestFinished(() => ownCluster.close());
  const [server] = ownCluster.processes;
  const headers = {
    Authorization: `Bearer ${(await createAdmin(ownCluster)).token}`,
    "Content-Type": "application/json",
    Expect: "100-continue",
  };
  const request = createRequest(`${server.url}/orgs`, { method: "POST", headers });
  await once(request, "continue");

  const exitCode = server.stop("SIGTERM");
  await expect.poll(() => server.logEntries.at(-1).msg).toBe("shutting down");
  const [response] = await once(
    request.end(JSON.stringify({ id: randomUUID(), name: "Late" })),
    "response",
  );

  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
});
