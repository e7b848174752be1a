import type { GoalRoute, SessionEvent } from "@taptrail/protocol/sessions";

/**
 * One stay on the screen at `screenIndex` of the frozen prototype, from the session time `t`.
 * It is a tuple because results read every visit of every session.
 */
export type ScreenVisit = [screenIndex: number, t: number, tapCount: number, missCount: number];

interface VisitUpdate {
  visits: ScreenVisit[];
  /** The `seq` of each tap that was the session's first on its screen. */
  firstTapSeqs: Set<number>;
}

/** Folds `events` into `previousVisits`. Every event's screen must be in `screenIds`. */
export function appendVisits(
  previousVisits: readonly ScreenVisit[],
  events: readonly SessionEvent[],
  screenIds: readonly string[],
): VisitUpdate {
  const visits = [...previousVisits];
  const tappedIndexes = new Set(
    visits.filter(([, , tapCount]) => tapCount > 0).map(([screenIndex]) => screenIndex),
  );
  const firstTapSeqs = new Set<number>();
  for (const event of events) {
    if (event.type === "scroll") continue;
    const screenIndex = screenIds.indexOf(event.screenId);
    const [currentIndex, currentT = 0] = visits.at(-1) ?? [];
    if (screenIndex !== currentIndex) visits.push([screenIndex, Math.max(event.t, currentT), 0, 0]);
    if (event.type !== "tap") continue;
    const [, t = 0, tapCount = 0, missCount = 0] = visits.pop() ?? [];
    visits.push([screenIndex, t, tapCount + 1, missCount + Number(event.isMiss)]);
    if (!tappedIndexes.has(screenIndex)) firstTapSeqs.add(event.seq);
    tappedIndexes.add(screenIndex);
  }
  return { visits, firstTapSeqs };
}

/** The part of a session that is measured: all of it, or up to its arrival at the goal. */
export interface TaskAttempt {
  visits: readonly ScreenVisit[];
  durationMs: number;
  tapCount: number;
  missCount: number;
}

/** `goalIndex` is -1 for a test with no goal. */
export function getTaskAttempt(
  visits: readonly ScreenVisit[],
  goalIndex: number,
  elapsedMs: number,
): TaskAttempt {
  const taskVisits: ScreenVisit[] = [];
  const attempt = { visits: taskVisits, durationMs: elapsedMs, tapCount: 0, missCount: 0 };
  for (const visit of visits) {
    const [screenIndex, t, tapCount, missCount] = visit;
    if (screenIndex === goalIndex) {
      taskVisits.push([screenIndex, t, 0, 0]);
      return { ...attempt, durationMs: t };
    }
    taskVisits.push(visit);
    attempt.tapCount += tapCount;
    attempt.missCount += missCount;
  }
  return attempt;
}

/** A route is direct when no screen was revisited before the goal. Null until the goal is reached. */
export function getGoalRoute(visits: readonly ScreenVisit[], goalIndex: number): GoalRoute | null {
  const path = visits.map(([screenIndex]) => screenIndex);
  const stepCount = path.indexOf(goalIndex);
  if (stepCount === -1) return null;
  return new Set(path.slice(0, stepCount)).size === stepCount ? "direct" : "indirect";
}

const MAX_LISTED_PATH_LENGTH = 24;

export function describePath(
  visits: readonly ScreenVisit[],
  screenIds: readonly string[],
): { path: string[]; pathLength: number } {
  const listedVisits = visits.slice(0, MAX_LISTED_PATH_LENGTH);
  return {
    path: listedVisits.flatMap(([screenIndex]) => screenIds[screenIndex] ?? []),
    pathLength: visits.length,
  };
}
