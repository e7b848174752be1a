import { strFromU8, unzipSync, zipSync, type UnzipFileFilter, type Unzipped } from "fflate";
import { ZIP_LIMITS, type ImageProblem } from "./image-problem";

/** Directories, and what archivers add: `.DS_Store`, `__MACOSX` and `Thumbs.db`. */
const IGNORED_PATH_PATTERN = /\/$|(^|\/)(\.[^/]|__MACOSX\/|Thumbs\.db$)/;

export interface ZipEntry {
  path: string;
  size: number;
  /** Inflates the entry, to `size` bytes at most. Throws when it is damaged. */
  readBytes(): Uint8Array<ArrayBuffer>;
}

/** macOS writes UTF-8 names without the flag that says so. */
function unzipEntries(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  return unzipSync(archive, { filter, filenameDecoder: (bytes) => strFromU8(bytes) });
}

function readEntry(archive: Uint8Array, entryName: string): Uint8Array<ArrayBuffer> {
  const bytes = unzipEntries(archive, ({ name }) => name === entryName)[entryName];
  if (!bytes) throw new Error(`The archive has no entry "${entryName}"`);
  return bytes;
}

/** Reads the archive's directory, and inflates nothing. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] | { problem: ImageProblem } {
  const entries: ZipEntry[] = [];
  try {
    unzipEntries(archive, ({ name, originalSize }) => {
      // Windows PowerShell writes backslashes.
      const path = name.replaceAll("\\", "/").replace(/^\.\//, "");
      if (!IGNORED_PATH_PATTERN.test(path))
        entries.push({ path, size: originalSize, readBytes: () => readEntry(archive, name) });
      return false;
    });
  } catch {
    return { problem: "damaged" };
  }
  if (entries.length === 0) return { problem: "zip-empty" };
  if (entries.length > ZIP_LIMITS.fileCount) return { problem: "zip-too-many-files" };
  const byteCount = entries.reduce((sum, { size }) => sum + size, 0);
  return byteCount > ZIP_LIMITS.byteCount ? { problem: "zip-too-many-bytes" } : entries;
}

/** Packs files that must be read together into one upload. */
export function packFiles(bytesByPath: Record<string, Uint8Array>): Uint8Array<ArrayBuffer> {
  return zipSync(bytesByPath, { level: 0 });
}
