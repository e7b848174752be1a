import { expect, test } from "vitest";
import { getHeatColor, HEAT_BITMAP_SIZE, renderHeatPixels } from "./heat-pixels";

const CELLS = [
  { column: 5, row: 5, count: 8 },
  { column: 39, row: 39, count: 2 },
];

function readCellCenter(pixels: Uint8Array, column: number, row: number) {
  const [x, y] = [column, row].map((index) => Math.floor(((index + 0.5) * HEAT_BITMAP_SIZE) / 40));
  const [red, green, blue, alpha] = pixels.subarray(4 * (y * HEAT_BITMAP_SIZE + x));
  return { color: [red, green, blue], alpha };
}

const pixels = renderHeatPixels(CELLS, { width: 390, height: 844 });

test.each(CELLS)(
  "a cell with $count taps has the colour of count over maximum",
  ({ column, row, count }) => {
    expect(readCellCenter(pixels, column, row).color).toEqual(getHeatColor(count / 8));
  },
);

test("a cell far from any tap is transparent", () => {
  expect(readCellCenter(pixels, 20, 20).alpha).toBe(0);
});

test("on a tall screen the glow ends before the next row's centre", () => {
  const tallPixels = renderHeatPixels(CELLS, { width: 390, height: 8000 });
  expect(readCellCenter(tallPixels, 5, 6).alpha).toBe(0);
});
