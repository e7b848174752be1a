import { bindHistory } from "@taptrail/core/play/browser/history";
import { shieldLastPress } from "@taptrail/core/play/browser/tap-shield";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { TesterTest } from "@taptrail/core/recording/tester-test";
import { describeTaskStatus } from "@taptrail/core/recording/tester-text";
import { RotateCcw } from "lucide";
import { createDevice } from "../stage/device";
import type { GetImageUrl } from "../stage/picture";
import { mountStage } from "../stage/stage";
import { createBrand, createButton, createElement } from "../ui/dom";
import { createFloatingControl } from "./floating-control";
import { bindSections, setText, type Section } from "./section";
import { createVoiceButton } from "./voice-button";
import "./task-page.css";

/** The task and its buttons. With `onClose`, the last button returns to the prototype. */
function createTaskPanel(flow: TesterFlow, test: TesterTest, onClose?: () => void): Section {
  const status = createElement("h1", { "aria-live": "polite" });
  const text = createElement(
    "p",
    { dir: "auto" },
    test.steps[flow.getState().stepIndex]?.text ?? "",
  );
  const voiceButton = createVoiceButton(flow);
  const restartButton = createButton({ label: "Restart", icon: RotateCcw, onPress: restartTask });
  const stuckButton = createButton({ label: "", onPress: toggleStuck });
  const mainButton = createButton({ label: "", onPress: pressMainButton });

  function restartTask(): void {
    flow.getEngine().restart();
    onClose?.();
  }

  function toggleStuck(): void {
    flow.setStuck(!flow.getState().isStuck);
    if (!flow.getState().isStuck) onClose?.();
  }

  function pressMainButton(): void {
    if (flow.getState().isStuck) flow.endTask("gave-up");
    else if (onClose) onClose();
    else flow.endTask("finished");
  }

  mainButton.autofocus = onClose !== undefined;
  return {
    element: createElement(
      "section",
      { class: "task-panel", "aria-label": "Your task" },
      createElement("div", { class: "task-text" }, onClose ? "" : createBrand(), status, text),
      createElement(
        "div",
        { class: "task-controls" },
        voiceButton.element,
        restartButton,
        stuckButton,
        mainButton,
      ),
    ),
    render(state) {
      const { isStuck, hasReachedGoal } = state;
      const mainLabel = onClose ? "Continue" : "Finish";
      voiceButton.render(state);
      setText(status, describeTaskStatus(state, test));
      status.classList.toggle("goal-reached", hasReachedGoal);
      stuckButton.hidden = hasReachedGoal;
      setText(stuckButton, isStuck ? "Keep trying" : "I'm stuck");
      setText(mainButton, isStuck ? "Give up" : mainLabel);
      mainButton.className = `button ${onClose || hasReachedGoal || isStuck ? "primary" : "secondary"}`;
    },
  };
}

/**
 * Replaces the page with the prototype. The task is beside it in a wide window, and in a sheet behind
 * the floating control on a phone. Returns the cleanup.
 */
export function showTaskPage(
  flow: TesterFlow,
  test: TesterTest,
  getImageUrl: GetImageUrl,
): () => void {
  const engine = flow.getEngine();
  const device = createDevice(test.prototype.viewport);
  const sidePanel = createTaskPanel(flow, test);
  const sheetPanel = createTaskPanel(flow, test, closeSheet);
  const sheet = createElement("dialog", { class: "task-sheet", "aria-label": "Task" });
  const control = createFloatingControl(flow, openSheet);

  function openSheet(): void {
    engine.setPaused(true);
    sheet.append(sheetPanel.element);
    sheet.showModal();
  }

  function closeSheet(): void {
    sheet.close();
    shieldLastPress();
  }

  sheet.addEventListener("click", ({ target }) => target === sheet && closeSheet());
  sheet.addEventListener("close", () => {
    engine.setPaused(false);
    flow.setStuck(false);
  });
  const unbindSections = bindSections(flow, [sidePanel, sheetPanel, control]);
  document.body.replaceChildren(
    createElement(
      "div",
      { class: "task-page" },
      sidePanel.element,
      device.element,
      control.element,
      sheet,
    ),
  );
  control.moveClearOfHotspots();
  const stage = mountStage(device.screen, engine, getImageUrl);
  const historyBinding = bindHistory(engine);
  const observer = new ResizeObserver(() =>
    flow.setViewport(device.screen.getBoundingClientRect()),
  );
  observer.observe(device.screen);
  return () => {
    observer.disconnect();
    unbindSections();
    historyBinding.unbind();
    stage.destroy();
  };
}
