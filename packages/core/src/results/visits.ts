import type { GoalRoute, SessionEvent } from "@taptrail/protocol/sessions";

/**
 * A session's stays on screens, as parallel arrays with one entry per visit. Results read every
 * visit of every session, and columns parse several times faster than one object per visit.
 */
export interface Visits {
  /** Indexes into the frozen prototype's screens. */
  screenIndexes: number[];
  /** Session times. */
  startTimes: number[];
  tapCounts: number[];
  missCounts: number[];
}

export function createVisits(startScreenIndex: number): Visits {
  return { screenIndexes: [startScreenIndex], startTimes: [0], tapCounts: [0], missCounts: [0] };
}

function copyVisits(visits: Visits, visitCount?: number): Visits {
  return {
    screenIndexes: visits.screenIndexes.slice(0, visitCount),
    startTimes: visits.startTimes.slice(0, visitCount),
    tapCounts: visits.tapCounts.slice(0, visitCount),
    missCounts: visits.missCounts.slice(0, visitCount),
  };
}

function pushVisit(visits: Visits, screenIndex: number, t: number): void {
  visits.screenIndexes.push(screenIndex);
  visits.startTimes.push(Math.max(t, visits.startTimes.at(-1) ?? 0));
  visits.tapCounts.push(0);
  visits.missCounts.push(0);
}

function incrementLast(counts: number[]): void {
  counts.push((counts.pop() ?? 0) + 1);
}

interface VisitUpdate {
  visits: Visits;
  /** The `seq` of each tap that was the session's first on its screen. */
  firstTapSeqs: Set<number>;
}

/** Folds `events` into `previousVisits`. Every event's screen must be in `screenIds`. */
export function appendVisits(
  previousVisits: Visits,
  events: readonly SessionEvent[],
  screenIds: readonly string[],
): VisitUpdate {
  const visits = copyVisits(previousVisits);
  const tappedIndexes = new Set(visits.screenIndexes.filter((_, index) => visits.tapCounts[index]));
  const firstTapSeqs = new Set<number>();
  for (const event of events) {
    if (event.type === "scroll") continue;
    const screenIndex = screenIds.indexOf(event.screenId);
    if (screenIndex !== visits.screenIndexes.at(-1)) pushVisit(visits, screenIndex, event.t);
    if (event.type !== "tap") continue;
    incrementLast(visits.tapCounts);
    if (event.isMiss) incrementLast(visits.missCounts);
    if (!tappedIndexes.has(screenIndex)) firstTapSeqs.add(event.seq);
    tappedIndexes.add(screenIndex);
  }
  return { visits, firstTapSeqs };
}

/** The part of a session that is measured: all of it, or up to its arrival at the goal. */
export interface TaskAttempt {
  visits: Visits;
  durationMs: number;
  tapCount: number;
  missCount: number;
}

export function sumCounts(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

function createAttempt(visits: Visits, durationMs: number): TaskAttempt {
  return {
    visits,
    durationMs,
    tapCount: sumCounts(visits.tapCounts),
    missCount: sumCounts(visits.missCounts),
  };
}

/** `goalIndex` is -1 for a test with no goal. */
export function getTaskAttempt(visits: Visits, goalIndex: number, elapsedMs: number): TaskAttempt {
  const stepCount = visits.screenIndexes.indexOf(goalIndex);
  if (stepCount === -1) return createAttempt(visits, elapsedMs);
  const arrivalTime = visits.startTimes[stepCount] ?? 0;
  const taskVisits = copyVisits(visits, stepCount);
  pushVisit(taskVisits, goalIndex, arrivalTime);
  return createAttempt(taskVisits, arrivalTime);
}

/** A route is direct when no screen was revisited before the goal. Null until the goal is reached. */
export function getGoalRoute({ screenIndexes }: Visits, goalIndex: number): GoalRoute | null {
  const stepCount = screenIndexes.indexOf(goalIndex);
  if (stepCount === -1) return null;
  return new Set(screenIndexes.slice(0, stepCount)).size === stepCount ? "direct" : "indirect";
}

const MAX_LISTED_PATH_LENGTH = 24;

export function describePath(
  { screenIndexes }: Visits,
  screenIds: readonly string[],
): { path: string[]; pathLength: number } {
  const listedIndexes = screenIndexes.slice(0, MAX_LISTED_PATH_LENGTH);
  return {
    path: listedIndexes.map((screenIndex) => screenIds[screenIndex] ?? ""),
    pathLength: screenIndexes.length,
  };
}
