import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { findLiveRow, listLiveRows } from "../../documents/document";
import { transferRect } from "../../geometry/anchor";
import type { EditBatch } from "../edit-batch";
import { listFieldGroups, pickFields } from "../field-groups";

/** Copies `fields` from `hotspot` to its shared rows on the other screens. */
function propagateFields(batch: EditBatch, hotspot: Hotspot, fields: string[]): void {
  const source = batch.requireRow("screen", hotspot.screenId);
  for (const sibling of listLiveRows(batch.tables.hotspot)) {
    if (sibling.sharedId !== hotspot.sharedId || sibling.id === hotspot.id) continue;
    const target = batch.tables.screen.get(sibling.screenId);
    const derivedFields = fields.filter((field) => !batch.isExplicit(sibling.id, field));
    if (!target || derivedFields.length === 0) continue;
    const rect = transferRect(hotspot, { source, target, anchor: hotspot.anchor });
    batch.updateRow("hotspot", sibling, pickFields({ ...hotspot, ...rect }, derivedFields));
  }
}

/** Runs once per batch, so the cost is one table scan per edited shared hotspot. */
export function propagateSharedHotspots(batch: EditBatch, edits: readonly Edit[]): void {
  const latestUpdates = new Map<string, { hotspot: Hotspot; fields: string[] }>();
  for (const edit of edits) {
    if (edit.entity !== "hotspot" || edit.op !== "update" || edit.propagate === false) continue;
    const hotspot = findLiveRow(batch.tables.hotspot, edit.id);
    if (!hotspot?.sharedId || !findLiveRow(batch.tables.screen, hotspot.screenId)) continue;
    const groups = listFieldGroups("hotspot", Object.keys(edit.payload)).filter(
      (group) => group.name !== "sharedId",
    );
    const fields = groups.flatMap((group) => group.fields);
    if (fields.length > 0)
      latestUpdates.set(`${hotspot.sharedId}:${fields.join()}`, { hotspot, fields });
  }
  for (const { hotspot, fields } of latestUpdates.values()) propagateFields(batch, hotspot, fields);
}
