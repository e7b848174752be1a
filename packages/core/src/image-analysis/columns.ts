import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter } from "../geometry/rect";
import { pickRect } from "../geometry/rect-math";
import { clusterRects, getGap, scaleRect } from "./box-math";
import type { GradientMap } from "./gradient-map";

const EDGE_THRESHOLD = 4;
/** Longer than the side of a list's thumbnail. */
const MIN_EDGE_LENGTH = 110;
/** The sides of stacked cards count as one edge. */
const MAX_CARD_GAP = 40;

/** Long vertical edges, in points: the sides of sidebars, drawers and cards. */
export function findVerticalEdges(
  { width, height, magnitudes }: GradientMap,
  pixelsPerPoint: number,
): Rect[] {
  const edges: Rect[] = [];
  const runLengths = new Uint32Array(width);
  for (let y = 0; y <= height; y++) {
    for (let x = 0; x < width; x++) {
      const length = runLengths[x] ?? 0;
      const isEdge = y < height && (magnitudes[y * width + x] ?? 0) > EDGE_THRESHOLD;
      runLengths[x] = isEdge ? length + 1 : 0;
      if (!isEdge && length >= MIN_EDGE_LENGTH * pixelsPerPoint)
        edges.push(scaleRect({ x, y: y - length, w: 1, h: length }, 1 / pixelsPerPoint));
    }
  }
  return clusterRects(edges, (first, second) => {
    const gap = getGap(first, second);
    return gap.x <= 1 && gap.y <= MAX_CARD_GAP;
  }).map(pickRect);
}

/** The part of a container between two vertical edges. */
export interface Column extends Rect {
  items: Rect[];
}

/** Groups the `items` of `container` by the nearest of `edges` on each side. */
export function splitIntoColumns(items: Rect[], edges: Rect[], container: Rect): Column[] {
  const columns: Column[] = [];
  for (const item of items) {
    const center = getCenter(item);
    let left = container.x;
    let right = container.x + container.w;
    for (const { x, y, w, h } of edges) {
      if (center.y < y || center.y > y + h) continue;
      if (x + w < center.x) left = Math.max(left, x + w);
      else if (x > center.x) right = Math.min(right, x);
    }
    const column = columns.find(
      ({ x, w }) => Math.abs(x - left) <= 8 && Math.abs(x + w - right) <= 8,
    );
    if (column) column.items.push(item);
    else columns.push({ x: left, y: container.y, w: right - left, h: container.h, items: [item] });
  }
  return columns;
}
