import type { CameraView } from "@taptrail/core/camera/frame";
import {
  fitFrame,
  getCameraLimits,
  revealRect,
  type CanvasLayout,
} from "@taptrail/core/editor/camera";
import type { Size } from "@taptrail/core/geometry/rect";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { useMemo } from "react";
import { useCamera, type Camera } from "@/ui/camera/use-camera";

export type EditorView = CameraView<CanvasLayout>;

export interface EditorCamera extends Camera<CanvasLayout> {
  zoomToFit(): void;
  revealRect(rect: Rect): void;
}

/** False until the canvas has been laid out. */
export function isMeasured({ layout }: EditorView): boolean {
  return layout.canvas.width > 0;
}

export function useEditorCamera({ width, height }: Size): EditorCamera {
  const image = { width, height };
  const layout = { canvas: { width: 0, height: 0 }, obscuredHeight: 0, image, viewport: image };
  const camera = useCamera(getCameraLimits, { layout, frame: fitFrame(layout) });
  return useMemo(
    () => ({
      ...camera,
      zoomToFit: () =>
        camera.animateTo((view) => {
          "worklet";
          return fitFrame(view.layout);
        }),
      revealRect: (rect) =>
        camera.animateTo((view) => {
          "worklet";
          return revealRect(view.frame, rect, view.layout);
        }),
    }),
    [camera],
  );
}
