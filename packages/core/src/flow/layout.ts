import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import { createRectFromCorners } from "../geometry/rect-math";
import type { Size, PixelRect } from "../geometry/rect";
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
  /** Rectangles that together cover the route. Only the first one overlaps a node: the source. */
  segmentBounds: PixelRect[];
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

function listSegmentBounds(route: EdgeRoute): PixelRect[] {
  const { start, exit, end } = route;
  const firstSegment = createRectFromCorners(start, exit);
  if (route.shape === "curve") return [firstSegment, createRectFromCorners(exit, end)];
  const gapEntry = { x: route.gapX, y: exit.y };
  const corner = { x: route.gapX, y: route.shape === "elbow" ? end.y : route.gapY };
  return [
    firstSegment,
    createRectFromCorners(exit, gapEntry),
    createRectFromCorners(gapEntry, corner),
    createRectFromCorners(corner, end),
  ];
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
      segmentBounds: listSegmentBounds(route),
    });
    if (sharedId !== null) seenSharedIds.add(sharedId);
  }
  const nodesById = new Map(nodes.map((node) => [node.screen.id, node]));
  return { nodes, nodesById, edges, width, height };
}
