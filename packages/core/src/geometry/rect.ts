"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";

/** `unit` is never set. It keeps coordinates in one unit from passing as those in another. */
export interface PointIn<Unit> {
  x: number;
  y: number;
  readonly unit?: Unit;
}

export interface RectIn<Unit> extends PointIn<Unit> {
  w: number;
  h: number;
}

/** In fractions of an image, like `Rect`. */
export type Point = PointIn<"fraction">;
export type PixelPoint = PointIn<"pixel">;
export type PixelRect = RectIn<"pixel">;

export interface Size {
  width: number;
  height: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getCenter<Unit = never>({ x, y, w, h }: RectIn<Unit>): PointIn<Unit> {
  return { x: x + w / 2, y: y + h / 2 };
}

export function containsPoint(rect: Rect, point: Point): boolean {
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.w &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.h
  );
}

/** Moves `rect` inside the unit square, shrinking it only where it cannot fit. */
export function clampRect(rect: Rect): Rect {
  const w = Math.min(rect.w, 1);
  const h = Math.min(rect.h, 1);
  return { x: clamp(rect.x, 0, 1 - w), y: clamp(rect.y, 0, 1 - h), w, h };
}
