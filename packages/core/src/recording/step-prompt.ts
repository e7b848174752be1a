import type { QuestionStep } from "@taptrail/protocol/test-steps";
import { EASE_QUESTION, GIVE_UP_QUESTION, hasChoices, listTasks } from "../studies/steps";
import { isAnswered } from "./answers";
import type { TesterState } from "./tester-state";
import type { TesterTest } from "./tester-test";

/** A task's brief or a question, so that the tester page and the app say the same. */
export interface StepPrompt {
  caption: string;
  title: string;
  description?: string;
  scale?: { minLabel: string; maxLabel: string };
  choices?: { labels: string[]; isMultiple: boolean };
  /** The label of a text field. */
  textLabel?: string;
}

/** Shown below a brief where the control floats over the prototype. */
export const CONTROL_HINT =
  "The button at the edge shows this task again. Drag it if it's in the way.";

function describeQuestion(step: QuestionStep): Omit<StepPrompt, "caption"> {
  const { text: title, format, choices: labels, minLabel, maxLabel } = step;
  if (format === "scale") return { title, scale: { minLabel, maxLabel } };
  if (!hasChoices(step)) return { title, textLabel: "Your answer" };
  const isMultiple = format === "multiple";
  const description = isMultiple ? "Choose all that apply." : "Choose one.";
  return { title, description, choices: { labels, isMultiple } };
}

/** "Task 2 of 3", or "Your task" when there is only one. */
export function getTaskCaption({ steps }: TesterTest, stepIndex: number): string {
  const tasks = listTasks(steps);
  const taskNumber = tasks.find((task) => task.stepIndex === stepIndex)?.taskNumber;
  return tasks.length > 1 ? `Task ${taskNumber} of ${tasks.length}` : "Your task";
}

/** Returns null outside a brief or a question. */
export function describePrompt(
  state: Pick<TesterState, "step" | "stepIndex">,
  test: TesterTest,
): StepPrompt | null {
  const step = test.steps[state.stepIndex];
  if (state.step === "brief" && step)
    return { caption: getTaskCaption(test, state.stepIndex), title: step.text };
  if (state.step === "question" && step?.type === "question")
    return { caption: "", ...describeQuestion(step) };
  if (state.step === "ease") {
    const { text: title, ...scale } = EASE_QUESTION;
    return {
      caption: "",
      title,
      scale,
      textLabel: "What made it so? (optional)",
    };
  }
  if (state.step !== "give-up") return null;
  return {
    caption: "",
    title: GIVE_UP_QUESTION.text,
    description: "It's the design that is being tested, not you.",
    textLabel: "What you expected or looked for",
  };
}

export function getPromptButtonLabel({
  step,
  answer,
}: TesterState): "Start task" | "Continue" | "Skip" {
  if (step === "brief") return "Start task";
  return isAnswered(answer) ? "Continue" : "Skip";
}
