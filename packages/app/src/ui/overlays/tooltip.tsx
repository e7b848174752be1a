import type { ReactNode } from "react";

/** A touch screen has no hover, so on a phone this renders only its child. */
export function Tooltip({ children }: { text: string; children: ReactNode }): ReactNode {
  return children;
}
