import { editSchema, type Edit } from "@taptrail/protocol/edits";
import {
  ENTITY_NAMES,
  getReferencedId,
  listReferences,
  type Row,
} from "@taptrail/protocol/entities/registry";
import { TEST_SETTING_FIELDS } from "@taptrail/protocol/entities/test";
import { dequal } from "dequal";
import { invertVariables } from "../api-docs/variable-changes";
import { listLiveRows, sortByOrder, type Tables } from "../documents/document";
import { invertStepChanges } from "../studies/step-changes";
import type { EditResult } from "./apply-edits";
import type { RowWrite } from "./edit-batch";
import { listFieldGroups, pickFields } from "./field-groups";
import { listFollowedFields } from "./following";
import { ORDERED_ENTITIES, type OrderedEntity } from "./ordering";
import { isPublishedTest } from "./rules/test";

/** Fields that the rules or the server maintain. A difference in one is not a teammate's edit. */
const DERIVED_FIELDS = new Set([
  "version",
  "order",
  "placeholder",
  "imageHash",
  "isAnalyzing",
  "label",
  "recognizedName",
  "width",
  "height",
  "updatedAt",
  "createdAt",
  "coverImages",
]);

interface Reordering {
  entity: OrderedEntity;
  movedIds: ReadonlySet<string>;
  idsBefore: string[];
  idsAfter: string[];
}

/** What one gesture wrote: enough to invert it against any later state of the document. */
export interface UndoStep {
  writes: RowWrite[];
  reorderings: Reordering[];
}

function listOrderedIds(tables: Tables, entity: OrderedEntity): string[] {
  return sortByOrder<Row<OrderedEntity>>(tables[entity].values()).map((row) => row.id);
}

function mapPredecessors(ids: string[]): Map<string, string | null> {
  return new Map(ids.map((id, index) => [id, ids[index - 1] ?? null]));
}

export function createUndoStep(before: Tables, { tables, writes }: EditResult): UndoStep {
  const reorderings = ORDERED_ENTITIES.flatMap((entity): Reordering[] => {
    const moves = writes.filter(
      (write) => write.entity === entity && write.before && write.fields.has("afterId"),
    );
    if (moves.length === 0) return [];
    const movedIds = new Set(moves.map((write) => write.after.id));
    const idsAfter = listOrderedIds(tables, entity).filter((id) => before[entity].has(id));
    return [{ entity, movedIds, idsBefore: listOrderedIds(before, entity), idsAfter }];
  });
  return { writes, reorderings };
}

/** One step that reverts both `first` and `second`, which directly followed it. */
export function mergeUndoSteps(first: UndoStep, second: UndoStep): UndoStep {
  const writes = new Map<string, RowWrite>();
  for (const write of [...first.writes, ...second.writes]) {
    const key = `${write.entity}.${write.after.id}`;
    const { before, fields } = writes.get(key) ?? write;
    writes.set(key, { ...write, before, fields: new Set([...fields, ...write.fields]) });
  }
  return {
    writes: [...writes.values()],
    reorderings: [...second.reorderings, ...first.reorderings],
  };
}

function invertReordering(
  { entity, movedIds, idsBefore, idsAfter }: Reordering,
  tables: Tables,
): Edit[] {
  const expected = mapPredecessors(idsAfter);
  const actual = mapPredecessors(listOrderedIds(tables, entity).filter((id) => expected.has(id)));
  const isRevertible = (id: string): boolean =>
    movedIds.has(id) && actual.get(id) === expected.get(id);
  return [...mapPredecessors(idsBefore)]
    .filter(([id]) => isRevertible(id))
    .map(([id, afterId]) => ({ op: "update", entity, id, payload: { afterId } }));
}

function hasSameValues(first: Row, second: Row, fields: readonly string[]): boolean {
  const editableFields = fields.filter((field) => !DERIVED_FIELDS.has(field));
  return dequal(pickFields(first, editableFields), pickFields(second, editableFields));
}

function invertFields({ entity, after, fields }: RowWrite, before: Row, current: Row): Edit[] {
  const groups = listFieldGroups(entity, fields).filter((group) =>
    hasSameValues(current, after, group.fields),
  );
  const isEnvironment = "variables" in before && "variables" in after && "variables" in current;
  const variableChanges = isEnvironment ? invertVariables(before, after, current) : [];
  const isTest = "steps" in before && "steps" in after && "steps" in current;
  const stepEdits = isTest ? invertStepChanges(before.steps, after.steps, current.steps) : [];
  const revertedFields = groups
    .flatMap((group) => group.fields)
    .filter((field) => !isTest || TEST_SETTING_FIELDS.includes(field));
  const payload = {
    ...pickFields(before, revertedFields),
    ...(variableChanges.length > 0 && { variableChanges }),
    ...(stepEdits.length > 0 && { stepEdits }),
  };
  if (Object.keys(payload).length === 0) return [];
  // A default that no update can write is not restored.
  const edit = editSchema.safeParse({
    op: "update",
    entity,
    id: after.id,
    payload,
    propagate: false,
  });
  return edit.success ? [edit.data] : [];
}

/** Ids of rows that hold live children which `step` did not write. Only a create needs them. */
function findOccupiedIds({ writes }: UndoStep, tables: Tables): Set<string | null> {
  if (writes.every((write) => write.before)) return new Set();
  const writtenIds = new Set(writes.map((write) => write.after.id));
  const containerIds = ENTITY_NAMES.flatMap((entity) =>
    listReferences(entity)
      .filter((reference) => reference.isContainer)
      .flatMap(({ field }) =>
        listLiveRows<Row>(tables[entity])
          .filter((row) => !writtenIds.has(row.id))
          .map((row) => getReferencedId(row, field)),
      ),
  );
  return new Set(containerIds);
}

function sortParentsFirst(edits: Edit[]): Edit[] {
  return ENTITY_NAMES.flatMap((entity) => edits.filter((edit) => edit.entity === entity));
}

/** The edits that revert `step`, leaving alone whatever has been changed or built on since. */
export function invertStep(step: UndoStep, tables: Tables): Edit[] {
  const occupiedIds = findOccupiedIds(step, tables);
  const restores: Edit[] = [];
  const editableIds = new Set<string>();
  const updates: Edit[] = [];
  const deletes: Edit[] = [];
  for (const write of step.writes) {
    const { entity, before, after } = write;
    const storedRow = tables[entity].get(after.id);
    if (!storedRow) continue;
    // What the analysis of a new image wrote is part of the step, not a teammate's edit.
    const current = { ...storedRow, ...pickFields(after, listFollowedFields(storedRow, after)) };
    const isLive = current.deletedAt === null;
    const needsRestore = before?.deletedAt === null && after.deletedAt !== null && !isLive;
    const isUnchanged = isLive && hasSameValues(current, after, Object.keys(after));
    const needsDelete =
      isUnchanged &&
      !isPublishedTest(current) &&
      (before ? before.deletedAt !== null : !occupiedIds.has(after.id));
    if (needsRestore) restores.push({ op: "restore", entity, id: after.id });
    if (needsDelete) deletes.push({ op: "delete", entity, id: after.id });
    if (before && (isLive || needsRestore)) {
      editableIds.add(after.id);
      updates.push(...invertFields(write, before, current));
    }
  }
  const moves = step.reorderings
    .flatMap((reordering) => invertReordering(reordering, tables))
    .filter((move) => editableIds.has(move.id));
  return [
    ...sortParentsFirst([...restores, ...moves, ...updates]),
    ...sortParentsFirst(deletes).reverse(),
  ];
}
