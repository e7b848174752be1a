import { expect, test } from "vitest";
import { toRect } from "../../../../test/support/editor-scene";
import { findAdjacentElement } from "./elements";

const icon = toRect([16, 98, 44, 44]);
const button = toRect([20, 600, 200, 48]);
const row = toRect([20, 100, 360, 40]);
const card = toRect([20, 100, 360, 300]);
const elements = [icon, button, row, card];

test("the next element skips those that have a hotspot", () => {
  const hotspot = toRect([0, 0, 50, 50]);
  expect(findAdjacentElement(elements, [hotspot, icon, row], hotspot, 1)).toBe(card);
});

test("the next element after the last is the first", () => {
  const hotspot = { ...button };
  expect(findAdjacentElement(elements, [hotspot], hotspot, 1)).toBe(icon);
});
