import type { AttemptReport, GoalRoute, Outcome, SessionEvent } from "@taptrail/protocol/sessions";
import type { TaskStep } from "@taptrail/protocol/test-steps";
import type { Prototype } from "../play/prototype";
import { classifyRoute } from "./goal-route";
import { getOutcome, isCompleted } from "./outcomes";
import {
  appendVisits,
  createVisits,
  findGoalVisit,
  getTaskAttempt,
  type TaskAttempt,
  type Visits,
} from "./visits";

/** One participant's run of one task, as it is stored. */
export interface StoredAttempt extends AttemptReport {
  visits: Visits;
  goalRoute: GoalRoute | null;
}

export interface MeasuredAttempt extends TaskAttempt {
  outcome: Outcome;
  /** True for a success that came before any hint was shown. */
  isUnaided: boolean;
}

export interface AttemptContext {
  prototype: Prototype;
  task: TaskStep;
  showHints: boolean;
}

export function listGoalIndexes(screenIds: readonly string[], task?: TaskStep): number[] {
  return task?.goalScreenIds.map((id) => screenIds.indexOf(id)) ?? [];
}

export function createAttempt(
  { prototype, task }: AttemptContext,
  stepIndex: number,
  startT: number,
): StoredAttempt {
  const visits = createVisits(prototype.screens.findIndex(({ id }) => id === task.startScreenId));
  return { stepIndex, startT, endT: null, endReason: null, hintT: null, visits, goalRoute: null };
}

function getEarliest(first: number | null, second: number | null): number | null {
  return first !== null && second !== null ? Math.min(first, second) : (first ?? second);
}

/** The first ending wins, so a repeated or overtaken report changes nothing. */
export function applyAttemptReport(attempt: StoredAttempt, report: AttemptReport): StoredAttempt {
  const { endT, endReason } = attempt.endT === null ? report : attempt;
  return { ...attempt, endT, endReason, hintT: getEarliest(attempt.hintT, report.hintT) };
}

/** Folds `events`, all of one task, into `attempt`. */
export function appendAttemptEvents(
  { prototype, task, showHints }: AttemptContext,
  attempt: StoredAttempt,
  events: readonly SessionEvent[],
): { attempt: StoredAttempt; firstTapSeqs: Set<number> } {
  const screenIds = prototype.screens.map(({ id }) => id);
  const taskEvents = events.map((event) => ({ ...event, t: event.t - attempt.startT }));
  const { visits, firstTapSeqs } = appendVisits(attempt.visits, taskEvents, screenIds);
  const goalVisit = findGoalVisit(visits, listGoalIndexes(screenIds, task));
  const hasJustArrived = goalVisit !== -1 && attempt.goalRoute === null;
  const goalRoute = hasJustArrived
    ? classifyRoute(prototype, visits.screenIndexes.slice(0, goalVisit + 1))
    : attempt.goalRoute;
  const firstHintedTap = events.find((event) => showHints && event.isMiss);
  const hintT = getEarliest(attempt.hintT, firstHintedTap?.t ?? null);
  return { attempt: { ...attempt, visits, goalRoute, hintT }, firstTapSeqs };
}

/** `elapsedMs` and `isPresent` are the session's, and apply while the attempt is open. */
export function measureAttempt(
  attempt: Omit<StoredAttempt, "stepIndex"> & { elapsedMs: number; isPresent: boolean },
  goalIndexes: readonly number[],
): MeasuredAttempt {
  const { startT, endT, hintT, elapsedMs } = attempt;
  const totalMs = Math.max((endT ?? elapsedMs) - startT, 0);
  const { visits, durationMs, tapCount, missCount } = getTaskAttempt(
    attempt.visits,
    goalIndexes,
    totalMs,
  );
  const outcome = getOutcome(attempt, goalIndexes.length > 0);
  const sawHint = hintT !== null && hintT - startT <= durationMs;
  const isUnaided = isCompleted(outcome) && !sawHint;
  return { visits, durationMs, tapCount, missCount, outcome, isUnaided };
}
