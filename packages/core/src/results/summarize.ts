import type { PathResult, ScreenResult, TestResults } from "@taptrail/protocol/results";
import type { Outcome } from "@taptrail/protocol/sessions";
import { createOutcomeCounts, isCompleted } from "./outcomes";
import { describePath, type TaskAttempt } from "./visits";

const MAX_PATH_COUNT = 5;

export interface Participant extends TaskAttempt {
  outcome: Outcome;
  isExcluded: boolean;
}

/** What one participant did on one screen, over all visits. */
interface ScreenUsage {
  durationMs: number;
  tapCount: number;
  missCount: number;
  /** Whether the first visit ended in a return to the screen before it. */
  hasBacktracked: boolean;
  hasDroppedOff: boolean;
}

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number | boolean): number {
  return items.reduce((sum, item) => sum + Number(getValue(item)), 0);
}

function summarizeDurations(items: readonly { durationMs: number }[]): TestResults["duration"] {
  if (items.length === 0) return null;
  const durations = Float64Array.from(items, (item) => item.durationMs).sort();
  const getDuration = (index: number): number => durations[index] ?? 0;
  const middle = (durations.length - 1) / 2;
  return {
    medianMs: Math.round((getDuration(Math.floor(middle)) + getDuration(Math.ceil(middle))) / 2),
    minMs: getDuration(0),
    maxMs: getDuration(durations.length - 1),
  };
}

function getUsageByScreenIndex(participant: Participant): Map<number, ScreenUsage> {
  const usages = new Map<number, ScreenUsage>();
  participant.visits.forEach(([screenIndex, t, tapCount, missCount], index) => {
    const [nextIndex, nextT = participant.durationMs] = participant.visits[index + 1] ?? [];
    const [originIndex] = participant.visits[index - 1] ?? [];
    const previous = usages.get(screenIndex);
    usages.set(screenIndex, {
      durationMs: (previous?.durationMs ?? 0) + nextT - t,
      tapCount: (previous?.tapCount ?? 0) + tapCount,
      missCount: (previous?.missCount ?? 0) + missCount,
      hasBacktracked:
        previous?.hasBacktracked ?? (nextIndex !== undefined && nextIndex === originIndex),
      hasDroppedOff: nextIndex === undefined && !isCompleted(participant.outcome),
    });
  });
  return usages;
}

export function getTroubleScore(screen: ScreenResult): number {
  return screen.missedTapVisitorCount + screen.backtrackCount + 2 * screen.dropOffCount;
}

function summarizeScreens(participants: Participant[], screenIds: string[]): ScreenResult[] {
  const usagesByScreen = screenIds.map((): ScreenUsage[] => []);
  for (const participant of participants) {
    for (const [screenIndex, usage] of getUsageByScreenIndex(participant))
      usagesByScreen[screenIndex]?.push(usage);
  }
  return screenIds
    .map((screenId, screenIndex) => {
      const usages = usagesByScreen[screenIndex] ?? [];
      return {
        screenId,
        tapCount: sumBy(usages, (usage) => usage.tapCount),
        missCount: sumBy(usages, (usage) => usage.missCount),
        visitorCount: usages.length,
        missedTapVisitorCount: sumBy(usages, (usage) => usage.missCount > 0),
        backtrackCount: sumBy(usages, (usage) => usage.hasBacktracked),
        dropOffCount: sumBy(usages, (usage) => usage.hasDroppedOff),
        medianDurationMs: summarizeDurations(usages)?.medianMs ?? 0,
      };
    })
    .filter((screen) => screen.visitorCount > 0)
    .sort(
      (first, second) =>
        getTroubleScore(second) - getTroubleScore(first) || second.tapCount - first.tapCount,
    );
}

function listCommonestPaths(participants: Participant[], screenIds: string[]): PathResult[] {
  const groups = new Map<string, { example: Participant; participantCount: number }>();
  for (const participant of participants) {
    const key = participant.visits.map(([screenIndex]) => screenIndex).join();
    const participantCount = (groups.get(key)?.participantCount ?? 0) + 1;
    groups.set(key, { example: participant, participantCount });
  }
  return [...groups.values()]
    .sort((first, second) => second.participantCount - first.participantCount)
    .slice(0, MAX_PATH_COUNT)
    .map(({ example: { visits, outcome }, participantCount }) => ({
      ...describePath(visits, screenIds),
      participantCount,
      lastScreenId: screenIds[visits.at(-1)?.[0] ?? 0] ?? "",
      reachesGoal: outcome === "direct" || outcome === "indirect",
    }));
}

export function summarizeResults(allParticipants: Participant[], screenIds: string[]): TestResults {
  const includedParticipants = allParticipants.filter((participant) => !participant.isExcluded);
  const participants = includedParticipants.filter(({ outcome }) => outcome !== "active");
  const outcomeCounts = createOutcomeCounts();
  for (const { outcome } of includedParticipants) outcomeCounts[outcome] += 1;
  return {
    outcomeCounts,
    excludedCount: allParticipants.length - includedParticipants.length,
    duration: summarizeDurations(participants.filter(({ outcome }) => isCompleted(outcome))),
    tapCount: sumBy(participants, (participant) => participant.tapCount),
    missCount: sumBy(participants, (participant) => participant.missCount),
    screens: summarizeScreens(participants, screenIds),
    paths: listCommonestPaths(participants, screenIds),
  };
}
