import {
  findClearPosition,
  snapControl,
  type ControlArea,
  type ControlPosition,
} from "@taptrail/core/recording/control-position";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { getTaskButtonLabel } from "@taptrail/core/recording/tester-text";
import { createButton, createElement } from "../ui/dom";
import { setText, type Section } from "./section";

const DRAG_THRESHOLD = 8;

interface FloatingControl extends Section {
  /** Call it once the control is in the document. */
  moveClearOfHotspots(): void;
}

/** The style sheet keeps the control inside the safe area. */
function measureArea(element: HTMLElement): ControlArea {
  const viewport = { width: innerWidth, height: innerHeight };
  return { viewport, controlWidth: element.offsetWidth, insets: { top: 0, bottom: 0 } };
}

function applyPosition(element: HTMLElement, { side, top }: ControlPosition): void {
  element.dataset.side = side;
  element.style.cssText = `--top:${top}px`;
}

function trackDrag(element: HTMLElement, start: PointerEvent): void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal };

  function handleMove({ clientX, clientY, pointerId }: PointerEvent): void {
    const [x, y] = [clientX - start.clientX, clientY - start.clientY];
    const isDragging = element.style.translate !== "" || Math.hypot(x, y) > DRAG_THRESHOLD;
    if (pointerId !== start.pointerId || !isDragging) return;
    // The capture also keeps the release from clicking a button.
    element.setPointerCapture(pointerId);
    element.style.translate = `${x}px ${y}px`;
  }

  function handleEnd(): void {
    const { left, top, width } = element.getBoundingClientRect();
    listeners.abort();
    applyPosition(element, snapControl(measureArea(element), left + width / 2, top));
  }

  document.addEventListener("pointermove", handleMove, options);
  document.addEventListener("pointerup", handleEnd, options);
  document.addEventListener("pointercancel", handleEnd, options);
}

/** The one control over the prototype on a phone. It can be dragged along either edge. */
export function createFloatingControl(flow: TesterFlow, onShowTask: () => void): FloatingControl {
  const taskButton = createButton({ label: "", variant: "ghost", onPress: onShowTask });
  const finishButton = createButton({
    label: "Finish",
    variant: "ghost",
    onPress: () => flow.endTask("finished"),
  });
  const attributes = {
    class: "floating-control",
    "aria-label": "Test controls",
    "aria-live": "polite",
  };
  const element = createElement("section", attributes, taskButton, finishButton);
  element.addEventListener("pointerdown", (event) => trackDrag(element, event));
  return {
    element,
    moveClearOfHotspots() {
      const { getPrototype, getCurrentScreen } = flow.getEngine();
      applyPosition(
        element,
        findClearPosition(measureArea(element), getPrototype(), getCurrentScreen()),
      );
    },
    render(state) {
      setText(taskButton, getTaskButtonLabel(state));
      taskButton.classList.toggle("recording", state.voice === "recording");
      element.classList.toggle("goal-reached", state.hasReachedGoal);
    },
  };
}
