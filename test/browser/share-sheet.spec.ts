import { createPlayProject, createShareLink } from "../support/play-project";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test as base } from "./support/fixtures";

const test = base.extend({
  projectId: async ({ admin }, use) =>
    use((await createPlayProject(admin, { Home: {} })).projectId),
  async openSheet({ page, server, projectId, press }, use) {
    await use(async () => {
      await page.goto(`${server.url}/project/${projectId}`);
      await press(page.getByRole("button", { name: "Share", exact: true }));
    });
  },
});

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function readVisitorStatus(url: string) {
  return (await fetch(`${url}/prototype`)).status;
}

test("one action creates and copies a link", async ({ page, openSheet, press }) => {
  await openSheet();

  await press(page.getByRole("button", { name: "Create link" }));

  await expect(page.getByText("Link created and copied")).toBeVisible();
  const copiedUrl = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByRole("dialog").getByText(copiedUrl)).toBeVisible();
  expect(await readVisitorStatus(copiedUrl)).toBe(200);
});

test("a password is checked beside its field, and locks the link once saved @mouse", async ({
  page,
  admin,
  projectId,
  openSheet,
}) => {
  const { url } = await createShareLink(admin, projectId);
  await openSheet();
  await page.getByRole("switch", { name: "Require a password" }).click();

  await page.keyboard.type("abc\n");
  await expect(page.getByText("Use 4 to 64 characters")).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.getByRole("textbox", { name: "Password" }).fill("abcd");
  await page.getByRole("button", { name: "Save password" }).click();

  await expect(page.getByText("Visitors need the password.")).toBeVisible();
  expect(await readVisitorStatus(url)).toBe(403);
});

test("switching the password off opens the link @touch", async ({
  page,
  admin,
  projectId,
  openSheet,
}) => {
  const { url } = await createShareLink(admin, projectId, "open sesame");
  await openSheet();

  await page.getByRole("switch", { checked: true }).tap();

  await expect(page.getByRole("switch")).not.toBeChecked();
  expect(await readVisitorStatus(url)).toBe(200);
});

test("Revoke asks first and then ends the link @touch", async ({
  page,
  admin,
  projectId,
  openSheet,
}) => {
  const { url } = await createShareLink(admin, projectId);
  await openSheet();

  await page.getByRole("button", { name: "Revoke link" }).tap();
  await page.getByRole("button", { name: "Revoke", exact: true }).tap();

  await expect(page.getByText("Link revoked")).toBeVisible();
  expect(await readVisitorStatus(url)).toBe(410);
});

test("a link cannot be revoked offline @mouse", async ({
  page,
  context,
  admin,
  projectId,
  openSheet,
}) => {
  await createShareLink(admin, projectId);
  await openSheet();
  await expect(page.getByRole("button", { name: "Revoke link" })).toBeEnabled();

  await context.setOffline(true);

  await expect(page.getByRole("button", { name: "Revoke link" })).toBeDisabled();
  await expect(page.getByRole("dialog")).toContainText("You're offline");
});

test("a start screen that leads nowhere gets a warning @mouse", async ({ page, admin }) => {
  const { projectId } = await createPlayProject(admin, { Home: {}, Detail: {} });
  await page.goto(`${admin.serverUrl}/project/${projectId}`);

  await page.getByRole("button", { name: "Share", exact: true }).click();

  await expect(page.getByText("Visitors start on Home, which doesn't lead")).toBeVisible();
});
