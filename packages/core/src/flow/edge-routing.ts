import type { Hotspot } from "@taptrail/protocol/entities/hotspot";
import { clamp, type PixelPoint } from "../geometry/rect";
import type { FlowNode } from "./node-layout";

const ORIGIN_INSET = 5;
const LANE_COUNT = 4;
const FIRST_LANE_OFFSET = 17;
const LANE_SPACING = 5;

/** A curve crosses one column gap. A polyline runs along the gaps, and ends below its target. */
export type EdgeRoute =
  | { shape: "curve"; start: PixelPoint; gapX: number; end: PixelPoint }
  | { shape: "polyline"; start: PixelPoint; gapX: number; gapY: number; end: PixelPoint };

/** The distance from the top of the thumbnail, which fits the image's width, to the hotspot's centre. */
function getHotspotOffsetY({ screen, w }: FlowNode, hotspot: Hotspot): number {
  return ((hotspot.y + hotspot.h / 2) * w * screen.height) / screen.width;
}

/** True when `hotspot` lies below the part of a tall screen that its thumbnail shows. */
export function isBelowThumbnail(node: FlowNode, hotspot: Hotspot | null): boolean {
  return hotspot !== null && getHotspotOffsetY(node, hotspot) > node.h;
}

function findOrigin(node: FlowNode, hotspot: Hotspot | null, side: "left" | "right"): PixelPoint {
  const { x, w } = hotspot ?? { x: 0, w: 1 };
  const offsetX = (side === "left" ? x : x + w) * node.w;
  const offsetY = hotspot ? getHotspotOffsetY(node, hotspot) : node.h / 2;
  return {
    x: node.x + clamp(offsetX, ORIGIN_INSET, node.w - ORIGIN_INSET),
    y: node.y + Math.min(offsetY, node.h),
  };
}

type RouteEdge = (source: FlowNode, target: FlowNode, hotspot: Hotspot | null) => EdgeRoute;

/** Within one gap, edges to the same target share a lane and edges to other targets take the next. */
export function createEdgeRouter(): RouteEdge {
  const lanesByGap = new Map<string, Map<FlowNode, number>>();

  function getLaneOffset(gapKey: string, target: FlowNode): number {
    const lanes = lanesByGap.get(gapKey) ?? new Map<FlowNode, number>();
    const lane = lanes.get(target) ?? lanes.size % LANE_COUNT;
    lanesByGap.set(gapKey, lanes.set(target, lane));
    return FIRST_LANE_OFFSET + lane * LANE_SPACING;
  }

  return (source, target, hotspot) => {
    const side = target.column < source.column ? "left" : "right";
    const start = findOrigin(source, hotspot, side);
    if (target.column === source.column + 1) {
      const end = { x: target.x, y: target.y + target.h / 2 };
      return { shape: "curve", start, gapX: source.x + source.w, end };
    }
    const offsetX = getLaneOffset(`${side} of ${source.column}`, target);
    const gapX = side === "left" ? source.x - offsetX : source.x + source.w + offsetX;
    const end = { x: target.x + target.w / 2, y: target.y + target.h };
    const gapY = end.y + getLaneOffset(`below ${target.row}`, target);
    return { shape: "polyline", start, gapX, gapY, end };
  };
}
