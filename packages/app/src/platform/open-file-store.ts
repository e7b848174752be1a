import type { FileEntry, FileStore } from "@taptrail/client/storage/file-store";
import { Directory, File, Paths } from "expo-file-system";

declare global {
  interface FormData {
    /** React Native streams a part of this shape from disk. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export async function openFileStore(name: string): Promise<FileStore> {
  // The system may empty the cache directory at any time, also while the device is offline.
  const root = new Directory(Paths.document, name);

  function listFiles(path: string): FileEntry[] {
    const directory = new Directory(root, path);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => {
      const entryPath = `${path}/${entry.name}`;
      if (entry instanceof Directory) return listFiles(entryPath);
      return { path: entryPath, size: entry.size, modifiedAt: entry.lastModified ?? 0 };
    });
  }

  return {
    async writeFile(path, { bytes }) {
      const temporaryPath = `${path}.tmp`;
      const file = new File(root, temporaryPath);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(bytes);
        await file.move(new File(root, path), { overwrite: true });
      } catch (error) {
        file.delete();
        throw error;
      }
    },
    async hasFile(path) {
      // `exists` is synchronous, so a loop over a whole project would otherwise block touches.
      await new Promise((resolve) => setTimeout(resolve, 0));
      return new File(root, path).exists;
    },
    async findUri(path) {
      const file = new File(root, path);
      return file.exists ? file.uri : null;
    },
    async appendToForm(form, path) {
      const file = new File(root, path);
      form.append("file", { uri: file.uri, name: file.name, type: file.type });
    },
    listFiles: async (directory) => listFiles(directory),
    async deletePath(path) {
      const directory = new Directory(root, path);
      const entry = directory.exists || path === "" ? directory : new File(root, path);
      if (entry.exists) entry.delete();
    },
  };
}
