import { isSwipeTrigger } from "@taptrail/protocol/interactions";
import type { ProjectView } from "../documents/project-view";
import type { Size } from "../geometry/rect";
import { arrangeNodes } from "./arrangement";
import { getNodeCorner, measureGrid, planGrid, routeEdge, type EdgeRoute } from "./edge-routing";
import { listOutgoingLinks, type FlowLink } from "./links";
import { placeNodes, type FlowNode } from "./node-layout";
import type { Spacing } from "./spacing";

const NODE_LONGER_SIDE = 200;

export interface FlowEdge {
  sourceId: string;
  targetId: string;
  kind: "hotspot" | "shared" | "timer" | "swipe" | "toggle";
  /** True for every edge of a shared hotspot but the one nearest to the start screen. */
  isRepeat: boolean;
  /** True when the target comes after the source, in breadth-first order from the start screen. */
  isForward: boolean;
  startsBelowThumbnail: boolean;
  route: EdgeRoute;
}

export interface FlowLayout extends Size {
  nodes: FlowNode[];
  nodesById: ReadonlyMap<string, FlowNode>;
  edges: FlowEdge[];
  spacing: Spacing;
}

interface LayoutOptions {
  /** Each node's height over its width. */
  thumbnailRatio: number;
  canvas: Size;
  showsRepeats: boolean;
  /** Rules out the arrangements that need small captions. */
  isLargeText?: boolean;
}

function getEdgeKind({ hotspot }: FlowLink): FlowEdge["kind"] {
  if (!hotspot) return "timer";
  if (hotspot.targetType === "toggle") return "toggle";
  if (isSwipeTrigger(hotspot.trigger)) return "swipe";
  return hotspot.sharedId === null ? "hotspot" : "shared";
}

/** Every link of a shared hotspot but the first one in `linkLists`. */
function findRepeatedLinks(linkLists: Iterable<FlowLink[]>): Set<FlowLink> {
  const seenSharedIds = new Set<string>();
  const repeatedLinks = new Set<FlowLink>();
  for (const links of linkLists) {
    for (const link of links) {
      const sharedId = link.hotspot?.sharedId;
      if (!sharedId) continue;
      if (seenSharedIds.has(sharedId)) repeatedLinks.add(link);
      else seenSharedIds.add(sharedId);
    }
  }
  return repeatedLinks;
}

export function layOutFlow(
  view: ProjectView,
  { thumbnailRatio, canvas, showsRepeats, isLargeText = false }: LayoutOptions,
): FlowLayout {
  const w = Math.round(NODE_LONGER_SIDE / Math.max(thumbnailRatio, 1));
  const h = Math.floor(w * thumbnailRatio);
  const nodeSize = { width: w, height: h };
  const treeNodes = placeNodes(view, nodeSize);
  const linksBySourceId = new Map(
    treeNodes.map(({ screen }) => [screen.id, listOutgoingLinks(view, screen.id)]),
  );
  const repeatedLinks = findRepeatedLinks(linksBySourceId.values());
  const graph = { nodeSize, linksBySourceId, hiddenLinks: repeatedLinks };

  // Showing the repeats widens the gaps, and moves no screen to another cell.
  const { spacing, hasTrunks, ...arrangement } = arrangeNodes(
    treeNodes,
    graph,
    canvas,
    isLargeText,
  );
  const hiddenLinks = showsRepeats ? new Set<FlowLink>() : repeatedLinks;
  const plan = planGrid(arrangement.nodes, { ...graph, hiddenLinks }, hasTrunks && !showsRepeats);
  const metrics = measureGrid(plan, spacing);

  const nodes = plan.nodes.map((node) => {
    const { x, y } = getNodeCorner(node, metrics);
    return { ...node, x, y, w, h };
  });
  const nodesById = new Map(nodes.map((node) => [node.screen.id, node]));
  const indexesByNode = new Map(plan.nodes.map((node, index) => [node, index]));
  const edges = plan.connections.map((connection): FlowEdge => {
    const { link, source, target, origin } = connection;
    return {
      sourceId: link.sourceId,
      targetId: link.targetId,
      kind: getEdgeKind(link),
      isRepeat: repeatedLinks.has(link),
      isForward: (indexesByNode.get(target) ?? 0) > (indexesByNode.get(source) ?? 0),
      startsBelowThumbnail: origin !== null && origin.y > h,
      route: routeEdge(connection, nodeSize, metrics),
    };
  });
  return { nodes, nodesById, edges, spacing, width: metrics.width, height: metrics.height };
}
