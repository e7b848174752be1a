import { fetchProject, sendEdits } from "../support/content";
import { buildUpdate } from "../support/edits";
import {
  dragOnPicture,
  fetchHotspotBoxes,
  getPicture,
  holdDrag,
  measurePicture,
  openNewProject,
  pressPicture,
  toWindowPoints,
} from "./support/editor";
import { BUTTON_BOX, CARD_BOX, CARD_IMAGE, LINKED_SCREENS } from "./support/editor-screens";
import { expect, test } from "./support/fixtures";
import { getPlaySurface } from "./support/play-surface";

const SECOND_BOX = [210, 720, 120, 60];

/** Detection works on a reduced image, so each edge is matched to within 5 points. */
function matchDetectedBox(box: number[]) {
  return box.map((value) => expect.closeTo(value, -1));
}

test.describe("with a mouse and a keyboard @mouse", () => {
  test("a click fits a button, and Widen takes its row and then its card", async ({
    page,
    admin,
  }) => {
    const { projectId, screenIds } = await openNewProject(page, admin, {
      Home: { image: CARD_IMAGE },
    });
    const fetchBoxes = () => fetchHotspotBoxes(admin, projectId, screenIds.Home);

    await pressPicture(page, [200, 650]);
    await pressPicture(page, [140, 390]);
    await expect.poll(fetchBoxes).toEqual([matchDetectedBox(BUTTON_BOX)]);
    await page.getByRole("button", { name: "Widen" }).click();
    const rowBox = [CARD_BOX[0], BUTTON_BOX[1], CARD_BOX[2], BUTTON_BOX[3]];
    await expect.poll(fetchBoxes).toEqual([matchDetectedBox(rowBox)]);
    await page.getByRole("button", { name: "Widen" }).click();

    await expect.poll(fetchBoxes).toEqual([matchDetectedBox(CARD_BOX)]);
  });

  test("the box that a click would fit shows under the pointer", async ({ page, admin }) => {
    await openNewProject(page, admin, { Home: { image: CARD_IMAGE } });
    const [x, y, w] = BUTTON_BOX;
    const [pointer, edge] = await toWindowPoints(page, [140, 390], [x + w / 2, y]);
    const captureEdge = () =>
      page.screenshot({ clip: { x: edge.x - 4, y: edge.y - 4, width: 8, height: 8 } });
    await page.waitForLoadState("networkidle");
    const plainEdge = await captureEdge();

    await expect(async () => {
      await page.mouse.move(pointer.x, pointer.y, { steps: 2 });
      expect(await captureEdge()).not.toEqual(plainEdge);
    }).toPass();

    await page.mouse.move(0, 0);
    await expect.poll(captureEdge).toEqual(plainEdge);
  });

  test("Narrow reverses Widen", async ({ page, admin }) => {
    const { projectId, screenIds } = await openNewProject(page, admin, {
      Home: { image: CARD_IMAGE },
    });
    const fetchBoxes = () => fetchHotspotBoxes(admin, projectId, screenIds.Home);
    await pressPicture(page, [140, 390]);
    await page.getByRole("button", { name: "Widen" }).click();
    await page.keyboard.press("w");
    await expect.poll(fetchBoxes).toEqual([matchDetectedBox(CARD_BOX)]);

    await page.getByRole("button", { name: "Narrow" }).click();

    await expect.poll(fetchBoxes).toEqual([matchDetectedBox(BUTTON_BOX)]);
  });

  test("a move and a resize are one undo step each", async ({ page, admin }) => {
    const { projectId, screenIds } = await openNewProject(page, admin, LINKED_SCREENS);
    const fetchBoxes = () => fetchHotspotBoxes(admin, projectId, screenIds.Home);

    await dragOnPicture(page, [100, 90], [120, 530]);
    await dragOnPicture(page, [180, 560], [280, 600]);
    await expect.poll(fetchBoxes).toEqual([[60, 500, 220, 100], SECOND_BOX]);
    await page.keyboard.press("Control+z");

    await expect.poll(fetchBoxes).toEqual([[60, 500, 120, 60], SECOND_BOX]);
  });

  test("Escape cancels a drag", async ({ page, admin }) => {
    await openNewProject(page, admin, LINKED_SCREENS);
    const label = page.getByTestId("editor-canvas").getByText("Detail").first();
    const initialBox = await label.boundingBox();
    const pointer = await holdDrag(page, [100, 90], [120, 530]);
    await expect.poll(() => label.boundingBox()).not.toEqual(initialBox);

    await page.keyboard.press("Escape");
    await pointer.end();

    await expect.poll(() => label.boundingBox()).toEqual(initialBox);
    await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("a marquee's hotspots are pasted onto the next screen", async ({ page, admin }) => {
    const { projectId, screenIds } = await openNewProject(page, admin, LINKED_SCREENS);

    await dragOnPicture(page, [450, 40], [100, 750]);
    await page.keyboard.press("Control+c");
    await page.getByRole("navigation").getByRole("button", { name: "Detail" }).click();
    await expect(page).toHaveURL(new RegExp(`/screen/${screenIds.Detail}$`));
    await page.keyboard.press("Control+v");

    await expect
      .poll(() => fetchHotspotBoxes(admin, projectId, screenIds.Detail))
      .toEqual([[40, 60, 120, 60], SECOND_BOX]);
  });

  test("an undo on another screen says so and offers to go there", async ({ page, admin }) => {
    await openNewProject(page, admin, LINKED_SCREENS);
    await dragOnPicture(page, [100, 90], [120, 530]);
    await page.keyboard.press("]");
    await expect(getPicture(page)).toHaveAccessibleName("Image of Detail");

    await page.keyboard.press("Control+z");
    await expect(page.getByText("Undid a change on Home")).toBeVisible();
    await page.getByRole("button", { name: "Go there" }).click();

    await expect(getPicture(page)).toHaveAccessibleName("Image of Home");
  });

  test("Ctrl and the wheel zoom about the pointer, and Space pans", async ({ page, admin }) => {
    await openNewProject(page, admin, LINKED_SCREENS);
    const [focus] = await toWindowPoints(page, [200, 600]);
    const initialWidth = (await measurePicture(page)).width;

    await page.mouse.move(focus.x, focus.y);
    await page.keyboard.down("Control");
    await page.mouse.wheel(0, -100);
    await page.keyboard.up("Control");
    await expect.poll(async () => (await measurePicture(page)).width).toBeGreaterThan(initialWidth);
    await page.keyboard.down("Space");
    await page.mouse.down();
    await page.mouse.move(focus.x, focus.y + 50);

    const [movedFocus] = await toWindowPoints(page, [200, 600]);
    expect(Math.hypot(movedFocus.x - focus.x, movedFocus.y - focus.y - 50)).toBeLessThan(1);
  });

  test("a link is made and played by keyboard alone", async ({ page, admin }) => {
    const elementsResponse = page.waitForResponse(/\/elements$/);
    const { projectId, screenIds } = await openNewProject(page, admin, {
      Home: { image: CARD_IMAGE },
      Detail: {},
    });
    const option = page.getByRole("dialog").getByRole("radio", { name: "Detail" });
    await (await elementsResponse).finished();
    await measurePicture(page);

    for (const key of ["n", "Shift+E", "l"]) await page.keyboard.press(key);
    await expect(async () => {
      await page.keyboard.press("Tab");
      await expect(option).toBeFocused({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await page.keyboard.press("Space");
    await expect(option).toBeHidden();
    await page.keyboard.press("p");
    await getPlaySurface(page).expectScreen("Home");
    await page.getByRole("button", { name: "Go to Detail" }).press("Enter");

    await getPlaySurface(page).expectScreen("Detail");
    await expect
      .poll(() => fetchHotspotBoxes(admin, projectId, screenIds.Home))
      .toEqual([matchDetectedBox(BUTTON_BOX)]);
  });

  test("a teammate's edit during a drag is merged with it", async ({ page, admin }) => {
    const { projectId, screenIds, hotspotIds } = await openNewProject(page, admin, LINKED_SCREENS);
    const pointer = await holdDrag(page, [100, 90], [120, 530]);

    await sendEdits(admin, projectId, [
      buildUpdate("hotspot", hotspotIds[0], { targetType: "back", x: 0.5 }),
    ]);
    await expect(page.getByRole("button", { name: "Hotspot: Back" })).toBeAttached();
    await pointer.end();

    await expect
      .poll(() => fetchHotspotBoxes(admin, projectId, screenIds.Home))
      .toEqual([[60, 500, 120, 60], SECOND_BOX]);
    await expect(page.getByRole("button", { name: "Hotspot: Back" })).toBeAttached();
  });

  test("a teammate's edit leaves a half-typed address alone", async ({ page, admin }) => {
    const { projectId, hotspotIds } = await openNewProject(page, admin, LINKED_SCREENS);
    await pressPicture(page, [100, 90]);
    await page.getByRole("tab", { name: "URL" }).click();
    await page.keyboard.type("example");

    await sendEdits(admin, projectId, [
      buildUpdate("hotspot", hotspotIds[0], { targetType: "back" }),
    ]);
    await expect(page.getByRole("button", { name: "Hotspot: Back" })).toBeAttached();
    await page.keyboard.type(".test/help\n");

    await expect
      .poll(async () => (await fetchProject(admin, projectId)).hotspots.map(({ url }) => url))
      .toContain("https://example.test/help");
  });

  test("a right click opens the hotspot's menu", async ({ page, admin }) => {
    await openNewProject(page, admin, LINKED_SCREENS);
    const [{ x, y }] = await toWindowPoints(page, [100, 90]);

    await page.mouse.click(x, y, { button: "right" });
    await page.getByRole("menuitem", { name: "Duplicate" }).click();

    await expect(page.getByRole("button", { name: "Hotspot: Detail" })).toHaveCount(3);
  });
});
