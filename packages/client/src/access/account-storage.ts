import { COMMENT_KEY_PREFIX } from "../comments/comment-outbox";
import { DRAFT_KEY_PREFIX } from "../drafts/draft-store";
import { OP_KEY_PREFIX } from "../edits/pending-op";
import type { FileStore } from "../storage/file-store";
import type { KeyValueStore } from "../storage/key-value-store";
import { CLIENT_ID_KEY } from "../sync-client";
import { UPLOAD_DIRECTORY } from "../uploads/pending-upload";
import { UPLOAD_KEY_PREFIX } from "../uploads/upload-store";

const UNSENT_KEY_PREFIXES = [
  OP_KEY_PREFIX,
  DRAFT_KEY_PREFIX,
  UPLOAD_KEY_PREFIX,
  COMMENT_KEY_PREFIX,
];

/** Everything that a device stores for one user on one server. */
export interface AccountStorage {
  storage: KeyValueStore;
  files: FileStore;
}

function isUnsentWork(key: string): boolean {
  return UNSENT_KEY_PREFIXES.some((prefix) => key.startsWith(prefix));
}

export async function wipeStorage({ storage, files }: AccountStorage): Promise<void> {
  await storage.write([{ type: "delete-prefix", prefix: "" }]);
  await files.deletePath("");
}

/** Deletes all but the unsent work. Returns true when there is some. */
export async function wipeCachedContent({ storage, files }: AccountStorage): Promise<boolean> {
  const keys = (await storage.list("")).map((entry) => entry.key);
  if (!keys.some(isUnsentWork)) {
    await wipeStorage({ storage, files });
    return false;
  }

  // Under a new client id, the kept edits would conflict with this device's earlier ones.
  const cachedKeys = keys.filter((key) => !isUnsentWork(key) && key !== CLIENT_ID_KEY);
  await storage.write(cachedKeys.map((key) => ({ type: "delete", key })));
  const fileEntries = await files.listFiles("");
  const rootNames = new Set(fileEntries.flatMap(({ path }) => path.split("/").find(Boolean) ?? []));
  for (const name of rootNames) if (name !== UPLOAD_DIRECTORY) await files.deletePath(name);
  return true;
}
