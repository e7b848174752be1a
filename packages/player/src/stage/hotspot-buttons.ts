import { isKeyboardClick } from "@taptrail/core/play/browser/pointer";
import type { ExtensibleEngine } from "@taptrail/core/play/engine";
import { getHotspotLabel, getHotspotRole } from "@taptrail/core/play/labels";
import type { HotspotBox } from "@taptrail/core/play/layout";
import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import { createElement } from "../ui/dom";
import { formatRectStyle } from "./picture";

interface HotspotButtons {
  update(boxes: HotspotBox[]): void;
  findElement(hotspotId: string): HTMLElement | undefined;
}

/** Buttons for keyboards and screen readers. A pointer's click goes on to the stage's hit test. */
export function createHotspotButtons(
  engine: ExtensibleEngine,
  frame: HTMLElement,
  scrollContent: HTMLElement,
): HotspotButtons {
  const elementsById = new Map<string, HTMLElement>();

  function updateElement({ hotspot, region, rect }: HotspotBox, index: number): void {
    const role = getHotspotRole(hotspot);
    const element =
      elementsById.get(hotspot.id) ?? createElement(role ? "button" : "div", { class: "hotspot" });
    elementsById.set(hotspot.id, element);
    element.style.cssText = formatRectStyle(rect);
    // Swipes lie beneath the text fields, so that a click reaches those.
    element.classList.toggle("swipe", isSwipeTrigger(hotspot.trigger));
    if (role) {
      element.setAttribute("role", role);
      element.setAttribute("aria-label", getHotspotLabel(engine.getPrototype(), hotspot, index));
      element.onclick = (event) => {
        if (isKeyboardClick(event)) engine.handleHotspotPress(hotspot);
      };
    }
    const parent = region === "body" ? scrollContent : frame;
    // The header's buttons precede the body in the tab order.
    const nextSibling = region === "header" ? scrollContent.parentElement : null;
    if (element.parentElement !== parent) parent.insertBefore(element, nextSibling);
  }

  return {
    findElement: (hotspotId) => elementsById.get(hotspotId),
    update(boxes) {
      for (const [id, element] of elementsById) {
        const box = boxes.find(({ hotspot }) => hotspot.id === id);
        if (box && getHotspotRole(box.hotspot) === element.getAttribute("role")) continue;
        element.remove();
        elementsById.delete(id);
      }
      boxes.forEach(updateElement);
    },
  };
}
