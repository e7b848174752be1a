import type { Test } from "@taptrail/protocol/entities/test";
import type { ProjectView } from "../documents/project-view";
import { isToggleLink } from "../flow/links";
import { findReachableScreens } from "../flow/reachability";
import { createPrototype, type Prototype } from "../play/prototype";

type TestScreens = Pick<Test, "startScreenId" | "goalScreenId">;

export interface PublishProblem {
  field: keyof TestScreens | "task";
  /** User-facing text. */
  message: string;
}

/** The prototype that publishing freezes: the screens that can be reached from the test's start. */
export function createTestPrototype(view: ProjectView, startScreenId: string | null): Prototype {
  const prototype = createPrototype(view);
  const reachableScreens = findReachableScreens(view, startScreenId);
  const screens = prototype.screens.filter((screen) => reachableScreens.has(screen.id));
  return { ...prototype, startScreenId, screens };
}

function describeGoalProblem(view: ProjectView, test: TestScreens): string | null {
  const { startScreenId, goalScreenId } = test;
  if (goalScreenId === null) return null;
  const goal = view.screensById.get(goalScreenId);
  if (!goal) return "The goal screen was deleted. Choose another, or remove the goal.";
  if (goalScreenId === startScreenId) return "Choose a goal that isn't the start screen.";
  const incomingLink = findReachableScreens(view, startScreenId).get(goalScreenId);
  if (incomingLink && !isToggleLink(incomingLink)) return null;
  return `“${goal.name}” can't be reached from the start screen. Link to it with a hotspot or a timer, or choose another goal.`;
}

function findScreenProblem(view: ProjectView, test: TestScreens): PublishProblem | null {
  const field = "startScreenId";
  if (view.screens.length === 0) return { field, message: "Add a screen to the project first." };
  const screenIds = [...findReachableScreens(view, test.startScreenId).keys()];
  if (screenIds.length === 0) return { field, message: "Choose a start screen." };
  const goalMessage = describeGoalProblem(view, test);
  if (goalMessage) return { field: "goalScreenId", message: goalMessage };
  const uploadingScreen = screenIds
    .map((screenId) => view.screensById.get(screenId))
    .find((screen) => screen?.placeholder === null);
  if (!uploadingScreen) return null;
  return {
    field,
    message: `The image of “${uploadingScreen.name}” is still uploading. Publish once it has arrived.`,
  };
}

export function findPublishProblem(
  view: ProjectView,
  test: TestScreens & Pick<Test, "task">,
): PublishProblem | null {
  const taskProblem = { field: "task", message: "Describe the task" } as const;
  return findScreenProblem(view, test) ?? (test.task.trim() === "" ? taskProblem : null);
}
