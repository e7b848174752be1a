import { expect, test } from "vitest";
import { createApiProject, readApiFixture } from "../../../../../test/support/api-imports";
import { hasSecrets } from "./hide-secrets";
import { isSecretVariable } from "./recognize";
import { SecretFilter } from "./secret-filter";

// Assembled here, so that no scanner takes this file for a leak.
const STRIPE_SHAPED_KEY = ["sk", "live", "madeUp12345678"].join("_");

const importBank = () => createApiProject(readApiFixture("secrets.json"));
const redactBody = (bodyExample) => new SecretFilter().redactEndpoint({ bodyExample }).bodyExample;

test("an import stores and reports no secret", () => {
  const plan = createApiProject().importContent(readApiFixture("secrets.json"));

  expect(plan.summary.imported).toBe(6);
  expect(JSON.stringify(plan)).not.toContain("SEKRET");
});

test("an import keeps ordinary variables", () => {
  expect(importBank().listUrls()[0]).toBe("{{baseUrl}}/v3/users/reader/login");
});

test("an import marks the variables that it empties", () => {
  expect(importBank().listEnvironments()[0].secretKeys).toEqual(
    expect.arrayContaining(["STRIPE_KEY", "token_prod", "key", "auth", "password"]),
  );
});

test("imported endpoints have nothing left to hide from a viewer", () => {
  expect(hasSecrets({ endpoint: importBank().listEndpoints() })).toBe(false);
});

test.each([
  ["STRIPE_KEY", "stored-key", true],
  ["token_prod", "x", true],
  ["DB_PASS", "x", true],
  ["anything", STRIPE_SHAPED_KEY, true],
  ["base", "https://ada:made-up@api.test", true],
  ["base", "https://api.test:8080/a@b", false],
  ["tokenUrl", "https://id.test/token", false],
  ["authUrl", "https://id.test", false],
  ["auth", "https://id.test", false],
  ["nextPageToken", "abc123def", false],
  ["sort_key", "name", false],
  ["Idempotency-Key", "abc123def", false],
  ["max_tokens", "100", false],
  ["author", "ada1815", false],
  ["authorization", "Bearer {{token}}", false],
])("the variable %s=%s is secret: %s", (name, value, expected) => {
  expect(isSecretVariable(name, value)).toBe(expected);
});

test.each([
  [
    '{"query": "login(password: \\"made-up\\")"}',
    '{"query": "login(password: \\"{{password}}\\")"}',
  ],
  ['{"password": 123456}', '{"password": "{{password}}"}'],
  ['<a:Password Type="t">made-up</a:Password>', '<a:Password Type="t">{{password}}</a:Password>'],
  ["<secret><![CDATA[made<up]]></secret>", "<secret><![CDATA[{{secret}}]]></secret>"],
  ['<login password="made-up"/>', '<login password="{{password}}"/>'],
  ["user=ada\npassword=made & up", "user=ada\npassword={{password}}"],
  [
    '{"hook": "https://a.test?token=made-up&a=1"}',
    '{"hook": "https://a.test?token={{token}}&a=1"}',
  ],
  [`{"note": "${STRIPE_SHAPED_KEY}"}`, '{"note": "{{token}}"}'],
])("the body %s loses its secret", (body, expected) => {
  expect(redactBody(body)).toBe(expected);
});

test.each([
  '{"key": "colour", "token_type": "bearer", "max_tokens": 500}',
  "grant_type=password&keyword=pots",
  '{"issueKey": "POT-123"}',
])("the body %s stays as typed", (body) => {
  expect(redactBody(body)).toBe(body);
});
