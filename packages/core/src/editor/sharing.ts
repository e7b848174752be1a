import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import { createRowIndexer } from "../documents/row-index";
import { transferRect } from "../geometry/anchor";
import { buildBarEdits, type BarHeights } from "./bars";
import { areInConflict } from "./covered-hotspots";
import { buildCreateEdit, buildDeleteEdits, buildUpdateEdits } from "./hotspot-edits";
import { pickRect, sortInReadingOrder } from "../geometry/rect-math";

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
  /** The rest of the bar. A shared one gains and loses the same screens as `hotspots`. */
  neighbors?: readonly Hotspot[];
  /** The other screens that show `hotspots` afterwards. They are removed from all the rest. */
  targets: readonly Screen[];
  anchor: Hotspot["anchor"];
  /** In the pixels of `source`; given to it and to every target. */
  barHeights: BarHeights;
  /** Whether a hotspot that a target has at the same position is deleted, or kept instead. */
  replacesConflicts?: boolean;
}

/** What sharing does to one hotspot. */
interface SharePlan {
  hotspot: Hotspot;
  keptRows: Hotspot[];
  removedRows: Hotspot[];
  addedRows: Hotspot[];
  conflicts: Hotspot[];
}

/** `hotspot` as a row of `target`. */
function transferHotspot(
  view: ProjectView,
  hotspot: Hotspot,
  target: Screen,
  anchor: Hotspot["anchor"],
): Hotspot {
  const source = view.screensById.get(hotspot.screenId) ?? target;
  const rect = transferRect(hotspot, { source, target, anchor });
  return { ...hotspot, ...rect, screenId: target.id, anchor };
}

function listConflicts(view: ProjectView, row: Hotspot): Hotspot[] {
  const hotspots = view.hotspotsByScreenId.get(row.screenId) ?? [];
  return hotspots.filter((hotspot) => areInConflict(hotspot, row));
}

function planSharing(view: ProjectView, request: ShareRequest): SharePlan[] {
  const { source, hotspots, neighbors = [], targets, anchor, replacesConflicts } = request;
  const currentIds = new Set(listSharedScreenIds(view, hotspots));
  const nextIds = new Set([source, ...targets].map((screen) => screen.id));
  const isRemoved = ({ screenId }: Hotspot): boolean =>
    currentIds.has(screenId) && !nextIds.has(screenId);

  /** A detached neighbour stays on its screen, and the bar's own hotspot is shared instead. */
  function resolveNeighbor(neighbor: Hotspot): Hotspot {
    if (isShared(view, neighbor)) return neighbor;
    const barHotspot = targets
      .filter((target) => currentIds.has(target.id))
      .flatMap((target) => listConflicts(view, transferHotspot(view, neighbor, target, anchor)))
      .find((row) => row.sharedId !== null);
    return barHotspot ?? neighbor;
  }

  const members = new Map(
    [...neighbors.map(resolveNeighbor), ...hotspots].map((row) => [row.sharedId ?? row.id, row]),
  );
  const listForeignConflicts = (row: Hotspot): Hotspot[] =>
    listConflicts(view, row).filter(({ id, sharedId }) => !members.has(sharedId ?? id));

  return sortInReadingOrder([...members.values()]).map((hotspot) => {
    const rows = listSharedRows(view, hotspot).filter((row) => view.screensById.has(row.screenId));
    const rowScreenIds = new Set(rows.map((row) => row.screenId));
    // A shared hotspot does not return to a screen of the bar where it was detached or removed.
    const isNewToBar = rows.length === 1 && hotspot.screenId === source.id;
    const newRows = targets
      .filter(({ id }) => !rowScreenIds.has(id) && (isNewToBar || !currentIds.has(id)))
      .map((target) => transferHotspot(view, hotspot, target, anchor));
    return {
      hotspot,
      keptRows: rows.filter((row) => !isRemoved(row)),
      removedRows: rows.filter(isRemoved),
      addedRows: newRows.filter(
        (row) => replacesConflicts || listForeignConflicts(row).length === 0,
      ),
      conflicts: newRows.flatMap(listForeignConflicts),
    };
  });
}

interface SharePreview {
  /** The number of screens that have any of the hotspots afterwards. */
  screenCount: number;
  /** The hotspots that the targets already have at the same positions. */
  conflicts: Hotspot[];
}

export function previewSharing(view: ProjectView, request: ShareRequest): SharePreview {
  const plans = planSharing(view, request);
  const screenIds = new Set(
    plans.flatMap((plan) => [...plan.keptRows, ...plan.addedRows]).map((row) => row.screenId),
  );
  return {
    screenCount: 1 + request.targets.filter(({ id }) => screenIds.has(id)).length,
    conflicts: [...new Set(plans.flatMap((plan) => plan.conflicts))],
  };
}

function buildPlanEdits(
  { hotspot, keptRows, removedRows, addedRows }: SharePlan,
  anchor: Hotspot["anchor"],
  generateId: () => string,
): Edit[] {
  const rowCount = keptRows.length + addedRows.length;
  const sharedId = rowCount > 1 ? (hotspot.sharedId ?? generateId()) : null;
  // Writing the rectangle makes the rules place the existing rows by the new anchor.
  const patch = { sharedId, ...(anchor !== hotspot.anchor && { anchor, ...pickRect(hotspot) }) };
  return [
    ...buildUpdateEdits([hotspot], patch),
    ...buildDeleteEdits(removedRows),
    ...addedRows.map((row) => buildCreateEdit(generateId(), { ...row, sharedId })),
  ];
}

export function buildShareEdits(
  view: ProjectView,
  request: ShareRequest,
  generateId: () => string,
): Edit[] {
  const { source, targets, anchor, barHeights, replacesConflicts } = request;
  const plans = planSharing(view, request);
  const conflicts = new Set(plans.flatMap((plan) => plan.conflicts));
  return [
    ...buildDeleteEdits(replacesConflicts ? [...conflicts] : []),
    ...plans.flatMap((plan) => buildPlanEdits(plan, anchor, generateId)),
    ...buildBarEdits(source, barHeights, [source, ...targets]),
  ];
}
