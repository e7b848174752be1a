import { getNewProjectOrgId, getScopeSource } from "@taptrail/core/edits/edit-scope";
import type { Change, Scope } from "@taptrail/protocol/changes";
import { listWritePermissions, type Edit } from "@taptrail/protocol/edits";
import { ENTITIES } from "@taptrail/protocol/entities/registry";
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

export async function resolveEditScope(database: Database, edit: Edit): Promise<Scope> {
  const source = getScopeSource(edit);
  if ("scope" in source) return source.scope;
  const table = ENTITY_TABLES[source.entity];
  const [row] = await database
    .select({ id: getScopeColumn(source.entity) })
    .from(table)
    .where(eq(table.id, source.id));
  if (!row) throw new ApiError("invalid", `This ${source.entity} no longer exists`);
  return { kind: ENTITIES[source.entity].scopeKind, id: row.id };
}
