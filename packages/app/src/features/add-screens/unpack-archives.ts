import {
  describeImageProblem,
  ZIP_LIMITS,
  type ImageProblem,
} from "@taptrail/core/images/image-problem";
import type { ZipEntry } from "@taptrail/core/images/zip-archive";
import { loadZipModule } from "@/platform/deferred-zip";
import { openBytesUri } from "./open-bytes";
import type { PickedFile } from "./picked-file";

const ZIP_EXTENSION_PATTERN = /\.zip$/i;

async function readArchive(file: PickedFile): Promise<ZipEntry[] | { problem: ImageProblem }> {
  if (file.size > ZIP_LIMITS.byteCount) return { problem: "zip-too-many-bytes" };
  const { listZipEntries } = await loadZipModule();
  const bytes = await file.readBytes().catch(() => null);
  return bytes ? listZipEntries(bytes) : { problem: "unreadable" };
}

function openEntry(entry: ZipEntry, directory: string): PickedFile {
  return {
    name: directory + entry.path,
    size: entry.size,
    readBytes: async () => entry.readBytes(),
    openUri: async (signal) => openBytesUri(entry.readBytes(), signal),
  };
}

/** Replaces each ZIP among `pickedFiles` with its files. Of several, each counts as a directory. */
export async function unpackArchives(
  pickedFiles: PickedFile[],
): Promise<{ files: PickedFile[]; refusals: string[] }> {
  const archives = pickedFiles.filter(({ name }) => ZIP_EXTENSION_PATTERN.test(name));
  const files = pickedFiles.filter((file) => !archives.includes(file));
  const refusals: string[] = [];
  for (const archive of archives) {
    const entries = await readArchive(archive);
    const directory = archives.length > 1 ? archive.name.replace(ZIP_EXTENSION_PATTERN, "/") : "";
    if ("problem" in entries) refusals.push(describeImageProblem(archive.name, entries.problem));
    else files.push(...entries.map((entry) => openEntry(entry, directory)));
  }
  return { files, refusals };
}
