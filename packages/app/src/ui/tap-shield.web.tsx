import { trackPresses } from "@taptrail/core/play/browser/tap-shield";
import { useEffect, type ReactNode } from "react";

export { shieldLastPress } from "@taptrail/core/play/browser/tap-shield";

export function TapShieldHost({ children }: { children: ReactNode }): ReactNode {
  useEffect(trackPresses, []);
  return children;
}
