import type { ReactNode } from "react";
import { createPortal } from "react-dom";

/** Renders beside the modals in `document.body`, so that its children can stack above them. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(children, document.body);
}
