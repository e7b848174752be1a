import type { Tables } from "@taptrail/core/documents/document";
import { getRowName } from "@taptrail/core/documents/row-name";
import type { Commit } from "@taptrail/core/edits/commit";
import type { Conflict } from "@taptrail/core/edits/conflicts";
import { listFieldGroups } from "@taptrail/core/edits/field-groups";
import type { Edit } from "@taptrail/protocol/edits";
import { getActivityObject, type ActivityObject } from "./activity-object";
import type { ActivityEntry } from "./record-activity";

const VERBS_BY_OP = { create: "created", delete: "deleted", restore: "restored" } as const;

type CommitEntry = Omit<ActivityEntry, "projectId">;

interface EditSummary extends ActivityObject {
  verb: "created" | "updated" | "deleted" | "restored";
  fields: string[];
}

function summarizeEdit(tables: Tables, edit: Edit): EditSummary {
  const object = getActivityObject(tables, edit.entity, edit.id);
  if (object.objectType !== edit.entity)
    return { ...object, verb: "updated", fields: [`${edit.entity}s`] };
  if (edit.op !== "update") return { ...object, verb: VERBS_BY_OP[edit.op], fields: [] };
  const groups = listFieldGroups(edit.entity, Object.keys(edit.payload));
  return { ...object, verb: "updated", fields: groups.map((group) => group.name) };
}

/** Edits to one object merge, and so do screens or endpoints that are added to one project. */
function getBurstKey(
  { verb, objectType, objectId }: EditSummary,
  objectCount: number,
  scopeId: string,
): string | undefined {
  if (verb === "updated" && objectCount === 1) return `updated/${objectType}/${objectId}`;
  if (verb === "created" && (objectType === "screen" || objectType === "endpoint"))
    return `created/${objectType}/${scopeId}`;
  return undefined;
}

function describeGesture({ document, writes }: Commit, edits: readonly Edit[]): CommitEntry[] {
  const summaries = edits.map((edit) => summarizeEdit(document.tables, edit));
  // Updates that accompany a create or a delete, such as emptying a section, are its side effects.
  const primary = summaries.find(({ verb }) => verb !== "updated") ?? summaries[0];
  if (!primary) return [];

  const { verb, objectType, objectId } = primary;
  const peers = summaries.filter((peer) => peer.verb === verb && peer.objectType === objectType);
  const objectCount = new Set(peers.map((peer) => peer.objectId)).size;
  const objectName = getRowName(document.tables[objectType].get(objectId));
  const write = writes.find(({ entity, after }) => entity === objectType && after.id === objectId);
  const previousName = getRowName(write?.before) || objectName;
  return [
    {
      ...primary,
      objectName,
      objectCount,
      fields: [...new Set(peers.flatMap((peer) => peer.fields))].sort(),
      details: previousName === objectName ? {} : { previousName },
      burstKey: getBurstKey(primary, objectCount, document.scope.id),
    },
  ];
}

function findReferencedNames(tables: Tables, values: unknown[]): Record<string, string> {
  const namesById: Record<string, string> = {};
  for (const id of values) {
    if (typeof id !== "string") continue;
    const row = tables.screen.get(id) ?? tables.section.get(id) ?? tables.folder.get(id);
    if (row) namesById[id] = row.name;
  }
  return namesById;
}

function describeConflict(tables: Tables, { rowId, ...conflict }: Conflict): CommitEntry {
  const object = getActivityObject(tables, conflict.entity, rowId);
  const values = [conflict.overwrittenValue, conflict.newValue].flatMap(Object.values).flat();
  return {
    ...object,
    verb: "conflict",
    objectName: getRowName(tables[object.objectType].get(object.objectId)),
    details: { conflict: { ...conflict, namesById: findReferencedNames(tables, values) } },
  };
}

/** One entry for the gesture that `edits` make up, and one per conflict. */
export function describeCommit(
  commit: Commit,
  edits: readonly Edit[],
  conflicts: Conflict[],
): ActivityEntry[] {
  const { scope, tables } = commit.document;
  const projectId = scope.kind === "project" ? scope.id : null;
  return [
    ...describeGesture(commit, edits),
    ...conflicts.map((conflict) => describeConflict(tables, conflict)),
  ].map((entry) => ({ ...entry, projectId }));
}
