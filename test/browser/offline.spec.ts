import { createProject } from "../support/content";
import { expect } from "./support/fixtures";
import { test } from "./support/projects-page";

test("the save state counts waiting edits until the connection is back", async ({
  page,
  admin,
  context,
  projectsPage,
}) => {
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);
  const offlineBadge = page.getByText("Offline", { exact: true });

  await context.setOffline(true);
  await projectsPage.renameItem("Checkout", "Basket");
  await expect(offlineBadge).toBeVisible();
  await expect(page.getByRole("button", { name: "1 change waiting" })).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText("All changes saved")).toBeVisible();
  await expect(offlineBadge).toBeHidden();
});

test("a refused edit is listed with the server's message until it is dismissed @touch", async ({
  page,
  admin,
  context,
  press,
  projectsPage,
}) => {
  const projectId = await createProject(admin, "Checkout");
  await projectsPage.open(admin);
  await context.setOffline(true);
  await projectsPage.renameItem("Checkout", "Basket");
  await admin.request("DELETE", `/projects/${projectId}`);

  await context.setOffline(false);

  await expect(page.getByRole("alert")).toContainText("This project no longer exists");
  await press(page.getByRole("button", { name: "1 change refused" }));
  await expect(page.getByRole("dialog")).toContainText(
    "Rename project to “Basket”This project no longer exists",
  );
  await projectsPage.pressDialogButton("Dismiss");
  await expect(page.getByText("All changes saved")).toBeVisible();
});

test("closing the tab asks first when an edit could not be stored @mouse", async ({
  page,
  admin,
  context,
  projectsPage,
}) => {
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);
  await context.setOffline(true);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
  });
  await projectsPage.renameItem("Checkout", "Basket");
  await expect(page.getByRole("button", { name: "1 change not saved" })).toBeVisible();
  const dialogEvent = page.waitForEvent("dialog");

  await page.close({ runBeforeUnload: true });

  expect((await dialogEvent).type()).toBe("beforeunload");
});
