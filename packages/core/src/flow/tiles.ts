import { getVisibleRect, type CameraView } from "../camera/frame";
import { memoizeByIdentity } from "../documents/row-index";
import { createRectFromCorners } from "../geometry/rect-math";
import { getCenter, type PixelPoint, type PixelRect } from "../geometry/rect";
import { getMapScale, type MapLayout } from "./camera";
import type { EdgeRoute } from "./edge-routing";
import type { FlowNode } from "./node-layout";

/** Phones rasterize a whole SVG view into one bitmap, so edges are drawn in tiles of this size. */
export const TILE_SIZE = 384;
/** Strokes, arrowheads and dots extend this many pixels beyond an edge's bounds. */
const STROKE_MARGIN = 12;
const MAX_THUMBNAIL_COUNT = 200;
/** Edges are routed around the outermost nodes, up to this many pixels beyond the map. */
const EDGE_OVERHANG = 160;

/** The part of the map that is on the canvas or within `overscanFraction` of the overscan, in pixels. */
export function getMapRegion(
  { frame, layout }: CameraView<MapLayout>,
  overscanFraction: number,
): PixelRect {
  const { x, y, w, h } = getVisibleRect(frame, layout.canvas, overscanFraction);
  return {
    x: x * frame.width - EDGE_OVERHANG,
    y: y * frame.height - EDGE_OVERHANG,
    w: w * frame.width + 2 * EDGE_OVERHANG,
    h: h * frame.height + 2 * EDGE_OVERHANG,
  };
}

/** `bounds` is in map coordinates, and `region` in pixels at `scale`. */
export function isInRegion(bounds: PixelRect, scale: number, region: PixelRect): boolean {
  return (
    bounds.x * scale - STROKE_MARGIN < region.x + region.w &&
    bounds.y * scale - STROKE_MARGIN < region.y + region.h &&
    (bounds.x + bounds.w) * scale + STROKE_MARGIN > region.x &&
    (bounds.y + bounds.h) * scale + STROKE_MARGIN > region.y
  );
}

function computeSegmentBounds({ start, points }: EdgeRoute): PixelRect[] {
  return points.map((point, index) => createRectFromCorners(points[index - 1] ?? start, point));
}

/** Rectangles that together cover a route. Only the first one overlaps a node: the source. */
export const listSegmentBounds = memoizeByIdentity(computeSegmentBounds);

interface MountedNodes {
  thumbnailNodes: Set<FlowNode>;
  /** Drawn as plain rectangles. */
  outlineNodes: FlowNode[];
}

/** Gives thumbnails to the mounted nodes nearest the middle of `view`, or to none if too many are in view. */
export function splitMountedNodes(
  nodes: FlowNode[],
  view: CameraView<MapLayout>,
  overscanFraction: number,
): MountedNodes {
  const scale = getMapScale(view);
  const listNodesIn = (region: PixelRect): FlowNode[] =>
    nodes.filter((node) => isInRegion(node, scale, region));
  const visibleRegion = getMapRegion(view, 0);
  const visibleNodes = listNodesIn(visibleRegion);
  if (visibleNodes.length > MAX_THUMBNAIL_COUNT)
    return { thumbnailNodes: new Set(), outlineNodes: nodes };

  const center = getCenter(visibleRegion);
  const getDistance = ({ x, y }: FlowNode): number =>
    Math.hypot(x * scale - center.x, y * scale - center.y);
  const nearestNodes = listNodesIn(getMapRegion(view, overscanFraction)).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const rankedNodes = [...new Set([...visibleNodes, ...nearestNodes])];
  return {
    thumbnailNodes: new Set(rankedNodes.slice(0, MAX_THUMBNAIL_COUNT)),
    outlineNodes: rankedNodes.slice(MAX_THUMBNAIL_COUNT),
  };
}

function listTileOffsets(start: number, length: number): number[] {
  const firstIndex = Math.floor(start / TILE_SIZE);
  const count = Math.ceil((start + length) / TILE_SIZE) - firstIndex;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * TILE_SIZE);
}

/** The top left corners of the tiles that cover `region`. */
export function listTileOrigins(region: PixelRect): PixelPoint[] {
  return listTileOffsets(region.y, region.h).flatMap((y) =>
    listTileOffsets(region.x, region.w).map((x) => ({ x, y })),
  );
}
