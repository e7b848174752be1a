import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { MediaStore } from "./store";

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

export function createDirectoryStore(rootDirectory: string): MediaStore {
  return {
    async writeObject(path, content) {
      const filePath = join(rootDirectory, path);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true });
      try {
        // A client deletes its own copy once the upload is acknowledged.
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    async readObject(path, range) {
      const file = await open(join(rootDirectory, path)).catch(ignoreMissingFile);
      return file && { size: (await file.stat()).size, stream: file.createReadStream(range) };
    },
    measureObject: (path) =>
      stat(join(rootDirectory, path)).then(({ size }) => size, ignoreMissingFile),
    deleteObject: (path) => rm(join(rootDirectory, path), { force: true }),
    deletePrefix: (prefix) => rm(join(rootDirectory, prefix), { recursive: true, force: true }),
  };
}
