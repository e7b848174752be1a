import { expect, test } from "vitest";
import { toRect } from "../../../../test/support/editor-scene";
import { findNarrowerBox, findWiderBox } from "./refit";

const icon = toRect([16, 92, 44, 44]);
const title = toRect([70, 104, 120, 20]);
const link = toRect([300, 340, 60, 44]);
const row = toRect([20, 100, 360, 28]);
const card = toRect([20, 100, 360, 300]);
const image = toRect([0, 0, 400, 800]);
const boxes = [icon, title, link, row, card];

test.each([
  ["an icon to the row from which it protrudes", icon, row],
  ["a link to its line of the card", link, toRect([20, 340, 360, 44])],
  ["a row to its card", row, card],
  ["an outermost element to the whole image", card, image],
  ["the whole image to nothing", image, undefined],
])("widening takes %s", (_name, rect, expectedBox) => {
  expect(findWiderBox(boxes, rect)).toEqual(expectedBox);
});

test.each([
  ["a card to the row at the focus", card, { x: 0.3, y: 0.14 }, row],
  ["a row to the text at the focus", row, { x: 0.3, y: 0.14 }, title],
  ["a card to the box nearest to a focus on no box", card, { x: 0.7, y: 0.4 }, link],
  ["an innermost element to nothing", title, { x: 0.3, y: 0.14 }, undefined],
])("narrowing takes %s", (_name, rect, focus, expectedBox) => {
  expect(findNarrowerBox(boxes, rect, focus)).toBe(expectedBox);
});
