import type { FileContent, FileStore } from "@taptrail/client/storage/file-store";

export function createInMemoryFileStore(): FileStore {
  const files = new Map<string, FileContent & { modifiedAt: number }>();
  const listPaths = (root: string) =>
    [...files.keys()].filter((path) => root === "" || `${path}/`.startsWith(`${root}/`));
  return {
    writeFile: async (path, content) =>
      void files.set(path, { ...content, modifiedAt: Date.now() }),
    hasFile: async (path) => files.has(path),
    findUri: async (path) => (files.has(path) ? `memory://${path}` : null),
    appendToForm: async (form, path) => form.append("file", new Blob([files.get(path).bytes])),
    listFiles: async (directory) =>
      listPaths(directory).map((path) => {
        const { bytes, modifiedAt } = files.get(path);
        return { path, size: bytes.length, modifiedAt };
      }),
    deletePath: async (root) => listPaths(root).forEach((path) => files.delete(path)),
  };
}
