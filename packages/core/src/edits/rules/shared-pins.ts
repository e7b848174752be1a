import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Pin } from "@taptrail/protocol/entities/pin";
import { findLiveRow, listLiveRows } from "../../documents/document";
import { createRowIndexer } from "../../documents/row-index";
import { isWriteOf, type EditBatch } from "../edit-batch";

const indexBySharedId = createRowIndexer((hotspot: Hotspot) => hotspot.sharedId);

/** The device and the server must give a copy the same id, so it is the XOR of two ids. */
function derivePinId(hotspotId: string, endpointId: string): string {
  return hotspotId.replace(/[\da-f]/g, (digit, index: number) =>
    (Number.parseInt(digit, 16) ^ Number.parseInt(endpointId.charAt(index), 16)).toString(16),
  );
}

/** The shared hotspots that have lost a row to a detach or a delete. */
function collectLeftSharedIds(batch: EditBatch): Set<string> {
  const sharedIds = new Set<string>();
  for (const write of batch.listWrites()) {
    if (!isWriteOf(write, "hotspot") || !write.before?.sharedId) continue;
    const { sharedId } = write.before;
    if (write.after.sharedId !== sharedId || write.after.deletedAt !== null)
      sharedIds.add(sharedId);
  }
  return sharedIds;
}

/**
 * A pin on one row of a shared hotspot shows on all of them. When a row leaves, every row gets pins
 * of its own, so that neither it nor the others lose a call.
 */
export function distributeSharedPins(batch: EditBatch, edits: readonly Edit[]): void {
  const sharedIds = collectLeftSharedIds(batch);
  const isUndo = edits.some((edit) => edit.op === "update" && edit.propagate === false);
  if (sharedIds.size === 0 || isUndo) return;

  const pins = listLiveRows(batch.tables.pin);
  const getCallKey = ({ hotspotId, endpointId }: Pin): string => `${hotspotId} ${endpointId}`;
  const callKeys = new Set(pins.map(getCallKey));
  for (const pin of pins) {
    const sharedId = batch.initialTables.hotspot.get(pin.hotspotId ?? "")?.sharedId;
    if (!sharedId || !sharedIds.has(sharedId)) continue;
    for (const { id: hotspotId, screenId } of indexBySharedId(batch.initialTables.hotspot).get(
      sharedId,
    ) ?? []) {
      const copy = { ...pin, hotspotId, screenId };
      if (callKeys.has(getCallKey(copy)) || !findLiveRow(batch.tables.hotspot, hotspotId)) continue;
      callKeys.add(getCallKey(copy));
      batch.insertRow("pin", { ...copy, id: derivePinId(hotspotId, pin.endpointId) });
    }
  }
}
