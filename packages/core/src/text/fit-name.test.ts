import { expect, test } from "vitest";
import { fitName } from "./fit-name";

test.each([
  ["Order confirmation", { fontSize: 12, lineCount: 2 }],
  ["Basket", { fontSize: 12, lineCount: 1 }],
  ["Notifications", { fontSize: 11, lineCount: 1 }],
  ["Internationalisation", { fontSize: 9, lineCount: 1 }],
])("in 76 points, the name %s is set as %j", (name, expectedStyle) => {
  expect(fitName(name, 76, { fontSize: 12, lineCount: 2 })).toEqual(expectedStyle);
});
