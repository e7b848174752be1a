import { expect, test } from "vitest";
import { normalizeLinkUrl } from "./link-url";

test.each([
  [" example.com ", "https://example.com"],
  ["example.com:8080/a?b", "https://example.com:8080/a?b"],
  ["HTTP://example.com", "HTTP://example.com"],
  ["mailto:help@example.com", "mailto:help@example.com"],
  ["help@example.com", "mailto:help@example.com"],
  ["tel:5550100", "tel:5550100"],
  ["javascript:alert(1)", null],
  ["java\nscript:alert(1)", null],
  ["data:text/html,x", null],
  ["two words", null],
  ["mailto:", null],
  ["", null],
])("%j is read as %j", (text, expected) => {
  expect(normalizeLinkUrl(text)).toBe(expected);
});
