import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import fontkit from "@pdf-lib/fontkit";
import { expect, test } from "vitest";
import { estimateTextWidth, isRightToLeft, truncateLine, wrapLines } from "./text-layout";

test("lines break at spaces", () => {
  expect(wrapLines("one two seven", 10, 50)).toEqual(["one two", "seven"]);
});

test("a word longer than a line breaks between characters", () => {
  expect(wrapLines("日本語の画面", 10, 42)).toEqual(["日本語の", "画面"]);
});

test("a joined emoji is never split", () => {
  expect(wrapLines("👩‍👩‍👧👩‍👩‍👧", 10, 15)).toEqual(["👩‍👩‍👧", "👩‍👩‍👧"]);
});

test("a line is truncated only when it is too wide", () => {
  expect([truncateLine("Basket", 10, 50), truncateLine("Basket summary", 10, 50)]).toEqual([
    "Basket",
    "Basket…",
  ]);
});

test.each([
  "Подтверждение заказа и оплата",
  "ЖДЁМ ОТЗЫВЫ",
  "Щоденні сповіщення",
  "Ρυθμίσεις λογαριασμού",
])("the estimated width of %s is within 20% above its width in Inter", (text) => {
  const path = createRequire(import.meta.url).resolve(
    "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  );
  const font = fontkit.create(readFileSync(path));

  const ratio = estimateTextWidth(text, font.unitsPerEm) / font.layout(text).advanceWidth;

  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(1.2);
});

test.each([
  ["2. הגדרות iOS", true],
  ["سلة التسوق (1)", true],
  ["iOS הגדרות", false],
])("%s reads from right to left: %s", (text, expectedResult) => {
  expect(isRightToLeft(text)).toBe(expectedResult);
});
