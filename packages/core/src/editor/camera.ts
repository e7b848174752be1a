import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, type Size } from "../geometry/rect";
import { toCanvasRect, toImagePoint, type CanvasPoint, type CanvasRect } from "./canvas-space";
import { createRectFromCorners, getOverlap } from "../geometry/rect-math";

const PADDING = { horizontal: 36, vertical: 28 };
const ZOOM_RANGE = { min: 0.1, max: 8 };
/** An image up to this many viewports high is fitted whole. A taller one scrolls. */
const MAX_FITTED_VIEWPORTS = 1.2;

export interface CanvasLayout {
  canvas: Size;
  /** The height at the bottom of the canvas that a sheet or the keyboard covers. */
  obscuredHeight: number;
  image: Size;
  /** The project's viewport. At a zoom of 1 the image is as wide as it. */
  viewport: Size;
}

/** The part of the canvas in which the image is kept. */
export function getContentArea({ canvas, obscuredHeight }: CanvasLayout): CanvasRect {
  return {
    left: PADDING.horizontal,
    top: PADDING.vertical,
    width: Math.max(canvas.width - 2 * PADDING.horizontal, 1),
    height: Math.max(canvas.height - obscuredHeight - 2 * PADDING.vertical, 1),
  };
}

/** The fraction of the image's height that the viewport shows without scrolling. */
export function getFoldFraction({ image, viewport }: CanvasLayout): number {
  return (viewport.height * image.width) / (viewport.width * image.height);
}

/** The image's frame at the default zoom, scrolled to the top. */
export function fitFrame(layout: CanvasLayout): CanvasRect {
  const area = getContentArea({ ...layout, obscuredHeight: 0 });
  const heightRatio = layout.image.height / layout.image.width;
  const fold = getFoldFraction(layout);
  const fittedFraction = fold * MAX_FITTED_VIEWPORTS >= 1 ? 1 : fold;
  const width = Math.min(area.width, area.height / (heightRatio * fittedFraction));
  const height = width * heightRatio;
  return {
    left: area.left + (area.width - width) / 2,
    top: area.top + Math.max((area.height - height) / 2, 0),
    width,
    height,
  };
}

/** Limits `start` so that the shorter of the span and the area lies within the longer. */
function clampSpan(start: number, length: number, areaStart: number, areaLength: number): number {
  const slack = areaLength - length;
  return clamp(start, areaStart + Math.min(slack, 0), areaStart + Math.max(slack, 0));
}

export function clampToContentArea(rect: CanvasRect, layout: CanvasLayout): CanvasRect {
  const area = getContentArea(layout);
  return {
    ...rect,
    left: clampSpan(rect.left, rect.width, area.left, area.width),
    top: clampSpan(rect.top, rect.height, area.top, area.height),
  };
}

export function panFrame(frame: CanvasRect, deltaLeft: number, deltaTop: number): CanvasRect {
  return { ...frame, left: frame.left + deltaLeft, top: frame.top + deltaTop };
}

export function getZoom(frame: CanvasRect, layout: CanvasLayout): number {
  return frame.width / layout.viewport.width;
}

/** Scales `frame` by `factor`, within the zoom range, keeping the image point under `focus`. */
export function zoomFrame(
  frame: CanvasRect,
  factor: number,
  focus: CanvasPoint,
  layout: CanvasLayout,
): CanvasRect {
  const zoom = getZoom(frame, layout);
  const scale = clamp(zoom * factor, ZOOM_RANGE.min, ZOOM_RANGE.max) / zoom;
  return {
    left: focus.left + (frame.left - focus.left) * scale,
    top: focus.top + (frame.top - focus.top) * scale,
    width: frame.width * scale,
    height: frame.height * scale,
  };
}

/** Pans `frame` by the shortest distance that brings `rect` into the content area. */
export function revealRect(frame: CanvasRect, rect: Rect, layout: CanvasLayout): CanvasRect {
  const current = toCanvasRect(rect, frame);
  const revealed = clampToContentArea(current, layout);
  return panFrame(frame, revealed.left - current.left, revealed.top - current.top);
}

export function isFitted(frame: CanvasRect, layout: CanvasLayout): boolean {
  return Math.abs(frame.width - fitFrame(layout).width) < 1;
}

/** Carries `frame` over to a new layout. A fitted frame stays fitted unless a sheet is open. */
export function adaptFrame(
  frame: CanvasRect,
  previous: CanvasLayout,
  next: CanvasLayout,
): CanvasRect {
  const height = (frame.width * next.image.height) / next.image.width;
  if (!isFitted(frame, previous) || next.obscuredHeight > 0) return { ...frame, height };
  const fitted = fitFrame(next);
  const scrollOffset = frame.top - fitFrame(previous).top;
  return panFrame(fitted, 0, (scrollOffset * fitted.width) / frame.width);
}

export function interpolateFrame(from: CanvasRect, to: CanvasRect, progress: number): CanvasRect {
  const interpolate = (key: keyof CanvasRect): number =>
    from[key] + (to[key] - from[key]) * progress;
  return {
    left: interpolate("left"),
    top: interpolate("top"),
    width: interpolate("width"),
    height: interpolate("height"),
  };
}

/** How far `pointer` is outside the content area, on each axis along which the image can scroll. */
export function getScrollOvershoot(
  pointer: CanvasPoint,
  frame: CanvasRect,
  layout: CanvasLayout,
): CanvasPoint {
  const area = getContentArea(layout);
  const nearest = clampToContentArea({ ...pointer, width: 0, height: 0 }, layout);
  return {
    left: frame.width > area.width ? pointer.left - nearest.left : 0,
    top: frame.height > area.height ? pointer.top - nearest.top : 0,
  };
}

/** The part of the image that is in view. */
export function getVisibleRect(frame: CanvasRect, layout: CanvasLayout): Rect {
  const { width, height } = layout.canvas;
  const canvasRect = createRectFromCorners(
    toImagePoint({ left: 0, top: 0 }, frame),
    toImagePoint({ left: width, top: height - layout.obscuredHeight }, frame),
  );
  return getOverlap(canvasRect, { x: 0, y: 0, w: 1, h: 1 });
}
