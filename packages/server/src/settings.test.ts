import { expect, test } from "vitest";
import { parseSettings, serverSettingsSchema } from "./settings";

const VALID_SETTINGS = {
  DATABASE_URL: "postgres://127.0.0.1/taptrail",
  PUBLIC_URL: "https://taptrail.test",
  SECRET_KEY: "k".repeat(32),
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "Taptrail <hello@taptrail.test>",
};

function parseWith(overrides: Record<string, string>) {
  return parseSettings(serverSettingsSchema, { ...VALID_SETTINGS, ...overrides });
}

test.each([
  ["PUBLIC_URL", "taptrail.test", "must be a URL that starts with https://"],
  ["PORT", "http", "must be a number"],
  ["SMTP_URL", "smtp://user:pass/word@127.0.0.1", "must be an smtp:// or smtps:// URL"],
  ["MAIL_FROM", "Taptrail", "must hold an email address"],
  ["TRUST_PROXY", "true", "give the number of proxies"],
  ["TRUST_PROXY", "proxy.test", "give the number of proxies"],
])("%s=%s is named with its cause", (name, value, expectedCause) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: ${expectedCause}`);
});

test.each([
  ["1", 1],
  ["False", false],
  ["10.0.0.1, 10.1.0.0/16", "10.0.0.1, 10.1.0.0/16"],
])("TRUST_PROXY=%s is read as %j", (TRUST_PROXY, expectedValue) => {
  expect(parseWith({ TRUST_PROXY }).TRUST_PROXY).toBe(expectedValue);
});
