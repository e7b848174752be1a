import { createAdmin, createMember } from "../support/accounts";
import { fetchProject } from "../support/content";
import { uploadImage } from "../support/images";
import { generateOutline } from "../support/outline";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, signIn, test } from "./support/fixtures";
import { openTouchScreen } from "./support/gestures";
import {
  getButton,
  getCard,
  getGrid,
  getMenuItem,
  getPoint,
  readGrid,
  sendOutline,
} from "./support/project-pages";

const SHOP = { Home: { links: ["Cart"] }, Cart: { links: ["Done"] }, Done: {} };

test("deleting a screen says what it unlinks, and Undo restores the link", async ({
  page,
  admin,
  press,
}) => {
  await page.goto((await sendOutline(admin, SHOP)).url);
  await press(getButton(page, "Actions for Done"));
  await press(getMenuItem(page, "Delete"));
  await expect(page.getByRole("dialog")).toContainText("This will unlink 1 hotspot on Cart.");
  await press(getButton(page.getByRole("dialog"), "Delete"));
  await expect(getGrid(page).getByText("1 unlinked")).toBeVisible();

  await press(getButton(page, "Undo"));

  await expect.poll(() => readGrid(page)).toEqual(["Home", "Cart", "Done"]);
  await expect(getGrid(page).getByText("1 unlinked")).toBeHidden();
});

test("the header undoes a deletion after its toast has gone @touch", async ({ page, admin }) => {
  await page.clock.install();
  await page.goto((await sendOutline(admin, SHOP)).url);
  await getButton(page, "Actions for Done").tap();
  await getMenuItem(page, "Delete").tap();
  await getButton(page.getByRole("dialog"), "Delete").tap();
  await expect(getButton(page, "Undo")).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(getButton(page, "Undo")).toBeHidden();

  await getButton(page, "Undo last change").tap();

  await expect.poll(() => readGrid(page)).toEqual(["Home", "Cart", "Done"]);
});

test("a deleted screen can be restored after a reload @mouse", async ({ page, admin }) => {
  const { url, ids } = await sendOutline(admin, SHOP);
  await admin.request("DELETE", `/screens/${ids.Cart}`);
  await page.goto(url);

  await getButton(page, "Project actions").click();
  await getMenuItem(page, "Recently deleted").click();
  await getButton(page, "Restore Cart").click();

  await expect.poll(() => readGrid(page)).toEqual(["Home", "Cart", "Done"]);
});

test("selected screens move to a new section @touch @journey", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, SHOP)).url);
  const touchScreen = await openTouchScreen(page);
  await touchScreen.start(await getPoint(getCard(page, "Cart")));
  await expect(page.getByText("1 selected")).toBeVisible();
  await touchScreen.end();
  await getCard(page, "Done").tap();

  await getButton(page, "Move to section").tap();
  await getMenuItem(page, "New section").tap();
  await page.getByRole("textbox", { name: "Name" }).fill("Checkout");
  await getButton(page, "Create").tap();

  await expect
    .poll(() => readGrid(page))
    .toEqual(["Checkout, 2 screens", "Cart", "Done", "No section, 1 screen", "Home"]);
});

test("a header and footer are applied to a range of screens, scaled by width @mouse", async ({
  page,
  admin,
}) => {
  const doubleScaleImage = await uploadImage(admin, { width: 780, height: 1688 });
  const { url, projectId } = await sendOutline(admin, { A: {}, B: doubleScaleImage, C: {}, D: {} });
  await page.goto(url);
  await getCard(page, "A").click({ modifiers: ["ControlOrMeta"] });
  await getCard(page, "C").click({ modifiers: ["Shift"] });

  await getButton(page, "Header and footer").click();
  await page.getByRole("textbox", { name: "Header height" }).fill("80");
  await page.getByRole("textbox", { name: "Footer height" }).fill("60 px");
  await getButton(page, "Apply").click();

  await expect
    .poll(async () =>
      (await fetchProject(admin, projectId)).screens.map((screen) => [
        screen.headerPx,
        screen.footerPx,
      ]),
    )
    .toEqual([
      [80, 60],
      [160, 120],
      [80, 60],
      [0, 0],
    ]);
});

