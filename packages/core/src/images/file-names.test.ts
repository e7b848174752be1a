import { screenEntity } from "@taptrail/protocol/entities/screen";
import { expect, test } from "vitest";
import { compareFileNames, getMatchKey, getScreenName, getSourceName } from "./file-names";

test.each([
  ["Sign in@3x.png", "Sign in"],
  ["Sign in @1.5x.JPEG", "Sign in"],
  ["2.1 Checkout.png", "2.1 Checkout"],
  ["Release 2.1", "Release 2.1"],
  ["ホーム.jpg", "ホーム"],
  ["@2x.png", "Untitled"],
])("%s gives the screen name %s", (fileName, expected) => {
  expect(getScreenName(fileName)).toBe(expected);
});

test.each(["🙂".repeat(400), "a\0b.png", "\ud83d.png", "   "])(
  "unusual file name %# gives valid screen fields",
  (fileName) => {
    const fields = { name: getScreenName(fileName), sourceName: getSourceName(fileName) };
    expect(screenEntity.schemas.patch.parse(fields)).toEqual(fields);
  },
);

test.each(["CAFÉ.PNG", "café@2x.png", "Café@3x.jpg", "Cafe\u0301.jpeg"])(
  "%s matches Café.png",
  (fileName) => expect(getMatchKey(fileName)).toBe(getMatchKey("Café.png")),
);

test("files sort in natural order", () => {
  const expected = ["2.png", "10.png", "cart.png", "Cart 2.png", "Cart 10.png", "Cart empty.png"];
  expect([...expected].reverse().sort(compareFileNames)).toEqual(expected);
});
