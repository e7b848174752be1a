import type { Point } from "@taptrail/core/geometry/rect";
import { TAP_SLOP } from "@taptrail/core/play/hit-test";
import { isKeyboardClick } from "./hotspot-buttons";

interface PointerHandlers {
  onTap(point: Point): void;
  onDrag(distance: number): void;
}

/** The browser tells a finger's tap from its scroll. This does the same for a mouse. */
export function listenToPointer(element: HTMLElement, { onTap, onDrag }: PointerHandlers): void {
  let press: { start: Point; lastY: number; isDrag: boolean } | null = null;

  element.addEventListener("pointerdown", ({ clientX, clientY }) => {
    press = { start: { x: clientX, y: clientY }, lastY: clientY, isDrag: false };
  });
  element.addEventListener("pointermove", ({ pointerType, buttons, clientX, clientY }) => {
    if (!press || pointerType !== "mouse" || buttons !== 1) return;
    press.isDrag ||= Math.hypot(clientX - press.start.x, clientY - press.start.y) > TAP_SLOP;
    if (!press.isDrag) return;
    onDrag(clientY - press.lastY);
    press.lastY = clientY;
  });
  element.addEventListener("click", (event) => {
    // A phone moves a click onto the nearest button, so the press holds the true position.
    const { x, y } = press?.start ?? event;
    const { left, top } = element.getBoundingClientRect();
    if (!isKeyboardClick(event) && !press?.isDrag) onTap({ x: x - left, y: y - top });
    press = null;
  });
  element.addEventListener("contextmenu", (event) => event.preventDefault());
}
