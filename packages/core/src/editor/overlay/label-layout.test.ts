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
