import type { CanvasPoint } from "@taptrail/core/geometry/canvas-space";
import type { RefObject } from "react";
import type { View } from "react-native";

export interface WheelHandlers {
  /** Receives the distance to move the content by. */
  onPan(delta: CanvasPoint): void;
  /** `focus` is the pointer's position in the view. */
  onZoom(factor: number, focus: CanvasPoint): void;
}

/** Pans a canvas with a browser's wheel or trackpad, and zooms it with Ctrl, Cmd or a pinch. */
export function useWheel(_viewRef: RefObject<View | null>, _handlers: WheelHandlers): void {}
