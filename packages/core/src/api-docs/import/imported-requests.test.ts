import { describe, expect, test } from "vitest";
import { buildCollection, buildOpenApi, encodeFile } from "../../../../../test/support/api-files";
import { createApiProject, readApiFixture } from "../../../../../test/support/api-imports";
import { packFiles } from "../../images/zip-archive";
import { formatEndpoint } from "../endpoint";

const HOST = "https://api.example.test";

const importFixtures = (...paths) => createApiProject(...paths.map(readApiFixture));
const packContents = (contents) =>
  packFiles(
    Object.fromEntries(
      Object.entries(contents).map(([path, content]) => [path, encodeFile(content)]),
    ),
  );

test.each([
  ["optional-enum/enum.json", [`${HOST}/pots`]],
  ["optional-enum/pageable.json", [`${HOST}/pots`]],
  [
    "variable-without-slash/collection.json",
    ["pots", "glazes", "pots/7", "glazes/7"].map((path) => `${HOST}/api/${path}`),
  ],
  ["postman-dump.zip", ["http://127.0.0.1:4610/a"]],
  ["utf16/openapi.json", ["http://127.0.0.1:4610/pots"]],
  ["small/path-extension.json", [`${HOST}/pots/7.json`]],
  ["small/in-capital.json", [`${HOST}/pots?limit=20`]],
  ["small/comment-first.json", [`${HOST}/pots`]],
])("%s gives its URLs", (path, expectedUrls) => {
  expect(importFixtures(path).listUrls()).toEqual(expectedUrls);
});

test.each([
  ["small/path-extension.json", { path: "/pots/{id}.json" }],
  ["small/header-strings.json", { headers: [{ key: "X-A", value: "1" }] }],
  ["small/cookie.json", { headers: [{ key: "Cookie", value: "shelf=" }] }],
  ["variable-without-slash/collection.json", { path: "/pots", server: "" }],
  [
    "optional-enum/pageable.json",
    {
      params: [
        { key: "size", value: "" },
        { key: "sort", value: "" },
      ],
    },
  ],
  [
    "descriptions/openapi.json",
    {
      description: "Wet pots are never listed.",
      isDeprecated: true,
      params: [{ key: "shelf", description: "Shelf code", isRequired: true }],
      otherResponses: [
        { status: "200", description: "ok" },
        { status: "404", example: '{\n  "error": "no shelf"\n}' },
      ],
    },
  ],
  [
    "descriptions/postman.json",
    {
      description: "Notes here",
      responseStatus: "200",
      responseExample: '{"a":1}',
      otherResponses: [{ status: "404", example: "no" }],
    },
  ],
])("%s keeps its details", (path, expectedFields) => {
  expect(importFixtures(path).listEndpoints()[0]).toMatchObject(expectedFields);
});

test("a cookie without a value is not sent", () => {
  expect(importFixtures("small/cookie.json").listRequests()[0].headers).toEqual([]);
});

test.each([
  ["comments.json", { glaze: "ash", url: "https://example.test/a" }],
  ["dynamic.json", { firedAt: expect.any(Number) }],
  ["quote-in-comment.json", { password: "{{password}}" }],
])("the body of %s is valid JSON", (fileName, expectedBody) => {
  const [{ bodyExample }] = importFixtures(
    `postman-comments-and-dynamic/${fileName}`,
  ).listEndpoints();

  expect(JSON.parse(bodyExample)).toEqual(expectedBody);
});

test("{{$guid}} is sent as a sample", () => {
  const [{ headers }] = importFixtures("postman-comments-and-dynamic/dynamic.json").listRequests();

  expect(headers[0].value).toMatch(/^[\da-f-]{36}$/);
});

test.each([
  ["graphql.json", ["Fire pot (POST /graphql)"]],
  ["hosts-and-actions.json", ["Shop health (GET /health)", "Count (GET /api.php)"]],
])("the duplicates in %s are counted and named", (fileName, expectedLabels) => {
  const { summary } = createApiProject().importContent(
    readApiFixture(`same-method-and-path/${fileName}`),
  );

  expect(summary.skipped.map(({ label }) => label)).toEqual(expectedLabels);
  expect(summary.duplicates).toBe(expectedLabels.length);
});

describe("a multipart body", () => {
  test("from Postman keeps each part's type", () => {
    expect(importFixtures("multipart/postman.json").listRequests()[0].body.fields).toEqual([
      { key: "pot", value: '{"glaze":"ash"}', isFile: false, contentType: "application/json" },
      { key: "photo", value: "pot.png", isFile: true, contentType: "image/png" },
    ]);
  });

  test("from OpenAPI has an object as one JSON part, and a file for contentMediaType", () => {
    const requests = importFixtures("multipart/openapi-3.1.json").listRequests();

    expect(requests.map(({ body }) => body.fields)).toMatchObject([
      [
        { key: "pot", value: '{"glaze":"string"}', contentType: "application/json" },
        { key: "photo", isFile: true },
      ],
      [{ key: "photo", isFile: true }],
    ]);
  });
});

