import { describe, expect, test } from "vitest";
import { buildOpenApi, readContent, SHOP_API } from "../../../../../../test/support/api-files";

function readOperation(operation, fields = {}, path = "/pets") {
  return readContent(buildOpenApi({ [path]: { post: operation } }, fields)).endpoints[0];
}

test("reads every field of an operation", () => {
  const order = { note: "Ring twice", placedAt: "2030-01-31T09:30:00Z", parts: [{}] };

  expect(readContent(SHOP_API).endpoints[2]).toEqual({
    method: "POST",
    path: "/orders",
    description: "",
    isDeprecated: false,
    responseStatus: "201",
    otherResponses: [],
    server: "",
    summary: "Place an order",
    tag: "orders",
    headers: [
      { key: "Authorization", value: "Bearer {{token}}" },
      { key: "Content-Type", value: "application/json" },
    ],
    params: [],
    bodyExample: JSON.stringify(order, null, 2),
    responseExample: JSON.stringify({ id: 0, ...order }, null, 2),
  });
});

test("skips other methods", () => {
  const { skipped } = readContent(
    buildOpenApi({ "/a": { head: {}, additionalOperations: { COPY: {} } } }),
  );

  expect(skipped).toEqual([
    { label: "HEAD /a", reason: "method" },
    { label: "COPY /a", reason: "method" },
  ]);
});

test("takes a missing tag from the first path segment that names a resource", () => {
  expect(readOperation({}, {}, "/api/v2/{tenant}/pets/search").tag).toBe("pets");
});

test("takes a missing summary from the description's first sentence", () => {
  expect(readOperation({ description: "<p>Adds a\n[pet](/docs). More.</p>" }).summary).toBe(
    "Adds a pet.",
  );
});

test("warns about an outside reference and imports the rest", () => {
  const file = readContent(buildOpenApi({ "/a": { $ref: "paths/a.yaml" }, "/b": { get: {} } }));

  expect(file).toMatchObject({
    endpoints: [{ path: "/b" }],
    warnings: ["Left out 1 reference to something that isn't in this file, such as paths/a.yaml"],
  });
});

describe("parameters", () => {
  test("of the path merge with the operation's, which win", () => {
    const buildQuery = (name, example) => ({ name, in: "query", example });
    const pathItem = {
      parameters: [buildQuery("a", 1), buildQuery("b", 1)],
      get: { parameters: [buildQuery("b", 2)] },
    };

    expect(readContent(buildOpenApi({ "/pets": pathItem })).endpoints[0].params).toEqual([
      { in: "query", key: "a", value: "1" },
      { in: "query", key: "b", value: "2" },
    ]);
  });

  test.each([
    [{ schema: { type: "integer" } }, "q="],
    [{ schema: { type: "integer", minimum: 1 }, required: true }, "q=1"],
    [{ example: ["a", "b"] }, "q=a q=b"],
    [{ example: ["a", "b"], explode: false }, "q=a,b"],
    [{ example: ["a", "b"], style: "pipeDelimited" }, "q=a|b"],
    [{ example: { min: 1 } }, "min=1"],
    [{ example: { min: 1 }, style: "deepObject" }, "q[min]=1"],
  ])("such as %j give %s", (fields, expected) => {
    const { params } = readOperation({ parameters: [{ name: "q", in: "query", ...fields }] });

    expect(params.map(({ key, value }) => `${key}=${value}`).join(" ")).toBe(expected);
  });

  test("that hold a credential get a variable in place of their example", () => {
    const parameters = [{ name: "Authorization", in: "header", example: "Bearer s3cret" }];

    expect(readOperation({ parameters }).headers).toEqual([
      { key: "Authorization", value: "Bearer {{token}}" },
    ]);
  });
});

describe("security", () => {
  const buildSecurity = (scheme) => ({
    security: [{}, { main: [] }],
    components: { securitySchemes: { main: scheme } },
  });

  test.each([
    [
      { type: "http", scheme: "basic" },
      { headers: [{ key: "Authorization", value: "Basic {{basicAuth}}" }] },
    ],
    [{ type: "oauth2" }, { headers: [{ key: "Authorization", value: "Bearer {{token}}" }] }],
    [
      { type: "apiKey", in: "header", name: "X-API-Key" },
      { headers: [{ key: "X-API-Key", value: "{{apiKey}}" }] },
    ],
    [
      { type: "apiKey", in: "cookie", name: "sid" },
      { headers: [{ key: "Cookie", value: "sid={{sid}}" }] },
    ],
    [
      { type: "apiKey", in: "query", name: "api_key" },
      { params: [{ in: "query", key: "api_key", value: "{{apiKey}}" }] },
    ],
  ])("%j becomes a reference to a variable", (scheme, expected) => {
    expect(readOperation({}, buildSecurity(scheme))).toMatchObject(expected);
  });

  test("is removed by an operation's empty list", () => {
    expect(readOperation({ security: [] }, buildSecurity({ type: "oauth2" })).headers).toEqual([]);
  });
});

describe("servers", () => {
  const readEnvironments = (servers) =>
    readContent(buildOpenApi({ "/a": { get: {} } }, { servers })).environments;

  test("give an environment with an empty variable for the credential", () => {
    expect(readContent(SHOP_API).environments).toEqual([
      {
        name: "Shop",
        secretKeys: ["token"],
        variables: { base: "https://api.example.test", token: "" },
      },
    ]);
  });

  test("each become an environment, with their variables' defaults", () => {
    const servers = [
      {
        url: "https://{region}.example.test/",
        description: "Live",
        variables: { region: { default: "eu" } },
      },
      { url: "http://localhost:3000" },
    ];

    expect(readEnvironments(servers)).toEqual([
      { name: "Live (Shop)", secretKeys: [], variables: { base: "https://eu.example.test" } },
      {
        name: "http://localhost:3000 (Shop)",
        secretKeys: [],
        variables: { base: "http://localhost:3000" },
      },
    ]);
  });

  test("with a relative URL leave the origin to be defined", () => {
    expect(readEnvironments([{ url: "/v1" }])[0].variables).toEqual({ base: "{{origin}}/v1" });
  });

  test("of an operation replace base for that endpoint", () => {
    expect(readOperation({ servers: [{ url: "https://upload.test" }] }).server).toBe(
      "https://upload.test",
    );
  });
});

describe("Swagger 2.0", () => {
  const readSwagger = (operation) =>
    readContent({
      swagger: "2.0",
      host: "pets.test",
      basePath: "/v2",
      paths: { "/pets": { post: operation } },
      definitions: { Pet: { properties: { age: { type: "integer" } } } },
    });

  test("builds base from the host and base path", () => {
    expect(readSwagger({}).environments[0].variables).toEqual({ base: "https://pets.test/v2" });
  });

  test("reads a body parameter and a response schema", () => {
    const schema = { $ref: "#/definitions/Pet" };

    expect(
      readSwagger({
        parameters: [{ name: "pet", in: "body", schema }],
        responses: { 200: { schema } },
      }).endpoints,
    ).toMatchObject([{ bodyExample: '{\n  "age": 0\n}', responseExample: '{\n  "age": 0\n}' }]);
  });

  test("reads form parameters with a file as multipart", () => {
    const parameters = [
      { name: "note", in: "formData", type: "string" },
      { name: "photo", in: "formData", type: "file" },
    ];

    expect(readSwagger({ parameters }).endpoints).toMatchObject([
      {
        headers: [{ key: "Content-Type", value: "multipart/form-data" }],
        bodyExample: "note=string\nphoto=<file:upload.bin>",
      },
    ]);
  });
});
