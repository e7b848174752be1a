import type { FlowStage, TaskResults, TestResults } from "@taptrail/protocol/results";
import type { TaskStep, TestStep } from "@taptrail/protocol/test-steps";
import { findScreen, type Prototype, type PrototypeScreen } from "../play/prototype";
import { listTasks, type NumberedTask } from "../studies/steps";
import { countCompleted, countParticipants } from "./outcomes";
import type { Proportion } from "./significance";

const MAX_LABEL_LENGTH = 80;

/** One task of one round, with its results. */
export interface TaskFindings {
  task: NumberedTask;
  results: TaskResults;
}

export function listTaskFindings(
  steps: readonly TestStep[],
  { tasks }: TestResults,
): TaskFindings[] {
  return listTasks(steps).flatMap((task) => {
    const results = tasks.find(({ stepIndex }) => stepIndex === task.stepIndex);
    return results ? { task, results } : [];
  });
}

export function hasGoal(task: TaskStep): boolean {
  return task.goalScreenIds.length > 0;
}

export function getCompletion({ results: { outcomeCounts } }: TaskFindings): Proportion {
  return { count: countCompleted(outcomeCounts), total: countParticipants(outcomeCounts) };
}

/** The task's short name, or else its text, cut at a word to about `maxLength` characters. */
export function getTaskLabel({ name, text }: TaskStep, maxLength = MAX_LABEL_LENGTH): string {
  const characters = Array.from((name || text).replace(/\s+/g, " ").replace(/\.$/, ""));
  if (characters.length <= maxLength) return characters.join("");
  const prefix = characters.slice(0, maxLength).join("");
  return `${prefix.replace(/[.,;:]? \S*$/, "")}…`;
}

/** "2. Change the day". */
export function getNumberedTaskLabel(task: NumberedTask, maxLength?: number): string {
  return `${task.taskNumber}. ${getTaskLabel(task, maxLength)}`;
}

export interface FlowNode {
  screen: PrototypeScreen;
  label: string;
  /** This and `dropOffText` are empty when there is nobody to report. */
  bypassText: string;
  dropOffText: string;
  /** Those who went on to the next node. `fraction` is of all participants. */
  outflow: { count: number; fraction: number } | null;
}

function describeBypass({ bypassCount }: FlowStage, isGoal: boolean): string {
  if (bypassCount === 0) return "";
  return `${bypassCount} ${isGoal ? "reached another goal" : "went another way"}`;
}

/** The main route as the app and the report draw it. */
export function listFlowNodes(prototype: Prototype, findings: TaskFindings): FlowNode[] {
  const { flow } = findings.results;
  const { total } = getCompletion(findings);
  return flow.flatMap((stage, index) => {
    const screen = findScreen(prototype, stage.screenId);
    if (!screen) return [];
    const isGoal = findings.task.goalScreenIds.includes(screen.id);
    const count = flow[index + 1]?.reachedCount;
    return {
      screen,
      label: isGoal ? `${screen.name} (goal)` : screen.name,
      bypassText: describeBypass(stage, isGoal),
      dropOffText: stage.dropOffCount > 0 ? `${stage.dropOffCount} got no further` : "",
      outflow: count === undefined ? null : { count, fraction: count / total },
    };
  });
}
