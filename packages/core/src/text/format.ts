const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "1 screen", "3 screens". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}

/** "3.2 MB" or "20 GB". Rounds up to a tenth, so that only zero bytes read "0 MB". */
export function formatBytes(byteCount: number): string {
  const [unitBytes, unit] = byteCount < 1e9 ? [1e6, "MB"] : [1e9, "GB"];
  return `${(Math.ceil((10 * byteCount) / unitBytes) / 10).toLocaleString("en")} ${unit}`;
}

/** "a", "a and b", "a, b and c". */
export function joinWords(words: string[]): string {
  return [words.slice(0, -1).join(", "), ...words.slice(-1)].filter(Boolean).join(" and ");
}

/** "1.5 s". */
export function formatSeconds(durationMs: number): string {
  return `${durationMs / 1000} s`;
}

/** Rounds to "0%" or "100%" only when `fraction` is exactly that. */
export function formatPercent(fraction: number): string {
  if (fraction > 0 && fraction < 0.005) return "<1%";
  return fraction < 1 && fraction >= 0.995 ? ">99%" : `${Math.round(fraction * 100)}%`;
}

/** Whole calendar days from `time` to `now`, in the device's time zone. */
export function countCalendarDays(time: number, now: number): number {
  const getMidnight = (value: number): number => new Date(value).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(now) - getMidnight(time)) / DAY_MS);
}

/** "Today", "Yesterday", and then a date. */
export function formatDay(time: number, now: number): string {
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

/** "14:02". */
export function formatTime(time: number): string {
  return new Date(time).toLocaleTimeString("en-GB", { hour: "2-digit", minute: "2-digit" });
}

/** "just now", "2 min ago", "3 h ago", "yesterday", "4 days ago", and then a date. */
export function formatRelativeTime(timestamp: string, now: number): string {
  const time = Date.parse(timestamp);
  const elapsedMs = now - time;
  const dayCount = countCalendarDays(time, now);
  if (elapsedMs < MINUTE_MS) return "just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (dayCount === 0) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  if (dayCount === 1) return "yesterday";
  if (dayCount < 7) return `${dayCount} days ago`;
  return new Date(time).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
}
