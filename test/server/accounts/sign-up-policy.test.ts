import { parseSettings, serverSettingsSchema } from "@taptrail/server/settings";
import { expect, onTestFinished, test } from "vitest";
import { createAdmin, createUser, sendRequest } from "../../support/accounts";
import { generateEmail, inviteMember, listMails } from "../../support/mail";
import { startTestServer } from "../../support/test-server";
import { useTestServer } from "../../support/use-test-server";

const server = await useTestServer({ signUpDomains: ["studio.test"] });

async function getSignInStatus(email, target = server) {
  await sendRequest(target.url, "POST", "/auth/email", { email });
  const [code] = listMails(target, email).flatMap(({ subject }) => subject.match(/^\d+/) ?? []);
  return (await sendRequest(target.url, "POST", "/auth/email", { email, code })).status;
}

test.each([
  ["new@studio.test", 200],
  ["new@other.test", 403],
  ["new@otherstudio.test", 403],
])("signing up as %s answers %i", async (email, expectedStatus) => {
  expect(await getSignInStatus(email)).toBe(expectedStatus);
});

test("an invited address of another domain signs up", async () => {
  const { invitedEmail } = await inviteMember(await createAdmin(server));
  expect(await getSignInStatus(invitedEmail)).toBe(200);
});

test("an existing account of another domain signs in", async () => {
  expect(await getSignInStatus((await createUser(server)).user.email)).toBe(200);
});

test("with no domain listed, only the first account needs no invitation", async () => {
  const emptyServer = await startTestServer({ signUpDomains: [] });
  onTestFinished(() => emptyServer.close());
  const signUp = () => getSignInStatus(generateEmail(), emptyServer);
  expect([await signUp(), await signUp()]).toEqual([200, 403]);
});

const parseSignUp = (SIGN_UP) =>
  parseSettings(serverSettingsSchema.pick({ SIGN_UP: true }), { SIGN_UP }).SIGN_UP;

test.each([
  [undefined, undefined],
  ["open", undefined],
  ["Invited", []],
  ["@Studio.test, other.test", ["studio.test", "other.test"]],
])("SIGN_UP=%s allows the domains %j", (value, expectedDomains) => {
  expect(parseSignUp(value)).toEqual(expectedDomains);
});

test("an unknown SIGN_UP value is named", () => {
  expect(() => parseSignUp("closed")).toThrow(/SIGN_UP.*open, invited or a list of mail domains/);
});

test("the sign-in page is told that sign-up is restricted", async () => {
  expect((await sendRequest(server.url, "GET", "/auth/providers")).body.isSignUpOpen).toBe(false);
});
