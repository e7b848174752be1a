import type { TaskStep, TestStep } from "@taptrail/protocol/test-steps";

export const EASE_QUESTION = {
  text: "How easy was that?",
  minLabel: "Very hard",
  maxLabel: "Very easy",
};
export const GIVE_UP_QUESTION = { text: "What stopped you?" };

export interface NumberedTask extends TaskStep {
  stepIndex: number;
  /** Counts the tasks alone, from 1. */
  taskNumber: number;
}

export function listTasks(steps: readonly TestStep[]): NumberedTask[] {
  return steps
    .flatMap((step, stepIndex) => (step.type === "task" ? { ...step, stepIndex } : []))
    .map((task, index) => ({ ...task, taskNumber: index + 1 }));
}

export function getFirstTaskIndex(steps: readonly TestStep[]): number {
  return steps.findIndex((step) => step.type === "task");
}

export function findTask(steps: readonly TestStep[], stepIndex: number): TaskStep | undefined {
  const step = steps[stepIndex];
  return step?.type === "task" ? step : undefined;
}

export function hasChoices(step: TestStep): boolean {
  return step.type === "question" && (step.format === "single" || step.format === "multiple");
}
