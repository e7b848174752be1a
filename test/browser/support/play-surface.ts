import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { dragPointer, pressAt } from "./gestures";

/** Far enough apart that lossy encoding cannot turn one into another. */
export const COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  cyan: [0, 255, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

const COLOR_TOLERANCE = 12;

/** The name of the colour `rgb`, or "mixed". */
function getColorName(rgb: number[]) {
  const isClose = (channel, index) => Math.abs(channel - rgb[index]) <= COLOR_TOLERANCE;
  return Object.keys(COLORS).find((name) => COLORS[name].every(isClose)) ?? "mixed";
}

/** Drives the app's Play and the DOM player alike. Points are `[x, y]` fractions of the surface. */
export function getPlaySurface(page: Page) {
  const locator = page.getByTestId("play-surface");
  const getScreen = (name?: string) => locator.getByRole("group", { name, exact: true });

  async function resolvePoint([x, y]: number[]) {
    const box = await locator.boundingBox();
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  async function readPixels(...points: number[][]) {
    const screenshot = await page.screenshot({ clip: await locator.boundingBox() });
    const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
    return points.map(([x, y]) => {
      const offset =
        (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
      return [...data.subarray(offset, offset + 3)];
    });
  }

  return {
    locator,
    getScreen,
    resolvePoint,
    readPixels,
    readColors: async (...points: number[][]) => (await readPixels(...points)).map(getColorName),
    tap: async (point: number[]) => pressAt(page, await resolvePoint(point)),
    drag: async (start: number[], end: number[]) =>
      dragPointer(page, await resolvePoint(start), await resolvePoint(end)),

    /** Waits until `name` is the current screen and takes input. */
    async expectScreen(name: string) {
      await expect(getScreen(name)).toBeVisible();
      await expect(locator).toHaveAttribute("aria-busy", "false");
    },

    /** The scroll offset, once a fling has come to rest. */
    readScrollOffset: () =>
      getScreen().evaluate(async (scroller) => {
        for (let stillFrameCount = 0; stillFrameCount < 6; stillFrameCount++) {
          const { scrollTop } = scroller;
          await new Promise(requestAnimationFrame);
          if (scroller.scrollTop !== scrollTop) stillFrameCount = 0;
        }
        return Math.round(scroller.scrollTop);
      }),

    scrollTo: (offset: number) =>
      getScreen().evaluate(async (scroller, top) => {
        const scrolled = new Promise((resolve) => scroller.addEventListener("scroll", resolve));
        scroller.scrollTop = top;
        await scrolled;
      }, offset),
  };
}

/** Stops timers and animations, so that a test can look at one instant. Needs `clock.install()`. */
export async function freezeTime(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send("Animation.setPlaybackRate", { playbackRate: 0 });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  return {
    async advance(durationMs: number) {
      await page.evaluate((elapsedMs) => {
        for (const animation of document.getAnimations()) animation.currentTime += elapsedMs;
      }, durationMs);
      await page.clock.runFor(durationMs);
    },
  };
}
