import { adaptFrame, fitFrame } from "@taptrail/core/editor/camera";
import { getBounds } from "@taptrail/core/geometry/rect-math";
import type { Size } from "@taptrail/core/geometry/rect";
import { resolveViewport } from "@taptrail/core/play/viewport";
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import { useStore } from "zustand";
import { useProject, useProjectSettings } from "@/data/page-scope";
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
  const obscuredHeight = useStore(store, (state) => Math.max(state.sheetHeight - bottomGap, 0));
  const { width, height } = resolveViewport(project.viewport, screens);
  const fittedScreenIdRef = useRef<string>(null);

  useLayoutEffect(() => {
    if (!canvas) return;
    const image = { width: screen.width, height: screen.height };
    const layout = { canvas, obscuredHeight, image, viewport: { width, height } };
    const isSameScreen = fittedScreenIdRef.current === screen.id;
    fittedScreenIdRef.current = screen.id;
    camera.setLayout(layout, (view) => {
      "worklet";
      return isSameScreen ? adaptFrame(view.frame, view.layout, layout) : fitFrame(layout);
    });
  }, [camera, canvas, obscuredHeight, screen.id, screen.width, screen.height, width, height]);

  const revealSelection = useEffectEvent(() => {
    const isIdle = gesture.get().name === "idle";
    if (isIdle && selection.length > 0) camera.revealRect(getBounds(selection));
  });
  // `selectedIds` changes with the user's own moves, so a teammate's edit never moves the camera.
  useEffect(() => revealSelection(), [selectedIds, canvas, obscuredHeight]);
}
