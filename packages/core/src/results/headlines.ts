import { findScreen, type Prototype } from "../play/prototype";
import { formatCount, formatPercent } from "../text/format";
import { formatPeople, formatRatio, listProblems } from "./describe";
import { estimateSuccessInterval } from "./outcomes";
import { getCompletion, getTaskLabel, hasGoal, type TaskFindings } from "./task-findings";

/** From this success rate on, the headline says that a task went well. */
const MIN_GOOD_SUCCESS_RATE = 0.8;
/** A study's headline names up to two tasks. */
const MAX_SHARED_LABEL_LENGTH = 40;

function getCompletionRate(findings: TaskFindings): number {
  const { count, total } = getCompletion(findings);
  return count / total;
}

function hasParticipants(findings: TaskFindings): boolean {
  return getCompletion(findings).total > 0;
}

function quoteTask({ task }: TaskFindings, maxLength?: number): string {
  return `“${getTaskLabel(task, maxLength)}”`;
}

/** The task that the smallest share of its participants completed. */
export function findHardestTask<Findings extends TaskFindings>(
  tasks: Findings[],
): Findings | undefined {
  return tasks
    .filter(hasParticipants)
    .sort((first, second) => getCompletionRate(first) - getCompletionRate(second))[0];
}

/** "9 of 12 completed “Buy a plant”". */
export function getTaskHeadline(findings: TaskFindings): string {
  if (!hasParticipants(findings)) return "No answer yet";
  return `${formatRatio(getCompletion(findings))} completed ${quoteTask(findings)}`;
}

function describeGoodTasks([first, ...others]: TaskFindings[]): string {
  if (!first) return "";
  if (others.length > 0) return `${others.length + 1} tasks went well.`;
  return `${quoteTask(first, MAX_SHARED_LABEL_LENGTH)} went well.`;
}

/** "“Buy a plant” went well. “Change the day” stopped 5 of 12." */
export function getStudyHeadline(tasks: TaskFindings[]): string {
  const hardest = findHardestTask(tasks);
  if (!hardest) return "No answer yet";
  if (tasks.length === 1) return getTaskHeadline(hardest);
  const { count, total } = getCompletion(hardest);
  if (count === total) return "Everyone completed the tasks that they started.";
  const goodTasks = tasks
    .filter((findings) => findings !== hardest && hasGoal(findings.task))
    .filter((findings) => getCompletionRate(findings) >= MIN_GOOD_SUCCESS_RATE);
  const stopped = formatRatio({ count: total - count, total });
  const label = quoteTask(hardest, MAX_SHARED_LABEL_LENGTH);
  return `${describeGoodTasks(goodTasks)} ${label} stopped ${stopped}.`.trim();
}

export function describeMainProblem(prototype: Prototype, findings: TaskFindings): string {
  if (!hasParticipants(findings)) return "Nobody has finished this task.";
  const [screen] = findings.results.screens;
  const [problem] = screen ? listProblems(screen) : [];
  if (!problem) return "Nobody missed a tap, turned back or stopped early.";
  return `Most trouble was on ${findScreen(prototype, screen?.screenId)?.name}, where ${formatPeople(problem.count)} ${problem.action}.`;
}

export function describeHints(findings: TaskFindings, showHints: boolean): string {
  if (!showHints) return "Tap hints were off.";
  const ratio = formatRatio({ ...getCompletion(findings), count: findings.results.unaidedCount });
  return `${ratio} ${hasGoal(findings.task) ? "succeeded" : "finished"} before any hint was shown.`;
}

/** How far a task's figures can be trusted, and what they leave out. */
export function describeConditions(findings: TaskFindings, excludedCount: number): string {
  const { outcomeCounts } = findings.results;
  const { low, high } = estimateSuccessInterval(outcomeCounts);
  const { total } = getCompletion(findings);
  const confidence = hasGoal(findings.task)
    ? `With ${formatPeople(total)}, the true success rate is probably between ${formatPercent(low)} and ${formatPercent(high)}.`
    : "This task has no goal screen, so it has no success rate.";
  const sentences = [
    total > 0 && confidence,
    outcomeCounts.active > 0 && `Not counted yet: ${outcomeCounts.active} in progress.`,
    excludedCount > 0 && `${formatCount(excludedCount, "session")} excluded.`,
  ];
  return sentences.filter(Boolean).join(" ");
}
