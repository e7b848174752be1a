import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { createLogger } from "@taptrail/server/logger";
import { createScreenReader } from "@taptrail/server/screen-reading/screen-reader";
import manifest from "../../../package.json" with { type: "json" };
import { createAdmin } from "../../support/accounts";
import { startTestServer } from "../../support/test-server";
import { listJobNames } from "./restore-release";
import { storeContent } from "./stored-content";
import { storeMemberDevice, storeSignedOutDevice, storeTesterDevice } from "./stored-device";

// Writes what this release stores to test/fixtures/releases, for every later release to open.

/** Their rows belong to a sign-in that is under way, and expire within minutes. */
const TRANSIENT_TABLES = new Set(["sign_in_codes", "social_attempts", "unconfirmed_identities"]);

async function readResponses(admin, content) {
  const { projectId, orgId, testId, browserSessionId, phoneSessionId } = content;
  const responses = {};
  for (const path of [
    `/orgs/${orgId}/folders`,
    `/orgs/${orgId}/memberships`,
    `/projects/${projectId}`,
    `/projects/${projectId}/endpoints`,
    `/projects/${projectId}/pins`,
    `/projects/${projectId}/environments`,
    `/projects/${projectId}/tests`,
    `/projects/${projectId}/comments`,
    `/versions/${content.versionId}`,
    `/tests/${testId}/notes`,
    `/tests/${testId}/prototype`,
    `/tests/${testId}/sessions`,
    `/sessions/${browserSessionId}/events`,
    `/sessions/${phoneSessionId}/events`,
    `/sessions/${content.study.sessionId}`,
  ]) {
    const { status, body } = await admin.request("GET", path);
    if (status !== 200) throw new Error(`GET ${path} answered ${status}`);
    responses[path] = body;
  }
  return responses;
}

async function readMediaFiles(directory: string) {
  const mediaFiles = {};
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) mediaFiles[relative(directory, path)] = await readFile(path, "base64");
  }
  return mediaFiles;
}

/** Throws if a table is empty, since no later migration would then be tested on its rows. */
function dumpDatabase(databaseUrl: string) {
  const args = ["--inserts", "--no-owner", "--exclude-schema=pgboss", databaseUrl];
  const dump = execFileSync("pg_dump", args, { encoding: "utf8" });
  const emptyTables = [...dump.matchAll(/^CREATE TABLE public\.(\w+)/gm)]
    .map(([, name]) => name)
    .filter((name) => !TRANSIENT_TABLES.has(name) && !dump.includes(`INSERT INTO public.${name} `));
  if (emptyTables.length > 0)
    throw new Error(`storeContent must store a row in: ${emptyTables.join(", ")}`);
  // Comments and psql's backslash commands are left out.
  return dump.split("\n").filter((line) => !/^(--|\\|$)/.test(line));
}

async function captureRelease(server) {
  const admin = await createAdmin(server);
  const content = await storeContent(server, admin);
  return {
    capturedAt: new Date().toISOString(),
    projectId: content.projectId,
    user: admin.user,
    userToken: admin.token,
    viewer: content.viewer,
    testLinkToken: content.linkToken,
    openLinkToken: content.openLink.token,
    protectedLinkToken: content.protectedLink.token,
    reviewLinkToken: content.reviewLinkToken,
    reportPath: content.reportPath,
    testerDevice: await storeTesterDevice(admin, content.study),
    responses: await readResponses(admin, content),
    mediaPaths: [
      `/media/${content.home.imageKey}/renditions/tile-0`,
      `/sessions/${content.browserSessionId}/audio`,
      `/sessions/${content.phoneSessionId}/audio`,
    ],
    mediaFiles: await readMediaFiles(server.mediaDirectory),
    ...(await storeMemberDevice(admin, content)),
    signedOutDevice: await storeSignedOutDevice(server),
    jobNames: await listJobNames(server),
    databaseDump: dumpDatabase(server.databaseUrl),
  };
}

const captureServer = await startTestServer({
  screenReader: createScreenReader(createLogger("error")),
});
const release = await captureRelease(captureServer).finally(captureServer.close);
await writeFile(
  `test/fixtures/releases/${manifest.version}.json`,
  `${JSON.stringify(release, null, 1)}\n`,
);
// The tester's outbox retries for ever.
process.exit();
