import {
  panFrame,
  zoomFrame,
  type CameraLimits,
  type CameraView,
} from "@taptrail/core/camera/frame";
import {
  getCanvasCenter,
  type CanvasPoint,
  type CanvasRect,
} from "@taptrail/core/geometry/canvas-space";
import { useMemo, useState } from "react";
import { useReducedMotion, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import { MOTION_MS } from "../theme/tokens";
import { createCameraMotion, type CameraMotion, type CameraState } from "./camera-motion";
import { useRenderedView, type ViewStore } from "./use-rendered-view";

/** A worklet. It receives the view at which any running animation ends, so commands add up. */
type GetFrame<Layout> = (view: CameraView<Layout>) => CanvasRect;

export interface Camera<Layout> {
  /** Changes on every frame of a gesture or an animation. Read it in worklets. */
  frame: SharedValue<CanvasRect>;
  layout: SharedValue<Layout>;
  /** The view for React, which a gesture leaves alone. */
  store: ViewStore<Layout>;
  motion: CameraMotion<Layout>;
  getLimits(layout: Layout): CameraLimits;
  /** Goes to the frame that `getFrame` returns, and eases into the limits of `layout`. */
  setLayout(layout: Layout, getFrame: GetFrame<Layout>, options?: { isAnimated: boolean }): void;
  animateTo(getFrame: GetFrame<Layout>): void;
  panBy(offset: CanvasPoint): void;
  zoomBy(factor: number): void;
}

function createCamera<Layout>(
  state: CameraState<Layout>,
  store: ViewStore<Layout>,
  getLimits: (layout: Layout) => CameraLimits,
  isMotionReduced: boolean,
): Camera<Layout> {
  const { frame, targetFrame, layout } = state;
  const motion = createCameraMotion(state, getLimits, isMotionReduced);

  function setLayout(
    nextLayout: Layout,
    getFrame: GetFrame<Layout>,
    { isAnimated } = { isAnimated: false },
  ): void {
    scheduleOnUI(() => {
      const nextFrame = getFrame({ frame: targetFrame.get(), layout: layout.get() });
      layout.set(nextLayout);
      if (!isAnimated) {
        frame.set(nextFrame);
        targetFrame.set(nextFrame);
      }
      motion.animateTo(nextFrame, MOTION_MS.regular);
    });
  }

  function animateTo(getFrame: GetFrame<Layout>): void {
    scheduleOnUI(() => {
      const nextFrame = getFrame({ frame: targetFrame.get(), layout: layout.get() });
      motion.animateTo(nextFrame, MOTION_MS.regular);
    });
  }

  function panBy({ left, top }: CanvasPoint): void {
    animateTo((view) => {
      "worklet";
      return panFrame(view.frame, left, top);
    });
  }

  function zoomBy(factor: number): void {
    animateTo((view) => {
      "worklet";
      const limits = getLimits(view.layout);
      return zoomFrame(view.frame, factor, getCanvasCenter(limits.area), limits);
    });
  }

  return { frame, layout, store, motion, getLimits, setLayout, animateTo, panBy, zoomBy };
}

/** Pan, pinch and fling in shared values on the UI thread. `getLimits` is a worklet. */
export function useCamera<Layout>(
  getLimits: (layout: Layout) => CameraLimits,
  initialView: CameraView<Layout>,
): Camera<Layout> {
  const isMotionReduced = useReducedMotion();
  const frame = useSharedValue(initialView.frame);
  const targetFrame = useSharedValue(initialView.frame);
  const layout = useSharedValue(initialView.layout);
  const isPointerDown = useSharedValue(false);
  const [state] = useState({ frame, targetFrame, layout, isPointerDown });
  const store = useRenderedView(state, getLimits, initialView);
  return useMemo(
    () => createCamera(state, store, getLimits, isMotionReduced),
    [state, store, getLimits, isMotionReduced],
  );
}
