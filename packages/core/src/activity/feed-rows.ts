import type { ActivityEvent } from "@taptrail/protocol/activity";
import { countCalendarDays, formatDay } from "../text/format";

export interface FeedRow {
  event: ActivityEvent;
  /** Set on the first row of each day. */
  dayLabel?: string;
  isLastOfDay: boolean;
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
