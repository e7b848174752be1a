import type { Size } from "../geometry/rect";
import { getAvailableSize, getFittedScale, isSmallCanvas } from "./camera";
import type { FlowGraph } from "./connections";
import { measureGrid, planGrid, type GridPlan } from "./edge-routing";
import { getStepCost, packIntoGrid, type GridSize } from "./grid-packing";
import type { GridNode } from "./node-layout";
import { createSpacing, type CaptionFontSize, type Spacing } from "./spacing";

/** A larger map fits no window, and packing takes quadratic time. */
const MAX_PACKED_NODE_COUNT = 60;
const DEFAULT_SCALE = 0.6;
/** The scales at which a whole map may open, best first. */
const LEGIBLE_SCALES = [DEFAULT_SCALE, 0.56, 0.52, 0.48, 0.45, 0.42, 0.39, 0.36, 0.33, 0.3];
/** The scale of a map that fits the canvas's width, and continues below it. */
const SCROLLING_SCALE = 0.42;
/** In points, best first. */
const CAPTION_WIDTHS = [128, 116, 104, 94, 84, 76, 68];
const MAX_CAPTION_WIDTH = Math.max(...CAPTION_WIDTHS);
/** The fraction of its scale that a map keeps when its captions are widened. */
const MIN_WIDENED_SCALE_RATIO = 0.96;
const MAX_GRID_COUNT = 4;
const MIN_COLUMN_COUNT = 3;
const CELLS_PER_NODE = [1, 1.15];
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

/** The size of the captions, and the scales to try with it. */
interface Sizing {
  fontSize: CaptionFontSize;
  scales: number[];
}

const WHOLE_SIZING: Sizing = { fontSize: 12, scales: LEGIBLE_SCALES };
const SCROLLING_SIZING: Sizing = { fontSize: 12, scales: [SCROLLING_SCALE] };
const OVERVIEW_SIZINGS: Sizing[] = [
  { fontSize: 10, scales: [...LEGIBLE_SCALES, 0.28, 0.26, 0.24] },
  { fontSize: 9, scales: [0.39, 0.36, 0.33, 0.3, 0.28, 0.26, 0.24, 0.22, 0.2, 0.18] },
];

interface FitOptions extends Sizing {
  canvas: Size;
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
  { canvas, fontSize, scales, hasTrunks }: FitOptions,
): Candidate | null {
  const plan = planGrid(nodes, graph, hasTrunks);
  const getScale = (spacing: Spacing): number => getFittedScale(canvas, measureGrid(plan, spacing));
  const narrowSpacing = scales
    .map((scale) => createSpacing(graph.nodeSize, scale, fontSize))
    .find((spacing) => getScale(spacing) >= spacing.legibleScale);
  if (!narrowSpacing || hasDistantOrphan(plan)) return null;

  const { legibleScale } = narrowSpacing;
  const fittedScale = getScale(narrowSpacing);
  const minScale = Math.max(legibleScale, MIN_WIDENED_SCALE_RATIO * fittedScale);
  const widestSpacing = CAPTION_WIDTHS.map((width) =>
    createSpacing(graph.nodeSize, legibleScale, fontSize, width),
  ).find(
    (spacing) =>
      spacing.captionOverhang >= narrowSpacing.captionOverhang && getScale(spacing) >= minScale,
  );
  const score =
    Math.min(fittedScale, DEFAULT_SCALE) / (1 + STEP_COST_WEIGHT * getMeanStepCost(plan));
  return { nodes, spacing: widestSpacing ?? narrowSpacing, hasTrunks, score };
}

/** The grid that fills `canvas` at its legible scale, with one lane in each gap. */
function estimateGrid(canvas: Size, nodeSize: Size, spacing: Spacing): GridSize {
  const { width, height } = getAvailableSize(canvas);
  const scale = spacing.legibleScale;
  const columnWidth = nodeSize.width + 2 * spacing.captionOverhang + spacing.laneWidth;
  const rowHeight = nodeSize.height + spacing.captionHeight + spacing.arrowClearance;
  return {
    columnCount: Math.floor(width / scale / columnWidth),
    rowCount: Math.floor((height / scale + spacing.captionHeight) / rowHeight),
  };
}

/** The distinct grids with the largest cells that fit `canvas` and hold `nodeCount` nodes. */
function listWholeGrids(canvas: Size, nodeSize: Size, nodeCount: number): GridSize[] {
  const { fontSize, scales } = WHOLE_SIZING;
  const grids = scales.map((scale) =>
    estimateGrid(canvas, nodeSize, createSpacing(nodeSize, scale, fontSize)),
  );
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
  const options = { canvas, ...WHOLE_SIZING };
  return (
    findBestFit(packings, graph, { ...options, hasTrunks: false }) ??
    findBestFit(packings, graph, { ...options, hasTrunks: true })
  );
}

/** Uses as many columns as fit `canvas`, and as many rows as that takes. */
function arrangeToWidth(
  treeNodes: GridNode[],
  graph: FlowGraph,
  canvas: Size,
  sizing: Sizing,
): Arrangement | undefined {
  const options = { ...sizing, canvas, hasTrunks: true };
  const spacing = createSpacing(graph.nodeSize, Math.min(...sizing.scales), sizing.fontSize);
  const maxColumnCount = estimateGrid(canvas, graph.nodeSize, spacing).columnCount;
  for (let columnCount = maxColumnCount; columnCount >= MIN_COLUMN_COUNT; columnCount--) {
    const grids = CELLS_PER_NODE.map((cellsPerNode) => ({
      columnCount,
      rowCount: Math.ceil((cellsPerNode * treeNodes.length) / columnCount),
    }));
    const candidate = findBestFit(listPackings(treeNodes, graph, grids), graph, options);
    if (candidate) return candidate;
  }
  return undefined;
}

/** Fits a whole map into a phone's `canvas` by making its captions smaller. */
function arrangeOverview(
  treeNodes: GridNode[],
  graph: FlowGraph,
  canvas: Size,
): Arrangement | undefined {
  for (const sizing of OVERVIEW_SIZINGS) {
    const arrangement = arrangeToWidth(treeNodes, graph, canvas, sizing);
    if (arrangement) return arrangement;
  }
  return undefined;
}

/**
 * Keeps the cells of `treeNodes` if they fit `canvas` at the default scale. Otherwise it packs them
 * into the canvas, on a phone with smaller captions if need be, or failing that into its width.
 */
export function arrangeNodes(
  treeNodes: GridNode[],
  graph: FlowGraph,
  canvas: Size,
  isLargeText: boolean,
): Arrangement {
  const { fontSize } = WHOLE_SIZING;
  const spacing = createSpacing(graph.nodeSize, DEFAULT_SCALE, fontSize, MAX_CAPTION_WIDTH);
  const unboundedTree = { nodes: treeNodes, spacing, hasTrunks: false };
  if (treeNodes.length > MAX_PACKED_NODE_COUNT) return unboundedTree;
  const allowsOverview = isSmallCanvas(canvas) && !isLargeText;
  return (
    fitNodes(treeNodes, graph, { canvas, fontSize, scales: [DEFAULT_SCALE], hasTrunks: false }) ??
    arrangeWhole(treeNodes, graph, canvas) ??
    (allowsOverview ? arrangeOverview(treeNodes, graph, canvas) : undefined) ??
    arrangeToWidth(treeNodes, graph, { width: canvas.width, height: Infinity }, SCROLLING_SIZING) ??
    unboundedTree
  );
}
