import { clamp } from "@taptrail/core/geometry/rect";
import { useEffect, useEffectEvent, type RefObject } from "react";
import type { View } from "react-native";
import type { WheelHandlers } from "./use-wheel";

/** A trackpad pinch sends many small deltas, and a wheel notch one delta of about 100. */
const MAX_ZOOM_DELTA = 24;
const ZOOM_PER_DELTA = 0.01;

export function useWheel(viewRef: RefObject<View | null>, { onPan, onZoom }: WheelHandlers): void {
  const handleWheel = useEffectEvent((event: WheelEvent, element: HTMLElement) => {
    event.preventDefault();
    if (event.ctrlKey || event.metaKey) {
      const { left, top } = element.getBoundingClientRect();
      const delta = clamp(event.deltaY, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA);
      onZoom(Math.exp(-delta * ZOOM_PER_DELTA), {
        left: event.clientX - left,
        top: event.clientY - top,
      });
    } else if (event.shiftKey && event.deltaX === 0) {
      // macOS swaps the axes for Shift itself; other systems leave that to the page.
      onPan({ left: -event.deltaY, top: 0 });
    } else {
      onPan({ left: -event.deltaX, top: -event.deltaY });
    }
  });

  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const listener = (event: WheelEvent): void => handleWheel(event, element);
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, [viewRef]);
}
