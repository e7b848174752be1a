import type { ReactNode } from "react";
import { TopLayer } from "./top-layer";

export function FloatingLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <TopLayer>
      <div
        aria-hidden
        style={{ position: "fixed", inset: 0, zIndex: 10_001, pointerEvents: "none" }}
      >
        {children}
      </div>
    </TopLayer>
  );
}
