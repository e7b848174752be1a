import type { Page } from "@playwright/test";
import { generateOutline } from "../support/outline";
import {
  fetchHotspotBoxes,
  measurePicture,
  openNewProject,
  toWindowPoints,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { dragPointer, openPointer, openTouchScreen } from "./support/gestures";
import { getFlowMap, sendOutline } from "./support/project-pages";

const SCREENS = {
  Feed: {
    image: { width: 390, height: 2400 },
    hotspots: [{ to: "Detail", x: 0.25, y: 0.05, w: 0.5, h: 0.04 }],
  },
  Detail: {},
};
const HOTSPOT_CENTER = [195, 168];

// React reports each commit to its DevTools hook, in production builds too.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  }),
);

/** The number of React commits so far, once none has happened for 20 frames. */
function countCommits(page: Page) {
  return page.evaluate(async () => {
    for (let idleFrameCount = 0; idleFrameCount < 20;) {
      const previousCount = window.commitCount;
      await new Promise(requestAnimationFrame);
      idleFrameCount = window.commitCount === previousCount ? idleFrameCount + 1 : 0;
    }
    return window.commitCount;
  });
}

/** Moves `pointer` through `getPoints(0)` to `getPoints(20)`, and leaves it down. */
async function countCommitsDuring(page: Page, pointer, getPoints) {
  await page.waitForLoadState("networkidle");
  await pointer.start(...getPoints(0));
  const initialCount = await countCommits(page);
  expect(initialCount).toBeGreaterThan(0);
  for (let step = 1; step <= 20; step++) await pointer.move(...getPoints(step));
  return (await countCommits(page)) - initialCount;
}

async function openFeed(page: Page, member) {
  const elementsResponse = page.waitForResponse(/\/elements$/);
  const project = await openNewProject(page, member, SCREENS);
  await elementsResponse;
  return project;
}

async function openLargeMap(page: Page, member) {
  await page.goto(`${(await sendOutline(member, generateOutline(120))).url}/flow`);
  const startNode = getFlowMap(page).getByRole("button", { name: "start screen" });
  await expect(startNode).toBeVisible();
  return startNode;
}

function spreadFingers(step: number) {
  return [
    { x: 160 - 3 * step, y: 420 },
    { x: 220 + 3 * step, y: 420 },
  ];
}

test("a hotspot and its label follow a drag without a React render", async ({ page, admin }) => {
  await openFeed(page, admin);
  const label = page.getByTestId("editor-canvas").getByText("Detail");
  const [{ x, y }] = await toWindowPoints(page, HOTSPOT_CENTER);
  const initialBox = await label.boundingBox();

  const commitCount = await countCommitsDuring(page, await openPointer(page), (step) => [
    { x: x + 2 * step, y: y + 2 * step },
  ]);

  expect(commitCount).toBe(0);
  expect((await label.boundingBox()).y - initialBox.y).toBeCloseTo(40, -0.5);
});

test("the editor pans without a React render @touch", async ({ page, admin }) => {
  await openFeed(page, admin);
  const initialBox = await measurePicture(page);

  const commitCount = await countCommitsDuring(page, await openTouchScreen(page), (step) => [
    { x: 200, y: 700 - 25 * step },
  ]);

  expect(commitCount).toBe(0);
  expect((await measurePicture(page)).y).toBeCloseTo(initialBox.y - 500);
});

test("the editor zooms without a React render @touch", async ({ page, admin }) => {
  await openFeed(page, admin);
  const initialBox = await measurePicture(page);

  expect(await countCommitsDuring(page, await openTouchScreen(page), spreadFingers)).toBe(0);
  expect((await measurePicture(page)).width / initialBox.width).toBeCloseTo(3);
});

test("a large flow map pans without a React render @touch", async ({ page, admin }) => {
  const startNode = await openLargeMap(page, admin);
  const initialBox = await startNode.boundingBox();

  const commitCount = await countCommitsDuring(page, await openTouchScreen(page), (step) => [
    { x: 360 - 16 * step, y: 650 - 20 * step },
  ]);

  expect(commitCount).toBe(0);
  expect((await startNode.boundingBox()).x).toBeLessThan(initialBox.x - 280);
});

test("a large flow map zooms without a React render @touch", async ({ page, admin }) => {
  const startNode = await openLargeMap(page, admin);
  const initialBox = await startNode.boundingBox();

  expect(await countCommitsDuring(page, await openTouchScreen(page), spreadFingers)).toBe(0);
  expect((await startNode.boundingBox()).width).toBeGreaterThan(initialBox.width * 1.5);
});

test("a swipe that drifts sideways scrolls a tall screen and draws nothing @touch", async ({
  page,
  admin,
}) => {
  const { projectId, screenIds } = await openFeed(page, admin);
  const initialBox = await measurePicture(page);

  await dragPointer(page, { x: 180, y: 650 }, { x: 202, y: 350 });

  expect((await measurePicture(page)).y).toBeLessThan(initialBox.y - 299);
  expect(await fetchHotspotBoxes(admin, projectId, screenIds.Feed)).toHaveLength(1);
});
