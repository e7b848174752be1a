import type { Page } from "@playwright/test";
import { fetchProject } from "../support/content";
import { generateOutline } from "../support/outline";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { dragPointer, openTouchScreen, pressAt } from "./support/gestures";
import { getButton, getFlowMap, getPoint, sendOutline } from "./support/project-pages";

const HELP_TAB = { to: "Help", shared: "Tab" };

const OUTLINE = {
  Home: { links: ["Cart", HELP_TAB] },
  Cart: { links: [{}, HELP_TAB] },
  Help: { timer: "Home" },
  Draft: {},
};

function getNode(page: Page, name: string) {
  return getButton(getFlowMap(page), name);
}

async function openFlowMap(page: Page, member, outline = OUTLINE) {
  const project = await sendOutline(member, outline);
  await page.goto(`${project.url}/flow`);
  await expect(getFlowMap(page).getByRole("button", { name: "start screen" })).toBeVisible();
  return project;
}

/** Counts distinct subpaths, because each tile draws every edge that crosses it. */
function countEdges(page: Page, layer = "flow-edges", selector = '[data-testid="edge-lines"]') {
  return page
    .getByTestId(layer)
    .locator(selector)
    .evaluateAll(
      (paths) => new Set(paths.flatMap((path) => path.getAttribute("d")!.split("M").slice(1))).size,
    );
}

test("the map marks the orphan and dashes the timer's edge @mouse", async ({ page, admin }) => {
  await openFlowMap(page, admin);

  await expect(getNode(page, "Draft, not reachable")).toBeInViewport();
  expect(await countEdges(page, "flow-edges", "path[stroke-dasharray]")).toBe(1);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("repeats of a shared link are hidden until asked for @touch", async ({ page, admin }) => {
  await openFlowMap(page, admin);
  expect(await countEdges(page)).toBe(3);

  await getButton(page, "Show shared hotspots").tap();

  await expect.poll(() => countEdges(page)).toBe(4);
});

test("hovering highlights a screen's ways in and out @mouse", async ({ page, admin }) => {
  await openFlowMap(page, admin);

  await getNode(page, "Cart").hover();

  await expect.poll(() => countEdges(page, "highlighted-flow-edges")).toBe(2);
});

test("a tap on a node opens its editor @touch @journey", async ({ page, admin }) => {
  const { url, ids } = await openFlowMap(page, admin);

  await getNode(page, "Cart").tap();

  await expect(page).toHaveURL(`${url}/screen/${ids.Cart}`);
});

test("a drag that starts on a node pans the map and opens nothing", async ({ page, admin }) => {
  const { url } = await openFlowMap(page, admin);
  const start = await getPoint(getNode(page, "Cart"));

  await dragPointer(page, start, { x: start.x, y: start.y + 160 });

  await expect
    .poll(async () => (await getPoint(getNode(page, "Cart"))).y)
    .toBeGreaterThan(start.y + 100);
  await expect(page).toHaveURL(`${url}/flow`);
});

test("a pinch zooms in around the fingers @touch", async ({ page, admin }) => {
  await openFlowMap(page, admin);
  const node = getNode(page, "Help");
  const { x, y } = await getPoint(node);
  const initialWidth = (await node.boundingBox())!.width;
  const touchScreen = await openTouchScreen(page);

  await touchScreen.start({ x, y: y - 40 }, { x, y: y + 40 });
  for (let offset = 50; offset <= 140; offset += 10)
    await touchScreen.move({ x, y: y - offset }, { x, y: y + offset });

  await expect
    .poll(async () => (await node.boundingBox())!.width)
    .toBeGreaterThan(1.5 * initialWidth);
  const center = await getPoint(node);
  expect(Math.hypot(center.x - x, center.y - y)).toBeLessThan(30);
});

test("the arrow keys walk the map and Enter opens the editor @mouse", async ({ page, admin }) => {
  const { url, ids } = await openFlowMap(page, admin);

  await getButton(page, "Show shared hotspots").press("Tab");
  await page.keyboard.press("ArrowRight");
  await expect(getNode(page, "Cart")).toBeFocused();
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL(`${url}/screen/${ids.Cart}`);
});

test("search brings a distant screen into view", async ({ page, admin, hasTouch }) => {
  await openFlowMap(page, admin, generateOutline(100));
  await expect(getNode(page, "Screen 62")).not.toBeInViewport();

  if (hasTouch) await getButton(page, "Find a screen").tap();
  await page.getByRole("textbox", { name: "Find a screen" }).fill("screen 62");

  await expect(getNode(page, "Screen 62")).toBeInViewport({ ratio: 1 });
});

test("a line of the Prototype check opens its hotspot in the editor @touch", async ({
  page,
  admin,
}) => {
  const { url, ids, projectId } = await openFlowMap(page, admin);
  const unlinkedHotspot = (await fetchProject(admin, projectId)).hotspots.find(
    ({ targetId }) => !targetId,
  )!;

  await getButton(page, "2 to check").tap();
  await getButton(page.getByRole("dialog"), "Cart").tap();

  await expect(page).toHaveURL(`${url}/screen/${ids.Cart}?hotspot=${unlinkedHotspot.id}`);
});

test("a long press highlights a screen's links until the canvas is tapped @touch", async ({
  page,
  admin,
}) => {
  await openFlowMap(page, admin);
  const touchScreen = await openTouchScreen(page);
  await touchScreen.start(await getPoint(getNode(page, "Cart")));
  await expect.poll(() => countEdges(page, "highlighted-flow-edges")).toBe(2);
  await touchScreen.end();

  await pressAt(page, await getPoint(getFlowMap(page), 0.6, 0.8));

  await expect.poll(() => countEdges(page, "highlighted-flow-edges")).toBe(0);
  await expect(getFlowMap(page)).toBeVisible();
});
