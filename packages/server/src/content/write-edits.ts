import { getNewProjectOrgId, getScopeSource } from "@taptrail/core/edits/edit-scope";
import type { Change, Scope } from "@taptrail/protocol/changes";
import { listWritePermissions, type Edit } from "@taptrail/protocol/edits";
import { ENTITIES, type EntityName } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import type { Author } from "./author";
import { ENTITY_TABLES, getScopeColumn } from "./row-store";
import { writeDocument } from "./write-document";

export function writeEdits(
  context: ServerContext,
  scope: Scope,
  author: Author,
  edits: Edit[],
): Promise<Change> {
  return writeDocument(context, {
    scope,
    author,
    permissions: listWritePermissions(edits),
    newProjectOrgId: getNewProjectOrgId(edits),
    plan: () => ({ edits }),
  });
}

export async function resolveRowScope(
  database: Database,
  entity: EntityName,
  id: string,
): Promise<Scope> {
  if (entity === "project") return { kind: "project", id };
  const table = ENTITY_TABLES[entity];
  const [row] = await database
    .select({ id: getScopeColumn(entity) })
    .from(table)
    .where(eq(table.id, id));
  if (!row) throw new ApiError("invalid", `This ${entity} no longer exists`);
  return { kind: ENTITIES[entity].scopeKind, id: row.id };
}

export async function resolveEditScope(database: Database, edit: Edit): Promise<Scope> {
  const source = getScopeSource(edit);
  return "scope" in source ? source.scope : resolveRowScope(database, source.entity, source.id);
}
