import type { QueryClient } from "@tanstack/query-core";
import {
  applyChange,
  createDocument,
  createEmptyDocument,
  mergeRows,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import type { Change, Scope } from "@taptrail/protocol/changes";
import type { Project } from "@taptrail/protocol/entities/project";
import { getDocumentRoute } from "@taptrail/protocol/routes/content";
import type { Backend } from "../transport/backend";
import { isProjectCreation, type DocumentLog } from "./document-log";

export interface ReplicaDependencies {
  backend: Backend;
  queryClient: QueryClient;
  log: DocumentLog;
}

interface DocumentQueryOptions {
  queryKey: string[];
  queryFn(): Promise<ContentDocument>;
  staleTime: number;
  gcTime: number;
  structuralSharing(cachedDocument: unknown, document: unknown): unknown;
}

/** The confirmed state of one document, mirrored into react-query and onto disk. */
export class DocumentReplica {
  readonly scope: Scope;
  readonly queryOptions: DocumentQueryOptions;
  document: ContentDocument | null = null;
  private readonly dependencies: ReplicaDependencies;
  /** Changes that arrived ahead of their predecessor, or during a fetch. */
  private readonly bufferedChanges = new Map<number, Change>();
  private bufferedProjects: Project[] = [];
  private hydration: Promise<void> | null = null;
  private activeFetch: Promise<ContentDocument> | null = null;

  constructor(scope: Scope, dependencies: ReplicaDependencies) {
    this.scope = scope;
    this.dependencies = dependencies;
    this.queryOptions = {
      queryKey: ["document", scope.kind, scope.id],
      queryFn: () => this.fetchDocument(),
      staleTime: Infinity,
      gcTime: Infinity,
      // react-query stores a fetch result asynchronously, by when a change may have superseded it.
      structuralSharing: (_cachedDocument, document) => this.document ?? document,
    };
  }

  hydrate(): Promise<void> {
    this.hydration ??= this.dependencies.log.readDocument(this.scope).then((storedDocument) => {
      // Socket events alone can have built a newer copy of a new project.
      if (storedDocument && storedDocument.version >= (this.document?.version ?? 0))
        this.publishDocument(storedDocument);
    });
    return this.hydration;
  }

  /** Concurrent callers share one request, so an older snapshot cannot arrive after a newer one. */
  fetchDocument(): Promise<ContentDocument> {
    this.activeFetch ??= this.replaceDocument().finally(() => (this.activeFetch = null));
    return this.activeFetch;
  }

  /** Refetches now if the document is on screen, and otherwise when it next is. */
  invalidate(): void {
    void this.dependencies.queryClient.invalidateQueries(
      { queryKey: this.queryOptions.queryKey },
      { cancelRefetch: false },
    );
  }

  /** Replaces the document in memory and on disk, where its earlier changes are deleted too. */
  async rewriteDocument(transform: (document: ContentDocument) => ContentDocument): Promise<void> {
    await Promise.allSettled([this.hydrate(), this.activeFetch]);
    if (!this.document) return;
    const document = transform(this.document);
    this.dependencies.log.writeSnapshot(document);
    this.publishDocument(document);
    this.invalidate();
  }

  receiveChange(change: Change): void {
    const baseDocument =
      this.document ?? (isProjectCreation(change) ? createEmptyDocument(this.scope) : null);
    if (baseDocument || this.activeFetch) this.bufferedChanges.set(change.version, change);
    if (baseDocument) this.publishDocument(baseDocument);
  }

  receiveListedProject(project: Project): void {
    if (this.activeFetch) this.bufferedProjects.push(project);
    if (
      !this.document ||
      (this.document.tables.project.get(project.id)?.version ?? 0) >= project.version
    )
      return;
    this.dependencies.log.writeListedProject(project);
    this.publishDocument({
      ...this.document,
      tables: mergeRows(this.document.tables, { project: [project] }),
    });
  }

  private async replaceDocument(): Promise<ContentDocument> {
    this.bufferedProjects = [];
    this.bufferedChanges.clear();
    await this.hydrate();
    const snapshot = createDocument(
      await this.dependencies.backend.call(getDocumentRoute, { params: this.scope }),
    );
    const document = {
      ...snapshot,
      tables: mergeRows(snapshot.tables, { project: this.bufferedProjects }),
    };
    this.dependencies.log.writeSnapshot(document);
    return this.publishDocument(document);
  }

  private publishDocument(baseDocument: ContentDocument): ContentDocument {
    let document = baseDocument;
    for (const change of [...this.bufferedChanges.values()].sort(
      (first, second) => first.version - second.version,
    )) {
      if (change.version === document.version + 1) {
        document = applyChange(document, change);
        this.dependencies.log.appendChange(change);
      }
      if (change.version <= document.version && !this.activeFetch)
        this.bufferedChanges.delete(change.version);
    }
    if (document === this.document) return document;
    this.document = document;
    const { queryClient } = this.dependencies;
    const { queryKey } = this.queryOptions;
    const state = queryClient.getQueryState(queryKey);
    queryClient.setQueryData(queryKey, document);
    // setQueryData marks a query as fresh, but only a fetch shows that no change is missing.
    if (!state || state.isInvalidated)
      void queryClient.invalidateQueries({ queryKey, refetchType: "none" });
    return document;
  }
}
