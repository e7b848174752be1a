import type { Point } from "../../geometry/rect";
import type { ExtensibleEngine } from "../engine";
import { createGestureRecognizer } from "../gestures";

/** Keeps double-tap zoom, text selection and Safari's long-press callout off the prototype. */
const SURFACE_STYLE = {
  touchAction: "manipulation",
  userSelect: "none",
  webkitUserSelect: "none",
  webkitTouchCallout: "none",
};

/** A click from a keyboard or a screen reader has no click count. */
export function isKeyboardClick(event: { detail: number }): boolean {
  return event.detail === 0;
}

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement;
}

/** Feeds the pointer events on `surface` to `engine`. Returns a function that stops. */
export function bindPointer(
  surface: HTMLElement,
  engine: ExtensibleEngine,
  onExit?: () => void,
): () => void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal };
  let tapPoint: Point | null = null;
  let isMouse = false;
  /** A press in a focused text field selects text or opens its menu. */
  let isInTextField = false;
  const recognizer = createGestureRecognizer({
    onExit,
    onTap: (point) => (tapPoint = point),
    onSwipe: (start, offset) => (isInTextField ? undefined : engine.beginSwipe?.(start, offset)),
    // The browser itself scrolls for a finger.
    onDrag: (distance) => isMouse && !isInTextField && engine.handleDrag(distance),
  });

  function getPoint({ clientX, clientY }: PointerEvent): Point {
    const { left, top } = surface.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function handlePress(event: PointerEvent): void {
    tapPoint = null;
    isMouse = event.pointerType === "mouse";
    isInTextField = isTextField(event.target) && event.target === document.activeElement;
    if (event.isPrimary) recognizer.cancel();
    if (event.button === 0)
      recognizer.press(event.pointerId, getPoint(event), !isMouse && !isInTextField);
  }

  function handleHover(event: PointerEvent): void {
    const isHovering = event.pointerType === "mouse" && event.type === "pointermove";
    engine.handleHover?.(isHovering ? getPoint(event) : null);
  }

  // Unless it is prevented, the browser scrolls instead and cancels the pointer.
  function handleTouchMove(event: TouchEvent): void {
    if (recognizer.isSwiping() && event.cancelable) event.preventDefault();
  }

  // A tap waits for its click, which the browser withholds from a touch that only stops a scroll.
  function handleClick(event: MouseEvent): void {
    if (tapPoint && !isKeyboardClick(event)) engine.handleTap(tapPoint);
    tapPoint = null;
  }

  Object.assign(surface.style, SURFACE_STYLE);
  surface.addEventListener("pointerdown", handlePress, options);
  surface.addEventListener("click", handleClick, options);
  surface.addEventListener(
    "contextmenu",
    (event) => isTextField(event.target) || event.preventDefault(),
    options,
  );
  surface.addEventListener("touchmove", handleTouchMove, { ...options, passive: false });
  surface.addEventListener("pointermove", handleHover, options);
  surface.addEventListener("pointerleave", handleHover, options);
  // A drag goes on, and can end, outside the surface.
  document.addEventListener(
    "pointermove",
    (event) => recognizer.move(event.pointerId, getPoint(event)),
    options,
  );
  document.addEventListener("pointerup", (event) => recognizer.release(event.pointerId), options);
  document.addEventListener("pointercancel", recognizer.cancel, options);

  return () => {
    listeners.abort();
    recognizer.cancel();
  };
}
