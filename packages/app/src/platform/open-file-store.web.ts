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

function createBlob({ bytes, mediaType }: FileContent): Blob {
  return new Blob([bytes], { type: mediaType });
}

export async function openFileStore(name: string): Promise<FileStore> {
  const runQuery = connectIndexedDatabase<Schema>(`${name}-files`, (database) =>
    STORE_NAMES.forEach((store) => database.createObjectStore(store)),
  );
  const objectUrlsByPath = new Map<string, string>();

  function readContent(path: string): Promise<FileContent | undefined> {
    return runQuery((database) => database.get("contents", path));
  }

  function createMemoryUri(path: string, content: FileContent): string {
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(createBlob(content));
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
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
      const content = objectUrlsByPath.has(path) ? undefined : await readContent(path);
      return content ? createMemoryUri(path, content) : (objectUrlsByPath.get(path) ?? null);
    },
    createMemoryUri,
    async appendToForm(form, path) {
      const content = await readContent(path);
      if (!content) throw new Error(`No file at path ${path}`);
      form.append("file", createBlob(content));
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
