import { expect, test } from "vitest";
import { readIdentityProviders } from "./identity-providers";

const ACME_SETTINGS = { OIDC_ACME_CLIENT_ID: "id", OIDC_ACME_CLIENT_SECRET: "secret" };

test("Google needs only a client id and a secret", () => {
  expect(
    readIdentityProviders({ OIDC_GOOGLE_CLIENT_ID: "id", OIDC_GOOGLE_CLIENT_SECRET: "secret" }),
  ).toEqual([
    {
      id: "google",
      label: "Google",
      issuer: "https://accounts.google.com",
      clientId: "id",
      clientSecret: "secret",
    },
  ]);
});

test("empty settings name no provider", () => {
  expect(
    readIdentityProviders({ OIDC_GOOGLE_CLIENT_ID: "", OIDC_GOOGLE_CLIENT_SECRET: "" }),
  ).toEqual([]);
});

test("a missing setting is named", () => {
  expect(() => readIdentityProviders(ACME_SETTINGS)).toThrow("OIDC_ACME_ISSUER: not set");
});

test("an http issuer off loopback is refused", () => {
  const settings = { ...ACME_SETTINGS, OIDC_ACME_ISSUER: "http://localhost.example.test" };
  expect(() => readIdentityProviders(settings)).toThrow("must be an https URL");
});
