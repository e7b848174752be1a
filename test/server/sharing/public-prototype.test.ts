import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { runTransaction } from "@taptrail/server/database/connection";
import { purgeTombstones } from "@taptrail/server/retention/purge-tombstones";
import { expect, test } from "vitest";
import { sendEdits } from "../../support/content";
import { buildCreate, buildHotspot, buildScreen, buildUpdate } from "../../support/edits";
import { createShareLink } from "../../support/play-project";
import { useTestServer } from "../../support/use-test-server";
import { createVisitor, PASSWORD, shareProject } from "./visitor";

const server = await useTestServer();

/** Returns the list that collects the events after the two that open a stream. */
async function followLaterEvents(visitor) {
  const events = await visitor.followEvents();
  await expect.poll(() => events.length).toBe(2);
  events.length = 0;
  return events;
}

function publishTopic(link, topic: string) {
  server.context.eventBus.publish({ type: "link.changed", linkId: link.id, topic });
}

test("an edit that visitors cannot see leaves the prototype's version alone", async () => {
  const { admin, projectId, visitor } = await shareProject(server);
  const { version } = (await visitor.get("/prototype")).body;

  await sendEdits(admin, projectId, [
    buildCreate("endpoint", { projectId, method: "GET", path: "/orders" }),
  ]);

  expect((await visitor.get(`/prototype?knownVersion=${version}`)).status).toBe(204);
});

test("a visitor's requests read no API docs from the database", async () => {
  const { visitor, imagePath } = await shareProject(server);

  const responses = await runTransaction(server.context.database, async (transaction) => {
    await transaction.$client.query("lock table endpoints, pins, environments");
    return Promise.all(["", "/prototype", imagePath].map((path) => visitor.get(path)));
  });

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["deflate", null],
  ["identity", null],
])("Accept-Encoding: %s gets the encoding %s", async (acceptedEncodings, expectedEncoding) => {
  const { visitor } = await shareProject(server);

  const { headers, body } = await visitor.get("/prototype", {
    "Accept-Encoding": acceptedEncodings,
  });

  expect([headers.get("Content-Encoding"), body.prototype.name]).toEqual([
    expectedEncoding,
    "Secret launch",
  ]);
});

test("a stream opens with the prototype's version", async () => {
  const { visitor } = await shareProject(server);
  const { version } = (await visitor.get("/prototype")).body;

  const events = await visitor.followEvents();

  await expect.poll(() => events).toEqual([{ type: "ready" }, { type: "prototype", version }]);
});

test("a visible edit is announced to an open page", async () => {
  const { admin, projectId, screen, visitor } = await shareProject(server);
  const events = await followLaterEvents(visitor);

  await sendEdits(admin, projectId, [buildUpdate("screen", screen.id, { name: "Start" })]);

  const { version } = (await visitor.get("/prototype")).body;
  await expect.poll(() => events).toEqual([{ type: "prototype", version }]);
});

test("a new password ends the streams that the old one opened", async () => {
  const { admin, link, visitor } = await shareProject(server, PASSWORD);
  await visitor.unlock(PASSWORD);
  const events = await followLaterEvents(visitor);

  await admin.request("PATCH", `/share-links/${link.id}`, { password: "another password" });

  await expect.poll(() => events).toEqual([{ type: "ended", code: "forbidden" }]);
});

test("a revoke whose bus message is lost still ends the stream", async () => {
  const { link, visitor } = await shareProject(server);
  const events = await followLaterEvents(visitor);

  await server.context.database.$client.query(
    "update share_links set revoked = true where id = $1",
    [link.id],
  );

  await expect.poll(() => events).toEqual([{ type: "ended", code: "gone" }]);
});

test("a topic reaches only the pages of its own link", async () => {
  const { admin, projectId, link, visitor } = await shareProject(server);
  const otherLink = await createShareLink(admin, projectId);
  const events = await followLaterEvents(visitor);
  const otherEvents = await followLaterEvents(createVisitor(server.url, otherLink.token));

  publishTopic(link, "first");
  publishTopic(otherLink, "second");

  await expect
    .poll(() => [events, otherEvents])
    .toEqual([
      [{ type: "invalidated", topic: "first" }],
      [{ type: "invalidated", topic: "second" }],
    ]);
});

test("a purged screen's hotspots do not return with a new screen of the same id", async () => {
  const { admin, projectId, screen, visitor } = await shareProject(server);
  const purgedScreen = buildScreen(projectId);
  await sendEdits(admin, projectId, [
    purgedScreen,
    buildHotspot(purgedScreen.id, { targetId: screen.id }),
  ]);
  await visitor.get("/prototype");
  await admin.request("DELETE", `/screens/${purgedScreen.id}`);
  server.clock.advance(RESTORE_WINDOW_MS + 1000);
  await purgeTombstones(server.context);

  await sendEdits(admin, projectId, [purgedScreen]);

  const { screens } = (await visitor.get("/prototype")).body.prototype;
  expect(screens.map(({ hotspots }) => hotspots)).toEqual([[], []]);
});
