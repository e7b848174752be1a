"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { toImagePoint, type CanvasPoint, type CanvasRect } from "../geometry/canvas-space";
import { clamp, type Size } from "../geometry/rect";
import { createRectFromCorners, getArea, getOverlap } from "../geometry/rect-math";

/** Content is mounted one canvas beyond each edge, which no drag can exceed, up to this many points. */
const MAX_OVERSCAN = 800;

export interface CameraView<Layout> {
  /** The content's rectangle on the canvas. */
  frame: CanvasRect;
  layout: Layout;
}

export interface CameraLimits {
  canvas: Size;
  /** The content's size at a zoom of 1. */
  content: Size;
  minZoom: number;
  maxZoom: number;
  area: CanvasRect;
  /** `nested` keeps the smaller of the frame and `area` inside the larger; `touching` keeps them in contact. */
  containment: "nested" | "touching";
}

export function panFrame(frame: CanvasRect, deltaLeft: number, deltaTop: number): CanvasRect {
  return { ...frame, left: frame.left + deltaLeft, top: frame.top + deltaTop };
}

/** Scales `frame` by `factor`, within the zoom range, keeping the content under `focus` in place. */
export function zoomFrame(
  frame: CanvasRect,
  factor: number,
  focus: CanvasPoint,
  { content, minZoom, maxZoom }: CameraLimits,
): CanvasRect {
  const zoom = frame.width / content.width;
  const scale = clamp(zoom * factor, minZoom, maxZoom) / zoom;
  return {
    left: focus.left + (frame.left - focus.left) * scale,
    top: focus.top + (frame.top - focus.top) * scale,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}

function nestSpan(start: number, length: number, areaStart: number, areaLength: number): number {
  const slack = areaLength - length;
  return clamp(start, areaStart + Math.min(slack, 0), areaStart + Math.max(slack, 0));
}

/** Moves `rect` so that, on each axis, the shorter of it and `area` lies within the longer. */
export function nestRect(rect: CanvasRect, area: CanvasRect): CanvasRect {
  return {
    ...rect,
    left: nestSpan(rect.left, rect.width, area.left, area.width),
    top: nestSpan(rect.top, rect.height, area.top, area.height),
  };
}

export function clampFrame(frame: CanvasRect, { area, containment }: CameraLimits): CanvasRect {
  if (containment === "nested") return nestRect(frame, area);
  return {
    ...frame,
    left: clamp(frame.left, area.left - frame.width, area.left + area.width),
    top: clamp(frame.top, area.top - frame.height, area.top + area.height),
  };
}

/** Puts the corner of `frame` on a device pixel, which keeps text and images sharp. */
export function alignFrame(frame: CanvasRect, pixelRatio: number): CanvasRect {
  return {
    ...frame,
    left: Math.round(frame.left * pixelRatio) / pixelRatio,
    top: Math.round(frame.top * pixelRatio) / pixelRatio,
  };
}

export function isSameFrame(first: CanvasRect, second: CanvasRect): boolean {
  return (
    first.left === second.left &&
    first.top === second.top &&
    first.width === second.width &&
    first.height === second.height
  );
}

/** The part of the content that is on the canvas, or within `overscanFraction` of the overscan. */
export function getVisibleRect(frame: CanvasRect, canvas: Size, overscanFraction = 0): Rect {
  const horizontal = Math.min(canvas.width, MAX_OVERSCAN) * overscanFraction;
  const vertical = Math.min(canvas.height, MAX_OVERSCAN) * overscanFraction;
  const canvasRect = createRectFromCorners(
    toImagePoint({ left: -horizontal, top: -vertical }, frame),
    toImagePoint({ left: canvas.width + horizontal, top: canvas.height + vertical }, frame),
  );
  return getOverlap(canvasRect, { x: 0, y: 0, w: 1, h: 1 });
}

/** True when the content that was mounted for `renderedFrame` includes all of `rect`. */
export function isMounted(rect: Rect, renderedFrame: CanvasRect, canvas: Size): boolean {
  const mountedRect = getVisibleRect(renderedFrame, canvas, 1);
  return getArea(getOverlap(rect, mountedRect)) >= getArea(rect) * 0.999;
}
