import type { SwipeTrigger } from "@taptrail/protocol/interactions";
import { MARK_COLORS } from "../../brand/mark-colors";
import type { ExtensibleEngine } from "../engine";

const ACTIVE_SCREEN_SELECTOR = ':scope > :not([inert], [aria-hidden="true"]) [role="group"]';
/** Elements that have their own use for the arrow keys. */
const KEY_CONSUMER_SELECTOR =
  'input, textarea, select, nav, aside, dialog, [role="dialog"], [role="menu"], [role="tablist"]';
const SCROLL_KEYS = ["ArrowUp", "ArrowDown", "PageUp", "PageDown", "Home", "End"];
/** An arrow points at the screen that comes into view. */
const SWIPE_KEYS: Record<string, SwipeTrigger> = {
  ArrowRight: "swipe-left",
  ArrowLeft: "swipe-right",
};

/**
 * Lets the arrow keys scroll and swipe, and moves a keyboard user's focus onto each new screen.
 * Returns a function that stops.
 */
export function bindKeyboard(surface: HTMLElement, engine: ExtensibleEngine): () => void {
  const listeners = new AbortController();
  let hasKeyboardFocus = false;
  let focusedLayerKey = engine.getScene().activeLayerKey;

  function trackFocus(): void {
    hasKeyboardFocus = surface.querySelector(":focus-visible:not(input)") !== null;
    // The surface would clip a focused screen's own ring, so the device frame carries it.
    const outline = hasKeyboardFocus ? `2px solid ${MARK_COLORS.hotspot}` : null;
    surface.parentElement?.style.setProperty("outline", outline);
  }

  function focusActiveScreen(): void {
    const screen = surface.querySelector<HTMLElement>(ACTIVE_SCREEN_SELECTOR);
    if (!screen?.contains(document.activeElement)) screen?.focus({ preventScroll: true });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const isCovered = surface.offsetWidth === 0;
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
    if (engine.isPassive || isCovered || hasModifier) return;
    if (document.activeElement?.closest(KEY_CONSUMER_SELECTOR)) return;
    // The browser scrolls the element that has the focus once this handler returns.
    if (SCROLL_KEYS.includes(event.key)) focusActiveScreen();
    const direction = SWIPE_KEYS[event.key];
    if (direction && engine.handleSwipeKey?.(direction)) event.preventDefault();
  }

  document.addEventListener("focusin", trackFocus, { signal: listeners.signal });
  document.addEventListener("keydown", handleKeyDown, { signal: listeners.signal });
  const unsubscribe = engine.subscribe(({ type }) => {
    const { activeLayerKey } = engine.getScene();
    if (type !== "navigate" || activeLayerKey === focusedLayerKey) return;
    focusedLayerKey = activeLayerKey;
    // By the next frame the surface has drawn the screen.
    if (hasKeyboardFocus) requestAnimationFrame(focusActiveScreen);
  });
  return () => {
    listeners.abort();
    unsubscribe();
  };
}
