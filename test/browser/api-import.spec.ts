import type { Page } from "@playwright/test";
import {
  buildOpenApi,
  encodeFile,
  SHOP_API,
  SHOP_COLLECTION,
  SHOP_ENDPOINT_LABELS,
} from "../support/api-files";
import { createProject, sendEdits } from "../support/content";
import { buildCreate, buildScreen } from "../support/edits";
import {
  addEndpoint,
  fetchLiveRows,
  getButton,
  getEndpointRows,
  getGroup,
  openApiDocs,
} from "./support/api-docs";
import { expect, test } from "./support/fixtures";

async function pickFile(page: Page, content: unknown) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Import").click(),
  ]);
  await chooser.setFiles({
    name: "api.json",
    mimeType: "application/json",
    buffer: encodeFile(content),
  });
}

test("acceptance check 9: an OpenAPI file with 4 paths gives 4 endpoints @journey", async ({
  page,
  admin,
  press,
}) => {
  await openApiDocs(page, admin, await createProject(admin));

  await pickFile(page, SHOP_API);
  await expect(page.getByText("Imported 4 endpoints")).toBeVisible();
  await press(getButton(page, "Done"));

  await expect(getEndpointRows(page)).toHaveCount(4);
  for (const label of SHOP_ENDPOINT_LABELS) await expect(getButton(page, label)).toBeVisible();
});

test("a dropped Postman collection is imported @mouse", async ({ page, admin }) => {
  await openApiDocs(page, admin, await createProject(admin));
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], "shop.json"));
    return transfer;
  }, JSON.stringify(SHOP_COLLECTION));
  await expect(async () => {
    await page.getByText("No endpoints yet").dispatchEvent("dragenter", { dataTransfer });
    expect(await page.getByText("Drop an OpenAPI or Postman file").isVisible()).toBe(true);
  }).toPass();

  await page.getByText("No endpoints yet").dispatchEvent("drop", { dataTransfer });

  await expect(page.getByText("Imported 2 endpoints")).toBeVisible();
});

test("a bad file shows the cause beneath the message @touch", async ({ page, admin }) => {
  await openApiDocs(page, admin, await createProject(admin));

  await pickFile(page, '{\n  "openapi": "3.0.0",\n}');

  await expect(page.getByRole("alert")).toHaveText(/^Couldn't read this fileLine 3: /);
});

test("a file with no endpoints says so @touch", async ({ page, admin }) => {
  await openApiDocs(page, admin, await createProject(admin));

  await pickFile(page, buildOpenApi({}));

  await expect(page.getByText("This file has no endpoints")).toBeVisible();
});

test("updating a changed endpoint keeps its pin @mouse", async ({ page, admin }) => {
  const projectId = await createProject(admin);
  const endpointId = await addEndpoint(admin, projectId, { path: "/plants", summary: "Old" });
  const screen = buildScreen(projectId, { name: "Shop" });
  await sendEdits(admin, projectId, [
    screen,
    buildCreate("pin", { endpointId, screenId: screen.id }),
  ]);
  await openApiDocs(page, admin, projectId, endpointId);

  await pickFile(page, SHOP_API);
  await expect(page.getByText("Skipped 1 duplicate")).toBeVisible();
  await getButton(page, "Update 1 endpoint").click();
  await getButton(page, "Done").click();

  await expect(getButton(getGroup(page, "Used on"), "Shop")).toBeVisible();
  await expect
    .poll(() => fetchLiveRows(admin, projectId, "endpoint"))
    .toContainEqual(expect.objectContaining({ id: endpointId, summary: "List plants" }));
});
