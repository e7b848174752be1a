import {
  createSnapshot,
  listLiveRows,
  mergeRows,
  type ContentDocument,
  type Tables,
} from "@taptrail/core/documents/document";
import { createProjectResponse, createWriteResponse } from "@taptrail/core/documents/responses";
import type { Scope } from "@taptrail/protocol/changes";
import { editSchema } from "@taptrail/protocol/edits";
import { ENTITY_NAMES, type EntityName, type Row } from "@taptrail/protocol/entities/registry";
import { parseInput } from "@taptrail/protocol/parse-input";
import {
  applyEditsRoute,
  defineEntityRoutes,
  getDocumentRoute,
  getListScopeKind,
  getProjectRoute,
} from "@taptrail/protocol/routes/content";
import { eq } from "drizzle-orm";
import type { Feature, ServerContext } from "../context";
import { paginateById } from "../http/pagination";
import { handleUserRoute, type RouteHandler, type UserRouteCall } from "../http/route-handler";
import { getAuthor } from "./author";
import { readDocument, readProject } from "./read-document";
import { projects } from "./tables";
import { resolveEditScope, writeEdits } from "./write-edits";

/** An org document is served with a copy of each project's row, for the project list. */
async function readServedDocument(
  context: ServerContext,
  scope: Scope,
  userId: string,
): Promise<ContentDocument> {
  const document = await readDocument(context, scope, { userId, permission: "content.read" });
  if (scope.kind === "project") return document;
  const project = await context.database
    .select()
    .from(projects)
    .where(eq(projects.orgId, scope.id));
  return { ...document, tables: mergeRows(document.tables, { project }) };
}

function listEntityRows<E extends EntityName>(tables: Tables<E>, entity: E): Row<E>[] {
  return listLiveRows<Row<E>>(tables[entity]);
}

function createEntityHandlers<E extends EntityName>(
  context: ServerContext,
  entity: E,
): RouteHandler[] {
  const routes = defineEntityRoutes(entity);

  async function writeEdit(call: UserRouteCall, editFields: object) {
    const edit = parseInput(editSchema, { entity, ...editFields });
    const scope = await resolveEditScope(context.database, edit);
    return createWriteResponse(
      await writeEdits(context, scope, getAuthor(call), [edit]),
      entity,
      edit.id,
    );
  }

  return [
    handleUserRoute(routes.list, async ({ user, params, query }) => {
      const { tables } =
        getListScopeKind(entity) === "org"
          ? await readServedDocument(context, { kind: "org", id: params.id }, user.id)
          : await readProject(context, params.id, { userId: user.id, permission: "content.read" });
      return paginateById(listEntityRows(tables, entity), query.cursor);
    }),
    handleUserRoute(routes.create, (call) =>
      writeEdit(call, { op: "create", id: call.body.id, payload: call.body }),
    ),
    handleUserRoute(routes.update, (call) =>
      writeEdit(call, {
        op: "update",
        id: call.params.id,
        version: call.body.version,
        payload: call.body,
      }),
    ),
    handleUserRoute(routes.delete, (call) => writeEdit(call, { op: "delete", id: call.params.id })),
    handleUserRoute(routes.restore, (call) =>
      writeEdit(call, { op: "restore", id: call.params.id }),
    ),
  ];
}

export function createContentFeature(context: ServerContext): Feature {
  return {
    routes: [
      ...ENTITY_NAMES.flatMap((entity) => createEntityHandlers(context, entity)),
      handleUserRoute(getDocumentRoute, async ({ user, params }) =>
        createSnapshot(await readServedDocument(context, params, user.id)),
      ),
      handleUserRoute(applyEditsRoute, async (call) => ({
        change: await writeEdits(context, call.params, getAuthor(call), call.body.edits),
      })),
      handleUserRoute(getProjectRoute, async ({ user, params }) =>
        createProjectResponse(
          await readProject(context, params.id, { userId: user.id, permission: "content.read" }),
        ),
      ),
    ],
  };
}
