import { getScrollOvershoot, panFrame } from "@taptrail/core/editor/camera";
import { isDrag, type PointerInput } from "@taptrail/core/editor/gestures/gesture";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useEditor } from "../state/editor-context";

/** Points scrolled per frame for each point that the pointer is outside the content area. */
const SCROLL_RATE = 0.3;

/** Scrolls while a drag is held at the canvas's edge, and keeps the drag under the pointer. */
export function useEdgeScroll(sendInput: (input: PointerInput) => void): void {
  const { store, camera } = useEditor();
  const isDragging = useStore(store, (state) => isDrag(state.gesture));

  const repeatLastMove = useEffectEvent(() => {
    const { gesture } = store.getState();
    if (isDrag(gesture))
      sendInput({ type: "move", pointers: [gesture.pointer], modifiers: gesture.modifiers });
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    let requestId = requestAnimationFrame(scrollTowardsPointer);

    function scrollTowardsPointer(): void {
      const { gesture } = store.getState();
      requestId = requestAnimationFrame(scrollTowardsPointer);
      if (!isDrag(gesture)) return;
      camera.moveTo(({ frame, layout }) => {
        const overshoot = getScrollOvershoot(gesture.pointer, frame, layout);
        return panFrame(frame, -overshoot.left * SCROLL_RATE, -overshoot.top * SCROLL_RATE);
      });
    }

    const unsubscribe = camera.store.subscribe(() => repeatLastMove());
    return () => {
      cancelAnimationFrame(requestId);
      unsubscribe();
    };
  }, [isDragging, store, camera]);
}
