import { PROTOCOL_HEADER, PROTOCOL_NUMBER } from "@taptrail/protocol/protocol-number";
import { createUser } from "../support/accounts";
import { createProject, fetchProject } from "../support/content";
import { addFromFiles, createImageFile, fetchUploadedNames } from "./support/add-screens";
import { expect, signIn } from "./support/fixtures";
import { test } from "./support/projects-page";

test("Members recovers by itself after failed requests @mouse", async ({ page, admin }) => {
  await page.route("**/memberships", (route) => route.abort(), { times: 2 });
  await page.goto(`${admin.serverUrl}/org/${admin.orgId}/members`);

  await expect(page.getByText("Test Admin (you)")).toBeVisible({ timeout: 20_000 });
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
});

test("a server error does not read as offline @mouse", async ({ page, admin }) => {
  await page.route("**/memberships", (route) => route.fulfill({ status: 500, body: "Error" }));
  await page.goto(`${admin.serverUrl}/org/${admin.orgId}/members`);

  await expect(page.getByText("Something went wrong on the server")).toBeVisible();
  await expect(page.getByText(/offline/i)).toBeHidden();
});

test("a newer server's unknown value reloads the app once, and keeps the queue @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  const projectId = await createProject(admin, "Checkout");
  await projectsPage.open(admin);
  let reloadCount = 0;
  page.on("request", (request) => (reloadCount += Number(request.isNavigationRequest())));
  const headers = { [PROTOCOL_HEADER]: String(PROTOCOL_NUMBER + 1) };
  await page.route(`**/projects/${projectId}`, (route) =>
    route.fulfill({ headers, json: { change: "unknown" } }),
  );

  await Promise.all([page.waitForEvent("load"), projectsPage.renameItem("Checkout", "Basket")]);
  await page.getByRole("button", { name: "1 change waiting" }).click();
  await expect(page.getByRole("dialog")).toContainText("The server is newer than this app");
  await page.unrouteAll();

  await expect(page.getByText("Nothing is waiting to be sent")).toBeVisible({ timeout: 30_000 });
  expect((await fetchProject(admin, projectId)).project.name).toBe("Basket");
  expect(reloadCount).toBe(1);
});

test("an edit that a deleted project refused is sent by Try again @touch @journey", async ({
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
  await press(page.getByRole("button", { name: "1 change refused" }));
  await admin.request("POST", `/projects/${projectId}/restore`);

  await projectsPage.pressDialogButton("Try again");

  await expect(page.getByText("All changes saved")).toBeVisible();
  expect((await fetchProject(admin, projectId)).project.name).toBe("Basket");
});

test("screens are added after the browser drops IndexedDB @mouse", async ({
  page,
  admin,
  press,
}) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    window.usedDatabases = new Set();
    IDBDatabase.prototype.transaction = function (...args) {
      window.usedDatabases.add(this);
      return transaction.apply(this, args);
    };
  });
  const projectId = await createProject(admin);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await expect(page.getByRole("button", { name: "Add from files" })).toBeVisible();
  await page.evaluate(() => window.usedDatabases.forEach((database) => database.close()));

  await addFromFiles(page, press, [createImageFile("Home.png")]);

  await expect(page.locator("img[src^='blob:']").first()).toBeAttached();
  await expect.poll(() => fetchUploadedNames(admin, projectId)).toEqual(["Home"]);
});

test("a name corrected after a lost reply names the new org @mouse", async ({
  page,
  server,
  context,
}) => {
  const user = await createUser(server);
  await signIn(context, user);
  // Without the socket, the app does not learn of the org by itself.
  await page.routeWebSocket("**/ws", () => {});
  await page.goto(server.url);
  const nameField = page.getByRole("textbox", { name: "Organisation name" });
  await nameField.fill("Stduio");
  await page.route("**/orgs", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await nameField.press("Enter");
  await expect(page.getByText("Can't reach the server")).toBeVisible();

  await nameField.fill("Studio");
  await nameField.press("Enter");

  await expect(page.getByText("No projects yet")).toBeVisible();
  expect((await user.request("GET", "/orgs")).body.items).toMatchObject([{ name: "Studio" }]);
});
