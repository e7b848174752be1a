import type { CanvasPoint } from "@taptrail/core/geometry/canvas-space";
import { useRef, type ReactNode } from "react";
import { Keyboard, type View } from "react-native";
import {
  Gesture,
  GestureDetector,
  MouseButton,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { useWheel } from "@/platform/use-wheel";
import { PlainView } from "@/ui/plain-view";
import { useEditor } from "../state/editor-context";
import { useEdgeScroll } from "./use-edge-scroll";
import type { LiveScene } from "./use-live-scene";
import { useMouse } from "./use-mouse";
import { usePointerInput } from "./use-pointer-input";

function listPointers({ allTouches }: GestureTouchEvent): CanvasPoint[] {
  "worklet";
  return allTouches.map(({ x, y }) => ({ left: x, top: y }));
}

function dismissKeyboard(): void {
  Keyboard.dismiss();
}

/**
 * Takes all pointer input on the canvas, on the UI thread. It reads the pan's raw touches, because
 * the pan's own events omit the first points of a drag and average the fingers of a pinch.
 */
export function GestureSurface({ liveScene }: { liveScene: LiveScene }): ReactNode {
  const { gesture, camera } = useEditor();
  const { motion } = camera;
  const surfaceRef = useRef<View>(null);
  const sendInput = usePointerInput(liveScene);
  const modifiers = useMouse(surfaceRef, liveScene);
  useEdgeScroll(sendInput);
  useWheel(surfaceRef, { onPan: motion.panBy, onZoom: motion.zoomAt });

  const pan = Gesture.Pan()
    .withTestId("editor-canvas")
    .minDistance(0)
    .mouseButton(MouseButton.LEFT | MouseButton.MIDDLE)
    .onTouchesDown((event) => {
      // Blurring a field commits its text before the press can change the selection.
      scheduleOnRN(dismissKeyboard);
      motion.beginGesture();
      sendInput({ type: "down", pointers: listPointers(event), modifiers: modifiers.get() });
    })
    .onTouchesMove((event) => {
      sendInput({ type: "move", pointers: listPointers(event), modifiers: modifiers.get() });
    })
    .onTouchesUp(() => {
      // Panning lasts until `onEnd`, which is told the velocity.
      if (gesture.get().name !== "panning") sendInput({ type: "up" });
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (!isCompleted) return;
      const released = gesture.get();
      sendInput({ type: "up" });
      if (released.name === "panning" && released.hasMomentum)
        motion.fling({ left: velocityX * released.ratio.x, top: velocityY * released.ratio.y });
    })
    .onFinalize(() => {
      sendInput({ type: "cancel" });
      motion.endGesture();
    });

  return (
    <GestureDetector gesture={pan}>
      <PlainView ref={surfaceRef} collapsable={false} style={{ position: "absolute", inset: 0 }} />
    </GestureDetector>
  );
}
