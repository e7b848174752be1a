import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import type { Size, PixelRect } from "../geometry/rect";
import { placeIsolatedScreens, placeLinkedOrphans } from "./orphan-placement";
import { findReachableScreens } from "./reachability";
import { packTree, type Cell } from "./tree-packing";

/** A node's caption is centred above it, and extends this far beyond each side. */
export const CAPTION_OVERHANG = 56;
export const CAPTION_HEIGHT = 84;

/** A screen and its cell. All lie on one grid, so the gaps between rows and columns are free for edges. */
export interface GridNode extends Cell {
  screen: Screen;
  isOrphan: boolean;
  /** True for an orphan that lies in the block below the flow. */
  isIsolated: boolean;
}

/** A screen and its rectangle in map coordinates. */
export interface FlowNode extends GridNode, PixelRect {}

/** Positions the screens left to right from the start screen, which comes first. */
export function placeNodes(view: ProjectView, { width, height }: Size): GridNode[] {
  const cellAspectRatio = (width + 2 * CAPTION_OVERHANG) / (height + 1.5 * CAPTION_HEIGHT);
  const incomingLinks = findReachableScreens(view, view.project.startScreenId);
  const cells = packTree(incomingLinks, cellAspectRatio);
  placeLinkedOrphans(view, cells);
  const lastFlowRow = Math.max(...[...cells.values()].map(({ row }) => row));
  return [...cells, ...placeIsolatedScreens(view, cells, cellAspectRatio)].flatMap(
    ([id, { column, row }]) => {
      const screen = view.screensById.get(id);
      const isOrphan = !incomingLinks.has(id);
      return screen ? [{ screen, column, row, isOrphan, isIsolated: row > lastFlowRow }] : [];
    },
  );
}
