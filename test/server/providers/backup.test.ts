import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { connectDatabase } from "@taptrail/server/database/connection";
import { createLogger } from "@taptrail/server/logger";
import { createDirectoryStore } from "@taptrail/server/media/directory-store";
import { expect, onTestFinished, test } from "vitest";
import { createAdmin, sendRequest } from "../../support/accounts";
import { createProject } from "../../support/content";
import { addScreen } from "../../support/images";
import { startTestServer } from "../../support/test-server";
import { createThrowawayDatabase } from "../../support/throwaway-database";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();

async function readDocumentedScripts() {
  const sections = (await readFile("docs/self-hosting.md", "utf8")).split(/^## /m);
  const section = sections.find((text) => text.startsWith("Backup and restore"));
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
}

test("the documented backup and restore give a server with the same content", async () => {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  const { imageKey } = await addScreen(admin, projectId);
  const directory = await mkdtemp(join(tmpdir(), "taptrail-backup-"));
  const [database, mediaDirectory] = [
    await createThrowawayDatabase(),
    join(directory, "new/media"),
  ];
  onTestFinished(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));
  const runScript = (script, DATABASE_URL, MEDIA_DIR) =>
    promisify(execFile)("sh", ["-ec", script], {
      cwd: directory,
      env: { PATH: process.env.PATH, DATABASE_URL, MEDIA_DIR },
    });
  const [backupScript, restoreScript] = await readDocumentedScripts();

  await runScript(backupScript, server.databaseUrl, server.mediaDirectory);
  await runScript(restoreScript, database.url, mediaDirectory);

  const restoredServer = await startTestServer({
    database: connectDatabase(database.url, createLogger("error")),
    mediaStore: createDirectoryStore(mediaDirectory),
  });
  onTestFinished(() => restoredServer.close());
  for (const path of [`/orgs/${admin.orgId}/activity`, `/media/${imageKey}/renditions/thumbnail`]) {
    const headers = { Authorization: `Bearer ${admin.token}` };
    const { status, bytes } = await sendRequest(
      restoredServer.url,
      "GET",
      path,
      undefined,
      headers,
    );
    expect([status, bytes]).toEqual([200, (await admin.request("GET", path)).bytes]);
  }
});
