import { useLayoutEffect } from "react";
import { shieldLastPress } from "./tap-shield";

/** Ignores the second tap of a double tap whose first mounted, unmounted or changed `viewKey`. */
export function useTapShield(viewKey: string | undefined): void {
  useLayoutEffect(() => {
    shieldLastPress();
    return shieldLastPress;
  }, [viewKey]);
}
