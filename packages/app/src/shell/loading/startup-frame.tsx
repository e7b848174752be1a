import type { ReactNode } from "react";

export function StartupFrame(): ReactNode {
  return null;
}
