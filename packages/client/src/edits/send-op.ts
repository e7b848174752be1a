import type { Change } from "@taptrail/protocol/changes";
import type { EntityEdit } from "@taptrail/protocol/edits";
import type { EntityName } from "@taptrail/protocol/entities/registry";
import { applyEditsRoute, defineEntityRoutes } from "@taptrail/protocol/routes/content";
import type { Backend, CallOptions } from "../transport/backend";
import type { PendingOp } from "./pending-op";

const LARGE_BATCH_SIZE = 200;
const LARGE_BATCH_TIMEOUT_MS = 300_000;
/** The options of an edit that its REST resource does not take. */
const BATCH_ONLY_OPTIONS = ["propagate", "onlyIfDraft"];

function sendEdit(
  backend: Backend,
  edit: EntityEdit<EntityName>,
  options: CallOptions,
): Promise<{ change: Change }> {
  const routes = defineEntityRoutes(edit.entity);
  const params = { id: edit.id };
  if (edit.op === "create")
    return backend.call(routes.create, { body: { ...edit.payload, ...params } }, options);
  if (edit.op === "update")
    return backend.call(
      routes.update,
      { params, body: { ...edit.payload, version: edit.version } },
      options,
    );
  return backend.call(routes[edit.op], { params }, options);
}

/** Sends a single edit to its REST resource, and an undo or several edits as one atomic batch. */
export async function sendOp(
  backend: Backend,
  { id, scope, edits }: Pick<PendingOp, "id" | "scope" | "edits">,
  clientId: string,
): Promise<Change> {
  const headers = { "Idempotency-Key": id, "Client-Id": clientId };
  const timeoutMs = edits.length > LARGE_BATCH_SIZE ? LARGE_BATCH_TIMEOUT_MS : undefined;
  const [firstEdit] = edits;
  const { change } =
    firstEdit && edits.length === 1 && BATCH_ONLY_OPTIONS.every((option) => !(option in firstEdit))
      ? await sendEdit(backend, firstEdit, { headers })
      : await backend.call(
          applyEditsRoute,
          { params: scope, body: { edits } },
          { headers, timeoutMs },
        );
  return change;
}
