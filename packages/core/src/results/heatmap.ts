import type { Heatmap } from "@taptrail/protocol/results";

export const HEATMAP_GRID_SIZE = 40;

const MAX_DOT_COUNT = 1000;

/** A fraction of exactly 1 belongs to the last cell. */
function getCellIndex(fraction: number): number {
  return Math.min(Math.floor(fraction * HEATMAP_GRID_SIZE), HEATMAP_GRID_SIZE - 1);
}

/** Counts all `taps` on the grid, and keeps an evenly spaced sample of them as dots. */
export function buildHeatmap(taps: Heatmap["dots"]): Heatmap {
  const cells = Array.from({ length: HEATMAP_GRID_SIZE ** 2 }, (_, index) => ({
    column: index % HEATMAP_GRID_SIZE,
    row: Math.floor(index / HEATMAP_GRID_SIZE),
    count: 0,
  }));
  for (const { x, y } of taps) {
    const cell = cells[getCellIndex(y) * HEATMAP_GRID_SIZE + getCellIndex(x)];
    if (cell) cell.count += 1;
  }
  const dotStride = Math.ceil(taps.length / MAX_DOT_COUNT);
  return {
    cells: cells.filter((cell) => cell.count > 0),
    dots: taps.filter((_, index) => index % dotStride === 0),
  };
}
