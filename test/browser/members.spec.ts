import { createAdmin, createMember } from "../support/accounts";
import { createProject } from "../support/content";
import { generateEmail, inviteMember } from "../support/mail";
import { findAccessibilityViolations } from "./support/accessibility";
import { expect, signIn, test } from "./support/fixtures";
import { readStoredRecords } from "./support/stored-records";

test("an admin invites someone and withdraws the invitation @touch @journey", async ({
  page,
  server,
  admin,
  press,
}) => {
  const email = generateEmail();
  await page.goto(`${server.url}/org/${admin.orgId}/members`);
  await press(page.getByRole("button", { name: "Invite" }));
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await press(page.getByRole("dialog").getByText("Viewer", { exact: true }));
  await press(page.getByRole("button", { name: "Send invitation" }));
  await expect(page.getByText("Viewer · Expires in 7 days")).toBeVisible();

  await press(page.getByRole("button", { name: `Actions for ${email}` }));
  await press(page.getByRole("menuitem", { name: "Withdraw invitation" }));

  await expect(page.getByText("Viewer · Expires in 7 days")).toBeHidden();
});

test("an admin changes a role @mouse", async ({ page, server, admin, press }) => {
  await createMember(server, admin.orgId, "viewer");
  await page.goto(`${server.url}/org/${admin.orgId}/members`);

  await press(page.getByRole("button", { name: "Role of Test viewer" }));
  await press(page.getByRole("menuitem", { name: "Editor" }));

  await expect(page.getByRole("button", { name: "Role of Test viewer" })).toHaveText("Editor");
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("someone with one org sees an invitation arrive and accepts it @touch", async ({
  page,
  server,
  admin,
  press,
}) => {
  const inviter = await createAdmin(server, "Second org");
  await page.goto(server.url);
  await expect(page.getByText("No projects yet")).toBeVisible();

  await inviteMember(inviter, admin.user.email);
  await press(page.getByRole("button", { name: "View invitations" }));
  await press(page.getByRole("button", { name: "Accept" }));

  await expect(page).toHaveURL(`${server.url}/org/${inviter.orgId}`);
});

test("an invitation link for another address says so @mouse", async ({ page, server, admin }) => {
  const inviter = await createAdmin(server);
  await page.goto(`${server.url}/org?join=${inviter.orgId}`);
  await expect(page.getByText(`an address other than ${admin.user.email}`)).toBeVisible();
});

test("a viewer has no controls until promoted @mouse", async ({ page, context, server }) => {
  const admin = await createAdmin(server);
  const viewer = await createMember(server, admin.orgId, "viewer");
  await signIn(context, viewer);
  await page.goto(`${server.url}/org/${admin.orgId}/members`);
  await expect(page.getByRole("main").getByRole("button")).toHaveText(["Leave"]);

  await admin.request("PATCH", `/memberships/${viewer.membershipId}`, { role: "admin" });

  await expect(page.getByRole("button", { name: "Invite" })).toBeVisible();
});

test("a member leaves @touch", async ({ page, context, server, press }) => {
  const { orgId } = await createAdmin(server);
  await signIn(context, await createMember(server, orgId, "editor"));
  await page.goto(`${server.url}/org/${orgId}/members`);

  await press(page.getByRole("button", { name: "Leave" }));
  await press(page.getByRole("dialog").getByRole("button", { name: "Leave" }));

  await expect(page.getByRole("heading", { name: "Create your organisation" })).toBeVisible();
});

test("a removal clears the org from the member's device @mouse", async ({
  page,
  context,
  server,
}) => {
  const admin = await createAdmin(server);
  const editor = await createMember(server, admin.orgId, "editor");
  await createProject(admin);
  await signIn(context, editor);
  const countOrgRecords = async () =>
    (await readStoredRecords(page)).filter((record) => record.includes(admin.orgId)).length;
  await page.goto(`${server.url}/org/${admin.orgId}/activity`);
  await expect(page.getByRole("link", { name: "created the project" })).toBeVisible();
  await expect.poll(countOrgRecords).toBeGreaterThan(0);

  await admin.request("DELETE", `/memberships/${editor.membershipId}`);

  await expect(page.getByText("This organisation isn't available")).toBeVisible();
  await expect.poll(countOrgRecords).toBe(0);
});
