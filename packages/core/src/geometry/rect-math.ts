"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point, PointIn, RectIn } from "./rect";

export function pickRect({ x, y, w, h }: Rect): Rect {
  return { x, y, w, h };
}

export function createRectFromCorners<Unit = never>(
  first: PointIn<Unit>,
  second: PointIn<Unit>,
): RectIn<Unit> {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    w: Math.abs(first.x - second.x),
    h: Math.abs(first.y - second.y),
  };
}

/** The bounding box of `rects`, which must not be empty. */
export function getBounds(rects: readonly Rect[]): Rect {
  return createRectFromCorners(
    { x: Math.min(...rects.map(({ x }) => x)), y: Math.min(...rects.map(({ y }) => y)) },
    {
      x: Math.max(...rects.map(({ x, w }) => x + w)),
      y: Math.max(...rects.map(({ y, h }) => y + h)),
    },
  );
}

export function getArea(rect: Rect): number {
  return rect.w * rect.h;
}

/** The width and height that two rectangles have in common; 0 on an axis where they are apart. */
export function getOverlap(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(Math.min(first.x + first.w, second.x + second.w) - x, 0),
    h: Math.max(Math.min(first.y + first.h, second.y + second.h) - y, 0),
  };
}

export function translateRect<R extends Rect>(rect: R, offset: Point): R {
  return { ...rect, x: rect.x + offset.x, y: rect.y + offset.y };
}

/** True when the rectangles share at least half the height of the taller one. */
export function isInSameRow(first: Rect, second: Rect): boolean {
  return getOverlap(first, second).h >= Math.max(first.h, second.h) / 2;
}

/** The rows from top to bottom, each from left to right. */
export function groupIntoRows<R extends Rect>(rects: readonly R[]): [R, ...R[]][] {
  const rows: [R, ...R[]][] = [];
  for (const rect of [...rects].sort((first, second) => first.y - second.y)) {
    const row = rows.at(-1);
    if (row && isInSameRow(row[0], rect)) row.push(rect);
    else rows.push([rect]);
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x));
}

export function sortInReadingOrder<R extends Rect>(rects: readonly R[]): R[] {
  return groupIntoRows(rects).flatMap((row) => row);
}
