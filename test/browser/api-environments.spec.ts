import { createProject, sendEdits } from "../support/content";
import { buildCreate } from "../support/edits";
import { findAccessibilityViolations } from "./support/accessibility";
import { addEndpoint, getButton, getGroup, openApiDocs } from "./support/api-docs";
import { expect, test } from "./support/fixtures";

const buildEnvironment = (projectId: string, name: string, base: string) =>
  buildCreate("environment", { projectId, name, variables: { base } });

test("acceptance check 10: the curl snippet has the substituted URL @journey", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await createProject(admin);
  await sendEdits(admin, projectId, [
    buildEnvironment(projectId, "Test", "https://api.example.test"),
  ]);
  await addEndpoint(admin, projectId, { path: "{{base}}/plants" });
  await openApiDocs(page, admin, projectId);

  await press(getButton(page, "GET {{base}}/plants"));
  await press(page.getByRole("tab", { name: "Snippets" }));

  await expect(getGroup(page, "curl")).toContainText("curl 'https://api.example.test/plants'");
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("Copy takes the snippet for the chosen environment @mouse", async ({
  page,
  context,
  admin,
}) => {
  const projectId = await createProject(admin);
  await sendEdits(admin, projectId, [
    buildEnvironment(projectId, "Live", "https://live.test"),
    buildEnvironment(projectId, "Staging", "https://staging.test"),
  ]);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApiDocs(
    page,
    admin,
    projectId,
    await addEndpoint(admin, projectId, { path: "/plants" }),
  );

  await getButton(page, "Environment: Live").click();
  await page.getByRole("menuitem", { name: "Staging" }).click();
  await page.getByRole("tab", { name: "Snippets" }).click();
  await getButton(getGroup(page, "curl"), "Copy").click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe("curl 'https://staging.test/plants'");
});

test("an undefined variable is highlighted until it is defined @touch", async ({
  page,
  admin,
  press,
}) => {
  const projectId = await createProject(admin);
  await openApiDocs(
    page,
    admin,
    projectId,
    await addEndpoint(admin, projectId, { path: "/plants" }),
  );
  await expect(getGroup(page, "URL").getByText("{{base}}", { exact: true })).toHaveCSS(
    "text-decoration-line",
    "underline",
  );

  await press(getButton(page, "Define"));
  await page.getByLabel("Variable 1 value").fill("https://api.example.test");
  await press(getButton(page, "Save"));

  await expect(getGroup(page, "URL")).toContainText("https://api.example.test/plants");
  await expect(getButton(page, "Define")).toBeHidden();
});

test("a variable that is left blank in Define stays literal @mouse", async ({ page, admin }) => {
  const projectId = await createProject(admin);
  await addEndpoint(admin, projectId, { path: "/plants/{{slug}}" });
  await openApiDocs(page, admin, projectId);

  await getButton(page, "Define").click();
  await page.getByLabel("Variable 1 value").fill("https://api.example.test");
  await getButton(page, "Save").click();

  await expect(getGroup(page, "URL")).toContainText("https://api.example.test/plants/{{slug}}");
});
