import type { TestPatch } from "@taptrail/protocol/entities/test";
import { ApiError } from "@taptrail/protocol/errors";
import { parseInput } from "@taptrail/protocol/parse-input";
import { stepSchema, type StepEdit, type TestStep } from "@taptrail/protocol/test-steps";
import { findTask, getFirstTaskIndex } from "./steps";

function insertStep(steps: TestStep[], step: TestStep, afterId: string | null): TestStep[] {
  if (afterId === null) return [step, ...steps];
  const afterIndex = steps.findIndex(({ id }) => id === afterId);
  const index = afterIndex === -1 ? steps.length : afterIndex + 1;
  return [...steps.slice(0, index), step, ...steps.slice(index)];
}

function applyStepEdit(steps: TestStep[], edit: StepEdit): TestStep[] {
  if (edit.op === "insert")
    return insertStep(steps, parseInput(stepSchema, edit.step), edit.afterId);
  const otherSteps = steps.filter(({ id }) => id !== edit.id);
  if (edit.op === "remove") return otherSteps;
  const editedStep = steps.find(({ id }) => id === edit.id);
  if (!editedStep) throw new ApiError("invalid", "This step no longer exists");
  if (edit.op === "move") return insertStep(otherSteps, editedStep, edit.afterId);
  const updatedStep = parseInput(stepSchema, { ...editedStep, ...edit.fields });
  return steps.map((step) => (step === editedStep ? updatedStep : step));
}

function applyFirstTaskFields(steps: TestStep[], patch: TestPatch): TestStep[] {
  const task = findTask(steps, getFirstTaskIndex(steps));
  if (!task) return steps;
  const firstGoalId = task.goalScreenIds[0] ?? null;
  const { task: text = task.text, startScreenId = task.startScreenId } = patch;
  const { goalScreenId = firstGoalId } = patch;
  const goalScreenIds =
    goalScreenId === firstGoalId ? task.goalScreenIds : [goalScreenId].filter((id) => id !== null);
  const updatedTask = { ...task, text, startScreenId, goalScreenIds };
  return steps.map((step) => (step === task ? updatedTask : step));
}

/** Applies `steps`, then `stepEdits`, then the first task's fields. */
export function applyStepPatch(steps: TestStep[], patch: TestPatch): TestStep[] {
  const baseSteps = patch.steps?.map((step) => parseInput(stepSchema, step)) ?? steps;
  return applyFirstTaskFields((patch.stepEdits ?? []).reduce(applyStepEdit, baseSteps), patch);
}
