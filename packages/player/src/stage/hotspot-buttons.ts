import { isKeyboardClick } from "@taptrail/core/play/browser/pointer";
import type { PlayEngine } from "@taptrail/core/play/engine";
import { getHotspotLabel } from "@taptrail/core/play/labels";
import type { HotspotBox } from "@taptrail/core/play/layout";
import { createElement } from "../ui/dom";
import { flashHotspot } from "./effects";

interface HotspotButtons {
  update(boxes: HotspotBox[]): void;
  flash(): void;
}

/** Buttons for keyboards and screen readers. A pointer's click goes on to the stage's hit test. */
export function createHotspotButtons(
  engine: PlayEngine,
  frame: HTMLElement,
  scrollContent: HTMLElement,
): HotspotButtons {
  const buttonsById = new Map<string, HTMLButtonElement>();

  function updateButton({ hotspot, region, rect }: HotspotBox, index: number): void {
    const button = buttonsById.get(hotspot.id) ?? createElement("button", { class: "hotspot" });
    buttonsById.set(hotspot.id, button);
    button.setAttribute("aria-label", getHotspotLabel(engine.getPrototype(), hotspot, index));
    button.style.cssText = `left:${rect.x}px;top:${rect.y}px;width:${rect.w}px;height:${rect.h}px`;
    button.onclick = (event) => {
      if (isKeyboardClick(event)) engine.handleHotspotPress(hotspot);
    };
    const parent = region === "body" ? scrollContent : frame;
    // The header's buttons precede the body in the tab order.
    const nextSibling = region === "header" ? scrollContent.parentElement : null;
    if (button.parentElement !== parent) parent.insertBefore(button, nextSibling);
  }

  return {
    update(boxes) {
      for (const [id, button] of buttonsById) {
        if (boxes.some((box) => box.hotspot.id === id)) continue;
        button.remove();
        buttonsById.delete(id);
      }
      boxes.forEach(updateButton);
    },
    flash: () => buttonsById.forEach((button) => flashHotspot(button)),
  };
}
