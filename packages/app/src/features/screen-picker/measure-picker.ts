import type { Size } from "@taptrail/core/geometry/rect";
import { RING_OUTSET } from "./framed-thumbnail";

/** The inspector's content width, assumed until the picker has been measured. */
const DEFAULT_WIDTH = 312;
const MIN_CELL_WIDTH = { portrait: 72, landscape: 132 };
const TEXT_LINE_HEIGHT = 16;
const TEXT_GAP = 6;
/** The fraction of a cell that shows at the end of a strip, as a sign that it scrolls. */
const STRIP_OVERFLOW = 0.4;

export type PickerLayout = "grid" | "strip";

interface PickerConstraints {
  layout: PickerLayout;
  width: number | null;
  maxHeight: number;
  fontScale: number;
  thumbnailRatio: number;
  screenCount: number;
  textLineCount: number;
}

interface PickerMetrics {
  columnCount: number;
  thumbnailSize: Size;
  height: number;
  /** The number of tiles that are fully visible before scrolling. */
  visibleCount: number;
  /** The scroll offset that centres the tile at `index`. */
  getScrollOffset(index: number): number;
}

export function measurePicker(constraints: PickerConstraints): PickerMetrics {
  const { layout, maxHeight, fontScale, thumbnailRatio, screenCount, textLineCount } = constraints;
  const width = constraints.width ?? DEFAULT_WIDTH;
  const minCellWidth = MIN_CELL_WIDTH[thumbnailRatio > 1 ? "portrait" : "landscape"];
  const columnCount = Math.max(Math.floor(width / minCellWidth), 1);
  const cellWidth = width / (layout === "strip" ? columnCount + STRIP_OVERFLOW : columnCount);
  const thumbnailWidth = Math.floor(cellWidth) - 2 * RING_OUTSET;
  const thumbnailSize = {
    width: thumbnailWidth,
    height: Math.round(thumbnailWidth * thumbnailRatio),
  };
  const textHeight = TEXT_GAP + Math.ceil(textLineCount * TEXT_LINE_HEIGHT * fontScale);
  const cellHeight = thumbnailSize.height + 2 * RING_OUTSET + textHeight;
  const rowCount = Math.max(Math.ceil(screenCount / columnCount), 1);
  const height = layout === "strip" ? cellHeight : Math.min(rowCount * cellHeight, maxHeight);
  return {
    columnCount,
    thumbnailSize,
    height,
    getScrollOffset: (index) =>
      Math.max(
        layout === "strip"
          ? (index + 0.5) * Math.floor(cellWidth) - width / 2
          : (Math.floor(index / columnCount) + 0.5) * cellHeight - height / 2,
        0,
      ),
    visibleCount: columnCount * Math.floor(height / cellHeight),
  };
}
