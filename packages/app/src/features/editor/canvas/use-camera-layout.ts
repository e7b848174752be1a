import { getBounds } from "@taptrail/core/geometry/rect-math";
import type { Size } from "@taptrail/core/geometry/rect";
import { resolveViewport } from "@taptrail/core/play/viewport";
import { useEffect, useEffectEvent, useLayoutEffect } from "react";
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
  const { screen, selection, store, camera } = useEditor();
  const selectedIds = useStore(store, (state) => state.selectedIds);
  const obscuredHeight = useStore(store, (state) => Math.max(state.sheetHeight - bottomGap, 0));
  const { width, height } = resolveViewport(project.viewport, screens);

  useLayoutEffect(() => {
    if (!canvas) return;
    const image = { width: screen.width, height: screen.height };
    camera.setLayout(screen.id, { canvas, obscuredHeight, image, viewport: { width, height } });
  }, [camera, canvas, obscuredHeight, screen.id, screen.width, screen.height, width, height]);

  const revealSelection = useEffectEvent(() => {
    const isIdle = store.getState().gesture.name === "idle";
    if (isIdle && selection.length > 0) camera.revealRect(getBounds(selection));
  });
  // `selectedIds` changes with the user's own moves, so a teammate's edit never moves the camera.
  useEffect(() => revealSelection(), [selectedIds, canvas, obscuredHeight]);
}
