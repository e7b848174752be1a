import { hash } from "node:crypto";
import { readdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";

const SCRIPT_DIRECTORY_URL = "/_expo/static/js/web";
const SCRIPT_NAME_PATTERN = /^(.+)-[\da-f]{32}\.js$/;

/** The page loads these itself. */
const UNLISTED_CHUNK_NAMES = ["__expo-metro-runtime", "index"];

const SERVICE_WORKER_TAG = '<meta name="service-worker" content="/service-worker.js">';

function replaceRequired(html: string, pattern: string | RegExp, replacement: string): string {
  const result = html.replace(pattern, replacement);
  if (result === html) throw new Error(`index.html has no match for ${pattern}`);
  return result;
}

async function renderChunkList(outputDirectory: string): Promise<string> {
  const fileNames = await readdir(join(outputDirectory, SCRIPT_DIRECTORY_URL));
  const tags = fileNames.flatMap((fileName) => {
    const name = SCRIPT_NAME_PATTERN.exec(fileName)?.[1];
    if (name === undefined || UNLISTED_CHUNK_NAMES.includes(name)) return [];
    return `<meta name="chunk" data-chunk="${name}" content="${SCRIPT_DIRECTORY_URL}/${fileName}">`;
  });
  return tags.join("");
}

/** Gives `name`.js a content hash, so that no start revalidates it. Returns its new URL. */
async function moveScript(outputDirectory: string, name: string): Promise<string> {
  const filePath = join(outputDirectory, `${name}.js`);
  const url = `${SCRIPT_DIRECTORY_URL}/${name}-${hash("md5", await readFile(filePath))}.js`;
  await rename(filePath, join(outputDirectory, url));
  return url;
}

/**
 * Expo's index.html loads Metro's common chunk before the app, although only deferred code uses it.
 * The rewritten page lists it with the deferred chunks, for `src/platform/chunks.web.ts` to load.
 */
export async function rewritePage(outputDirectory: string): Promise<void> {
  const pagePath = join(outputDirectory, "index.html");
  let html = await readFile(pagePath, "utf8");
  html = replaceRequired(html, /<script src="[^"]*\/__common-[^>]*><\/script>/, "");
  html = replaceRequired(
    html,
    "</head>",
    `${await renderChunkList(outputDirectory)}${SERVICE_WORKER_TAG}</head>`,
  );
  for (const name of ["startup", "pdf-worker"])
    html = replaceRequired(html, `/${name}.js`, await moveScript(outputDirectory, name));
  await writeFile(pagePath, html);
}
