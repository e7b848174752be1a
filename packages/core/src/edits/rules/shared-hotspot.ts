import type { Edit } from "@taptrail/protocol/edits";
import { rectSchema, type Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { findLiveRow, listLiveRows } from "../../documents/document";
import { transferRect } from "../../geometry/anchor";
import { clampRect, type Size } from "../../geometry/rect";
import { pickRect } from "../../geometry/rect-math";
import type { EditBatch, RowWrite } from "../edit-batch";
import { listFieldGroups, pickFields } from "../field-groups";
import { CONFIRMED_POSITION, RECT_FIELDS } from "../following";
import { findReplacedBaseImage } from "./base-image";

/** Field groups that each row has for itself. */
export const UNSHARED_GROUPS = new Set(["sharedId", "needsCheck", "origin"]);
const ALIGNMENT_TOLERANCE = 1e-6;

interface ScreenPair {
  source: Size;
  target: Screen;
}

interface SharedUpdate {
  edit: Edit;
  /** The row after `edit`. */
  hotspot: Hotspot;
  fields: string[];
}

/** False once one of two rows has followed its control to another position. */
function areRowsAligned(row: Hotspot, sibling: Hotspot, screens: ScreenPair): boolean {
  const rect = transferRect(row, { ...screens, anchor: row.anchor });
  return RECT_FIELDS.every((field) => Math.abs(rect[field] - sibling[field]) < ALIGNMENT_TOLERANCE);
}

/** What a move of one row from `before` to `after` writes to `sibling`. */
function planSiblingMove(
  { before, after }: Pick<RowWrite<"hotspot">, "before" | "after">,
  sibling: Hotspot,
  screens: ScreenPair,
): Partial<Hotspot> {
  const transfer = { ...screens, anchor: after.anchor };
  const rect = transferRect(after, transfer);
  if (!before) return rect;
  const isAligned = areRowsAligned(before, sibling, screens);
  // Moving a row whose control was not found repairs the rows that have the same problem.
  if (before.needsCheck)
    return sibling.needsCheck && isAligned ? { ...rect, ...CONFIRMED_POSITION } : {};
  if (isAligned) return rect;
  const previousRect = transferRect(before, transfer);
  return clampRect({
    x: sibling.x + rect.x - previousRect.x,
    y: sibling.y + rect.y - previousRect.y,
    w: (sibling.w * rect.w) / previousRect.w,
    h: (sibling.h * rect.h) / previousRect.h,
  });
}

/** `row` as it was on a replaced image. Without that position, `edited` stands in, so nothing moves. */
function getRowOnImage(row: Hotspot, edited: Hotspot, imageKey: string): Hotspot {
  return row.origin?.imageKey === imageKey ? { ...edited, ...pickRect(row.origin) } : edited;
}

/** Copies `fields` from `hotspot` to its shared rows on the other screens. */
function propagateFields(batch: EditBatch, { edit, hotspot, fields }: SharedUpdate): void {
  const replacedImage = findReplacedBaseImage(edit, batch.tables);
  const source = replacedImage ?? batch.requireRow("screen", hotspot.screenId);
  const initialRow = batch.initialTables.hotspot.get(hotspot.id) ?? null;
  const before =
    initialRow && replacedImage
      ? getRowOnImage(initialRow, hotspot, replacedImage.imageKey)
      : initialRow;
  const write = { before, after: hotspot };
  for (const sibling of listLiveRows(batch.tables.hotspot)) {
    if (sibling.sharedId !== hotspot.sharedId || sibling.id === hotspot.id) continue;
    const target = batch.tables.screen.get(sibling.screenId);
    if (!target) continue;
    const derivedFields = fields.filter((field) => !batch.isExplicit(sibling.id, field));
    const copiedFields = derivedFields.filter((field) => !(field in rectSchema.shape));
    const values = {
      ...pickFields(hotspot, copiedFields),
      ...(derivedFields.includes("y") && planSiblingMove(write, sibling, { source, target })),
    };
    if (Object.keys(values).length > 0) batch.updateRow("hotspot", sibling, values);
  }
}

/** Runs once per batch, so the cost is one table scan per edited shared hotspot. */
export function propagateSharedHotspots(batch: EditBatch, edits: readonly Edit[]): void {
  const latestUpdates = new Map<string, SharedUpdate>();
  for (const edit of edits) {
    if (edit.entity !== "hotspot" || edit.op !== "update" || edit.propagate === false) continue;
    const hotspot = findLiveRow(batch.tables.hotspot, edit.id);
    if (!hotspot?.sharedId || !findLiveRow(batch.tables.screen, hotspot.screenId)) continue;
    const groups = listFieldGroups("hotspot", Object.keys(edit.payload)).filter(
      (group) => !UNSHARED_GROUPS.has(group.name),
    );
    const fields = groups.flatMap((group) => group.fields);
    if (fields.length > 0)
      latestUpdates.set(`${hotspot.sharedId}:${fields.join()}`, { edit, hotspot, fields });
  }
  for (const update of latestUpdates.values()) propagateFields(batch, update);
}
