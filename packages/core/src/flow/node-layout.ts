import type { Screen } from "@taptrail/protocol/entities/screen";
import type { ProjectView } from "../documents/project-view";
import type { Size, PixelRect } from "../geometry/rect";
import { findReachableScreens } from "./reachability";
import { packTree, type Cell } from "./tree-packing";

export const COLUMN_GAP = 76;
const ROW_GAP = 68;
/** The extra space above the orphans, which holds their heading. */
const ORPHAN_OFFSET = 96;

/** Orphans wrap onto further rows only beyond this many columns. */
const MIN_ORPHAN_COLUMN_COUNT = 12;

/** A screen and its rectangle in map coordinates. */
export interface FlowNode extends Cell, PixelRect {
  screen: Screen;
  isOrphan: boolean;
}

/**
 * Positions the screens left to right from the start screen, with the orphans below. All nodes
 * lie on one grid, so every gap between two rows or two columns is free for edges.
 */
export function layOutNodes(view: ProjectView, { width, height }: Size): FlowNode[] {
  const columnWidth = width + COLUMN_GAP;
  const rowHeight = height + ROW_GAP;
  const createNode = (screen: Screen, { column, row }: Cell, isOrphan: boolean): FlowNode => {
    const y = row * rowHeight + (isOrphan ? ORPHAN_OFFSET : 0);
    return { screen, column, row, isOrphan, x: column * columnWidth, y, w: width, h: height };
  };

  const incomingLinks = findReachableScreens(view, view.project.startScreenId);
  const cells = packTree(incomingLinks, columnWidth / rowHeight);
  const reachableNodes = [...cells].flatMap(([id, cell]) => {
    const screen = view.screensById.get(id);
    return screen ? [createNode(screen, cell, false)] : [];
  });

  const orphans = view.screens.filter((screen) => !cells.has(screen.id));
  const firstRow = Math.max(-1, ...reachableNodes.map((node) => node.row)) + 1;
  const squareColumnCount = Math.ceil(Math.sqrt((orphans.length * rowHeight) / columnWidth));
  const columnCount = Math.max(MIN_ORPHAN_COLUMN_COUNT, squareColumnCount);
  const orphanNodes = orphans.map((screen, index) => {
    const cell = { column: index % columnCount, row: firstRow + Math.floor(index / columnCount) };
    return createNode(screen, cell, true);
  });
  return [...reachableNodes, ...orphanNodes];
}
