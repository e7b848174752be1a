import { readdir } from "node:fs/promises";
import { join } from "node:path";
import type { TestServer } from "./test-server";

/** The sorted names of the files that the server's media directory holds for an org. */
export async function listMediaFiles(server: TestServer, orgId: string) {
  const entries = await readdir(join(server.mediaDirectory, orgId), {
    recursive: true,
    withFileTypes: true,
  }).catch(() => []);
  return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}
