import type { FileContent, FileEntry, FileStore } from "@taptrail/client/storage/file-store";
import type { DBSchema } from "idb";
import { connectIndexedDatabase } from "./indexed-database.web";

/** Contents are bytes, since Safari's private mode stores no Blob; entries list without them. */
interface Schema extends DBSchema {
  entries: { key: string; value: FileEntry };
  contents: { key: string; value: FileContent };
}

const STORE_NAMES = ["entries", "contents"] as const;

function getDescendantRange(directory: string): IDBKeyRange {
  const prefix = directory && `${directory}/`;
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export async function openFileStore(name: string): Promise<FileStore> {
  const runQuery = connectIndexedDatabase<Schema>(`${name}-files`, (database) =>
    STORE_NAMES.forEach((store) => database.createObjectStore(store)),
  );
  const objectUrlsByPath = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob | undefined> {
    const content = await runQuery((database) => database.get("contents", path));
    return content && new Blob([content.bytes], { type: content.mediaType });
  }

  return {
    writeFile: (path, { bytes, mediaType }) =>
      runQuery(async (database) => {
        const transaction = database.transaction(STORE_NAMES, "readwrite");
        const entry = { path, size: bytes.length, modifiedAt: Date.now() };
        await Promise.all([
          transaction.objectStore("entries").put(entry, path),
          transaction.objectStore("contents").put({ bytes, mediaType }, path),
          transaction.done,
        ]);
      }),
    hasFile: async (path) => (await runQuery((database) => database.count("entries", path))) > 0,
    async findUri(path) {
      const blob = objectUrlsByPath.has(path) ? undefined : await readBlob(path);
      if (blob && !objectUrlsByPath.has(path))
        objectUrlsByPath.set(path, URL.createObjectURL(blob));
      return objectUrlsByPath.get(path) ?? null;
    },
    async appendToForm(form, path) {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`No file at path ${path}`);
      form.append("file", blob);
    },
    listFiles: (directory) =>
      runQuery((database) => database.getAll("entries", getDescendantRange(directory))),
    async deletePath(path) {
      const ranges = [IDBKeyRange.only(path), getDescendantRange(path)];
      await runQuery(async (database) => {
        const transaction = database.transaction(STORE_NAMES, "readwrite");
        const requests = STORE_NAMES.flatMap((store) =>
          ranges.map((range) => transaction.objectStore(store).delete(range)),
        );
        await Promise.all([...requests, transaction.done]);
      });
      for (const [filePath, objectUrl] of objectUrlsByPath) {
        if (!ranges.some((range) => range.includes(filePath))) continue;
        URL.revokeObjectURL(objectUrl);
        objectUrlsByPath.delete(filePath);
      }
    },
  };
}
