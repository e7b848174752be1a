import { randomUUID } from "node:crypto";
import { inviteMemberRoute } from "@taptrail/protocol/routes/memberships";
import type { TestMember } from "./accounts";
import type { TestServer } from "./test-server";

export function generateEmail() {
  return `person-${randomUUID().slice(0, 8)}@taptrail.test`;
}

export function listMails(server: TestServer, email: string) {
  return server.mailCatcher.mails.filter((mail) => mail.to === email);
}

export function readLatestCode(server: TestServer, email: string) {
  return /^\d{8}$/m.exec(listMails(server, email).at(-1)!.text)![0];
}

export function readLatestLink(server: TestServer, email: string) {
  return /^http\S+$/m.exec(listMails(server, email).at(-1)!.text)![0];
}

export function getWrongCode(code: string) {
  return code === "00000000" ? "11111111" : "00000000";
}

export function inviteMember(admin: TestMember, invitedEmail = generateEmail(), role = "editor") {
  return admin.backend.call(inviteMemberRoute, {
    body: { orgId: admin.orgId, invitedEmail, role },
  });
}
