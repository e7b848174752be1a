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
import { acquireTransferPermit, mayHaveLargeBody } from "../http/large-transfers";
import { paginateById } from "../http/pagination";
import {
  handleGuardedUserRoute,
  handleUserRoute,
  type RouteHandler,
  type UserRouteCall,
} from "../http/route-handler";
import { authorizeAnyOrg } from "../orgs/access";
import { getAuthor } from "./author";
import { authorizeWrite } from "./authorize-write";
import { readDocument, readProject } from "./read-document";
import { projects } from "./tables";
import { resolveEditScope, resolveRowScope, writeEdits } from "./write-edits";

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

  async function writeEdit(call: UserRouteCall, editFields: object, knownScope?: Scope) {
    const edit = parseInput(editSchema, { entity, ...editFields });
    const scope = knownScope ?? (await resolveEditScope(context.database, edit));
    return createWriteResponse(
      await writeEdits(context, scope, getAuthor(call), [edit]),
      entity,
      edit.id,
    );
  }

  return [
    handleUserRoute(routes.list, async ({ user, params, query, response }) => {
      await acquireTransferPermit(user.id, response);
      const { tables } =
        getListScopeKind(entity) === "org"
          ? await readServedDocument(context, { kind: "org", id: params.id }, user.id)
          : await readProject(context, params.id, { userId: user.id, permission: "content.read" });
      return paginateById(listEntityRows(tables, entity), query.cursor);
    }),
    handleGuardedUserRoute(
      routes.create,
      // Only the body names the document.
      ({ user }) =>
        authorizeAnyOrg(context.database, { userId: user.id, permission: "content.read" }),
      (call) => writeEdit(call, { op: "create", id: call.body.id, payload: call.body }),
    ),
    handleGuardedUserRoute(
      routes.update,
      async (call) => {
        const scope = await resolveRowScope(context.database, entity, call.params.id);
        await authorizeWrite(context, scope, getAuthor(call), [entity]);
        return scope;
      },
      (call, scope) => {
        const { params, body } = call;
        const editFields = { op: "update", id: params.id, version: body.version, payload: body };
        return writeEdit(call, editFields, scope);
      },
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
      handleUserRoute(getDocumentRoute, async ({ user, params, response }) => {
        await acquireTransferPermit(user.id, response);
        return createSnapshot(await readServedDocument(context, params, user.id));
      }),
      handleGuardedUserRoute(
        applyEditsRoute,
        async (call) => {
          await authorizeWrite(context, call.params, getAuthor(call), ENTITY_NAMES);
          if (mayHaveLargeBody(call.request))
            await acquireTransferPermit(call.user.id, call.response);
        },
        async (call) => ({
          change: await writeEdits(context, call.params, getAuthor(call), call.body.edits),
        }),
      ),
      handleUserRoute(getProjectRoute, async ({ user, params, response }) => {
        await acquireTransferPermit(user.id, response);
        return createProjectResponse(
          await readProject(context, params.id, { userId: user.id, permission: "content.read" }),
        );
      }),
    ],
  };
}
