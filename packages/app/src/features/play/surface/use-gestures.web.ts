import { bindKeyboard } from "@taptrail/core/play/browser/keyboard";
import { bindPointer, isKeyboardClick } from "@taptrail/core/play/browser/pointer";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { useEffect, useRef, type RefAttributes } from "react";
import type { View, ViewProps } from "react-native";

/** A long press exits under a finger, whose release would otherwise click the page beneath. */
function preventReleaseClick(surface: HTMLElement): void {
  surface.addEventListener("touchend", (event) => event.preventDefault(), { once: true });
}

export function useGestures(
  engine: PlayEngine,
  onExit?: () => void,
): ViewProps & RefAttributes<View> {
  const surfaceRef = useRef<View>(null);
  useEffect(() => {
    const surface = surfaceRef.current;
    if (!(surface instanceof HTMLElement)) return;
    const handleExit = (): void => {
      preventReleaseClick(surface);
      onExit?.();
    };
    const unbindPointer = bindPointer(surface, engine, onExit && handleExit);
    const unbindKeyboard = bindKeyboard(surface, engine);
    return () => {
      unbindPointer();
      unbindKeyboard();
    };
  }, [engine, onExit]);
  return { ref: surfaceRef };
}

export function getActivationProps(
  onActivate: () => void,
): ViewProps & { onClick(event: MouseEvent): void; onKeyDown(event: KeyboardEvent): void } {
  return {
    tabIndex: 0,
    // A switch is not a button element, so the browser turns no key into a click on it.
    onKeyDown(event) {
      if (event.target instanceof HTMLButtonElement || (event.key !== " " && event.key !== "Enter"))
        return;
      event.preventDefault();
      onActivate();
    },
    onClick(event) {
      if (isKeyboardClick(event)) onActivate();
    },
  };
}
