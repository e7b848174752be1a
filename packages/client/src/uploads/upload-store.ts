import { parseJson } from "@taptrail/protocol/parse-json";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { FileStore } from "../storage/file-store";
import type { StorageWrite } from "../storage/key-value-store";
import type { SyncClient } from "../sync-client";
import {
  getUploadPath,
  pendingUploadSchema,
  UPLOAD_DIRECTORY,
  type PendingUpload,
} from "./pending-upload";

export const UPLOAD_QUEUE_NAME = "uploads";

export const UPLOAD_KEY_PREFIX = "upload/";
/** Another tab may have copied a younger file and be about to write its record. */
const ORPHAN_MIN_AGE_MS = 24 * 60 * 60 * 1000;

export interface UploadStore {
  /** The stored uploads of all tabs, by image key, in sending order. */
  state: StoreApi<ReadonlyMap<string, PendingUpload>>;
  reload(): Promise<void>;
  saveUploads(uploads: PendingUpload[]): Promise<void>;
  deleteUploads(uploads: PendingUpload[]): Promise<void>;
  /** Deletes the files of an import that was interrupted before its records were written. */
  deleteOrphanedFiles(): Promise<void>;
}

export function createUploadStore(
  { storage, tabs }: Pick<SyncClient, "storage" | "tabs">,
  files: FileStore,
): UploadStore {
  const state = createStore<ReadonlyMap<string, PendingUpload>>(() => new Map());
  const getKey = (upload: PendingUpload): string => UPLOAD_KEY_PREFIX + upload.imageKey;

  function publishUploads(uploads: PendingUpload[]): void {
    state.setState(new Map(uploads.map((upload) => [upload.imageKey, upload])), true);
  }

  async function commitWrites(writes: StorageWrite[]): Promise<void> {
    await storage.write(writes);
    tabs.broadcast({ type: "queue-changed", queue: UPLOAD_QUEUE_NAME });
  }

  return {
    state,
    async reload() {
      // A record that this release cannot parse stays on disk, and so does its file.
      const entries = await storage.list(UPLOAD_KEY_PREFIX);
      const uploads = entries.flatMap(({ value }) => parseJson(pendingUploadSchema, value) ?? []);
      publishUploads(uploads.sort((first, second) => first.sequence - second.sequence));
    },
    async saveUploads(uploads) {
      await commitWrites(
        uploads.map((upload) => ({
          type: "put",
          key: getKey(upload),
          value: JSON.stringify(upload),
        })),
      );
      publishUploads([...state.getState().values(), ...uploads]);
    },
    async deleteUploads(uploads) {
      const keys = new Set(uploads.map(getKey));
      await commitWrites([...keys].map((key) => ({ type: "delete", key })));
      publishUploads([...state.getState().values()].filter((upload) => !keys.has(getKey(upload))));
      for (const upload of uploads) await files.deletePath(getUploadPath(upload));
    },
    async deleteOrphanedFiles() {
      const records = await storage.list(UPLOAD_KEY_PREFIX);
      const imageKeys = records.map(({ key }) => key.slice(UPLOAD_KEY_PREFIX.length));
      for (const { path, modifiedAt } of await files.listFiles(UPLOAD_DIRECTORY)) {
        const hasRecord = imageKeys.some((imageKey) => path.includes(imageKey));
        if (!hasRecord && Date.now() - modifiedAt > ORPHAN_MIN_AGE_MS) await files.deletePath(path);
      }
    },
  };
}
