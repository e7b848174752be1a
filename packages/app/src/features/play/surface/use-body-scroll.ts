import type { VerticalRange } from "@taptrail/core/images/renditions";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getScrollOffset, type ScreenLayout } from "@taptrail/core/play/layout";
import type { ScreenLayer } from "@taptrail/core/play/scene";
import { useLayoutEffect, useRef, useState, type RefAttributes } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";
import { usePlayEvent } from "../use-play-event";

/** The visible range moves in steps of this many points, so that scrolling seldom renders. */
const RANGE_STEP = 200;

interface BodyScroll {
  scrollViewProps: ScrollViewProps & RefAttributes<ScrollView>;
  visibleRange: VerticalRange;
  /** The current scroll offset, in points. */
  getOffset(): number;
}

/** Keeps a layer's scroll view and the engine at the same offset. */
export function useBodyScroll(
  engine: PlayEngine,
  layer: ScreenLayer,
  layout: ScreenLayout,
): BodyScroll {
  const { width, imageHeight, frameHeight } = layout;
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialOffset] = useState(() => ({
    x: 0,
    y: getScrollOffset(layout, layer.initialScrollY),
  }));
  const [stepIndex, setStepIndex] = useState(Math.floor(initialOffset.y / RANGE_STEP));
  const offsetPerWidth = useRef(initialOffset.y / width);

  // Runs on mount, since browsers ignore `contentOffset`, and again when the picture is rescaled.
  useLayoutEffect(() => {
    const y = offsetPerWidth.current * width;
    if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [width]);

  usePlayEvent(engine, (event) => {
    if (event.type !== "scroll-request" || event.layerKey !== layer.key) return;
    const y = getScrollOffset(layout, event.scrollY);
    scrollViewRef.current?.scrollTo({ y, animated: event.isAnimated });
  });

  return {
    getOffset: () => offsetPerWidth.current * width,
    visibleRange: {
      y: (stepIndex * RANGE_STEP) / imageHeight,
      h: (frameHeight + RANGE_STEP) / imageHeight,
    },
    scrollViewProps: {
      ref: scrollViewRef,
      contentOffset: initialOffset,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset } }) {
        offsetPerWidth.current = contentOffset.y / width;
        setStepIndex(Math.floor(contentOffset.y / RANGE_STEP));
        engine.handleScroll(layer.key, contentOffset.y / imageHeight);
      },
    },
  };
}
