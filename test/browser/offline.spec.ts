import { createProject } from "../support/content";
import { readPdfPages } from "../support/exported-files";
import { addScreen } from "../support/images";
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
  await expect(page.getByText("1 change waiting")).toBeVisible();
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
  await expect(page.getByText("1 change not saved")).toBeVisible();
  const dialogEvent = page.waitForEvent("dialog");

  await page.close({ runBeforeUnload: true });

  expect((await dialogEvent).type()).toBe("beforeunload");
});

test.describe("with the service worker @mouse", () => {
  test.use({ serviceWorkers: "allow" });

  function waitForServiceWorker(page) {
    return expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe("activated");
  }

  test("the app reloads offline and opens a page that it had not loaded @journey", async ({
    page,
    admin,
    context,
    projectsPage,
  }) => {
    await createProject(admin, "Checkout");
    await projectsPage.open(admin);
    await waitForServiceWorker(page);
    await (await context.newCDPSession(page)).send("Network.clearBrowserCache");

    await context.setOffline(true);
    await page.reload();

    await expect(projectsPage.getButton("Checkout")).toBeVisible();
    await page.getByRole("button", { name: "Settings" }).click();
    await expect(page).toHaveTitle(/^Settings/);
    expect(
      await page.evaluate(async () => (await document.fonts.load("1em Inter_600SemiBold")).length),
    ).toBe(1);
  });

  test("a PDF exports offline from cached images", async ({ page, admin, context }) => {
    const projectId = await createProject(admin);
    await addScreen(admin, projectId);
    const tileDownload = page.waitForResponse(/tile-0/);
    await page.goto(`${admin.serverUrl}/project/${projectId}`);
    await (await tileDownload).finished();
    await waitForServiceWorker(page);
    await context.setOffline(true);
    const downloadEvent = page.waitForEvent("download");

    await page.getByRole("button", { name: "Export" }).click();
    await page.getByRole("radio", { name: "PDF" }).click();
    await page.getByRole("button", { name: "Export PDF" }).click();

    expect(readPdfPages(await (await downloadEvent).path())).toHaveLength(1);
  });

  test("API responses and public pages bypass it", async ({ page, admin, projectsPage }) => {
    await projectsPage.open(admin);
    await waitForServiceWorker(page);

    for (const path of ["/s/unknown", "/t/unknown", "/orgs", "/health"]) {
      const response = await page.goto(admin.serverUrl + path);
      expect(response.fromServiceWorker(), path).toBe(false);
    }
  });
});
