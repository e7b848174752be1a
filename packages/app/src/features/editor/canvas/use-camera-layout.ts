import { adaptFrame, fitFrame } from "@taptrail/core/editor/camera";
import type { CanvasRect } from "@taptrail/core/geometry/canvas-space";
import { getBounds } from "@taptrail/core/geometry/rect-math";
import type { Size } from "@taptrail/core/geometry/rect";
import { resolveViewport } from "@taptrail/core/play/viewport";
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import { useStore } from "zustand";
import { useProject, useProjectSettings } from "@/data/page-scope";
import { useIsLandscapePhone } from "@/ui/density";
import { LAYOUT } from "@/ui/theme/tokens";
import type { EditorView } from "../state/camera";
import { useEditor } from "../state/editor-context";

/**
 * Tells the camera about the canvas, and keeps the selection clear of the sheet. `bottomGap` is the
 * distance from the canvas to the bottom of the window, where a sheet starts.
 */
export function useCameraLayout(canvas: Size | null, bottomGap: number): void {
  const project = useProjectSettings();
  const screens = useProject((view) => view.screens);
  const { screen, selection, store, camera, gesture } = useEditor();
  const selectedIds = useStore(store, (state) => state.selectedIds);
  const isLandscape = useIsLandscapePhone();
  const sheetHeight = useStore(store, (state) => state.sheetHeight);
  // On a phone on its side the sheet is beside the image, and not below it.
  const obscuredWidth = isLandscape && sheetHeight > 0 ? LAYOUT.landscapePanelWidth : 0;
  const obscuredHeight = isLandscape ? 0 : Math.max(sheetHeight - bottomGap, 0);
  const { width, height } = resolveViewport(project.viewport, screens);
  const previousRef = useRef<{ screenId: string; canvas: Size; obscuredWidth: number }>(null);

  useLayoutEffect(() => {
    if (!canvas) return;
    const layout = {
      canvas: { width: canvas.width - obscuredWidth, height: canvas.height },
      obscuredHeight,
      image: { width: screen.width, height: screen.height },
      viewport: { width, height },
    };
    const previous = previousRef.current;
    previousRef.current = { screenId: screen.id, canvas, obscuredWidth };
    const isSameScreen = previous?.screenId === screen.id;
    const isAnimated =
      isSameScreen && previous.canvas === canvas && previous.obscuredWidth !== obscuredWidth;

    function getFrame(view: EditorView): CanvasRect {
      "worklet";
      return isSameScreen ? adaptFrame(view.frame, view.layout, layout) : fitFrame(layout);
    }
    camera.setLayout(layout, getFrame, { isAnimated });
  }, [
    camera,
    canvas,
    obscuredWidth,
    obscuredHeight,
    screen.id,
    screen.width,
    screen.height,
    width,
    height,
  ]);

  const revealSelection = useEffectEvent(() => {
    const isIdle = gesture.get().name === "idle";
    if (isIdle && selection.length > 0) camera.revealRect(getBounds(selection));
  });
  // `selectedIds` changes with the user's own moves, so a teammate's edit never moves the camera.
  useEffect(() => revealSelection(), [selectedIds, canvas, obscuredWidth, obscuredHeight]);
}
