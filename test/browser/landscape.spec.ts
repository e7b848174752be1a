import type { Page } from "@playwright/test";
import { sendEdits } from "../support/content";
import { buildCreate } from "../support/edits";
import { createPlayProject } from "../support/play-project";
import { addEndpoint } from "./support/api-docs";
import { TOUCH_DEVICE } from "./support/devices";
import { getTargetOption, measurePicture, openNewProject, pressPicture } from "./support/editor";
import { LINKED_SCREENS } from "./support/editor-screens";
import { expect, test } from "./support/fixtures";
import { choosePlayCommand } from "./support/play-menu";
import { getButton } from "./support/project-pages";

const LANDSCAPE_SIZES = [
  { width: 844, height: 390 },
  { width: 667, height: 375 },
];

async function rotateAndBack(page: Page) {
  for (const size of [LANDSCAPE_SIZES[0], TOUCH_DEVICE.viewport]) {
    await page.setViewportSize(size);
    await page.evaluate(() =>
      new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)),
    );
  }
}

for (const size of LANDSCAPE_SIZES) {
  test(`at ${size.width} wide the hotspot sheet opens beside the picture @touch`, async ({
    page,
    admin,
  }) => {
    await page.setViewportSize(size);
    await openNewProject(page, admin, LINKED_SCREENS);

    await pressPicture(page, [100, 90]);

    await expect(getTargetOption(page, "Detail")).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, "Done")).toBeInViewport({ ratio: 1 });
    const picture = await measurePicture(page);
    const sheet = await page.getByRole("region", { name: "Hotspot" }).boundingBox();
    expect(picture.width).toBeCloseTo(272);
    expect(picture.x + picture.width).toBeLessThan(sheet.x);
    await expect(page.getByRole("slider", { name: "Header handle" })).toBeInViewport({ ratio: 1 });
  });
}

test("Play keeps the whole window, and its API panel closes @touch", async ({ page, admin }) => {
  const { projectId, screenIds } = await createPlayProject(admin, { Shop: {} });
  const endpointId = await addEndpoint(admin, projectId, { path: "/basket" });
  await sendEdits(admin, projectId, [buildCreate("pin", { screenId: screenIds.Shop, endpointId })]);
  await page.setViewportSize(LANDSCAPE_SIZES[0]);
  await page.goto(`${admin.serverUrl}/project/${projectId}/play`);

  await choosePlayCommand(page, "API calls");
  await expect(page.getByText("/basket")).toBeVisible();
  await getButton(page, "Close").tap();

  await expect(page.getByText("/basket")).toBeHidden();
  expect(await page.getByTestId("play-stage").boundingBox()).toMatchObject(LANDSCAPE_SIZES[0]);
});

test("the hotspot sheet shows the longest transition whole @touch", async ({ page, admin }) => {
  await page.setViewportSize(LANDSCAPE_SIZES[1]);
  await openNewProject(page, admin, LINKED_SCREENS);
  await pressPicture(page, [100, 90]);
  await getButton(page, /ms$/).tap();

  await page.getByRole("radio", { name: "Slide right" }).tap();
  await getButton(page, "Change target").tap();

  const label = page.getByText("Slide right, 300 ms");
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test("Play does not enlarge a portrait prototype @touch", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, { Shop: {} });
  await page.setViewportSize(LANDSCAPE_SIZES[0]);

  await page.goto(`${admin.serverUrl}/project/${projectId}/play`);

  expect(await page.getByTestId("play-surface").boundingBox()).toEqual({
    x: 227,
    y: 0,
    width: 390,
    height: 390,
  });
});

test("a rotation keeps a half-typed address in the hotspot sheet @touch @journey", async ({
  page,
  admin,
}) => {
  await openNewProject(page, admin, LINKED_SCREENS);
  await pressPicture(page, [100, 90]);
  await page.getByRole("tab", { name: "URL" }).tap();
  const field = page.getByRole("textbox", { name: "Address" });
  await field.fill("https://");

  await rotateAndBack(page);

  await expect(field).toHaveValue("https://");
  await expect(field).toBeFocused();
});

test("a rotation keeps the text in a modal sheet @touch", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, { Shop: {} });
  await page.goto(`${admin.serverUrl}/project/${projectId}/api`);
  await getButton(page, "New endpoint").tap();
  const field = page.getByRole("textbox", { name: "Summary" });
  await field.fill("Lists the basket");

  await rotateAndBack(page);

  await expect(field).toHaveValue("Lists the basket");
});
