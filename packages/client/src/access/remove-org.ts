import { getNewProjectOrgId } from "@taptrail/core/edits/edit-scope";
import { ORGS_QUERY_KEY } from "../orgs-query";
import { QUERY_KEY_PREFIX } from "../storage/query-persistence";
import type { SyncClient } from "../sync-client";

/** Includes the projects that were never opened, and so have no stored document. */
async function listProjectIds(
  { documents, opStore }: SyncClient,
  orgId: string,
): Promise<string[]> {
  const orgReplica = documents.getReplica({ kind: "org", id: orgId });
  await orgReplica.hydrate();
  const creations = opStore.listOps().filter((op) => getNewProjectOrgId(op.edits) === orgId);
  return [
    ...(orgReplica.document?.tables.project.keys() ?? []),
    ...creations.map((op) => op.scope.id),
  ];
}

/** Deletes what the device holds of an org that the user no longer belongs to, unsent work included. */
export async function removeOrg(client: SyncClient, orgId: string): Promise<void> {
  const { documents, drafts, opStore, queryClient, storage } = client;
  client.accessReduced.emit(orgId);
  client.orgRemoved.emit(orgId);
  // Other queries do not record their org, so all of them are dropped and refetched.
  void queryClient.resetQueries({
    predicate: ({ queryKey: [name] }) => name !== "document" && name !== ORGS_QUERY_KEY[0],
  });

  const projectIds = await listProjectIds(client, orgId);
  const storedScopes = await documents.removeOrg(orgId);
  const scopeIds = new Set([orgId, ...projectIds, ...storedScopes.map((scope) => scope.id)]);
  const ops = opStore.listOps().filter((op) => scopeIds.has(op.scope.id));
  drafts.deleteScopes(scopeIds);
  await Promise.all(ops.map((op) => opStore.deleteOp(op)));
  if (ops.length > 0) client.opsDiscarded.emit(ops.length);

  await storage.write([{ type: "delete-prefix", prefix: QUERY_KEY_PREFIX }]);
  await queryClient.invalidateQueries({ queryKey: ORGS_QUERY_KEY });
}
