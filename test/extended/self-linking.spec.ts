import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Locator, Page } from "@playwright/test";
import { containsPoint } from "@taptrail/core/geometry/rect";
import { expect } from "../browser/support/fixtures";
import { test } from "../browser/support/reading-fixtures";
import { createProject, fetchProject } from "../support/content";
import { SAMPLES_DIRECTORY } from "../support/samples";

const MAX_ACTION_COUNT = 20;
const READING_TIMEOUT_MS = 540_000;

/** Performs a user's actions, and counts each drop, click and scroll by one window. */
function createActionCounter(page: Page) {
  const user = {
    actionCount: 0,
    async dropFiles(files: string[]) {
      const session = await page.context().newCDPSession(page);
      const data = { items: [], files, dragOperationsMask: 1 };
      for (const type of ["dragEnter", "dragOver", "drop"] as const)
        await session.send("Input.dispatchDragEvent", { type, x: 700, y: 500, data });
      user.actionCount += 1;
    },
    async click(locator: Locator) {
      await locator.click();
      user.actionCount += 1;
    },
    async scrollTo(locator: Locator) {
      const { width, height } = page.viewportSize()!;
      const isInView = async () =>
        (await locator.isVisible()) && (await locator.boundingBox())!.y < height - 40;
      await page.mouse.move(width / 2, height / 2);
      while (user.actionCount <= MAX_ACTION_COUNT && !(await isInView())) {
        await page.mouse.wheel(0, 0.8 * height);
        await page.waitForTimeout(500);
        user.actionCount += 1;
      }
    },
  };
  return user;
}

test("framework7-ios goes from dropped files to exactly its 55 links in at most 20 actions", async ({
  page,
  admin,
}, testInfo) => {
  test.skip(!SAMPLES_DIRECTORY, "SAMPLES_DIR is not set");
  test.slow();
  const directory = join(SAMPLES_DIRECTORY, "apps/framework7-ios");
  const controlsByName = JSON.parse(await readFile(join(directory, "controls.json"), "utf8"));
  const names = Object.keys(controlsByName);
  const projectId = await createProject(admin);
  const user = createActionCounter(page);

  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await expect(page.getByRole("button", { name: "Add from files" })).toBeVisible();
  await user.dropFiles(names.map((name) => join(directory, "first", `${name}.png`)));
  await expect(page.getByText(/^\d+ links found$/)).toBeVisible({ timeout: READING_TIMEOUT_MS });

  const { screens } = await fetchProject(admin, projectId);
  const getScreenId = (name) => screens.find(({ sourceName }) => sourceName === `${name}.png`)?.id;
  const realLinks = names.flatMap((name) =>
    controlsByName[name]
      .filter(({ target }) => target !== null)
      .map(({ tap: [x, y], target }) => ({ x, y, name, target })),
  );
  const isSameLink = (link, real) =>
    link.screenId === getScreenId(real.name) &&
    containsPoint(link, real) &&
    (real.target === "back"
      ? link.targetType === "back"
      : link.targetId === getScreenId(real.target));
  const listWrongLinks = (links) =>
    links.filter((link) => !realLinks.some((real) => isSameLink(link, real)));

  await user.click(page.getByRole("button", { name: "Review suggested links" }));
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  const suggestions = await admin.request("GET", `/projects/${projectId}/link-suggestions`);
  for (const { label } of listWrongLinks(suggestions.body.items)) {
    const checkbox = page.getByRole("checkbox", { name: `“${label}” goes` });
    await user.scrollTo(checkbox);
    await user.click(checkbox);
  }
  await user.click(page.getByRole("button", { name: "Add 55 links" }));

  const fetchHotspots = async () => (await fetchProject(admin, projectId)).hotspots;
  await expect.poll(fetchHotspots).toHaveLength(55);
  const hotspots = await fetchHotspots();
  expect(realLinks.filter((real) => !hotspots.some((link) => isSameLink(link, real)))).toEqual([]);
  testInfo.annotations.push({ type: "actions", description: String(user.actionCount) });
  expect(user.actionCount).toBeLessThanOrEqual(MAX_ACTION_COUNT);
});