describe("several APIs", () => {
  const buildApi = (title, url, paths) =>
    buildOpenApi(Object.fromEntries(paths.map((path) => [path, { get: {} }])), {
      info: { title },
      servers: [{ url }],
    });

  test.each(["Kiln", "Shop"])("keep their hosts under %s", (environmentName) => {
    const project = importFixtures("two-apis/1-kiln.json", "two-apis/2-shop.json");

    expect(project.listUrls(environmentName)).toEqual([`${HOST}/kiln/pots`, `${HOST}/shop/orders`]);
  });

  test("of one title keep their hosts", () => {
    const project = createApiProject(
      buildApi("FastAPI", "https://a.test", ["/pots"]),
      buildApi("FastAPI", "https://b.test", ["/orders"]),
    );

    expect(project.listUrls()).toEqual(["https://a.test/pots", "https://b.test/orders"]);
  });

  test.each(["kiln", "shop"])(
    "that both use {{baseUrl}} keep their hosts under %s",
    (environmentName) => {
      const collections = ["kiln", "shop"].map((name) =>
        buildCollection([{ request: `{{baseUrl}}/${name}` }], {
          info: { name },
          variable: [{ key: "baseUrl", value: `https://${name}.test` }],
        }),
      );

      expect(createApiProject(...collections).listUrls(environmentName)).toEqual([
        "https://kiln.test/kiln",
        "https://shop.test/shop",
      ]);
    },
  );

  test.each(["Kiln", "Shop"])(
    "follow the second one's moved server under %s",
    (environmentName) => {
      const project = importFixtures("two-apis/1-kiln.json", "two-apis/2-shop.json");

      project.takeChanges(
        project.importContent(buildApi("Shop", "https://moved.test", ["/orders"])).summary,
      );

      expect(project.listUrls(environmentName)).toEqual([
        `${HOST}/kiln/pots`,
        "https://moved.test/orders",
      ]);
    },
  );

  test.each(["1-kiln.json", "2-shop.json"])("are not changed by importing %s again", (fileName) => {
    const project = importFixtures("two-apis/1-kiln.json", "two-apis/2-shop.json");

    const { edits, summary } = project.importContent(readApiFixture(`two-apis/${fileName}`));

    expect([edits, summary.missing, project.listUpdates(summary)]).toEqual([[], [], []]);
  });
});

test.each([
  ["1-collection.json", "2-environment.json"],
  ["2-environment.json", "1-collection.json"],
])("%s combines with %s", (...fileNames) => {
  const project = importFixtures(...fileNames.map((name) => `collection-plus-environment/${name}`));

  expect(project.listUrls("Staging")).toEqual([`${HOST}/v2/pots`]);
});

test("an environment that came first takes the scheme and port of the collection's base", () => {
  const project = createApiProject(
    { name: "Staging", values: [{ key: "host", value: "staging.test" }] },
    buildCollection([{ request: "http://{{host}}:8080/pots" }]),
  );

  expect(project.listUrls("Staging")).toEqual(["http://staging.test:8080/pots"]);
});

test("one environment serves two collections of one host, which keep their other values", () => {
  const collections = ["pots", "glazes"].map((name, index) =>
    buildCollection([{ request: `{{host}}/${name}/{{id}}` }], {
      info: { name },
      variable: [
        { key: "host", value: HOST },
        { key: "id", value: index },
      ],
    }),
  );

  const project = createApiProject(...collections, {
    name: "Staging",
    values: [{ key: "host", value: "https://staging.test" }],
  });

  expect(project.listUrls("Staging")).toEqual([
    "https://staging.test/pots/0",
    "https://staging.test/glazes/1",
  ]);
});

describe("a ZIP", () => {
  test("resolves references among its files", () => {
    const entries = ["api/openapi.yaml", "api/pots.yaml"].map((path) => [
      path,
      readApiFixture(`split-openapi/${path}`),
    ]);

    const endpoints = createApiProject(packFiles(Object.fromEntries(entries))).listEndpoints();

    expect(endpoints.map(formatEndpoint)).toEqual(["GET /pots"]);
  });

  test("resolves each reference from its own file", () => {
    const content = { "application/json": { schema: { $ref: "../schemas/pot.json#/Pot" } } };
    const archive = packContents({
      "openapi.json": buildOpenApi({ $ref: "paths/index.json" }),
      "paths/index.json": { "/pots": { post: { requestBody: { content } } } },
      "schemas/pot.json": {
        Pot: { properties: { size: { $ref: "#/Size" } } },
        Size: { example: 7 },
      },
    });

    expect(JSON.parse(createApiProject(archive).listEndpoints()[0].bodyExample)).toEqual({
      size: 7,
    });
  });

  test("names a reference to a URL and a broken file, and imports the rest", () => {
    const archive = packContents({
      "openapi.json": buildOpenApi({
        "/a": { get: {} },
        "/b": { $ref: "https://example.test/b.json" },
      }),
      "broken.json": "{",
    });

    expect(createApiProject().importContent(archive).summary).toMatchObject({
      imported: 1,
      warnings: [
        expect.stringContaining("https://example.test/b.json"),
        expect.stringContaining("broken.json"),
      ],
    });
  });

  test.each([
    [
      "holds no description",
      () => packContents({ "package.json": { name: "a" } }),
      "holds no OpenAPI",
    ],
    ["is cut short", () => packContents({ "a.json": {} }).slice(0, 40), "damaged ZIP"],
    [
      "unpacks past the limit",
      () => packContents({ "a.json": " ".repeat(21 * 2 ** 20) }),
      "larger than 20 MB",
    ],
  ])("that %s is refused", (_name, createArchive, expectedCause) => {
    expect(() => createApiProject(createArchive())).toThrow(expectedCause);
  });
});
