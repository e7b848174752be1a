import { hideDocumentSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import { isSecretVariable } from "@taptrail/core/api-docs/secrets/recognize";
import { SecretFilter } from "@taptrail/core/api-docs/secrets/secret-filter";
import { listVariableEntries } from "@taptrail/core/api-docs/variables";
import type { ContentDocument } from "@taptrail/core/documents/document";
import { getNewProjectOrgId } from "@taptrail/core/edits/edit-scope";
import type { Org } from "@taptrail/protocol/accounts";
import { editSchema, type Edit } from "@taptrail/protocol/edits";
import type { Environment, VariableChange } from "@taptrail/protocol/entities/environment";
import { hasPermission } from "@taptrail/protocol/roles";
import { ORGS_QUERY_KEY } from "../orgs-query";
import { QUERY_KEY_PREFIX } from "../storage/query-persistence";
import type { SyncClient } from "../sync-client";

/** Followed by an org's id. Present while the device holds none of that org's secrets. */
const MARKER_KEY_PREFIX = "secrets-removed/";

/** A row that was cached before variables had marks has none, so its secrets are recognised here. */
function hideCachedSecrets(document: ContentDocument): ContentDocument {
  const entries = [...document.tables.environment].map(([id, row]): [string, Environment] => {
    const recognizedKeys = listVariableEntries(row.variables)
      .filter(({ key, value }) => isSecretVariable(key, value))
      .map(({ key }) => key);
    return [id, { ...row, secretKeys: [...new Set([...row.secretKeys, ...recognizedKeys])] }];
  });
  return hideDocumentSecrets({
    ...document,
    tables: { ...document.tables, environment: new Map(entries) },
  });
}

async function removeOrgSecrets(client: SyncClient, { id, role }: Org): Promise<void> {
  const { documents, drafts, history, queryClient, storage } = client;
  const markerKey = MARKER_KEY_PREFIX + id;
  const isMarked = (await storage.read(markerKey)) !== null;
  if (hasPermission(role, "secrets.read")) {
    if (isMarked) await storage.write([{ type: "delete", key: markerKey }]);
    return;
  }
  if (isMarked) return;

  const scopes = await documents.rewriteOrgProjects(id, hideCachedSecrets);
  const scopeIds = new Set(scopes.map((scope) => scope.id));
  for (const keyPrefix of ["endpoint/", "environment/"]) drafts.deleteScopes(scopeIds, keyPrefix);
  for (const scopeId of scopeIds) history.state.setState({ [scopeId]: { undo: [], redo: [] } });
  const queryKey = ["activity", id];
  void queryClient.resetQueries({ queryKey });
  await storage.write([
    { type: "delete", key: QUERY_KEY_PREFIX + JSON.stringify(queryKey) },
    { type: "put", key: markerKey, value: "" },
  ]);
}

/** `edit` without the secret values that it writes. Trying it again then leaves those alone. */
function omitSecretValues(edit: Edit, document: ContentDocument | null): Edit {
  if (edit.op !== "create" && edit.op !== "update") return edit;
  if (edit.entity === "endpoint")
    return editSchema.parse({ ...edit, payload: new SecretFilter().redactEndpoint(edit.payload) });
  if (edit.entity !== "environment") return edit;
  const { variables = {}, variableChanges = [], secretKeys = [] } = edit.payload;
  const markedKeys = [
    ...secretKeys,
    ...(document?.tables.environment.get(edit.id)?.secretKeys ?? []),
  ];
  const changes: VariableChange[] = [...listVariableEntries(variables), ...variableChanges];
  const ordinaryChanges = changes.filter(
    ({ key, value, isSecret }) =>
      !value || !(isSecret || markedKeys.includes(key) || isSecretVariable(key, value)),
  );
  if (ordinaryChanges.length === changes.length) return edit;
  const replacement = { variables: undefined, variableChanges: ordinaryChanges };
  return editSchema.parse({ ...edit, payload: { ...edit.payload, ...replacement } });
}

/** A viewer's pending ops are all refused, so only the refused ones stay on the device. */
async function removeRefusedSecrets(
  { documents, opStore }: SyncClient,
  orgs: readonly Org[],
): Promise<void> {
  const viewedOrgIds = orgs
    .filter(({ role }) => !hasPermission(role, "secrets.read"))
    .map(({ id }) => id);
  if (viewedOrgIds.length === 0) return;
  for (const op of opStore.state.getState().refusedOps) {
    const replica = documents.getReplica(op.scope);
    await replica.hydrate();
    const orgId =
      getNewProjectOrgId(op.edits) ?? replica.document?.tables.project.get(op.scope.id)?.orgId;
    if (!viewedOrgIds.includes(orgId ?? "") || !opStore.listOps().includes(op)) continue;
    const edits = op.edits.map((edit) => omitSecretValues(edit, replica.document));
    if (JSON.stringify(edits) !== JSON.stringify(op.edits)) await opStore.saveOp({ ...op, edits });
  }
}

/** Clears the device of the secrets of each org where the user is a viewer, after a demotion or an upgrade. */
export function watchSecretAccess(client: SyncClient): () => void {
  const { opStore, queryClient } = client;
  let knownOrgs: Org[] = [];
  // A failed removal leaves no marker, so the next start repeats it.
  const ignoreFailure = (removal: Promise<void>): void => void removal.catch(() => {});

  function checkOrgs(): void {
    const orgs = queryClient.getQueryData<Org[]>(ORGS_QUERY_KEY);
    if (!orgs || orgs === knownOrgs) return;
    knownOrgs = orgs;
    for (const org of orgs) ignoreFailure(removeOrgSecrets(client, org));
    ignoreFailure(removeRefusedSecrets(client, orgs));
  }

  checkOrgs();
  const stopQueryWatch = queryClient.getQueryCache().subscribe(checkOrgs);
  const stopOpWatch = opStore.state.subscribe(() =>
    ignoreFailure(removeRefusedSecrets(client, knownOrgs)),
  );
  return () => {
    stopQueryWatch();
    stopOpWatch();
  };
}
