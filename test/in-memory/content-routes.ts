import { createSnapshot, listLiveRows } from "@taptrail/core/documents/document";
import { createProjectResponse, createWriteResponse } from "@taptrail/core/documents/responses";
import { editSchema } from "@taptrail/protocol/edits";
import { ENTITY_NAMES } from "@taptrail/protocol/entities/registry";
import {
  applyEditsRoute,
  defineEntityRoutes,
  getDocumentRoute,
  getListScopeKind,
  getProjectRoute,
} from "@taptrail/protocol/routes/content";

export function addContentRoutes({ handleUserRoute, content }) {
  const writeEdits = ({ user, headers }, scope, edits) =>
    content.write(scope, edits, user.id, headers["Idempotency-Key"]);

  handleUserRoute(getDocumentRoute, ({ user, params }) =>
    createSnapshot(content.read(params, user.id)),
  );
  handleUserRoute(applyEditsRoute, (call) => ({
    change: writeEdits(call, call.params, call.body.edits),
  }));
  handleUserRoute(getProjectRoute, ({ user, params }) =>
    createProjectResponse(content.readProject(params.id, user.id)),
  );

  for (const entity of ENTITY_NAMES) {
    const { list, ...writeRoutes } = defineEntityRoutes(entity);
    handleUserRoute(list, ({ user, params }) => {
      const { tables } = content.read({ kind: getListScopeKind(entity), id: params.id }, user.id);
      return { items: listLiveRows(tables[entity]), nextCursor: null };
    });
    for (const [op, route] of Object.entries(writeRoutes)) {
      handleUserRoute(route, (call) => {
        const id = call.params?.id ?? call.body.id;
        const edit = editSchema.parse({
          op,
          entity,
          id,
          version: call.body?.version,
          payload: call.body,
        });
        return createWriteResponse(
          writeEdits(call, content.resolveScope(edit), [edit]),
          entity,
          id,
        );
      });
    }
  }
}