test("a screen is copied and pasted into another project by keyboard @mouse", async ({
  page,
  admin,
}) => {
  await sendOutline(admin, { Intro: {} }, "Other project");
  await page.goto((await sendOutline(admin, SHOP)).url);
  await getCard(page, "Home").press("ArrowRight");
  await expect(getCard(page, "Cart")).toBeFocused();

  await page.keyboard.press("ControlOrMeta+c");
  await getButton(page.getByRole("navigation"), "Other project").click();
  await expect(getCard(page, "Intro")).toBeVisible();
  await page.keyboard.press("ControlOrMeta+v");

  await expect.poll(() => readGrid(page)).toEqual(["Intro", "Cart"]);
});

test("a collapsed section stays collapsed after a reload @touch", async ({ page, admin }) => {
  await page.goto(
    (await sendOutline(admin, { A: { section: "First" }, B: { section: "Second" } })).url,
  );

  await getButton(page, "First, 1 screen").tap();
  await page.reload();

  await expect.poll(() => readGrid(page)).toEqual(["First, 1 screen", "Second, 1 screen", "B"]);
});

test("a viewer's grid has no editing controls @mouse", async ({ page, context, server }) => {
  const admin = await createAdmin(server);
  await signIn(context, await createMember(server, admin.orgId, "viewer"));

  await page.goto((await sendOutline(admin, { Home: { section: "Shop" } })).url);
  await getCard(page, "Home").hover();

  await expect(getGrid(page).getByRole("button")).toHaveCount(2);
  await expect(getButton(page, "Add screens")).toBeHidden();
});

test("a large grid mounts only the rows near the viewport @mouse", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, generateOutline(400))).url);
  await getCard(page, "Screen 0").hover();

  await page.mouse.wheel(0, 100_000);

  await expect(getCard(page, "Screen 399")).toBeInViewport();
  expect((await readGrid(page)).length).toBeLessThan(80);
});

test("the grid has no serious accessibility violation while selecting @mouse", async ({
  page,
  admin,
}) => {
  await page.goto(
    (await sendOutline(admin, { Home: { section: "Shop", links: [{}] }, Cart: { timer: "Home" } }))
      .url,
  );
  await getCard(page, "Home").press("x");
  await expect(page.getByText("1 selected")).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("returning from the editor restores the scroll offset and the keyboard focus @mouse", async ({
  page,
  admin,
}) => {
  await page.goto((await sendOutline(admin, generateOutline(100))).url);
  await getGrid(page).evaluate((grid) => (grid.scrollTop = 4700));
  await getCard(page, "Screen 68").press("Enter");
  await expect(getGrid(page)).toBeHidden();

  await page.goBack();

  await expect(getCard(page, "Screen 68")).toBeFocused();
  await expect(getGrid(page)).toHaveJSProperty("scrollTop", 4700);
});

test("after Delete, the next card has the focus @mouse", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, SHOP)).url);
  await getCard(page, "Home").press("ArrowRight");
  await expect(getCard(page, "Cart")).toBeFocused();

  await page.keyboard.press("Delete");
  await getButton(page.getByRole("dialog"), "Delete").press("Enter");

  await expect(getCard(page, "Done")).toBeFocused();
});

test("the thumbnail size is kept after a reload @mouse", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, SHOP)).url);
  const measureWidth = async () => (await getCard(page, "Home").boundingBox())!.width;
  const mediumWidth = await measureWidth();

  await getButton(page, "Thumbnail size").click();
  await page.getByRole("menu").getByText("Large").click();
  await page.reload();

  await expect.poll(measureWidth).toBeGreaterThan(1.3 * mediumWidth);
});
