import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { isVoiceOn } from "@taptrail/core/recording/tester-state";
import { createElement } from "../ui/dom";
import type { Section } from "./section";

export function createVoiceButton(flow: TesterFlow): Section {
  const bars = Array.from({ length: 5 }, () => createElement("i"));
  const element = createElement(
    "button",
    { type: "button", class: "button secondary voice" },
    createElement("span", { class: "level-meter" }, ...bars),
    "Stop recording",
  );
  element.addEventListener("click", flow.stopVoice);
  return {
    element,
    render(state) {
      element.hidden = !isVoiceOn(state);
      element.classList.toggle("paused", state.voice !== "recording");
      element.style.setProperty("--level", String(state.level / 100));
    },
  };
}
