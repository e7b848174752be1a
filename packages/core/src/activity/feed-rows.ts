import type { ActivityEvent } from "@taptrail/protocol/activity";
import { countCalendarDays } from "../text/format";

export interface FeedRow {
  event: ActivityEvent;
  /** Set on the first row of each day. */
  dayLabel?: string;
  isLastOfDay: boolean;
}

function formatDay(time: number, now: number): string {
  const dayCount = countCalendarDays(time, now);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  const date = new Date(time);
  const isThisYear = date.getFullYear() === new Date(now).getFullYear();
  return date.toLocaleDateString("en-GB", {
    day: "numeric",
    month: "long",
    ...(isThisYear ? { weekday: "long" } : { year: "numeric" }),
  });
}

function isSameDay(event: ActivityEvent, other: ActivityEvent | undefined): boolean {
  return other !== undefined && countCalendarDays(Date.parse(event.at), Date.parse(other.at)) === 0;
}

/** Marks the day boundaries of `events`, which are newest first, in the device's time zone. */
export function listFeedRows(events: ActivityEvent[], now: number): FeedRow[] {
  return events.map((event, index) => ({
    event,
    dayLabel: isSameDay(event, events[index - 1])
      ? undefined
      : formatDay(Date.parse(event.at), now),
    isLastOfDay: !isSameDay(event, events[index + 1]),
  }));
}
