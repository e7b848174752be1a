import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { createRowIndexer } from "../documents/row-index";
import { transferRect } from "../geometry/anchor";
import { buildBarEdits, type BarHeights } from "./bars";
import { buildCreateEdit, buildDeleteEdits, buildUpdateEdits } from "./hotspot-edits";
import { pickRect } from "../geometry/rect-math";

const indexBySharedId = createRowIndexer((hotspot: Hotspot) => hotspot.sharedId);

/** Every row of `hotspot`, itself and those on deleted screens included. */
export function listSharedRows({ tables }: ProjectView, hotspot: Hotspot): Hotspot[] {
  if (hotspot.sharedId === null) return [hotspot];
  return indexBySharedId(tables.hotspot).get(hotspot.sharedId) ?? [hotspot];
}

/** The live screens on which any of `hotspots` appears. */
export function listSharedScreenIds(view: ProjectView, hotspots: readonly Hotspot[]): string[] {
  const rows = hotspots.flatMap((hotspot) => listSharedRows(view, hotspot));
  return [...new Set(rows.map((row) => row.screenId))].filter((id) => view.screensById.has(id));
}

export function isShared(view: ProjectView, hotspot: Hotspot): boolean {
  return listSharedRows(view, hotspot).some(
    (row) => row.id !== hotspot.id && view.screensById.has(row.screenId),
  );
}

interface ShareRequest {
  source: Screen;
  hotspots: readonly Hotspot[];
  /** The other screens that show `hotspots` afterwards. They are removed from all the rest. */
  targets: readonly Screen[];
  anchor: Hotspot["anchor"];
  /** In the pixels of `source`; given to it and to every target. */
  barHeights: BarHeights;
}

function buildHotspotShareEdits(
  view: ProjectView,
  { source, targets, anchor }: ShareRequest,
  hotspot: Hotspot,
  generateId: () => string,
): Edit[] {
  const rows = listSharedRows(view, hotspot);
  const currentScreenIds = new Set(rows.map((row) => row.screenId));
  const nextScreenIds = new Set([source, ...targets].map((screen) => screen.id));
  const sharedId = targets.length === 0 ? null : (hotspot.sharedId ?? generateId());

  const removedRows = rows.filter(
    ({ screenId }) => view.screensById.has(screenId) && !nextScreenIds.has(screenId),
  );
  const createEdits = targets
    .filter((target) => !currentScreenIds.has(target.id))
    .map((target) => {
      const rect = transferRect(hotspot, { source, target, anchor });
      const row = { ...hotspot, ...rect, screenId: target.id, sharedId, anchor };
      return buildCreateEdit(generateId(), row);
    });
  // Writing the rectangle makes the rules place the existing rows by the new anchor.
  const patch = { sharedId, ...(anchor !== hotspot.anchor && { anchor, ...pickRect(hotspot) }) };
  return [...buildDeleteEdits(removedRows), ...buildUpdateEdits([hotspot], patch), ...createEdits];
}

export function buildShareEdits(
  view: ProjectView,
  request: ShareRequest,
  generateId: () => string,
): Edit[] {
  const { source, hotspots, targets, barHeights } = request;
  return [
    ...hotspots.flatMap((hotspot) => buildHotspotShareEdits(view, request, hotspot, generateId)),
    ...buildBarEdits(source, barHeights, [source, ...targets]),
  ];
}
