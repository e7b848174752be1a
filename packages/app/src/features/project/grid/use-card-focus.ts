import { useEffect, useRef, type RefObject } from "react";
import type { View } from "react-native";
import { isFocusVisible } from "@/platform/focus-visible";
import { useGridState, useGridStore, type GridStore } from "../grid-store";

interface CardFocusProps {
  ref: RefObject<View | null>;
  onFocus(): void;
  onBlur(): void;
}

function releaseFocus(store: GridStore, screenId: string): void {
  if (store.getState().focusedId === screenId) store.setState({ focusedId: null });
}

/** Props that report a card's keyboard focus to the store, and take it when the store requests so. */
export function useCardFocus(screenId: string): CardFocusProps {
  const store = useGridStore();
  const ref = useRef<View>(null);
  const isRequested = useGridState((state) => state.focusRequestId === screenId);

  useEffect(() => {
    if (!isRequested) return;
    ref.current?.focus();
    store.setState({ focusRequestId: null });
  }, [isRequested, store]);

  // A focused element that is unmounted sends no blur event.
  useEffect(() => () => releaseFocus(store, screenId), [store, screenId]);

  return {
    ref,
    onFocus: () => store.setState({ focusedId: isFocusVisible() ? screenId : null }),
    onBlur: () => releaseFocus(store, screenId),
  };
}
