import { isCompleted, OUTCOME_LABELS } from "@taptrail/core/results/outcomes";
import { listTasks } from "@taptrail/core/studies/steps";
import type { Test } from "@taptrail/protocol/entities/test";
import type { Outcome, Session } from "@taptrail/protocol/sessions";
import type { PillTone } from "@/ui/pill";

export const OUTCOME_TONES: Record<Outcome, PillTone> = {
  direct: "success",
  indirect: "accent",
  completed: "success",
  elsewhere: "shared",
  "gave-up": "danger",
  left: "muted",
  active: "warning",
};

export interface SessionStatus {
  label: string;
  shortLabel?: string;
  tone: PillTone;
}

export function isInProgress(session: Session): boolean {
  return [session, ...session.attempts].some(({ outcome }) => outcome === "active");
}

function getOutcomeStatus(outcome: Outcome): SessionStatus {
  const status = { label: OUTCOME_LABELS[outcome], tone: OUTCOME_TONES[outcome] };
  return outcome === "elsewhere" ? { ...status, shortLabel: "Elsewhere" } : status;
}

/** How `session` did in the task at `stepIndex` or, without one, in all tasks. */
export function getSessionStatus(test: Test, session: Session, stepIndex?: number): SessionStatus {
  if (session.isExcluded) return { label: "Excluded", tone: "muted" };
  if (stepIndex !== undefined) {
    const attempt = session.attempts.find((candidate) => candidate.stepIndex === stepIndex);
    return attempt ? getOutcomeStatus(attempt.outcome) : { label: "Not started", tone: "muted" };
  }
  const taskCount = listTasks(test.steps).length;
  if (isInProgress(session)) return getOutcomeStatus("active");
  if (taskCount === 1) return getOutcomeStatus(session.outcome);
  const completedCount = session.attempts.filter(({ outcome }) => isCompleted(outcome)).length;
  return {
    label: `${completedCount} of ${taskCount} tasks`,
    tone: session.completed ? "success" : "muted",
  };
}
