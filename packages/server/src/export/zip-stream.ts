import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { ZipFile } from "yazl";

/** Hides the media store's latency. It also bounds how many entries are in memory. */
const READ_AHEAD_COUNT = 8;

export interface ZipEntry {
  path: string;
  size: number;
  readChunks(): Promise<Buffer[]>;
}

/** Returns a function that gives the contents of the next of `entries` on each call. */
function createEntryReader(entries: ZipEntry[]): () => Promise<Buffer[]> {
  const unreadEntries = [...entries];
  const activeReads: Promise<Buffer[]>[] = [];
  return async () => {
    for (const entry of unreadEntries.splice(0, READ_AHEAD_COUNT - activeReads.length)) {
      const read = entry.readChunks();
      // A failure is reported when its entry is reached, and not at all after a cancellation.
      read.catch(() => {});
      activeReads.push(read);
    }
    return activeReads.shift() ?? [];
  };
}

/** Entries are stored, not deflated: WebP does not shrink, and the total size is known up front. */
export async function sendZip(response: Response, entries: ZipEntry[]): Promise<void> {
  const zipFile = new ZipFile();
  const failure = new AbortController();
  const readNextEntry = createEntryReader(entries);
  zipFile.on("error", (error) => failure.abort(error));
  for (const { path, size } of entries) {
    zipFile.addReadStreamLazy(path, { compress: false, size }, (provideStream) => {
      readNextEntry().then(
        (chunks) => provideStream(null, Readable.from(chunks)),
        (error: unknown) => failure.abort(error),
      );
    });
  }
  zipFile.end(undefined, (totalSize?: number) => response.set("Content-Length", String(totalSize)));
  await pipeline(zipFile.outputStream, response, { signal: failure.signal });
}
