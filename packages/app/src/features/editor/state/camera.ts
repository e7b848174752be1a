import {
  adaptFrame,
  clampToContentArea,
  fitFrame,
  getContentArea,
  interpolateFrame,
  panFrame,
  revealRect,
  zoomFrame,
  type CanvasLayout,
} from "@taptrail/core/editor/camera";
import { getCanvasCenter, type CanvasRect } from "@taptrail/core/editor/canvas-space";
import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import { MOTION_MS } from "@/ui/theme/tokens";

const FLING_MS = 900;
/** The exponent of the ease-out curve, which is also its initial slope. */
const EASING_POWER = 3;

export interface CameraView {
  /** The image's rectangle on the canvas. */
  frame: CanvasRect;
  layout: CanvasLayout;
}

export interface Camera {
  /** `view` is null until the canvas has been measured. */
  store: StoreApi<{ view: CameraView | null }>;
  /** Fits the image when `screenId` changes, and otherwise keeps the zoom and scroll position. */
  setLayout(screenId: string, layout: CanvasLayout): void;
  /** Moves without animation. `getFrame` receives the current view. */
  moveTo(getFrame: (view: CameraView) => CanvasRect): void;
  panBy(deltaLeft: number, deltaTop: number): void;
  /** Continues a pan that ended at a velocity in points per second. */
  fling(velocityX: number, velocityY: number): void;
  zoomBy(factor: number): void;
  zoomToFit(): void;
  revealRect(rect: Rect): void;
  stopAnimation(): void;
}

export function createCamera(isMotionReduced: boolean): Camera {
  const store = createStore<{ view: CameraView | null }>(() => ({ view: null }));
  let currentScreenId: string | null = null;
  let animation: { requestId: number; target: CanvasRect } | null = null;

  function stopAnimation(): void {
    if (animation) cancelAnimationFrame(animation.requestId);
    animation = null;
  }

  function moveTo(getFrame: (view: CameraView) => CanvasRect): void {
    const { view } = store.getState();
    stopAnimation();
    if (!view) return;
    const frame = clampToContentArea(getFrame(view), view.layout);
    if (!shallow(frame, view.frame)) store.setState({ view: { ...view, frame } });
  }

  /** `getFrame` receives the target of a running animation, so that repeated commands add up. */
  function animateTo(
    getFrame: (view: CameraView) => CanvasRect,
    durationMs: number = MOTION_MS.regular,
  ): void {
    const { view } = store.getState();
    if (!view || isMotionReduced) return moveTo(getFrame);
    const { frame: start, layout } = view;
    const nextFrame = getFrame({ layout, frame: animation?.target ?? start });
    const target = clampToContentArea(nextFrame, layout);
    const startTime = performance.now();

    function advanceAnimation(): void {
      const time = Math.min((performance.now() - startTime) / durationMs, 1);
      animation = time < 1 ? { target, requestId: requestAnimationFrame(advanceAnimation) } : null;
      const frame = interpolateFrame(start, target, 1 - (1 - time) ** EASING_POWER);
      store.setState({ view: { layout, frame } });
    }
    stopAnimation();
    if (!shallow(start, target)) advanceAnimation();
  }

  function setLayout(screenId: string, layout: CanvasLayout): void {
    const { view } = store.getState();
    const isSameScreen = view && screenId === currentScreenId;
    const frame = isSameScreen ? adaptFrame(view.frame, view.layout, layout) : fitFrame(layout);
    currentScreenId = screenId;
    stopAnimation();
    store.setState({ view: { layout, frame } });
    // Eases the image back into the content area, as when a sheet closes.
    animateTo(() => frame);
  }

  return {
    store,
    setLayout,
    moveTo,
    stopAnimation,
    panBy: (deltaLeft, deltaTop) => animateTo(({ frame }) => panFrame(frame, deltaLeft, deltaTop)),
    fling(velocityX, velocityY) {
      if (isMotionReduced) return;
      const seconds = FLING_MS / 1000 / EASING_POWER;
      animateTo(({ frame }) => panFrame(frame, velocityX * seconds, velocityY * seconds), FLING_MS);
    },
    zoomBy: (factor) =>
      animateTo(({ frame, layout }) =>
        zoomFrame(frame, factor, getCanvasCenter(getContentArea(layout)), layout),
      ),
    zoomToFit: () => animateTo(({ layout }) => fitFrame(layout)),
    revealRect: (rect) => animateTo(({ frame, layout }) => revealRect(frame, rect, layout)),
  };
}
