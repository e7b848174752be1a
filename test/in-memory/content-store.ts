import { hideDocumentSecrets, hideRowSecrets } from "@taptrail/core/api-docs/secrets/hide-secrets";
import {
  createEmptyDocument,
  mergeRows,
  type ContentDocument,
} from "@taptrail/core/documents/document";
import { selectProjectView } from "@taptrail/core/documents/project-view";
import { commitEdits } from "@taptrail/core/edits/commit";
import { getNewProjectOrgId, getScopeSource } from "@taptrail/core/edits/edit-scope";
import type { StoredImage } from "@taptrail/core/edits/images";
import {
  findLabelChanges,
  listRepositionedHotspots,
  writeLabels,
} from "@taptrail/core/screen-reading/hotspot-labels";
import { planReadingWrites } from "@taptrail/core/screen-reading/reading-writes";
import type { Change, Scope } from "@taptrail/protocol/changes";
import { listWritePermissions, type Edit } from "@taptrail/protocol/edits";
import { ApiError, isRefusal } from "@taptrail/protocol/errors";
import type { ScreenReading, ScreenReadings } from "@taptrail/protocol/screen-reading";

/** Maps over the rules in `core`. `authorize(orgId, userId, permission)` throws to refuse. */
export function createContentStore({ authorize, canReadSecrets, onCommit, onReading }) {
  const documents = new Map<string, ContentDocument>();
  const images = new Map<string, StoredImage>();
  const readingsByOrgId = new Map<string, ScreenReadings>();
  const receipts = new Map<string, Change | ApiError>();

  const getOrgId = ({ scope, tables }: ContentDocument) =>
    tables.project.get(scope.id)?.orgId ?? scope.id;
  const getReadings = (orgId: string) => readingsByOrgId.get(orgId) ?? new Map();

  /** Commits with no role check. `writeRows` sets the fields that only the server writes. */
  function commit(scope: Scope, edits: Edit[], writeRows?) {
    const current = documents.get(scope.id) ?? createEmptyDocument(scope);
    const orgId = getNewProjectOrgId(edits) ?? getOrgId(current);
    const folders = documents.get(orgId)!.tables.folder;
    const options = { timestamp: new Date().toISOString(), images, folders };
    const { document: unlabeledDocument, writes } = commitEdits(current, edits, {
      ...options,
      writeRows,
    });
    const { tables } = unlabeledDocument;
    const hotspots = listRepositionedHotspots(tables, writes);
    const { document, change } = commitEdits(current, edits, {
      ...options,
      writeRows(batch) {
        writeRows?.(batch);
        writeLabels(batch, findLabelChanges(tables, hotspots, getReadings(orgId)));
      },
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

  const store = {
    documents,
    commit,
    getReadings,
    addOrg: (id: string) => documents.set(id, createEmptyDocument({ kind: "org", id })),
    /** Stores an image and completes the screens that wait for it. */
    addImage(key: string, image: StoredImage) {
      images.set(key, image);
      for (const { scope, tables } of documents.values()) {
        if ([...tables.screen.values()].some((screen) => screen.imageKey === key))
          commit(scope, []);
      }
    },
    /** Does what the `read-screens` job does once it has recognised `reading` in a screen's image. */
    addReading(projectId: string, screenId: string, reading: ScreenReading) {
      const document = documents.get(projectId)!;
      const view = selectProjectView(document)!;
      const screen = view.screensById.get(screenId)!;
      const { orgId } = view.project;
      readingsByOrgId.set(orgId, new Map(getReadings(orgId)).set(screen.imageKey, reading));
      const writeRows = planReadingWrites(view, screen, reading);
      if (writeRows) commit(document.scope, [], writeRows);
      onReading(orgId, projectId);
    },
    readProject(id: string, userId: string) {
      const view = selectProjectView(store.read({ kind: "project", id }, userId));
      if (!view) throw new ApiError("not_found", "This project no longer exists");
      return view;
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
  return store;
}
