import {
  alignFrame,
  clampFrame,
  isSameFrame,
  panFrame,
  zoomFrame,
  type CameraLimits,
  type CameraView,
} from "@taptrail/core/camera/frame";
import {
  getDistance,
  type CanvasPoint,
  type CanvasRect,
} from "@taptrail/core/geometry/canvas-space";
import { PixelRatio } from "react-native";
import { cancelAnimation, Easing, withTiming, type SharedValue } from "react-native-reanimated";

const FLING_MS = 900;
/** In points per second. A slower release leaves the content where it is. */
const MIN_FLING_SPEED = 250;
/** The initial slope of the cubic ease-out curve. */
const EASING_SLOPE = 3;

export interface CameraState<Layout> {
  frame: SharedValue<CanvasRect>;
  /** Where the running animation ends. Without one it equals `frame`. */
  targetFrame: SharedValue<CanvasRect>;
  layout: SharedValue<Layout>;
  isPointerDown: SharedValue<boolean>;
}

/** Worklets that move the camera. Call them on the UI thread. */
export interface CameraMotion<Layout> {
  getView(): CameraView<Layout>;
  moveTo(frame: CanvasRect): void;
  animateTo(frame: CanvasRect, durationMs: number): void;
  panBy(offset: CanvasPoint): void;
  zoomAt(factor: number, focus: CanvasPoint): void;
  /** Continues a pan that ended at `velocity`, in points per second. */
  fling(velocity: CanvasPoint): void;
  /** Stops any animation. The camera does not come to rest before `endGesture`. */
  beginGesture(): void;
  endGesture(): void;
}

export function createCameraMotion<Layout>(
  { frame, targetFrame, layout, isPointerDown }: CameraState<Layout>,
  getLimits: (layout: Layout) => CameraLimits,
  isMotionReduced: boolean,
): CameraMotion<Layout> {
  const pixelRatio = PixelRatio.get();

  function getView(): CameraView<Layout> {
    "worklet";
    return { frame: frame.get(), layout: layout.get() };
  }

  function limitFrame(requestedFrame: CanvasRect): CanvasRect {
    "worklet";
    return alignFrame(clampFrame(requestedFrame, getLimits(layout.get())), pixelRatio);
  }

  function moveTo(requestedFrame: CanvasRect): void {
    "worklet";
    // Aligning each step of a drag would add up the rounding, and the content would trail the finger.
    const target = isPointerDown.get()
      ? clampFrame(requestedFrame, getLimits(layout.get()))
      : limitFrame(requestedFrame);
    cancelAnimation(frame);
    targetFrame.set(target);
    if (!isSameFrame(target, frame.get())) frame.set(target);
  }

  function animateTo(requestedFrame: CanvasRect, durationMs: number): void {
    "worklet";
    const target = limitFrame(requestedFrame);
    if (isSameFrame(target, targetFrame.get())) return;
    targetFrame.set(target);
    frame.set(
      withTiming({ ...target }, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }

  function panBy({ left, top }: CanvasPoint): void {
    "worklet";
    moveTo(panFrame(frame.get(), left, top));
  }

  function zoomAt(factor: number, focus: CanvasPoint): void {
    "worklet";
    moveTo(zoomFrame(frame.get(), factor, focus, getLimits(layout.get())));
  }

  function fling({ left, top }: CanvasPoint): void {
    "worklet";
    if (isMotionReduced || Math.hypot(left, top) < MIN_FLING_SPEED) return;
    const start = frame.get();
    const seconds = FLING_MS / 1000 / EASING_SLOPE;
    const end = panFrame(start, left * seconds, top * seconds);
    // A fling that a limit cuts short takes less time, so that it still starts at `velocity`.
    animateTo(end, (FLING_MS * getDistance(start, limitFrame(end))) / getDistance(start, end));
  }

  function beginGesture(): void {
    "worklet";
    cancelAnimation(frame);
    targetFrame.set(frame.get());
    isPointerDown.set(true);
  }

  function endGesture(): void {
    "worklet";
    isPointerDown.set(false);
    const isAnimating = !isSameFrame(frame.get(), targetFrame.get());
    if (!isAnimating) moveTo(frame.get());
  }

  return { getView, moveTo, animateTo, panBy, zoomAt, fling, beginGesture, endGesture };
}
