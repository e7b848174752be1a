import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import type { Size, PixelRect } from "../geometry/rect";
import { placeIsolatedScreens, placeLinkedOrphans } from "./orphan-placement";
import { findReachableScreens } from "./reachability";
import { packTree, type Cell } from "./tree-packing";

/** What captions and lanes typically add to a node's size. */
const CELL_MARGIN = { width: 112, height: 126 };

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
  const cellAspectRatio = (width + CELL_MARGIN.width) / (height + CELL_MARGIN.height);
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
