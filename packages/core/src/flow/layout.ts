import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import { createRectFromCorners } from "../geometry/rect-math";
import type { Size, PixelRect } from "../geometry/rect";
import { createEdgeRouter, isBelowThumbnail, type EdgeRoute } from "./edge-routing";
import { listOutgoingLinks, type FlowLink } from "./links";
import { layOutNodes, type FlowNode } from "./node-layout";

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
  const { start, gapX, end } = route;
  const gapEntry = { x: gapX, y: start.y };
  const firstSegment = createRectFromCorners(start, gapEntry);
  if (route.shape === "curve") return [firstSegment, createRectFromCorners(gapEntry, end)];
  const corner = { x: gapX, y: route.gapY };
  return [
    firstSegment,
    createRectFromCorners(gapEntry, corner),
    createRectFromCorners(corner, end),
  ];
}

/** `thumbnailRatio` is each node's height over its width. */
export function layOutFlow(view: ProjectView, thumbnailRatio: number): FlowLayout {
  const nodeWidth = Math.round(NODE_LONGER_SIDE / Math.max(thumbnailRatio, 1));
  const nodes = layOutNodes(view, {
    width: nodeWidth,
    height: Math.floor(nodeWidth * thumbnailRatio),
  });
  const nodesById = new Map(nodes.map((node) => [node.screen.id, node]));

  const routeEdge = createEdgeRouter();
  const seenSharedIds = new Set<string>();
  const edges: FlowEdge[] = [];
  for (const source of nodes) {
    for (const link of listOutgoingLinks(view, source.screen.id)) {
      const { sourceId, targetId, hotspot } = link;
      const target = nodesById.get(targetId);
      if (!target) continue;
      const sharedId = hotspot?.sharedId ?? null;
      const route = routeEdge(source, target, hotspot);
      edges.push({
        sourceId,
        targetId,
        kind: getEdgeKind(link),
        isRepeat: sharedId !== null && seenSharedIds.has(sharedId),
        isForward: target.column > source.column,
        startsBelowThumbnail: isBelowThumbnail(source, hotspot),
        route,
        segmentBounds: listSegmentBounds(route),
      });
      if (sharedId !== null) seenSharedIds.add(sharedId);
    }
  }

  const width = Math.max(0, ...nodes.map((node) => node.x + node.w));
  const height = Math.max(0, ...nodes.map((node) => node.y + node.h));
  return { nodes, nodesById, edges, width, height };
}
