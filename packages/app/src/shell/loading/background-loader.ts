import type { ReactNode } from "react";

/** A phone has all code in its bundle. */
export function BackgroundLoader(): ReactNode {
  return null;
}
