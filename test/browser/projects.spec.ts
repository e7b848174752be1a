import { randomUUID } from "node:crypto";
import { createAdmin, createMember } from "../support/accounts";
import { createProject, sendEdits } from "../support/content";
import { buildScreen, buildUpdate } from "../support/edits";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, signIn } from "./support/fixtures";
import { test } from "./support/projects-page";

async function createFolder(member, name, parentId = null) {
  const id = randomUUID();
  await member.request("POST", "/folders", { id, orgId: member.orgId, name, parentId });
  return id;
}

async function createProjectInFolder(member, name, folderId) {
  const projectId = await createProject(member, name);
  await sendEdits(member, projectId, [buildUpdate("project", projectId, { folderId })]);
}

function pollServerRows(member, resource) {
  return expect.poll(
    async () => (await member.request("GET", `/orgs/${member.orgId}/${resource}`)).body.items,
  );
}

test("Create in an empty org makes a project and opens it", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  await projectsPage.open(admin);
  await expect(page.getByText("No projects yet")).toBeVisible();

  await press(projectsPage.getButton("Create"));
  await projectsPage.submitName("Checkout");

  await expect(page).toHaveURL(/\/project\//);
  await pollServerRows(admin, "projects").toMatchObject([{ name: "Checkout" }]);
});

test("a card shows the screen count and the last edit", async ({ page, admin, projectsPage }) => {
  const projectId = await createProject(admin, "Checkout");
  await sendEdits(admin, projectId, [buildScreen(projectId), buildScreen(projectId)]);
  await createFolder(admin, "Clients");

  await projectsPage.open(admin);

  await expect(projectsPage.getButton("Checkout")).toContainText("2 screens · Edited just now");
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("a new folder goes inside the open folder @touch", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  const parentId = await createFolder(admin, "Clients");
  await projectsPage.open(admin);
  await press(projectsPage.getButton("Clients"));
  await expect(page.getByText("This folder is empty")).toBeVisible();

  await press(projectsPage.getButton("New"));
  await press(page.getByRole("menuitem", { name: "New folder" }));
  await projectsPage.submitName("Acme");

  await expect(projectsPage.getButton("Acme")).toBeVisible();
  await pollServerRows(admin, "folders").toContainEqual(
    expect.objectContaining({ name: "Acme", parentId }),
  );
});

test("a project is renamed by keyboard alone @mouse", async ({ page, admin, projectsPage }) => {
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);

  await projectsPage.getButton("Actions for Checkout").press("Enter");
  await expect(page.getByRole("menu")).toBeFocused();
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe("Checkout");
  await page.keyboard.type("Basket\n");

  await expect(projectsPage.getButton("Actions for Basket")).toBeFocused();
  await pollServerRows(admin, "projects").toMatchObject([{ name: "Basket" }]);
});

test("a project moves into a nested folder @touch", async ({ admin, projectsPage }) => {
  const folderId = await createFolder(admin, "Acme", await createFolder(admin, "Clients"));
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);

  await projectsPage.runMenuCommand("Checkout", "Move project");
  for (const name of ["Clients", "Acme", "Move here"]) await projectsPage.pressDialogButton(name);

  await expect(projectsPage.getButton("Checkout")).toBeHidden();
  await pollServerRows(admin, "projects").toMatchObject([{ folderId }]);
});

test("the header links a folder to its parents @mouse", async ({ page, admin }) => {
  const orgUrl = `${admin.serverUrl}/org/${admin.orgId}`;
  const parentId = await createFolder(admin, "Clients");
  await page.goto(`${orgUrl}/folder/${await createFolder(admin, "Acme", parentId)}`);

  await page.getByRole("link", { name: "Clients" }).click();
  await expect(page).toHaveURL(`${orgUrl}/folder/${parentId}`);
  await page.getByRole("link").click();

  await expect(page).toHaveURL(orgUrl);
});

test("deleting the open folder shows its projects in its parent @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  const folderId = await createFolder(admin, "Clients");
  await createProjectInFolder(admin, "Checkout", folderId);
  await page.goto(`${admin.serverUrl}/org/${admin.orgId}/folder/${folderId}`);

  await projectsPage.runMenuCommand("Clients", "Delete folder");

  await expect(page).toHaveURL(`${admin.serverUrl}/org/${admin.orgId}`);
  await expect(projectsPage.getButton("Checkout")).toBeVisible();
});

test("a project that was never opened is duplicated with its screens @mouse", async ({
  admin,
  projectsPage,
}) => {
  const projectId = await createProject(admin, "Checkout");
  await sendEdits(admin, projectId, [buildScreen(projectId), buildScreen(projectId)]);
  await projectsPage.open(admin);

  await projectsPage.runMenuCommand("Checkout", "Duplicate project");

  await expect(projectsPage.getButton("Checkout copy")).toContainText("2 screens");
  await pollServerRows(admin, "projects").toMatchObject([{ screenCount: 2 }, { screenCount: 2 }]);
});

test("a deleted project is restored from Recently deleted @touch @journey", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);
  await projectsPage.runMenuCommand("Checkout", "Delete project");
  await projectsPage.pressDialogButton("Delete");
  await pollServerRows(admin, "projects").toEqual([]);

  await press(projectsPage.getButton("Recently deleted"));
  await press(projectsPage.getButton("Restore Checkout"));

  await expect(page.getByText("Nothing to restore")).toBeVisible();
  await pollServerRows(admin, "projects").toMatchObject([{ name: "Checkout" }]);
});

test("deleting the open project leads to Projects and offers Undo @mouse", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  await page.goto(`${admin.serverUrl}/project/${await createProject(admin, "Checkout")}`);
  await press(projectsPage.getButton("Project actions"));
  await press(page.getByRole("menuitem", { name: "Delete project" }));
  await projectsPage.pressDialogButton("Delete");
  await expect(page.getByText("No projects yet")).toBeVisible();

  await press(page.getByRole("button", { name: "Undo" }));

  await expect(projectsPage.getButton("Checkout")).toBeVisible();
});

test("search finds a project inside a folder", async ({
  page,
  admin,
  press,
  hasTouch,
  projectsPage,
}) => {
  await createProjectInFolder(admin, "Café menu", await createFolder(admin, "Clients"));
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);

  if (hasTouch) await press(projectsPage.getButton("Search"));
  await page.getByRole("textbox", { name: "Search projects" }).fill("cafe");

  await expect(projectsPage.getButton("Café menu")).toBeVisible();
  await expect(projectsPage.getButton("Checkout")).toBeHidden();
});

test("a viewer sees the projects and no editing control @mouse", async ({
  page,
  server,
  context,
  projectsPage,
}) => {
  const owner = await createAdmin(server);
  await createProject(owner, "Checkout");
  await createFolder(owner, "Clients");
  const viewer = await createMember(server, owner.orgId, "viewer");
  await signIn(context, viewer);

  await projectsPage.open(viewer);

  await expect(page.getByRole("main").getByRole("button")).toHaveText([/^Clients/, /^Checkout/]);
  await expect(page.getByRole("button", { name: "Start a project" })).toBeHidden();
});
