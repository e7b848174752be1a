import type { Page } from "@playwright/test";
import type { TestMember } from "../../support/accounts";
import { createPlayProject } from "../../support/play-project";
import type { TestServer } from "../../support/test-server";
import { expect, test as base } from "./fixtures";
import {
  buildBand,
  buildLinkedScreens,
  buildTallScreen,
  BUTTON,
  FOOTER_TAB,
  ON_BUTTON,
  ON_FOOTER,
  ON_NOTHING,
} from "./play-screens";
import { freezeTime, getPlaySurface } from "./play-surface";

type OpenProject = (options: {
  page: Page;
  admin: TestMember;
  server: TestServer;
  projectId: string;
}) => Promise<unknown>;

/** Adds `play(screensByName)`, which creates a project and opens it, and the `surface` that shows it. */
export function createPlayTest(openProject: OpenProject) {
  return base.extend({
    surface: ({ page }, use) => use(getPlaySurface(page)),
    async play({ page, admin, server, surface }, use) {
      await use(async (screensByName, projectName?: string) => {
        const project = await createPlayProject(admin, screensByName, projectName);
        await openProject({ page, admin, server, projectId: project.projectId });
        await surface.expectScreen(Object.keys(screensByName)[0]);
        return project;
      });
    },
  });
}

