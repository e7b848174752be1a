import type { TestResults } from "@taptrail/protocol/results";
import { formatCount } from "../text/format";

export type Participation = Pick<TestResults, "sessionCount" | "activeCount" | "period">;

function formatDate(date: Date, options: Intl.DateTimeFormatOptions): string {
  return date.toLocaleDateString("en-GB", { day: "numeric", ...options });
}

/** "6 to 8 January 2027", in the reader's time zone. */
function formatPeriod(start: Date, end: Date): string {
  const fullFormat = { month: "long", year: "numeric" } as const;
  const endText = formatDate(end, fullFormat);
  if (start.getFullYear() !== end.getFullYear())
    return `${formatDate(start, fullFormat)} to ${endText}`;
  if (start.getMonth() !== end.getMonth())
    return `${formatDate(start, { month: "long" })} to ${endText}`;
  return start.getDate() === end.getDate() ? endText : `${start.getDate()} to ${endText}`;
}

export function describeParticipation({
  sessionCount,
  activeCount,
  period,
}: Participation): string {
  if (!period) return "No participants yet.";
  const dates = formatPeriod(new Date(period.start), new Date(period.end));
  const progress = activeCount > 0 ? ` ${activeCount} still in progress.` : "";
  return `${formatCount(sessionCount, "participant")}, ${dates}.${progress}`;
}
