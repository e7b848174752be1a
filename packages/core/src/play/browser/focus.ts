import { MARK_COLORS } from "../../brand/mark-colors";
import type { PlayEngine } from "../engine";

const ACTIVE_SCREEN_SELECTOR = ':scope > :not([inert], [aria-hidden="true"]) [role="group"]';

/** Moves a keyboard user's focus onto each new screen. Returns a function that stops. */
export function bindFocus(surface: HTMLElement, engine: PlayEngine): () => void {
  let hasKeyboardFocus = false;

  function trackFocus(): void {
    hasKeyboardFocus = surface.querySelector(":focus-visible") !== null;
    // The surface would clip a focused screen's own ring, so the device frame carries it.
    const outline = hasKeyboardFocus ? `2px solid ${MARK_COLORS.hotspot}` : null;
    surface.parentElement?.style.setProperty("outline", outline);
  }

  function focusActiveScreen(): void {
    surface.querySelector<HTMLElement>(ACTIVE_SCREEN_SELECTOR)?.focus({ preventScroll: true });
  }

  document.addEventListener("focusin", trackFocus);
  const unsubscribe = engine.subscribe(({ type }) => {
    // By the next frame the surface has drawn the screen.
    if (type === "navigate" && hasKeyboardFocus) requestAnimationFrame(focusActiveScreen);
  });
  return () => {
    document.removeEventListener("focusin", trackFocus);
    unsubscribe();
  };
}