/** What every player must do: the app's Play, a share link and the offline ZIP. */
export function definePlayScenarios(openProject: OpenProject) {
  const test = createPlayTest(openProject);

  test("a hotspot with fade fades its target in", async ({ page, play, surface }) => {
    await page.clock.install();
    await play(buildLinkedScreens({ transition: "fade", durationMs: 1000 }));
    const time = await freezeTime(page);

    await surface.tap(ON_BUTTON);
    await expect(surface.getScreen("Blue")).toBeAttached();
    expect(await surface.readColors(ON_NOTHING)).toEqual(["red"]);
    await time.advance(200);
    const [[red, green, blue]] = await surface.readPixels(ON_NOTHING);
    await time.advance(800);

    expect([red > 40, green < 12, blue > 40]).toEqual([true, true, true]);
    await surface.expectScreen("Blue");
    expect(await surface.readColors(ON_NOTHING)).toEqual(["blue"]);
  });

  test("a tap on an empty area flashes the live hotspots for 600 ms @journey", async ({
    page,
    play,
    surface,
  }) => {
    const points = [[0.5, 0.15], [0.5, 0.3], ON_BUTTON];
    const screens = buildLinkedScreens();
    screens.Red.hotspots.push(
      { ...BUTTON, y: 0.1, url: "https://example.test" },
      { ...BUTTON, y: 0.25 },
    );
    await page.clock.install();
    await play(screens);
    const time = await freezeTime(page);

    await surface.tap(ON_NOTHING);
    await expect(page.getByTestId("hotspot-flash")).toHaveCount(2);
    await time.advance(300);
    expect(await surface.readColors(...points, ON_NOTHING)).toEqual([
      "mixed",
      "red",
      "mixed",
      "mixed",
    ]);
    await time.advance(300);

    expect(await surface.readColors(...points, ON_NOTHING)).toEqual(["red", "red", "red", "red"]);
    await surface.expectScreen("Red");
  });

  test("the header and footer stay fixed while the body scrolls", async ({ play, surface }) => {
    const points = [
      [0.05, 0.085],
      [0.05, 0.105],
      [0.05, 0.94],
    ];
    await play({ Tall: buildTallScreen([{ ...buildBand(600, 200), to: "Other" }]), Other: {} });
    expect(await surface.readColors(...points)).toEqual(["yellow", "red", "cyan"]);

    await surface.drag([0.5, 0.8], [0.5, 0.3]);

    await expect.poll(() => surface.readColors(...points)).toEqual(["yellow", "white", "cyan"]);
    await surface.expectScreen("Tall");
  });

  test("a loading screen with a 2 s timer advances after 2 s", async ({ page, play, surface }) => {
    const screens = buildLinkedScreens({ to: "Loading" });
    await page.clock.install();
    await play({ ...screens, Loading: { isLoading: true, timerMs: 2000, timerTo: "Blue" } });
    const time = await freezeTime(page);
    await surface.tap(ON_BUTTON);
    await surface.expectScreen("Loading");

    await time.advance(1990);
    await surface.expectScreen("Loading");
    await expect(surface.locator.getByRole("progressbar")).toBeVisible();
    await time.advance(10);

    await expect(surface.getScreen("Blue")).toBeVisible();
  });

  test("an edge glows when hotspots are scrolled beyond it @mouse", async ({
    page,
    play,
    surface,
  }) => {
    await page.clock.install();
    await play({ Tall: buildTallScreen([{ ...buildBand(2200, 100), targetType: "back" }]) });
    await surface.scrollTo(500);
    const time = await freezeTime(page);

    await surface.tap(ON_BUTTON);
    await expect(page.getByTestId("bottom-glow")).toBeAttached();
    await time.advance(300);

    expect(await surface.readColors([0.5, 0.11], [0.5, 0.91])).toEqual(["white", "mixed"]);
  });

  test("a Back hotspot reverses a slide @mouse", async ({ page, play, surface }) => {
    await page.clock.install();
    await play(buildLinkedScreens({ transition: "slide-up", durationMs: 200 }));
    await surface.tap(ON_BUTTON);
    await surface.expectScreen("Blue");
    const time = await freezeTime(page);

    await surface.tap(ON_BUTTON);
    await expect(surface.getScreen("Red")).toBeAttached();
    await time.advance(40);

    expect(await surface.readColors([0.5, 0.1], [0.5, 0.9])).toEqual(["red", "blue"]);
  });

  test("the browser's Back restores the scroll offset", async ({ page, play, surface }) => {
    await play({ Tall: buildTallScreen([{ ...FOOTER_TAB, to: "Other" }]), Other: {} });
    await surface.scrollTo(700);
    await surface.tap(ON_FOOTER);
    await surface.expectScreen("Other");

    await page.goBack();

    await surface.expectScreen("Tall");
    expect(await surface.readScrollOffset()).toBe(700);
  });

  test("keep scroll carries the offset to the target @mouse", async ({ play, surface }) => {
    await play({
      Tall: buildTallScreen([{ ...FOOTER_TAB, to: "Variant", keepScroll: true }]),
      Variant: buildTallScreen(),
    });
    await surface.scrollTo(700);

    await surface.tap(ON_FOOTER);

    await surface.expectScreen("Variant");
    expect(await surface.readScrollOffset()).toBe(700);
  });

  test("a shared tab that leads to the current screen scrolls it to the top @mouse", async ({
    play,
    surface,
  }) => {
    await play({
      Tall: buildTallScreen([{ ...FOOTER_TAB, to: "Tall", sharedId: crypto.randomUUID() }]),
    });
    await surface.scrollTo(700);

    await surface.tap(ON_FOOTER);

    await expect.poll(surface.readScrollOffset).toBe(0);
  });

  test("an overlay dims the screen, and a tap on its transparent part closes it", async ({
    play,
    surface,
  }) => {
    const shapes = '<rect x="40" y="300" width="310" height="200" fill="lime"/>';
    await play({
      ...buildLinkedScreens({ to: "Dialog", isOverlay: true }),
      Dialog: { image: { color: "none", shapes } },
    });

    await surface.tap(ON_BUTTON);
    await surface.expectScreen("Dialog");
    expect(await surface.readColors(ON_BUTTON)).toEqual(["lime"]);
    const [dimmedRed] = await surface.readPixels(ON_NOTHING);
    expect(dimmedRed).toEqual([140, 0, 0].map((channel) => expect.closeTo(channel, -1)));
    await surface.tap(ON_NOTHING);

    await surface.expectScreen("Red");
    expect(await surface.readColors(ON_BUTTON, ON_NOTHING)).toEqual(["red", "red"]);
  });

  test("a short screen's footer pins to the bottom, below its background colour @touch", async ({
    play,
    surface,
  }) => {
    const sidebar = '<rect width="60" height="100%" fill="red"/>';
    const shapes = `${sidebar}<rect y="540" width="100%" height="60" fill="cyan"/>`;

    await play({ Short: { image: { height: 600, color: "black", shapes }, footerPx: 60 } });

    await expect
      .poll(() => surface.readColors([0.5, 0.68], [0.5, 0.85], ON_FOOTER))
      .toEqual(["black", "black", "cyan"]);
  });

  test("hotspots work by keyboard @mouse", async ({ page, play, surface }) => {
    await play(buildLinkedScreens());
    await surface.getScreen("Red").focus();

    await page.keyboard.press("Tab");
    await expect(page.getByRole("button", { name: "Go to Blue" })).toBeFocused();
    await page.keyboard.press("Enter");
    await expect(surface.getScreen("Blue")).toBeFocused();
    await page.keyboard.press("Tab");
    await page.keyboard.press("Space");

    await surface.expectScreen("Red");
  });
}
