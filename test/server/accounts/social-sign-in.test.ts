import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { startIdentityProvider } from "../../../dev/identity-provider";
import { createUser, sendRequest } from "../../support/accounts";
import { generateEmail, getWrongCode, readLatestCode } from "../../support/mail";
import { useTestServer } from "../../support/use-test-server";

const [local, second, stopped] = await Promise.all([1, 2, 3].map(() => startIdentityProvider()));
const server = await useTestServer({
  identityProviders: [
    local.provider,
    { ...second.provider, id: "second", label: "Second" },
    { ...stopped.provider, id: "stopped", label: "Stopped" },
  ],
});
await stopped.close();
afterAll(() => Promise.all([local.close(), second.close()]));

const postJson = (path, body) => sendRequest(server.url, "POST", path, body);

async function readRedirect(url) {
  return (await fetch(url, { redirect: "manual" })).headers.get("Location")!;
}

/** Does the browser's part, and returns the body for POST /auth/social. */
async function authorizeAtProvider(
  answers = {},
  { providerId = "local", platform = "web", isVerified = true } = {},
) {
  const { body } = await postJson("/auth/social/start", { providerId, platform });
  const consent = {
    decision: "allow",
    name: "Social User",
    email: generateEmail(),
    ...(isVerified && { verified: "on" }),
    ...answers,
  };
  const callbackUrl = await readRedirect(
    `${body.authorizationUrl}&${new URLSearchParams(consent)}`,
  );
  const returnUrl = await readRedirect(callbackUrl);
  return {
    attemptToken: body.attemptToken,
    providerResponse: new URL(returnUrl).searchParams.get("providerResponse"),
    returnUrl,
  };
}

async function signInSocially(...args: Parameters<typeof authorizeAtProvider>) {
  const attempt = await authorizeAtProvider(...args);
  return { ...(await postJson("/auth/social", attempt)), attemptToken: attempt.attemptToken };
}

function overrideClaims(claims) {
  const assignClaims = (token) => Object.assign(token.payload, claims);
  local.service.on("beforeTokenSigning", assignClaims);
  onTestFinished(() => void local.service.off("beforeTokenSigning", assignClaims));
}

test("providers are listed without their secrets", async () => {
  expect((await sendRequest(server.url, "GET", "/auth/providers")).body.items).toEqual([
    { id: "local", label: "Local provider" },
    { id: "second", label: "Second" },
    { id: "stopped", label: "Stopped" },
  ]);
});

test("a verified new address creates an account with the provider's name", async () => {
  const email = generateEmail();
  expect((await signInSocially({ email })).body).toMatchObject({
    token: expect.any(String),
    user: { email, displayName: "Social User" },
  });
});

test("the subject identifies the account after its address changes at the provider", async () => {
  const first = await signInSocially({ subject: "stable-subject" });
  const later = await signInSocially({ subject: "stable-subject" });
  expect(later.body.user).toEqual(first.body.user);
});

test("the same subject at another issuer is another account", async () => {
  const first = await signInSocially({ subject: "shared-subject" });
  const other = await signInSocially({ subject: "shared-subject" }, { providerId: "second" });
  expect(other.body.user.id).not.toBe(first.body.user.id);
});

test("the address is read from UserInfo when the ID token has none", async () => {
  const email = generateEmail();
  overrideClaims({ email: undefined });
  local.service.once("beforeUserinfo", (response) => {
    response.body = { sub: "userinfo-subject", email, email_verified: true };
  });
  expect((await signInSocially({ subject: "userinfo-subject" })).body.user.email).toBe(email);
});

test("a phone's sign-in returns to the app's scheme", async () => {
  const { returnUrl } = await authorizeAtProvider({}, { platform: "native" });
  expect(returnUrl).toMatch(/^taptrail:\/\/sign-in\/social\?providerResponse=[\w-]+$/);
});

test("an unreachable provider is named", async () => {
  const { status, body } = await postJson("/auth/social/start", {
    providerId: "stopped",
    platform: "web",
  });
  expect([status, body.message]).toEqual([
    503,
    expect.stringContaining("Stopped can't be reached"),
  ]);
});

test("a cancelled sign-in says so", async () => {
  expect((await signInSocially({ decision: "deny" })).body).toEqual({
    code: "unauthorized",
    message: "Sign-in with Local provider was cancelled or refused.",
  });
});

describe("the server refuses", () => {
  test.each([
    ["a wrong audience", { aud: "another-client" }],
    ["a wrong issuer", { iss: second.provider.issuer }],
    ["a wrong nonce", { nonce: "another-nonce" }],
    ["an expired ID token", { exp: 1 }],
  ])("%s", async (_name, claims) => {
    overrideClaims(claims);
    expect((await signInSocially()).status).toBe(401);
  });

  test("a wrong signature", async () => {
    local.service.once("beforeResponse", ({ body }) => {
      body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split(".")[2]);
    });
    expect((await signInSocially()).status).toBe(401);
  });

  test("a wrong state", async () => {
    local.service.once("beforeAuthorizeRedirect", ({ url }) =>
      url.searchParams.set("state", "web.other"),
    );
    expect((await signInSocially()).status).toBe(401);
  });

  test("a new account while sign-up is restricted", async () => {
    server.context.signUpDomains = ["studio.test"];
    onTestFinished(() => void delete server.context.signUpDomains);
    expect((await signInSocially()).status).toBe(403);
  });

  test("a replayed code", async () => {
    const attempt = await authorizeAtProvider();
    const responses = [
      await postJson("/auth/social", attempt),
      await postJson("/auth/social", attempt),
    ];
    expect(responses.map(({ status }) => status)).toEqual([200, 401]);
  });

  test("the response to another client's attempt", async () => {
    const [{ providerResponse }, { attemptToken }] = [
      await authorizeAtProvider(),
      await authorizeAtProvider(),
    ];
    expect((await postJson("/auth/social", { attemptToken, providerResponse })).status).toBe(401);
  });

  test("an attempt older than 30 minutes", async () => {
    const attempt = await authorizeAtProvider();
    server.clock.advance(30 * 60_000);
    expect((await postJson("/auth/social", attempt)).status).toBe(401);
  });
});

describe("an email claim", () => {
  test("gives no token when it is unverified", async () => {
    const email = generateEmail();
    expect((await signInSocially({ email }, { isVerified: false })).body).toEqual({
      unconfirmedEmail: email,
    });
  });

  test("gives no token for an existing account, even when it is verified", async () => {
    const { email } = (await createUser(server)).user;
    expect((await signInSocially({ email: email.toUpperCase() })).body).toEqual({
      unconfirmedEmail: email,
    });
  });

  test("is not confirmed by a wrong code", async () => {
    const { email } = (await createUser(server)).user;
    const { attemptToken } = await signInSocially({ email });
    const code = getWrongCode(readLatestCode(server, email));
    expect((await postJson("/auth/social", { attemptToken, code })).status).toBe(401);
  });

  test("is not confirmed by the owner's own email sign-in", async () => {
    const { email } = (await createUser(server)).user;
    await signInSocially({ email });
    await postJson("/auth/email", { email, code: readLatestCode(server, email) });

    expect((await signInSocially({ email })).body).toEqual({ unconfirmedEmail: email });
  });

  test("needs the mailed code only once", async () => {
    const { user } = await createUser(server);
    const { attemptToken } = await signInSocially({ email: user.email });

    const confirmed = await postJson("/auth/social", {
      attemptToken,
      code: readLatestCode(server, user.email),
    });
    const later = await signInSocially({ email: user.email });

    expect([confirmed.body.user, later.body.user]).toEqual([user, user]);
  });
});
