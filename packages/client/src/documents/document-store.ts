import type { ContentDocument } from "@taptrail/core/documents/document";
import type { Change, Scope } from "@taptrail/protocol/changes";
import type { DocumentEvent } from "@taptrail/protocol/socket-events";
import { DocumentReplica, type ReplicaDependencies } from "./document-replica";

/** How long a missing change may lag behind its successor before the document is refetched. */
const GAP_TIMEOUT_MS = 200;

/** Routes changes from responses, the socket and other tabs to the replica that they belong to. */
export class DocumentStore {
  private readonly dependencies: ReplicaDependencies;
  private readonly replicas = new Map<string, DocumentReplica>();

  constructor(dependencies: ReplicaDependencies) {
    this.dependencies = dependencies;
  }

  getReplica(scope: Scope): DocumentReplica {
    const key = `${scope.kind}/${scope.id}`;
    const replica = this.replicas.get(key) ?? new DocumentReplica(scope, this.dependencies);
    this.replicas.set(key, replica);
    return replica;
  }

  /** Calls `onChange` whenever any confirmed document may have changed. */
  subscribe(onChange: () => void): () => void {
    return this.dependencies.queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === "updated" && query.queryKey[0] === "document") onChange();
    });
  }

  listOrgScopes(): Scope[] {
    return [...this.replicas.values()]
      .map((replica) => replica.scope)
      .filter((scope) => scope.kind === "org");
  }

  /** Resolves once any stored copy of the document contains `change`. */
  async storeChange(change: Change): Promise<void> {
    const replica = this.getReplica(change.scope);
    await replica.hydrate();
    for (const project of change.rows.project ?? [])
      await this.getReplica({ kind: "org", id: project.orgId }).hydrate();
    this.receiveChange(change);
    const isBehind = (): boolean =>
      replica.document !== null && replica.document.version < change.version;
    if (isBehind()) await replica.fetchDocument();
    // The first call may have joined a request that started before `change` was committed.
    if (isBehind()) await replica.fetchDocument();
    await this.dependencies.log.flush();
  }

  receiveChange(change: Change): void {
    this.getReplica(change.scope).receiveChange(change);
    for (const project of change.rows.project ?? []) {
      this.getReplica({ kind: "org", id: project.orgId }).receiveListedProject(project);
    }
  }

  receiveEvent({ orgId, scope, version, rows }: DocumentEvent): void {
    if (rows) this.receiveChange({ scope, version, rows });
    else this.getReplica({ kind: "org", id: orgId }).invalidate();
    const replica = this.getReplica(scope);
    const isBehind = (): boolean => (replica.document?.version ?? 0) < version;
    if (isBehind()) setTimeout(() => isBehind() && replica.invalidate(), GAP_TIMEOUT_MS);
  }

  /** Invalidates each document of the org that is behind `versions`. */
  receiveVersions(orgId: string, versions: Record<string, number>): void {
    const orgReplica = this.getReplica({ kind: "org", id: orgId });
    const getListedVersion = (scopeId: string): number | undefined =>
      scopeId === orgId
        ? orgReplica.document?.version
        : orgReplica.document?.tables.project.get(scopeId)?.version;
    const entries = Object.entries(versions);
    if (entries.some(([scopeId, version]) => (getListedVersion(scopeId) ?? 0) < version))
      orgReplica.invalidate();
    for (const [scopeId, version] of entries) {
      const replica = this.replicas.get(`project/${scopeId}`);
      if (replica?.document && replica.document.version < version) replica.invalidate();
    }
  }

  async listStoredProjects(orgId: string): Promise<Scope[]> {
    const scopes = await this.dependencies.log.listOrgScopes(orgId);
    return scopes.filter(({ kind }) => kind === "project");
  }

  /** Applies `transform` to each stored project of an org, and returns their scopes. */
  async rewriteOrgProjects(
    orgId: string,
    transform: (document: ContentDocument) => ContentDocument,
  ): Promise<Scope[]> {
    const scopes = await this.listStoredProjects(orgId);
    await Promise.all(scopes.map((scope) => this.getReplica(scope).rewriteDocument(transform)));
    await this.dependencies.log.flush();
    return scopes;
  }

  /** Removes an org's documents from memory and from disk, and returns their scopes. */
  async removeOrg(orgId: string): Promise<Scope[]> {
    const { log, queryClient } = this.dependencies;
    const scopes = await log.deleteOrgDocuments(orgId);
    for (const scope of scopes) {
      const replica = this.getReplica(scope);
      replica.document = null;
      void queryClient.resetQueries({ queryKey: replica.queryOptions.queryKey });
    }
    return scopes;
  }
}
