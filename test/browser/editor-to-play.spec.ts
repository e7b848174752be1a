import {
  dragOnPicture,
  enterText,
  getPicture,
  getScreenSettingsControl,
  getTargetOption,
  openNewProject,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { buildTallScreen, ON_BUTTON, ON_NOTHING } from "./support/play-screens";
import { freezeTime, getPlaySurface } from "./support/play-surface";

const RED_AND_BLUE = { Red: { image: { color: "red" } }, Blue: { image: { color: "blue" } } };

test("a hotspot drawn with fade fades its target in @journey", async ({
  page,
  admin,
  press,
  hasTouch,
}) => {
  const surface = getPlaySurface(page);
  await page.clock.install();
  await openNewProject(page, admin, RED_AND_BLUE);

  await dragOnPicture(page, [80, 340], [310, 420]);
  await press(getTargetOption(page, "Blue"));
  if (hasTouch) await press(page.getByRole("button", { name: "Push, 300 ms" }));
  await press(page.getByRole("radio", { name: "Fade" }));
  await enterText(page, "Duration", "1000");
  await press(page.getByRole("button", { name: "Play from here" }));
  await surface.expectScreen("Red");
  const time = await freezeTime(page);
  await surface.tap(ON_BUTTON);
  await expect(surface.getScreen("Blue")).toBeAttached();

  await time.advance(200);
  expect(await surface.readColors([0.1, 0.75], [0.9, 0.75])).toEqual(["mixed", "mixed"]);
  await time.advance(800);
  expect(await surface.readColors(ON_NOTHING)).toEqual(["blue"]);
});

test("a dragged header and a typed footer stay fixed in Play @journey", async ({
  page,
  admin,
  press,
}) => {
  const surface = getPlaySurface(page);
  const points = [
    [0.05, 0.085],
    [0.05, 0.105],
    [0.05, 0.94],
  ];
  await openNewProject(page, admin, { Tall: { image: buildTallScreen().image } });

  await dragOnPicture(page, [-22, 0], [-22, 80]);
  await press(getScreenSettingsControl(page));
  await expect(page.getByRole("textbox", { name: "Header height" })).toHaveValue("80");
  await enterText(page, "Footer height", "60");
  await press(page.getByRole("button", { name: "Play from here" }));
  await surface.expectScreen("Tall");
  await surface.drag([0.5, 0.8], [0.5, 0.3]);

  await expect.poll(() => surface.readColors(...points)).toEqual(["yellow", "white", "cyan"]);
});

test("a loading screen given a 2 s timer advances after 2 s @journey", async ({
  page,
  admin,
  press,
}) => {
  const surface = getPlaySurface(page);
  const hotspots = [{ x: 0, y: 0, w: 1, h: 1, to: "Red", transition: "none" }];
  await page.clock.install();
  await openNewProject(page, admin, { Red: {}, Start: { hotspots }, Blue: {} });

  await press(getScreenSettingsControl(page));
  await press(page.getByRole("switch", { name: "Loading screen" }));
  await press(page.getByRole("dialog").getByRole("radio", { name: "Blue" }));
  await expect(page.getByRole("textbox", { name: "Moves on after" })).toHaveValue("1.5");
  await enterText(page, "Moves on after", "2");
  await page.keyboard.press("]");
  await expect(getPicture(page)).toHaveAccessibleName("Image of Start");
  await press(page.getByRole("button", { name: "Play from here" }));
  await surface.expectScreen("Start");
  const time = await freezeTime(page);
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Red");

  await time.advance(1900);
  await surface.expectScreen("Red");
  await time.advance(100);
  await expect(surface.getScreen("Blue")).toBeVisible();
});
