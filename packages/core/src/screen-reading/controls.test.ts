import { expect, test } from "vitest";
import { findCornerIcon, hasDisclosureMark } from "./controls";

/** A left chevron, one pixel a point. */
function buildChevron(x, y) {
  const [w, h] = [12, 21];
  const opacities = Uint8Array.from({ length: w * h }, (_, index) => {
    const strokeColumn = Math.abs(Math.floor(index / w) - 10);
    return [strokeColumn, strokeColumn + 1].includes(index % w) ? 255 : 0;
  });
  return { x, y, w, h, opacities };
}

test("a back button includes a caption that was not recognised", () => {
  const letters = [32, 50, 180].map((x) => ({
    x,
    y: 62,
    w: 16,
    h: 16,
    opacities: new Uint8Array(),
  }));

  const icon = findCornerIcon(
    [buildChevron(14, 60), ...letters],
    [],
    { width: 390, height: 844 },
    1,
  );

  expect(icon.x + icon.w).toBe(66);
});

test.each([
  [{ w: 8, h: 15 }, true],
  [{ w: 15, h: 15 }, false],
])("a mark of %j at the end of a sidebar's row is a chevron: %s", (size, isExpected) => {
  const label = { x: 50, y: 200, w: 60, h: 14 };

  expect(hasDisclosureMark(label, [{ x: 200, y: 200, ...size }], 230)).toBe(isExpected);
});
