import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildUpdate } from "../support/edits";
import { addEndpoint, fetchLiveRows, getButton, openApiDocs } from "./support/api-docs";
import { expect, test } from "./support/fixtures";

async function openEndpoint(page, admin) {
  const projectId = await createProject(admin);
  const environment = buildCreate("environment", {
    projectId,
    name: "Test",
    variables: { base: "https://a.test" },
  });
  await sendEdits(admin, projectId, [environment]);
  const endpointId = await addEndpoint(admin, projectId, { path: "/plants" });
  await openApiDocs(page, admin, projectId);
  await getButton(page, "GET /plants").click();
  return { projectId, endpointId, environmentId: environment.id };
}

async function runEnvironmentCommand(page, name) {
  await getButton(page, "Environment: Test").click();
  await page.getByRole("menuitem", { name }).click();
}

test("a half-typed endpoint survives a reload, and Ctrl+Enter saves it @mouse", async ({
  page,
  admin,
}) => {
  const { projectId } = await openEndpoint(page, admin);
  page.on("dialog", (dialog) => dialog.accept());
  await getButton(page, "Edit").click();
  await page.getByLabel("Summary").pressSequentially("List the plants");

  await page.reload();
  await getButton(page, "Edit").click();
  await page.getByLabel("Summary").press("Control+Enter");

  await expect
    .poll(() => fetchLiveRows(admin, projectId, "endpoint"))
    .toMatchObject([{ summary: "List the plants" }]);
});

test("the endpoint form shows a colleague's changes @mouse", async ({ page, admin }) => {
  const { projectId, endpointId } = await openEndpoint(page, admin);
  await getButton(page, "Edit").click();
  await page.getByLabel("Summary").fill("Mine");

  await sendEdits(admin, projectId, [
    buildUpdate("endpoint", endpointId, { summary: "Theirs", tag: "Plants" }),
  ]);

  await expect(page.getByText("Summary: Theirs")).toBeVisible();
  await expect(page.getByLabel("Summary")).toHaveValue("Mine");
  await expect(page.getByLabel("Tag", { exact: true })).toHaveValue("Plants");
});

test("an endpoint that a colleague has just added is refused @mouse", async ({ page, admin }) => {
  const { projectId } = await openEndpoint(page, admin);
  await getButton(page, "New endpoint").click();
  await page.getByLabel("Path", { exact: true }).fill("/pots");
  await addEndpoint(admin, projectId, { path: "/pots" });
  await expect(page.getByText("/pots", { exact: true })).toBeAttached();

  await getButton(page, "Save").click();

  await expect(page.getByText("GET /pots is already documented")).toBeVisible();
});

test("a variable that a colleague adds during typing stays @mouse", async ({ page, admin }) => {
  const { projectId, environmentId } = await openEndpoint(page, admin);
  await runEnvironmentCommand(page, "Edit variables");
  await page.getByLabel("Variable 1 value").fill("https://b.test");
  await sendEdits(admin, projectId, [
    buildUpdate("environment", environmentId, { variableChanges: [{ key: "page", value: "2" }] }),
  ]);
  await expect(page.getByText("page: 2")).toBeVisible();

  await getButton(page, "Save").click();

  await expect
    .poll(() => fetchLiveRows(admin, projectId, "environment"))
    .toMatchObject([{ variables: { base: "https://b.test", page: "2" } }]);
});

test("a second environment of one name is refused @mouse", async ({ page, admin }) => {
  await openEndpoint(page, admin);
  await runEnvironmentCommand(page, "New environment");
  await page.getByLabel("Name", { exact: true }).fill("test");

  await getButton(page, "Save").click();

  await expect(page.getByText("There is already an environment called Test")).toBeVisible();
});

test("Back does not discard a half-typed environment @touch", async ({ page, admin }) => {
  await openEndpoint(page, admin);
  await runEnvironmentCommand(page, "New environment");
  await page.getByLabel("Name", { exact: true }).fill("Half");

  await page.goBack();

  await expect(page).toHaveURL(/\/api$/);
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Half");
});
