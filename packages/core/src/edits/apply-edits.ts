import type { Edit, EntityEdit } from "@taptrail/protocol/edits";
import { ENTITIES, type EntityName, type Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import { listLiveRows, type ContentDocument, type Tables } from "../documents/document";
import { EditBatch, type RowWrite } from "./edit-batch";
import { attachImages, resolveImageSize, type StoredImages } from "./images";
import { rebasePositions } from "./rules/base-image";
import { refreshProject } from "./rules/project";
import { ENTITY_RULES } from "./rules/registry";
import { reconcileSharedBehavior } from "./rules/shared-behavior";
import { propagateSharedHotspots } from "./rules/shared-hotspot";
import { distributeSharedPins } from "./rules/shared-pins";
import { isPublishedTest } from "./rules/test";

export const RESTORE_WINDOW_MS = LIMITS.restoreDays * 24 * 60 * 60 * 1000;

export interface EditOptions {
  timestamp: string;
  /** Stored images by key. Only the server knows them. */
  images?: StoredImages;
  /** Writes fields that no edit can, such as a test's status. Runs after the edits. */
  writeRows?: (batch: EditBatch) => void;
}

export interface EditResult {
  tables: Tables;
  writes: RowWrite[];
}

export function isRestorable(row: Row, nowMs: number): boolean {
  return row.deletedAt !== null && nowMs - Date.parse(row.deletedAt) < RESTORE_WINDOW_MS;
}

/** A version outlives the restore window, and an expired tombstone may not be purged yet. */
function canRestoreRow(batch: EditBatch, row: Row): boolean {
  const isVersionRestore = batch.isExplicit(batch.scope.id, "restoredVersionId");
  return isVersionRestore || isRestorable(row, Date.parse(batch.timestamp));
}

function checkScope(batch: EditBatch, { entity, op }: Edit): void {
  if (ENTITIES[entity].scopeKind !== batch.scope.kind) {
    throw new ApiError("invalid", `This ${entity} belongs to another document`);
  }
  const managesProject = entity === "project" && op !== "update";
  if (batch.scope.kind === "project" && !managesProject)
    batch.requireRow("project", batch.scope.id);
}

function applyEdit<E extends EntityName>(batch: EditBatch, edit: EntityEdit<E>): void {
  const { entity, id } = edit;
  const row: Row<E> | undefined = batch.tables[entity].get(id);
  if (edit.op === "create") {
    if (row) throw new ApiError("invalid", `This ${entity} already exists`, { field: "id" });
    const baseRow = { ...ENTITIES[entity].defaults, id, version: 0, deletedAt: null };
    ENTITY_RULES[entity].createRow(batch, baseRow, edit.payload);
  } else if (edit.op === "update") {
    ENTITY_RULES[entity].updateRow(batch, batch.requireRow(entity, id), edit.payload);
  } else if (!row) {
    throw new ApiError("invalid", `This ${entity} no longer exists`);
  } else if (edit.op === "delete") {
    if (edit.onlyIfDraft && isPublishedTest(row))
      throw new ApiError("invalid", "This test was published in the meantime, so it was kept");
    batch.putRow(entity, { ...row, deletedAt: row.deletedAt ?? batch.timestamp }, []);
  } else if (row.deletedAt === null || canRestoreRow(batch, row)) {
    batch.putRow(entity, { ...row, deletedAt: null }, []);
  } else {
    throw new ApiError(
      "invalid",
      `This ${entity} was deleted more than ${LIMITS.restoreDays} days ago`,
    );
  }
}

function validateWrite<E extends EntityName>(
  batch: EditBatch,
  { entity, after }: RowWrite<E>,
): void {
  if (after.deletedAt === null) ENTITY_RULES[entity].validateRow?.(batch, after);
}

function checkRowCounts(tables: Tables, writes: RowWrite[]): void {
  const additions = writes.filter(
    ({ before, after }) => after.deletedAt === null && before?.deletedAt !== null,
  );
  for (const entity of new Set(additions.map((write) => write.entity))) {
    const limit = ENTITIES[entity].maxRowCount;
    if (tables[entity].size > limit && listLiveRows<Row>(tables[entity]).length > limit) {
      throw new ApiError("invalid", `This would pass the limit of ${limit} ${entity}s`);
    }
  }
}

/** Applies `edits` atomically. The client, the server and the in-memory server all run this. */
export function applyEdits(
  document: ContentDocument,
  edits: readonly Edit[],
  options: EditOptions,
): EditResult {
  const images = options.images ?? new Map();
  const batch = new EditBatch(document, edits, options.timestamp);
  for (const edit of edits) {
    checkScope(batch, edit);
    applyEdit(batch, resolveImageSize(edit, images));
  }
  propagateSharedHotspots(batch, edits);
  rebasePositions(batch, edits);
  reconcileSharedBehavior(batch);
  distributeSharedPins(batch, edits);
  options.writeRows?.(batch);
  attachImages(batch, images);
  refreshProject(batch, document.tables.project.get(document.scope.id)?.startScreenId ?? null);

  const writes = batch.listWrites();
  for (const write of writes) validateWrite(batch, write);
  checkRowCounts(batch.tables, writes);
  return { tables: batch.tables, writes };
}
