import type { ReactNode } from "react";
import { Modal } from "react-native";
import type { LayerProps } from "./layer-props";

/** react-native-web's Modal traps focus, restores it on close and handles Escape. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
