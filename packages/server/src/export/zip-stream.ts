import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { makeZip, predictLength } from "client-zip";
import type { Response } from "express";

/** Hides the media store's latency. It also bounds how many entries are in memory. */
const READ_AHEAD_COUNT = 8;

export interface ZipEntry {
  name: string;
  size: number;
  readContents(): Promise<Buffer>;
}

/** Entries are stored, not deflated: WebP does not shrink, and the total size is known up front. */
export async function sendZip(response: Response, entries: ZipEntry[]): Promise<void> {
  const files = Readable.from(entries).map(
    async ({ name, readContents }: ZipEntry) => ({ name, input: await readContents() }),
    { concurrency: READ_AHEAD_COUNT },
  );
  response.set("Content-Length", String(predictLength(entries)));
  await pipeline(makeZip(files), response);
}
