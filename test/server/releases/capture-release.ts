import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { createDownloader } from "@taptrail/client/images/download-rendition";
import { captureReplacedImage } from "@taptrail/core/images/replaced-image";
import manifest from "../../../package.json" with { type: "json" };
import { createFaultSwitch } from "../../in-memory/fault-switch";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { createAdmin } from "../../support/accounts";
import { buildHotspot, buildScreen, buildUpdate } from "../../support/edits";
import { renderImage } from "../../support/images";
import { startTestServer } from "../../support/test-server";
import { openDevice } from "./open-device";
import { storeContent } from "./stored-content";

// Writes what this release stores to test/fixtures/releases, for every later release to open.

const server = await startTestServer();
const admin = await createAdmin(server);
const content = await storeContent(server, admin);
const { projectId, testId, home, basket, help, browserSessionId, phoneSessionId } = content;

const note = { id: randomUUID(), t: 100, text: "Opens Help" };
await admin.request("POST", `/sessions/${browserSessionId}/notes`, note);
await admin.request("POST", `/tests/${testId}/report`);

const responses = {};
for (const path of [
  `/projects/${projectId}`,
  `/orgs/${admin.orgId}/folders`,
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
const view = device.client.getView();
const replacement = {
  ...upload,
  imageKey: randomUUID(),
  replacedImage: captureReplacedImage(view, view.screensById.get(help.id)),
};
await device.uploads.storeFile(upload, uploadBytes);
await device.uploads.storeFile(replacement, uploadBytes);
await device.uploads.enqueue([upload, replacement]);
device.client.applyEdits(screen);
device.client.applyEdits(buildUpdate("screen", home.id, { name: "Renamed offline" }));
device.client.applyEdits(buildUpdate("screen", help.id, { imageKey: replacement.imageKey }));
device.client.applyEdits(
  buildHotspot(screen.id, { targetId: help.id, isOverlay: true }),
  buildUpdate("hotspot", content.hotspots.pay.id, { h: 0.25 }),
);
device.client.applyEdits(
  buildUpdate("environment", content.environmentId, { variables: { page: "offline" } }),
);
device.client.applyEdits({ op: "delete", entity: "screen", id: basket.id });
device.client.history.undo(device.client.scope);
const { screens, hotspotsByScreenId } = device.client.getView();
const omitServerFields = ({ version: _v, placeholder: _p, imageHash: _h, ...fields }) => fields;
const queuedProject = {
  screens: screens.map(omitServerFields),
  hotspots: [...hotspotsByScreenId.values()].flat().map(omitServerFields),
};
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
  viewer: content.viewer,
  testLinkToken: content.linkToken,
  openLinkToken: content.openLink.token,
  protectedLinkToken: content.protectedLink.token,
  queuedProject,
  mediaPaths: [
    `/media/${home.imageKey}/renditions/tile-0`,
    `/sessions/${browserSessionId}/audio`,
    `/sessions/${phoneSessionId}/audio`,
  ],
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
