import { fetchProject } from "../support/content";
import { createPlayProject } from "../support/play-project";
import {
  dragOnPicture,
  fetchHotspotBoxes,
  getTargetOption,
  measurePicture,
  openNewProject,
  pressPicture,
} from "./support/editor";
import { expect, test } from "./support/fixtures";

const DIALOG = { image: { width: 280, height: 200, color: "lime" } };
const SNACKBAR = {
  image: { color: "none", shapes: '<rect x="16" y="740" width="358" height="56"/>' },
};
const TOP_BUTTON = { x: 0.1, y: 0.05, w: 0.5, h: 0.1 };
const ON_TOP_BUTTON = [120, 80];

const pollHotspots = (admin, projectId) =>
  expect.poll(async () => (await fetchProject(admin, projectId)).hotspots);

for (const [overlayKind, target] of [
  ["dialog", DIALOG],
  ["toast", SNACKBAR],
]) {
  test(`a drag and a pick link a ${overlayKind}, which shows in place @mouse`, async ({
    page,
    admin,
  }) => {
    const { projectId } = await openNewProject(page, admin, { Home: {}, Target: target });

    await dragOnPicture(page, [40, 60], [200, 110]);
    await getTargetOption(page, "Target").click();

    await expect(page.getByRole("img", { name: "Overlay: Target" })).toBeVisible();
    await pollHotspots(admin, projectId).toMatchObject([{ isOverlay: true, overlayKind }]);
  });
}

test("a dialog is dragged to its position", async ({ page, admin }) => {
  const hotspot = {
    x: 0.1,
    y: 0.3,
    w: 0.5,
    h: 0.05,
    to: "Dialog",
    isOverlay: true,
    overlayKind: "dialog",
  };
  const { projectId } = await openNewProject(page, admin, {
    Home: { hotspots: [hotspot] },
    Dialog: DIALOG,
  });
  await pressPicture(page, [120, 275]);
  await expect(page.getByRole("img", { name: "Overlay: Dialog" })).toBeVisible();
  await measurePicture(page);

  await dragOnPicture(page, [300, 340], [20, 340]);

  await pollHotspots(admin, projectId).toMatchObject([
    { overlayOffsetX: expect.closeTo(-55 / 390), overlayOffsetY: expect.closeTo(0) },
  ]);
});

test("a hotspot becomes a toggle with one pick @touch", async ({ page, admin }) => {
  const { projectId, screenIds } = await openNewProject(page, admin, {
    Off: { hotspots: [TOP_BUTTON] },
    On: {},
  });
  await pressPicture(page, ON_TOP_BUTTON);

  await page.getByRole("tab", { name: "Toggle" }).tap();
  await getTargetOption(page, "On").tap();

  await pollHotspots(admin, projectId).toMatchObject([
    { targetType: "toggle", targetId: screenIds.On },
  ]);
});

test("a whole-screen swipe leaves the picture free for drawing @mouse", async ({ page, admin }) => {
  const { projectId, screenIds } = await openNewProject(page, admin, {
    One: { hotspots: [{ ...TOP_BUTTON, to: "Two" }] },
    Two: {},
  });
  await pressPicture(page, ON_TOP_BUTTON);
  await page.getByRole("tab", { name: "Swipe left" }).click();
  await page.getByRole("switch", { name: "Whole screen" }).click();
  await expect(page.getByRole("button", { name: "Swipe left: Two" })).toBeVisible();

  await dragOnPicture(page, [40, 600], [160, 660]);

  await expect.poll(() => fetchHotspotBoxes(admin, projectId, screenIds.One)).toHaveLength(2);
});

test("Make a carousel links the selected screens both ways @mouse", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, { One: {}, Two: {}, Three: {} });
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await expect(page.getByText("Three", { exact: true })).toBeVisible();

  await page.keyboard.press("Control+a");
  await page.getByRole("button", { name: "Make a carousel" }).click();

  await pollHotspots(admin, projectId).toHaveLength(4);
});
