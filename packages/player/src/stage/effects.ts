import type { Point } from "@taptrail/core/geometry/rect";
import type { ScreenLayout } from "@taptrail/core/play/layout";
import { isScreenSwipe, type PrototypeHotspot } from "@taptrail/core/play/prototype";
import { getGlowShadow, REVEAL, type Edge } from "@taptrail/core/play/reveal";
import { createElement } from "../ui/dom";

const FLASH_KEYFRAMES = { opacity: [0, 1, 1, 0], offset: [0, REVEAL.holdStart, REVEAL.holdEnd, 1] };
const MARK_STYLE = { background: REVEAL.fillColor, boxShadow: REVEAL.outline };

function playEffect(
  parent: HTMLElement,
  name: string,
  style: Partial<CSSStyleDeclaration>,
  keyframes: PropertyIndexedKeyframes,
): HTMLElement {
  parent.querySelector(`:scope > [data-testid="${name}"]`)?.remove();
  const element = parent.appendChild(
    createElement("div", { class: "effect", "data-testid": name }),
  );
  Object.assign(element.style, style);
  element.animate(keyframes, REVEAL.durationMs).addEventListener("finish", () => element.remove());
  return element;
}

/** Returns the element that flashes. */
export function flashHotspot(element: HTMLElement, hotspot: PrototypeHotspot): HTMLElement {
  const style = {
    ...(!isScreenSwipe(hotspot) && MARK_STYLE),
    inset: "0",
    borderRadius: `${REVEAL.markRadius}px`,
  };
  return playEffect(element, "hotspot-flash", style, FLASH_KEYFRAMES);
}

export function flashEdge(frame: HTMLElement, layout: ScreenLayout, edge: Edge): void {
  const inset = `${layout.headerHeight}px 0 ${layout.footerHeight}px`;
  const style = { inset, boxShadow: getGlowShadow(edge) };
  playEffect(frame, `${edge}-glow`, style, FLASH_KEYFRAMES);
}

export function showRipple(stage: HTMLElement, { x, y }: Point): void {
  const size = `${REVEAL.rippleSize}px`;
  const position = { left: `${x}px`, top: `${y}px`, translate: "-50% -50%" };
  const style = { ...MARK_STYLE, ...position, width: size, height: size, borderRadius: "50%" };
  playEffect(stage, "tap-ripple", style, {
    scale: [REVEAL.rippleStartScale, 1],
    opacity: [1, 1, 0],
    easing: "ease-out",
  });
}
