import { createStudy } from "../support/usability";
import { expect } from "./support/fixtures";
import { dragPointer } from "./support/gestures";
import { getButton, getCard, getPoint, sendOutline } from "./support/project-pages";
import { test } from "./support/projects-page";

/**
 * Taps `target` twice, the second time as soon as `result` is there. The page's timers are paused in
 * between, so that this is a double tap on a machine of any speed.
 */
async function doubleTap(page, target, result) {
  await expect(target).toBeVisible();
  const { x, y } = await getPoint(target);
  await page.clock.pauseAt(Date.now() + 5000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await expect(result).toBeVisible();
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

async function openEndpointSheet(page, admin) {
  const { url } = await sendOutline(admin, { Home: {} });
  await page.goto(`${url}/api`);
  await getButton(page, "New endpoint").first().tap();
  await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
}

test.describe("on a phone @touch", () => {
  test("a swipe from the edge opens the drawer", async ({ page, admin, projectsPage }) => {
    await projectsPage.open(admin);

    await dragPointer(page, { x: 12, y: 400 }, { x: 240, y: 410 });

    await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });
  });

  test("dragging a sheet by its title closes it", async ({ page, admin }) => {
    await openEndpointSheet(page, admin);
    const start = await getPoint(page.getByRole("dialog").getByRole("heading").first());

    await dragPointer(page, start, { x: start.x, y: start.y + 200 });

    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("Save stays in view when a keyboard shortens the window", async ({ page, admin }) => {
    await openEndpointSheet(page, admin);

    await page.setViewportSize({ width: 390, height: 420 });

    await expect(getButton(page, "Save")).toBeInViewport({ ratio: 1 });
  });

  test("a sheet's footer casts a shadow while there is more below", async ({ page, admin }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await openEndpointSheet(page, admin);

    await expect(page.getByTestId("panel-footer")).not.toHaveCSS("box-shadow", "none");
  });

  test("the second tap on a screen card does not reach the editor's canvas", async ({
    page,
    admin,
  }) => {
    const { url } = await sendOutline(admin, { Home: {} });
    await page.clock.install();
    await page.goto(url);
    await page.evaluate(() =>
      addEventListener("pointerdown", ({ target }) => (window.lastTarget = target), true),
    );
    const canvas = page.getByTestId("editor-canvas");

    await doubleTap(page, getCard(page, "Home"), canvas);

    expect(await canvas.evaluate((element) => element.contains(window.lastTarget))).toBe(false);
  });

  test("a double tap on a test's Start does not answer the consent question", async ({
    page,
    admin,
  }) => {
    await page.clock.install();
    await page.goto((await createStudy(admin)).link);

    await doubleTap(page, getButton(page, "Start"), getButton(page, "Continue without voice"));

    await expect(getButton(page, "Allow voice")).toBeEnabled();
  });
});
