import type { OutcomeCounts } from "@taptrail/protocol/results";
import {
  OUTCOMES,
  type EndReason,
  type GoalRoute,
  type Outcome,
} from "@taptrail/protocol/sessions";

export const OUTCOME_LABELS: Record<Outcome, string> = {
  direct: "Direct",
  indirect: "Indirect",
  completed: "Completed",
  elsewhere: "Finished elsewhere",
  "gave-up": "Gave up",
  left: "Left",
  active: "In progress",
};

export interface SessionProgress {
  goalRoute: GoalRoute | null;
  endReason: EndReason | null;
  /** Whether the tester has the test open now. */
  isPresent: boolean;
}

export function getOutcome(
  { goalRoute, endReason, isPresent }: SessionProgress,
  hasGoal: boolean,
): Outcome {
  if (goalRoute) return goalRoute;
  if (endReason === "finished") return hasGoal ? "elsewhere" : "completed";
  return endReason ?? (isPresent ? "active" : "left");
}

export function isCompleted(outcome: Outcome): boolean {
  return outcome === "direct" || outcome === "indirect" || outcome === "completed";
}

export function createOutcomeCounts(): OutcomeCounts {
  return { direct: 0, indirect: 0, completed: 0, elsewhere: 0, "gave-up": 0, left: 0, active: 0 };
}

export function countCompleted(counts: OutcomeCounts): number {
  return counts.direct + counts.indirect + counts.completed;
}

/** The denominator of every rate: it includes those who left, and not those still in progress. */
export function countParticipants(counts: OutcomeCounts): number {
  return countCompleted(counts) + counts.elsewhere + counts["gave-up"] + counts.left;
}

export function listFinalOutcomes(counts: OutcomeCounts): Outcome[] {
  return OUTCOMES.filter((outcome) => outcome !== "active" && counts[outcome] > 0);
}

/** "3 gave up". */
export function describeOutcomeCount(counts: OutcomeCounts, outcome: Outcome): string {
  return `${counts[outcome].toLocaleString("en")} ${OUTCOME_LABELS[outcome].toLowerCase()}`;
}

export const Z_SCORE_95 = 1.96;

/** The 95% adjusted Wald (Agresti-Coull) interval of a success rate, which suits small samples. */
export function estimateSuccessInterval(counts: OutcomeCounts): { low: number; high: number } {
  const adjustedTotal = countParticipants(counts) + Z_SCORE_95 ** 2;
  const center = (countCompleted(counts) + Z_SCORE_95 ** 2 / 2) / adjustedTotal;
  const margin = Z_SCORE_95 * Math.sqrt((center * (1 - center)) / adjustedTotal);
  return { low: Math.max(center - margin, 0), high: Math.min(center + margin, 1) };
}
