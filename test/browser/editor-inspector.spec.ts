import { createAdmin, createMember } from "../support/accounts";
import { fetchProject } from "../support/content";
import { createPlayProject } from "../support/play-project";
import { findAccessibilityViolations } from "./support/accessibility";
import {
  dragOnPicture,
  enterText,
  getScreenSettingsControl,
  getTargetOption,
  openEditor,
  openNewProject,
  pressPicture,
} from "./support/editor";
import { LINKED_SCREENS } from "./support/editor-screens";
import { expect, signIn, test } from "./support/fixtures";

test("the hotspot in the address is selected, in an accessible editor", async ({ page, admin }) => {
  const { projectId, screenIds, hotspotIds } = await createPlayProject(admin, LINKED_SCREENS);

  await openEditor(page, admin, projectId, screenIds.Home, `?hotspot=${hotspotIds[1]}`);

  await expect(getTargetOption(page, "Detail")).toBeChecked();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("a refused value is explained beside its field @mouse", async ({ page, admin }) => {
  await openNewProject(page, admin, { Home: { timerMs: 2000, timerTo: "Next" }, Next: {} });
  await getScreenSettingsControl(page).click();

  await enterText(page, "Name", " ");
  await enterText(page, "Header height", "900");
  await enterText(page, "Moves on after", "45");

  await expect(page.getByRole("complementary").getByRole("alert")).toHaveText([
    "Enter a name",
    "Leave some room between the header and the footer",
    "Use a time from 0.5 to 30 seconds",
  ]);
});

test("a resized screen is checked, renamed and made the start @touch", async ({ page, admin }) => {
  const { projectId, screenIds } = await createPlayProject(admin, {
    First: {},
    Second: { isResized: true },
  });
  await openEditor(page, admin, projectId, screenIds.Second);

  await page.getByRole("button", { name: "Done checking" }).tap();
  await getScreenSettingsControl(page).tap();
  await enterText(page, "Name", "ホーム");
  await page.getByRole("button", { name: "Set as start screen" }).tap();

  await expect
    .poll(() => fetchProject(admin, projectId))
    .toMatchObject({
      project: { startScreenId: screenIds.Second },
      screens: [{ name: "First" }, { name: "ホーム", isResized: false }],
    });
});

test("a viewer can inspect a hotspot but not change it @mouse", async ({
  page,
  context,
  server,
}) => {
  const owner = await createAdmin(server);
  const viewer = await createMember(server, owner.orgId, "viewer");
  const { projectId, screenIds } = await createPlayProject(owner, LINKED_SCREENS);
  const inspector = page.getByRole("complementary");
  await signIn(context, viewer);
  await openEditor(page, viewer, projectId, screenIds.Home);

  await dragOnPicture(page, [60, 500], [200, 600]);
  await pressPicture(page, [100, 90]);
  await page.keyboard.press("Delete");

  await expect(inspector).toContainText("Push, 300 ms");
  await expect(inspector.getByRole("tab")).toHaveText(["Hotspot", "Screen"]);
  await expect(inspector.getByRole("button")).toHaveText(["Open the target screen"]);
  await expect(page.getByRole("main").getByRole("button", { name: /hotspot/i })).toHaveCount(2);
});
