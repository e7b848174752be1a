import { createDownloader } from "@taptrail/client/images/download-rendition";
import { createHttpBackend } from "@taptrail/client/transport/http-backend";
import { issueToken } from "@taptrail/server/auth/tokens";
import { describe, expect, onTestFinished, test } from "vitest";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { sendRequest } from "../../support/accounts";
import { startTestServer } from "../../support/test-server";
import { openDevice } from "./open-device";

const RELEASES = import.meta.glob("../../fixtures/releases/*.json", {
  eager: true,
  import: "default",
});

async function restoreRelease(release) {
  const server = await startTestServer({ databaseDump: release.databaseDump.join("\n") });
  onTestFinished(() => server.close());
  for (const [path, content] of Object.entries(release.mediaFiles))
    await server.context.mediaStore.writeObject(path, Buffer.from(content, "base64"));
  const token = await issueToken(server.context, release.user.id, "Test device");
  const fetchPath = (path) =>
    sendRequest(server.url, "GET", path, undefined, { Authorization: `Bearer ${token}` });
  return { access: { serverUrl: server.url, token }, fetchPath };
}

describe.each(Object.entries(RELEASES))("%s", (_path, release) => {
  test("its database gives the same content", async () => {
    const { fetchPath } = await restoreRelease(release);
    for (const [path, body] of Object.entries(release.responses))
      expect(await fetchPath(path)).toMatchObject({ status: 200, body });
  });

  test("its images and recordings are served", async () => {
    const { fetchPath } = await restoreRelease(release);
    const responses = await Promise.all(release.mediaPaths.map(fetchPath));
    expect(responses.map(({ headers }) => headers.get("Content-Type"))).toEqual([
      "image/webp",
      "audio/wav",
    ]);
  });

  test("its queued edits and uploads are delivered", async () => {
    const { access, fetchPath } = await restoreRelease(release);
    const files = createInMemoryFileStore();
    for (const [path, content] of Object.entries(release.deviceFiles))
      await files.writeFile(path, { bytes: Buffer.from(content, "base64") });
    const storage = createInMemoryStorage(release.deviceStorage);

    const device = await openDevice(release.projectId, {
      backend: createHttpBackend(access),
      storage,
      files,
      download: createDownloader(access),
    });
    onTestFinished(device.close);

    async function listCompleteScreenNames() {
      const { screens } = (await fetchPath(`/projects/${release.projectId}`)).body;
      return screens.filter((screen) => screen.placeholder !== null).map((screen) => screen.name);
    }
    await expect
      .poll(listCompleteScreenNames)
      .toEqual(["Renamed offline", "Basket", "Paid", "Help", "Added offline"]);
  });
});
