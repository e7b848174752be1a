"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, clampRect, type Point, type Size } from "../geometry/rect";
import type { ResizeHandle } from "./press-target";
import { createRectFromCorners, getBounds, translateRect } from "../geometry/rect-math";
import { listEdges, type Axis, type Guide, type SnapEdges } from "./snapping";

/** A resize leaves at least this many image pixels on each side. */
const MIN_SIZE_PX = 4;

interface SnappedRect {
  rect: Rect;
  guides: Guide[];
}

function applyMinSize(rect: Rect, image: Size): Rect {
  return clampRect({
    ...rect,
    w: Math.max(rect.w, MIN_SIZE_PX / image.width),
    h: Math.max(rect.h, MIN_SIZE_PX / image.height),
  });
}

/** Snaps `corner`, a corner of `rect`, on `axes` and keeps it inside the image. */
function snapCorner(
  corner: Point,
  axes: Axis[],
  rect: Rect,
  snapEdges: SnapEdges,
): Point & { guides: Guide[] } {
  const point = { x: clamp(corner.x, 0, 1), y: clamp(corner.y, 0, 1) };
  const guides: Guide[] = [];
  for (const axis of axes) {
    const snap = snapEdges(axis, [point[axis]], rect);
    point[axis] += snap.offset;
    guides.push(...snap.guides);
  }
  return { ...point, guides };
}

export function drawRect(origin: Point, pointer: Point, snapEdges: SnapEdges): SnappedRect {
  const rawRect = createRectFromCorners(origin, pointer);
  const start = snapCorner(origin, ["x", "y"], rawRect, snapEdges);
  const end = snapCorner(pointer, ["x", "y"], rawRect, snapEdges);
  return {
    rect: clampRect(createRectFromCorners(start, end)),
    guides: [...start.guides, ...end.guides],
  };
}

/** Moves the edges of `handle` by `offset`. An edge dragged past its opposite flips the rectangle. */
export function resizeRect(
  rect: Rect,
  { handle, offset, image }: { handle: ResizeHandle; offset: Point; image: Size },
  snapEdges: SnapEdges,
): SnappedRect {
  const fixedCorner = { x: rect.x, y: rect.y };
  const draggedCorner = { x: rect.x + rect.w, y: rect.y + rect.h };
  const axes = (["x", "y"] as const).filter((axis) => handle[axis] !== 0);
  for (const axis of axes) {
    const [start, end] = listEdges(rect, axis);
    fixedCorner[axis] = handle[axis] < 0 ? end : start;
    draggedCorner[axis] = (handle[axis] < 0 ? start : end) + offset[axis];
  }
  const rawRect = createRectFromCorners(fixedCorner, draggedCorner);
  const corner = snapCorner(draggedCorner, axes, rawRect, snapEdges);
  return {
    rect: applyMinSize(createRectFromCorners(fixedCorner, corner), image),
    guides: corner.guides,
  };
}

/** Moves `rects` together by `offset`, as far as the image's edges allow. */
export function moveRects<R extends Rect>(rects: readonly R[], offset: Point): R[] {
  const bounds = getBounds(rects);
  const movedBounds = clampRect(translateRect(bounds, offset));
  const allowedOffset = { x: movedBounds.x - bounds.x, y: movedBounds.y - bounds.y };
  // The second clamp removes rounding errors, which the schema would refuse.
  return rects.map((rect) => ({ ...rect, ...clampRect(translateRect(rect, allowedOffset)) }));
}

/** Adjusts `offset` so that an edge of `bounds` lands on a line. An axis with no offset is kept. */
export function snapOffset(
  bounds: Rect,
  offset: Point,
  snapEdges: SnapEdges,
): Point & { guides: Guide[] } {
  const movedBounds = translateRect(bounds, offset);
  const snappedOffset = { ...offset };
  const guides: Guide[] = [];
  for (const axis of ["x", "y"] as const) {
    if (offset[axis] === 0) continue;
    const snap = snapEdges(axis, listEdges(movedBounds, axis), movedBounds);
    snappedOffset[axis] += snap.offset;
    guides.push(...snap.guides);
  }
  return { ...snappedOffset, guides };
}

/** Moves the right and bottom edges by `offset`, as far as the image's edges allow. */
export function growRect<R extends Rect>(rect: R, offset: Point, image: Size): R {
  const w = Math.min(rect.w + offset.x, 1 - rect.x);
  const h = Math.min(rect.h + offset.y, 1 - rect.y);
  return { ...rect, ...applyMinSize({ ...rect, w, h }, image) };
}
