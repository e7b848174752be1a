import { createProject, fetchProject, sendEdits } from "../support/content";
import { buildScreen } from "../support/edits";
import { uploadImage } from "../support/images";
import {
  fetchHotspotBoxes,
  getScreenSettingsControl,
  getTargetOption,
  openNewProject,
  pressPicture,
} from "./support/editor";
import { buildHotspotAt, buildTabbedImage, TAB_BAR_HEIGHT } from "./support/editor-screens";
import { expect, test } from "./support/fixtures";
import { getPlaySurface } from "./support/play-surface";

/** 40 screens at 3x. The first 25 have the tab bar, and every fifth of those is long. */
async function createTabbedProject(admin) {
  const projectId = await createProject(admin);
  const [plainImage, ...tabbedImages] = await Promise.all([
    uploadImage(admin, { width: 1170, height: 2532 }),
    ...[844, 844, 844, 844, 1300].map((height, index) =>
      uploadImage(admin, buildTabbedImage(height, index)),
    ),
  ]);
  const screens = Array.from({ length: 40 }, (_, index) =>
    buildScreen(projectId, {
      ...(index < 25 ? tabbedImages[index % 5] : plainImage),
      name: `Screen ${index + 1}`,
    }),
  );
  await sendEdits(admin, projectId, screens);
  return projectId;
}

/** Counts every press and key that reaches the page from now on. */
function startActionCounter(page) {
  return page.evaluateHandle(() => {
    const counter = { actionCount: 0 };
    for (const type of ["pointerdown", "keydown", "wheel"])
      window.addEventListener(type, () => counter.actionCount++, true);
    return counter;
  });
}

test("five tabs are linked on 25 screens in at most 15 actions", async ({ page, admin, press }) => {
  const projectId = await createTabbedProject(admin);
  const surface = getPlaySurface(page);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  const counter = await startActionCounter(page);

  await press(page.getByRole("main").getByRole("button", { name: "Screen 1", exact: true }));
  for (const index of [0, 1, 2, 3, 4]) {
    await pressPicture(page, [39 + index * 78, 795]);
    await expect(page.getByRole("button", { name: "Unlinked hotspot" })).toBeAttached();
    await press(getTargetOption(page, `Screen ${index + 1}`));
  }
  await press(page.getByRole("button", { name: "Use on other screens" }));
  await press(page.getByRole("button", { name: "Use on 25 screens" }));

  expect((await counter.jsonValue()).actionCount).toBe(13);
  await expect.poll(async () => (await fetchProject(admin, projectId)).hotspots).toHaveLength(125);
  await press(page.getByRole("button", { name: "Play from here" }));
  await surface.expectScreen("Screen 1");
  for (const tabIndex of [4, 2]) {
    await surface.tap([0.1 + tabIndex * 0.2, 0.945]);
    await surface.expectScreen(`Screen ${tabIndex + 1}`);
  }
});

function buildSharedScreens() {
  const shared = { sharedId: crypto.randomUUID(), targetType: "back" };
  const screen = { hotspots: [buildHotspotAt([40, 60, 120, 60], shared)] };
  return { First: screen, Second: screen, Third: screen };
}

test("an edit reaches every screen until Detach @mouse @journey", async ({ page, admin }) => {
  const { projectId, screenIds } = await openNewProject(page, admin, buildSharedScreens());
  await pressPicture(page, [100, 90]);
  await expect(page.getByRole("complementary").getByText("Shared on 3 screens")).toBeVisible();

  await page.keyboard.press("Shift+ArrowDown");
  await page.getByRole("button", { name: "Detach" }).click();
  await page.keyboard.press("Shift+ArrowDown");

  await expect
    .poll(() => fetchHotspotBoxes(admin, projectId, screenIds.First))
    .toEqual([[40, 80, 120, 60]]);
  expect(await fetchHotspotBoxes(admin, projectId, screenIds.Third)).toEqual([[40, 70, 120, 60]]);
});

test("deleting a shared hotspot says how far it reached and offers Undo @touch", async ({
  page,
  admin,
}) => {
  const { projectId } = await openNewProject(page, admin, buildSharedScreens());
  const fetchHotspots = async () => (await fetchProject(admin, projectId)).hotspots;
  const toast = page.getByRole("status").filter({ hasText: "Deleted 1 hotspot from 3 screens" });
  await pressPicture(page, [100, 90]);

  await page.getByRole("button", { name: "Delete from 3 screens" }).tap();
  await expect.poll(fetchHotspots).toHaveLength(0);
  await toast.getByRole("button", { name: "Undo" }).tap();

  await expect.poll(fetchHotspots).toHaveLength(3);
});

test("a footer is applied to the screens that have the same bar @mouse", async ({
  page,
  admin,
}) => {
  const footerPx = TAB_BAR_HEIGHT * 3;
  const { projectId } = await openNewProject(page, admin, {
    Source: { image: buildTabbedImage(844, 0), footerPx },
    Match: { image: buildTabbedImage(844, 1) },
    Plain: {},
  });

  await getScreenSettingsControl(page).click();
  await page.getByRole("button", { name: "Apply to other screens" }).click();
  await page.getByRole("button", { name: "Apply to 1 screen" }).click();

  await expect
    .poll(async () =>
      (await fetchProject(admin, projectId)).screens.map((screen) => screen.footerPx),
    )
    .toEqual([footerPx, footerPx, 0]);
});

async function shareOverOwnHotspot(page, admin, press) {
  const buildScreenWithTab = (fields) => ({
    hotspots: [buildHotspotAt([0, 770, 390, 60], fields)],
  });
  const project = await openNewProject(page, admin, {
    First: buildScreenWithTab({ to: "First" }),
    Second: buildScreenWithTab({ targetType: "back" }),
  });
  await pressPicture(page, [100, 800]);
  await press(page.getByRole("button", { name: "Use on other screens" }));
  // "Second" has the same picture, so it is ticked already.
  await press(page.getByRole("switch", { name: "Replace 1 hotspot already there" }));
  await press(page.getByRole("button", { name: "Use on 2 screens" }));
  return project;
}

test("sharing offers to replace a screen's own hotspot @mouse", async ({ page, admin, press }) => {
  const { projectId, screenIds } = await shareOverOwnHotspot(page, admin, press);

  await expect
    .poll(async () => (await fetchProject(admin, projectId)).hotspots)
    .toMatchObject([{ targetId: screenIds.First }, { targetId: screenIds.First }]);
});

test("the toast stays clear of the bar that was just shared", async ({ page, admin, press }) => {
  await shareOverOwnHotspot(page, admin, press);

  const toast = page.getByRole("status").filter({ hasText: "Shared on 2 screensUndo" });
  await expect.poll(async () => (await toast.boundingBox()).y).toBeLessThan(200);
});
