import {
  getVisibleRect,
  isMounted,
  isSameFrame,
  type CameraLimits,
  type CameraView,
} from "@taptrail/core/camera/frame";
import { useCallback, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore, type StoreApi } from "zustand";
import type { CameraState } from "./camera-motion";

/** The camera is at rest once no pointer is down and it has not moved for this long. */
const REST_DELAY_MS = 100;
/** A fling or a wheel renders once it has used up this much of the overscan. */
const PREFETCH_FRACTION = 0.5;

export type ViewStore<Layout> = StoreApi<{ view: CameraView<Layout> }>;

/**
 * The view that React renders. It catches up with the camera when that comes to rest, when its
 * layout changes, and when it would otherwise show content that is not mounted.
 */
export function useRenderedView<Layout>(
  { frame, layout, isPointerDown }: CameraState<Layout>,
  getLimits: (layout: Layout) => CameraLimits,
  initialView: CameraView<Layout>,
): ViewStore<Layout> {
  const [store] = useState(() => createStore(() => ({ view: initialView })));
  const storeView = useCallback((view: CameraView<Layout>) => store.setState({ view }), [store]);
  const renderedFrame = useSharedValue(initialView.frame);
  const restTimer = useSharedValue<ReturnType<typeof setTimeout> | null>(null);

  useAnimatedReaction(
    () => ({ view: { frame: frame.get(), layout: layout.get() }, isHeld: isPointerDown.get() }),
    ({ view, isHeld }, previous) => {
      const renderView = (): void => {
        renderedFrame.set(view.frame);
        scheduleOnRN(storeView, view);
      };
      const timer = restTimer.get();
      if (timer !== null) clearTimeout(timer);
      restTimer.set(null);

      const { canvas } = getLimits(view.layout);
      const requiredRect = getVisibleRect(view.frame, canvas, isHeld ? 0 : PREFETCH_FRACTION);
      const hasNewLayout = view.layout !== previous?.view.layout;
      if (hasNewLayout || !isMounted(requiredRect, renderedFrame.get(), canvas)) renderView();
      else if (!isHeld && !isSameFrame(view.frame, renderedFrame.get()))
        restTimer.set(setTimeout(renderView, REST_DELAY_MS));
    },
  );
  return store;
}
