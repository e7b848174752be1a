import type { Edit } from "@taptrail/protocol/edits";
import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { buildPinCopyEdits } from "../api-docs/copy-pins";
import type { ProjectView } from "../documents/project-view";
import { transferRect } from "../geometry/anchor";
import { buildCreateEdit } from "./hotspot-edits";
import { getBounds } from "../geometry/rect-math";
import { suggestAnchor } from "./share-suggestions";
import { moveRects } from "./transform";

/** How far a copy is moved off a hotspot that it would cover, as a fraction of the image's width. */
const CASCADE_STEP = 0.03;
const MAX_CASCADE_STEPS = 20;
const POSITION_TOLERANCE = 1e-6;

export interface CopiedHotspots {
  /** The screen that `hotspots` were on. */
  screen: Screen;
  hotspots: readonly Hotspot[];
}

function hasSameCorner(first: Rect, second: Rect): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < POSITION_TOLERANCE;
}

/** The copied hotspots at the same position on `target`, or beside the hotspots already there. */
export function placeCopies(view: ProjectView, copied: CopiedHotspots, target: Screen): Hotspot[] {
  const existingHotspots = view.hotspotsByScreenId.get(target.id) ?? [];
  const coversHotspot = (copy: Rect): boolean =>
    existingHotspots.some((hotspot) => hasSameCorner(hotspot, copy));
  let copies = copied.hotspots.map((hotspot) => {
    const anchor = suggestAnchor(copied.screen, [hotspot]);
    return { ...hotspot, ...transferRect(hotspot, { source: copied.screen, target, anchor }) };
  });

  const bounds = getBounds(copies);
  const getDirection = (center: number): number => (center <= 0.5 ? 1 : -1);
  const offset = {
    x: getDirection(bounds.x + bounds.w / 2) * CASCADE_STEP,
    y: (getDirection(bounds.y + bounds.h / 2) * CASCADE_STEP * target.width) / target.height,
  };
  for (let step = 0; step < MAX_CASCADE_STEPS && copies.some(coversHotspot); step++)
    copies = moveRects(copies, offset);
  return copies;
}

/**
 * Creates unshared copies of `hotspots`, with their pins. In another project the copies have no
 * pins and no link to a screen.
 */
export function buildCopyEdits(
  view: ProjectView,
  hotspots: readonly Hotspot[],
  screenId: string,
  generateId: () => string,
): Edit[] {
  return hotspots.flatMap((hotspot) => {
    const copyId = generateId();
    const targetId = view.tables.screen.has(hotspot.targetId ?? "") ? hotspot.targetId : null;
    const copyIds = new Map([
      [hotspot.id, copyId],
      [hotspot.screenId, screenId],
    ]);
    return [
      buildCreateEdit(copyId, { ...hotspot, screenId, targetId, sharedId: null }),
      ...buildPinCopyEdits(view, { screens: [], hotspots: [hotspot] }, copyIds, generateId),
    ];
  });
}
