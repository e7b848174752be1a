import {
  applyChange,
  createDocument,
  createSnapshot,
  mergeRows,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import { changeSchema, scopeSchema, type Change, type Scope } from "@taptrail/protocol/changes";
import type { Project } from "@taptrail/protocol/entities/project";
import { ENTITIES } from "@taptrail/protocol/entities/registry";
import { parseJson } from "@taptrail/protocol/parse-json";
import type { KeyValueStore, StorageWrite } from "../storage/key-value-store";

const COMPACTION_THRESHOLD = 200;

/** Stores a document as a snapshot plus later changes, so one edit writes only its own rows. */
export interface DocumentLog {
  /** Returns null when the document is not stored, or storage cannot be read. */
  readDocument(scope: Scope): Promise<ContentDocument | null>;
  writeSnapshot(document: ContentDocument): void;
  appendChange(change: Change): void;
  /** Updates the copy of `project` in its org's document. */
  writeListedProject(project: Project): void;
  listOrgScopes(orgId: string): Promise<Scope[]>;
  /** Returns the scopes of the deleted documents. */
  deleteOrgDocuments(orgId: string): Promise<Scope[]>;
  /** Resolves when every write made so far has ended. */
  flush(): Promise<void>;
}

/** Every key with this prefix is deleted with the document, and when a snapshot replaces it. */
export function getDocumentPrefix({ kind, id }: Scope): string {
  return `document/${kind}/${id}/`;
}

function getIndexPrefix(orgId: string): string {
  return `document-index/${orgId}/`;
}

function createIndexWrite(orgId: string, scope: Scope): StorageWrite {
  return { type: "put", key: getIndexPrefix(orgId) + scope.id, value: JSON.stringify(scope) };
}

/** A project's first change lists all of its rows, so it serves as a snapshot. */
export function isProjectCreation({ scope, version }: Change): boolean {
  return scope.kind === "project" && version === 1;
}

export function createDocumentLog(storage: KeyValueStore): DocumentLog {
  let lastWrite = Promise.resolve();

  // The server holds the same data, so a full disk must not block the edit queue.
  function write(...writes: StorageWrite[]): void {
    lastWrite = storage.write(writes).catch(() => {});
  }

  function writeSnapshot(document: ContentDocument): void {
    const { scope, tables } = document;
    const prefix = getDocumentPrefix(scope);
    const orgId = tables.project.get(scope.id)?.orgId ?? scope.id;
    write({ type: "delete-prefix", prefix }, createIndexWrite(orgId, scope), {
      type: "put",
      key: `${prefix}snapshot`,
      value: JSON.stringify(createSnapshot(document)),
    });
  }

  async function readDocument(scope: Scope): Promise<ContentDocument | null> {
    const prefix = getDocumentPrefix(scope);
    const [snapshotText, changeEntries, projectEntries] = await Promise.all([
      storage.read(`${prefix}snapshot`),
      storage.list(`${prefix}change/`),
      storage.list(`${prefix}project/`),
    ]);
    const changes = changeEntries.flatMap(({ value }) => parseJson(changeSchema, value) ?? []);
    const snapshot = parseJson(changeSchema, snapshotText ?? "") ?? changes.find(isProjectCreation);
    if (!snapshot) return null;

    let document = createDocument(snapshot);
    for (const change of changes) {
      if (change.version === document.version + 1) document = applyChange(document, change);
    }
    const project = projectEntries.flatMap(
      ({ value }) => parseJson(ENTITIES.project.schemas.row, value) ?? [],
    );
    document = { ...document, tables: mergeRows(document.tables, { project }) };
    if (changeEntries.length > COMPACTION_THRESHOLD) writeSnapshot(document);
    return document;
  }

  async function listOrgScopes(orgId: string): Promise<Scope[]> {
    const entries = await storage.list(getIndexPrefix(orgId));
    return entries.flatMap(({ value }) => parseJson(scopeSchema, value) ?? []);
  }

  return {
    listOrgScopes,
    readDocument: (scope) => readDocument(scope).catch(() => null),
    writeSnapshot,
    appendChange(change) {
      const key = `${getDocumentPrefix(change.scope)}change/${String(change.version).padStart(10, "0")}`;
      const createdProjects = isProjectCreation(change) ? (change.rows.project ?? []) : [];
      write(
        { type: "put", key, value: JSON.stringify(change) },
        ...createdProjects.map(({ orgId }) => createIndexWrite(orgId, change.scope)),
      );
    },
    writeListedProject(project) {
      const key = `${getDocumentPrefix({ kind: "org", id: project.orgId })}project/${project.id}`;
      write({ type: "put", key, value: JSON.stringify(project) });
    },
    async deleteOrgDocuments(orgId) {
      const scopes = await listOrgScopes(orgId);
      const prefixes = [getIndexPrefix(orgId), ...scopes.map(getDocumentPrefix)];
      await storage.write(prefixes.map((prefix) => ({ type: "delete-prefix", prefix })));
      return scopes;
    },
    flush: () => lastWrite,
  };
}
