import { expect, test } from "vitest";
import { matchesTypedName } from "./typed-name";

test.each([
  ["the baker’s  studio ", true],
  ["The Baker's", false],
  ["", false],
])("%j matches the name: %s", (typedText, expected) => {
  expect(matchesTypedName(typedText, "The Baker's Studio")).toBe(expected);
});
