import { execFile } from "node:child_process";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, test } from "vitest";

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

test("the iOS, Android and web bundles build, and hold nothing from dev/ or test/", async () => {
  await promisify(execFile)("npm", ["run", "export:all", "--workspace", "@taptrail/app"], {
    env: { ...process.env, NODE_ENV: "production" },
  });
  for (const platform of ["ios", "android", "web"]) {
    await expectOnlyShippedSources(
      `packages/app/.expo/export/_expo/static/js/${platform}`,
      "app-root.tsx",
    );
  }
});
