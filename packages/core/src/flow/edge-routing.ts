import type { PixelPoint, Size } from "../geometry/rect";
import { listConnections, type Connection, type FlowGraph } from "./connections";
import { assignLanes, reserveTrack, type Gaps } from "./lanes";
import type { GridNode } from "./node-layout";
import type { Side } from "./ports";
import type { Spacing } from "./spacing";

/** A hidden edge has no track, and runs between the nodes and the first lane. */
const HIDDEN_LANE = -0.7;

export interface EdgeRoute {
  /** The edge's hotspot. */
  start: PixelPoint;
  /** The corners of a path of horizontal and vertical segments, from the source's side to the target's. */
  points: [PixelPoint, ...PixelPoint[]];
}

/** Nodes and edges in cells and lanes, which do not depend on the spacing. */
export interface GridPlan {
  nodes: GridNode[];
  nodeSize: Size;
  connections: Connection[];
  /** By the index of the column or row that the lanes are beside. */
  laneCounts: Record<Side | "below", Map<number, number>>;
}

export interface GridMetrics extends Size {
  spacing: Spacing;
  columnLefts: number[];
  rowTops: number[];
}

export function planGrid(nodes: GridNode[], graph: FlowGraph, hasTrunks: boolean): GridPlan {
  const { nodeSize } = graph;
  const connections = listConnections(nodes, graph, hasTrunks);
  const gaps: Record<Side | "below", Gaps> = {
    left: new Map(),
    right: new Map(),
    below: new Map(),
  };
  const laneConnections = connections.filter(
    ({ shape, isHidden }) => shape !== "straight" && !isHidden,
  );

  for (const connection of laneConnections.filter(({ shape }) => shape === "polyline")) {
    const { source, target, side, trackKey } = connection;
    const gapColumn = source.column + (side === "left" ? -0.5 : 0.5);
    const length = Math.abs(target.column - gapColumn);
    const span: [number, number] = [gapColumn, target.column];
    connection.rowTrack = reserveTrack(gaps.below, target.row, trackKey, span, length);
  }
  const below = assignLanes(gaps.below);

  // Only the order of vertical positions matters here, so each lane counts as one unit.
  const rowPitch = nodeSize.height + Math.max(0, ...below.values()) + 1;
  for (const connection of laneConnections) {
    const { source, target, side, exit, entry, rowTrack, trackKey } = connection;
    const endY = target.row * rowPitch + (entry?.y ?? nodeSize.height + (rowTrack?.lane ?? 0));
    const span: [number, number] = [source.row * rowPitch + exit.y, endY];
    // The longest edge turns first, so the edges of one source do not cross.
    const priority = -Math.abs(endY - source.row * rowPitch);
    connection.columnTrack = reserveTrack(gaps[side], source.column, trackKey, span, priority);
  }
  const laneCounts = { left: assignLanes(gaps.left), right: assignLanes(gaps.right), below };
  return { nodes, nodeSize, connections, laneCounts };
}

/** Makes each gap as wide as the lanes in it. */
export function measureGrid(
  { nodes, nodeSize, laneCounts }: GridPlan,
  spacing: Spacing,
): GridMetrics {
  const { captionOverhang, captionHeight, laneWidth, arrowClearance, headingHeight } = spacing;
  const getLanesWidth = (side: Side | "below", index: number): number =>
    (laneCounts[side].get(index) ?? 0) * laneWidth;

  const lastColumn = Math.max(...nodes.map(({ column }) => column));
  const columnLefts: number[] = [];
  let right = 0;
  for (let column = 0; column <= lastColumn; column++) {
    const left = right + getLanesWidth("left", column) + captionOverhang;
    columnLefts.push(left);
    right = left + nodeSize.width + captionOverhang + getLanesWidth("right", column);
  }

  const lastRow = Math.max(...nodes.map(({ row }) => row));
  const headingRow = nodes.find((node) => node.isIsolated)?.row;
  const rowTops: number[] = [];
  let bottom = -captionHeight;
  for (let row = 0; row <= lastRow; row++) {
    const top = bottom + captionHeight + (row === headingRow ? headingHeight : 0);
    rowTops.push(top);
    bottom = top + nodeSize.height + arrowClearance + getLanesWidth("below", row) - laneWidth;
  }
  return { spacing, columnLefts, rowTops, width: right, height: Math.max(bottom, 0) };
}

export function getNodeCorner({ column, row }: GridNode, metrics: GridMetrics): PixelPoint {
  return { x: metrics.columnLefts[column] ?? 0, y: metrics.rowTops[row] ?? 0 };
}

export function routeEdge(connection: Connection, nodeSize: Size, metrics: GridMetrics): EdgeRoute {
  const { shape, side, origin, exit, entry, columnTrack, rowTrack } = connection;
  const { width, height } = nodeSize;
  const { captionOverhang, laneWidth, arrowClearance } = metrics.spacing;
  const source = getNodeCorner(connection.source, metrics);
  const target = getNodeCorner(connection.target, metrics);
  const exitPoint = { x: source.x + (side === "left" ? 0 : width), y: source.y + exit.y };
  const start =
    origin && origin.y <= height ? { x: source.x + origin.x, y: source.y + origin.y } : exitPoint;
  const laneOffset = captionOverhang + ((columnTrack?.lane ?? HIDDEN_LANE) + 0.5) * laneWidth;
  const laneX = exitPoint.x + (side === "left" ? -laneOffset : laneOffset);
  const firstCorner = { x: laneX, y: exitPoint.y };

  if (entry) {
    const end = { x: target.x + (target.x > source.x ? 0 : width), y: target.y + entry.y };
    if (shape === "straight") return { start, points: [exitPoint, end] };
    return { start, points: [exitPoint, firstCorner, { x: laneX, y: end.y }, end] };
  }
  const end = { x: target.x + width / 2, y: target.y + height };
  const laneY = end.y + arrowClearance + (rowTrack?.lane ?? HIDDEN_LANE) * laneWidth;
  return {
    start,
    points: [exitPoint, firstCorner, { x: laneX, y: laneY }, { x: end.x, y: laneY }, end],
  };
}
