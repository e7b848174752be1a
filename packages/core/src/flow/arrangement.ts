import type { Size } from "../geometry/rect";
import { getAvailableSize, getFittedScale } from "./camera";
import type { FlowGraph } from "./connections";
import { measureGrid, planGrid, type GridPlan } from "./edge-routing";
import { getStepCost, packIntoGrid, type GridSize } from "./grid-packing";
import type { GridNode } from "./node-layout";
import { createSpacing, type Spacing } from "./spacing";

/** A larger map fits no window, and packing takes quadratic time. */
const MAX_PACKED_NODE_COUNT = 60;
const DEFAULT_SCALE = 0.6;
/** The scales at which a whole map may open, best first. */
const LEGIBLE_SCALES = [DEFAULT_SCALE, 0.56, 0.52, 0.48, 0.45, 0.42, 0.39, 0.36, 0.33, 0.3];
/** The scale of a map that fits the canvas's width, and continues below it. */
const SCROLLING_SCALE = 0.42;
/** In points, best first. The last holds a word of 13 letters. */
const CAPTION_WIDTHS = [128, 116, 104, 94, 84];
const MAX_CAPTION_WIDTH = Math.max(...CAPTION_WIDTHS);
const MIN_CAPTION_WIDTH = Math.min(...CAPTION_WIDTHS);
/** The fraction of its scale that a map keeps when its captions are widened. */
const MIN_WIDENED_SCALE_RATIO = 0.96;
const MAX_GRID_COUNT = 4;
const MIN_COLUMN_COUNT = 3;
const MAX_CELLS_PER_NODE = 1.15;
/** How much of its scale a map gives up for shorter edges. */
const STEP_COST_WEIGHT = 1;

export interface Arrangement {
  nodes: GridNode[];
  spacing: Spacing;
  hasTrunks: boolean;
}

interface Candidate extends Arrangement {
  score: number;
}

interface FitOptions {
  canvas: Size;
  scales: number[];
  hasTrunks: boolean;
}

/** True when an orphan that links to the flow lies in the block below it, for lack of a nearer cell. */
function hasDistantOrphan({ connections }: GridPlan): boolean {
  return connections.some(
    ({ source, target, isHidden }) => source.isIsolated && !target.isIsolated && !isHidden,
  );
}

function getMeanStepCost({ connections }: GridPlan): number {
  const costs = connections
    .filter(({ isHidden }) => !isHidden)
    .map(({ source, target }) => getStepCost(source, target));
  return costs.reduce((sum, cost) => sum + cost, 0) / Math.max(costs.length, 1);
}

/** Spaces `nodes` for the first of `scales` at which they fit `canvas`. Null if there is none. */
function fitNodes(
  nodes: GridNode[],
  graph: FlowGraph,
  { canvas, scales, hasTrunks }: FitOptions,
): Candidate | null {
  const plan = planGrid(nodes, graph, hasTrunks);
  const getScale = (spacing: Spacing): number => getFittedScale(canvas, measureGrid(plan, spacing));
  const narrowSpacing = scales
    .map((scale) => createSpacing(graph.nodeSize, scale, MIN_CAPTION_WIDTH))
    .find((spacing) => getScale(spacing) >= spacing.legibleScale);
  if (!narrowSpacing || hasDistantOrphan(plan)) return null;

  const { legibleScale } = narrowSpacing;
  const fittedScale = getScale(narrowSpacing);
  const minScale = Math.max(legibleScale, MIN_WIDENED_SCALE_RATIO * fittedScale);
  const widestSpacing = CAPTION_WIDTHS.map((width) =>
    createSpacing(graph.nodeSize, legibleScale, width),
  ).find((spacing) => getScale(spacing) >= minScale);
  const score =
    Math.min(fittedScale, DEFAULT_SCALE) / (1 + STEP_COST_WEIGHT * getMeanStepCost(plan));
  return { nodes, spacing: widestSpacing ?? narrowSpacing, hasTrunks, score };
}

