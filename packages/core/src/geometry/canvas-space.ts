"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import type { Point } from "./rect";

/** Points from the canvas's top-left corner. `Point` and `Rect` are fractions of the image. */
export interface CanvasPoint {
  left: number;
  top: number;
}

export interface CanvasRect extends CanvasPoint {
  width: number;
  height: number;
}

/** `frame` is the image's rectangle on the canvas. */
export function toCanvasRect(rect: Rect, frame: CanvasRect): CanvasRect {
  return {
    left: frame.left + rect.x * frame.width,
    top: frame.top + rect.y * frame.height,
    width: rect.w * frame.width,
    height: rect.h * frame.height,
  };
}

export function toImagePoint(point: CanvasPoint, frame: CanvasRect): Point {
  return { x: (point.left - frame.left) / frame.width, y: (point.top - frame.top) / frame.height };
}

export function getDistance(first: CanvasPoint, second: CanvasPoint): number {
  return Math.hypot(first.left - second.left, first.top - second.top);
}

export function getCanvasCenter(rect: CanvasRect): CanvasPoint {
  return { left: rect.left + rect.width / 2, top: rect.top + rect.height / 2 };
}

/** True when `point` is inside `rect` extended by `margin` on every side. */
export function isWithinRect(point: CanvasPoint, rect: CanvasRect, margin = 0): boolean {
  const center = getCanvasCenter(rect);
  return (
    Math.abs(point.left - center.left) <= rect.width / 2 + margin &&
    Math.abs(point.top - center.top) <= rect.height / 2 + margin
  );
}
