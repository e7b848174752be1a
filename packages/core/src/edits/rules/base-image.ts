import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { BaseImage, Screen } from "@taptrail/protocol/entities/screen";
import type { Tables } from "../../documents/document";
import { isScreenSwipe } from "../../play/prototype";
import type { EditBatch } from "../edit-batch";
import { BAR_FIELDS, RECT_FIELDS, requestAnalysis } from "../following";
import { reanchorBars, reanchorHotspot, type SourceImage } from "./reanchor";

// A queued edit can arrive after its screen has got another image. It names the image that its
// positions were measured on, so that they follow their controls as if it had arrived first.

const POSITION_FIELDS = [...RECT_FIELDS, ...BAR_FIELDS, "needsCheck"];

function findEditedScreen({ entity, id }: Edit, tables: Tables): Screen | undefined {
  return tables.screen.get(entity === "hotspot" ? (tables.hotspot.get(id)?.screenId ?? "") : id);
}

/**
 * The image that the positions in `edit` refer to, given the tables before and after its batch.
 * Undefined when it has no position, or when the batch sets that image itself.
 */
export function findBaseImage(edit: Edit, before: Tables, after: Tables): BaseImage | undefined {
  const hasPosition = "payload" in edit && POSITION_FIELDS.some((field) => field in edit.payload);
  const screen = hasPosition ? findEditedScreen(edit, after) : undefined;
  if (!screen || before.screen.get(screen.id)?.imageKey !== screen.imageKey) return undefined;
  const { imageKey, width, height, headerPx, footerPx } = screen;
  return { imageKey, width, height, headerPx, footerPx };
}

/** The base image of `edit`, if its screen now has another. */
export function findReplacedBaseImage(edit: Edit, tables: Tables): SourceImage | undefined {
  const baseImage = "payload" in edit && "baseImage" in edit.payload && edit.payload.baseImage;
  if (!baseImage || baseImage.imageKey === findEditedScreen(edit, tables)?.imageKey)
    return undefined;
  return { ...baseImage, barOrigin: null, isAnalyzing: false };
}

function rebaseHotspot(batch: EditBatch, edit: Edit, hotspot: Hotspot, source: SourceImage): void {
  const screen = batch.tables.screen.get(hotspot.screenId);
  const hasRect = "payload" in edit && RECT_FIELDS.some((field) => field in edit.payload);
  if (!hasRect) {
    // A position that was kept on an earlier image has not been checked on this one.
    const { needsCheck, origin } = batch.initialTables.hotspot.get(hotspot.id) ?? hotspot;
    batch.updateRow("hotspot", hotspot, { needsCheck, origin });
  } else if (screen && !isScreenSwipe(hotspot)) {
    batch.updateRow("hotspot", hotspot, reanchorHotspot(hotspot, source, screen));
    requestAnalysis(batch, screen.id);
  }
}

function rebaseBars(batch: EditBatch, screen: Screen, source: SourceImage): void {
  const { barOrigin } = batch.updateRow("screen", screen, reanchorBars(source, screen));
  if (barOrigin) requestAnalysis(batch, screen.id);
}

/** Carries the positions that `edits` wrote for replaced images over to the current ones. */
export function rebasePositions(batch: EditBatch, edits: readonly Edit[]): void {
  const staleEdits = edits.filter((edit) => findReplacedBaseImage(edit, batch.tables));
  // A row that several edits positioned is rebased once.
  const editsById = new Map(staleEdits.map((edit) => [edit.id, edit]));
  for (const edit of editsById.values()) {
    const source = findReplacedBaseImage(edit, batch.tables);
    if (!source) continue;
    const [hotspot, screen] = [batch.tables.hotspot.get(edit.id), batch.tables.screen.get(edit.id)];
    if (hotspot) rebaseHotspot(batch, edit, hotspot, source);
    else if (screen) rebaseBars(batch, screen, source);
  }
}
