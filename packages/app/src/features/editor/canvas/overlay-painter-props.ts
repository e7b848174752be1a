import type { OverlayShapes } from "@taptrail/core/editor/overlay/shapes";
import type { Size } from "@taptrail/core/geometry/rect";
import type { DerivedValue } from "react-native-reanimated";

export interface OverlayPainterProps {
  shapes: DerivedValue<OverlayShapes>;
  /** The canvas's size. A surface as large as a zoomed image would exceed the GPU's texture size. */
  size: Size;
}
