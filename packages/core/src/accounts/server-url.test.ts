import { expect, test } from "vitest";
import { parseServerUrl } from "./server-url";

test.each([
  [" Taptrail.Example.test/ ", "https://taptrail.example.test"],
  ["example.test:8443", "https://example.test:8443"],
  ["http://192.0.2.4:3000/org/1?tab=2", "http://192.0.2.4:3000"],
  ["mailto:team@example.test", null],
  ["", null],
])("%j gives %j", (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});
