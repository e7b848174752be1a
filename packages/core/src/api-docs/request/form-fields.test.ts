import fc from "fast-check";
import { expect, test } from "vitest";
import { formatFormFields, parseFormFields } from "./form-fields";

test.each([
  ["one URL-encoded line", "a=1+2&b=%26", { a: "1 2", b: "&" }],
  ["one field with a plus", "phone=+44 20", { phone: "+44 20" }],
  ["one field with an ampersand", "note=Salt & pepper", { note: "Salt & pepper" }],
  ["one field with a URL", "url=https://a.test?b=1&c=2", { url: "https://a.test?b=1&c=2" }],
  ["a typed line of fields", "email=a+b@c.test&d=e f", { email: "a+b@c.test", d: "e f" }],
  ["literal lines", "a=1+2&3\r\n\r\nb=100%\n", { a: "1+2&3", b: "100%" }],
  [
    "a JSON object",
    '{"id": 12345678901234567890, "a": {"b": true}}',
    { id: "12345678901234567890", "a[b]": "true" },
  ],
  ["a line that starts with a variable", "{{key}}=1", { "{{key}}": "1" }],
])("reads %s", (_name, text, expected) => {
  expect(parseFormFields(text)).toEqual(
    Object.entries(expected).map(([key, value]) => ({ key, value })),
  );
});

test("reads back any fields that it formats", () => {
  const unit = fc.constantFrom(...'a=&+% \n"é');
  const fields = fc.array(
    fc.record({ key: fc.string({ unit, minLength: 1 }), value: fc.string({ unit }) }),
    { maxLength: 3 },
  );

  fc.assert(
    fc.property(fields, (expected) => {
      expect(parseFormFields(formatFormFields(expected))).toEqual(expected);
    }),
    { seed: 6, numRuns: 500 },
  );
});
