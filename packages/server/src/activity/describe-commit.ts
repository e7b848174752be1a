import type { Commit } from "@taptrail/core/edits/commit";
import type { Conflict } from "@taptrail/core/edits/conflicts";
import type { Edit } from "@taptrail/protocol/edits";
import type { EntityName } from "@taptrail/protocol/entities/registry";
import type { ActivityEntry } from "./record-activity";

const VERBS = { create: "created", update: "updated", delete: "deleted", restore: "restored" };

/** One entry for the first edit of a gesture, and one per conflict. */
export function describeCommit(
  { document }: Commit,
  edits: readonly Edit[],
  conflicts: Conflict[],
): ActivityEntry[] {
  const projectId = document.scope.kind === "project" ? document.scope.id : null;

  function describeRow(verb: string, entity: EntityName, id: string): ActivityEntry {
    const row = document.tables[entity].get(id);
    return {
      verb,
      objectType: entity,
      objectId: id,
      objectName: row && "name" in row ? row.name : "",
      projectId,
    };
  }

  return [
    ...edits.slice(0, 1).map((edit) => describeRow(VERBS[edit.op], edit.entity, edit.id)),
    ...conflicts.map(({ entity, rowId, ...details }) => ({
      ...describeRow("conflict", entity, rowId),
      details,
    })),
  ];
}
