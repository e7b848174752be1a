import type { ActivityConflict } from "@taptrail/protocol/activity";
import { formatPercent, formatSeconds } from "../text/format";

const MAX_QUOTE_LENGTH = 120;
const NO_VALUE = "none";

type FieldValues = ActivityConflict["newValue"];

function quoteText(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, " "));
  const ellipsis = characters.length > MAX_QUOTE_LENGTH ? "…" : "";
  return `“${characters.slice(0, MAX_QUOTE_LENGTH).join("")}${ellipsis}”`;
}

function formatRect({ x, y, w, h }: Record<string, unknown>): string {
  const [left, top, width, height] = [x, y, w, h].map(Number).map(formatPercent);
  return `${width} × ${height} at ${left}, ${top}`;
}

/** Headers and parameters are lists of `{key, value}`, and variables are a record. */
function formatPairs(pairs: object): string {
  const entries = Array.isArray(pairs)
    ? pairs.map(({ key, value }) => [key, value])
    : Object.entries(pairs);
  return entries.map((entry) => entry.join(": ")).join(", ");
}

function formatScalar(value: unknown): string {
  if (typeof value === "boolean") return value ? "on" : "off";
  if (value === null) return "";
  return typeof value === "object" ? formatPairs(value) : String(value);
}

/** One side of `conflict` as user-facing text, in full. */
export function formatConflictValue(
  { field, namesById }: ActivityConflict,
  values: FieldValues,
): string {
  const getName = (id: unknown): string => namesById[String(id)] ?? NO_VALUE;
  const value = values[field];
  switch (field) {
    case "rect":
      return formatRect(values);
    case "target":
      if (values.targetType === "back") return "Back";
      if (values.targetType === "toggle") return `Toggle with ${getName(values.targetId)}`;
      if (values.targetType === "input")
        return values.targetId ? `Text field, then ${getName(values.targetId)}` : "Text field";
      return values.targetType === "url" ? String(values.url) : getName(values.targetId);
    case "timer":
      if (values.timerMs === null) return NO_VALUE;
      return `${formatSeconds(Number(values.timerMs))} to ${getName(values.timerTargetId)}`;
    case "image":
      return `${values.width} × ${values.height} image`;
    case "headerPx":
    case "footerPx":
      return `${value} px`;
    case "durationMs":
      return `${value} ms`;
    case "overlayOffset":
      return [values.overlayOffsetX, values.overlayOffsetY]
        .map(Number)
        .map(formatPercent)
        .join(", ");
    case "trigger":
    case "overlayKind":
    case "transition":
      return String(value).replace("-", " ");
    case "choices":
      return [value].flat().join(", ") || NO_VALUE;
    case "goalScreenIds":
      return [value].flat().map(getName).join(", ") || NO_VALUE;
    case "sharedId":
      return value ? "shared" : "not shared";
    case "hotspotId":
      return value ? "a hotspot" : "the screen";
    default:
      return field.endsWith("Id") ? getName(value) : formatScalar(value) || NO_VALUE;
  }
}

function holdsSecret({ overwrittenValue, newValue }: ActivityConflict): boolean {
  return "secretKeys" in overwrittenValue || "secretKeys" in newValue;
}

/** True when `describeConflict` shortens or hides the overwritten value. */
export function isConflictTruncated(conflict: ActivityConflict): boolean {
  if (holdsSecret(conflict)) return true;
  return formatConflictValue(conflict, conflict.overwrittenValue).length > MAX_QUOTE_LENGTH;
}

export function describeConflict(conflict: ActivityConflict): string {
  if (holdsSecret(conflict)) return "A secret value was replaced";
  const overwrittenText = quoteText(formatConflictValue(conflict, conflict.overwrittenValue));
  const newText = quoteText(formatConflictValue(conflict, conflict.newValue));
  return `${overwrittenText} was replaced by ${newText}`;
}
