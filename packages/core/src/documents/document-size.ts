import { ENTITY_NAMES, type Row } from "@taptrail/protocol/entities/registry";
import { ApiError } from "@taptrail/protocol/errors";
import { LIMITS } from "@taptrail/protocol/limits";
import type { Tables } from "./document";
import { getLayers } from "./layered-map";
import { memoizeByIdentity } from "./row-index";

const MEGABYTE = 1024 * 1024;

/** The project row is left out: it is small, and a deletion can enlarge it. */
const MEASURED_ENTITIES = ENTITY_NAMES.filter((entity) => entity !== "project");

/** Bytes of UTF-8 JSON. */
interface DocumentSize {
  liveBytes: number;
  /** Includes tombstones, which every client loads too. */
  totalBytes: number;
}

/** A row keeps its size when it is deleted, restored or given a version. */
const measureRow = memoizeByIdentity(
  (row: Row) =>
    new TextEncoder().encode(JSON.stringify({ ...row, version: 0, deletedAt: null })).length,
);

function addRow(size: DocumentSize, row: Row | undefined, sign: 1 | -1): void {
  if (!row) return;
  size.totalBytes += sign * measureRow(row);
  if (row.deletedAt === null) size.liveBytes += sign * measureRow(row);
}

const measureBase = memoizeByIdentity((base: ReadonlyMap<string, Row>) => {
  const size = { liveBytes: 0, totalBytes: 0 };
  for (const row of base.values()) addRow(size, row, 1);
  return size;
});

/** After an edit, this measures only the rows in each table's overlay. */
export function measureDocument(tables: Tables): DocumentSize {
  const size = { liveBytes: 0, totalBytes: 0 };
  for (const entity of MEASURED_ENTITIES) {
    const { base, overlay } = getLayers<Row>(tables[entity]);
    const baseSize = measureBase(base);
    size.liveBytes += baseSize.liveBytes;
    size.totalBytes += baseSize.totalBytes;
    for (const [id, row] of overlay) {
      addRow(size, base.get(id), -1);
      addRow(size, row, 1);
    }
  }
  return size;
}

/** Refuses growth past a limit. A document that is already over one can still shrink. */
export function checkDocumentSize(tablesBefore: Tables, tablesAfter: Tables): void {
  const before = measureDocument(tablesBefore);
  const after = measureDocument(tablesAfter);
  const { live, total } = LIMITS.documentBytes;
  if (after.liveBytes > Math.max(live, before.liveBytes)) {
    throw new ApiError(
      "invalid",
      `A project can hold ${live / MEGABYTE} MB apart from its images. Delete some endpoints or shorten their examples.`,
    );
  }
  if (after.totalBytes > Math.max(total, before.totalBytes)) {
    throw new ApiError(
      "invalid",
      `A project can hold ${total / MEGABYTE} MB apart from its images, counting what was deleted in the past ${LIMITS.restoreDays} days. Try again later, or continue in a new project.`,
    );
  }
}
