import type { Edit, EntityEdit } from "@taptrail/protocol/edits";
import { ENTITIES, type EntityName, type Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import { listLiveRows, type ContentDocument, type Tables } from "../documents/document";
import { Draft, type RowWrite } from "./draft";
import { attachImages, resolveImageSize, type StoredImages } from "./images";
import { refreshProject } from "./rules/project";
import { ENTITY_RULES } from "./rules/registry";
import { propagateSharedHotspots } from "./rules/shared-hotspot";

export const RESTORE_WINDOW_MS = LIMITS.restoreDays * 24 * 60 * 60 * 1000;

export interface EditOptions {
  timestamp: string;
  /** Stored images by key. Only the server knows them. */
  images?: StoredImages;
  /** Writes fields that no edit can, such as a test's status. Runs after the edits. */
  writeRows?: (draft: Draft) => void;
}

export interface EditResult {
  tables: Tables;
  writes: RowWrite[];
}

export function isRestorable(row: Row, nowMs: number): boolean {
  return row.deletedAt !== null && nowMs - Date.parse(row.deletedAt) < RESTORE_WINDOW_MS;
}

function checkScope(draft: Draft, { entity, op }: Edit): void {
  if (ENTITIES[entity].scopeKind !== draft.scope.kind) {
    throw new ApiError("invalid", `This ${entity} belongs to another document`);
  }
  const managesProject = entity === "project" && op !== "update";
  if (draft.scope.kind === "project" && !managesProject)
    draft.requireRow("project", draft.scope.id);
}

function applyEdit<E extends EntityName>(draft: Draft, edit: EntityEdit<E>): void {
  const { entity, id } = edit;
  const row: Row<E> | undefined = draft.tables[entity].get(id);
  if (edit.op === "create") {
    if (row) throw new ApiError("invalid", `This ${entity} already exists`, { field: "id" });
    const baseRow = { ...ENTITIES[entity].defaults, id, version: 0, deletedAt: null };
    ENTITY_RULES[entity].createRow(draft, baseRow, edit.payload);
  } else if (edit.op === "update") {
    ENTITY_RULES[entity].updateRow(draft, draft.requireRow(entity, id), edit.payload);
  } else if (!row) {
    throw new ApiError("invalid", `This ${entity} no longer exists`);
  } else if (edit.op === "delete") {
    draft.putRow(entity, { ...row, deletedAt: row.deletedAt ?? draft.timestamp }, []);
  } else if (row.deletedAt === null || isRestorable(row, Date.parse(draft.timestamp))) {
    draft.putRow(entity, { ...row, deletedAt: null }, []);
  } else {
    throw new ApiError(
      "invalid",
      `This ${entity} was deleted more than ${LIMITS.restoreDays} days ago`,
    );
  }
}

function validateWrite<E extends EntityName>(draft: Draft, { entity, after }: RowWrite<E>): void {
  if (after.deletedAt === null) ENTITY_RULES[entity].validateRow?.(draft, after);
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
  const draft = new Draft(document, edits, options.timestamp);
  for (const edit of edits) {
    checkScope(draft, edit);
    applyEdit(draft, resolveImageSize(edit, images));
  }
  propagateSharedHotspots(draft, edits);
  options.writeRows?.(draft);
  attachImages(draft, images);
  refreshProject(draft);

  const writes = draft.listWrites();
  for (const write of writes) validateWrite(draft, write);
  checkRowCounts(draft.tables, writes);
  return { tables: draft.tables, writes };
}
