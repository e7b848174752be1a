import { createProject, sendEdits } from "../support/content";
import { buildCreate } from "../support/edits";
import { addScreen } from "../support/images";
import { expect, test } from "./support/fixtures";

const CASES = [
  { entity: "test", name: "Checkout", fields: { title: "Checkout" }, tags: "@touch" },
  {
    entity: "endpoint",
    name: "GET /plants",
    fields: { method: "GET", path: "/plants" },
    tags: "@mouse",
  },
];

for (const { entity, name, fields, tags } of CASES) {
  test(`a deleted ${entity} is restored from Recently deleted ${tags}`, async ({
    page,
    server,
    admin,
    press,
  }) => {
    const projectId = await createProject(admin);
    const create = buildCreate(entity, { projectId, ...fields });
    await sendEdits(admin, projectId, [create]);
    await sendEdits(admin, projectId, [{ op: "delete", entity, id: create.id }]);
    await page.goto(`${server.url}/project/${projectId}/tests`);

    await press(page.getByRole("button", { name: "Project actions" }));
    await press(page.getByRole("menuitem", { name: "Recently deleted" }));
    await press(page.getByRole("button", { name: `Restore ${name}` }));

    const readRows = async () =>
      (await admin.request("GET", `/documents/project/${projectId}`)).body.rows[entity];
    await expect.poll(readRows).toMatchObject([{ deletedAt: null }]);
  });
}

test("an admin frees the storage of a deleted project @mouse", async ({ page, server, admin }) => {
  const projectId = await createProject(admin);
  await addScreen(admin, projectId);
  await admin.request("DELETE", `/projects/${projectId}`);
  await page.goto(`${server.url}/org/${admin.orgId}/members`);
  await expect(page.getByText("0.1 MB of 20 GB used")).toBeVisible();

  await page.getByRole("button", { name: "Free up space" }).click();
  await page.getByRole("button", { name: "Erase" }).click();

  await expect(page.getByText("0 MB of 20 GB used")).toBeVisible();
});
