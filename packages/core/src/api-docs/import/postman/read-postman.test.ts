import { describe, expect, test } from "vitest";
import {
  buildCollection,
  readContent,
  SHOP_COLLECTION,
} from "../../../../../../test/support/api-files";

function readRequest(request, fields = {}) {
  return readContent(
    buildCollection(
      [{ name: "Request", request: { method: "POST", url: "https://a.test/x", ...request } }],
      fields,
    ),
  );
}

const buildAuth = (type, settings) => ({
  type,
  [type]: Object.entries(settings).map(([key, value]) => ({ key, value })),
});

test("reads every field of a request", () => {
  expect(readContent(SHOP_COLLECTION).endpoints[0]).toEqual({
    method: "PUT",
    path: "/orders/{id}",
    description: "",
    isDeprecated: false,
    responseStatus: "200",
    otherResponses: [{ status: "404", description: "", example: "{}" }],
    server: "",
    summary: "Update an order",
    tag: "Orders",
    headers: [
      { key: "Authorization", value: "Bearer {{session}}" },
      { key: "Accept", value: "application/json" },
      { key: "Content-Type", value: "application/x-www-form-urlencoded" },
    ],
    params: [
      { in: "path", key: "id", value: "7" },
      { in: "query", key: "notify", value: "yes" },
    ],
    bodyExample: "note=Ring twice",
    responseExample: '{"id": 7}',
  });
});

test("turns the collection's variables into an environment", () => {
  expect(readContent(SHOP_COLLECTION).environments).toEqual([
    {
      name: "Shop",
      secretKeys: ["session"],
      variables: { base: "{{host}}", host: "https://api.example.test", session: "" },
    },
  ]);
});

test("makes the most used host base, and keeps another on its endpoint", () => {
  const items = ["https://b.test/1", "https://a.test/2", "https://a.test/3"].map((request) => ({
    request,
  }));

  expect(readContent(buildCollection(items))).toMatchObject({
    endpoints: [{ server: "https://b.test" }, { server: "" }, { server: "" }],
    environments: [{ variables: { base: "https://a.test" } }],
  });
});

test("skips repeats, other methods and requests without a URL", () => {
  const items = [
    { request: "/a?page=1" },
    { request: { method: "get", url: "/a?page=2" } },
    { request: { method: "HEAD", url: "/a" } },
    { name: "Draft" },
  ];

  expect(readContent(buildCollection(items)).skipped).toEqual([
    { label: "GET /a", reason: "repeated" },
    { label: "HEAD /a", reason: "method" },
    { label: "Draft", reason: "no-url" },
  ]);
});

test("a request can turn off inherited auth", () => {
  const { endpoints } = readRequest(
    { auth: { type: "noauth" } },
    { auth: buildAuth("bearer", { token: "x" }) },
  );

  expect(endpoints[0].headers).toEqual([]);
});

test("a file field names no directory", () => {
  const body = {
    mode: "formdata",
    formdata: [{ key: "photo", type: "file", src: "/Users/me/photo.png" }],
  };

  expect(readRequest({ body }).endpoints[0].bodyExample).toBe("photo=<file:photo.png>");
});

test("a GraphQL body becomes JSON", () => {
  const body = { mode: "graphql", graphql: { query: "{\n  me\n}", variables: '{"a": 1}' } };

  expect(JSON.parse(readRequest({ body }).endpoints[0].bodyExample)).toEqual({
    query: "{\n  me\n}",
    variables: { a: 1 },
  });
});

describe("no secret is imported from", () => {
  const secret = "s3cret";

  test.each([
    ["bearer auth", { auth: buildAuth("bearer", { token: secret }) }, []],
    [
      "v2.0 basic auth",
      { auth: { type: "basic", basic: { password: "{{a}}" } } },
      [{ key: "a", value: secret }],
    ],
    ["API key auth", { auth: buildAuth("apikey", { key: "k", value: secret, in: "query" }) }, []],
    [
      "a variable that auth refers to through another",
      { auth: buildAuth("bearer", { token: "{{a}}" }) },
      [
        { key: "a", value: "{{b}}" },
        { key: "b", value: secret },
      ],
    ],
    ["a secret-typed variable", {}, [{ key: "a", value: secret, type: "secret" }]],
    [
      "an Authorization header",
      { header: [{ key: "Authorization", value: `Bearer ${secret}` }] },
      [],
    ],
    [
      "a variable in an API key header",
      { header: [{ key: "X-Api-Key", value: "{{a}}" }] },
      [{ key: "a", value: secret }],
    ],
    ["a query param", { url: `https://a.test/x?access_token=${secret}` }, []],
    ["a URL's user info", { url: `https://me:${secret}@a.test/x` }, []],
    [
      "a form field",
      { body: { mode: "urlencoded", urlencoded: [{ key: "client_secret", value: secret }] } },
      [],
    ],
    ["a JSON body", { body: { mode: "raw", raw: `{"user": "me", "password": "${secret}"}` } }, []],
  ])("%s", (_name, request, variable) => {
    const file = readRequest(request, { variable });

    expect(file.endpoints).toHaveLength(1);
    expect(JSON.stringify(file)).not.toContain(secret);
  });

  test("a saved response", () => {
    const item = {
      request: "/token",
      response: [{ code: 200, body: `{"access_token": "${secret}", "n": 1}` }],
    };

    expect(readContent(buildCollection([item])).endpoints[0].responseExample).toBe(
      '{"access_token": "<secret>", "n": 1}',
    );
  });
});

test("a variable in an OAuth token URL keeps its value", () => {
  const auth = buildAuth("oauth2", { accessTokenUrl: "{{host}}/token" });

  expect(
    readRequest({ auth }, { variable: [{ key: "host", value: "https://a.test" }] }).environments[0]
      .variables.host,
  ).toBe("https://a.test");
});

test("an environment file gives its enabled variables, with secrets empty", () => {
  const values = [
    { key: "region", value: "eu" },
    { key: "old", value: "x", enabled: false },
    { key: "signer", value: "x", type: "secret" },
    { key: "accessToken", value: "x" },
  ];

  expect(readContent({ name: "Staging", values }).environments).toEqual([
    {
      name: "Staging",
      secretKeys: ["signer", "accessToken"],
      variables: { region: "eu", signer: "", accessToken: "" },
    },
  ]);
});
