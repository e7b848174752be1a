import type { Point } from "../geometry/rect";

/** A pointer that moves further than this, in points, is scrolling. */
const TAP_SLOP = 10;
const LONG_PRESS_MS = 600;

export interface GestureHandlers {
  onTap(point: Point): void;
  /** The vertical distance since the previous call, for a single pointer that has moved. */
  onDrag?(distance: number): void;
  /** A long press or a two-finger tap. Without this handler, a long press ends as a tap. */
  onExit?(): void;
}

export interface GestureRecognizer {
  press(pointerId: number | string, point: Point): void;
  move(pointerId: number | string, point: Point): void;
  release(pointerId: number | string): void;
  cancel(): void;
}

/** What the gesture will be if the pointers are released now. */
type Gesture = "tap" | "two-finger-tap" | "drag" | "none";

export function createGestureRecognizer({
  onTap,
  onDrag,
  onExit,
}: GestureHandlers): GestureRecognizer {
  const pointers = new Map<number | string, { start: Point; lastY: number }>();
  let gesture: Gesture = "none";
  let longPressTimeout: ReturnType<typeof setTimeout> | undefined;

  function setGesture(nextGesture: Gesture): void {
    clearTimeout(longPressTimeout);
    gesture = nextGesture;
  }

  function cancel(): void {
    setGesture("none");
    pointers.clear();
  }

  function finishLongPress(): void {
    cancel();
    onExit?.();
  }

  return {
    cancel,
    press(pointerId, point) {
      pointers.set(pointerId, { start: point, lastY: point.y });
      if (pointers.size > 1) return setGesture(gesture === "tap" ? "two-finger-tap" : "none");
      setGesture("tap");
      if (onExit) longPressTimeout = setTimeout(finishLongPress, LONG_PRESS_MS);
    },
    move(pointerId, { x, y }) {
      const pointer = pointers.get(pointerId);
      if (!pointer) return;
      if (Math.hypot(x - pointer.start.x, y - pointer.start.y) > TAP_SLOP)
        setGesture(pointers.size === 1 ? "drag" : "none");
      if (gesture !== "drag") return;
      onDrag?.(y - pointer.lastY);
      pointer.lastY = y;
    },
    release(pointerId) {
      const pointer = pointers.get(pointerId);
      pointers.delete(pointerId);
      if (!pointer || pointers.size > 0) return;
      const finishedGesture = gesture;
      setGesture("none");
      if (finishedGesture === "tap") onTap(pointer.start);
      else if (finishedGesture === "two-finger-tap") onExit?.();
    },
  };
}
