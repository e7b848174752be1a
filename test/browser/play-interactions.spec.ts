import { gzipSync } from "node:zlib";
import { expect } from "./support/fixtures";
import { CAROUSEL, defineInteractionScenarios } from "./support/interaction-scenarios";
import { openAppPlay, openShareLink, openZip } from "./support/open-players";
import { createPlayTest } from "./support/play-scenarios";
import { buildLinkedScreens, ON_BUTTON } from "./support/play-screens";

const test = createPlayTest(openShareLink);

test.describe("in the app", () => defineInteractionScenarios(openAppPlay));
test.describe("on a link", () => defineInteractionScenarios(openShareLink));
test.describe("in the ZIP", () => defineInteractionScenarios(openZip));

test("a visitor swipes through a carousel @touch @journey", async ({ play, surface }) => {
  await play(CAROUSEL);

  await surface.drag([0.8, 0.5], [0.2, 0.5]);
  await surface.expectScreen("Blue");
  await surface.drag([0.2, 0.5], [0.8, 0.5]);

  await surface.expectScreen("Red");
});

test("a plain link loads at most 18 kB of gzipped script and style @mouse", async ({
  page,
  play,
  surface,
}) => {
  const scripts = [];
  page.on("response", (response) => {
    if (response.request().resourceType() === "script") scripts.push(response.body());
  });
  await play(buildLinkedScreens());
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Blue");

  const sources = [
    ...(await Promise.all(scripts)),
    ...(await page.locator("style").allTextContents()),
  ];

  expect(
    sources.reduce((byteCount, source) => byteCount + gzipSync(source).length, 0),
  ).toBeLessThanOrEqual(18_000);
});

test("a Back that the browser has animated is not animated again @touch", async ({
  page,
  play,
  surface,
}) => {
  await play(buildLinkedScreens({ transition: "push" }));
  await surface.tap(ON_BUTTON);
  await surface.expectScreen("Blue");
  await page.evaluate(() => {
    Object.defineProperty(PopStateEvent.prototype, "hasUAVisualTransition", { value: true });
    Element.prototype.animate = () => {
      throw new Error("The player started an animation");
    };
  });

  await page.goBack();

  await surface.expectScreen("Red");
});
