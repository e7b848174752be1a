import { pressChoice, RATINGS } from "@taptrail/core/recording/answers";
import {
  CONTROL_HINT,
  getPromptButtonLabel,
  type StepPrompt,
} from "@taptrail/core/recording/step-prompt";
import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import { describeRecordingProblem } from "@taptrail/core/recording/tester-text";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import { createButton, createElement } from "../ui/dom";
import { bindSections, setText, type Section } from "./section";
import { createVoiceButton } from "./voice-button";
import "./prompt-page.css";

interface OptionFields {
  type: "radio" | "checkbox";
  label: string;
  isChecked: boolean;
  onChange(): void;
}

function createOption({ type, label, isChecked, onChange }: OptionFields): HTMLElement {
  const input = createElement("input", { type, name: "answer" });
  input.checked = isChecked;
  input.addEventListener("change", onChange);
  return createElement("label", { dir: "auto" }, input, label);
}

function createOptionGroup(className: string, options: OptionFields[]): HTMLElement {
  const attributes = { class: className, role: "group", "aria-labelledby": "prompt-title" };
  return createElement("div", attributes, ...options.map(createOption));
}

function createFields(flow: TesterFlow, { scale, choices, textLabel }: StepPrompt): HTMLElement[] {
  const { answer } = flow.getState();
  const fields: HTMLElement[] = [];
  if (scale) {
    const options = RATINGS.map((rating): OptionFields => ({
      type: "radio",
      label: String(rating),
      isChecked: rating === answer.rating,
      onChange: () => flow.changeAnswer({ rating }),
    }));
    const labels = [scale.minLabel, scale.maxLabel].map((label) =>
      createElement("span", {}, label),
    );
    fields.push(
      createOptionGroup("scale", options),
      createElement("p", { class: "scale-labels muted" }, ...labels),
    );
  }
  if (choices) {
    const { labels, isMultiple } = choices;
    const options = labels.map((label, index): OptionFields => ({
      type: isMultiple ? "checkbox" : "radio",
      label,
      isChecked: answer.choiceIndexes.includes(index),
      onChange() {
        const { choiceIndexes } = flow.getState().answer;
        flow.changeAnswer({ choiceIndexes: pressChoice(choiceIndexes, index, isMultiple) });
      },
    }));
    fields.push(createOptionGroup("choices", options));
  }
  if (textLabel) {
    const maxlength = String(STUDY_LIMITS.answerLength);
    const attributes = { "aria-label": textLabel, placeholder: textLabel, dir: "auto", maxlength };
    const textArea = createElement("textarea", attributes, answer.text);
    textArea.addEventListener("input", () => flow.changeAnswer({ text: textArea.value }));
    fields.push(textArea);
  }
  return fields;
}

function createProgress(stepIndex: number, stepCount: number): HTMLElement {
  const segments = Array.from({ length: stepCount }, (_, index) =>
    createElement("i", { class: index <= stepIndex ? "reached" : "" }),
  );
  const attributes = {
    class: "progress",
    role: "img",
    "aria-label": `Step ${stepIndex + 1} of ${stepCount}`,
  };
  return createElement("div", attributes, ...segments);
}

function createActions(flow: TesterFlow): Section {
  const onPress = flow.getState().step === "brief" ? flow.startTask : flow.submitAnswer;
  const button = createButton({ label: "", onPress });
  const status = createElement("p", { class: "muted", role: "status" });
  return {
    element: createElement("div", { class: "step-actions" }, status, button),
    render(state) {
      const label = getPromptButtonLabel(state);
      setText(status, describeRecordingProblem(state) ?? "");
      setText(button, label);
      button.className = `button ${label === "Skip" ? "secondary" : "primary"}`;
    },
  };
}

/** Replaces the page with a task's brief or a question. Returns the cleanup. */
export function showPromptPage(
  flow: TesterFlow,
  prompt: StepPrompt,
  stepCount: number,
): () => void {
  const { step, stepIndex } = flow.getState();
  const heading = createElement(
    "h1",
    { id: "prompt-title", tabindex: "-1", dir: "auto" },
    prompt.title,
  );
  const [voiceButton, actions] = [createVoiceButton(flow), createActions(flow)];
  const content = createElement(
    "div",
    { class: "prompt" },
    createElement("p", { class: "muted" }, prompt.caption),
    heading,
    createElement("p", { class: "muted" }, prompt.description ?? ""),
    step === "brief" ? createElement("p", { class: "muted control-hint" }, CONTROL_HINT) : "",
    ...createFields(flow, prompt),
  );
  const progress = stepCount > 1 ? createProgress(stepIndex, stepCount) : "";
  document.body.replaceChildren(
    createElement(
      "main",
      { class: "prompt-page" },
      progress,
      voiceButton.element,
      content,
      actions.element,
    ),
  );
  scrollTo(0, 0);
  heading.focus({ preventScroll: true });
  return bindSections(flow, [voiceButton, actions]);
}
