import type { Answer, EndReason } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import { findTask } from "../studies/steps";

/** `brief` shows a task before its time starts. */
export type StepPhase = "brief" | "task" | Answer["kind"];

export interface StepPosition {
  stepIndex: number;
  phase: StepPhase;
}

export function isQuestionPhase(phase: string): phase is Answer["kind"] {
  return phase === "question" || phase === "ease" || phase === "give-up";
}

/** The intro of a test with one step has shown its task, so that task needs no brief. */
export function getStepStart(steps: readonly TestStep[], stepIndex: number): StepPosition {
  if (!findTask(steps, stepIndex)) return { stepIndex, phase: "question" };
  return { stepIndex, phase: steps.length === 1 ? "task" : "brief" };
}

/** Returns null after the last step. `endReason` is that of the task that has just ended. */
export function getNextPosition(
  steps: readonly TestStep[],
  { stepIndex, phase }: StepPosition,
  endReason?: EndReason,
): StepPosition | null {
  if (phase === "brief") return { stepIndex, phase: "task" };
  if (endReason === "gave-up") return { stepIndex, phase: "give-up" };
  if (phase !== "ease" && findTask(steps, stepIndex)?.asksEase) return { stepIndex, phase: "ease" };
  return stepIndex + 1 < steps.length ? getStepStart(steps, stepIndex + 1) : null;
}
