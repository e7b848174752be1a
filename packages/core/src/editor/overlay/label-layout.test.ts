import { expect, test } from "vitest";
import { getArea, getOverlap } from "../../geometry/rect-math";
import { layOutLabels } from "./label-layout";

const BOUNDS = { x: 0, y: 0, w: 390, h: 844 };
const INDEXES = [0, 1, 2, 3, 4];

function layOutBoxes(boxes) {
  return layOutLabels(
    boxes.map((box) => ({ box, text: "Notifications" })),
    BOUNDS,
  ).map(({ slot }) => slot);
}

test.each([
  ["tabs", INDEXES.map((index) => ({ x: 78 * index, y: 790, w: 78, h: 48 }))],
  ["small icons", INDEXES.map((index) => ({ x: 200 + 30 * index, y: 50, w: 24, h: 24 }))],
  ["a tight top bar", INDEXES.map((index) => ({ x: 100 + 26 * index, y: 8, w: 25, h: 16 }))],
  ["sidebar rows", INDEXES.map((index) => ({ x: 0, y: 100 + 22 * index, w: 110, h: 22 }))],
])("the labels of %s overlap no hotspot and no other label", (_name, boxes) => {
  const labels = layOutBoxes(boxes);

  const overlappingLabels = labels.filter((label) =>
    [...boxes, ...labels].some((rect) => rect !== label && getArea(getOverlap(rect, label)) > 0),
  );
  expect(overlappingLabels).toEqual([]);
});

test("the label of a full-width row is inside it, at its end", () => {
  const [label] = layOutBoxes([{ x: 0, y: 200, w: 390, h: 48 }]);

  expect([label.x + label.w, label.y]).toEqual([387, 203]);
});

test("the labels of a tight row alternate above and below it", () => {
  const boxes = INDEXES.map((index) => ({ x: 100 + 34 * index, y: 30, w: 33, h: 16 }));

  expect(layOutBoxes(boxes).map(({ y }) => y)).toEqual([9, 49, 9, 49, 9]);
});

test("an optional label with no free slot is omitted", () => {
  const box = { x: 0, y: 0, w: 50, h: 20 };

  expect(layOutLabels([{ box, text: "Notifications", isOptional: true }], box)).toEqual([]);
});

test("a short label of wide letters has room for all of them", () => {
  const renderedWidth = 42;
  const [{ slot }] = layOutLabels([{ box: { x: 0, y: 790, w: 130, h: 48 }, text: "Home" }], BOUNDS);

  expect(slot.w).toBeGreaterThan(renderedWidth);
});
