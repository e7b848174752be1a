import { describeActivity, joinSentence } from "@taptrail/core/activity/sentence";
import { listActivityRoute } from "@taptrail/protocol/routes/activity";
import { describe, expect, test } from "vitest";
import { createAdmin, createMember, createUser } from "../../support/accounts";
import { createProject, sendEdits } from "../../support/content";
import { buildCreate, buildHotspot, buildScreen, buildUpdate } from "../../support/edits";
import { inviteMember } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();

function fetchPage(member, cursor = undefined) {
  return member.backend.call(listActivityRoute, {
    params: { id: member.orgId },
    query: { cursor },
  });
}

/** The newest `count` lines of the feed, as a user reads them. */
async function readLines(member, count = 1) {
  const sentences = (await fetchPage(member)).items.slice(0, count).map(describeActivity);
  return sentences.map(({ parts, note }) =>
    [joinSentence(parts), note].filter(Boolean).join(" | "),
  );
}

async function createFixture() {
  const admin = await createAdmin(server, "Studio");
  const projectId = await createProject(admin, "Shop");
  const [home, cart] = ["Home", "Cart"].map((name) => buildScreen(projectId, { name }));
  const applyEdits = (...edits) => sendEdits(admin, projectId, edits);
  await applyEdits(home);
  await applyEdits(cart);
  return { admin, projectId, home, cart, applyEdits };
}

describe("a burst", () => {
  test("of added screens is one line, above older events", async () => {
    const { admin } = await createFixture();
    expect(await readLines(admin, 9)).toEqual([
      "Test Admin added 2 screens to Shop",
      "Test Admin created the project Shop",
      "Test Admin created the organisation Studio",
    ]);
  });

  test("of edits to one screen is one line", async () => {
    const { admin, home, applyEdits } = await createFixture();
    await applyEdits(buildHotspot(home.id));
    await applyEdits(buildUpdate("screen", home.id, { name: "Start" }));
    await applyEdits(buildUpdate("screen", home.id, { headerPx: 80, footerPx: 60 }));
    await applyEdits(buildUpdate("screen", home.id, { name: "Welcome" }));

    expect(await readLines(admin, 2)).toEqual([
      "Test Admin edited the screen Welcome in Shop | Renamed from “Home” · Changed the hotspots, header and footer",
      "Test Admin added 2 screens to Shop",
    ]);
  });

  test("ends after 10 idle minutes", async () => {
    const { admin, home, applyEdits } = await createFixture();
    await applyEdits(buildUpdate("screen", home.id, { name: "Start" }));
    server.clock.advance(10 * 60_000);
    await applyEdits(buildUpdate("screen", home.id, { name: "Welcome" }));

    expect(await readLines(admin, 2)).toEqual([
      "Test Admin renamed the screen Start to Welcome in Shop",
      "Test Admin renamed the screen Home to Start in Shop",
    ]);
  });

  test("ends at another person's edit of the same screen", async () => {
    const { admin, projectId, home, applyEdits } = await createFixture();
    const editor = await createMember(server, admin.orgId, "editor");
    await applyEdits(buildUpdate("screen", home.id, { name: "Start" }));
    await sendEdits(editor, projectId, [buildUpdate("screen", home.id, { name: "Landing" })]);
    await applyEdits(buildUpdate("screen", home.id, { name: "Hello" }));
    await applyEdits(buildUpdate("screen", home.id, { name: "Welcome" }));

    expect(await readLines(admin, 3)).toEqual([
      "Test Admin renamed the screen Landing to Welcome in Shop",
      "Test editor renamed the screen Start to Landing in Shop",
      "Test Admin renamed the screen Home to Start in Shop",
    ]);
  });

  test("ends at another person's edit of several screens", async () => {
    const { admin, projectId, home, cart, applyEdits } = await createFixture();
    await applyEdits(buildUpdate("screen", home.id, { name: "Start" }));
    await sendEdits(await createMember(server, admin.orgId, "editor"), projectId, [
      buildUpdate("screen", cart.id, { name: "Basket" }),
      buildUpdate("screen", home.id, { name: "Landing" }),
    ]);
    await applyEdits(buildUpdate("screen", home.id, { name: "Welcome" }));

    expect(await readLines(admin)).toEqual([
      "Test Admin renamed the screen Landing to Welcome in Shop",
    ]);
  });

  test("outlasts another person's edit of another screen", async () => {
    const { admin, projectId, home, cart, applyEdits } = await createFixture();
    await applyEdits(buildUpdate("screen", home.id, { name: "Start" }));
    await sendEdits(await createMember(server, admin.orgId, "editor"), projectId, [
      buildHotspot(cart.id),
    ]);
    await applyEdits(buildUpdate("screen", home.id, { name: "Welcome" }));

    expect(await readLines(admin)).toEqual([
      "Test Admin renamed the screen Home to Welcome in Shop",
    ]);
  });

  test("does not merge two people's edits", async () => {
    const { admin, projectId, home, applyEdits } = await createFixture();
    await applyEdits(buildHotspot(home.id));
    await sendEdits(await createMember(server, admin.orgId, "editor"), projectId, [
      buildHotspot(home.id),
    ]);

    expect(await readLines(admin, 2)).toEqual([
      "Test editor edited the screen Home in Shop | Changed the hotspots",
      "Test Admin edited the screen Home in Shop | Changed the hotspots",
    ]);
  });
});

