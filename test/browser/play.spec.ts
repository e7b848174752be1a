import { createProject } from "../support/content";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { openPointer, openTouchScreen } from "./support/gestures";
import { defineLivePlayScenarios } from "./support/live-play-scenarios";
import { openAppPlay } from "./support/open-players";
import { getPlayMenuTab } from "./support/play-menu";
import { createPlayTest, definePlayScenarios } from "./support/play-scenarios";
import { buildLinkedScreens, BUTTON, ON_BUTTON, ON_NOTHING } from "./support/play-screens";
import { freezeTime } from "./support/play-surface";

const PROJECT_URL = /\/project\/[\w-]+$/;
const EXIT_HINT = "Long-press or tap with two fingers to exit";

const THREE_STEPS = {
  First: { hotspots: [{ ...BUTTON, to: "Second", transition: "none" }] },
  Second: { hotspots: [{ ...BUTTON, to: "Third", transition: "none" }] },
  Third: {},
};

const test = createPlayTest(openAppPlay);
const testFromProject = createPlayTest(async ({ page, server, projectId }) => {
  await page.goto(`${server.url}/project/${projectId}`);
  await page.getByRole("button", { name: "Play", exact: true }).click();
});

async function walkToThird(surface) {
  for (const name of ["Second", "Third"]) {
    await surface.tap(ON_BUTTON);
    await surface.expectScreen(name);
  }
}

test.describe("Play in the app", () => {
  definePlayScenarios(openAppPlay);
  defineLivePlayScenarios(test);
});

testFromProject(
  "a long press exits, and its release clicks nothing @touch",
  async ({ page, play, surface }) => {
    await play(THREE_STEPS);
    await walkToThird(surface);

    const pointer = await openPointer(page);
    await page.evaluate(() => addEventListener("click", () => (window.wasClicked = true), true));

    await pointer.start(await surface.resolvePoint(ON_NOTHING));

    await expect(page).toHaveURL(PROJECT_URL);
    await expect(surface.locator).toBeHidden();
    await pointer.end();
    expect(await page.evaluate(() => window.wasClicked)).toBeUndefined();
  },
);

test("the menu's tab shows only after a missed tap @touch", async ({ page, play, surface }) => {
  await page.clock.install();
  await play(THREE_STEPS);
  const container = getPlayMenuTab(page).locator("..");
  const time = await freezeTime(page);
  await expect(container).toHaveCSS("opacity", "0");

  await surface.tap(ON_NOTHING);
  await expect(container).toHaveCSS("pointer-events", "auto");
  await time.advance(5000);

  await expect(container).toHaveCSS("pointer-events", "none");
});

test("a two-finger tap exits @touch", async ({ page, play }) => {
  await play(buildLinkedScreens());
  const touchScreen = await openTouchScreen(page);

  await touchScreen.start({ x: 120, y: 600 }, { x: 260, y: 600 });
  await touchScreen.end();

  await expect(page).toHaveURL(PROJECT_URL);
});

testFromProject(
  "Escape exits and leaves none of Play behind the browser's Back @mouse",
  async ({ page, play, surface }) => {
    await play(THREE_STEPS);
    await walkToThird(surface);

    await page.keyboard.press("Escape");
    await expect(page).toHaveURL(PROJECT_URL);
    await page.goBack();

    await expect(page).toHaveURL("about:blank");
  },
);

testFromProject(
  "a wide Play is dark until its parent link exits @mouse",
  async ({ page, play, surface }) => {
    await play(THREE_STEPS);
    await walkToThird(surface);
    await expect(page.locator("html")).toHaveClass(/dark/);

    await page.getByRole("link").click();

    await expect(page).toHaveURL(PROJECT_URL);
    await expect(page.locator("html")).toHaveClass(/light/);
  },
);

testFromProject(
  "the browser's Back pops each screen and then leaves Play @touch",
  async ({ page, play, surface }) => {
    await play(THREE_STEPS);
    await walkToThird(surface);

    for (const name of ["Second", "First"]) {
      await page.goBack();
      await surface.expectScreen(name);
    }
    await page.goBack();

    await expect(page).toHaveURL(PROJECT_URL);
  },
);

test("the exit hint shows once @touch", async ({ page, play, surface }) => {
  await play(buildLinkedScreens());
  await expect(page.getByText(EXIT_HINT)).toBeVisible();

  await page.reload();

  await surface.expectScreen("Red");
  expect(await page.getByText(EXIT_HINT).count()).toBe(0);
});

test("the browser's context menu is suppressed @touch", async ({ play, surface }) => {
  await play(buildLinkedScreens());

  const opensMenu = await surface
    .getScreen()
    .evaluate((screen) =>
      screen.dispatchEvent(new MouseEvent("contextmenu", { bubbles: true, cancelable: true })),
    );

  expect(opensMenu).toBe(false);
});

test("Restart returns to the screen that Play began on @mouse", async ({ page, play, surface }) => {
  const { screenIds } = await play(THREE_STEPS);
  await page.goto(`${page.url()}?from=${screenIds.Second}`);
  await surface.expectScreen("Second");
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Third");

  await page.getByRole("button", { name: "Restart" }).click();

  await surface.expectScreen("Second");
});

test("Play works from cached images when the server is unreachable @touch", async ({
  page,
  play,
  surface,
}) => {
  await play(buildLinkedScreens());
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Blue");
  await page.route(/\/(media|documents|orgs)\b/, (route) => route.abort());

  await page.reload();
  await surface.expectScreen("Red");
  await surface.tap(ON_BUTTON);

  await surface.expectScreen("Blue");
  expect(await surface.readColors(ON_NOTHING)).toEqual(["blue"]);
});

test("a project with no screens says so @touch", async ({ page, admin, server }) => {
  await openAppPlay({ page, server, projectId: await createProject(admin) });

  await expect(page.getByRole("heading", { name: "No screens yet" })).toBeVisible();
});

test("Play has no serious accessibility violation @mouse", async ({ page, play }) => {
  await play(buildLinkedScreens());

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("holding the mouse button is a click, and does not exit @mouse", async ({
  page,
  play,
  surface,
}) => {
  await page.clock.install();
  await play(buildLinkedScreens());
  const mouse = await openPointer(page);

  await mouse.start(await surface.resolvePoint(ON_BUTTON));
  await page.clock.runFor(1000);
  await mouse.end();

  await surface.expectScreen("Blue");
});

testFromProject(
  "after a reload, one Back leaves Play and no later one reopens it @mouse",
  async ({ page, play, surface }) => {
    await play(THREE_STEPS);
    await walkToThird(surface);
    await page.reload();
    await surface.expectScreen("First");

    await page.goBack();
    await expect(page).toHaveURL(PROJECT_URL);
    await expect(surface.locator).toBeHidden();
    await page.goBack();

    await expect(page).toHaveURL("about:blank");
  },
);
