import { createProject } from "../support/content";
import { addScreen, renderImage } from "../support/images";
import { expect, test } from "./support/fixtures";
import { getPlaySurface } from "./support/play-surface";
import { expectNoSeams } from "./support/tile-seams";

/** Tile boundaries fall between device pixels, and grey differs from any backdrop. */
const TALL_IMAGE = { width: 700, height: 13_500, color: "gray" };

async function openProject(page, admin, image, subpath = "") {
  const projectId = await createProject(admin);
  await addScreen(admin, projectId, { name: "Feed", image });
  await page.goto(`${admin.serverUrl}/project/${projectId}${subpath}`);
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [info] = (await indexedDB.databases()).filter(({ name }) => name.endsWith("-files"));
    if (!info) return null;
    const database = await getResult(indexedDB.open(info.name));
    return getResult(database.transaction("contents").objectStore("contents").count());
  });
}

test("a tall screen has no seams between its tiles @touch", async ({ page, admin }) => {
  const image = await renderImage(TALL_IMAGE);
  await openProject(page, admin, image, "/play");
  await getPlaySurface(page).expectScreen("Feed");

  await expectNoSeams(page, image);
});

test("a screen of five tiles mounts only the two near the viewport @touch", async ({
  page,
  admin,
}) => {
  await openProject(page, admin, TALL_IMAGE, "/play");
  const surface = getPlaySurface(page);
  await surface.expectScreen("Feed");

  await expect(surface.locator.locator("img")).toHaveCount(2);
});

test("Clear in Settings deletes the cached images @mouse", async ({ page, admin }) => {
  await openProject(page, admin, {});
  await expect.poll(() => countStoredFiles(page)).toBe(2);

  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Clear cached images" }).click();

  await expect(page.getByText("0 MB", { exact: true })).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);
});

test("signing out deletes the cached images @mouse", async ({ page, admin }) => {
  await openProject(page, admin, {});
  await expect.poll(() => countStoredFiles(page)).toBe(2);

  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out", exact: true }).click();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
