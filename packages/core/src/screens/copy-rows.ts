import { editSchema, type Edit } from "@taptrail/protocol/edits";
import type { EntityName } from "@taptrail/protocol/entities/registry";
import { LIMITS } from "@taptrail/protocol/limits";

/** Maps the id of an original to the id of its copy. Null is never a key. */
type CopyIds = ReadonlyMap<string | null, string>;

export function generateCopyIds(ids: (string | null)[], generateId: () => string): CopyIds {
  return new Map([...new Set(ids)].filter((id) => id !== null).map((id) => [id, generateId()]));
}

/** The schema strips the fields of `row` that a create does not take. */
export function buildCopyEdit<R extends { id: string }>(
  entity: EntityName,
  row: R,
  copyIds: CopyIds,
): Edit {
  return editSchema.parse({ op: "create", entity, id: copyIds.get(row.id), payload: row });
}

/** Returns `name` if it is unused, and otherwise "name copy", "name copy 2" and so on. */
export function createCopyName(name: string, usedNames: ReadonlySet<string>): string {
  const baseCharacters = [...name.replace(/ copy( \d+)?$/, "")];
  let candidate = name;
  for (let copyNumber = 1; usedNames.has(candidate); copyNumber++) {
    const suffix = copyNumber === 1 ? " copy" : ` copy ${copyNumber}`;
    candidate = baseCharacters.slice(0, LIMITS.nameLength - suffix.length).join("") + suffix;
  }
  return candidate;
}
