import fc from "fast-check";
import { expect, test } from "vitest";
import { tokenizeCode } from "./highlight";

test("tells a JSON key from a string and a number", () => {
  const tokens = tokenizeCode('{"id": 12345678901234567890, "name": "a: b"}', "json");

  expect(
    tokens.filter(({ kind }) => kind !== "plain").map(({ kind, text }) => [kind, text]),
  ).toEqual([
    ["key", '"id"'],
    ["literal", "12345678901234567890"],
    ["key", '"name"'],
    ["string", '"a: b"'],
  ]);
});

test("gives each reference a token, inside a string or not", () => {
  const tokens = tokenizeCode('{"a": "x {{name}}", "b": {{limit-2}}}', "json");

  expect(tokens.flatMap(({ variableName }) => variableName ?? [])).toEqual(["name", "limit-2"]);
});

test("the tokens of any text join to that text", () => {
  const language = fc.constantFrom("json", "form", "xml", "text", "shell", "javascript", "python");
  const code = fc.string({ unit: fc.constantFrom(...`"'\`\\{}:=&<>-1a \n`), maxLength: 60 });

  fc.assert(
    fc.property(code, fc.constantFrom(1, 2000), language, (text, repeatCount, name) => {
      const tokens = tokenizeCode(text.repeat(repeatCount), name);
      expect(tokens.map((token) => token.text).join("")).toBe(text.repeat(repeatCount));
    }),
    { seed: 6 },
  );
});
