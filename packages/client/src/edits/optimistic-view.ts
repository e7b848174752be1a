import {
  createEmptyDocument,
  mergeRows,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import { applyEdits } from "@taptrail/core/edits/apply-edits";
import { getNewProjectOrgId } from "@taptrail/core/edits/edit-scope";
import type { Scope } from "@taptrail/protocol/changes";
import type { Project } from "@taptrail/protocol/entities/project";
import { isRefusal } from "@taptrail/protocol/errors";
import type { DocumentStore } from "../documents/document-store";
import type { OpStore } from "./op-store";
import type { PendingOp } from "./pending-op";

interface CachedView {
  confirmed: ContentDocument | null;
  ops: PendingOp[];
  view: ContentDocument;
}

/** An op that no longer applies is either in `document` already or about to be refused. */
function applyOp(document: ContentDocument, { edits, createdAt }: PendingOp): ContentDocument {
  try {
    return { ...document, tables: applyEdits(document, edits, { timestamp: createdAt }).tables };
  } catch (error) {
    if (isRefusal(error)) return document;
    throw error;
  }
}

/** A document that holds only the project's row, for a project that is listed but not open. */
function createRowDocument(scope: Scope, project: Project | undefined): ContentDocument {
  const document = createEmptyDocument(scope);
  return project
    ? { ...document, tables: mergeRows(document.tables, { project: [project] }) }
    : document;
}

/** Confirmed documents with the pending ops applied. Results keep their identity until an input changes. */
export class OptimisticViews {
  private readonly documents: DocumentStore;
  private readonly opStore: OpStore;
  private readonly cache = new Map<string, CachedView>();

  constructor(documents: DocumentStore, opStore: OpStore) {
    this.documents = documents;
    this.opStore = opStore;
  }

  /** Calls `onChange` whenever any view may have changed. */
  subscribe(onChange: () => void): () => void {
    const unsubscribers = [
      this.documents.subscribe(onChange),
      this.opStore.state.subscribe(onChange),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  getView(scope: Scope): ContentDocument | null {
    const confirmed = this.documents.getReplica(scope).document;
    const { pendingOps } = this.opStore.state.getState();
    const ops =
      scope.kind === "org" ? pendingOps : pendingOps.filter((op) => op.scope.id === scope.id);
    const isCreatedLocally =
      scope.kind === "project" && getNewProjectOrgId(ops[0]?.edits ?? []) !== undefined;
    if (ops.length === 0 || (!confirmed && !isCreatedLocally)) return confirmed;

    const cached = this.cache.get(scope.id);
    const isPrefix =
      cached?.confirmed === confirmed && cached.ops.every((op, index) => op === ops[index]);
    if (isPrefix && cached.ops.length === ops.length) return cached.view;
    const base = confirmed ?? createEmptyDocument(scope);
    const [start, remainingOps] = isPrefix
      ? [cached.view, ops.slice(cached.ops.length)]
      : [base, ops];
    const view =
      scope.kind === "org" ? this.buildOrgView(base, ops) : remainingOps.reduce(applyOp, start);
    this.cache.set(scope.id, { confirmed, ops, view });
    return view;
  }

  /** The view that an edit applies to. A project that is not open can still be renamed, moved or deleted. */
  getEditableView(scope: Scope): ContentDocument {
    const view = this.getView(scope);
    if (view) return view;
    const listedRows = this.documents
      .listOrgScopes()
      .map((org) => this.getView(org)?.tables.project.get(scope.id));
    return createRowDocument(scope, listedRows.find(Boolean));
  }

  private buildOrgView(confirmed: ContentDocument, ops: PendingOp[]): ContentDocument {
    const orgId = confirmed.scope.id;
    const view = ops.filter((op) => op.scope.id === orgId).reduce(applyOp, confirmed);
    const projects = new Map(view.tables.project);
    for (const id of new Set(
      ops.filter((op) => op.scope.kind === "project").map((op) => op.scope.id),
    )) {
      const project = this.getPendingProject({ kind: "project", id }, projects.get(id), ops);
      if (project?.orgId === orgId) projects.set(id, project);
    }
    return { ...view, tables: { ...view.tables, project: projects } };
  }

  private getPendingProject(
    scope: Scope,
    listedProject: Project | undefined,
    ops: PendingOp[],
  ): Project | undefined {
    const view = this.getView(scope);
    if (view || !listedProject) return view?.tables.project.get(scope.id);
    const rowView = ops
      .filter((op) => op.scope.id === scope.id)
      .reduce(applyOp, createRowDocument(scope, listedProject));
    const { screenCount, coverImages, startScreenId } = listedProject;
    return {
      ...listedProject,
      ...rowView.tables.project.get(scope.id),
      screenCount,
      coverImages,
      startScreenId,
    };
  }
}
