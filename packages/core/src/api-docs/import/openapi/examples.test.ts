import { expect, test } from "vitest";
import { ExampleReader } from "./examples";
import { ReferenceResolver } from "./references";

const STRING = { type: "string" };
const buildReference = (name) => ({ $ref: `#/schemas/${name}` });

function readBody(content, schemas = {}) {
  return new ExampleReader(new ReferenceResolver({ schemas })).readBody(content, "request");
}

function readJson(media, schemas) {
  return JSON.parse(readBody({ "application/json": media }, schemas).text);
}

test.each([
  ["example", { example: { a: 1 }, schema: { example: { a: 2 } } }],
  [
    "the first of examples",
    { examples: { first: { value: { a: 1 } }, second: { value: { a: 2 } } } },
  ],
  ["the schema's example", { schema: { properties: { b: STRING }, example: { a: 1 } } }],
  ["an example that is already JSON text", { example: '{"a": 1}' }],
])("prefers %s to a built one", (_name, media) => {
  expect(readJson(media)).toEqual({ a: 1 });
});

test.each([
  [
    "every part of allOf",
    { allOf: [{ properties: { a: STRING }, example: { a: "x" } }, { properties: { b: STRING } }] },
    { a: "string", b: "string" },
  ],
  [
    "the first variant that is not null",
    { anyOf: [{ type: "null" }, { type: "boolean" }, STRING] },
    true,
  ],
  ["the first of several types", { type: ["null", "integer"] }, 0],
  ["the first enum value", { type: "array", items: { enum: ["sold", "kept"] } }, ["sold"]],
  ["a false default", { type: "boolean", default: false }, false],
  ["no read-only property in a request", { properties: { id: { ...STRING, readOnly: true } } }, {}],
])("builds an example with %s", (_name, schema, expected) => {
  expect(readJson({ schema })).toEqual(expected);
});

test.each([
  [
    "properties",
    {
      A: { properties: { b: buildReference("B") } },
      B: { properties: { a: { anyOf: [buildReference("A")] } } },
    },
    { b: { a: {} } },
  ],
  ["allOf", { A: { allOf: [buildReference("A")], properties: { a: STRING } } }, { a: "string" }],
  ["references alone", { A: buildReference("B"), B: buildReference("A") }, {}],
])("ends a cycle through %s", (_name, schemas, expected) => {
  expect(readJson({ schema: buildReference("A") }, schemas)).toEqual(expected);
});

test("follows an escaped reference", () => {
  expect(readJson({ schema: buildReference("a~1b%20c") }, { "a/b c": { const: 7 } })).toBe(7);
});

test("keeps the example of a widely branching schema small, with its whole top level", () => {
  const keys = [..."abcdefghij"];
  const buildLevel = (level) => ({
    properties: Object.fromEntries(keys.map((key) => [key, buildReference(level + 1)])),
  });

  const example = readJson(
    { schema: buildReference(0) },
    Array.from({ length: 30 }, (_, level) => buildLevel(level)),
  );

  expect(Object.keys(example)).toEqual(keys);
  expect(JSON.stringify(example).length).toBeLessThan(1000);
});

test("prefers JSON to the other media types", () => {
  const media = { example: "x" };

  expect(readBody({ "application/xml": media, "application/json": media }).mediaType).toBe(
    "application/json",
  );
});

test("writes a form's lists by their encoding", () => {
  const media = {
    example: { tags: ["a", "b"], expand: ["c"] },
    encoding: { expand: { style: "deepObject" } },
  };

  expect(readBody({ "application/x-www-form-urlencoded": media }).text).toBe(
    "tags=a\ntags=b\nexpand[0]=c",
  );
});
