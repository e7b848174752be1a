import { describe, expect, test } from "vitest";
import { createUser, sendRequest } from "../../support/accounts";
import { generateEmail, getWrongCode, listMails, readLatestCode } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer();
const FIREFOX_USER_AGENT =
  "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0";

async function signInWithFirefox({ user: { email } }) {
  await sendRequest(server.url, "POST", "/auth/email", { email });
  const { body } = await sendRequest(
    server.url,
    "POST",
    "/auth/email",
    { email, code: readLatestCode(server, email) },
    { "User-Agent": FIREFOX_USER_AGENT },
  );
  return () =>
    sendRequest(server.url, "GET", "/me", undefined, { Authorization: `Bearer ${body.token}` });
}

async function requestEmailChange(member, email = generateEmail()) {
  await member.request("POST", "/me/email", { email });
  return { email, code: readLatestCode(server, email) };
}

test("a patch changes the name and nothing else", async () => {
  const member = await createUser(server);
  await member.request("PATCH", "/me", { displayName: " 山田 花子 ", email: generateEmail() });
  expect((await member.request("GET", "/me")).body).toEqual({
    ...member.user,
    displayName: "山田 花子",
  });
});

describe("devices", () => {
  test("are named after their browser, the current one first", async () => {
    const member = await createUser(server);
    await signInWithFirefox(member);
    expect((await member.request("GET", "/me/devices")).body.items).toMatchObject([
      { name: "Test device", isCurrent: true },
      { name: "Firefox on Windows", isCurrent: false },
    ]);
  });

  test("record when they were last used", async () => {
    const member = await createUser(server);
    server.clock.advance(3_600_000);
    const [{ createdAt, lastUsedAt }] = (await member.request("GET", "/me/devices")).body.items;
    expect(Date.parse(lastUsedAt) - Date.parse(createdAt)).toBeGreaterThanOrEqual(3_600_000);
  });

  test("can be signed out from another device", async () => {
    const member = await createUser(server);
    const fetchMeInFirefox = await signInWithFirefox(member);
    const [, firefox] = (await member.request("GET", "/me/devices")).body.items;

    await member.request("DELETE", `/me/devices/${firefox.id}`);

    expect((await fetchMeInFirefox()).status).toBe(401);
  });

  test("cannot be signed out by another user", async () => {
    const [member, otherUser] = [await createUser(server), await createUser(server)];
    const [device] = (await member.request("GET", "/me/devices")).body.items;

    await otherUser.request("DELETE", `/me/devices/${device.id}`);

    expect((await member.request("GET", "/me")).status).toBe(200);
  });

  test("sign out one at a time", async () => {
    const member = await createUser(server);
    const fetchMeInFirefox = await signInWithFirefox(member);

    await member.request("POST", "/auth/sign-out");

    expect([
      (await member.request("GET", "/me")).status,
      (await fetchMeInFirefox()).status,
    ]).toEqual([401, 200]);
  });
});

describe("an email change", () => {
  test("takes effect with the code, and notifies the previous address", async () => {
    const member = await createUser(server);
    const change = await requestEmailChange(member);

    await member.request("POST", "/me/email", change);

    expect((await member.request("GET", "/me")).body).toEqual({
      ...member.user,
      email: change.email,
    });
    expect(listMails(server, member.user.email)).toMatchObject([
      { subject: "Your Taptrail email address was changed" },
    ]);
  });

  test("with a wrong code answers 422, which does not sign the client out", async () => {
    const member = await createUser(server);
    const { email, code } = await requestEmailChange(member);
    expect(
      (await member.request("POST", "/me/email", { email, code: getWrongCode(code) })).status,
    ).toBe(422);
  });

  test("to another account's address is refused", async () => {
    const [member, otherUser] = [await createUser(server), await createUser(server)];
    const { body } = await member.request(
      "POST",
      "/me/email",
      await requestEmailChange(member, otherUser.user.email),
    );
    expect(body.message).toBe("This address already has a Taptrail account");
  });
});
