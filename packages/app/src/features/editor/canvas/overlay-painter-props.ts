import type { OverlayShape } from "@taptrail/core/editor/overlay/shapes";
import type { Size } from "@taptrail/core/geometry/rect";

export interface OverlayPainterProps {
  shapes: OverlayShape[];
  /** The canvas's size. A surface as large as a zoomed image would exceed the GPU's texture size. */
  size: Size;
}
