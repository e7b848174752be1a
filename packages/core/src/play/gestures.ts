import type { Point } from "../geometry/rect";
import type { SwipeTracker } from "./swipe-tracker";

/** A pointer that moves further than this, in points, is scrolling. */
const TAP_SLOP = 10;
const LONG_PRESS_MS = 600;

export interface GestureHandlers {
  onTap(point: Point): void;
  /** Called as a pointer starts to move. Returns a tracker if the movement is a swipe. */
  onSwipe?(start: Point, offset: Point): SwipeTracker | undefined;
  /** The vertical distance since the previous call, for a single pointer that has moved. */
  onDrag?(distance: number): void;
  /** A long press or a two-finger tap. Without this handler, a long press ends as a tap. */
  onExit?(): void;
}

export interface GestureRecognizer {
  /** With `canLongPress` false, a press of any length is a tap. */
  press(pointerId: number | string, point: Point, canLongPress?: boolean): void;
  move(pointerId: number | string, point: Point): void;
  release(pointerId: number | string): void;
  cancel(): void;
  isSwiping(): boolean;
}

/** What the gesture will be if the pointers are released now. */
type Gesture = "tap" | "two-finger-tap" | "drag" | "none";

export function createGestureRecognizer({
  onTap,
  onSwipe,
  onDrag,
  onExit,
}: GestureHandlers): GestureRecognizer {
  const pointers = new Map<number | string, { start: Point; lastY: number }>();
  let gesture: Gesture = "none";
  let swipeTracker: SwipeTracker | undefined;
  let longPressTimeout: ReturnType<typeof setTimeout> | undefined;

  function setGesture(nextGesture: Gesture): void {
    clearTimeout(longPressTimeout);
    gesture = nextGesture;
  }

  function finishSwipe(isCancelled: boolean): void {
    swipeTracker?.finish(isCancelled);
    swipeTracker = undefined;
  }

  function cancel(): void {
    finishSwipe(true);
    setGesture("none");
    pointers.clear();
  }

  function finishLongPress(): void {
    cancel();
    onExit?.();
  }

  return {
    cancel,
    isSwiping: () => swipeTracker !== undefined,
    press(pointerId, point, canLongPress = true) {
      finishSwipe(true);
      pointers.set(pointerId, { start: point, lastY: point.y });
      if (pointers.size > 1) return setGesture(gesture === "tap" ? "two-finger-tap" : "none");
      setGesture("tap");
      if (onExit && canLongPress) longPressTimeout = setTimeout(finishLongPress, LONG_PRESS_MS);
    },
    move(pointerId, { x, y }) {
      const pointer = pointers.get(pointerId);
      if (!pointer) return;
      const offset = { x: x - pointer.start.x, y: y - pointer.start.y };
      if (gesture === "tap") swipeTracker = onSwipe?.(pointer.start, offset);
      if (swipeTracker) {
        setGesture("none");
        return swipeTracker.move(offset);
      }
      if (Math.hypot(offset.x, offset.y) > TAP_SLOP)
        setGesture(pointers.size === 1 ? "drag" : "none");
      if (gesture !== "drag") return;
      onDrag?.(y - pointer.lastY);
      pointer.lastY = y;
    },
    release(pointerId) {
      const pointer = pointers.get(pointerId);
      pointers.delete(pointerId);
      if (!pointer || pointers.size > 0) return;
      finishSwipe(false);
      const finishedGesture = gesture;
      setGesture("none");
      if (finishedGesture === "tap") onTap(pointer.start);
      else if (finishedGesture === "two-finger-tap") onExit?.();
    },
  };
}
