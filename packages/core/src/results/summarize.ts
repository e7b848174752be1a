import type { PathResult, ScreenResult, TaskSummary } from "@taptrail/protocol/results";
import type { Outcome } from "@taptrail/protocol/sessions";
import { createOutcomeCounts, isCompleted } from "./outcomes";
import { describePath, getPathKey, sumCounts, type TaskAttempt } from "./visits";

const MAX_PATH_COUNT = 5;

interface Participant extends TaskAttempt {
  outcome: Outcome;
}

interface ScreenTally {
  counts: Omit<ScreenResult, "screenId" | "visitorCount" | "medianDurationMs">;
  /** Each visitor's time on the screen, over all of their visits. */
  durations: number[];
  /** These two keep a participant from being counted again on a later visit. */
  lastVisitor?: Participant;
  lastVisitorWithMiss?: Participant;
}

function summarizeDurations(durations: number[]): TaskSummary["duration"] {
  if (durations.length === 0) return null;
  const sorted = new Int32Array(durations).sort();
  const middle = (sorted.length - 1) / 2;
  return {
    medianMs: Math.round(
      ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2,
    ),
    minMs: sorted[0] ?? 0,
    maxMs: sorted.at(-1) ?? 0,
  };
}

/** A participant turns back when a first visit to a screen ends in a return to the one before it. */
function tallyParticipant(tallies: ScreenTally[], participant: Participant): void {
  const { screenIndexes, startTimes, tapCounts, missCounts } = participant.visits;
  screenIndexes.forEach((screenIndex, index) => {
    const tally = tallies[screenIndex];
    if (!tally) return;
    const { counts, durations } = tally;
    const isFirstVisit = tally.lastVisitor !== participant;
    const missCount = missCounts[index] ?? 0;
    const durationMs = (startTimes[index + 1] ?? participant.durationMs) - (startTimes[index] ?? 0);
    tally.lastVisitor = participant;
    durations.push(isFirstVisit ? durationMs : (durations.pop() ?? 0) + durationMs);
    counts.tapCount += tapCounts[index] ?? 0;
    counts.missCount += missCount;
    if (missCount > 0 && tally.lastVisitorWithMiss !== participant) {
      tally.lastVisitorWithMiss = participant;
      counts.missedTapVisitorCount += 1;
    }
    if (isFirstVisit && index > 0 && screenIndexes[index + 1] === screenIndexes[index - 1])
      counts.backtrackCount += 1;
    if (index === screenIndexes.length - 1 && !isCompleted(participant.outcome))
      counts.dropOffCount += 1;
  });
}

/** A weighted count of a screen's usability problems, by which screens are ranked. */
export function getSeverityScore(screen: ScreenResult): number {
  return screen.missedTapVisitorCount + screen.backtrackCount + 2 * screen.dropOffCount;
}

function summarizeScreens(participants: Participant[], screenIds: string[]): ScreenResult[] {
  const tallies = screenIds.map((screenId) => ({
    screenId,
    counts: {
      tapCount: 0,
      missCount: 0,
      missedTapVisitorCount: 0,
      backtrackCount: 0,
      dropOffCount: 0,
    },
    durations: [],
  }));
  for (const participant of participants) tallyParticipant(tallies, participant);
  return tallies
    .filter(({ durations }) => durations.length > 0)
    .map(({ screenId, counts, durations }) => ({
      screenId,
      ...counts,
      visitorCount: durations.length,
      medianDurationMs: summarizeDurations(durations)?.medianMs ?? 0,
    }))
    .sort(
      (first, second) =>
        getSeverityScore(second) - getSeverityScore(first) || second.tapCount - first.tapCount,
    );
}

function listCommonestPaths(participants: Participant[], screenIds: string[]): PathResult[] {
  const groups = new Map<string, { example: Participant; participantCount: number }>();
  for (const participant of participants) {
    const key = getPathKey(participant.visits.screenIndexes);
    const participantCount = (groups.get(key)?.participantCount ?? 0) + 1;
    groups.set(key, { example: participant, participantCount });
  }
  return [...groups.values()]
    .sort((first, second) => second.participantCount - first.participantCount)
    .slice(0, MAX_PATH_COUNT)
    .map(({ example: { visits, outcome }, participantCount }) => ({
      ...describePath(visits, screenIds),
      participantCount,
      lastScreenId: screenIds[visits.screenIndexes.at(-1) ?? 0] ?? "",
      reachesGoal: outcome === "direct" || outcome === "indirect",
    }));
}

export function summarizeResults(allParticipants: Participant[], screenIds: string[]): TaskSummary {
  const participants = allParticipants.filter(({ outcome }) => outcome !== "active");
  const completers = participants.filter(({ outcome }) => isCompleted(outcome));
  const outcomeCounts = createOutcomeCounts();
  for (const { outcome } of allParticipants) outcomeCounts[outcome] += 1;
  return {
    outcomeCounts,
    duration: summarizeDurations(completers.map((participant) => participant.durationMs)),
    tapCount: sumCounts(participants.map((participant) => participant.tapCount)),
    missCount: sumCounts(participants.map((participant) => participant.missCount)),
    screens: summarizeScreens(participants, screenIds),
    paths: listCommonestPaths(participants, screenIds),
  };
}
