import { describe, expect, test } from "vitest";
import { stringify } from "yaml";
import {
  buildCollection,
  buildOpenApi,
  readContent,
  SHOP_API,
} from "../../../../../test/support/api-files";
import { createMutatedFile, MUTATION_SOURCES } from "../../../../../test/support/mutated-api-files";
import { UnreadableFileError } from "./unreadable-file";

const ALIAS_BOMB = Array.from(
  { length: 12 },
  (_, level) => `a${level}: &a${level} [${Array(9).fill(level === 0 ? "x" : `*a${level - 1}`)}]`,
).join("\n");
const ALIAS_CAUSE = "Its YAML aliases contain themselves or expand too far.";

test.each([
  ["YAML", stringify(SHOP_API)],
  ["YAML with CR", stringify(SHOP_API).replaceAll("\n", "\r")],
  ["YAML with CRLF", stringify(SHOP_API).replaceAll("\n", "\r\n")],
  ["JSON after a byte-order mark and blank lines", `\uFEFF\n\n${JSON.stringify(SHOP_API)}`],
])("reads %s like plain JSON", (_name, content) => {
  expect(readContent(content)).toEqual(readContent(SHOP_API));
});

test.each([
  [
    "JSON",
    '{"openapi": "3.0.0", "paths": {"/a": {"get": {"responses": {"200": {"content": {"application/json": {"example": {"id": 12345678901234567891}}}}}}}}}',
  ],
  [
    "YAML",
    "openapi: 3.0\npaths: {/a: {get: {responses: {200: {content: {application/json: {example: {id: 12345678901234567891}}}}}}}}",
  ],
])("keeps a long integer in a %s example", (_name, content) => {
  expect(readContent(content).endpoints[0].responseExample).toBe(
    '{\n  "id": 12345678901234567891\n}',
  );
});

test("does not count brackets inside a JSON string as nesting", () => {
  const summary = `\\"${"[".repeat(300)}\\`;

  expect(readContent(buildOpenApi({ "/a": { get: { summary } } })).endpoints[0].summary).toBe(
    summary,
  );
});

test("follows YAML merge keys", () => {
  const content =
    "openapi: 3.0.0\nx-base: &base {summary: Shared}\npaths:\n  /a:\n    get:\n      <<: *base";

  expect(readContent(content).endpoints[0].summary).toBe("Shared");
});

test.each([
  ["an empty file", " \n", "It is empty."],
  [
    "a picture",
    Buffer.from([0x89, 0x50, 0x4e, 0x47]),
    "It isn't UTF-8 text. Choose a JSON or YAML file that is saved as UTF-8.",
  ],
  ["other JSON", { name: "package" }, "It isn't an OpenAPI, Swagger or Postman file."],
  [
    "a Markdown fence",
    "```yaml\nopenapi: 3.0.0\n```",
    "Line 1: Expected a key, a colon and a plain space, but got “```yaml”.",
  ],
  ["broken JSON", '{\n  "a": 1,\n}', "Line 3: Quoted object key expected but got '}'."],
  [
    "broken YAML",
    "openapi: 3.0.0\npaths:\n\t/a: {}",
    "Line 3: Tabs are not allowed as indentation.",
  ],
  [
    "an unknown version",
    { openapi: "4.0.0" },
    "Its version is “4.0.0”. Taptrail reads OpenAPI 3 and Swagger 2.0.",
  ],
  [
    "Postman v1",
    { requests: [] },
    "It looks like a Postman v1 collection. Export it again as v2.1.",
  ],
  [
    "a malformed operation",
    buildOpenApi({ "/a": { get: "x" } }),
    "“paths › /a › get” should be an object.",
  ],
  ["a malformed folder", buildCollection([{ item: 1 }]), "“item › 1 › item” should be a list."],
  [
    "runaway JSON nesting",
    "[".repeat(1_000_000),
    "Line 1: This is nested more than 200 levels deep.",
  ],
  [
    "runaway YAML nesting",
    `a: 1\nb: ${"[{c: ".repeat(100_000)}`,
    "Line 2: This is nested more than 200 levels deep.",
  ],
  ["multiplying aliases", ALIAS_BOMB, ALIAS_CAUSE],
  ["an alias inside its anchor", "a: &a\n  b: *a", ALIAS_CAUSE],
])("refuses %s with its cause", (_name, content, cause) => {
  expect(() => readContent(content)).toThrow(new UnreadableFileError(cause));
});

test.each(MUTATION_SOURCES)(
  "reads a mutated %s file or refuses it with a cause",
  (_name, source) => {
    for (let seed = 0; seed < 400; seed++) {
      try {
        readContent(createMutatedFile(source, seed));
      } catch (error) {
        expect(error, `seed ${seed}`).toBeInstanceOf(UnreadableFileError);
      }
    }
  },
);

describe("limits", () => {
  const readRequest = (request) =>
    readContent(
      buildCollection([{ name: "A\0", request: { method: "POST", url: "/a", ...request } }]),
    );

  test("replace a character that PostgreSQL cannot store", () => {
    expect(readRequest({}).endpoints[0].summary).toBe("A\uFFFD");
  });

  test("leave out an oversized example with a warning", () => {
    expect(readRequest({ body: { mode: "raw", raw: "x".repeat(200_001) } })).toMatchObject({
      endpoints: [{ bodyExample: "" }],
      warnings: ["POST /a: left out an example of more than 200,000 characters"],
    });
  });

  test("leave out an invalid header with a warning", () => {
    expect(readRequest({ header: [{ key: "two words", value: "x" }] })).toMatchObject({
      endpoints: [{ headers: [] }],
      warnings: ["POST /a: left out 1 header with an invalid name or past a limit"],
    });
  });

  test("refuse a small file that repeats a large example through references", () => {
    const pathItem = {
      get: { responses: { 200: { content: { "text/plain": { example: "x".repeat(150_000) } } } } },
    };
    const paths = Object.fromEntries(
      Array.from({ length: 5000 }, (_, index) => [`/p${index}`, { $ref: "#/x-item" }]),
    );

    expect(() => readContent(buildOpenApi(paths, { "x-item": pathItem }))).toThrow(
      "too large to import at once",
    );
  });
});
