import { issueToken } from "@taptrail/server/auth/tokens";
import { createMember } from "../support/accounts";
import { createProject } from "../support/content";
import { addScreen } from "../support/images";
import { generateEmail, readLatestCode } from "../support/mail";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { readStoredRecords } from "./support/stored-records";

async function openSettingsWithCachedImage(page, admin) {
  await addScreen(admin, await createProject(admin, "Shop"));
  await page.goto(admin.serverUrl);
  await expect(page.locator("img[src^='blob:']").first()).toBeAttached();
  await page.getByRole("button", { name: "Settings" }).click();
}

test("a user changes their email address @touch", async ({ page, server, admin, press }) => {
  const email = generateEmail();
  await page.goto(`${admin.serverUrl}/settings`);
  await press(page.getByRole("button", { name: "Change email" }));
  await page.getByRole("textbox", { name: "New email" }).fill(email);
  await press(page.getByRole("button", { name: "Send code" }));
  const codeField = page.getByRole("textbox", { name: "8-digit code" });
  await expect(codeField).toBeVisible();

  await codeField.fill(readLatestCode(server, email));

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test("a user signs another device out @touch", async ({ page, server, admin, press }) => {
  await issueToken(server.context, admin.user.id, "Old tablet");
  await page.goto(`${server.url}/settings`);
  const signOutButton = page.getByRole("button", { name: "Sign out Old tablet" });
  await expect(signOutButton).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await press(signOutButton);

  await expect(signOutButton).toBeHidden();
});

test("Clear empties the image cache @mouse", async ({ page, admin }) => {
  await openSettingsWithCachedImage(page, admin);
  await expect(page.getByText("0.1 MB")).toBeVisible();

  await page.getByRole("button", { name: "Clear cached images" }).click();

  await expect(page.getByText("0 MB")).toBeVisible();
});

test("signing out revokes the token and wipes the device @mouse", async ({ page, admin }) => {
  await openSettingsWithCachedImage(page, admin);

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page).toHaveURL(`${admin.serverUrl}/sign-in`);
  await expect.poll(async () => (await admin.request("GET", "/me")).status).toBe(401);
  await expect.poll(() => readStoredRecords(page)).toEqual([]);
});

test("signing out with an unsent change asks first @mouse", async ({ page, admin }) => {
  await page.route("**/projects", (route) => route.abort());
  await page.goto(admin.serverUrl);
  await page.getByRole("main").getByRole("button", { name: "Create", exact: true }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Unsent");
  await Promise.all([page.waitForRequest("**/projects"), page.keyboard.press("Enter")]);
  await page.goto(`${admin.serverUrl}/settings`);

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByRole("dialog")).toContainText("1 change that the server hasn't received");
});

test("making someone else an admin keeps the org @touch", async ({
  page,
  server,
  admin,
  press,
}) => {
  await createMember(server, admin.orgId, "editor");
  await page.goto(`${server.url}/settings/delete-data`);

  await press(page.getByRole("button", { name: "Make admin: Test editor" }));

  await expect(page.getByRole("heading", { name: "Kept for the other members" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Deleted with your account" })).toBeHidden();
});

test("data deletion needs the typed address, and wipes the device @mouse @journey", async ({
  page,
  admin,
}) => {
  await openSettingsWithCachedImage(page, admin);
  await page.getByRole("button", { name: "Delete my data" }).click();
  const deleteButton = page.getByRole("button", { name: "Delete for good" });
  await expect(page.getByText("Projects: Shop")).toBeVisible();
  await expect(deleteButton).toBeDisabled();

  await page.getByRole("textbox", { name: "to confirm" }).fill(admin.user.email);
  await deleteButton.click();

  await expect(page.getByText("Your data was deleted")).toBeVisible();
  await expect.poll(() => readStoredRecords(page)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(admin.user.email);
});
