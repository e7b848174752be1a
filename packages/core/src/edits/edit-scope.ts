import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import {
  getReferencedId,
  listReferences,
  type EntityName,
} from "@taptrail/protocol/entities/registry";

export type ScopeSource = { scope: Scope } | { entity: EntityName; id: string };

/** The document that `edit` belongs to, or the existing row that belongs to the same one. */
export function getScopeSource(edit: Edit): ScopeSource {
  if (edit.entity === "project") return { scope: { kind: "project", id: edit.id } };
  if (edit.op !== "create") return { entity: edit.entity, id: edit.id };
  const { entity, payload } = edit;
  if ("orgId" in payload) return { scope: { kind: "org", id: payload.orgId } };
  if ("projectId" in payload) return { scope: { kind: "project", id: payload.projectId } };
  for (const reference of listReferences(entity)) {
    const id = getReferencedId(payload, reference.field);
    if (reference.isContainer && id !== null) return { entity: reference.entity, id };
  }
  throw new Error(`The create payload of "${entity}" has no orgId, projectId or container id`);
}

/** The org in which `edits` create a project, if they start by creating one. */
export function getNewProjectOrgId([firstEdit]: readonly Edit[]): string | undefined {
  return firstEdit?.op === "create" && firstEdit.entity === "project"
    ? firstEdit.payload.orgId
    : undefined;
}
