import { bindFocus } from "@taptrail/core/play/browser/focus";
import { bindPointer, isKeyboardClick } from "@taptrail/core/play/browser/pointer";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { useEffect, useRef, type RefAttributes } from "react";
import type { View, ViewProps } from "react-native";

export function useGestures(
  engine: PlayEngine,
  onExit?: () => void,
): ViewProps & RefAttributes<View> {
  const surfaceRef = useRef<View>(null);
  useEffect(() => {
    const surface = surfaceRef.current;
    if (!(surface instanceof HTMLElement)) return;
    const unbindPointer = bindPointer(surface, engine, onExit);
    const unbindFocus = bindFocus(surface, engine);
    return () => {
      unbindPointer();
      unbindFocus();
    };
  }, [engine, onExit]);
  return { ref: surfaceRef };
}

export function getActivationProps(
  onActivate: () => void,
): ViewProps & { onClick(event: MouseEvent): void } {
  return {
    tabIndex: 0,
    onClick(event) {
      if (isKeyboardClick(event)) onActivate();
    },
  };
}
