import { setTimeout as sleep } from "node:timers/promises";
import { createSmtpMailer } from "@taptrail/server/mail/mailer";
import { expect, onTestFinished, test } from "vitest";
import { startMailCatcher } from "../../dev/mail-catcher";
import { sendRequest } from "../support/accounts";
import { generateEmail, readLatestCode } from "../support/mail";
import { startTestServer } from "../support/test-server";

test("a code whose mail is acknowledged after 12 s signs in", async () => {
  const mailCatcher = await startMailCatcher({ onMail: () => sleep(12_000) });
  const server = await startTestServer({
    mailer: createSmtpMailer(mailCatcher.url, "hello@taptrail.test"),
  });
  onTestFinished(() => Promise.all([server.close(), mailCatcher.close()]));
  const email = generateEmail();

  const requested = await sendRequest(server.url, "POST", "/auth/email", { email });

  const code = readLatestCode({ mailCatcher }, email);
  const signedIn = await sendRequest(server.url, "POST", "/auth/email", { email, code });
  expect([requested.status, signedIn.status]).toEqual([200, 200]);
});
