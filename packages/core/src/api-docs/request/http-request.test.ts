import { DEFAULT_ENDPOINT_FIELDS } from "@taptrail/protocol/entities/endpoint";
import { describe, expect, test } from "vitest";
import { buildHttpRequest, listUnsetVariables } from "./http-request";

const base = "https://api.example.test";
const buildEndpoint = (fields) => ({ ...DEFAULT_ENDPOINT_FIELDS, path: "/pets", ...fields });
const buildRequest = (fields, variables = { base }) =>
  buildHttpRequest(buildEndpoint(fields), variables);

describe("the URL", () => {
  test.each([
    ["starts from base", { path: "/pets" }, { base }, `${base}/pets`],
    ["gains a missing slash", { path: "pets" }, { base }, `${base}/pets`],
    ["has one slash after base", { path: "/pets" }, { base: `${base}/ ` }, `${base}/pets`],
    ["keeps an undefined base literal", { path: "/pets" }, {}, "{{base}}/pets"],
    [
      "has no base before a variable",
      { path: "{{auth}}/token" },
      { base, auth: "https://id.test" },
      "https://id.test/token",
    ],
    [
      "has no base before a scheme",
      { path: "http://other.test/x" },
      { base },
      "http://other.test/x",
    ],
    [
      "starts from the endpoint's own server",
      { server: "https://upload.test/" },
      { base },
      "https://upload.test/pets",
    ],
    ["uses https for a bare host", {}, { base: "api.example.test" }, `${base}/pets`],
    ["uses http for localhost", {}, { base: "localhost:3000" }, "http://localhost:3000/pets"],
    ["keeps a path param without a value", { path: "/pets/{id}" }, { base }, `${base}/pets/{id}`],
    ["encodes typed text once", { path: "/é a%20b" }, { base }, `${base}/%C3%A9%20a%20b`],
  ])("%s", (_name, fields, variables, expected) => {
    expect(buildRequest(fields, variables).url).toBe(expected);
  });

  test("appends the query params that have a value", () => {
    const params = [
      { in: "query", key: "cursor", value: "" },
      { in: "query", key: "q", value: "a&b {{missing}}" },
    ];

    expect(buildRequest({ path: "/pets?page=1#top", params }).url).toBe(
      `${base}/pets?page=1&q=a%26b%20{{missing}}`,
    );
  });
});

describe("the headers", () => {
  test("merge when they share a name", () => {
    const headers = [
      { key: "Cookie", value: "a=1" },
      { key: "cookie", value: "b=2" },
    ];

    expect(buildRequest({ headers }).headers).toEqual([{ key: "Cookie", value: "a=1; b=2" }]);
  });

  test("keep a valid name whatever a variable holds", () => {
    const { headers } = buildRequest(
      { headers: [{ key: "X-{{team}}", value: "1" }] },
      { team: "a: b" },
    );

    expect(headers).toEqual([{ key: "X-a-b", value: "1" }]);
  });

  test("leave Content-Length to the client", () => {
    expect(buildRequest({ headers: [{ key: "Content-Length", value: "3" }] }).headers).toEqual([]);
  });

  test.each([
    ['{"a": 1}', "application/json"],
    ["a=1&b=2", "application/x-www-form-urlencoded"],
    ["<pet/>", "application/xml"],
    ["Hello", "text/plain; charset=utf-8"],
  ])("gain a Content-Type for the body %s", (bodyExample, value) => {
    expect(buildRequest({ method: "POST", bodyExample }).headers).toEqual([
      { key: "Content-Type", value },
    ]);
  });
});

test("a variable is escaped inside a JSON string and not outside it", () => {
  const { body } = buildRequest(
    { method: "POST", bodyExample: '{"text": "{{tags}}", "list": {{tags}}}' },
    { tags: '["a"]' },
  );

  expect(JSON.parse(body.text)).toEqual({ text: '["a"]', list: ["a"] });
});

test("lists the undefined and empty variables that a request needs, nested ones included", () => {
  const endpoint = buildEndpoint({
    headers: [{ key: "Authorization", value: "Bearer {{token}}" }],
    responseExample: "{{ignored}}",
  });

  expect(listUnsetVariables(endpoint, { base: "{{host}}/v1", token: "" })).toEqual([
    "token",
    "host",
  ]);
});

test("an empty variable stays literal", () => {
  expect(buildRequest({ path: "/users/{{user}}/login" }, { base, user: "" }).url).toBe(
    `${base}/users/{{user}}/login`,
  );
});

test("credentials in the base are sent as a header", () => {
  expect(buildRequest({}, { base: "https://ada:p%40ss@api.example.test" })).toMatchObject({
    url: `${base}/pets`,
    headers: [{ key: "Authorization", value: `Basic ${btoa("ada:p@ss")}` }],
  });
});

test("a typed JSON body is sent without its comments", () => {
  const { body } = buildRequest({ method: "POST", bodyExample: '{\n  "a": "//",\n  // "b": 2\n}' });

  expect(JSON.parse(body.text)).toEqual({ a: "//" });
});

test.each([
  ["photo (1).png", true],
  ["../photo.png", false],
  [".env", false],
])("<file:%s> is a file: %s", (fileName, expected) => {
  const { body } = buildRequest({ method: "POST", bodyExample: `<file:${fileName}>` });

  expect(body.type === "file").toBe(expected);
});
