import { randomUUID } from "node:crypto";
import { issueToken } from "@taptrail/server/auth/tokens";
import { purgeUnreferencedImages } from "@taptrail/server/media/purge-images";
import { images } from "@taptrail/server/media/tables";
import { purgeTombstones } from "@taptrail/server/retention/purge-tombstones";
import { expect, test } from "vitest";
import release from "../../fixtures/releases/1.0.0.json";
import { sendRequest } from "../../support/accounts";
import { useTestServer } from "../../support/use-test-server";

const DAY_MS = 24 * 60 * 60 * 1000;

const prototypePath = Object.keys(release.responses).find((path) => path.endsWith("/prototype"));
const prototype = release.responses[prototypePath];
const [, , testId] = prototypePath.split("/");

/** A second test of the same project, published when Basket was called Cart. */
const secondTestId = randomUUID();
const secondTestStatements = release.databaseDump
  .filter(
    (line) => /^INSERT INTO public\.(tests|publications) /.test(line) && line.includes(testId),
  )
  .map((line) =>
    line
      .replace(testId, secondTestId)
      .replace(release.testLinkToken, "second-link-token")
      .replace('"Basket"', '"Cart"'),
  )
  .toReversed();

const server = await useTestServer({
  databaseDump: [...release.databaseDump, ...secondTestStatements].join("\n"),
});
const { context } = server;
const token = await issueToken(context, release.user.id, "Test device");
const request = (method, path, body) =>
  sendRequest(server.url, method, path, body, { Authorization: `Bearer ${token}` });

// The server caches a test's prototype on its first read, so the project changes before that.
await request("POST", "/versions", { id: randomUUID(), projectId: release.projectId, name: "New" });
const [version] = (await request("GET", `/projects/${release.projectId}/versions`)).body.items;
const versionContent = (await request("GET", `/versions/${version.id}`)).body;
await request("DELETE", `/versions/${version.id}`);
for (const { id } of prototype.screens) await request("DELETE", `/screens/${id}`);
for (let month = 0; month < 2; month++) {
  server.clock.advance(31 * DAY_MS);
  await purgeTombstones(context);
  await purgeUnreferencedImages(context);
}

test("a version saved after the migration holds no migrated rows", () => {
  const { screens } = release.responses[`/projects/${release.projectId}`];
  expect(versionContent.screens).toMatchObject(screens);
});

test("a migrated test keeps its prototype after its screens are purged", async () => {
  expect((await request("GET", prototypePath)).body).toMatchObject(prototype);
});

test("a migrated test keeps its images after its screens are purged", async () => {
  const storedImages = await context.database.select().from(images);
  expect(new Set(storedImages.map(({ key }) => key))).toEqual(
    new Set(prototype.screens.map(({ imageKey }) => imageKey)),
  );
});

test("each migrated test of a project keeps its own prototype", async () => {
  const expected = JSON.parse(JSON.stringify(prototype).replace('"Basket"', '"Cart"'));
  expect((await request("GET", `/tests/${secondTestId}/prototype`)).body).toMatchObject(expected);
});
