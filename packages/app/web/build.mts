// Runs after `expo export`: adds the service worker to the output and precompresses it.
import { hash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import type { PrecacheEntry } from "workbox-precaching";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../dist");
/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_URL_PATTERN = /^\/(_expo\/static|assets)\//;
const COMPRESSIBLE_PATTERN = /\.(css|html|js|svg|ttf|webmanifest)$/;
/** Levels 10 and 11 take more than ten times as long. */
const BROTLI_QUALITY = 9;

async function listOutputFiles(): Promise<string[]> {
  const entries = await readdir(OUTPUT_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

async function bundleScript(name: string, define: Record<string, string> = {}): Promise<void> {
  await build({
    entryPoints: [join(import.meta.dirname, `${name}.ts`)],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    target: "es2020",
    define,
  });
}

async function addRegistrationScript(): Promise<void> {
  await bundleScript("register-service-worker");
  const indexPath = join(OUTPUT_DIRECTORY, "index.html");
  const html = await readFile(indexPath, "utf8");
  const scriptTag = '<script src="/register-service-worker.js" defer></script>';
  await writeFile(indexPath, html.replace("</body>", `${scriptTag}</body>`));
}

async function createPrecacheEntry(filePath: string): Promise<PrecacheEntry> {
  const url = `/${relative(OUTPUT_DIRECTORY, filePath).replaceAll(sep, "/")}`;
  // Without a revision, Workbox reuses the copy that the page put in the HTTP cache.
  if (HASHED_URL_PATTERN.test(url)) return { url, revision: null };
  return { url, revision: hash("sha256", await readFile(filePath)) };
}

async function compressFile(filePath: string): Promise<void> {
  const contents = await readFile(filePath);
  const [brotliContents, gzipContents] = await Promise.all([
    promisify(brotliCompress)(contents, {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    }),
    promisify(gzip)(contents, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  await writeFile(`${filePath}.br`, brotliContents);
  await writeFile(`${filePath}.gz`, gzipContents);
}

await addRegistrationScript();
const filePaths = await listOutputFiles();
const precacheEntries = await Promise.all(filePaths.map(createPrecacheEntry));
await bundleScript("service-worker", { PRECACHE_ENTRIES: JSON.stringify(precacheEntries) });
await Promise.all(filePaths.filter((path) => COMPRESSIBLE_PATTERN.test(path)).map(compressFile));
