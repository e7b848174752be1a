import { expect, test } from "vitest";
import { truncateLine, wrapLines } from "./text-layout";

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
