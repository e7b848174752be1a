import type { TesterFlow } from "@taptrail/core/recording/tester-flow";
import type { StepAction, StepContent, StepIcon } from "@taptrail/core/recording/tester-text";
import { CircleAlert, CircleCheck, LoaderCircle, Mic, type IconNode } from "lucide";
import { createBrand, createButton, createElement, createIcon } from "../ui/dom";
import "./step-page.css";

const ICONS: Record<StepIcon, IconNode> = {
  microphone: Mic,
  check: CircleCheck,
  alert: CircleAlert,
  spinner: LoaderCircle,
};

function createTaskCard(task: string): HTMLElement {
  return createElement(
    "section",
    { class: "task-card" },
    createElement("h2", {}, "Your task"),
    createElement("p", { dir: "auto" }, task),
  );
}

function createActionButton(action: StepAction, flow?: TesterFlow): HTMLElement {
  const { label, variant, command, delayMs } = action;
  const button = createButton({ label, variant, onPress: () => flow?.[command]() });
  button.disabled = delayMs !== undefined;
  setTimeout(() => (button.disabled = false), delayMs);
  return button;
}

/** Replaces the page with a step outside the task, with `children` below its buttons. */
export function showStepPage(content: StepContent, flow?: TesterFlow, ...children: Node[]): void {
  const { icon, title, description, task, notes, actions = [] } = content;
  const heading = createElement("h1", { tabindex: "-1", dir: "auto" }, title);
  const main = createElement("main", { class: "message step" }, heading);
  if (icon)
    main.prepend(createElement("div", { class: `icon-well ${icon}` }, createIcon(ICONS[icon])));
  if (description) main.append(createElement("p", { class: "muted" }, description));
  if (task) main.append(createTaskCard(task));
  if (notes)
    main.append(createElement("ul", {}, ...notes.map((note) => createElement("li", {}, note))));
  const buttons = actions.map((action) => createActionButton(action, flow));
  main.append(createElement("div", { class: "step-actions" }, ...buttons, ...children));
  const footer = createElement("footer", {}, createBrand());
  document.body.replaceChildren(createElement("div", { class: "message-page" }, main, footer));
  heading.focus();
}
