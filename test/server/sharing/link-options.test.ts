import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { sendEdits } from "../../support/content";
import { buildCreate, buildHotspot } from "../../support/edits";
import { addScreen } from "../../support/images";
import { useTestServer } from "../../support/use-test-server";
import { createVisitor, PASSWORD, shareProject } from "./visitor";

const HOUR_MS = 3_600_000;

const server = await useTestServer();

/** Home is in no section, and Basket, which links to it, is in Checkout. */
async function createFixture(password?: string) {
  const shared = await shareProject(server, password);
  const { admin, projectId, link, screen: home } = shared;
  const section = buildCreate("section", { projectId, name: "Checkout" });
  await sendEdits(admin, projectId, [section]);
  const image = { width: 39, height: 84, color: "#fde68a" };
  const basket = await addScreen(admin, projectId, {
    name: "Basket",
    sectionId: section.id,
    image,
  });
  await sendEdits(admin, projectId, [buildHotspot(basket.id, { targetId: home.id })]);
  return {
    ...shared,
    basket,
    sectionId: section.id,
    updateLink: (options) => admin.request("PATCH", `/share-links/${link.id}`, options),
    fetchPrototype: async () => (await shared.visitor.get("/prototype")).body.prototype,
  };
}

describe("a link limited to a section", () => {
  test("serves no name, id or image of another screen", async () => {
    const { admin, projectId, sectionId, screen, imagePath } = await createFixture();
    const { body: link } = await admin.request("POST", "/share-links", {
      projectId,
      sectionIds: [sectionId],
    });
    const visitor = createVisitor(server.url, link.token);
    const texts = [await visitor.get(`?screen=${screen.id}`), await visitor.get("/prototype")].map(
      ({ bytes }) => String(bytes),
    );
    for (const text of texts) {
      expect(text).toContain("Basket");
      expect(text).not.toMatch(new RegExp(`"Home"|${screen.id}|${screen.imageKey}`));
    }
    expect((await visitor.get(imagePath)).status).toBe(404);
  });

  test("serves nothing once that section is deleted", async () => {
    const { admin, sectionId, updateLink, fetchPrototype } = await createFixture();
    await updateLink({ sectionIds: [sectionId] });
    await admin.request("DELETE", `/sections/${sectionId}`);
    expect((await fetchPrototype()).screens).toEqual([]);
  });

  test("refuses a start screen outside it", async () => {
    const { screen, sectionId, updateLink } = await createFixture();
    await updateLink({ sectionIds: [sectionId] });
    expect((await updateLink({ startScreenId: screen.id })).body.field).toBe("startScreenId");
  });
});

test("a link starts on its own start screen", async () => {
  const { basket, updateLink, fetchPrototype } = await createFixture();
  await updateLink({ startScreenId: basket.id });
  expect((await fetchPrototype()).startScreenId).toBe(basket.id);
});

describe("a link held at a version", () => {
  async function holdLink() {
    const fixture = await createFixture();
    const { admin, projectId } = fixture;
    const versionId = randomUUID();
    await admin.request("POST", "/versions", { id: versionId, projectId, name: "Round 1" });
    await fixture.updateLink({ versionId });
    return { ...fixture, versionId };
  }

  test("keeps a screen that was deleted since", async () => {
    const { admin, screen, visitor, imagePath, fetchPrototype } = await holdLink();
    await admin.request("DELETE", `/screens/${screen.id}`);
    expect((await fetchPrototype()).screens.map(({ name }) => name)).toEqual(["Basket", "Home"]);
    expect((await visitor.get(imagePath)).status).toBe(200);
  });

  test("prevents the version's deletion", async () => {
    const { admin, versionId } = await holdLink();
    expect((await admin.request("DELETE", `/versions/${versionId}`)).body.message).toBe(
      "A share link is held at this version. Change or revoke the link first.",
    );
  });
});

test("a link and its images end at its expiry", async () => {
  const { visitor, imagePath, updateLink } = await createFixture();
  await updateLink({ expiresAt: new Date(server.clock.now() + HOUR_MS).toISOString() });
  expect((await visitor.get()).status).toBe(200);
  server.clock.advance(HOUR_MS);
  const responses = await Promise.all(
    ["", "/prototype", imagePath].map((path) => visitor.get(path)),
  );
  expect(responses.map(({ status }) => status)).toEqual([410, 410, 410]);
});

test("an expiry with an offset is stored in UTC", async () => {
  const { body } = await (
    await createFixture()
  ).updateLink({ expiresAt: "2099-01-01T12:00:00+02:00" });
  expect(body.expiresAt).toBe("2099-01-01T10:00:00.000Z");
});

test("changing one option keeps the password", async () => {
  const { body } = await (await createFixture(PASSWORD)).updateLink({ name: "Client" });
  expect(body).toMatchObject({ name: "Client", hasPassword: true, creatorName: "Test Admin" });
});

const sharedFixture = await createFixture();

test.each([
  ["sectionIds", []],
  ["sectionIds", [randomUUID()]],
  ["versionId", randomUUID()],
  ["expiresAt", "2020-01-01T00:00:00Z"],
  ["expiresAt", "tomorrow"],
])("an invalid %s is refused (%#)", async (field, value) => {
  const { status, body } = await sharedFixture.updateLink({ [field]: value });
  expect([status, body.field]).toEqual([422, field]);
});
