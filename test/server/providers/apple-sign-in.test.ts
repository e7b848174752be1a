import { readIdentityProviders } from "@taptrail/server/auth/identity-providers";
import { createLogger } from "@taptrail/server/logger";
import { afterAll, expect, test } from "vitest";
import { sendRequest } from "../../support/accounts";
import { startAppleProvider } from "../../support/apple-provider";
import { generateEmail } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const apple = await startAppleProvider();
const [provider] = readIdentityProviders(apple.settings);
const [wrongKeyProvider] = readIdentityProviders({ ...apple.settings, OIDC_APPLE_KEY_ID: "OTHER" });
const logEntries = [];
const server = await useTestServer({
  identityProviders: [provider, { ...wrongKeyProvider, id: "wrong-key" }],
  logger: createLogger("warn", { write: (line) => logEntries.push(JSON.parse(line)) }),
});
afterAll(() => apple.close());

const postJson = async (path, body) => (await sendRequest(server.url, "POST", path, body)).body;

async function signInWithApple(claims, formFields = {}, providerId = "apple") {
  const { authorizationUrl, attemptToken } = await postJson("/auth/social/start", {
    providerId,
    platform: "native",
  });
  const { headers } = await apple.submitConsent(authorizationUrl, claims, formFields);
  const providerResponse = new URL(headers.get("Location")).searchParams.get("providerResponse");
  return postJson("/auth/social", { attemptToken, providerResponse });
}

test.each([true, "true"])("email_verified %j creates the account", async (email_verified) => {
  const email = generateEmail();
  expect((await signInWithApple({ email, email_verified })).user.email).toBe(email);
});

test('email_verified "false" needs a mailed code', async () => {
  const email = generateEmail();
  expect(await signInWithApple({ email, email_verified: "false" })).toEqual({
    unconfirmedEmail: email,
  });
});

test("the name comes from the posted user field", async () => {
  const user = JSON.stringify({ name: { firstName: "Zoë", lastName: "Sample" } });
  const result = await signInWithApple({ email: generateEmail(), email_verified: true }, { user });
  expect(result.user.displayName).toBe("Zoë Sample");
});

test("a later sign-in needs neither a name nor an address", async () => {
  const first = await signInWithApple({ sub: "1", email: generateEmail(), email_verified: true });
  expect((await signInWithApple({ sub: "1" })).user).toEqual(first.user);
});

test("a cancelled sign-in says so", async () => {
  expect((await signInWithApple({}, { error: "user_cancelled_authorize" })).message).toBe(
    "Sign-in with Apple was cancelled or refused.",
  );
});

test("the provider's reason for a refusal is logged", async () => {
  await signInWithApple({}, {}, "wrong-key");
  expect(logEntries.at(-1)).toMatchObject({ providerId: "wrong-key", reason: "invalid_client" });
});

test("a private key may have escaped line breaks", () => {
  const OIDC_APPLE_PRIVATE_KEY = apple.settings.OIDC_APPLE_PRIVATE_KEY.replaceAll("\n", "\\n");
  const [{ clientSecret }] = readIdentityProviders({ ...apple.settings, OIDC_APPLE_PRIVATE_KEY });
  expect(clientSecret.privateKey.equals(provider.clientSecret.privateKey)).toBe(true);
});

test("an unreadable private key is named", () => {
  expect(() =>
    readIdentityProviders({ ...apple.settings, OIDC_APPLE_PRIVATE_KEY: "AuthKey.p8" }),
  ).toThrow("OIDC_APPLE_PRIVATE_KEY: must be the whole text of the .p8 file");
});
