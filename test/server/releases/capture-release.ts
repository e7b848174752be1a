import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { createDownloader } from "@taptrail/client/images/download-rendition";
import manifest from "../../../package.json" with { type: "json" };
import { createFaultSwitch } from "../../in-memory/fault-switch";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { createAdmin } from "../../support/accounts";
import { importFile, SHOP_API } from "../../support/api-files";
import { buildScreen, buildUpdate } from "../../support/edits";
import { renderImage } from "../../support/images";
import { startTestServer } from "../../support/test-server";
import { buildNavigation, buildTap, createStudy, startTester } from "../../support/usability";
import { openDevice } from "./open-device";

// Writes what this release stores to test/fixtures/releases, for every later release to open.

const server = await startTestServer();
const admin = await createAdmin(server);
const study = await createStudy(admin);
const { projectId, testId, home } = study;
await importFile(admin, projectId, SHOP_API);
const tester = await startTester(study, true);
await tester.sendEvents([buildNavigation(home, 0), buildTap(home, 50)]);
await tester.sendPcm(0, new Int16Array(160).fill(1000));
await tester.finish();

const responses = {};
for (const path of [
  `/projects/${projectId}`,
  `/projects/${projectId}/endpoints`,
  `/tests/${testId}/prototype`,
  `/tests/${testId}/sessions`,
  `/sessions/${tester.id}/events`,
]) {
  responses[path] = (await admin.request("GET", path)).body;
}

const mediaFiles = {};
for (const entry of await readdir(server.mediaDirectory, {
  recursive: true,
  withFileTypes: true,
})) {
  const path = join(entry.parentPath, entry.name);
  if (entry.isFile())
    mediaFiles[relative(server.mediaDirectory, path)] = await readFile(path, "base64");
}

const faults = createFaultSwitch();
const [storage, files] = [createInMemoryStorage(), createInMemoryFileStore()];
const device = await openDevice(projectId, {
  backend: faults.wrapBackend(admin.backend),
  storage,
  files,
  download: createDownloader(admin),
});
faults.fault = "unreachable";
const screen = buildScreen(projectId, { name: "Added offline" });
const upload = { ...screen.payload, orgId: admin.orgId, fileName: "added.png", imageFormat: "png" };
const uploadBytes = await renderImage();
await device.uploads.storeFile(upload, uploadBytes);
await device.uploads.enqueue([upload]);
device.client.applyEdits(screen);
device.client.applyEdits(buildUpdate("screen", home.id, { name: "Renamed offline" }));
device.close();

const dump = execFileSync(
  "pg_dump",
  ["--inserts", "--no-owner", "--exclude-schema=pgboss", server.databaseUrl],
  { encoding: "utf8" },
);
const release = {
  projectId,
  user: admin.user,
  responses,
  mediaPaths: [`/media/${home.imageKey}/renditions/tile-0`, `/sessions/${tester.id}/audio`],
  mediaFiles,
  deviceStorage: Object.fromEntries(storage.entries),
  deviceFiles: Object.fromEntries(
    (await files.listFiles("")).map(({ path }) => [path, uploadBytes.toString("base64")]),
  ),
  // Comments and psql's backslash commands are left out.
  databaseDump: dump.split("\n").filter((line) => !/^(--|\\|$)/.test(line)),
};
await writeFile(
  `test/fixtures/releases/${manifest.version}.json`,
  `${JSON.stringify(release, null, 1)}\n`,
);
await server.close();
