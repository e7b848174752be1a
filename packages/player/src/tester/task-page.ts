import { bindHistory } from "@taptrail/core/play/browser/history";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { isVoiceOn } from "@taptrail/core/recording/tester-state";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import { describeTaskStatus } from "@taptrail/core/recording/tester-text";
import { ChevronDown, RotateCcw } from "lucide";
import { createDevice } from "../stage/device";
import type { GetImageUrl } from "../stage/picture";
import { mountStage } from "../stage/stage";
import { createBrand, createButton, createElement, createIcon } from "../ui/dom";
import "./task-page.css";

/** A part of the page, with the function that redraws it from the flow's state. */
interface Section {
  element: HTMLElement;
  render(): void;
}

/** Rewriting the same text would make a screen reader announce it again. */
function setText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

function createTaskPanel(flow: TesterFlow, task: string): Section {
  const status = createElement("h1", { "aria-live": "polite" });
  const text = createElement("span", { dir: "auto" }, task);
  const toggle = createElement("button", { type: "button" }, text, createIcon(ChevronDown));
  const element = createElement("header", { class: "task-panel" }, createBrand(), status, toggle);
  toggle.addEventListener("click", () =>
    toggle.setAttribute("aria-expanded", String(element.classList.toggle("expanded"))),
  );
  new ResizeObserver(() => {
    toggle.disabled = !element.matches(".expanded") && text.scrollHeight <= text.clientHeight;
  }).observe(text);
  return {
    element,
    render() {
      setText(status, describeTaskStatus(flow.getState()));
      element.classList.toggle("goal-reached", flow.getState().hasReachedGoal);
    },
  };
}

function createVoiceButton(flow: TesterFlow): HTMLElement {
  const bars = Array.from({ length: 5 }, () => createElement("i"));
  const button = createElement(
    "button",
    { type: "button", class: "button secondary voice", "aria-label": "Stop recording" },
    createElement("span", { class: "level-meter" }, ...bars),
    createElement("span", { class: "wide-label" }, "Stop recording"),
  );
  button.addEventListener("click", flow.stopVoice);
  return button;
}

function createControls(flow: TesterFlow): Section {
  const voiceButton = createVoiceButton(flow);
  const restartButton = createButton({ label: "", icon: RotateCcw, onPress: flow.engine.restart });
  restartButton.setAttribute("aria-label", "Restart");
  restartButton.append(createElement("span", { class: "wide-label" }, "Restart"));
  const stuckButton = createButton({
    label: "",
    onPress: () => flow.setStuck(!flow.getState().isStuck),
  });
  const endButton = createButton({
    label: "",
    onPress: () => flow.endTask(flow.getState().isStuck ? "gave-up" : "finished"),
  });
  const buttons = [voiceButton, restartButton, stuckButton, endButton];
  return {
    element: createElement("footer", { class: "task-controls" }, ...buttons),
    render() {
      const { voice, level, isStuck, hasReachedGoal } = flow.getState();
      voiceButton.hidden = !isVoiceOn(flow.getState());
      voiceButton.classList.toggle("paused", voice !== "recording");
      voiceButton.style.setProperty("--level", String(level / 100));
      stuckButton.hidden = hasReachedGoal;
      setText(stuckButton, isStuck ? "Keep trying" : "I'm stuck");
      setText(endButton, isStuck ? "Give up" : "Finish");
      endButton.className = `button ${hasReachedGoal || isStuck ? "primary" : "secondary"}`;
    },
  };
}

/** Replaces the page with the prototype between the task and its controls. Returns the cleanup. */
export function showTaskPage(
  flow: TesterFlow,
  test: TesterTest,
  getImageUrl: GetImageUrl,
): () => void {
  const device = createDevice(test.prototype.viewport);
  const [panel, controls] = [createTaskPanel(flow, test.task), createControls(flow)];
  const render = (): void => [panel, controls].forEach((section) => section.render());
  render();
  document.body.replaceChildren(
    createElement("div", { class: "task-page" }, panel.element, device.element, controls.element),
  );
  const stage = mountStage(device.screen, flow.engine, getImageUrl);
  const historyBinding = bindHistory(flow.engine);
  const unsubscribe = flow.subscribe(render);
  const observer = new ResizeObserver(() =>
    flow.setViewport(device.screen.getBoundingClientRect()),
  );
  observer.observe(device.screen);
  return () => {
    observer.disconnect();
    unsubscribe();
    historyBinding.unbind();
    stage.destroy();
  };
}
