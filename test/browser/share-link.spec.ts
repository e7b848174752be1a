import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildUpdate } from "../support/edits";
import { addScreen } from "../support/images";
import { createPlayProject, createShareLink } from "../support/play-project";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { defineLivePlayScenarios } from "./support/live-play-scenarios";
import { openShareLink } from "./support/open-players";
import { createPlayTest, definePlayScenarios } from "./support/play-scenarios";
import { buildLinkedScreens, ON_BUTTON } from "./support/play-screens";

const PASSWORD = "open sesame";

async function openLockedLink(page, admin) {
  const { projectId } = await createPlayProject(admin, buildLinkedScreens());
  await openShareLink({ page, admin, projectId }, PASSWORD);
}

async function enterPassword(page, password: string) {
  await page.getByLabel("Password").fill(password);
  await Promise.all([
    page.waitForResponse("**/unlock"),
    page.getByRole("button", { name: "Open prototype" }).click(),
  ]);
}

const test = createPlayTest(openShareLink);

test.describe("a share link", () => {
  definePlayScenarios(openShareLink);
  defineLivePlayScenarios(test);
});

test("five wrong passwords lock a visitor out for 60 s, and nobody else @journey", async ({
  page,
  browser,
  admin,
  server,
  surface,
}) => {
  await page.clock.install();
  await openLockedLink(page, admin);
  await page.clock.pauseAt(Date.now() + 10_000);
  for (let attempt = 1; attempt < 5; attempt++) {
    await enterPassword(page, `wrong ${attempt}`);
    await expect(page.getByRole("alert")).toHaveText("That password isn't right. Try again.");
  }

  await enterPassword(page, "wrong 5");
  await expect(page.getByRole("timer")).toHaveText("Try again in 60 s.");
  await expect(page.getByLabel("Password")).toBeDisabled();

  const otherPage = await browser.newPage({ extraHTTPHeaders: { "X-Forwarded-For": "192.0.2.7" } });
  await otherPage.goto(page.url());
  await enterPassword(otherPage, PASSWORD);
  await expect(otherPage.getByRole("group", { name: "Red" })).toBeVisible();
  await otherPage.close();

  await page.clock.runFor(59_000);
  await expect(page.getByRole("timer")).toHaveText("Try again in 1 s.");
  server.clock.advance(60_000);
  await page.clock.resume();
  await enterPassword(page, PASSWORD);
  await surface.expectScreen("Red");
});

test("revoking a link closes a page that is open @touch", async ({ page, admin, play }) => {
  const { projectId } = await play(buildLinkedScreens());
  const [link] = (await admin.request("GET", `/projects/${projectId}/share-links`)).body.items;

  await admin.request("DELETE", `/share-links/${link.id}`);

  await expect(page.getByRole("heading")).toHaveText("This link is no longer active");
});

test("revoking a link closes a page whose requests hang @touch", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, buildLinkedScreens());
  const link = await createShareLink(admin, projectId);
  await page.route("**/prototype?*", () => {});
  await page.route("**/events", () => {}, { times: 1 });
  await Promise.all([page.waitForRequest("**/events"), page.goto(link.url)]);

  await admin.request("DELETE", `/share-links/${link.id}`);

  await expect(page.getByRole("heading")).toHaveText("This link is no longer active");
});

test("edits reach a page behind a proxy that buffers events @mouse", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, buildLinkedScreens());
  await page.route("**/events", () => {});
  await Promise.all([
    page.waitForResponse("**/prototype?*"),
    openShareLink({ page, admin, projectId }),
  ]);

  await sendEdits(admin, projectId, [buildUpdate("project", projectId, { name: "Renamed" })]);

  await expect(page.getByRole("heading")).toHaveText("Renamed");
});

test("an unknown link says so @touch", async ({ page, server }) => {
  await page.goto(`${server.url}/s/no-such-token`);

  await expect(page.getByRole("heading")).toHaveText("This link doesn't exist");
});

