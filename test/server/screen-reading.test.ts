import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { RESTORE_WINDOW_MS } from "@taptrail/core/edits/apply-edits";
import { listLinkSuggestionsRoute } from "@taptrail/protocol/routes/screen-reading";
import { createLogger } from "@taptrail/server/logger";
import { purgeTombstones } from "@taptrail/server/retention/purge-tombstones";
import { enqueueUnreadScreens } from "@taptrail/server/screen-reading/job-handlers";
import { createScreenReader } from "@taptrail/server/screen-reading/screen-reader";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createAdmin } from "../support/accounts";
import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildHotspot, buildUpdate } from "../support/edits";
import { addScreen, uploadImage } from "../support/images";
import { BUTTON, READABLE_TITLES, renderReadableScreen } from "../support/readable-screens";
import { startTestServer } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const POLL_OPTIONS = { timeout: 90_000, interval: 250 };
const BUTTON_RECT = { x: BUTTON.x / 390, y: BUTTON.y / 844, w: BUTTON.w / 390, h: BUTTON.h / 844 };

vi.setConfig({ testTimeout: POLL_OPTIONS.timeout });
const screenReader = createScreenReader(createLogger("error"));
const server = await useTestServer({ screenReader });
const admin = await createAdmin(server);

function waitForSuggestions(projectId, member = admin) {
  return vi.waitFor(async () => {
    const page = await member.backend.call(listLinkSuggestionsRoute, { params: { id: projectId } });
    expect(page.pendingCount).toBe(0);
    return page.items;
  }, POLL_OPTIONS);
}

async function fetchLabels(projectId, member = admin) {
  return (await fetchProject(member, projectId)).hotspots.map(({ label }) => label);
}

/** A project with the basket screen and a hotspot on its button. */
async function createBasketProject(member = admin) {
  const projectId = await createProject(member);
  const screen = await addScreen(member, projectId, {
    image: await renderReadableScreen("Basket"),
  });
  const hotspot = buildHotspot(screen.id, { ...BUTTON_RECT, targetType: "back" });
  await sendEdits(member, projectId, [hotspot]);
  return { projectId, screen, hotspotId: hotspot.id };
}

async function createLabeledProject(member = admin) {
  const project = await createBasketProject(member);
  await expect
    .poll(() => fetchLabels(project.projectId, member), POLL_OPTIONS)
    .toEqual(["Check out"]);
  return project;
}

describe("screens from files with no real name", async () => {
  const projectId = await createProject(admin);
  for (const [index, title] of READABLE_TITLES.entries()) {
    const name = `IMG_204${index}`;
    await addScreen(admin, projectId, {
      name,
      sourceName: `${name}.png`,
      image: await renderReadableScreen(title),
    });
  }
  const suggestions = await waitForSuggestions(projectId);
  const fetchScreens = async () =>
    (await fetchProject(admin, projectId)).screens.sort(
      (first, second) => first.order - second.order,
    );

  test("are named after their titles", async () => {
    await expect
      .poll(async () => (await fetchScreens()).map(({ name }) => name), POLL_OPTIONS)
      .toEqual(READABLE_TITLES);
  });

  test("get suggestions for their tabs, button and back arrow", async () => {
    const titlesById = new Map(
      (await fetchScreens()).map(({ id }, index) => [id, READABLE_TITLES[index]]),
    );
    const links = suggestions.map(
      ({ screenId, targetType, targetId }) =>
        `${titlesById.get(screenId)} > ${titlesById.get(targetId) ?? targetType}`,
    );
    expect(links.sort()).toEqual([
      "Account > Basket",
      "Account > Recipes",
      "Basket > Account",
      "Basket > Checkout",
      "Basket > Recipes",
      "Checkout > back",
      "Recipes > Account",
      "Recipes > Basket",
    ]);
  });

  test("get no hotspot from the reading alone", async () => {
    expect(await fetchLabels(projectId)).toEqual([]);
  });
});

describe("a hotspot's label", () => {
  test("follows a move in the same commit", async () => {
    const { projectId, hotspotId } = await createLabeledProject();
    const change = await sendEdits(admin, projectId, [
      buildUpdate("hotspot", hotspotId, { ...BUTTON_RECT, y: 0.32 }),
    ]);
    expect(change.rows.hotspot[0].label).toBe("Three lemons");
  });

  test("is read again from a replacement image once the hotspot is kept", async () => {
    const { projectId, screen, hotspotId } = await createLabeledProject();
    const image = await uploadImage(admin, await renderReadableScreen("Checkout"));
    await sendEdits(admin, projectId, [buildUpdate("screen", screen.id, image)]);
    await expect
      .poll(async () => (await fetchProject(admin, projectId)).hotspots, POLL_OPTIONS)
      .toMatchObject([{ needsCheck: true, label: "Check out" }]);

    await sendEdits(admin, projectId, [buildUpdate("hotspot", hotspotId, { needsCheck: false })]);

    await expect.poll(() => fetchLabels(projectId), POLL_OPTIONS).toEqual(["Continue"]);
  });
});

test("no screen is pending while reading is off", async () => {
  const serverWithoutReader = await startTestServer();
  onTestFinished(serverWithoutReader.close);
  const owner = await createAdmin(serverWithoutReader);
  const { projectId } = await createBasketProject(owner);

  const { body } = await owner.request("GET", `/projects/${projectId}/link-suggestions`);

  expect(body).toEqual({ items: [], nextCursor: null, pendingCount: 0 });
});

describe("a screen that was stored before reading existed", async () => {
  const owner = await createAdmin(server);
  server.context.screenReader = undefined;
  const { projectId } = await createBasketProject(owner);
  const testId = randomUUID();
  await owner.request("POST", "/tests", {
    id: testId,
    projectId,
    title: "Buy",
    task: "Buy lemons",
  });
  const { linkToken } = (await owner.request("POST", `/tests/${testId}/publish`)).body;
  const { updatedAt } = (await fetchProject(owner, projectId)).project;
  server.context.screenReader = screenReader;
  await enqueueUnreadScreens(server.context);
  await vi.waitFor(
    async () => expect(await fetchLabels(projectId, owner)).toEqual(["Check out"]),
    POLL_OPTIONS,
  );

  test("keeps its project's last-edited time", async () => {
    expect((await fetchProject(owner, projectId)).project.updatedAt).toBe(updatedAt);
  });

  test("has its labels in a test that was published earlier", async () => {
    expect(await (await fetch(`${server.url}/t/${linkToken}`)).text()).toContain(
      '"label":"Check out"',
    );
  });
});

test("a purged screen leaves no recognised text in the database", async () => {
  const projectId = await createProject(admin);
  const image = await renderReadableScreen("Basket", { button: "Order quinces" });
  const screen = await addScreen(admin, projectId, { image });
  await sendEdits(admin, projectId, [buildHotspot(screen.id, BUTTON_RECT)]);
  await expect.poll(() => fetchLabels(projectId), POLL_OPTIONS).toEqual(["Order quinces"]);

  await admin.request("DELETE", `/screens/${screen.id}`);
  server.clock.advance(RESTORE_WINDOW_MS + 1000);
  await purgeTombstones(server.context);

  const { stdout } = await promisify(execFile)("pg_dump", ["--data-only", server.databaseUrl], {
    maxBuffer: Infinity,
  });
  expect(stdout.split("\n").filter((line) => line.includes("quinces"))).toEqual([]);
});
