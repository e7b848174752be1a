import { createMember } from "../support/accounts";
import { createProject } from "../support/content";
import { addScreen } from "../support/images";
import { generateEmail, readLatestLink } from "../support/mail";
import { createStudy } from "../support/usability";
import { expect } from "./support/fixtures";
import { test } from "./support/projects-page";
import { readStoredRecords } from "./support/stored-records";

const fetchStatus = async (member, path) => (await member.request("GET", path)).status;

async function openWithCachedProject(page, admin) {
  await addScreen(admin, await createProject(admin, "Shop"));
  await page.goto(admin.serverUrl);
  await expect(page.locator("img[src^='blob:']").first()).toBeAttached();
}

async function queueRename(page, projectsPage) {
  await page.route("**/projects/*", (route) => route.abort());
  await Promise.all([
    page.waitForRequest("**/projects/*"),
    projectsPage.renameItem("Shop", "Unsent"),
  ]);
}

/** Sends a request about the membership of `admin`, as a second admin. */
async function changeMembership(server, admin, method, body?) {
  const otherAdmin = await createMember(server, admin.orgId, "admin");
  const { items } = (await admin.request("GET", `/orgs/${admin.orgId}/memberships`)).body;
  const { id } = items.find(({ userId }) => userId === admin.user.id);
  await otherAdmin.request(method, `/memberships/${id}`, body);
}

test("a deletion that does not reach the server leaves the project listed @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  await createProject(admin, "Shop");
  await projectsPage.open(admin);
  await page.route("**/projects/*", (route) => route.abort());

  await projectsPage.runMenuCommand("Shop", "Delete project");
  await projectsPage.pressDialogButton("Delete");

  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await expect(projectsPage.getButton("Shop")).toBeVisible();
});

test("a live test reads as deleted only once its link is dead @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  const { projectId, linkToken } = await createStudy(admin);
  await page.goto(`${admin.serverUrl}/project/${projectId}/tests`);

  await projectsPage.runMenuCommand("Checkout", "Delete test");
  await projectsPage.pressDialogButton("Delete");

  await expect(page.getByText("Deleted Checkout")).toBeVisible();
  expect(await fetchStatus(admin, `/t/${linkToken}`)).toBeGreaterThanOrEqual(400);
});

test("another account's link revokes the token and wipes the device @mouse", async ({
  page,
  server,
  admin,
  projectsPage,
}) => {
  await openWithCachedProject(page, admin);
  await queueRename(page, projectsPage);
  const email = generateEmail();
  await admin.request("POST", "/auth/email", { email });
  await page.goto(readLatestLink(server, email));

  await page.getByRole("button", { name: "Sign in" }).click();
  await projectsPage.pressDialogButton("Sign out");

  await expect.poll(() => fetchStatus(admin, "/me")).toBe(401);
  await expect
    .poll(async () => (await readStoredRecords(page)).join())
    .not.toMatch(/Shop|Unsent|webp/);
});

test("signing out offline revokes the token when the connection is back @mouse", async ({
  page,
  admin,
  context,
}) => {
  await page.goto(`${admin.serverUrl}/settings`);
  await page.route("**/auth/sign-out", (route) => route.abort());
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL(/sign-in/);
  await page.close();

  await (await context.newPage()).goto(admin.serverUrl);

  await expect.poll(() => fetchStatus(admin, "/me")).toBe(401);
});

test("a device signed out from elsewhere keeps only its unsent work @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  await openWithCachedProject(page, admin);
  await queueRename(page, projectsPage);

  await admin.request("POST", "/auth/sign-out");

  await expect.poll(async () => (await readStoredRecords(page)).join()).not.toMatch(/Shop|webp/);
  expect((await readStoredRecords(page)).join()).toContain("Unsent");
});

test("a device whose account is deleted elsewhere keeps nothing @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  await openWithCachedProject(page, admin);
  await queueRename(page, projectsPage);

  await admin.request("DELETE", "/me", { confirmation: admin.user.email });

  await expect(page.getByText("Your data was deleted")).toBeVisible();
  expect(await readStoredRecords(page)).toEqual([]);
});

test("removal closes the palette @mouse", async ({ page, server, admin, projectsPage }) => {
  await createProject(admin, "Shop");
  await projectsPage.open(admin);
  await page.keyboard.press("Control+k");
  await expect(page.getByRole("dialog")).toContainText("Shop");

  await changeMembership(server, admin, "DELETE");

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("demotion closes Share @mouse", async ({ page, server, admin }) => {
  await page.goto(`${server.url}/project/${await createProject(admin)}`);
  await page.getByRole("button", { name: "Share" }).click();
  await expect(page.getByRole("button", { name: "Create link" })).toBeVisible();

  await changeMembership(server, admin, "PATCH", { role: "viewer" });

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a sign-out closes a confirmation @mouse", async ({ page, admin, projectsPage }) => {
  await createProject(admin, "Shop");
  await projectsPage.open(admin);
  await projectsPage.runMenuCommand("Shop", "Delete project");
  await expect(page.getByRole("dialog")).toContainText("Delete Shop?");

  await admin.request("POST", "/auth/sign-out");

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("an admin deletes an organisation after typing its name @touch", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  await page.goto(`${admin.serverUrl}/org/${admin.orgId}/members`);
  await press(page.getByRole("button", { name: "Delete organisation" }));
  await projectsPage.pressDialogButton("Delete for good");
  await expect(page.getByText("This isn't the organisation's name")).toBeVisible();

  await page.getByRole("textbox", { name: "to confirm" }).fill("Test org");
  await projectsPage.pressDialogButton("Delete for good");

  await expect(page.getByRole("heading", { name: "Create your organisation" })).toBeVisible();
  expect((await admin.request("GET", "/orgs")).body.items).toEqual([]);
});
