import { randomUUID } from "node:crypto";
import { ImageCache } from "@taptrail/client/images/image-cache";
import { SINGLE_TAB_CHANNEL } from "@taptrail/client/storage/tab-channel";
import { openSyncClient } from "@taptrail/client/sync-client";
import { openUploads } from "@taptrail/client/uploads/open-uploads";
import { uploadMediaRoute } from "@taptrail/protocol/routes/media";
import { onTestFinished, vi } from "vitest";
import { createInMemoryFileStore } from "../../in-memory/file-store";
import { createInMemoryServer } from "../../in-memory/in-memory-server";
import { createInMemoryStorage } from "../../in-memory/key-value-store";
import { addMediaRoutes, createInMemoryDownloader } from "../../in-memory/media-routes";
import { createProject, fetchProject } from "../../support/content";
import { buildScreen } from "../../support/edits";
import { renderImage } from "../../support/images";

const PNG_BYTES = await renderImage();

/** A server with one project, and one device's storage, on which `openApp` starts the app. */
export async function createMediaDevice() {
  const server = createInMemoryServer();
  addMediaRoutes(server);
  const member = server.createAdmin();
  const projectId = await createProject(member);
  const storage = createInMemoryStorage();
  const files = createInMemoryFileStore();
  /** Runs before each upload request. A rejection fails the request. */
  const interceptUpload = vi.fn(async () => {});
  const download = vi.fn(createInMemoryDownloader(server));
  const onFailure = vi.fn();

  async function call(route, input, options) {
    if (route === uploadMediaRoute) await interceptUpload();
    return server.createBackend(member).call(route, input, options);
  }

  async function openApp(tabs = SINGLE_TAB_CHANNEL) {
    const client = await openSyncClient({
      backend: { call },
      socket: server.createSocket(member),
      storage,
      tabs,
      generateId: randomUUID,
      onUnauthorized: () => {},
    });
    const imageCache = new ImageCache(client, files, download);
    const uploads = await openUploads({ client, files, imageCache, onFailure });
    const close = () => [uploads, imageCache, client].forEach((service) => service.close());
    onTestFinished(close);
    await vi.advanceTimersByTimeAsync(0);

    async function addScreen(bytes = PNG_BYTES, target = { orgId: member.orgId, projectId }) {
      const scope = { kind: "project", id: target.projectId };
      await client.documents.getReplica(scope).fetchDocument();
      const edit = buildScreen(scope.id);
      const { imageKey, width, height } = edit.payload;
      const upload = { ...target, imageKey, width, height, fileName: "a.png", imageFormat: "png" };
      await uploads.storeFile(upload, bytes);
      await uploads.enqueue([upload]);
      client.dispatch(scope, [edit]);
      await vi.advanceTimersByTimeAsync(0);
      return { id: edit.id, scope, imageKey, width, height };
    }

    const waitForUploads = () =>
      vi.waitUntil(() => [...uploads.state.getState().values()].every(({ refusal }) => refusal), {
        timeout: 15_000,
      });
    return { client, imageCache, uploads, addScreen, waitForUploads, close };
  }

  const fetchScreens = async () => (await fetchProject(member, projectId)).screens;
  return {
    server,
    member,
    storage,
    files,
    interceptUpload,
    download,
    onFailure,
    openApp,
    fetchScreens,
  };
}
