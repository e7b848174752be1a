import { expect, test } from "vitest";
import { createAdmin } from "../support/accounts";
import { generateEmail } from "../support/mail";
import { useTestServer } from "../support/use-test-server";

const server = await useTestServer({ mailer: { sendMail: async () => {} } });

function sendInvitation(admin, clientAddress, invitedEmail = generateEmail()) {
  const body = { orgId: admin.orgId, invitedEmail, role: "viewer" };
  return admin.request("POST", "/memberships", body, { "X-Forwarded-For": clientAddress });
}

async function countAcceptedInvitations(admin, clientAddress) {
  let acceptedCount = 0;
  while ((await sendInvitation(admin, clientAddress)).status === 201) acceptedCount += 1;
  return acceptedCount;
}

test("an account sends 100 invitations a day, refused ones aside", async () => {
  const admin = await createAdmin(server);
  await sendInvitation(admin, "203.0.113.1", admin.user.email);
  expect(await countAcceptedInvitations(admin, "203.0.113.1")).toBe(100);
});

test("the accounts of one network send 300 invitations a day", async () => {
  const acceptedCounts = [];
  for (let index = 0; index < 4; index++)
    acceptedCounts.push(await countAcceptedInvitations(await createAdmin(server), "203.0.113.2"));
  expect(acceptedCounts).toEqual([100, 100, 100, 0]);
});
