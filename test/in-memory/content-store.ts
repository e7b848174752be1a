import { hideDocumentSecrets, hideRowSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import {
  createEmptyDocument,
  mergeRows,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import { commitEdits } from "@taptrail/core/edits/commit";
import { getNewProjectOrgId, getScopeSource } from "@taptrail/core/edits/edit-scope";
import type { StoredImage } from "@taptrail/core/edits/images";
import type { Change, Scope } from "@taptrail/protocol/changes";
import { listWritePermissions, type Edit } from "@taptrail/protocol/edits";
import { ApiError, isRefusal } from "@taptrail/protocol/errors";

/** Maps over the rules in `core`. `authorize(orgId, userId, permission)` throws to refuse. */
export function createContentStore({ authorize, canReadSecrets, onCommit }) {
  const documents = new Map<string, ContentDocument>();
  const images = new Map<string, StoredImage>();
  const receipts = new Map<string, Change | ApiError>();

  const getOrgId = ({ scope, tables }: ContentDocument) =>
    tables.project.get(scope.id)?.orgId ?? scope.id;

  /** Commits with no role check. `writeRows` sets the fields that only the server writes. */
  function commit(scope: Scope, edits: Edit[], writeRows?) {
    const current = documents.get(scope.id) ?? createEmptyDocument(scope);
    const orgId = getNewProjectOrgId(edits) ?? getOrgId(current);
    const folders = documents.get(orgId)!.tables.folder;
    const { document, change } = commitEdits(current, edits, {
      timestamp: new Date().toISOString(),
      images,
      folders,
      writeRows,
    });
    documents.set(scope.id, document);
    onCommit(orgId, change);
    return change;
  }

  function attemptWrite(scope: Scope, edits: Edit[], userId: string) {
    try {
      const document = documents.get(scope.id);
      const orgId = document ? getOrgId(document) : getNewProjectOrgId(edits);
      if (!orgId) throw new ApiError("invalid", "This project no longer exists");
      for (const permission of listWritePermissions(edits)) authorize(orgId, userId, permission);
      return commit(scope, edits);
    } catch (error) {
      if (isRefusal(error)) return error;
      throw error;
    }
  }

  return {
    documents,
    commit,
    addOrg: (id: string) => documents.set(id, createEmptyDocument({ kind: "org", id })),
    /** Stores an image and completes the screens that wait for it. */
    addImage(key: string, image: StoredImage) {
      images.set(key, image);
      for (const { scope, tables } of documents.values()) {
        if ([...tables.screen.values()].some((screen) => screen.imageKey === key))
          commit(scope, []);
      }
    },
    read(scope: Scope, userId: string) {
      const document = documents.get(scope.id);
      if (!document) throw new ApiError("not_found", "This project no longer exists");
      authorize(getOrgId(document), userId, "content.read");
      if (scope.kind === "project")
        return canReadSecrets(getOrgId(document), userId)
          ? document
          : hideDocumentSecrets(document);
      const projects = [...documents.values()].flatMap(({ tables }) => [
        ...tables.project.values(),
      ]);
      return {
        ...document,
        tables: mergeRows(document.tables, {
          project: projects.filter(({ orgId }) => orgId === scope.id),
        }),
      };
    },
    write(scope: Scope, edits: Edit[], userId: string, idempotencyKey?: string) {
      const receiptKey = `${userId}/${idempotencyKey}`;
      const outcome = receipts.get(receiptKey) ?? attemptWrite(scope, edits, userId);
      if (idempotencyKey) receipts.set(receiptKey, outcome);
      if (outcome instanceof ApiError) throw outcome;
      const orgId = getOrgId(documents.get(outcome.scope.id)!);
      return canReadSecrets(orgId, userId)
        ? outcome
        : { ...outcome, rows: hideRowSecrets(outcome.rows) };
    },
    resolveScope(edit: Edit): Scope {
      const source = getScopeSource(edit);
      if ("scope" in source) return source.scope;
      const document = [...documents.values()].find(({ tables }) =>
        tables[source.entity].has(source.id),
      );
      if (!document) throw new ApiError("invalid", `This ${source.entity} no longer exists`);
      return document.scope;
    },
  };
}
