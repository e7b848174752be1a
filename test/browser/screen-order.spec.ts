import { expect, test } from "./support/fixtures";
import { dragPointer } from "./support/gestures";
import {
  getButton,
  getCard,
  getMenuItem,
  getPoint,
  readGrid,
  sendOutline,
} from "./support/project-pages";

const OUTLINE = { A: { section: "First" }, B: { section: "First" }, C: { section: "Second" } };

test("a card is dragged into another section @mouse", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, OUTLINE)).url);

  await dragPointer(
    page,
    await getPoint(getCard(page, "A")),
    await getPoint(getCard(page, "C"), 0.9, 0.3),
  );

  await expect
    .poll(() => readGrid(page))
    .toEqual(["First, 1 screen", "B", "Second, 2 screens", "C", "A"]);
});

test("a screen is dragged by its handle into another section @touch", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, OUTLINE)).url);
  await getButton(page, "Project actions").tap();
  await getMenuItem(page, "Reorder screens").tap();
  const getHandle = (name: string) => page.getByRole("slider", { name: `Position of ${name}` });

  await dragPointer(
    page,
    await getPoint(getHandle("A")),
    await getPoint(getHandle("C"), 0.5, 0.9),
    16,
  );
  await expect(getHandle("A")).toHaveAttribute("aria-valuenow", "3");
  await getButton(page, "Done").tap();

  await expect
    .poll(() => readGrid(page))
    .toEqual(["First, 1 screen", "B", "Second, 2 screens", "C", "A"]);
});

test("a card keeps focus while the keyboard moves it into another section @mouse", async ({
  page,
  admin,
}) => {
  await page.goto((await sendOutline(admin, OUTLINE)).url);

  await getCard(page, "B").press("ControlOrMeta+ArrowRight");

  await expect
    .poll(() => readGrid(page))
    .toEqual(["First, 1 screen", "A", "Second, 2 screens", "B", "C"]);
  await expect(getCard(page, "B")).toBeFocused();
});

test("a section moves with its screens @mouse", async ({ page, admin }) => {
  await page.goto((await sendOutline(admin, OUTLINE)).url);

  await getButton(page, "Actions for section Second").click();
  await getMenuItem(page, "Move up").click();

  await expect
    .poll(() => readGrid(page))
    .toEqual(["Second, 1 screen", "C", "First, 2 screens", "A", "B"]);
});
