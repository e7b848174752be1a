import { expect, test } from "vitest";
import { createSubstitute } from "./variables";

test.each([
  ["a defined variable", "{{a}}/x", { a: "1" }, "1/x"],
  ["a reference with spaces", "{{ a }}", { a: "1" }, "1"],
  ["an empty variable with itself", "[{{a}}]", { a: "" }, "[{{a}}]"],
  ["a variable in another's value", "{{a}}", { a: "{{b}}/v1", b: "host" }, "host/v1"],
  ["a value that looks like a replacement pattern", "{{a}}", { a: "$& $1" }, "$& $1"],
  ["a reference that ends a JSON object", '{"n":{{a}}}', { a: "1" }, '{"n":1}'],
])("substitutes %s", (_name, template, variables, expected) => {
  expect(createSubstitute(variables)(template)).toBe(expected);
});

test.each([
  ["an undefined variable", "{{a}}", {}],
  ["a name that every object inherits", "{{constructor}}", {}],
  ["a circular variable", "{{a}}", { a: "{{b}}", b: "{{a}}" }],
])("leaves %s literal", (_name, template, variables) => {
  expect(createSubstitute(variables)(template)).toBe(template);
});

test("bounds variables that double each other", () => {
  const variables = Object.fromEntries(
    Array.from({ length: 60 }, (_, index) => [`v${index}`, `{{v${index + 1}}}`.repeat(2)]),
  );

  expect(createSubstitute(variables)("{{v0}}").length).toBeLessThanOrEqual(1_000_000);
});
