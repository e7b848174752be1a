import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { addFromFiles, fetchUploadedNames } from "../browser/support/add-screens";
import { TOUCH_DEVICE } from "../browser/support/devices";
import { expect, test } from "../browser/support/fixtures";
import { getPlaySurface } from "../browser/support/play-surface";
import { expectNoSeams } from "../browser/support/tile-seams";
import { createProject } from "../support/content";
import { SAMPLES_DIRECTORY } from "../support/samples";

test.skip(!SAMPLES_DIRECTORY, "Needs SAMPLES_DIR");
test.use(TOUCH_DEVICE);

test("the 1170 x 43845 page scrolls in Play with no seams", async ({ page, admin, press }) => {
  const path = join(SAMPLES_DIRECTORY, "images/tall/full-page.png");
  const projectId = await createProject(admin);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await addFromFiles(page, press, [path]);
  await expect
    .poll(() => fetchUploadedNames(admin, projectId), { timeout: 180_000 })
    .toEqual(["full-page"]);

  await press(page.getByRole("button", { name: "Play" }));
  await getPlaySurface(page).expectScreen("full-page");

  await expectNoSeams(page, await readFile(path));
});
