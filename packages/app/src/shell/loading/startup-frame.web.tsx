import type { ReactNode } from "react";
import { STARTUP_FRAME_ELEMENT } from "./startup.web";

function appendFrame(container: HTMLElement | null): void {
  if (STARTUP_FRAME_ELEMENT) container?.append(STARTUP_FRAME_ELEMENT);
}

/** Keeps the frame of index.html on screen while the account opens. */
export function StartupFrame(): ReactNode {
  return <div ref={appendFrame} />;
}
