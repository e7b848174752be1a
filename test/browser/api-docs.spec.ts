import { createAdmin, createMember } from "../support/accounts";
import { buildLargeOpenApi, importFile } from "../support/api-files";
import { createProject, sendEdits } from "../support/content";
import { buildUpdate } from "../support/edits";
import {
  addEndpoint,
  fetchLiveRows,
  getButton,
  getEndpointRows,
  getGroup,
  openApiDocs,
} from "./support/api-docs";
import { expect, signIn, test } from "./support/fixtures";

test("a new endpoint is saved as typed", async ({ page, admin, press }) => {
  const projectId = await createProject(admin);
  const bodyExample = '{ "id":  12345678901234567890 }\n';
  await openApiDocs(page, admin, projectId);

  await press(getButton(page, "New endpoint"));
  await page.getByRole("textbox", { name: "Path" }).fill("/orders/{id}");
  await press(getButton(page, "Method: GET"));
  await press(page.getByRole("menuitem", { name: "PUT" }));
  await page.getByLabel("Path param id").fill("7");
  await press(getButton(page, "Add query param"));
  await press(getButton(page, "Add header"));
  await page.getByLabel("Header 1 name").fill("Accept");
  await page.getByLabel("Header 1 value").fill("*/*");
  await page.getByLabel("Body example").fill(bodyExample);
  await press(getButton(page, "Save"));

  await expect(getGroup(page, "Body example")).toContainText("12345678901234567890");
  await expect
    .poll(() => fetchLiveRows(admin, projectId, "endpoint"))
    .toMatchObject([
      {
        method: "PUT",
        path: "/orders/{id}",
        params: [{ in: "path", key: "id", value: "7" }],
        headers: [{ key: "Accept", value: "*/*" }],
        bodyExample,
      },
    ]);
});

test("an edit keeps a teammate's change to another field @mouse", async ({ page, admin }) => {
  const projectId = await createProject(admin);
  const endpointId = await addEndpoint(admin, projectId, { path: "/plants" });
  await openApiDocs(page, admin, projectId);
  await getButton(page, "Edit").click();
  await page.getByLabel("Summary").fill("List plants");

  await sendEdits(admin, projectId, [buildUpdate("endpoint", endpointId, { tag: "Catalogue" })]);
  await expect(page.getByText("Catalogue")).toBeVisible();
  await getButton(page, "Save").click();

  await expect
    .poll(() => fetchLiveRows(admin, projectId, "endpoint"))
    .toMatchObject([{ summary: "List plants", tag: "Catalogue" }]);
});

test("closing the editor asks before it discards typing @mouse", async ({ page, admin }) => {
  await openApiDocs(page, admin, await createProject(admin));
  await getButton(page, "New endpoint").click();
  await page.getByLabel("Summary").fill("Unsaved");

  await page.keyboard.press("Escape");
  await getButton(page, "Keep editing").click();

  await expect(page.getByLabel("Summary")).toHaveValue("Unsaved");
});

test("the browser's Back button keeps what was typed @touch", async ({ page, admin, press }) => {
  const projectId = await createProject(admin);
  await addEndpoint(admin, projectId, { path: "/plants" });
  await openApiDocs(page, admin, projectId);
  await press(getButton(page, "GET /plants"));
  await press(getButton(page, "Edit"));
  await page.getByLabel("Summary").fill("List plants");

  await page.goBack();
  await press(getButton(page, "Save"));

  await expect(getEndpointRows(page)).toHaveText([/List plants/]);
});

test("an invalid header name is explained beside its field @mouse", async ({ page, admin }) => {
  await openApiDocs(page, admin, await createProject(admin));
  await getButton(page, "New endpoint").click();
  await getButton(page, "Add header").click();
  await page.getByLabel("Header 1 name").fill("two words");

  await getButton(page, "Save").click();

  await expect(page.getByText("Use letters, digits and hyphens")).toBeVisible();
});

test("a search finds one of 2,000 endpoints @mouse", async ({ page, admin }) => {
  const projectId = await createProject(admin);
  await importFile(admin, projectId, buildLargeOpenApi(2000));
  await openApiDocs(page, admin, projectId);

  await page.getByLabel("Search endpoints").pressSequentially("action-1999");

  await expect(getEndpointRows(page)).toHaveText([/Run action 1999/]);
});

test("a viewer reads the docs with no editing controls @mouse", async ({
  page,
  context,
  server,
}) => {
  const admin = await createAdmin(server);
  const projectId = await createProject(admin);
  await addEndpoint(admin, projectId, { path: "/plants", responseExample: '{"items": []}' });
  await signIn(context, await createMember(server, admin.orgId, "viewer"));

  await openApiDocs(page, admin, projectId);

  await expect(getGroup(page, "Response example")).toContainText('{"items": []}');
  await expect(
    page.getByRole("button", { name: /^(Edit|Import|New endpoint|Define|Pin)/ }),
  ).toHaveCount(0);
});
