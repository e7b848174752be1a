import { fetchProject } from "../support/content";
import {
  dragOnPicture,
  fetchHotspotBoxes,
  measurePicture,
  openNewProject,
  pressPicture,
  toWindowPoints,
} from "./support/editor";
import { LINKED_SCREENS } from "./support/editor-screens";
import { expect, test } from "./support/fixtures";
import { dragPointer, openTouchScreen } from "./support/gestures";

const HEADER_HEIGHT = 56;

async function expectSelectionAboveSheet(page) {
  const sheet = page.getByRole("region", { name: "Hotspot" });
  await expect(sheet).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const { y, height } = await page.getByRole("button", { pressed: true }).boundingBox();
    expect(y).toBeGreaterThan(HEADER_HEIGHT);
    expect(y + height).toBeLessThan((await page.getByTestId("panel-header").boundingBox()).y);
  }).toPass({ timeout: 15_000 });
}

test.describe("by touch @touch", () => {
  test("the sheet leaves its hotspot in view", async ({ page, admin }) => {
    await openNewProject(page, admin, LINKED_SCREENS);

    await pressPicture(page, [270, 750]);

    await expectSelectionAboveSheet(page);
  });

  test("the hotspot stays in view when a keyboard shrinks the window", async ({ page, admin }) => {
    await openNewProject(page, admin, LINKED_SCREENS);
    await pressPicture(page, [270, 750]);
    await page.getByRole("tab", { name: "URL" }).tap();

    await page.setViewportSize({ width: 390, height: 520 });

    await expectSelectionAboveSheet(page);
  });

  test("a second finger cancels a drawing and zooms", async ({ page, admin }) => {
    await openNewProject(page, admin, { Home: {} });
    const initialWidth = (await measurePicture(page)).width;
    const [start, first, second, spread] = await toWindowPoints(
      page,
      [60, 300],
      [120, 400],
      [220, 400],
      [320, 400],
    );
    const touchScreen = await openTouchScreen(page);

    await touchScreen.start(start);
    await touchScreen.move(first);
    await touchScreen.start(first, second);
    await touchScreen.move(first, spread);
    await touchScreen.end();

    expect((await measurePicture(page)).width / initialWidth).toBeCloseTo(2, 1);
    await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("one finger takes the scroll thumb to the end of a very tall screen", async ({
    page,
    admin,
  }) => {
    await openNewProject(page, admin, { Tall: { image: { height: 12_000 } } });

    await dragPointer(page, { x: 382, y: 110 }, { x: 382, y: 780 });

    await expect(page.getByRole("slider", { name: "Footer handle" })).toBeInViewport();
  });

  test("a corner handle resizes the hotspot while its sheet is open", async ({ page, admin }) => {
    const { projectId, screenIds } = await openNewProject(page, admin, LINKED_SCREENS);

    await pressPicture(page, [100, 90]);
    await dragOnPicture(page, [170, 130], [270, 170]);

    await expect
      .poll(() => fetchHotspotBoxes(admin, projectId, screenIds.Home))
      .toContainEqual([40, 60, 220, 100]);
  });

  test("several hotspots are selected, copied and pasted on the next screen", async ({
    page,
    admin,
  }) => {
    const { projectId, screenIds } = await openNewProject(page, admin, LINKED_SCREENS);
    async function runMenuCommand(menuName: string, commandName: string) {
      await page.getByRole("button", { name: menuName }).tap();
      await page.getByRole("menuitem", { name: commandName }).tap();
    }

    await pressPicture(page, [100, 90]);
    await runMenuCommand("More actions", "Select more");
    await pressPicture(page, [270, 750]);
    await page.getByRole("button", { name: "Continue" }).tap();
    await runMenuCommand("More actions", "Copy");
    await page.getByRole("button", { name: "Next screen" }).tap();
    await runMenuCommand("Screen actions", "Paste 2 hotspots");

    await expect.poll(() => fetchHotspotBoxes(admin, projectId, screenIds.Detail)).toHaveLength(2);
  });

  test("an address is saved when a tap on the canvas closes its sheet", async ({ page, admin }) => {
    const { projectId } = await openNewProject(page, admin, LINKED_SCREENS);
    await pressPicture(page, [100, 90]);
    await page.getByRole("tab", { name: "URL" }).tap();
    await page.getByRole("textbox", { name: "Address" }).fill("example.test");

    await pressPicture(page, [200, 260]);

    await expect
      .poll(async () =>
        (await fetchProject(admin, projectId)).hotspots.map(({ url }) => url).sort(),
      )
      .toEqual(["https://example.test", null]);
  });
});
