import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildCreate, buildScreen } from "../support/edits";
import { extractZip } from "../support/exported-files";
import { addScreen, fetchRendition } from "../support/images";
import { buildScreenCopies } from "../support/screen-copies";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer();

async function createExportableProject({ name = "Shop", image = {} } = {}) {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin, name);
  const screen = await addScreen(admin, projectId, { image });
  const requestZip = () => admin.request("GET", `/projects/${projectId}/export.zip`);
  return { admin, projectId, screen, requestZip };
}

async function createLargeProject(screenCount: number) {
  const project = await createExportableProject();
  const { admin, projectId } = project;
  const { orgId } = admin;
  const { screens } = await fetchProject(admin, projectId);
  const copies = await buildScreenCopies(
    server,
    { orgId, screens },
    { orgId, projectId },
    screenCount - 1,
  );
  await sendEdits(admin, projectId, copies);
  return project;
}

function spyOnImageReads() {
  const spy = vi.spyOn(server.context.mediaStore, "readObject");
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** The archive's files by name. */
function readZipFiles({ bytes }) {
  const directory = mkdtempSync(join(tmpdir(), "taptrail-zip-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const entries = readdirSync(extractZip(bytes, directory), {
    recursive: true,
    withFileTypes: true,
  });
  return Object.fromEntries(
    entries
      .filter((entry) => entry.isFile())
      .map(({ name, parentPath }) => [name, readFileSync(join(parentPath, name))]),
  );
}

test("the ZIP holds the player and every tile of a tall screen", async () => {
  const { admin, screen, requestZip } = await createExportableProject({ image: { height: 4000 } });
  const { imageKey } = screen;

  expect(readZipFiles(await requestZip())).toEqual({
    "index.html": expect.any(Buffer),
    "player.js": expect.any(Buffer),
    [`${imageKey}-thumbnail.webp`]: await fetchRendition(admin, imageKey, "thumbnail"),
    [`${imageKey}-tile-0.webp`]: await fetchRendition(admin, imageKey, "tile-0"),
    [`${imageKey}-tile-1.webp`]: await fetchRendition(admin, imageKey, "tile-1"),
  });
});

test("the response states its type and size", async () => {
  const { requestZip } = await createExportableProject();

  const { headers, bytes } = await requestZip();

  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "application/zip",
    "content-length": String(bytes.length),
  });
});

test("a ZIP whose central directory exceeds 64 kB is complete", async () => {
  const { requestZip } = await createLargeProject(300);

  expect(Object.keys(readZipFiles(await requestZip()))).toHaveLength(602);
});

test("a cancelled download stops reading images", async () => {
  const { admin, projectId, requestZip } = await createLargeProject(100);
  const readObject = spyOnImageReads();
  const response = await fetch(`${server.url}/projects/${projectId}/export.zip`, {
    headers: { Authorization: `Bearer ${admin.token}` },
  });

  await response.body.cancel();

  // A whole download makes 200 reads, and outlasts what is left of the cancelled one.
  await requestZip();
  expect(readObject.mock.calls.length).toBeLessThan(400);
});

test("the file is named after the project", async () => {
  const { requestZip } = await createExportableProject({ name: '店 "A/B"' });

  const { headers } = await requestZip();

  expect(decodeURIComponent(headers.get("Content-Disposition"))).toContain(
    "filename*=UTF-8''店 A B.zip",
  );
});

test("an image that two screens share is stored once", async () => {
  const { admin, projectId, screen, requestZip } = await createExportableProject();
  await sendEdits(admin, projectId, [buildScreen(projectId, { imageKey: screen.imageKey })]);

  expect(Object.keys(readZipFiles(await requestZip()))).toHaveLength(4);
});

test("a screen that is still uploading is exported without its image", async () => {
  const { admin, projectId, requestZip } = await createExportableProject();
  await sendEdits(admin, projectId, [buildScreen(projectId, { name: "Pending screen" })]);

  const files = readZipFiles(await requestZip());

  expect(Object.keys(files)).toHaveLength(4);
  expect(String(files["index.html"])).toContain("Pending screen");
});

test("the ZIP holds no API docs and no tokens", async () => {
  const { admin, projectId, requestZip } = await createExportableProject();
  await sendEdits(admin, projectId, [
    buildCreate("endpoint", { projectId, method: "GET", path: "/private-orders" }),
    buildCreate("environment", { projectId, name: "Staging", variables: { key: "private-key" } }),
  ]);
  const link = await admin.request("POST", "/share-links", { projectId });

  const contents = Object.values(readZipFiles(await requestZip())).join("");

  const secrets = ["private-orders", "private-key", link.body.token, admin.token, admin.user.email];
  expect(secrets.filter((secret) => contents.includes(secret))).toEqual([]);
});

test("a project without screens is refused", async () => {
  const admin = await createAdmin(server);

  const { status, body } = await admin.request(
    "GET",
    `/projects/${await createProject(admin)}/export.zip`,
  );

  expect([status, body.message]).toEqual([422, "Add a screen before you export"]);
});

test("a missing image is named before the download starts", async () => {
  const { admin, requestZip } = await createExportableProject();
  await server.context.mediaStore.deletePrefix(admin.orgId);

  const { status, body } = await requestZip();

  expect([status, body.message]).toEqual([
    422,
    'The image of "Screen" is missing. Replace it, then export again.',
  ]);
});

test("a media store that fails midway aborts the download", async () => {
  const { requestZip } = await createExportableProject();
  spyOnImageReads().mockRejectedValue(new Error("EIO"));

  await expect(requestZip()).rejects.toThrow(TypeError);
});
