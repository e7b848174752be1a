import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import type { EntityName } from "@taptrail/protocol/entities/registry";

export type ScopeSource = { scope: Scope } | { entity: Exclude<EntityName, "project">; id: string };

/** The document that `edit` belongs to, or the existing row that belongs to the same one. */
export function getScopeSource(edit: Edit): ScopeSource {
  if (edit.entity === "project") return { scope: { kind: "project", id: edit.id } };
  if (edit.op !== "create") return { entity: edit.entity, id: edit.id };
  if (edit.entity === "folder") return { scope: { kind: "org", id: edit.payload.orgId } };
  if (edit.entity === "hotspot") return { entity: "screen", id: edit.payload.screenId };
  if (edit.entity === "pin") return { entity: "endpoint", id: edit.payload.endpointId };
  return { scope: { kind: "project", id: edit.payload.projectId } };
}

/** The org in which `edits` create a project, if they start by creating one. */
export function getNewProjectOrgId([firstEdit]: readonly Edit[]): string | undefined {
  return firstEdit?.op === "create" && firstEdit.entity === "project"
    ? firstEdit.payload.orgId
    : undefined;
}
