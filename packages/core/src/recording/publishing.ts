import type { TaskStep, TestStep } from "@taptrail/protocol/test-steps";
import type { ProjectView } from "../documents/project-view";
import { isToggleLink } from "../flow/links";
import { findReachableScreens } from "../flow/reachability";
import { createPrototype, type Prototype } from "../play/prototype";
import { hasChoices, listTasks } from "../studies/steps";
import { formatCount } from "../text/format";

interface StepProblem {
  field: "task" | "startScreenId" | "goalScreenId" | "question" | "choices";
  /** User-facing text. */
  message: string;
  /** A warning does not prevent publishing. */
  isWarning?: boolean;
}

export interface PublishProblem extends StepProblem {
  stepIndex: number;
}

/** The prototype that publishing freezes: the screens that can be reached from a task's start. */
export function createTestPrototype(view: ProjectView, steps: readonly TestStep[]): Prototype {
  const prototype = createPrototype(view);
  const startIds = listTasks(steps).map((task) => task.startScreenId);
  const reachableIds = new Set(
    startIds.flatMap((id) => [...findReachableScreens(view, id).keys()]),
  );
  const screens = prototype.screens.filter((screen) => reachableIds.has(screen.id));
  return { ...prototype, startScreenId: startIds[0] ?? null, screens };
}

/** A goal that cannot be reached is only a warning while another goal of the task can be. */
function findGoalProblem(view: ProjectView, task: TaskStep): StepProblem | null {
  const field = "goalScreenId";
  const goals = task.goalScreenIds.flatMap((id) => view.screensById.get(id) ?? []);
  if (goals.length < task.goalScreenIds.length)
    return { field, message: "The goal screen was deleted. Choose another, or remove the goal." };
  if (goals.some(({ id }) => id === task.startScreenId))
    return { field, message: "Choose a goal that isn't the start screen." };
  const incomingLinks = findReachableScreens(view, task.startScreenId);
  const unreachableGoals = goals.filter(({ id }) => {
    const link = incomingLinks.get(id);
    return !link || isToggleLink(link);
  });
  if (!unreachableGoals[0]) return null;
  return {
    field,
    message: `“${unreachableGoals[0].name}” can't be reached from the start screen. Link to it with a hotspot or a timer, or choose another goal.`,
    isWarning: unreachableGoals.length < goals.length,
  };
}

function findUploadProblem(view: ProjectView, task: TaskStep): StepProblem | null {
  const uploadingScreen = [...findReachableScreens(view, task.startScreenId).keys()]
    .map((screenId) => view.screensById.get(screenId))
    .find((screen) => screen?.placeholder === null);
  if (!uploadingScreen) return null;
  return {
    field: "startScreenId",
    message: `The image of “${uploadingScreen.name}” is still uploading. Publish once it has arrived.`,
  };
}

function listScreenProblems(view: ProjectView, task: TaskStep): StepProblem[] {
  const field = "startScreenId";
  if (view.screens.length === 0) return [{ field, message: "Add a screen to the project first." }];
  if (!view.screensById.has(task.startScreenId ?? ""))
    return [{ field, message: "Choose a start screen." }];
  return [findGoalProblem(view, task), findUploadProblem(view, task)].flatMap(
    (problem) => problem ?? [],
  );
}

function listChoiceProblems(choices: string[]): StepProblem[] {
  const field = "choices";
  if (choices.length < 2) return [{ field, message: "Give at least two choices" }];
  if (choices.includes("")) return [{ field, message: "Fill in each choice, or remove it" }];
  const hasRepeats = new Set(choices).size < choices.length;
  return hasRepeats ? [{ field, message: "Make each choice different" }] : [];
}

function listStepProblems(view: ProjectView, step: TestStep): StepProblem[] {
  const message = step.type === "task" ? "Describe the task" : "Write the question";
  const textProblems = step.text.trim() === "" ? [{ field: step.type, message }] : [];
  if (step.type === "task") return [...listScreenProblems(view, step), ...textProblems];
  return [...textProblems, ...(hasChoices(step) ? listChoiceProblems(step.choices) : [])];
}

export function listPublishProblems(
  view: ProjectView,
  steps: readonly TestStep[],
): PublishProblem[] {
  return steps.flatMap((step, stepIndex) =>
    listStepProblems(view, step).map((problem) => ({ ...problem, stepIndex })),
  );
}

/** For use away from the step's own fields. */
export function describeProblem({ stepIndex, message }: PublishProblem, stepCount: number): string {
  return stepCount > 1 ? `Step ${stepIndex + 1}: ${message}` : message;
}

interface PublishWarning {
  title: string;
  message: string;
}

/** What the user must confirm before publishing. */
export function listPublishWarnings(
  view: ProjectView,
  steps: readonly TestStep[],
): PublishWarning[] {
  const goalProblem = listPublishProblems(view, steps).find(({ isWarning }) => isWarning);
  const needsCheckCount = createTestPrototype(view, steps)
    .screens.flatMap(({ id }) => view.hotspotsByScreenId.get(id) ?? [])
    .filter(({ needsCheck }) => needsCheck).length;
  const warnings: PublishWarning[] = [];
  if (goalProblem)
    warnings.push({
      title: "A goal can't be reached",
      message: describeProblem(goalProblem, steps.length),
    });
  if (needsCheckCount > 0)
    warnings.push({
      title: `${formatCount(needsCheckCount, "hotspot")} to check`,
      message:
        "A hotspot whose button wasn't found in a new image may miss testers' taps, and a published test can't be changed. Prototype check lists them.",
    });
  return warnings;
}
