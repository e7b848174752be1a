import { getCanvasCenter, toCanvasRect } from "@taptrail/core/geometry/canvas-space";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { pinToastsAt } from "@/ui/overlays/toast";
import { useEditor } from "../state/editor-context";

/** Shows toasts at `canvasTop` while the hotspot that was selected last is in the canvas's lower half. */
export function useToastPlacement(canvasTop: number): void {
  const { selection, camera } = useEditor();
  const isFocused = useIsFocused();
  const [lastRect, setLastRect] = useState<Rect | null>(null);
  if (selection[0] && selection[0] !== lastRect) setLastRect(selection[0]);
  const isInLowerHalf = useStore(
    camera.store,
    ({ view }) =>
      lastRect !== null &&
      getCanvasCenter(toCanvasRect(lastRect, view.frame)).top > view.layout.canvas.height / 2,
  );
  useEffect(
    () => (isFocused && isInLowerHalf ? pinToastsAt(canvasTop) : undefined),
    [isFocused, isInLowerHalf, canvasTop],
  );
}
