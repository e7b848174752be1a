import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import type { Size } from "../geometry/rect";
import { routeGrid, type EdgeRoute } from "./edge-routing";
import { listOutgoingLinks, type FlowLink } from "./links";
import { placeNodes, type FlowNode } from "./node-layout";

const NODE_LONGER_SIDE = 200;

export interface FlowEdge {
  sourceId: string;
  targetId: string;
  kind: "hotspot" | "shared" | "timer" | "swipe" | "toggle";
  /** True for every edge of a shared hotspot but the one nearest to the start screen. */
  isRepeat: boolean;
  /** True when the target is to the right of the source. */
  isForward: boolean;
  startsBelowThumbnail: boolean;
  route: EdgeRoute;
}

export interface FlowLayout extends Size {
  nodes: FlowNode[];
  nodesById: ReadonlyMap<string, FlowNode>;
  edges: FlowEdge[];
}

function getEdgeKind({ hotspot }: FlowLink): FlowEdge["kind"] {
  if (!hotspot) return "timer";
  if (hotspot.targetType === "toggle") return "toggle";
  if (isSwipeTrigger(hotspot.trigger)) return "swipe";
  return hotspot.sharedId === null ? "hotspot" : "shared";
}

/** `thumbnailRatio` is each node's height over its width. */
export function layOutFlow(view: ProjectView, thumbnailRatio: number): FlowLayout {
  const nodeWidth = Math.round(NODE_LONGER_SIDE / Math.max(thumbnailRatio, 1));
  const nodeSize = { width: nodeWidth, height: Math.floor(nodeWidth * thumbnailRatio) };
  const { nodes, routedLinks, width, height } = routeGrid(
    placeNodes(view, nodeSize),
    (screenId) => listOutgoingLinks(view, screenId),
    nodeSize,
  );

  const seenSharedIds = new Set<string>();
  const edges: FlowEdge[] = [];
  for (const { link, route, isForward, startsBelowThumbnail } of routedLinks) {
    const sharedId = link.hotspot?.sharedId ?? null;
    edges.push({
      sourceId: link.sourceId,
      targetId: link.targetId,
      kind: getEdgeKind(link),
      isRepeat: sharedId !== null && seenSharedIds.has(sharedId),
      isForward,
      startsBelowThumbnail,
      route,
    });
    if (sharedId !== null) seenSharedIds.add(sharedId);
  }
  const nodesById = new Map(nodes.map((node) => [node.screen.id, node]));
  return { nodes, nodesById, edges, width, height };
}
