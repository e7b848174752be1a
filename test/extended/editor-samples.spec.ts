import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { dragOnPicture, getPicture, pressPicture } from "../browser/support/editor";
import { expect, test } from "../browser/support/fixtures";
import { getPlaySurface } from "../browser/support/play-surface";
import { createProject, fetchProject } from "../support/content";
import { SAMPLES_DIRECTORY } from "../support/samples";

/** The screenshots' size in design points, in which all positions below are given. */
const DESIGN_SIZE = { width: 390, height: 867 };

/** `from` and `to` are the numbers in the file names. */
const OVERVIEW_TAB = { from: 1, to: 1, point: [62, 792] };
const MEDICINE_TAB = { from: 1, to: 2, point: [195, 792] };
const ANALYSIS_TAB = { from: 1, to: 6, point: [327, 792] };
const REMINDER_BELL = { from: 1, to: 5, point: [41, 399] };
const MEDICINE_CARD = { from: 2, to: 3, point: [280, 300] };
const ADVANCED_SETTINGS = { from: 3, to: 4, point: [210, 435] };
const TABLE_TOGGLE = { from: 6, to: 7, point: [104, 122] };
const CALENDAR_TOGGLE = { from: 7, to: 8, point: [163, 122] };
const NOTIFICATION = { from: 5, to: 1, point: [200, 420] };

test("eight real screenshots are added, linked and played", async ({ page, admin }) => {
  test.skip(!SAMPLES_DIRECTORY, "SAMPLES_DIR is not set");
  const directory = join(SAMPLES_DIRECTORY, "images/screens-medtimer");
  const projectId = await createProject(admin);
  const fetchScreens = async () => (await fetchProject(admin, projectId)).screens;
  const surface = getPlaySurface(page);

  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add from files" }).click();
  await (
    await fileChooser
  ).setFiles((await readdir(directory)).map((name) => join(directory, name)));
  await expect
    .poll(async () => (await fetchScreens()).filter((screen) => screen.placeholder), {
      timeout: 90_000,
    })
    .toHaveLength(8);
  const names = (await fetchScreens()).map((screen) => screen.name);

  async function openScreen(number: number) {
    await page
      .getByRole("navigation")
      .getByRole("button", { name: names[number - 1] })
      .click();
    await expect(getPicture(page)).toHaveAccessibleName(`Image of ${names[number - 1]}`);
  }

  async function pickTarget(number: number) {
    await expect(page.getByRole("button", { name: "Unlinked hotspot" })).toBeAttached();
    await page.getByRole("radio", { name: names[number - 1] }).click();
  }

  await page.getByRole("main").getByRole("button", { name: names[0], exact: true }).click();
  for (const { point, to } of [OVERVIEW_TAB, MEDICINE_TAB, ANALYSIS_TAB]) {
    await pressPicture(page, point);
    await pickTarget(to);
  }
  await page.getByRole("button", { name: "Use on other screens" }).click();
  await expect(page.getByText("6 screens seem to have it too")).toBeVisible();
  await expect(page.getByRole("checkbox", { checked: false })).toHaveAccessibleName(names[4]);
  await page.getByRole("button", { name: "Use on 7 screens" }).click();

  for (const { from, point, to } of [
    REMINDER_BELL,
    MEDICINE_CARD,
    ADVANCED_SETTINGS,
    TABLE_TOGGLE,
    CALENDAR_TOGGLE,
  ]) {
    await openScreen(from);
    await pressPicture(page, point);
    await pickTarget(to);
  }
  await openScreen(NOTIFICATION.from);
  await dragOnPicture(page, [30, 330], [360, 510]);
  await pickTarget(NOTIFICATION.to);

  await page.getByRole("button", { name: "Play from here" }).click();
  await surface.expectScreen(names[NOTIFICATION.from - 1]);
  for (const {
    point: [x, y],
    to,
  } of [
    NOTIFICATION,
    MEDICINE_TAB,
    MEDICINE_CARD,
    ADVANCED_SETTINGS,
    ANALYSIS_TAB,
    TABLE_TOGGLE,
    CALENDAR_TOGGLE,
    OVERVIEW_TAB,
    REMINDER_BELL,
  ]) {
    await surface.tap([x / DESIGN_SIZE.width, y / DESIGN_SIZE.height]);
    await surface.expectScreen(names[to - 1]);
  }
});
