import { sendDueCommentMails } from "@taptrail/server/comments/notifications";
import { MailError } from "@taptrail/server/mail/mail-error";
import { expect, test } from "vitest";
import { createMember } from "../../support/accounts";
import { buildReply, postComment } from "../../support/comments";
import { listMails } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";
import { createReview } from "./review";

const server = await useTestServer();

/** Runs the job as if later. The server's own schedule then finds nothing due. */
function runMailJob({ elapsedMinutes = 3, mailer = server.context.mailer } = {}) {
  const clock = { now: () => Date.now() + elapsedMinutes * 60_000 };
  return sendDueCommentMails({ ...server.context, clock, mailer });
}

async function collectMails(member) {
  await runMailJob();
  return listMails(server, member.user.email);
}

async function createCommentedReview(fields = {}) {
  const review = await createReview(server);
  return { ...review, thread: await review.visitor.postComment(review.screen.id, fields) };
}

test("the link's creator gets one mail for several comments", async () => {
  const { admin, screen, visitor } = await createCommentedReview();
  await visitor.postComment(screen.id);
  await Promise.all([runMailJob(), runMailJob()]);
  expect(await collectMails(admin)).toMatchObject([{ subject: "2 new comments on Taptrail" }]);
});

test("a batch waits while comments may still arrive", async () => {
  const { admin } = await createCommentedReview();
  await runMailJob({ elapsedMinutes: 0 });
  expect(listMails(server, admin.user.email)).toEqual([]);
});

test("the mail opens the thread", async () => {
  const { admin, projectId, screen, thread } = await createCommentedReview();
  const [{ text }] = await collectMails(admin);
  expect(text).toContain(
    `${server.url}/project/${projectId}/comments/${screen.id}?thread=${thread.id}`,
  );
});

test("a reply is mailed to the thread's members, and not to its author", async () => {
  const { admin, screen } = await createReview(server);
  const viewer = await createMember(server, admin.orgId, "viewer");
  const { id } = await postComment(viewer, screen.id);
  await admin.request("POST", `/comments/${id}/replies`, buildReply());
  expect([(await collectMails(viewer)).length, (await collectMails(admin)).length]).toEqual([1, 0]);
});

test("a removed member gets no mail", async () => {
  const { admin, screen } = await createReview(server);
  const viewer = await createMember(server, admin.orgId, "viewer");
  const { id } = await postComment(viewer, screen.id);
  await admin.request("POST", `/comments/${id}/replies`, buildReply());
  await admin.request("DELETE", `/memberships/${viewer.membershipId}`);
  expect(await collectMails(viewer)).toEqual([]);
});

test("a comment that was read in the app is not mailed", async () => {
  const { admin, thread } = await createCommentedReview();
  await admin.request("POST", `/comments/${thread.id}/read`);
  expect(await collectMails(admin)).toEqual([]);
});

test("a comment's text becomes neither markup nor a link", async () => {
  const text = "<b>See</b> example.test";
  const { admin } = await createCommentedReview({ text, authorName: text });
  const [{ html }] = await collectMails(admin);
  expect(html).toContain("&lt;b&gt;See");
  expect(html).not.toMatch(/<b>|example\.test/);
});

test.each([
  ["unsent", 1],
  ["unconfirmed", 0],
])("after a mail that is %s, the next run sends %i", async (failure, mailCount) => {
  const { admin } = await createCommentedReview();
  await runMailJob({ mailer: { sendMail: () => Promise.reject(new MailError(failure, "SMTP")) } });
  expect(await collectMails(admin)).toHaveLength(mailCount);
});

test("the mail's own address stops further mail", async () => {
  const { admin, screen, visitor } = await createCommentedReview();
  const [{ text }] = await collectMails(admin);
  await fetch(/http\S+unsubscribe\S+/.exec(text)[0], {
    method: "POST",
    body: "List-Unsubscribe=One-Click",
  });
  await visitor.postComment(screen.id);
  expect(await collectMails(admin)).toHaveLength(1);
});

test("an incomplete address stops nothing", async () => {
  const { admin } = await createCommentedReview();
  await fetch(`${server.url}/unsubscribe/${admin.user.id}/cut`, { method: "POST" });
  expect(await collectMails(admin)).toHaveLength(1);
});

test("the switch in Settings stops the mail", async () => {
  const { admin } = await createCommentedReview();
  await admin.request("PUT", "/me/notifications", { commentMail: false });
  expect(await collectMails(admin)).toEqual([]);
});
