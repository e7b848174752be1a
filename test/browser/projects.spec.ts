import { expect, test } from "./support/fixtures";

test("a created project reaches the server", async ({ page, admin, server, press }) => {
  await page.goto(`${server.url}/org/${admin.orgId}`);
  await press(page.getByRole("button", { name: "Create" }));
  await page.getByRole("textbox", { name: "Name" }).fill("Checkout");
  await press(page.getByRole("dialog").getByRole("button", { name: "Create" }));

  await expect
    .poll(async () => (await admin.request("GET", `/orgs/${admin.orgId}/projects`)).body.items)
    .toMatchObject([{ name: "Checkout" }]);
});
