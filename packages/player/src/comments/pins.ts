import { getPinShape } from "@taptrail/core/comments/pin-shape";
import { projectPin } from "@taptrail/core/comments/play-pins";
import type { Point } from "@taptrail/core/geometry/rect";
import type { PlayEngine, ScreenPoint } from "@taptrail/core/play/engine";
import { createElement } from "../ui/dom";

export interface Pin extends ScreenPoint {
  id: string;
  /** Null for the spot of a comment that is being written. */
  number: number | null;
  isResolved: boolean;
}

interface PinLayer {
  element: HTMLElement;
  render(pins: Pin[], selectedId: string | undefined): void;
  findElement(id: string): HTMLElement | undefined;
}

export function createPinHead({
  number,
  isResolved,
}: Pick<Pin, "number" | "isResolved">): HTMLElement {
  const className = isResolved ? "pin-head resolved" : "pin-head";
  return createElement("span", { class: className }, String(number ?? "+"));
}

export function positionPin(element: HTMLElement, point: Point, areaWidth: number): void {
  const { left, top, cornerRadii } = getPinShape(point, areaWidth);
  const radii = Object.entries(cornerRadii).map(([name, radius]) => [name, `${radius}px`]);
  Object.assign(element.style, Object.fromEntries(radii), { translate: `${left}px ${top}px` });
}

/** The pins that are in view, above the stage. */
export function createPinLayer(engine: PlayEngine, onPress: (id: string) => void): PinLayer {
  const element = createElement("div", { class: "pin-layer" });
  let elementsById = new Map<string, HTMLElement>();

  function mountPin(pin: Pin): HTMLElement {
    const label = pin.number === null ? "Your new comment" : `Comment ${pin.number}`;
    const button = createElement(
      "button",
      { class: "pin", "aria-label": label },
      createPinHead(pin),
    );
    button.disabled = pin.number === null;
    button.addEventListener("click", () => onPress(pin.id));
    return element.appendChild(button);
  }

  return {
    element,
    findElement: (id) => elementsById.get(id),
    render(pins, selectedId) {
      const screens = engine.listPlacedScreens();
      const areaWidth = screens.at(-1)?.layout.width ?? 0;
      const previousElements = elementsById;
      elementsById = new Map();
      for (const pin of pins) {
        const point = projectPin(screens, pin);
        if (!point) continue;
        const button = previousElements.get(pin.id) ?? mountPin(pin);
        positionPin(button, point, areaWidth);
        button.setAttribute("aria-expanded", String(pin.id === selectedId));
        button.firstElementChild?.classList.toggle("resolved", pin.isResolved);
        elementsById.set(pin.id, button);
      }
      for (const [id, button] of previousElements) if (!elementsById.has(id)) button.remove();
    },
  };
}
