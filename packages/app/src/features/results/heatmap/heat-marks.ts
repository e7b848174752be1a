import type { Size } from "@taptrail/core/geometry/rect";
import type { VerticalRange } from "@taptrail/core/images/renditions";

export const DOT_HALO_WIDTH = 1.5;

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
