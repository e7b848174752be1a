import type { ViewportKind } from "@taptrail/protocol/viewports";
import type { Viewport } from "./viewport";

/** The corner radius of a framed screen, in points. */
export const SCREEN_RADII: Record<ViewportKind, number> = { phone: 32, tablet: 16, desktop: 6 };

/** The custom properties from which the player's style sheet sizes its device frame. */
export function getDeviceStyle({ kind, width, height }: Viewport): string {
  return `--width:${width}px;--ratio:${width / height};--radius:${SCREEN_RADII[kind]}px`;
}
