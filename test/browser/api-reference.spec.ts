import { importFile } from "../support/api-files";
import { readApiFixture } from "../support/api-imports";
import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildUpdate } from "../support/edits";
import { findAccessibilityViolations } from "./support/accessibility";
import { addEndpoint, fetchLiveRows, getButton, getGroup, openApiDocs } from "./support/api-docs";
import { expect, test } from "./support/fixtures";

async function pickFixtures(page, ...paths: string[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Import").click(),
  ]);
  await chooser.setFiles(
    paths.map((path) => ({
      name: path.split("/").at(-1),
      mimeType: "text/plain",
      buffer: readApiFixture(path),
    })),
  );
}

test("an imported endpoint shows its descriptions and responses @touch", async ({
  page,
  admin,
}) => {
  const projectId = await createProject(admin);
  await importFile(admin, projectId, readApiFixture("descriptions/openapi.json"));
  await openApiDocs(page, admin, projectId);

  await getButton(page, "GET /pots").click();

  for (const text of ["Wet pots are never listed.", "Deprecated", "Required", "Shelf code"])
    await expect(page.getByRole("article").getByText(text)).toBeVisible();
  await expect(getGroup(page, "404 example")).toContainText("no shelf");
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("Update takes the ticked changes and keeps typed values @mouse", async ({ page, admin }) => {
  const projectId = await createProject(admin);
  await importFile(admin, projectId, readApiFixture("update/shop-v1.yaml"));
  const { id } = (await fetchLiveRows(admin, projectId, "endpoint")).find(
    ({ summary }) => summary === "Get cart",
  );
  const headers = [{ key: "X-Shop", value: "north" }];
  await sendEdits(admin, projectId, [buildUpdate("endpoint", id, { headers })]);
  await openApiDocs(page, admin, projectId);
  await pickFixtures(page, "update/shop-v2.yaml");

  await page.getByRole("checkbox", { name: "GET /cart: Summary" }).click();
  await getButton(page, "Update").click();

  await expect(page.getByText("Left out 1 change.")).toBeVisible();
  await expect
    .poll(() => fetchLiveRows(admin, projectId, "endpoint"))
    .toContainEqual(
      expect.objectContaining({
        id,
        headers,
        summary: "Get cart",
        responseExample: expect.stringContaining("total"),
      }),
    );
});

test("files that refer to each other are imported together @mouse", async ({ page, admin }) => {
  await openApiDocs(page, admin, await createProject(admin));

  await pickFixtures(page, "split-openapi/api/openapi.yaml", "split-openapi/api/pots.yaml");

  await expect(page.getByText("Imported 1 endpoint")).toBeVisible();
});

test("a secret is masked on screen, and Copy includes it @mouse", async ({
  page,
  context,
  admin,
}) => {
  const projectId = await createProject(admin);
  const variables = { base: "https://a.test", token: "made-up" };
  await sendEdits(admin, projectId, [
    buildCreate("environment", { projectId, name: "Live", variables }),
  ]);
  await addEndpoint(admin, projectId, {
    path: "/pots",
    headers: [{ key: "Authorization", value: "Bearer {{token}}" }],
  });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApiDocs(page, admin, projectId);
  await page.getByRole("tab", { name: "Snippets" }).click();

  await getButton(getGroup(page, "curl"), "Copy").click();

  await expect(page.getByRole("article")).not.toContainText("made-up");
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Bearer made-up");
});
