import { getScrollOvershoot } from "@taptrail/core/editor/camera";
import { isDrag } from "@taptrail/core/editor/gestures/gesture";
import { useAnimatedReaction, useFrameCallback } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useEditor } from "../state/editor-context";
import type { SendInput } from "./use-pointer-input";

/** Points scrolled per frame for each point that the pointer is outside the content area. */
const SCROLL_RATE = 0.3;

/** Scrolls while a drag is held at the canvas's edge, and keeps the drag under the pointer. */
export function useEdgeScroll(sendInput: SendInput): void {
  const { gesture, camera } = useEditor();
  const { frame, layout, motion } = camera;

  const { setActive } = useFrameCallback(() => {
    const drag = gesture.get();
    if (!isDrag(drag)) return;
    const overshoot = getScrollOvershoot(drag.pointer, frame.get(), layout.get());
    motion.panBy({ left: -overshoot.left * SCROLL_RATE, top: -overshoot.top * SCROLL_RATE });
  }, false);
  useAnimatedReaction(
    () => isDrag(gesture.get()),
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) scheduleOnRN(setActive, isDragging);
    },
  );

  useAnimatedReaction(
    () => frame.get(),
    () => {
      const drag = gesture.get();
      if (isDrag(drag))
        sendInput({ type: "move", pointers: [drag.pointer], modifiers: drag.modifiers });
    },
  );
}
