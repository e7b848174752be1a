import { ENTITIES, type EntityName } from "@taptrail/protocol/entities/registry";

export interface FieldGroup {
  name: string;
  fields: readonly string[];
}

/** The distinct groups that `fields` belong to. */
export function listFieldGroups(entity: EntityName, fields: Iterable<string>): FieldGroup[] {
  const namedGroups = Object.entries<readonly string[]>(ENTITIES[entity].mergeGroups);
  const groups = new Map<string, FieldGroup>();
  for (const field of fields) {
    // It qualifies the other fields of a payload, and is never stored.
    if (field === "baseImage") continue;
    const [name, groupFields] = namedGroups.find(([, members]) => members.includes(field)) ?? [
      field,
      [field],
    ];
    groups.set(name, { name, fields: groupFields });
  }
  return [...groups.values()];
}

export function pickFields<Source extends object>(
  source: Source,
  fields: readonly string[],
): Partial<Source> {
  const picked: Partial<Source> = {};
  for (const field in source) {
    if (fields.includes(field) && source[field] !== undefined) picked[field] = source[field];
  }
  return picked;
}
