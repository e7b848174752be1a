import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { findLiveRow, listLiveRows } from "../../documents/document";
import { transferRect } from "../../geometry/anchor";
import type { Draft } from "../draft";
import { listFieldGroups, pickFields } from "../field-groups";

/** Copies `fields` from `hotspot` to its shared rows on the other screens. */
function propagateFields(draft: Draft, hotspot: Hotspot, fields: string[]): void {
  const source = draft.requireRow("screen", hotspot.screenId);
  for (const sibling of listLiveRows(draft.tables.hotspot)) {
    if (sibling.sharedId !== hotspot.sharedId || sibling.id === hotspot.id) continue;
    const target = draft.tables.screen.get(sibling.screenId);
    const derivedFields = fields.filter((field) => !draft.isExplicit(sibling.id, field));
    if (!target || derivedFields.length === 0) continue;
    const rect = transferRect(hotspot, { source, target, anchor: hotspot.anchor });
    draft.updateRow("hotspot", sibling, pickFields({ ...hotspot, ...rect }, derivedFields));
  }
}

/** Runs once per batch, so the cost is one table scan per edited shared hotspot. */
export function propagateSharedHotspots(draft: Draft, edits: readonly Edit[]): void {
  const latestUpdates = new Map<string, { hotspot: Hotspot; fields: string[] }>();
  for (const edit of edits) {
    if (edit.entity !== "hotspot" || edit.op !== "update" || edit.propagate === false) continue;
    const hotspot = findLiveRow(draft.tables.hotspot, edit.id);
    if (!hotspot?.sharedId || !findLiveRow(draft.tables.screen, hotspot.screenId)) continue;
    const groups = listFieldGroups("hotspot", Object.keys(edit.payload)).filter(
      (group) => group.name !== "sharedId",
    );
    const fields = groups.flatMap((group) => group.fields);
    if (fields.length > 0)
      latestUpdates.set(`${hotspot.sharedId}:${fields.join()}`, { hotspot, fields });
  }
  for (const { hotspot, fields } of latestUpdates.values()) propagateFields(draft, hotspot, fields);
}
