import { randomUUID } from "node:crypto";
import { openCommentOutbox } from "@taptrail/client/comments/comment-outbox";
import { Draft } from "@taptrail/client/drafts/draft";
import { ImageCache } from "@taptrail/client/images/image-cache";
import { openUploads } from "@taptrail/client/uploads/open-uploads";
import { createFakeSocket } from "../../in-memory/fake-socket";
import { buildUpdate } from "../../support/edits";
import { openProjectClient } from "../../support/sync-client";

/** The real edit, upload and comment queues, on the given `storage` and `files`. */
export async function openDevice(projectId: string, { backend, storage, files, download }) {
  const client = await openProjectClient(projectId, {
    backend,
    storage,
    socket: createFakeSocket(),
  });
  const imageCache = new ImageCache(client, files, download);
  const uploads = await openUploads({ client, files, imageCache, onFailure() {} });
  const comments = await openCommentOutbox(client, randomUUID);
  return {
    client,
    uploads,
    comments,
    nameDraft: new Draft(client, {
      key: `project/${projectId}/rename`,
      scope: client.scope,
      isAutosaved: false,
      selectValues: (tables) => ({ name: tables.project.get(projectId).name }),
      buildEdits: (changes) => [buildUpdate("project", projectId, changes)],
    }),
    close: () => [comments, uploads, imageCache, client].forEach((service) => service.close()),
  };
}

/** Stands in for the secure store and the preference store, and writes through to `items`. */
export function createSettingsStore(items: Record<string, string>) {
  return {
    getItem: (key) => items[key] ?? null,
    setItem(key, value) {
      items[key] = value;
    },
  };
}
