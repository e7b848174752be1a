import type { Size } from "@taptrail/core/geometry/rect";
import { LAYOUT } from "@/ui/theme/tokens";
import { RING_OUTSET } from "./framed-thumbnail";

/** The inspector's border and padding. */
const INSPECTOR_INSETS = 33;
/** The picker's width in the inspector, assumed until it is measured. Any other remounts the tiles. */
const DEFAULT_WIDTH = LAYOUT.inspectorWidth - INSPECTOR_INSETS + 2 * RING_OUTSET;
const MIN_CELL_WIDTH = { portrait: 72, landscape: 132 };
export const NAME_LINE_COUNT = 2;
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

export interface PickerMetrics {
  isHorizontal: boolean;
  tilesPerLine: number;
  thumbnailSize: Size;
  height: number;
  /** A line is a row of a grid, or one tile of a strip. Its length is along the scroll axis. */
  lineLength: number;
  /** The number of lines that fit the viewport whole. */
  visibleLineCount: number;
}

export function measurePicker(constraints: PickerConstraints): PickerMetrics {
  const { layout, maxHeight, fontScale, thumbnailRatio, screenCount, textLineCount } = constraints;
  const width = constraints.width ?? DEFAULT_WIDTH;
  const minCellWidth = MIN_CELL_WIDTH[thumbnailRatio > 1 ? "portrait" : "landscape"] * fontScale;
  const columnCount = Math.max(Math.floor(width / minCellWidth), 1);
  const cellWidth = width / (layout === "strip" ? columnCount + STRIP_OVERFLOW : columnCount);
  const thumbnailWidth = Math.floor(cellWidth) - 2 * RING_OUTSET;
  const thumbnailSize = {
    width: thumbnailWidth,
    height: Math.round(thumbnailWidth * thumbnailRatio),
  };
  const textHeight = TEXT_GAP + Math.ceil(textLineCount * TEXT_LINE_HEIGHT * fontScale);
  const cellHeight = thumbnailSize.height + 2 * RING_OUTSET + textHeight;
  if (layout === "strip") {
    const lines = {
      tilesPerLine: 1,
      lineLength: Math.floor(cellWidth),
      visibleLineCount: columnCount,
    };
    return { isHorizontal: true, thumbnailSize, height: cellHeight, ...lines };
  }
  const rowCount = Math.max(Math.ceil(screenCount / columnCount), 1);
  const height = Math.min(rowCount * cellHeight, maxHeight);
  const visibleLineCount = Math.max(Math.floor(height / cellHeight), 1);
  const lines = { tilesPerLine: columnCount, lineLength: cellHeight, visibleLineCount };
  return { isHorizontal: false, thumbnailSize, height, ...lines };
}
