import { MailError } from "@taptrail/server/mail/mail-error";
import { expect, onTestFinished, test, vi } from "vitest";
import { createAdmin, createMember, createUser } from "../../support/accounts";
import { generateEmail, inviteMember, listMails } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const WEEK_MS = 7 * 24 * 60 * 60_000;

async function createInvitation() {
  const [admin, invitee] = [await createAdmin(server, "Studio"), await createUser(server)];
  const { id } = await inviteMember(admin, invitee.user.email);
  return { admin, invitee, path: `/memberships/${id}` };
}

const listItems = async (user, path) => (await user.request("GET", path)).body.items;

test("the mail names the org as text and links to the invitation", async () => {
  const admin = await createAdmin(server, "<b>R&D</b>");
  const { invitedEmail } = await inviteMember(admin);

  await expect.poll(() => listMails(server, invitedEmail)).toHaveLength(1);
  const [{ subject, html }] = listMails(server, invitedEmail);
  expect(subject).toBe("You're invited to an organisation on Taptrail");
  expect(html).toContain("Join &lt;b&gt;R&amp;D&lt;/b&gt;");
  expect(html).toContain(`href="${server.url}/org?join=${admin.orgId}"`);
});

test("a refused mail is reported and retried", async () => {
  const admin = await createAdmin(server);
  const outage = vi.spyOn(server.context.mailer, "sendMail").mockRejectedValue(new Error("421"));
  onTestFinished(() => outage.mockRestore());
  const { id, invitedEmail } = await inviteMember(admin);
  const readFailure = async () =>
    (await listItems(admin, `/orgs/${admin.orgId}/memberships`)).find((row) => row.id === id)
      .hasDeliveryFailed;
  await expect.poll(readFailure).toBe(true);

  outage.mockRestore();

  await expect.poll(readFailure, { timeout: 30_000 }).toBe(false);
  expect(listMails(server, invitedEmail)).toHaveLength(1);
});

test("a web address in a name cannot become a link", async () => {
  const admin = await createAdmin(server, "prize.example/claim");
  await admin.request("PATCH", "/me", { displayName: "https://prize.example" });
  const { invitedEmail } = await inviteMember(admin);

  await expect.poll(() => listMails(server, invitedEmail)).toHaveLength(1);
  expect(JSON.stringify(listMails(server, invitedEmail))).not.toMatch(/prize\.example|:\/\/prize/);
});

test.each([
  ["rejected", true],
  ["unconfirmed", false],
])("a mail that is %s is not retried", async (failure, hasDeliveryFailed) => {
  const admin = await createAdmin(server);
  const sendMail = vi.spyOn(server.context.mailer, "sendMail");
  sendMail.mockRejectedValue(new MailError(failure, "SMTP"));
  onTestFinished(() => sendMail.mockRestore());

  const { id } = await inviteMember(admin);

  const jobQuery = "select state from pgboss.job where data ->> 'membershipId' = $1";
  await expect
    .poll(async () => (await server.context.database.$client.query(jobQuery, [id])).rows)
    .toEqual([{ state: "completed" }]);
  expect(await listItems(admin, `/orgs/${admin.orgId}/memberships`)).toContainEqual(
    expect.objectContaining({ id, hasDeliveryFailed }),
  );
});

test("resending mails the invitation again", async () => {
  const { admin, invitee, path } = await createInvitation();
  await admin.request("POST", `${path}/resend`);
  await expect.poll(() => listMails(server, invitee.user.email)).toHaveLength(2);
});

test("someone who already has an org joins a second one with the invited role", async () => {
  const [invitee, admin] = [
    await createAdmin(server, "First"),
    await createAdmin(server, "Second"),
  ];
  await inviteMember(admin, ` ${invitee.user.email.toUpperCase()}`, "viewer");

  const [invitation] = await listItems(invitee, "/me/invitations");
  await invitee.request("POST", `/memberships/${invitation.id}/accept`);

  expect(await listItems(invitee, "/orgs")).toMatchObject([
    { name: "First", role: "admin" },
    { name: "Second", role: "viewer" },
  ]);
  expect(await listItems(invitee, "/me/invitations")).toEqual([]);
});

test("accepting twice gives the same membership", async () => {
  const { invitee, path } = await createInvitation();
  const [first, second] = await Promise.all(
    [1, 2].map(() => invitee.request("POST", `${path}/accept`)),
  );
  expect([first.body.status, second.body]).toEqual(["active", first.body]);
});

test("another address cannot accept", async () => {
  const { path } = await createInvitation();
  const otherUser = await createUser(server);
  expect((await otherUser.request("POST", `${path}/accept`)).status).toBe(403);
});

test("an invitation expires after 7 days", async () => {
  const { invitee, path } = await createInvitation();
  server.clock.advance(WEEK_MS);

  expect(await listItems(invitee, "/me/invitations")).toEqual([]);
  expect((await invitee.request("POST", `${path}/accept`)).status).toBe(410);
});

test("resending renews an expired invitation", async () => {
  const { admin, invitee, path } = await createInvitation();
  server.clock.advance(WEEK_MS);
  await admin.request("POST", `${path}/resend`);
  expect((await invitee.request("POST", `${path}/accept`)).status).toBe(200);
});

test.each(["admin", "invitee"])(
  "an invitation deleted by the %s cannot be accepted",
  async (actor) => {
    const invitation = await createInvitation();
    await invitation[actor].request("DELETE", invitation.path);
    expect((await invitation.invitee.request("POST", `${invitation.path}/accept`)).status).toBe(
      404,
    );
  },
);

test("a member cannot be invited", async () => {
  const admin = await createAdmin(server);
  const { user } = await createMember(server, admin.orgId, "viewer");
  await expect(inviteMember(admin, user.email)).rejects.toThrow("already a member");
});

test("parallel invitations to one address create one", async () => {
  const [admin, email] = [await createAdmin(server), generateEmail()];
  const results = await Promise.allSettled([1, 2, 3].map(() => inviteMember(admin, email)));
  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected", "rejected"]);
});
