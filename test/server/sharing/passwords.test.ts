import { verify } from "@node-rs/argon2";
import { connectDatabase } from "@taptrail/server/database/connection";
import { purgeOldAttempts } from "@taptrail/server/sharing/lockout";
import { passwordAttempts, shareLinks } from "@taptrail/server/sharing/tables";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { createShareLink } from "../../support/play-project";
import { startTestServer } from "../../support/test-server";
import { useTestServer } from "../../support/use-test-server";
import { createVisitor, PASSWORD, shareProject } from "./visitor";

// The real argon2, with its calls counted.
vi.mock("@node-rs/argon2", { spy: true });
// Earlier files may have loaded the server with the unmocked module.
vi.hoisted(() => vi.resetModules());

const server = await useTestServer();

async function tryWrongPasswords(visitor, attemptCount: number) {
  const statuses = [];
  for (let attempt = 0; attempt < attemptCount; attempt++)
    statuses.push((await visitor.unlock("no")).status);
  return statuses;
}

test("a password is stored as an argon2 hash", async () => {
  const { link } = await shareProject(server, PASSWORD);

  const [row] = await server.context.database
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.id, link.id));

  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
});

test.each([
  ["", 422],
  ["abc", 422],
  ["abcd", 201],
  ["🔑".repeat(64), 201],
  ["x".repeat(65), 422],
])("the password %j answers %i", async (password, expectedStatus) => {
  const { admin, projectId } = await shareProject(server);

  expect((await admin.request("POST", "/share-links", { projectId, password })).status).toBe(
    expectedStatus,
  );
});

test("a locked link's page is the same for every project", async () => {
  const [first, second] = [
    await shareProject(server, PASSWORD),
    await shareProject(server, PASSWORD),
  ];

  const { body } = await first.visitor.get();

  expect(body).toBe((await second.visitor.get()).body);
  expect(body).not.toContain("Secret launch");
});

test("the right password opens the page and its images", async () => {
  const { visitor, imagePath } = await shareProject(server, PASSWORD);

  await visitor.unlock(PASSWORD);

  expect((await visitor.get()).body).toContain("<title>Secret launch</title>");
  expect((await visitor.get(imagePath)).status).toBe(200);
});

test("an accent matches however the keyboard encodes it", async () => {
  const { visitor } = await shareProject(server, "caf\u00e9");

  expect((await visitor.unlock("cafe\u0301")).status).toBe(200);
});

test("one link's cookie does not open another link with the same password", async () => {
  const { admin, projectId, visitor } = await shareProject(server, PASSWORD);
  const otherLink = await createShareLink(admin, projectId, PASSWORD);
  await visitor.unlock(PASSWORD);

  const response = await createVisitor(server.url, otherLink.token).get("/prototype", {
    Cookie: visitor.getCookie(),
  });

  expect(response.status).toBe(403);
});

test("changing the password ends access at once", async () => {
  const { admin, link, visitor, imagePath } = await shareProject(server, PASSWORD);
  await visitor.unlock(PASSWORD);

  await admin.request("PATCH", `/share-links/${link.id}`, { password: "another one" });

  expect((await visitor.get(imagePath)).status).toBe(403);
});

test("removing the password opens the link", async () => {
  const { admin, link, visitor, imagePath } = await shareProject(server, PASSWORD);

  await admin.request("PATCH", `/share-links/${link.id}`, { password: null });

  expect((await visitor.get(imagePath)).status).toBe(200);
});

test("the fifth wrong password answers 429 with 60 s to wait", async () => {
  const { visitor } = await shareProject(server, PASSWORD);
  expect(await tryWrongPasswords(visitor, 4)).toEqual([403, 403, 403, 403]);

  const { status, body } = await visitor.unlock("wrong");

  expect([status, body.retryAfter]).toEqual([429, 60]);
});

test("a lockout refuses even the right password until it has passed", async () => {
  const { visitor } = await shareProject(server, PASSWORD);
  await tryWrongPasswords(visitor, 5);

  server.clock.advance(45_000);
  expect((await visitor.unlock(PASSWORD)).status).toBe(429);
  server.clock.advance(15_000);

  expect((await visitor.unlock(PASSWORD)).status).toBe(200);
});

test("a reloaded page still shows the lockout", async () => {
  const { visitor } = await shareProject(server, PASSWORD);

  await tryWrongPasswords(visitor, 5);

  expect((await visitor.get()).body).toMatch(/{"status":"locked","retryAfter":[1-6]\d}/);
});

test("a lockout is followed by five new attempts", async () => {
  const { visitor } = await shareProject(server, PASSWORD);
  await tryWrongPasswords(visitor, 5);

  server.clock.advance(60_000);

  expect(await tryWrongPasswords(visitor, 5)).toEqual([403, 403, 403, 403, 429]);
});

test("the right password resets the count", async () => {
  const { link, visitor } = await shareProject(server, PASSWORD);
  await tryWrongPasswords(visitor, 4);

  await createVisitor(server.url, link.token).unlock(PASSWORD);

  expect(await tryWrongPasswords(visitor, 4)).toEqual([403, 403, 403, 403]);
});

test("of 100 parallel wrong passwords on two servers, five are checked and nobody else is locked out", async () => {
  const secondServer = await startTestServer({
    clock: server.clock,
    database: connectDatabase(server.databaseUrl, server.context.logger),
  });
  onTestFinished(() => secondServer.close());
  const { link, visitor: admittedVisitor, imagePath } = await shareProject(server, PASSWORD);
  await admittedVisitor.unlock(PASSWORD);
  vi.mocked(verify).mockClear();

  const responses = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      createVisitor((index % 2 ? server : secondServer).url, link.token).unlock(`wrong ${index}`),
    ),
  );

  const checkedPasswords = vi.mocked(verify).mock.calls.map(([, password]) => password.trim());
  expect(new Set(checkedPasswords).size).toBe(5);
  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(4).fill(403),
    ...Array(96).fill(429),
  ]);
  expect((await admittedVisitor.get(imagePath)).status).toBe(200);
  expect((await createVisitor(server.url, link.token, "192.0.2.2").unlock(PASSWORD)).status).toBe(
    200,
  );
});

test("attempts are purged after a day", async () => {
  await tryWrongPasswords((await shareProject(server, PASSWORD)).visitor, 1);
  server.clock.advance(25 * 60 * 60 * 1000);
  await tryWrongPasswords((await shareProject(server, PASSWORD)).visitor, 1);

  await purgeOldAttempts(server.context);

  expect(await server.context.database.$count(passwordAttempts)).toBe(1);
});

test.each(["secret", "secret ", " secret"])(
  "a password saved with a space opens as %j",
  async (typedPassword) => {
    const { visitor } = await shareProject(server, "secret ");
    expect((await visitor.unlock(typedPassword)).status).toBe(200);
  },
);

test("four spaces are no password", async () => {
  const { link: error } = await shareProject(server, "    ");
  expect(error.message).toBe("Use 4 to 64 characters");
});

test("a deleted project's link does not ask for its password", async () => {
  const { admin, projectId, visitor } = await shareProject(server, PASSWORD);
  await admin.request("DELETE", `/projects/${projectId}`);
  expect((await visitor.get()).status).toBe(410);
});
