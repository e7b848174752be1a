import type { PixelPoint, Size } from "../geometry/rect";
import { assignLanes, reserveTrack, type Gaps, type Track } from "./lanes";
import type { FlowLink } from "./links";
import { CAPTION_HEIGHT, CAPTION_OVERHANG, type FlowNode, type GridNode } from "./node-layout";
import { createPort, spreadPorts, type Port, type Side } from "./ports";

const LANE_SPACING = 9;
/** Leaves room for an arrowhead between a node and the first lane below it. */
const ARROW_CLEARANCE = 22;
/** The extra space above the isolated screens, which holds their heading. */
const HEADING_HEIGHT = 72;

interface RouteEnds {
  start: PixelPoint;
  /** Where the edge crosses the side of its source. */
  exit: PixelPoint;
  end: PixelPoint;
}

/**
 * A curve crosses one column gap, and an elbow does so in a lane, among its source's other edges.
 * A polyline runs along the gaps, and ends below its target.
 */
export type EdgeRoute = RouteEnds &
  (
    | { shape: "curve" }
    | { shape: "elbow"; gapX: number }
    | { shape: "polyline"; gapX: number; gapY: number }
  );

interface Connection {
  link: FlowLink;
  source: GridNode;
  target: GridNode;
  side: Side;
  port: Port;
  /** Only a polyline has one. */
  rowTrack: Track | null;
  /** Null for a curve. */
  columnTrack: Track | null;
}

interface RoutedLink {
  link: FlowLink;
  route: EdgeRoute;
  isForward: boolean;
  startsBelowThumbnail: boolean;
}

interface RoutedGrid extends Size {
  nodes: FlowNode[];
  routedLinks: RoutedLink[];
}

function listConnections(
  nodes: GridNode[],
  listLinks: (screenId: string) => FlowLink[],
  nodeSize: Size,
): Connection[] {
  const nodesById = new Map(nodes.map((node) => [node.screen.id, node]));
  return nodes.flatMap((source) => {
    const connections: Connection[] = [];
    const ports: Record<Side, Port[]> = { left: [], right: [] };
    for (const link of listLinks(source.screen.id)) {
      const target = nodesById.get(link.targetId);
      if (!target) continue;
      const side = target.column < source.column ? "left" : "right";
      const port = createPort(link, source.screen, side, nodeSize);
      ports[side].push(port);
      connections.push({ link, source, target, side, port, rowTrack: null, columnTrack: null });
    }
    spreadPorts(ports.left, nodeSize.height);
    spreadPorts(ports.right, nodeSize.height);
    return connections;
  });
}

/** Reserves the lanes below each row. Returns the top of each row, and last the map's height. */
function layOutRows(nodes: GridNode[], polylines: Connection[], nodeHeight: number): number[] {
  const gaps: Gaps = new Map();
  for (const connection of polylines) {
    const { source, target, side } = connection;
    const gapColumn = source.column + (side === "left" ? -0.5 : 0.5);
    const length = Math.abs(target.column - gapColumn);
    connection.rowTrack = reserveTrack(
      gaps,
      target.row,
      target,
      [gapColumn, target.column],
      length,
    );
  }
  const laneCounts = assignLanes(gaps);
  const lastRow = Math.max(...nodes.map(({ row }) => row));
  const headingRow = nodes.find((node) => node.isIsolated)?.row;
  const tops: number[] = [];
  let bottom = -CAPTION_HEIGHT;
  for (let row = 0; row <= lastRow; row++) {
    const top = bottom + CAPTION_HEIGHT + (row === headingRow ? HEADING_HEIGHT : 0);
    tops.push(top);
    bottom = top + nodeHeight + ARROW_CLEARANCE + ((laneCounts.get(row) ?? 0) - 1) * LANE_SPACING;
  }
  return [...tops, Math.max(bottom, 0)];
}

