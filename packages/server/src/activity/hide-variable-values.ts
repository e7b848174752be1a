import type { ActivityConflict, ActivityEvent } from "@taptrail/protocol/activity";

const HIDDEN_VALUE = "•••";

type FieldValues = ActivityConflict["newValue"];

function hideValues({ variables }: FieldValues): FieldValues {
  const names = Object.keys(variables ?? {});
  return { variables: Object.fromEntries(names.map((name) => [name, HIDDEN_VALUE])) };
}

/** A conflict keeps overwritten variables so that an editor can recover them. They may be secrets. */
export function hideVariableValues(event: ActivityEvent): ActivityEvent {
  const { conflict } = event.details;
  if (conflict?.field !== "variables") return event;
  const hiddenConflict = {
    ...conflict,
    overwrittenValue: hideValues(conflict.overwrittenValue),
    newValue: hideValues(conflict.newValue),
  };
  return { ...event, details: { ...event.details, conflict: hiddenConflict } };
}
