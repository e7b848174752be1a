import { TextInput, type View } from "react-native";

/** Leaves room for the field's error or hint. */
const BOTTOM_MARGIN = 32;

/**
 * Calls `scrollTo` when the focused input lies below the visible part of `content`, which is a
 * scroll view's only child.
 */
export function revealFocusedInput(
  content: View,
  { offset, visibleHeight }: { offset: number; visibleHeight: number },
  scrollTo: (offset: number) => void,
): void {
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
    const minOffset = Math.min(top + height + BOTTOM_MARGIN - visibleHeight, top);
    if (offset < minOffset) scrollTo(minOffset);
  });
}
