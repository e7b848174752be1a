import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getBounds, getOverlap } from "../geometry/rect-math";
import type { Point } from "../geometry/rect";

export function getIntersectionOverUnion(first: Rect, second: Rect): number {
  const intersection = getArea(getOverlap(first, second));
  return intersection / (getArea(first) + getArea(second) - intersection);
}

/** True when nine tenths of `inner` lie in the larger `outer`. */
export function isInside(inner: Rect, outer: Rect): boolean {
  return (
    getArea(inner) < getArea(outer) && getArea(getOverlap(inner, outer)) >= 0.9 * getArea(inner)
  );
}

/** Negative where the rectangles overlap on that axis. */
export function getGap(first: Rect, second: Rect): Point {
  return {
    x: Math.max(first.x - second.x - second.w, second.x - first.x - first.w),
    y: Math.max(first.y - second.y - second.h, second.y - first.y - first.h),
  };
}

/** The horizontal gaps between `rects`, from the left. */
export function listGaps(rects: Rect[]): number[] {
  const sortedRects = [...rects].sort((first, second) => first.x - second.x);
  return sortedRects.slice(1).map((rect, index) => getGap(rect, sortedRects[index] ?? rect).x);
}

export function inflateRect({ x, y, w, h }: Rect, marginX: number, marginY = marginX): Rect {
  return { x: x - marginX, y: y - marginY, w: w + 2 * marginX, h: h + 2 * marginY };
}

export function scaleRect({ x, y, w, h }: Rect, scaleX: number, scaleY = scaleX): Rect {
  return { x: x * scaleX, y: y * scaleY, w: w * scaleX, h: h * scaleY };
}

export function growToSize(rect: Rect, minWidth: number, minHeight = minWidth): Rect {
  return inflateRect(rect, Math.max(minWidth - rect.w, 0) / 2, Math.max(minHeight - rect.h, 0) / 2);
}

/** Keeps the first of each set of nearly equal rectangles. */
export function removeDuplicateRects(rects: Rect[]): Rect[] {
  const keptRects: Rect[] = [];
  for (const rect of rects) {
    if (keptRects.every((keptRect) => getIntersectionOverUnion(rect, keptRect) < 0.82))
      keptRects.push(rect);
  }
  return keptRects;
}

export function findSmallestEnclosing(rect: Rect, candidates: Rect[]): Rect | undefined {
  const enclosingRects = candidates.filter((candidate) => isInside(rect, candidate));
  return enclosingRects.sort((first, second) => getArea(first) - getArea(second))[0];
}

/** True for a segment, or a cell of a grid or a pager, with another of `rects` directly beside it. */
export function hasAdjacentCell(rect: Rect, rects: Rect[], maxGap = 9): boolean {
  return rects.some(
    (other) =>
      Math.abs(other.y - rect.y) <= 2 &&
      Math.abs(other.h - rect.h) <= 3 &&
      getGap(other, rect).x >= -3 &&
      getGap(other, rect).x <= maxGap,
  );
}

export interface Cluster<Member = Rect> extends Rect {
  members: Member[];
}

/**
 * The transitive closure of `areNeighbors`. With `maxGapY`, rectangles that are further apart
 * vertically need not be compared, and the clusters come from the top.
 */
export function clusterRects<Member extends Rect>(
  rects: Member[],
  areNeighbors: (first: Member, second: Member) => boolean,
  maxGapY = Infinity,
): Cluster<Member>[] {
  const unassignedRects = new Set(
    maxGapY === Infinity ? rects : [...rects].sort((first, second) => first.y - second.y),
  );
  const clusters: Cluster<Member>[] = [];
  for (const seed of unassignedRects) {
    unassignedRects.delete(seed);
    const members = [seed];
    for (const member of members) {
      for (const rect of unassignedRects) {
        if (rect.y > member.y + member.h + maxGapY) break;
        if (areNeighbors(member, rect) && unassignedRects.delete(rect)) members.push(rect);
      }
    }
    clusters.push({ ...getBounds(members), members });
  }
  return clusters;
}
