import { MARK_COLORS } from "@taptrail/core/brand/mark-colors";
import type { Size } from "@taptrail/core/geometry/rect";
import type { VerticalRange } from "@taptrail/core/images/renditions";
import { buildDotsPath, renderHeatPixels } from "@taptrail/core/results/heat-pixels";
import type { Heatmap } from "@taptrail/protocol/results";

export const DOT_HALO_WIDTH = 1.5;

export const DOT_KINDS = [
  { isMiss: false, label: "Hit", color: MARK_COLORS.hotspot },
  { isMiss: true, label: "Missed", color: MARK_COLORS.unlinked },
];

const DOT_RADIUS = 4.5;
const SMALL_DOT = { radius: 2.5, color: "#000000" };

/** Above this height over width, one row of the grid is about as high as a button. */
const TALL_SCREEN_RATIO = 4;

/** What is drawn over a screen. It is computed once, and painted by Skia or by the DOM. */
export interface HeatMarks {
  /** The result of `renderHeatPixels`, or null when only dots are shown. */
  pixels: Uint8Array<ArrayBuffer> | null;
  /** SVG paths in points. */
  dotPaths: { path: string; color: string }[];
}

export interface HeatPainterProps {
  marks: HeatMarks;
  /** The size at which the whole screen is drawn. */
  size: Size;
  visibleRange: VerticalRange;
}

export function createDotMarks({ dots }: Heatmap, size: Size): HeatMarks {
  const dotPaths = DOT_KINDS.map(({ isMiss, color }) => {
    const dotsOfKind = dots.filter((dot) => dot.isMiss === isMiss);
    return { color, path: buildDotsPath(dotsOfKind, size, DOT_RADIUS) };
  });
  return { pixels: null, dotPaths: dotPaths.filter(({ path }) => path !== "") };
}

/** On a tall screen, where the grid is coarse, the exact positions are drawn over the heat. */
export function createHeatMarks({ cells, dots }: Heatmap, size: Size): HeatMarks {
  const pixels = renderHeatPixels(cells, size);
  if (size.height / size.width <= TALL_SCREEN_RATIO || dots.length === 0)
    return { pixels, dotPaths: [] };
  const path = buildDotsPath(dots, size, SMALL_DOT.radius);
  return { pixels, dotPaths: [{ path, color: SMALL_DOT.color }] };
}
