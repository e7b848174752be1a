import type { Session, SessionEvent, TimedViewport } from "@taptrail/protocol/sessions";
import type { TestStep } from "@taptrail/protocol/test-steps";
import { findTask, listTasks } from "../studies/steps";
import { describeAnswer, getQuestion } from "./answers";
import { formatClock } from "./describe";
import { OUTCOME_LABELS } from "./outcomes";
import { getNumberedTaskLabel } from "./task-findings";

/** Lower than the `seq` of any recorded event, so a task's start sorts before its events. */
const TASK_START_SEQ = -1;

/** A task or a question of one session. It lasts from `t` until the next chapter. */
export interface Chapter {
  t: number;
  stepIndex: number;
  isTask: boolean;
  title: string;
  /** The outcome or the answer. */
  result: string;
}

export function listChapters(
  steps: readonly TestStep[],
  { attempts, answers }: Pick<Session, "attempts" | "answers">,
): Chapter[] {
  const taskChapters = listTasks(steps).flatMap((task) => {
    const attempt = attempts.find(({ stepIndex }) => stepIndex === task.stepIndex);
    if (!attempt) return [];
    return {
      t: attempt.startT,
      stepIndex: task.stepIndex,
      isTask: true,
      title: getNumberedTaskLabel(task),
      result: `${OUTCOME_LABELS[attempt.outcome]} · ${formatClock(attempt.durationMs)}`,
    };
  });
  const answerChapters = answers.map((answer) => ({
    t: answer.startT,
    stepIndex: answer.stepIndex,
    isTask: false,
    title: getQuestion(steps, answer).text,
    result: describeAnswer(steps, answer),
  }));
  return [...taskChapters, ...answerChapters].sort(
    (first, second) => first.t - second.t || first.stepIndex - second.stepIndex,
  );
}

/** The last of `items`, which are in time order, that began by `t`; before them all, the first. */
export function findItemAt<Item extends Chapter | TimedViewport>(
  items: readonly Item[],
  t: number,
): Item | undefined {
  return items.filter((item) => item.t <= t).at(-1) ?? items[0];
}

export function isTaskStart({ seq }: SessionEvent): boolean {
  return seq === TASK_START_SEQ;
}

export function isGoalArrival(steps: readonly TestStep[], event: SessionEvent): boolean {
  const goalScreenIds = findTask(steps, event.stepIndex)?.goalScreenIds ?? [];
  return event.type === "navigate" && goalScreenIds.includes(event.screenId);
}

export function compareEvents(first: SessionEvent, second: SessionEvent): number {
  return first.t - second.t || first.stepIndex - second.stepIndex || first.seq - second.seq;
}

/** A tester records no event when a task begins. This adds each as a restart on its start screen. */
export function insertTaskStarts(
  steps: readonly TestStep[],
  attempts: Session["attempts"],
  events: SessionEvent[],
): SessionEvent[] {
  const starts = attempts.map(({ stepIndex, startT }): SessionEvent => ({
    seq: TASK_START_SEQ,
    t: startT,
    stepIndex,
    type: "navigate",
    cause: "restart",
    screenId: findTask(steps, stepIndex)?.startScreenId ?? "",
    x: null,
    y: null,
    hotspotId: null,
    isMiss: false,
  }));
  return [...starts, ...events].sort(compareEvents);
}
