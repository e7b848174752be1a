import { fetchProject, sendEdits } from "../support/content";
import { buildScreen, buildUpdate } from "../support/edits";
import { generateOutline } from "../support/outline";
import { expect, signIn, test } from "./support/fixtures";
import {
  getButton,
  getCard,
  getGrid,
  getMenuItem,
  getPoint,
  readGrid,
  sendOutline,
} from "./support/project-pages";

test("a rename made offline appears on a second device after reconnecting @journey", async ({
  page,
  context,
  browser,
  admin,
  press,
}) => {
  const { url, projectId } = await sendOutline(admin, { Home: {} });
  const secondContext = await browser.newContext();
  await signIn(secondContext, admin);
  const secondPage = await secondContext.newPage();
  await Promise.all([page.goto(url), secondPage.goto(url)]);
  await expect(getCard(secondPage, "Home")).toBeVisible();
  await expect(getCard(page, "Home")).toBeVisible();

  await context.setOffline(true);
  await press(getButton(page, "Actions for Home"));
  await press(getMenuItem(page, "Rename"));
  await page.getByRole("textbox", { name: "Name" }).fill("Welcome");
  await press(getButton(page, "Rename"));
  await expect(getCard(page, "Welcome")).toBeVisible();
  expect((await fetchProject(admin, projectId)).screens).toMatchObject([{ name: "Home" }]);
  await context.setOffline(false);

  await expect(getCard(secondPage, "Welcome")).toBeVisible();
  await secondContext.close();
});

test("a teammate's edits update the grid without scrolling it @touch", async ({ page, admin }) => {
  const { url, projectId, ids } = await sendOutline(admin, generateOutline(30));
  await page.goto(url);
  await getGrid(page).evaluate((grid) => (grid.scrollTop = 1000));
  await expect(getCard(page, "Screen 12")).toBeInViewport();

  await sendEdits(admin, projectId, [
    buildScreen(projectId),
    buildUpdate("screen", ids["Screen 12"], { name: "Renamed" }),
  ]);

  await expect(getCard(page, "Renamed")).toBeInViewport();
  await expect(getGrid(page)).toHaveJSProperty("scrollTop", 1000);
});

test("a teammate's edit does not interrupt a drag @mouse", async ({ page, admin }) => {
  const { url, projectId, ids } = await sendOutline(admin, { A: {}, B: {}, C: {} });
  await page.goto(url);
  await getCard(page, "A").hover();
  const { x, y } = await getPoint(getCard(page, "C"), 0.9);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });

  await sendEdits(admin, projectId, [
    buildUpdate("screen", ids.B, { name: "Renamed", afterId: null }),
  ]);
  await expect(getCard(page, "Renamed")).toBeVisible();
  await page.mouse.up();

  await expect.poll(() => readGrid(page)).toEqual(["Renamed", "C", "A"]);
});
