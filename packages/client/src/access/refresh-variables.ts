import type { ContentDocument } from "@taptrail/core/documents/document";
import type { Org } from "@taptrail/protocol/accounts";
import type { Scope } from "@taptrail/protocol/changes";
import { hasPermission } from "@taptrail/protocol/roles";
import type { SocketEvent } from "@taptrail/protocol/socket-events";
import { getDocumentPrefix } from "../documents/document-log";
import { ORGS_QUERY_KEY } from "../orgs-query";
import type { SyncClient } from "../sync-client";

type RefreshDependencies = Pick<SyncClient, "documents" | "queryClient" | "storage">;

function hasVariableValues({ tables }: ContentDocument): boolean {
  return [...tables.environment.values()].some(({ variables }) =>
    Object.values(variables).some(Boolean),
  );
}

async function refreshProject(
  { documents, storage }: RefreshDependencies,
  scope: Scope,
  serverVersion: number,
): Promise<void> {
  // The stored version spares reading every unchanged document at each start.
  const checkedVersionKey = `${getDocumentPrefix(scope)}variables-checked`;
  if (Number(await storage.read(checkedVersionKey)) >= serverVersion) return;

  const replica = documents.getReplica(scope);
  const mayHoldSecret = (): boolean =>
    replica.document !== null &&
    replica.document.version < serverVersion &&
    hasVariableValues(replica.document);
  await replica.hydrate();
  if (mayHoldSecret()) await replica.fetchDocument();
  // The fetch may have joined a request that started before `serverVersion`.
  if (!mayHoldSecret())
    await storage.write([{ type: "put", key: checkedVersionKey, value: String(serverVersion) }]);
}

async function refreshOrg(
  dependencies: RefreshDependencies,
  orgId: string,
  versionsByScopeId: Record<string, number>,
): Promise<void> {
  const orgs = dependencies.queryClient.getQueryData<Org[]>(ORGS_QUERY_KEY);
  const role = orgs?.find(({ id }) => id === orgId)?.role;
  if (!role || hasPermission(role, "secrets.read")) return;
  const scopes = await dependencies.documents.listStoredProjects(orgId);
  await Promise.all(
    scopes.map((scope) => refreshProject(dependencies, scope, versionsByScopeId[scope.id] ?? 0)),
  );
}

/**
 * Refetches a viewer's stored projects that `event` shows to be out of date, open or not, because a
 * change that the device has missed may have made one of their variables secret.
 */
export function refreshVariables(dependencies: RefreshDependencies, event: SocketEvent): void {
  // The next heartbeat repeats a refresh that fails.
  const startRefresh = (orgId: string, versionsByScopeId: Record<string, number>): void =>
    void refreshOrg(dependencies, orgId, versionsByScopeId).catch(() => {});

  if (event.type === "heartbeat")
    for (const [orgId, versions] of Object.entries(event.versions)) startRefresh(orgId, versions);
  else if ("rows" in event && event.rows === null)
    startRefresh(event.orgId, { [event.scope.id]: event.version });
}
