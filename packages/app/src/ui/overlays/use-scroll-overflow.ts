import { useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent } from "react-native";
import { createStore, useStore } from "zustand";

/** Absorbs the rounding of fractional sizes. */
const TOLERANCE = 2;

export interface ScrollOverflow {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
  getMetrics(): { offset: number; viewportHeight: number };
  scrollProps: {
    onScroll(event: { nativeEvent: NativeScrollEvent }): void;
    onLayout(event: LayoutChangeEvent): void;
    onContentSizeChange(width: number, height: number): void;
  };
}

/** Tracks at which ends a vertical scroll view hides content. Spread `scrollProps` onto it. */
export function useScrollOverflow(): ScrollOverflow {
  const [store] = useState(() =>
    createStore(() => ({ offset: 0, viewportHeight: Infinity, contentHeight: 0 })),
  );
  const [scrollProps] = useState<ScrollOverflow["scrollProps"]>({
    onScroll: ({ nativeEvent }) => store.setState({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => store.setState({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => store.setState({ contentHeight }),
  });
  return {
    hasContentAbove: useStore(store, ({ offset }) => offset > TOLERANCE),
    hasContentBelow: useStore(
      store,
      ({ offset, viewportHeight, contentHeight }) =>
        contentHeight - viewportHeight - offset > TOLERANCE,
    ),
    getMetrics: store.getState,
    scrollProps,
  };
}
