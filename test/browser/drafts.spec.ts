import { randomUUID } from "node:crypto";
import { createMember } from "../support/accounts";
import { createProject, fetchProject } from "../support/content";
import { createPlayProject } from "../support/play-project";
import { createDraft } from "../support/usability";
import { enterText, getScreenSettingsControl, openEditor, openNewProject } from "./support/editor";
import { LINKED_SCREENS } from "./support/editor-screens";
import { expect, test } from "./support/fixtures";

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

async function listOverwrittenValues(member) {
  const { items } = (await member.request("GET", `/orgs/${member.orgId}/activity`)).body;
  return items.flatMap((event) => event.details.conflict?.overwrittenValue ?? []);
}

async function fetchTests(member, projectId) {
  return (await member.request("GET", `/projects/${projectId}/tests`)).body.items;
}

async function openNewTest(page, admin, projectName) {
  const projectId = await createProject(admin, projectName);
  await page.goto(`${admin.serverUrl}/project/${projectId}/tests/${randomUUID()}?new=1`);
  return projectId;
}

async function openHotspot(page, admin) {
  const { projectId, screenIds, hotspotIds } = await createPlayProject(admin, LINKED_SCREENS);
  await openEditor(page, admin, projectId, screenIds.Home, `?hotspot=${hotspotIds[1]}`);
}

test("Activity keeps a task that a colleague saved during typing", async ({
  page,
  server,
  admin,
}) => {
  const colleague = await createMember(server, admin.orgId, "editor");
  const projectId = await createProject(admin);
  const testId = await createDraft(admin, projectId);
  await page.goto(`${admin.serverUrl}/project/${projectId}/tests/${testId}`);

  await getField(page, "Task").fill("Mine");
  await colleague.request("PATCH", `/tests/${testId}`, { task: "Theirs" });
  await getField(page, "Task").fill("Mine, finished");
  await getField(page, "Task").blur();

  await expect.poll(() => listOverwrittenValues(admin)).toEqual([{ task: "Theirs" }]);
});

test("a rename prompt shows a colleague's name, and Activity keeps it @mouse @journey", async ({
  page,
  server,
  admin,
}) => {
  const colleague = await createMember(server, admin.orgId, "editor");
  const projectId = await createProject(admin);
  await page.goto(`${admin.serverUrl}/project/${projectId}`);
  await page.getByRole("button", { name: "Project actions" }).click();
  await page.getByRole("menuitem", { name: "Rename project" }).click();

  await getField(page, "Name").fill("Mine");
  await colleague.request("PATCH", `/projects/${projectId}`, { name: "Theirs" });
  await expect(page.getByText("Someone else has just changed this to “Theirs”")).toBeVisible();
  await page.keyboard.press("Enter");

  await expect.poll(() => listOverwrittenValues(admin)).toEqual([{ name: "Theirs" }]);
});

test("a test with a title and no task is kept @touch", async ({ page, admin }) => {
  const projectId = await openNewTest(page, admin, "Shop");
  await getField(page, "Title").fill("Checkout");
  await expect
    .poll(() => fetchTests(admin, projectId))
    .toMatchObject([{ title: "Checkout", task: "" }]);
});

test("a default title fits its limit @touch", async ({ page, admin }) => {
  const projectId = await openNewTest(page, admin, "n".repeat(120));
  await getField(page, "Task").fill("Pay");
  await expect
    .poll(() => fetchTests(admin, projectId))
    .toMatchObject([{ title: `${"n".repeat(115)} test`, task: "Pay" }]);
});

test("a task over the limit is reported as unsaved and survives a reload @mouse", async ({
  page,
  admin,
}) => {
  await openNewTest(page, admin, "Shop");
  await getField(page, "Task").fill("x".repeat(1001));
  await expect(page.getByRole("button", { name: "1 change not saved" })).toBeVisible();
  await page.reload();
  await expect(getField(page, "Task")).toHaveValue("x".repeat(1001));
});

test("an address survives a reload while its field has focus @mouse", async ({ page, admin }) => {
  await openHotspot(page, admin);
  await page.getByRole("tab", { name: "URL" }).click();
  const saving = page.waitForResponse((response) => response.request().method() === "PATCH");
  await getField(page, "Address").fill("https://example.com/help");
  await saving;
  await page.reload();
  await expect(getField(page, "Address")).toHaveValue("https://example.com/help");
});

test("Escape restores a name that a pause has saved @mouse", async ({ page, admin }) => {
  const { projectId } = await openNewProject(page, admin, { Home: {} });
  const fetchName = async () => (await fetchProject(admin, projectId)).screens[0].name;
  await getScreenSettingsControl(page).click();
  await getField(page, "Name").fill("Typo");
  await expect.poll(fetchName).toBe("Typo");

  await page.keyboard.press("Escape");

  await expect(getField(page, "Name")).toHaveValue("Home");
  await expect.poll(fetchName).toBe("Home");
});

test("the slider replaces a refused duration @mouse", async ({ page, admin }) => {
  await openHotspot(page, admin);
  await enterText(page, "Duration", "5");
  await page.getByRole("slider", { name: "Duration" }).press("ArrowRight");
  await expect(getField(page, "Duration")).toHaveValue("350");
  await expect(page.getByRole("complementary").getByRole("alert")).toHaveCount(0);
});
