import { ImageCache } from "@taptrail/client/images/image-cache";
import { openUploads } from "@taptrail/client/uploads/open-uploads";
import { createFakeSocket } from "../../in-memory/fake-socket";
import { openProjectClient } from "../../support/sync-client";

/** The real edit and upload queues, on the given `storage` and `files`. */
export async function openDevice(projectId: string, { backend, storage, files, download }) {
  const client = await openProjectClient(projectId, {
    backend,
    storage,
    socket: createFakeSocket(),
  });
  const imageCache = new ImageCache(client, files, download);
  const uploads = await openUploads({ client, files, imageCache, onFailure() {} });
  return {
    client,
    uploads,
    close: () => [uploads, imageCache, client].forEach((service) => service.close()),
  };
}
