import type { Page } from "@playwright/test";
import { fetchProject, sendEdits } from "../support/content";
import { buildUpdate } from "../support/edits";
import { generateOutline } from "../support/outline";
import { expect, test } from "./support/fixtures";
import { openTouchScreen } from "./support/gestures";
import { getPoint, sendOutline } from "./support/project-pages";

function getTile(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true });
}

/** Opens the editor on a hotspot that links to "Screen 40" of 100. */
async function openTargetPicker(page: Page, member) {
  const { url, ids, projectId } = await sendOutline(member, {
    Home: { links: ["Screen 40"] },
    ...generateOutline(100),
  });
  const { hotspots } = await fetchProject(member, projectId);
  const hotspotId = hotspots.find(({ screenId }) => screenId === ids.Home)!.id;
  await page.goto(`${url}/screen/${ids.Home}?hotspot=${hotspotId}`);
  await expect(getTile(page, "Screen 40")).toBeInViewport({ ratio: 0.9 });
  return { ids, projectId, hotspotId };
}

test("the picker scrolls to a target that a teammate chose", async ({ page, admin }) => {
  const { ids, projectId, hotspotId } = await openTargetPicker(page, admin);

  await sendEdits(admin, projectId, [
    buildUpdate("hotspot", hotspotId, { targetId: ids["Screen 85"] }),
  ]);

  await expect(getTile(page, "Screen 85")).toBeInViewport({ ratio: 0.9 });
});

test("Enter picks the screen whose name was typed, and ends the search @mouse", async ({
  page,
  admin,
}) => {
  await openTargetPicker(page, admin);
  const searchField = page.getByRole("textbox", { name: "Search screens" });

  await searchField.fill("screen 7");
  await searchField.press("Enter");

  await expect(getTile(page, "Screen 7")).toBeChecked();
  await expect(searchField).toBeEmpty();
});

test("hovering over a tile enlarges its screen @mouse", async ({ page, admin }) => {
  await openTargetPicker(page, admin);

  await getTile(page, "Screen 40").hover();

  await expect(page.getByTestId("enlarged-screen")).toContainText("Screen 40");
});

test("a long press enlarges a screen without picking it @touch", async ({ page, admin }) => {
  await openTargetPicker(page, admin);
  const touchScreen = await openTouchScreen(page);
  await getTile(page, "Screen 41").tap({ trial: true });

  await touchScreen.start(await getPoint(getTile(page, "Screen 41")));
  await expect(page.getByTestId("enlarged-screen")).toContainText("Screen 41");
  await touchScreen.end();

  await expect(page.getByTestId("enlarged-screen")).toBeHidden();
  await expect(getTile(page, "Screen 40")).toBeChecked();
});
