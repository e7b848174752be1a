import type { ReactNode } from "react";

export interface PageLayerProps {
  isCovered: boolean;
  children: ReactNode;
}

export const PAGE_PRESENTATION = "card";

/** The native stack hides covered pages itself. */
export function PageLayer({ children }: PageLayerProps): ReactNode {
  return children;
}
