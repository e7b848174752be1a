import type { Edit } from "@taptrail/protocol/edits";
import type { EntityName, Row } from "@taptrail/protocol/entities/registry";
import { dequal } from "dequal";
import type { Tables } from "../documents/document";
import type { Commit } from "./commit";
import { listFieldGroups, pickFields } from "./field-groups";

/** The version and client that last wrote one field group of one row. */
export interface FieldStamp {
  rowId: string;
  field: string;
  version: number;
  clientId: string;
}

export interface Conflict {
  entity: EntityName;
  rowId: string;
  /** A field group's name. */
  field: string;
  overwrittenValue: Partial<Row>;
  newValue: Partial<Row>;
}

/** One stamp per field group that `commit` wrote. */
export function listFieldStamps({ writes, change }: Commit, clientId: string): FieldStamp[] {
  const stamps = writes.flatMap(({ entity, after, fields }) =>
    listFieldGroups(entity, fields).map((group) => ({
      rowId: after.id,
      field: group.name,
      version: change.version,
      clientId,
    })),
  );
  // Ids are client-made, so two entities can share one.
  return [...indexStamps(stamps).values()];
}

function indexStamps(stamps: readonly FieldStamp[]): Map<string, FieldStamp> {
  return new Map(stamps.map((stamp) => [`${stamp.rowId}.${stamp.field}`, stamp]));
}

interface ConflictInput {
  edits: readonly Edit[];
  before: Tables;
  after: Tables;
  stamps: readonly FieldStamp[];
  clientId: string;
}

/** A conflict is a newer, different value from another client that an edit has overwritten. */
export function findConflicts({
  edits,
  before,
  after,
  stamps,
  clientId,
}: ConflictInput): Conflict[] {
  const stampsByKey = indexStamps(stamps);
  const conflicts: Conflict[] = [];
  for (const edit of edits) {
    if (edit.op !== "update" || edit.version === undefined) continue;
    const previousRow = before[edit.entity].get(edit.id);
    const currentRow = after[edit.entity].get(edit.id);
    if (!previousRow || !currentRow) continue;
    for (const group of listFieldGroups(edit.entity, Object.keys(edit.payload))) {
      const stamp = stampsByKey.get(`${edit.id}.${group.name}`);
      if (!stamp || stamp.version <= edit.version || stamp.clientId === clientId) continue;
      const overwrittenValue = pickFields(previousRow, group.fields);
      const newValue = pickFields(currentRow, group.fields);
      if (dequal(overwrittenValue, newValue)) continue;
      conflicts.push({
        entity: edit.entity,
        rowId: edit.id,
        field: group.name,
        overwrittenValue,
        newValue,
      });
    }
  }
  return conflicts;
}
