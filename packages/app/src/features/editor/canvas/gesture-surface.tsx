import { panFrame, zoomFrame } from "@taptrail/core/editor/camera";
import type { CanvasPoint } from "@taptrail/core/editor/canvas-space";
import { useRef, type ReactNode } from "react";
import { Keyboard, type View } from "react-native";
import {
  Gesture,
  GestureDetector,
  MouseButton,
  type GestureTouchEvent,
} from "react-native-gesture-handler";
import { useWheel } from "@/platform/use-wheel";
import { PlainView } from "@/ui/plain-view";
import { useEditor } from "../state/editor-context";
import { useEdgeScroll } from "./use-edge-scroll";
import { useMouse } from "./use-mouse";
import { usePointerInput } from "./use-pointer-input";

/** In points per second. A slower release places the image where it is. */
const MIN_FLING_SPEED = 250;

function listPointers({ allTouches }: GestureTouchEvent): CanvasPoint[] {
  return allTouches.map(({ x, y }) => ({ left: x, top: y }));
}

/**
 * Takes all pointer input on the canvas. It reads the pan's raw touches, because the pan's own
 * events omit the first points of a drag and average the fingers of a pinch.
 */
export function GestureSurface(): ReactNode {
  const { store, camera } = useEditor();
  const surfaceRef = useRef<View>(null);
  const sendInput = usePointerInput();
  const getModifiers = useMouse(surfaceRef);
  useEdgeScroll(sendInput);
  useWheel(surfaceRef, {
    onPan: ({ x, y }) => camera.moveTo(({ frame }) => panFrame(frame, x, y)),
    onZoom: (factor, { x, y }) =>
      camera.moveTo(({ frame, layout }) => zoomFrame(frame, factor, { left: x, top: y }, layout)),
  });

  function handleTouchesDown(event: GestureTouchEvent): void {
    // Blurring a field commits its text before the press can change the selection.
    Keyboard.dismiss();
    camera.stopAnimation();
    sendInput({ type: "down", pointers: listPointers(event), modifiers: getModifiers() });
  }

  function handleTouchesMove(event: GestureTouchEvent): void {
    sendInput({ type: "move", pointers: listPointers(event), modifiers: getModifiers() });
  }

  // Panning lasts until `handleRelease`, which is told the velocity.
  function handleTouchesUp(): void {
    if (store.getState().gesture.name !== "panning") sendInput({ type: "up" });
  }

  function handleRelease(velocityX: number, velocityY: number): void {
    const { gesture } = store.getState();
    const hasMomentum = gesture.name === "panning" && gesture.hasMomentum;
    sendInput({ type: "up" });
    if (hasMomentum && Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED)
      camera.fling(velocityX, velocityY);
  }

  const pan = Gesture.Pan()
    .withTestId("editor-canvas")
    .runOnJS(true)
    .minDistance(0)
    .mouseButton(MouseButton.LEFT | MouseButton.MIDDLE)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onEnd((event, isCompleted) => isCompleted && handleRelease(event.velocityX, event.velocityY))
    .onFinalize(() => sendInput({ type: "cancel" }));

  return (
    <GestureDetector gesture={pan}>
      <PlainView ref={surfaceRef} collapsable={false} style={{ position: "absolute", inset: 0 }} />
    </GestureDetector>
  );
}
