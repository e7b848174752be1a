import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { Modal } from "react-native";
import { useTapShield } from "../use-tap-shield";
import type { LayerProps } from "./layer-props";

/** Modal's own focus handling goes wrong in two ways when a field inside it has `autoFocus`. */
function useAutoFocusRepair(): void {
  const [opener] = useState(document.activeElement);
  const autoFocusedRef = useRef<Element | null>(null);
  useLayoutEffect(() => {
    if (document.activeElement !== opener) autoFocusedRef.current = document.activeElement;
  }, [opener]);
  useEffect(() => {
    // A menu that closes as this layer opens has just moved focus back to its own trigger.
    if (autoFocusedRef.current instanceof HTMLElement) autoFocusedRef.current.focus();
    return () => {
      // Modal took the field for its opener, so it restores nothing.
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);
}

/** react-native-web's Modal traps focus, restores it on close and handles Escape. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useAutoFocusRepair();
  useTapShield(label);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
