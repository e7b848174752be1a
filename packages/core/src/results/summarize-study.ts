import type { AnswerResult, TaskResults, TestResults } from "@taptrail/protocol/results";
import { STUDY_LIMITS } from "@taptrail/protocol/session-limits";
import type { Answer } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import type { Prototype } from "../play/prototype";
import { hasChoices, listTasks, type NumberedTask } from "../studies/steps";
import { listGoalIndexes, measureAttempt, type StoredAttempt } from "./attempts";
import { summarizeFlow } from "./flow";
import { isCompleted } from "./outcomes";
import { summarizeResults } from "./summarize";

/** `count` answers that are equal but for their text. */
interface AnswerGroup extends Pick<Answer, "stepIndex" | "kind" | "rating" | "choiceIndexes"> {
  hasText: boolean;
  count: number;
}

/** What is stored of one round. `attempts` and `answerGroups` leave out excluded sessions. */
export interface StudyRecords {
  steps: TestStep[];
  prototype: Pick<Prototype, "screens">;
  attempts: (StoredAttempt & { elapsedMs: number; isPresent: boolean })[];
  answerGroups: AnswerGroup[];
  sessions: Pick<TestResults, "sessionCount" | "activeCount" | "excludedCount" | "period">;
}

function countAnswers(groups: AnswerGroup[], isCounted: (group: AnswerGroup) => boolean): number {
  return groups.reduce((sum, group) => sum + (isCounted(group) ? group.count : 0), 0);
}

function isAnswered({ rating, choiceIndexes, hasText }: AnswerGroup): boolean {
  return rating !== null || choiceIndexes.length > 0 || hasText;
}

function summarizeAnswers(
  { steps, answerGroups }: StudyRecords,
  stepIndex: number,
  kind: Answer["kind"],
): AnswerResult {
  const step = steps[stepIndex];
  const choices = step?.type === "question" && hasChoices(step) ? step.choices : [];
  const groups = answerGroups.filter(
    (group) => group.stepIndex === stepIndex && group.kind === kind,
  );
  return {
    stepIndex,
    kind,
    answerCount: countAnswers(groups, isAnswered),
    skipCount: countAnswers(groups, (group) => !isAnswered(group)),
    quoteCount: countAnswers(groups, (group) => group.hasText),
    ratingCounts: Array.from({ length: STUDY_LIMITS.maxRating }, (_, index) =>
      countAnswers(groups, (group) => group.rating === index + 1),
    ),
    choiceCounts: choices.map((_, index) =>
      countAnswers(groups, (group) => group.choiceIndexes.includes(index)),
    ),
  };
}

function summarizeTask(records: StudyRecords, task: NumberedTask): TaskResults {
  const { prototype } = records;
  const { stepIndex } = task;
  const screenIds = prototype.screens.map(({ id }) => id);
  const goalIndexes = listGoalIndexes(screenIds, task);
  const attempts = records.attempts
    .filter((attempt) => attempt.stepIndex === stepIndex)
    .map((attempt) => measureAttempt(attempt, goalIndexes));
  const endedAttempts = attempts.filter(({ outcome }) => outcome !== "active");
  const completedAttempts = attempts.filter(({ outcome }) => isCompleted(outcome));
  return {
    ...summarizeResults(attempts, screenIds),
    stepIndex,
    unaidedCount: completedAttempts.filter(({ isUnaided }) => isUnaided).length,
    durationsMs: completedAttempts.map(({ durationMs }) => durationMs),
    flow: summarizeFlow(prototype, task, endedAttempts),
    ease: summarizeAnswers(records, stepIndex, "ease"),
    giveUp: summarizeAnswers(records, stepIndex, "give-up"),
  };
}

export function summarizeStudy(records: StudyRecords): TestResults {
  const tasks = listTasks(records.steps).map((task) => summarizeTask(records, task));
  const questions = records.steps.flatMap((step, stepIndex) =>
    step.type === "question" ? summarizeAnswers(records, stepIndex, "question") : [],
  );
  const { outcomeCounts, duration, tapCount, missCount, screens, paths } =
    tasks[0] ?? summarizeResults([], []);
  const firstTask = { outcomeCounts, duration, tapCount, missCount, screens, paths };
  return { ...firstTask, ...records.sessions, tasks, questions };
}
