import type { SessionEvent } from "@taptrail/protocol/sessions";

/**
 * An attempt's stays on screens, as parallel arrays with one entry per visit. Results read every
 * visit of every session, and columns parse several times faster than one object per visit.
 */
export interface Visits {
  /** Indexes into the frozen prototype's screens. */
  screenIndexes: number[];
  /** Milliseconds from the start of the task. */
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

function incrementCount(counts: number[], index: number): void {
  counts[index] = (counts[index] ?? 0) + 1;
}

/** Such a tap falls on a screen beneath the overlay that it dismisses, and starts no visit. */
function isDismissingTap({ type, hotspotId, isMiss }: SessionEvent): boolean {
  return type === "tap" && hotspotId === null && !isMiss;
}

interface VisitUpdate {
  visits: Visits;
  /** The `seq` of each tap that was the attempt's first on its screen. */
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
    const isOnShow = isDismissingTap(event)
      ? visits.screenIndexes.includes(screenIndex)
      : screenIndex === visits.screenIndexes.at(-1);
    if (!isOnShow) pushVisit(visits, screenIndex, event.t);
    if (event.type !== "tap") continue;
    const visitIndex = visits.screenIndexes.lastIndexOf(screenIndex);
    incrementCount(visits.tapCounts, visitIndex);
    if (event.isMiss) incrementCount(visits.missCounts, visitIndex);
    if (!tappedIndexes.has(screenIndex)) firstTapSeqs.add(event.seq);
    tappedIndexes.add(screenIndex);
  }
  return { visits, firstTapSeqs };
}

/** The part of an attempt that is measured: all of it, or up to its arrival at a goal. */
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

/** The index of the first visit to one of the screens `goalIndexes`, or -1. */
export function findGoalVisit({ screenIndexes }: Visits, goalIndexes: readonly number[]): number {
  return screenIndexes.findIndex((screenIndex) => goalIndexes.includes(screenIndex));
}

export function getTaskAttempt(
  visits: Visits,
  goalIndexes: readonly number[],
  elapsedMs: number,
): TaskAttempt {
  const goalVisit = findGoalVisit(visits, goalIndexes);
  if (goalVisit === -1) return createAttempt(visits, elapsedMs);
  const taskVisits = copyVisits(visits, goalVisit + 1);
  // Taps on the goal come after the arrival.
  taskVisits.tapCounts[goalVisit] = 0;
  taskVisits.missCounts[goalVisit] = 0;
  return createAttempt(taskVisits, visits.startTimes[goalVisit] ?? 0);
}

/** Equal for equal paths. One character per index is several times faster to build than `join`. */
export function getPathKey(screenIndexes: number[]): string {
  return String.fromCharCode(...screenIndexes);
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
