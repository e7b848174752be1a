import type { FlowLink } from "./links";
import type { GridNode } from "./node-layout";
import type { Cell } from "./tree-packing";

/** The cost of continuing a path in another row, and that of each screen that goes there. */
const WRAP_COST = { base: 4, perScreen: 0.5 };
/** Per column. It makes a wrapped path start at the left, as a line of text does. */
const COLUMN_COST = 0.02;
/** An edge along a row is straight, so an orphan prefers its neighbour's row. */
const ORPHAN_ROW_WEIGHT = 1.6;

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

interface Vertex {
  node: GridNode;
  cell: Cell | null;
  /** The screens that are first reached from this one, in their hotspots' order. */
  children: Vertex[];
  subtreeSize: number;
  /** The sources and targets of all its links. */
  neighbours: Set<Vertex>;
}

/** 0 for a step to the right. It grows with the distance, and is highest for a step back. */
export function getStepCost(source: Cell, target: Cell): number {
  const columnOffset = target.column - source.column;
  const rowOffset = target.row - source.row;
  const rowCost = rowOffset > 0 ? 0.5 * rowOffset : -0.6 * rowOffset;
  if (columnOffset === 1) return rowCost;
  if (columnOffset > 1) return 1.5 + 0.4 * columnOffset + rowCost;
  return (columnOffset === 0 ? 4 : 5) + rowCost;
}

/** `nodes` is in breadth-first order, so the first link to a reachable screen is from its parent. */
function createVertices(nodes: GridNode[], links: FlowLink[]): Vertex[] {
  const vertices = nodes.map((node): Vertex => ({
    node,
    cell: null,
    children: [],
    subtreeSize: 1,
    neighbours: new Set(),
  }));
  const verticesById = new Map(vertices.map((vertex) => [vertex.node.screen.id, vertex]));
  const reachedVertices = new Set(vertices.slice(0, 1));
  for (const { sourceId, targetId } of links) {
    const source = verticesById.get(sourceId);
    const target = verticesById.get(targetId);
    if (!source || !target) continue;
    source.neighbours.add(target);
    target.neighbours.add(source);
    if (source.node.isOrphan || reachedVertices.has(target)) continue;
    reachedVertices.add(target);
    source.children.push(target);
  }
  for (const vertex of [...vertices].reverse())
    for (const child of vertex.children) vertex.subtreeSize += child.subtreeSize;
  return vertices;
}

function sortBySubtreeSize(vertices: Vertex[]): Vertex[] {
  return [...vertices].sort((first, second) => second.subtreeSize - first.subtreeSize);
}

/** The path from `root` that follows the largest branch at each fork. */
function listMainPath(root: Vertex): Vertex[] {
  const [largestChild] = sortBySubtreeSize(root.children);
  return largestChild ? [root, ...listMainPath(largestChild)] : [root];
}

function compareByRow(first: Cell, second: Cell): number {
  return first.row - second.row || first.column - second.column;
}

/** Reassigns the cells of the childless children of `parent` row by row, in their hotspots' order. */
function sortLeavesByRow(parent: Vertex): void {
  const leaves = parent.children.filter(({ neighbours }) => neighbours.size === 1);
  const cells = leaves.flatMap(({ cell }) => cell ?? []).sort(compareByRow);
  for (const [index, leaf] of leaves.entries()) leaf.cell = cells[index] ?? null;
}

/** Counts the free cells from `freeCells[startIndex]` to the right, up to `maxCount`. */
function countAdjacentCells(freeCells: Cell[], startIndex: number, maxCount: number): number {
  const start = freeCells[startIndex];
  for (let count = 0; count < maxCount; count++) {
    const cell = freeCells[startIndex + count];
    if (!start || cell?.row !== start.row || cell.column !== start.column + count) return count;
  }
  return maxCount;
}

/** Gives as much of `path` as fits the cheapest run of `freeCells`, and removes those cells. */
function placePath(path: Vertex[], freeCells: Cell[], getCost: (start: Cell) => number): Vertex[] {
  const costs = freeCells.map((cell, index) => {
    const wrappedCount = path.length - countAdjacentCells(freeCells, index, path.length);
    const wrapCost = wrappedCount > 0 ? WRAP_COST.base + WRAP_COST.perScreen * wrappedCount : 0;
    return getCost(cell) + wrapCost + COLUMN_COST * cell.column;
  });
  const startIndex = costs.indexOf(Math.min(...costs));
  const placedVertices = path.slice(0, countAdjacentCells(freeCells, startIndex, path.length));
  const cells = freeCells.splice(startIndex, placedVertices.length);
  for (const [index, vertex] of placedVertices.entries()) vertex.cell = cells[index] ?? null;
  return placedVertices;
}

/** Places `orphan` beside its placed neighbours or, when it has none, in the lowest free row. */
function placeOrphan(orphan: Vertex, freeCells: Cell[]): void {
  const neighbourCells = [...orphan.neighbours].flatMap(({ cell }) => cell ?? []);
  placePath([orphan], freeCells, ({ column, row }) => {
    const distances = neighbourCells.map((cell) =>
      Math.hypot(cell.column - column, ORPHAN_ROW_WEIGHT * (cell.row - row)),
    );
    return distances.length > 0 ? distances.reduce((sum, distance) => sum + distance) : -row;
  });
}

/** Places the main path of `root` in one row, and then the branches, from the path's end. */
function placeSubtree(root: Vertex, freeCells: Cell[], getCost: (start: Cell) => number): void {
  const path = placePath(listMainPath(root), freeCells, getCost);
  for (const { neighbours } of path) {
    // One orphan per screen precedes the branches, which could take every adjacent cell.
    const orphan = [...neighbours].find(({ node, cell }) => node.isOrphan && !cell);
    if (orphan) placeOrphan(orphan, freeCells);
  }
  for (const { cell, children } of path.reverse()) {
    for (const child of sortBySubtreeSize(children))
      if (cell && !child.cell) placeSubtree(child, freeCells, (start) => getStepCost(cell, start));
  }
}

function placeOrphanGroup(orphan: Vertex, freeCells: Cell[]): void {
  if (orphan.cell) return;
  placeOrphan(orphan, freeCells);
  for (const neighbour of orphan.neighbours) placeOrphanGroup(neighbour, freeCells);
}

/**
 * Moves `nodes` into a grid that has a cell for each, with branches interlocking and long paths
 * wrapped. The start screen, which comes first, gets `startRow` of the first column.
 */
export function packIntoGrid(
  nodes: GridNode[],
  links: FlowLink[],
  { columnCount, rowCount }: GridSize,
  startRow: number,
): GridNode[] {
  const vertices = createVertices(nodes, links);
  const freeCells = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    column: index % columnCount,
    row: Math.floor(index / columnCount),
  }));
  const getStartCost = ({ column, row }: Cell): number =>
    column === 0 && row === startRow ? 0 : Infinity;
  if (vertices[0]) placeSubtree(vertices[0], freeCells, getStartCost);
  for (const vertex of vertices) placeOrphanGroup(vertex, freeCells);
  for (const vertex of vertices) sortLeavesByRow(vertex);

  const listUsedIndexes = (axis: keyof Cell): number[] =>
    [...new Set(vertices.map(({ cell }) => cell?.[axis] ?? 0))].sort(
      (first, second) => first - second,
    );
  const usedColumns = listUsedIndexes("column");
  const usedRows = listUsedIndexes("row");
  return vertices.map(({ node, cell }) => ({
    ...node,
    column: usedColumns.indexOf(cell?.column ?? 0),
    row: usedRows.indexOf(cell?.row ?? 0),
    isIsolated: false,
  }));
}
