import { SecretFilter } from "@taptrail/core/api-docs/secrets/secret-filter";
import { SECRET_MASK } from "@taptrail/core/api-docs/variables";
import type { ActivityConflict, ActivityEvent } from "@taptrail/protocol/activity";
import { endpointFieldsSchema } from "@taptrail/protocol/entities/endpoint";

const endpointValuesSchema = endpointFieldsSchema.partial().catch({});

type FieldValues = ActivityConflict["newValue"];

/** Hides every value, because a variable may have been marked secret since. */
function hideVariableValues({ variables }: FieldValues): FieldValues {
  const names = Object.keys(variables ?? {});
  return { variables: Object.fromEntries(names.map((name) => [name, SECRET_MASK])) };
}

function hideEndpointValues(values: FieldValues): FieldValues {
  return new SecretFilter().redactEndpoint(endpointValuesSchema.parse(values));
}

/** A conflict keeps overwritten values so that an editor can recover them. They may be secrets. */
function hideConflictSecrets(event: ActivityEvent): ActivityEvent {
  const { conflict } = event.details;
  if (!conflict || (conflict.entity !== "endpoint" && conflict.field !== "variables")) return event;
  const hideValues = conflict.entity === "endpoint" ? hideEndpointValues : hideVariableValues;
  const hiddenConflict = {
    ...conflict,
    overwrittenValue: hideValues(conflict.overwrittenValue),
    newValue: hideValues(conflict.newValue),
  };
  return { ...event, details: { ...event.details, conflict: hiddenConflict } };
}

/** An endpoint is named by its path, whose query may hold a key. */
function hideNameSecrets(event: ActivityEvent): ActivityEvent {
  if (event.objectType !== "endpoint") return event;
  const redactName = (path: string): string => new SecretFilter().redactEndpoint({ path }).path;
  const { previousName } = event.details;
  const details = {
    ...event.details,
    ...(previousName && { previousName: redactName(previousName) }),
  };
  return { ...event, objectName: redactName(event.objectName), details };
}

/** `event` as a member without `secrets.read` may see it. */
export function hideEventSecrets(event: ActivityEvent): ActivityEvent {
  return hideNameSecrets(hideConflictSecrets(event));
}
