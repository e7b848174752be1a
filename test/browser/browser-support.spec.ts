import { getPicture, openNewProject } from "./support/editor";
import { expect, test } from "./support/fixtures";

test("the app starts without screen.orientation @mouse", async ({ page, admin }) => {
  await page.addInitScript(() => delete Screen.prototype.orientation);
  await page.goto(admin.serverUrl);
  await expect(page.getByText("No projects yet")).toBeVisible();
});

test("a right click in the editor suppresses the browser's menu @mouse", async ({
  page,
  admin,
}) => {
  await openNewProject(page, admin, { Home: {} });
  await page.evaluate(() =>
    addEventListener("contextmenu", (event) => (window.menuEvent = event), true),
  );

  await getPicture(page).click({ button: "right", force: true });

  expect(await page.evaluate(() => window.menuEvent.defaultPrevented)).toBe(true);
});
