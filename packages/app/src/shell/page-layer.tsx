import type { ReactNode } from "react";
import { PlainView } from "@/ui/plain-view";

export interface PageLayerProps {
  isCovered: boolean;
  children: ReactNode;
}

export const PAGE_PRESENTATION = "card";

/** The native stack hides covered pages itself, but one that is sliding away still gets touches. */
export function PageLayer({ isCovered, children }: PageLayerProps): ReactNode {
  return (
    <PlainView
      pointerEvents={isCovered ? "none" : "auto"}
      onStartShouldSetResponderCapture={() => isCovered}
      collapsable={false}
      style={{ flex: 1 }}
    >
      {children}
    </PlainView>
  );
}
