import { createMember } from "../support/accounts";
import { sendEdits } from "../support/content";
import { buildCreate, buildUpdate } from "../support/edits";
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

test("switching the password off asks first and then opens the link @touch", async ({
  page,
  admin,
  projectId,
  openSheet,
}) => {
  const { url } = await createShareLink(admin, projectId, "open sesame");
  await openSheet();

  await page.getByRole("switch", { checked: true }).tap();
  await page.getByRole("button", { name: "Remove password" }).tap();

  await expect(page.getByRole("switch", { name: "Require a password" })).not.toBeChecked();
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

test("a refused clipboard write is not called copied @mouse", async ({ page, openSheet }) => {
  await page.addInitScript(() => {
    navigator.clipboard.write = () => Promise.reject(new DOMException("", "NotAllowedError"));
  });
  await openSheet();

  await page.getByRole("button", { name: "Create link" }).click();

  await expect(page.getByRole("switch", { name: "Allow comments" })).toBeChecked();
  await expect(page.getByText(/^Link created/)).toHaveText("Link created");
});

test('"Link revoked" goes when a colleague creates a link @mouse', async ({
  page,
  admin,
  projectId,
  openSheet,
}) => {
  await createShareLink(admin, projectId);
  await openSheet();
  await page.getByRole("button", { name: "Revoke link" }).click();
  await page.getByRole("button", { name: "Revoke", exact: true }).click();
  await expect(page.getByText("Link revoked")).toBeVisible();

  const { url } = await createShareLink(admin, projectId);

  await expect(page.getByText(url)).toBeVisible();
  await expect(page.getByText("Link revoked")).toBeHidden();
});

test("the list names a former member's link @touch", async ({
  page,
  server,
  admin,
  projectId,
  openSheet,
}) => {
  const editor = await createMember(server, admin.orgId, "editor");
  for (const member of [admin, editor]) await createShareLink(member, projectId);
  await admin.request("DELETE", `/memberships/${editor.membershipId}`);

  await openSheet();

  await expect(page.getByText("Made by Test editor (no longer a member)")).toBeVisible();
});

test("a link is limited to a section, after a count of the hotspots that leave it @journey", async ({
  page,
  admin,
  press,
}) => {
  const { projectId, screenIds } = await createPlayProject(admin, {
    Home: { hotspots: [{ to: "Detail" }] },
    Detail: {},
  });
  const section = buildCreate("section", { projectId, name: "Shop" });
  await sendEdits(admin, projectId, [
    section,
    buildUpdate("screen", screenIds.Home, { sectionId: section.id }),
  ]);
  const { url } = await createShareLink(admin, projectId);
  await page.goto(`${admin.serverUrl}/project/${projectId}/screen/${screenIds.Home}`);
  await press(page.getByRole("button", { name: "Share", exact: true }));
  await press(page.getByRole("button", { name: "Options" }));

  await press(page.getByRole("switch", { name: "Only some sections" }));
  await expect(page.getByText("1 hotspot leads outside these sections")).toBeVisible();
  await press(page.getByRole("button", { name: "Save", exact: true }));

  await expect(page.getByText("1 section · Always the latest")).toBeVisible();
  const { prototype } = await (await fetch(`${url}/prototype`)).json();
  expect(prototype.screens).toMatchObject([{ name: "Home", hotspots: [] }]);
});

test("the right password says so when its cookie is blocked @touch", async ({
  page,
  admin,
  projectId,
}) => {
  const { url } = await createShareLink(admin, projectId, "open sesame");
  await page.route("**/unlock", (route) => route.fulfill({ json: { unlocked: true } }));
  await page.goto(url);

  await page.getByLabel("Password").fill("open sesame");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("alert")).toContainText("this browser blocks the cookie");
});
