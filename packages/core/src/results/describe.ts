import type { ScreenResult } from "@taptrail/protocol/results";
import { formatCount } from "../text/format";
import type { Proportion } from "./significance";

/** "0:48", "12:05". */
export function formatClock(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatPeople(count: number): string {
  return formatCount(count, "person", "people");
}

/** "9 of 12". */
export function formatRatio({ count, total }: Proportion): string {
  return `${count.toLocaleString("en")} of ${total.toLocaleString("en")}`;
}

interface Problem {
  count: number;
  action: string;
  shortAction: string;
}

/** A screen's problems, the one that affected most people first. */
export function listProblems(screen: ScreenResult): Problem[] {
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
export function describeProblems(screen: ScreenResult): string {
  const problems = listProblems(screen).map(
    ({ count, shortAction }) => `${count}\u00a0${shortAction}`,
  );
  if (problems.length === 0) return `Seen by ${formatPeople(screen.visitorCount)}`;
  return [`Of ${formatPeople(screen.visitorCount)}`, ...problems].join(", ");
}
