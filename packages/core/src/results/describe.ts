import type { OutcomeCounts, ScreenResult } from "@taptrail/protocol/results";
import { formatCount } from "../text/format";
import { countCompleted, countParticipants } from "./outcomes";

/** "0:48", "12:05". */
export function formatClock(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatPeople(count: number): string {
  return formatCount(count, "person", "people");
}

/** "9 of 12 reached Booked". `goalName` is null for a test with no goal. */
export function describeCompletion(counts: OutcomeCounts, goalName: string | null): string {
  const [completed, total] = [countCompleted(counts), countParticipants(counts)];
  const ratio = `${completed.toLocaleString("en")} of ${total.toLocaleString("en")}`;
  return goalName === null ? `${ratio} completed the task` : `${ratio} reached ${goalName}`;
}

interface Trouble {
  count: number;
  action: string;
  shortAction: string;
}

/** A screen's problems, the one that affected most people first. */
export function listTroubles(screen: ScreenResult): Trouble[] {
  return [
    {
      count: screen.dropOffCount,
      action: "stopped without completing the task",
      shortAction: "stopped here",
    },
    {
      count: screen.missedTapVisitorCount,
      action: "tapped something that is not linked",
      shortAction: "missed a tap",
    },
    { count: screen.backtrackCount, action: "turned back", shortAction: "turned back" },
  ]
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** "Of 12 people, 7 missed a tap, 1 stopped here". */
export function describeTroubles(screen: ScreenResult): string {
  const troubles = listTroubles(screen).map(
    ({ count, shortAction }) => `${count}\u00a0${shortAction}`,
  );
  return [`Of ${formatPeople(screen.visitorCount)}`, ...troubles].join(", ");
}
