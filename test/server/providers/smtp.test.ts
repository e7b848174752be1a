import { createSmtpMailer } from "@taptrail/server/mail/mailer";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { startMailCatcher } from "../../../dev/mail-catcher";
import { generateCertificate } from "../../support/certificate";

const MAIL = { to: "mira@taptrail.test", subject: "Subject", text: "Text", html: "Text" };

async function startSmtpServer(options) {
  const catcher = await startMailCatcher(options);
  onTestFinished(() => catcher.close());
  return catcher;
}

/** Resolves with the error, if there is one. */
function sendMail(url: string) {
  return createSmtpMailer(url, "hello@taptrail.test")
    .sendMail(MAIL)
    .catch((error) => error);
}

async function sendToRefusingServer(responseCode: number) {
  const onRcptTo = ({ address }, _session, done) =>
    done(Object.assign(new Error(`5.1.1 <${address}>: user unknown`), { responseCode }));
  return sendMail((await startSmtpServer({ serverOptions: { onRcptTo } })).url);
}

test.each([
  [550, "rejected"],
  [451, "unsent"],
])("a %i reply to the recipient counts as %s", async (responseCode, expectedFailure) => {
  expect((await sendToRefusingServer(responseCode)).failure).toBe(expectedFailure);
});

test("a rejection's error has the status and not the recipient", async () => {
  const { message, stack } = await sendToRefusingServer(550);
  expect(message).toBe("SMTP: EENVELOPE: RCPT TO: 550 5.1.1");
  expect(stack).not.toContain(MAIL.to);
});

test("a timeout after the message counts as unconfirmed", async () => {
  const { url } = await startSmtpServer({ onMail: () => new Promise(() => {}) });
  expect((await sendMail(`${url}?socketTimeout=3000`)).failure).toBe("unconfirmed");
});

test("a timeout before the message counts as unsent", async () => {
  const { url } = await startSmtpServer({ serverOptions: { onRcptTo: () => {} } });
  expect((await sendMail(`${url}?socketTimeout=500`)).failure).toBe("unsent");
});

test("a server that greets after 12 seconds receives the mail", async () => {
  function onConnect(_session, greet) {
    vi.advanceTimersByTime(12_000);
    greet();
  }
  const { url, mails } = await startSmtpServer({ serverOptions: { onConnect } });
  // The clock also advances by itself, because the server waits briefly before `onConnect`.
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());

  await sendMail(url);

  expect(mails).toHaveLength(1);
});

describe("a password in an smtp:// URL", () => {
  async function listLogins(serverOptions) {
    const onAuth = vi.fn((_login, _session, done) => done(null, { user: "user" }));
    const { url } = await startSmtpServer({
      serverOptions: { allowInsecureAuth: true, onAuth, ...serverOptions },
    });
    await sendMail(`${url.replace("//", "//user:secret@")}?tls.rejectUnauthorized=false`);
    return onAuth.mock.calls.map(([{ password }, { secure }]) => ({ password, secure }));
  }

  test("is not sent to a server without STARTTLS", async () => {
    expect(await listLogins({ disabledCommands: ["STARTTLS"] })).toEqual([]);
  });

  test("is sent after STARTTLS", async () => {
    expect(await listLogins({ disabledCommands: [], ...generateCertificate() })).toEqual([
      { password: "secret", secure: true },
    ]);
  });
});
