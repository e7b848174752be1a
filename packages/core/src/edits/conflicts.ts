import type { Edit } from "@taptrail/protocol/edits";
import type { EntityName, Row } from "@taptrail/protocol/entities/registry";
import { dequal } from "dequal";
import { getVariableField, listChangedKeys } from "../api-docs/variable-changes";
import type { Tables } from "../documents/document";
import { getStepFieldKey, listStepFieldChanges } from "../studies/step-changes";
import type { Commit } from "./commit";
import { listFieldGroups, pickFields } from "./field-groups";

/** Variables and steps conflict one by one, and `importState` holds nothing that a user typed. */
const UNREPORTED_GROUPS = new Set(["variables", "steps", "importState"]);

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

/** One conflict for all overwritten variables. Each side holds only those. */
function findVariableConflict(
  previousRow: Row<"environment">,
  currentRow: Row<"environment">,
  isUnseen: (field: string) => boolean,
): Conflict[] {
  const keys = listChangedKeys(previousRow.variables, currentRow.variables).filter((key) =>
    isUnseen(getVariableField(key)),
  );
  if (keys.length === 0) return [];
  const pickVariables = ({ variables, secretKeys }: Row<"environment">): Partial<Row> => ({
    variables: Object.fromEntries(Object.entries(variables).filter(([key]) => keys.includes(key))),
    ...(keys.some((key) => secretKeys.includes(key)) && { secretKeys }),
  });
  return [
    {
      entity: "environment",
      rowId: currentRow.id,
      field: "variables",
      overwrittenValue: pickVariables(previousRow),
      newValue: pickVariables(currentRow),
    },
  ];
}

/** One conflict for each overwritten field of a step. */
function findStepConflicts(
  previousRow: Row<"test">,
  currentRow: Row<"test">,
  isUnseen: (field: string) => boolean,
): Conflict[] {
  const changes = listStepFieldChanges(previousRow.steps, currentRow.steps).filter(
    ({ after, field }) => isUnseen(getStepFieldKey(after.id, field)),
  );
  return changes.map(({ field, before, after }) => {
    // A task's text has the name of the test's own field, whichever of the two was written.
    const isTaskText = field === "text" && after.type === "task";
    return {
      entity: "test",
      rowId: currentRow.id,
      field: isTaskText ? "task" : field,
      overwrittenValue: isTaskText ? { task: before.text } : pickFields(before, [field]),
      newValue: isTaskText ? { task: after.text } : pickFields(after, [field]),
    };
  });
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
    const seenVersion = edit.version;
    const isUnseen = (field: string): boolean => {
      const stamp = stampsByKey.get(`${edit.id}.${field}`);
      return stamp !== undefined && stamp.version > seenVersion && stamp.clientId !== clientId;
    };
    if ("variables" in previousRow && "variables" in currentRow)
      conflicts.push(...findVariableConflict(previousRow, currentRow, isUnseen));
    const writesSteps = "stepEdits" in edit.payload || "steps" in edit.payload;
    if (writesSteps && "steps" in previousRow && "steps" in currentRow)
      conflicts.push(...findStepConflicts(previousRow, currentRow, isUnseen));
    for (const group of listFieldGroups(edit.entity, Object.keys(edit.payload))) {
      if (UNREPORTED_GROUPS.has(group.name) || !isUnseen(group.name)) continue;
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