test.each([
  ["section", { name: "Checkout" }, "added the section Checkout to Shop"],
  ["test", { title: "Buy", task: "Buy it" }, "created the test Buy in Shop"],
  ["endpoint", { method: "GET", path: "/cart" }, "added the endpoint GET /cart to Shop"],
  ["environment", { name: "Staging" }, "created the environment Staging in Shop"],
])("a new %s is named", async (entity, fields, expectedText) => {
  const { admin, projectId, applyEdits } = await createFixture();
  await applyEdits(buildCreate(entity, { projectId, ...fields }));
  expect(await readLines(admin)).toEqual([`Test Admin ${expectedText}`]);
});

describe("a conflict", () => {
  test("says which name was overwritten", async () => {
    const { admin, home, applyEdits } = await createFixture();
    const editor = await createMember(server, admin.orgId, "editor");
    await applyEdits(buildUpdate("screen", home.id, { name: "Start" }));

    await editor.request("PATCH", `/screens/${home.id}`, { version: 2, name: "Landing" });

    expect(await readLines(admin)).toEqual([
      "Test editor overwrote another change to the name of the screen Landing in Shop | “Start” was replaced by “Landing”",
    ]);
  });

  test("names a hotspot's overwritten target", async () => {
    const { admin, home, cart, applyEdits } = await createFixture();
    const editor = await createMember(server, admin.orgId, "editor");
    const hotspot = buildHotspot(home.id);
    const { version } = await applyEdits(hotspot);
    await applyEdits(
      buildUpdate("hotspot", hotspot.id, { targetType: "screen", targetId: cart.id }),
    );

    await editor.request("PATCH", `/hotspots/${hotspot.id}`, { version, targetType: "back" });

    expect(await readLines(admin)).toEqual([
      "Test editor overwrote another change to the target of a hotspot on the screen Home in Shop | “Cart” was replaced by “Back”",
    ]);
  });
});

test("a deleted screen is marked unavailable, in a project that is still available", async () => {
  const { admin, home, applyEdits } = await createFixture();
  await applyEdits({ op: "delete", entity: "screen", id: home.id });

  expect((await fetchPage(admin)).items.slice(0, 2)).toMatchObject([
    { verb: "deleted", isObjectAvailable: false, project: { isAvailable: true } },
    { verb: "created", isObjectAvailable: true },
  ]);
});

test("a membership's events name the member", async () => {
  const [admin, guest] = [await createAdmin(server), await createUser(server, "Guest")];
  const path = `/memberships/${(await inviteMember(admin, guest.user.email)).id}`;
  await guest.request("POST", `${path}/accept`);
  await admin.request("PATCH", path, { role: "viewer" });
  await admin.request("DELETE", path);

  expect(await readLines(admin, 4)).toEqual([
    "Test Admin removed Guest from the organisation",
    "Test Admin made Guest a viewer",
    "Guest joined as an editor",
    "Test Admin invited Guest as an editor",
  ]);
});

test("a declined invitation reads as declined, without the person's name", async () => {
  const [admin, guest] = [await createAdmin(server), await createUser(server, "Guest")];
  const { id } = await inviteMember(admin, guest.user.email);
  await guest.request("DELETE", `/memberships/${id}`);

  expect(await readLines(admin)).toEqual(["Someone declined an invitation to join as an editor"]);
});

test("paging neither repeats nor skips an event while new ones arrive", async () => {
  const { admin, projectId, applyEdits } = await createFixture();
  const names = Array.from({ length: 60 }, (_, index) => `Section ${index}`);
  for (const name of names) await applyEdits(buildCreate("section", { projectId, name }));

  const firstPage = await fetchPage(admin);
  await applyEdits(buildCreate("section", { projectId, name: "Late" }));
  const secondPage = await fetchPage(admin, firstPage.nextCursor);

  const listedNames = [...firstPage.items, ...secondPage.items].map((event) => event.objectName);
  expect(listedNames).toEqual([...names.reverse(), "Cart", "Shop", "Studio"]);
  expect(secondPage.nextCursor).toBeNull();
});

test("a malformed cursor answers 422", async () => {
  await expect(fetchPage(await createAdmin(server), "yesterday")).rejects.toMatchObject({
    status: 422,
  });
});
