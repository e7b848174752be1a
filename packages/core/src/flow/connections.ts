import type { PixelPoint, Size } from "../geometry/rect";
import type { Track } from "./lanes";
import type { FlowLink } from "./links";
import type { GridNode } from "./node-layout";
import { getOrigin, spreadPorts, type Port, type Side } from "./ports";

/** A screen with at least this many links is a hub. */
const MIN_HUB_LINK_COUNT = 6;

export interface FlowGraph {
  nodeSize: Size;
  linksBySourceId: ReadonlyMap<string, FlowLink[]>;
  /** The links that are drawn only while one of their screens is highlighted. They take no room. */
  hiddenLinks: ReadonlySet<FlowLink>;
}

/**
 * A straight edge joins two adjacent nodes of a row. An elbow runs along one column gap, into the
 * side of its target. A polyline continues along a row gap, and ends below its target.
 */
type EdgeShape = "straight" | "elbow" | "polyline";

export interface Connection {
  link: FlowLink;
  source: GridNode;
  target: GridNode;
  shape: EdgeShape;
  isHidden: boolean;
  /** The side of `source` that the edge leaves from. */
  side: Side;
  /** Relative to the top left corner of `source`. Null for an edge of a trunk. */
  origin: PixelPoint | null;
  exit: Port;
  /** Null for a polyline. */
  entry: Port | null;
  /** The edges with one key may join: those to one target, or those of one trunk. */
  trackKey: GridNode | Port;
  columnTrack: Track | null;
  rowTrack: Track | null;
}

function getShape(source: GridNode, target: GridNode): EdgeShape {
  if (Math.abs(target.column - source.column) > 1) return "polyline";
  return target.row === source.row ? "straight" : "elbow";
}

/** The ports of one row that face one column gap. */
interface PortGroup {
  ports: Port[];
  entriesByTarget: Map<GridNode, Port>;
}

/** With `hasTrunks`, the edges that leave one side of a hub share a line, which branches. */
export function listConnections(
  nodes: GridNode[],
  { nodeSize, linksBySourceId, hiddenLinks }: FlowGraph,
  hasTrunks: boolean,
): Connection[] {
  const nodesById = new Map(nodes.map((node) => [node.screen.id, node]));
  const portGroups = new Map<number, PortGroup>();
  const rowCount = Math.max(...nodes.map(({ row }) => row)) + 1;
  const middleY = nodeSize.height / 2;

  /** The gap `gapIndex` is on the left of the column with that index. */
  function getPortGroup(gapIndex: number, row: number): PortGroup {
    const key = gapIndex * rowCount + row;
    const group = portGroups.get(key) ?? { ports: [], entriesByTarget: new Map() };
    portGroups.set(key, group);
    return group;
  }

  function addPort(gapIndex: number, { row }: GridNode, y: number): Port {
    const port = { y };
    getPortGroup(gapIndex, row).ports.push(port);
    return port;
  }

  function getEntry(gapIndex: number, target: GridNode): Port {
    const { entriesByTarget } = getPortGroup(gapIndex, target.row);
    const entry = entriesByTarget.get(target) ?? addPort(gapIndex, target, middleY);
    entriesByTarget.set(target, entry);
    return entry;
  }

  const connections: Connection[] = [];
  for (const source of nodes) {
    const links = linksBySourceId.get(source.screen.id) ?? [];
    const hasTrunk =
      hasTrunks && links.filter((link) => !hiddenLinks.has(link)).length >= MIN_HUB_LINK_COUNT;
    const trunkPorts: Partial<Record<Side, Port>> = {};
    for (const link of links) {
      const target = nodesById.get(link.targetId);
      if (!target) continue;
      const shape = getShape(source, target);
      const isHidden = hiddenLinks.has(link);
      const side = target.column < source.column ? "left" : "right";
      const gapIndex = side === "left" ? source.column : source.column + 1;
      const origin = getOrigin(link, source.screen, side, nodeSize);
      let exit: Port = { y: Math.min(origin.y, nodeSize.height) };
      if (!isHidden && hasTrunk) exit = trunkPorts[side] ??= addPort(gapIndex, source, middleY);
      else if (!isHidden) exit = addPort(gapIndex, source, origin.y);
      let entry = shape === "straight" ? exit : null;
      if (shape === "elbow") entry = isHidden ? { y: middleY } : getEntry(gapIndex, target);
      connections.push({
        link,
        source,
        target,
        shape,
        isHidden,
        side,
        origin: hasTrunk ? null : origin,
        exit,
        entry,
        trackKey: hasTrunk ? exit : target,
        columnTrack: null,
        rowTrack: null,
      });
    }
  }
  for (const { ports } of portGroups.values()) spreadPorts(ports, nodeSize.height);
  return connections;
}
