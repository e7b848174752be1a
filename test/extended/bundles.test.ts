import { execFile } from "node:child_process";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { beforeAll, describe, expect, test } from "vitest";

const BUNDLE_DIRECTORY = "packages/app/.expo/export/_expo/static/js";
const HERMES_MAGIC_HEX = "c61fbc03c103191f";
/** On two cores Metro has one worker, which shares them with another test file. */
const EXPORT_TIMEOUT_MS = 20 * 60_000;

/** The sources of this repository that the source maps below `directory` name. */
async function listBundledSources(directory: string) {
  const mapNames = (await readdir(directory, { recursive: true })).filter((name) =>
    name.endsWith(".map"),
  );
  const sourceMaps = await Promise.all(
    mapNames.map(async (name) => JSON.parse(await readFile(join(directory, name), "utf8"))),
  );
  return sourceMaps
    .flatMap(({ sources }) => sources)
    .filter((source) => !source.includes("node_modules"));
}

async function expectOnlyShippedSources(directory: string, knownSource: string) {
  const sources = await listBundledSources(directory);
  expect(sources).toContainEqual(expect.stringContaining(knownSource));
  expect(sources.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source))).toEqual([]);
}

test("the production server holds nothing from dev/ or test/", () =>
  expectOnlyShippedSources("packages/server/dist", "src/main.ts"));

describe("the app's bundle", () => {
  beforeAll(async () => {
    await promisify(execFile)("npm", ["run", "export:all", "--workspace", "@taptrail/app"], {
      env: { ...process.env, NODE_ENV: "production" },
    });
  }, EXPORT_TIMEOUT_MS);

  test.each(["ios", "android", "web"])("for %s holds nothing from dev/ or test/", (platform) =>
    expectOnlyShippedSources(join(BUNDLE_DIRECTORY, platform), "app-root.tsx"),
  );

  test.each(["ios", "android"])("for %s compiles to Hermes bytecode", async (platform) => {
    const directory = join(BUNDLE_DIRECTORY, platform);
    const bundleName = (await readdir(directory)).find((name) => name.endsWith(".hbc"));
    const bundle = await readFile(join(directory, bundleName));

    expect(bundle.toString("hex", 0, 8)).toBe(HERMES_MAGIC_HEX);
  });
});
