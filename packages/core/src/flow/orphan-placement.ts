import type { ProjectView } from "../documents/project-view";
import { listOutgoingLinks } from "./links";
import type { Cell } from "./tree-packing";

/** Column and row offsets from a target, best first. Links read from left to right. */
const ADJACENT_OFFSETS = [
  [-1, 0],
  [-1, 1],
  [-1, -1],
  [0, 1],
  [0, -1],
  [1, 0],
  [1, 1],
  [1, -1],
] as const;
const MIN_SIDE_COLUMN_ROW_COUNT = 3;
const MIN_BLOCK_COLUMN_COUNT = 6;

function formatCell({ column, row }: Cell): string {
  return `${column} ${row}`;
}

/** The screens that an orphan belongs beside. A shared bar with several targets says nothing about that. */
function listAnchorIds(view: ProjectView, screenId: string): string[] {
  const links = listOutgoingLinks(view, screenId);
  const hasOneTarget = new Set(links.map((link) => link.targetId)).size === 1;
  return links
    .filter((link) => hasOneTarget || !link.hotspot?.sharedId)
    .map((link) => link.targetId);
}

/** Adds to `cells` each orphan that links to a placed screen, in a cell adjacent to that screen. */
export function placeLinkedOrphans(view: ProjectView, cells: Map<string, Cell>): void {
  const orphanIdsByAnchorId = new Map<string, string[]>();
  for (const { id } of view.screens.filter((screen) => !cells.has(screen.id))) {
    for (const anchorId of listAnchorIds(view, id))
      orphanIdsByAnchorId.set(anchorId, [...(orphanIdsByAnchorId.get(anchorId) ?? []), id]);
  }
  if (orphanIdsByAnchorId.size === 0) return;
  const reachableIds = new Set(cells.keys());
  const idsByCell = new Map([...cells].map(([id, cell]) => [formatCell(cell), id]));

  /** Moves the screens from `cell` right by one column, as far as the next free cell. */
  function insertScreen(screenId: string, { column: firstColumn, row }: Cell): void {
    let movedId: string | undefined = screenId;
    for (let column = firstColumn; movedId !== undefined; column++) {
      const displacedId = idsByCell.get(formatCell({ column, row }));
      cells.set(movedId, { column, row });
      idsByCell.set(formatCell({ column, row }), movedId);
      movedId = displacedId;
    }
  }

  // A Map iterator also visits the orphans that are inserted during the iteration.
  for (const [anchorId, anchor] of cells) {
    const orphanIds = new Set(orphanIdsByAnchorId.get(anchorId)?.filter((id) => !cells.has(id)));
    for (const orphanId of orphanIds) {
      const freeCell = ADJACENT_OFFSETS.map(([columnOffset, rowOffset]) => ({
        column: anchor.column + columnOffset,
        row: anchor.row + rowOffset,
      })).find((cell) => cell.row >= 0 && cell.column >= 0 && !idsByCell.has(formatCell(cell)));
      // Only a screen of the flow has room made beside it, so the start screen is never moved.
      if (!freeCell && !reachableIds.has(anchorId)) break;
      insertScreen(orphanId, freeCell ?? { column: anchor.column, row: anchor.row + 1 });
      if (!freeCell) break;
    }
  }
}

/**
 * Cells for all other screens, with those that link to each other adjacent: one column beside
 * `cells` if that holds them, and otherwise rows below.
 * `cellAspectRatio` is a cell's width over its height.
 */
export function placeIsolatedScreens(
  view: ProjectView,
  cells: ReadonlyMap<string, Cell>,
  cellAspectRatio: number,
): Map<string, Cell> {
  const ids = view.screens.map(({ id }) => id).filter((id) => !cells.has(id));
  const linkedIdsById = new Map(ids.map((id) => [id, new Set<string>()]));
  for (const id of ids) {
    for (const anchorId of listAnchorIds(view, id).filter((targetId) => !cells.has(targetId))) {
      linkedIdsById.get(id)?.add(anchorId);
      linkedIdsById.get(anchorId)?.add(id);
    }
  }
  const orderedIds = new Set<string>();
  const stack = [...ids].reverse();
  for (let id = stack.pop(); id !== undefined; id = stack.pop()) {
    if (!orderedIds.has(id)) stack.push(...[...(linkedIdsById.get(id) ?? [])].reverse());
    orderedIds.add(id);
  }

  const placedCells = [...cells.values()];
  const firstRow = Math.max(-1, ...placedCells.map(({ row }) => row)) + 1;
  const flowColumnCount = Math.max(-1, ...placedCells.map(({ column }) => column)) + 1;
  if (firstRow >= MIN_SIDE_COLUMN_ROW_COUNT && ids.length <= firstRow)
    return new Map([...orderedIds].map((id, row) => [id, { column: flowColumnCount, row }]));
  const columnCount = Math.max(
    MIN_BLOCK_COLUMN_COUNT,
    Math.ceil(Math.sqrt((2 * ids.length) / cellAspectRatio)),
    flowColumnCount,
  );
  return new Map(
    [...orderedIds].map((id, index) => [
      id,
      { column: index % columnCount, row: firstRow + Math.floor(index / columnCount) },
    ]),
  );
}
