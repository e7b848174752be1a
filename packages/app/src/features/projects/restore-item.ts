import type { SyncClient } from "@taptrail/client/sync-client";
import type { DeletedItem } from "@taptrail/core/projects/project-list";
import type { Scope } from "@taptrail/protocol/changes";
import { isRefusal } from "@taptrail/protocol/errors";
import { showErrorToast, showToast } from "@/ui/overlays/toast";

/** Records no undo step, so that Undo inside a restored project cannot delete it again. */
export function restoreItem(
  client: SyncClient,
  { entity, row }: Omit<DeletedItem, "deletedAt">,
): void {
  const scope: Scope =
    entity === "project" ? { kind: "project", id: row.id } : { kind: "org", id: row.orgId };
  try {
    client.dispatch(scope, [{ op: "restore", entity, id: row.id }]);
    showToast(`Restored ${row.name}`);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    showErrorToast(error);
  }
}
