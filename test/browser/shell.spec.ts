import { createAdmin } from "../support/accounts";
import { createPlayProject } from "../support/play-project";
import { createProject, sendEdits } from "../support/content";
import { buildScreen } from "../support/edits";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect } from "./support/fixtures";
import { dragPointer } from "./support/gestures";
import { test } from "./support/projects-page";

/** Changes the stored credentials as a second tab of the app does. */
async function setCredentialsInOtherTab(context, serverUrl, credentials) {
  const otherTab = await context.newPage();
  await otherTab.goto(`${serverUrl}/health`);
  await otherTab.evaluate((auth) => localStorage.setItem("taptrail.auth", JSON.stringify(auth)), {
    serverUrl,
    credentials,
  });
  await otherTab.close();
}

test("the drawer opens a recent project @touch", async ({ page, admin, press, projectsPage }) => {
  await createProject(admin, "Checkout");
  await projectsPage.open(admin);

  await press(projectsPage.getButton("Menu"));
  await projectsPage.pressDialogButton("Checkout");

  await expect(page).toHaveTitle("Screens · Checkout · Taptrail");
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a swipe closes the drawer @touch", async ({ page, admin, press, projectsPage }) => {
  await projectsPage.open(admin);
  await press(projectsPage.getButton("Menu"));
  await expect(page.getByRole("navigation")).toBeInViewport({ ratio: 1 });

  await dragPointer(page, { x: 250, y: 500 }, { x: 30, y: 500 });

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("the editor's header links to its project @mouse", async ({ page, admin }) => {
  const { projectId, screenIds } = await createPlayProject(admin, { Home: {} });
  const projectUrl = `${admin.serverUrl}/project/${projectId}`;
  await page.goto(`${projectUrl}/screen/${screenIds.Home}`);

  await page.getByRole("link").click();

  await expect(page).toHaveURL(projectUrl);
});

test("pages deep in the history unmount, and Back mounts them again @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  const names = ["One", "Two", "Three", "Four"];
  for (const name of names) await createProject(admin, name);
  await projectsPage.open(admin);

  for (const name of names) {
    await page.getByRole("navigation").getByRole("button", { name }).click();
    await expect(page).toHaveTitle(`Screens · ${name} · Taptrail`);
  }
  await expect(page.getByRole("main", { includeHidden: true })).toHaveCount(3);

  for (const title of [/Three/, /Two/, /One/, /^Projects/]) {
    await page.goBack();
    await expect(page).toHaveTitle(title);
  }
});

test("Back returns to the same scroll offset @touch", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  for (let index = 0; index < 20; index++) await createProject(admin, `Project ${index}`);
  await projectsPage.open(admin);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await press(projectsPage.getButton("Project 3"));

  await press(projectsPage.getButton("Back"));

  await expect(projectsPage.getButton("Project 3")).toBeInViewport();
});

test("an unknown address shows the not-found page @touch", async ({ page, admin, press }) => {
  await page.goto(`${admin.serverUrl}/no/such/page`);
  await expect(page).toHaveTitle("Page not found · Taptrail");

  await press(page.getByRole("button", { name: "Go to your projects" }));

  await expect(page.getByText("No projects yet")).toBeVisible();
});

test("a page whose code fails to load offers Retry @mouse", async ({
  page,
  admin,
  projectsPage,
}) => {
  await createProject(admin, "Checkout");
  await page.route("**/__common-*.js", (route) => route.abort());
  await projectsPage.open(admin);
  await projectsPage.getButton("Checkout").click();
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await page.unrouteAll();

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page).toHaveTitle("Screens · Checkout · Taptrail");
});

test("signing in from another tab opens the requested page @mouse", async ({
  page,
  server,
  context,
}) => {
  const member = await createAdmin(server);
  const requestedUrl = `${server.url}/project/${await createProject(member)}`;
  await page.goto(requestedUrl);
  await expect(page).toHaveURL(/\/sign-in\?next=/);

  await setCredentialsInOtherTab(context, server.url, { token: member.token, user: member.user });

  await expect(page).toHaveURL(requestedUrl);
});

test("sign-in returns only to a page of the app @mouse", async ({ page, admin }) => {
  await page.goto(`${admin.serverUrl}/sign-in?next=//${new URL(admin.serverUrl).host}/health`);

  await expect(page).toHaveURL(`${admin.serverUrl}/org/${admin.orgId}`);
});

test("signing out in another tab leads to Sign in and closes dialogs @mouse", async ({
  page,
  admin,
  context,
  projectsPage,
}) => {
  await projectsPage.open(admin);
  await page.keyboard.press("Control+k");
  await expect(page.getByRole("dialog")).toBeVisible();

  await setCredentialsInOtherTab(context, admin.serverUrl, null);

  await expect(page.getByRole("textbox", { name: "Email" })).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a chosen dark theme applies before the app's code runs @mouse", async ({ page, server }) => {
  await page.addInitScript(() => localStorage.setItem("taptrail.theme", "dark"));
  await page.route("**/index-*.js", (route) => route.abort());

  await page.goto(server.url);

  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(30, 30, 35)");
});

test("the palette opens a screen by keyboard @mouse @journey", async ({ page, admin }) => {
  const projectId = await createProject(admin);
  const screens = ["Home", "Basket", "Basket empty"].map((name) =>
    buildScreen(projectId, { name }),
  );
  await sendEdits(admin, projectId, screens);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await expect(page).toHaveTitle(/^Screens/);

  await page.keyboard.press("Control+k");
  await page.getByRole("combobox").pressSequentially("bask");
  await expect(page.getByRole("option")).toHaveCount(2);
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL(`${admin.serverUrl}/project/${projectId}/screen/${screens[2].id}`);
});

test("the palette runs an action of the page @touch", async ({
  page,
  admin,
  press,
  projectsPage,
}) => {
  await projectsPage.open(admin);
  await press(projectsPage.getButton("Menu"));
  await projectsPage.pressDialogButton("Search");
  await expect(page.getByRole("combobox")).toBeFocused();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await press(page.getByRole("option", { name: "New folder" }));

  await expect(page.getByRole("dialog", { name: "New folder" })).toBeVisible();
});

test("? lists the page's shortcuts @mouse", async ({ page, admin, projectsPage }) => {
  await projectsPage.open(admin);

  await page.keyboard.press("?");

  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toContainText(
    "New folderShiftN",
  );
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("shortcuts are off while typing @mouse", async ({ page, admin, projectsPage }) => {
  await projectsPage.open(admin);
  const searchField = page.getByRole("textbox", { name: "Search projects" });

  await searchField.pressSequentially("n?");

  await expect(searchField).toHaveValue("n?");
});

test("a page whose code fails to load keeps its Back button @touch", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await createProject(admin);
  await page.route("**/project-pages-*", (route) => route.abort());
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await press(page.getByRole("button", { name: "Back" }));

  await expect(page).toHaveURL(`${admin.serverUrl}/org/${admin.orgId}`);
});

test("a menu taller than the window opens at its title @touch", async ({ page, admin, press }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await page.goto(`${admin.serverUrl}/project/${await createProject(admin)}`);

  await press(page.getByRole("button", { name: "Project actions" }));

  await expect(page.getByRole("menu")).toBeFocused();
  await expect(page.getByRole("button", { name: "Close" })).toBeInViewport({ ratio: 1 });
});