/** The grid that fills `canvas` at `scale`, with one lane in each gap. */
function estimateGrid(canvas: Size, nodeSize: Size, scale: number): GridSize {
  const { width, height } = getAvailableSize(canvas);
  const spacing = createSpacing(nodeSize, scale, MIN_CAPTION_WIDTH);
  const columnWidth = nodeSize.width + 2 * spacing.captionOverhang + spacing.laneWidth;
  const rowHeight = nodeSize.height + spacing.captionHeight + spacing.arrowClearance;
  return {
    columnCount: Math.floor(width / scale / columnWidth),
    rowCount: Math.floor((height / scale + spacing.captionHeight) / rowHeight),
  };
}

/** The distinct grids with the largest cells that fit `canvas` and hold `nodeCount` nodes. */
function listWholeGrids(canvas: Size, nodeSize: Size, nodeCount: number): GridSize[] {
  const grids = LEGIBLE_SCALES.map((scale) => estimateGrid(canvas, nodeSize, scale));
  const gridsByCellCount = new Map(grids.map((grid) => [grid.columnCount * grid.rowCount, grid]));
  return [...gridsByCellCount]
    .flatMap(([cellCount, grid]) => (cellCount >= nodeCount ? grid : []))
    .slice(0, MAX_GRID_COUNT);
}

/** In a wide grid, the start screen is tried at the top and in the middle. */
function listPackings(nodes: GridNode[], graph: FlowGraph, grids: GridSize[]): GridNode[][] {
  const links = [...graph.linksBySourceId.values()]
    .flat()
    .filter((link) => !graph.hiddenLinks.has(link));
  return grids.flatMap((grid) => {
    const startRows =
      grid.rowCount >= grid.columnCount ? [0] : [0, Math.floor((grid.rowCount - 1) / 2)];
    return startRows.map((startRow) => packIntoGrid(nodes, links, grid, startRow));
  });
}

function findBestFit(
  packings: GridNode[][],
  graph: FlowGraph,
  options: FitOptions,
): Candidate | undefined {
  return packings
    .flatMap((nodes) => fitNodes(nodes, graph, options) ?? [])
    .sort((first, second) => second.score - first.score)[0];
}

function arrangeWhole(
  treeNodes: GridNode[],
  graph: FlowGraph,
  canvas: Size,
): Arrangement | undefined {
  const grids = listWholeGrids(canvas, graph.nodeSize, treeNodes.length);
  const packings = [treeNodes, ...listPackings(treeNodes, graph, grids)];
  const options = { canvas, scales: LEGIBLE_SCALES };
  return (
    findBestFit(packings, graph, { ...options, hasTrunks: false }) ??
    findBestFit(packings, graph, { ...options, hasTrunks: true })
  );
}

/** Uses as many columns as fit `width`, and as many rows as that takes. */
function arrangeToWidth(
  treeNodes: GridNode[],
  graph: FlowGraph,
  width: number,
): Arrangement | undefined {
  const canvas = { width, height: Infinity };
  const options = { canvas, scales: [SCROLLING_SCALE], hasTrunks: true };
  const maxColumnCount = estimateGrid(canvas, graph.nodeSize, SCROLLING_SCALE).columnCount;
  for (let columnCount = maxColumnCount; columnCount >= MIN_COLUMN_COUNT; columnCount--) {
    const grid = {
      columnCount,
      rowCount: Math.ceil((MAX_CELLS_PER_NODE * treeNodes.length) / columnCount),
    };
    const candidate = findBestFit(listPackings(treeNodes, graph, [grid]), graph, options);
    if (candidate) return candidate;
  }
  return undefined;
}

/**
 * Keeps the cells of `treeNodes` if they fit `canvas` at the default scale. Otherwise it packs them
 * into the canvas or, failing that, into its width.
 */
export function arrangeNodes(treeNodes: GridNode[], graph: FlowGraph, canvas: Size): Arrangement {
  const spacing = createSpacing(graph.nodeSize, DEFAULT_SCALE, MAX_CAPTION_WIDTH);
  const unboundedTree = { nodes: treeNodes, spacing, hasTrunks: false };
  if (treeNodes.length > MAX_PACKED_NODE_COUNT) return unboundedTree;
  return (
    fitNodes(treeNodes, graph, { canvas, scales: [DEFAULT_SCALE], hasTrunks: false }) ??
    arrangeWhole(treeNodes, graph, canvas) ??
    arrangeToWidth(treeNodes, graph, canvas.width) ??
    unboundedTree
  );
}
