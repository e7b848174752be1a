import { expect, test } from "vitest";
import { listAlternativeKeyLabels, listKeyLabels, matchesShortcut } from "./shortcut";

const NO_MODIFIERS = { code: "", ctrlKey: false, metaKey: false, altKey: false, shiftKey: false };

test.each([
  ["mod+z", { key: "z", ctrlKey: true }, true],
  ["mod+z", { key: "Z", ctrlKey: true, shiftKey: true }, false],
  ["mod+shift+z", { key: "Z", ctrlKey: true, shiftKey: true }, true],
  ["mod+z", { key: "я", code: "KeyZ", ctrlKey: true }, true],
  ["mod+z", { key: "y", code: "KeyZ", ctrlKey: true }, false],
  ["?", { key: "?", shiftKey: true }, true],
  ["shift+1", { key: "!", code: "Digit1", shiftKey: true }, true],
  ["mod++", { key: "+", ctrlKey: true }, true],
  ["p", { key: "p", ctrlKey: true }, false],
  ["p", { key: "p", metaKey: true }, false],
])("%s against %j is %s", (shortcut, press, expected) => {
  expect(matchesShortcut(shortcut, { ...NO_MODIFIERS, ...press }, false)).toBe(expected);
});

test("mod is Command on Apple devices", () => {
  expect(matchesShortcut("mod+k", { ...NO_MODIFIERS, key: "k", metaKey: true }, true)).toBe(true);
  expect(listKeyLabels("mod+k", true)).toEqual(["⌘", "K"]);
});

test("arrow keys with the same modifiers are labelled as one alternative", () => {
  expect(listAlternativeKeyLabels(["shift+arrowleft", "shift+arrowup", "delete"], false)).toEqual([
    ["Shift", "←", "↑"],
    ["Del"],
  ]);
});
