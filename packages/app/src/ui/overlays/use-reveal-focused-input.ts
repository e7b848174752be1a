import type { BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useCallback, useRef, type RefAttributes, type RefObject } from "react";
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollViewProps,
  type View,
} from "react-native";

/** Leaves room for the field's error or hint. */
const BOTTOM_MARGIN = 64;

type ScrollProps = Pick<ScrollViewProps, "onLayout" | "onScroll"> &
  RefAttributes<BottomSheetScrollViewMethods>;

/**
 * Returns props that scroll to the focused input when the keyboard shortens a sheet. Android and
 * browsers do so themselves. `contentRef` is the scroll view's only child.
 */
export function useRevealFocusedInput(contentRef: RefObject<View | null>): ScrollProps {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const offsetRef = useRef(0);

  const trackOffset = useCallback(({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  }, []);

  function revealInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top + height + BOTTOM_MARGIN - layout.height, top);
      if (offsetRef.current < minOffset)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  if (Platform.OS !== "ios") return {};
  return { ref: scrollViewRef, onScroll: trackOffset, onLayout: revealInput };
}
