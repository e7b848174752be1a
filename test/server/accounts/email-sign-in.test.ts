import { createSignInPurgeHandler } from "@taptrail/server/auth/purge-job";
import { signInCodes } from "@taptrail/server/auth/tables";
import { MailError } from "@taptrail/server/mail/mail-error";
import { createSmtpMailer } from "@taptrail/server/mail/mailer";
import { afterEach, describe, expect, test, vi } from "vitest";
import { startMailCatcher } from "../../../dev/mail-catcher";
import { sendRequest } from "../../support/accounts";
import {
  generateEmail,
  getWrongCode,
  listMails,
  readLatestCode,
  readLatestLink,
} from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();

afterEach(() => vi.restoreAllMocks());

function postEmail(body, headers = {}) {
  return sendRequest(server.url, "POST", "/auth/email", body, headers);
}

async function requestCode(email = generateEmail()) {
  await postEmail({ email });
  return { email, code: readLatestCode(server, email) };
}

async function postInParallel(count, body, headers = {}) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => postEmail(body, headers)),
  );
  return responses.map(({ status }) => status).sort();
}

describe("a code", () => {
  test("creates the account and gives a working token", async () => {
    const { body } = await postEmail(await requestCode("first.last+work@taptrail.test"));

    const me = await sendRequest(server.url, "GET", "/me", undefined, {
      Authorization: `Bearer ${body.token}`,
    });
    expect(me.body).toEqual(body.user);
    expect(body.user).toMatchObject({
      email: "first.last+work@taptrail.test",
      displayName: "First Last",
    });
  });

  test("opens the same account whatever the address's case and outer spaces", async () => {
    const email = generateEmail();
    const first = await postEmail(await requestCode(email));

    await postEmail({ email: ` ${email.toUpperCase()} ` });
    const second = await postEmail({ email: `${email}\n`, code: readLatestCode(server, email) });

    expect(second.body.user).toEqual(first.body.user);
  });

  test.each([
    ["spaces", (code) => ` ${code.slice(0, 4)}\u00a0${code.slice(4)}\n`],
    ["a dash", (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
    ["full-width digits", (code) => code.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])],
  ])("is accepted with %s", async (_name, formatCode) => {
    const { email, code } = await requestCode();
    expect((await postEmail({ email, code: formatCode(code) })).status).toBe(200);
  });

  test("works once, also in parallel", async () => {
    expect(await postInParallel(4, await requestCode())).toEqual([200, 401, 401, 401]);
  });

  test("does not work for another address", async () => {
    const [{ code }, { email }] = [await requestCode(), await requestCode()];
    expect((await postEmail({ email, code })).status).toBe(401);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])("used after %i minutes answers %i", async (minutes, expectedStatus) => {
    const body = await requestCode();
    server.clock.advance(minutes * 60_000);
    expect((await postEmail(body)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])("used after %i wrong attempts answers %i", async (attemptCount, expectedStatus) => {
    const { email, code } = await requestCode();
    await postInParallel(attemptCount, { email, code: getWrongCode(code) });
    expect((await postEmail({ email, code })).status).toBe(expectedStatus);
  });

  test("stays valid when another is requested", async () => {
    const first = await requestCode();
    await requestCode(first.email);
    expect((await postEmail(first)).status).toBe(200);
  });

  test("is not spent by opening the emailed link", async () => {
    const body = await requestCode();
    await fetch(readLatestLink(server, body.email));
    expect((await postEmail(body)).status).toBe(200);
  });

  test("is stored with neither its digits nor its address", async () => {
    const { email, code } = await requestCode();
    const storedText = JSON.stringify(await server.context.database.select().from(signInCodes));
    expect([storedText.includes(code), storedText.includes(email)]).toEqual([false, false]);
  });
});

test("the purge job deletes expired codes only", async () => {
  await requestCode();
  server.clock.advance(11 * 60_000);
  await requestCode();

  await createSignInPurgeHandler(server.context).run({});

  expect(await server.context.database.$count(signInCodes)).toBe(1);
});

describe("rate limits", () => {
  test("an address gets five codes, then a 429 with retryAfter", async () => {
    const email = generateEmail();
    await postInParallel(8, { email });

    expect(listMails(server, email)).toHaveLength(5);
    expect((await postEmail({ email })).body).toMatchObject({
      code: "rate_limited",
      retryAfter: expect.any(Number),
    });
  });

  test("a sign-in resets the address's limit", async () => {
    const email = generateEmail();
    await postInParallel(5, { email });
    await postEmail({ email, code: readLatestCode(server, email) });

    expect((await postEmail({ email })).status).toBe(200);
  });

  test("one network gets 300 codes, and other networks are unaffected", async () => {
    vi.spyOn(server.context.mailer, "sendMail").mockResolvedValue();
    const requestFrom = (address) =>
      postEmail({ email: generateEmail() }, { "X-Forwarded-For": address });

    const responses = await Promise.all(
      Array.from({ length: 301 }, () => requestFrom("203.0.113.7")),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(300);
    expect((await requestFrom("203.0.113.8")).status).toBe(200);
  });
});

describe("other networks", () => {
  const fromNetwork = (index) => ({ "X-Forwarded-For": `198.51.100.${index}` });

  test("cannot use up an address's codes", async () => {
    const email = generateEmail();
    await postInParallel(6, { email }, fromNetwork(1));
    expect((await postEmail({ email })).status).toBe(200);
  });

  test("cannot use up a code's attempts", async () => {
    const { email, code } = await requestCode();
    await postInParallel(6, { email, code: getWrongCode(code) }, fromNetwork(1));
    expect((await postEmail({ email, code })).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    "share five attempts: after %i wrong ones the code answers %i",
    async (attemptCount, expectedStatus) => {
      const { email, code } = await requestCode();
      for (let index = 0; index < attemptCount; index++)
        await postEmail({ email, code: getWrongCode(code) }, fromNetwork(index));
      expect((await postEmail({ email, code }, fromNetwork(9))).status).toBe(expectedStatus);
    },
  );

  test("that request 50 codes in a day make the next one longer, and it signs in", async () => {
    const email = generateEmail();
    await Promise.all(
      Array.from({ length: 50 }, (_, index) => postEmail({ email }, fromNetwork(index))),
    );

    const { body } = await postEmail({ email });

    const [code] = listMails(server, email)
      .at(-1)
      .subject.match(/^\d{16}/);
    expect([body.codeLength, (await postEmail({ email, code })).status]).toEqual([16, 200]);
  });
});

test("a code whose mail was never acknowledged signs in", async () => {
  const { sendMail } = server.context.mailer;
  vi.spyOn(server.context.mailer, "sendMail").mockImplementation(async (mail) => {
    await sendMail(mail);
    throw new MailError("unconfirmed", "SMTP: ETIMEDOUT");
  });
  expect((await postEmail(await requestCode())).status).toBe(200);
});

describe("while the SMTP server is down", () => {
  async function stopSmtpServer() {
    const stoppedCatcher = await startMailCatcher();
    await stoppedCatcher.close();
    const mailer = createSmtpMailer(stoppedCatcher.url, "hello@taptrail.test");
    return vi.spyOn(server.context.mailer, "sendMail").mockImplementation(mailer.sendMail);
  }

  test("sign-in says so", async () => {
    await stopSmtpServer();

    const { status, body } = await postEmail({ email: generateEmail() });

    expect([status, body.message]).toEqual([
      503,
      expect.stringContaining("couldn't send the email"),
    ]);
  });

  test("requests do not count against the address", async () => {
    const email = generateEmail();
    const outage = await stopSmtpServer();
    await postInParallel(5, { email });
    outage.mockRestore();

    expect((await postEmail({ email })).status).toBe(200);
  });
});
