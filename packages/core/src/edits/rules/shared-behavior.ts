import { hotspotCreateSchema, type Hotspot } from "@taptrail/protocol/entities/hotspot";
import { dequal } from "dequal";
import { listLiveRows } from "../../documents/document";
import { isWriteOf, type EditBatch } from "../edit-batch";
import { listFieldGroups, pickFields } from "../field-groups";
import { UNSHARED_GROUPS } from "./shared-hotspot";

/** The field groups that are equal in all rows of a shared hotspot. */
const BEHAVIOR_GROUPS = listFieldGroups(
  "hotspot",
  Object.keys(hotspotCreateSchema.omit({ screenId: true }).shape),
).filter(({ name }) => name !== "rect" && !UNSHARED_GROUPS.has(name));

function getScreenKey({ sharedId, screenId }: Hotspot): string {
  return `${sharedId} ${screenId}`;
}

function listDifferentFields(first: Hotspot, second: Hotspot): string[] {
  return BEHAVIOR_GROUPS.flatMap(({ fields }) =>
    dequal(pickFields(first, fields), pickFields(second, fields)) ? [] : fields,
  );
}

function assignDifferences(batch: EditBatch, row: Hotspot, source: Hotspot): Hotspot {
  const fields = listDifferentFields(row, source);
  return fields.length > 0 ? batch.updateRow("hotspot", row, pickFields(source, fields)) : row;
}

/**
 * Keeps the rows of a shared hotspot equal when a batch was built from an earlier state, as a paste,
 * an undo or an offline edit is. A change reaches the rows that have joined since, and a row that
 * is created, restored or attached takes the values of the existing rows. It replaces the row that
 * its screen already has.
 */
export function reconcileSharedBehavior(batch: EditBatch): void {
  // The rows of a restored version impose their values instead.
  const isVersionRestore = batch.isExplicit(batch.scope.id, "restoredVersionId");
  const imposedFields = isVersionRestore ? BEHAVIOR_GROUPS.flatMap(({ fields }) => fields) : [];
  const joinedRows = new Set<Hotspot>();
  const changesBySharedId = new Map<string | null, Partial<Hotspot>>();
  for (const write of batch.listWrites()) {
    if (!isWriteOf(write, "hotspot")) continue;
    const { before, after }: { before: Hotspot | null; after: Hotspot } = write;
    if (after.sharedId === null || after.deletedAt !== null) continue;
    const wasMember = before?.deletedAt === null && before.sharedId === after.sharedId;
    const changedFields = wasMember ? listDifferentFields(before, after) : imposedFields;
    if (wasMember && changedFields.length === 0) continue;
    if (!wasMember) joinedRows.add(after);
    changesBySharedId.set(after.sharedId, {
      ...changesBySharedId.get(after.sharedId),
      ...pickFields(after, changedFields),
    });
  }
  if (changesBySharedId.size === 0) return;

  const sourcesBySharedId = new Map<string | null, Hotspot>();
  const rowsByKey = new Map<string, Hotspot>();
  function registerRow(row: Hotspot): void {
    sourcesBySharedId.set(row.sharedId, row);
    rowsByKey.set(getScreenKey(row), row);
  }

  for (const row of listLiveRows(batch.tables.hotspot)) {
    const changes = changesBySharedId.get(row.sharedId);
    if (changes && !joinedRows.has(row))
      registerRow(assignDifferences(batch, row, { ...row, ...changes }));
  }
  for (const row of joinedRows) {
    const replacedRow = rowsByKey.get(getScreenKey(row));
    if (replacedRow) batch.putRow("hotspot", { ...replacedRow, deletedAt: batch.timestamp }, []);
    registerRow(assignDifferences(batch, row, sourcesBySharedId.get(row.sharedId) ?? row));
  }
}