/** Reserves the lanes beside each column. Returns the left of each column, and last the map's width. */
function layOutColumns(
  nodes: GridNode[],
  connections: Connection[],
  nodeWidth: number,
  getSpan: (connection: Connection) => [exitY: number, gapY: number],
): number[] {
  const gaps: Record<Side, Gaps> = { left: new Map(), right: new Map() };
  for (const connection of connections) {
    const { source, target, side } = connection;
    const span = getSpan(connection);
    // The longest edge turns first, so the edges of one source do not cross.
    const priority = -Math.abs(span[1] - span[0] + connection.port.exitY);
    connection.columnTrack = reserveTrack(gaps[side], source.column, target, span, priority);
  }
  const laneCounts = { left: assignLanes(gaps.left), right: assignLanes(gaps.right) };
  const getMargin = (side: Side, column: number): number =>
    CAPTION_OVERHANG + (laneCounts[side].get(column) ?? 0) * LANE_SPACING;
  const lastColumn = Math.max(...nodes.map(({ column }) => column));
  const lefts: number[] = [];
  let right = 0;
  for (let column = 0; column <= lastColumn; column++) {
    const left = right + getMargin("left", column);
    lefts.push(left);
    right = left + nodeWidth + getMargin("right", column);
  }
  return [...lefts, right];
}

/** Gives `nodes` and their links coordinates. Each gap is as wide as the lanes that it needs. */
export function routeGrid(
  nodes: GridNode[],
  listLinks: (screenId: string) => FlowLink[],
  nodeSize: Size,
): RoutedGrid {
  const { width: w, height: h } = nodeSize;
  const connections = listConnections(nodes, listLinks, nodeSize);
  const polylines = connections.filter(({ source, target }) => target.column !== source.column + 1);
  const hubs = new Set(
    polylines
      .filter(({ source, target }) => target.column > source.column)
      .map(({ source }) => source),
  );
  const elbows = connections.filter(
    ({ source, target }) => hubs.has(source) && target.column === source.column + 1,
  );

  const tops = layOutRows(nodes, polylines, h);
  const getTop = ({ row }: GridNode): number => tops[row] ?? 0;
  const getGapY = ({ target, rowTrack }: Connection): number =>
    getTop(target) + (rowTrack ? h + ARROW_CLEARANCE + rowTrack.lane * LANE_SPACING : h / 2);
  const lefts = layOutColumns(nodes, [...elbows, ...polylines], w, (connection) => [
    getTop(connection.source) + connection.port.exitY,
    getGapY(connection),
  ]);
  const getLeft = ({ column }: GridNode): number => lefts[column] ?? 0;

  function createRoute(connection: Connection): EdgeRoute {
    const { source, target, side, port, columnTrack } = connection;
    const exit = { x: getLeft(source) + (side === "left" ? 0 : w), y: getTop(source) + port.exitY };
    const start = port.isBelowThumbnail
      ? exit
      : { x: getLeft(source) + port.origin.x, y: getTop(source) + port.origin.y };
    const leftSide = { x: getLeft(target), y: getTop(target) + h / 2 };
    if (!columnTrack) return { shape: "curve", start, exit, end: leftSide };
    const offset = CAPTION_OVERHANG + (columnTrack.lane + 0.5) * LANE_SPACING;
    const gapX = exit.x + (side === "left" ? -offset : offset);
    if (!connection.rowTrack) return { shape: "elbow", start, exit, gapX, end: leftSide };
    const end = { x: getLeft(target) + w / 2, y: getTop(target) + h };
    return { shape: "polyline", start, exit, gapX, gapY: getGapY(connection), end };
  }

  return {
    width: lefts.at(-1) ?? 0,
    height: tops.at(-1) ?? 0,
    nodes: nodes.map((node) => ({ ...node, x: getLeft(node), y: getTop(node), w, h })),
    routedLinks: connections.map((connection) => ({
      link: connection.link,
      route: createRoute(connection),
      isForward: connection.target.column > connection.source.column,
      startsBelowThumbnail: connection.port.isBelowThumbnail,
    })),
  };
}
