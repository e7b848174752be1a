import { expect, test } from "vitest";
import { alignFrame, clampFrame, getVisibleRect, isMounted, panFrame } from "./frame";

const canvas = { width: 400, height: 600 };
const frame = { left: 0, top: 0, width: 400, height: 6000 };

test("content that only has to touch the area can be panned almost out of it", () => {
  const limits = { containment: "touching", area: { left: 60, top: 60, width: 280, height: 480 } };
  expect(clampFrame(panFrame(frame, -9000, 9000), limits)).toMatchObject({ left: -340, top: 540 });
});

test("a frame is aligned to device pixels", () => {
  expect(alignFrame(panFrame(frame, 10.3, 20.8), 2)).toMatchObject({ left: 10.5, top: 21 });
});

test.each([
  [600, true],
  [620, false],
])("after a pan of %i points the view is still mounted: %s", (distance, expected) => {
  const visibleRect = getVisibleRect(panFrame(frame, 0, -distance), canvas);
  expect(isMounted(visibleRect, frame, canvas)).toBe(expected);
});
