import { openBlob } from "./open-asset.web";
import type { PickedFile } from "./picked-file";

/** Browsers give every pasted bitmap this name, which says nothing about its screen. */
const CLIPBOARD_BITMAP_NAME = "image.png";

function isDirectoryEntry(entry: FileSystemEntry | null): entry is FileSystemDirectoryEntry {
  return entry?.isDirectory === true;
}

function isFileEntry(entry: FileSystemEntry): entry is FileSystemFileEntry {
  return entry.isFile;
}

async function openFileEntry(entry: FileSystemFileEntry): Promise<PickedFile> {
  const file = await new Promise<File>((resolve, reject) => entry.file(resolve, reject));
  // `fullPath` starts with a slash, at the root of the drop.
  return openBlob(file, entry.fullPath.slice(1));
}

/** Skips hidden files, such as `.DS_Store`. */
async function listDirectoryFiles(directory: FileSystemDirectoryEntry): Promise<PickedFile[]> {
  const reader = directory.createReader();
  const readBatch = (): Promise<FileSystemEntry[]> =>
    new Promise((resolve, reject) => reader.readEntries(resolve, reject));
  const files: PickedFile[] = [];
  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch()) {
    for (const entry of batch.filter(({ name }) => !name.startsWith("."))) {
      if (isDirectoryEntry(entry)) files.push(...(await listDirectoryFiles(entry)));
      else if (isFileEntry(entry)) files.push(await openFileEntry(entry));
    }
  }
  return files;
}

/** Call it during the drop event, after which the browser empties `transfer`. */
export async function readDroppedFiles(transfer: DataTransfer): Promise<PickedFile[]> {
  const fileLists = await Promise.all(
    [...transfer.items].map(async (item) => {
      const entry = item.webkitGetAsEntry();
      if (isDirectoryEntry(entry)) return listDirectoryFiles(entry);
      const file = item.getAsFile();
      return file ? [openBlob(file, file.name)] : [];
    }),
  );
  return fileLists.flat();
}

export function readPastedFiles(transfer: DataTransfer): PickedFile[] {
  return [...transfer.files].map((file) =>
    openBlob(file, file.name === CLIPBOARD_BITMAP_NAME ? "" : file.name),
  );
}
