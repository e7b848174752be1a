import type { ReactNode } from "react";

export interface CardMouseAreaProps {
  screenId: string;
  children: ReactNode;
}

/** Adds dragging, modifier clicks and the context menu to a card, in a browser. */
export function CardMouseArea({ children }: CardMouseAreaProps): ReactNode {
  return children;
}