test("an empty link starts to play when it gains a screen @touch", async ({
  page,
  admin,
  surface,
}) => {
  const projectId = await createProject(admin);
  await openShareLink({ page, admin, projectId });
  await expect(page.getByRole("heading")).toHaveText("No screens yet");

  await addScreen(admin, projectId, { name: "Home" });

  await surface.expectScreen("Home");
});

test("the screen list opens a screen, and Restart returns to the start @mouse", async ({
  page,
  play,
  surface,
}) => {
  await play({ ...buildLinkedScreens(), Orphan: {} });

  await page.getByRole("button", { name: "Screens" }).click();
  await page.getByRole("navigation").getByRole("button", { name: "Orphan" }).click();
  await surface.expectScreen("Orphan");
  await page.getByRole("button", { name: "Restart" }).click();

  await surface.expectScreen("Red");
});

test("the browser's Back leaves at once after a Back hotspot has emptied the stack @touch", async ({
  page,
  play,
  surface,
}) => {
  await play(buildLinkedScreens());
  for (const name of ["Blue", "Red"]) {
    await surface.tap(ON_BUTTON);
    await surface.expectScreen(name);
  }

  await page.evaluate(() => history.back());

  await expect(page).toHaveURL("about:blank");
});

test("markup in names stays text @mouse", async ({ page, play }) => {
  const name = `</script></title><b>"Bold" & 'co'</b>`;

  await play({ [name]: {} }, name);

  await expect(page.getByRole("heading")).toHaveText(name);
  await expect(page).toHaveTitle(name);
  await expect(page.locator("b")).toHaveCount(0);
});

test("a screen that fails to load says so, and loads when it can @touch", async ({
  page,
  play,
  surface,
}) => {
  await page.route("**/media/**", (route) => route.abort());
  await play(buildLinkedScreens());
  await expect(page.getByText("Couldn't load this screen")).toBeVisible();

  await page.unrouteAll();

  await expect.poll(() => surface.readColors(ON_BUTTON)).toEqual(["red"]);
});

test("a tap that waits for its image cancels the preload of another @touch", async ({
  page,
  admin,
}) => {
  const { projectId } = await createPlayProject(admin, {
    Start: {
      hotspots: [
        { to: "Skipped", y: 0.1 },
        { to: "Chosen", y: 0.5 },
      ],
    },
    Skipped: {},
    Chosen: {},
  });
  const [, skipped, chosen] = (await fetchProject(admin, projectId)).screens;
  for (const { imageKey } of [skipped, chosen]) await page.route(`**/${imageKey}/*`, () => {});
  const preloadRequest = page.waitForRequest(`**/${skipped.imageKey}/*`);
  await openShareLink({ page, admin, projectId });
  const preload = await preloadRequest;

  await page.getByRole("button", { name: /Chosen/ }).tap();

  await expect.poll(() => preload.failure()?.errorText).toBe("net::ERR_ABORTED");
});

test("preloading resumes after a tap has waited for its image @touch", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, {
    Start: { hotspots: [{ to: "Slow" }] },
    Slow: { hotspots: [{ to: "Next" }] },
    Next: {},
  });
  const [, slow, next] = (await fetchProject(admin, projectId)).screens;
  const heldRoutes = [];
  await page.route(`**/${slow.imageKey}/*`, (route) => heldRoutes.push(route));
  await openShareLink({ page, admin, projectId });
  await expect.poll(() => heldRoutes.length).toBe(1);
  await page.getByRole("button", { name: /Slow/ }).tap();
  await expect(page.getByRole("progressbar")).toHaveCSS("opacity", "1");
  const nextResponse = page.waitForResponse(`**/${next.imageKey}/*`);

  await Promise.all(heldRoutes.map((route) => route.continue()));

  expect((await nextResponse).status()).toBe(200);
});

test("the password page and the player have no serious accessibility violation @mouse", async ({
  page,
  admin,
  surface,
}) => {
  await openLockedLink(page, admin);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await enterPassword(page, PASSWORD);
  await surface.expectScreen("Red");
  await page.getByRole("button", { name: "Screens" }).click();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
