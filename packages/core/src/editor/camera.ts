"worklet";

import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { nestRect, panFrame, type CameraLimits } from "../camera/frame";
import { toCanvasRect, type CanvasPoint, type CanvasRect } from "../geometry/canvas-space";
import { clamp, type Size } from "../geometry/rect";

const PADDING = { horizontal: 36, vertical: 28 };
const ZOOM_RANGE = { min: 0.1, max: 8 };
/** An image up to this many viewports high is fitted whole. A taller one scrolls. */
const MAX_FITTED_VIEWPORTS = 1.2;

/** A low canvas, as on a phone on its side, scrolls an image that would fit only when narrower. */
const LOW_CANVAS = { maxHeight: 430, minImageWidth: 272 };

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
  const minWidth = layout.canvas.height <= LOW_CANVAS.maxHeight ? LOW_CANVAS.minImageWidth : 0;
  const width = clamp(area.height / (heightRatio * fittedFraction), minWidth, area.width);
  const height = width * heightRatio;
  return {
    left: area.left + (area.width - width) / 2,
    top: area.top + Math.max((area.height - height) / 2, 0),
    width,
    height,
  };
}

export function getCameraLimits(layout: CanvasLayout): CameraLimits {
  const { canvas, image, viewport } = layout;
  return {
    canvas,
    content: { width: viewport.width, height: (viewport.width * image.height) / image.width },
    minZoom: ZOOM_RANGE.min,
    maxZoom: ZOOM_RANGE.max,
    area: getContentArea(layout),
    containment: "nested",
  };
}

export function getZoom(frame: CanvasRect, layout: CanvasLayout): number {
  return frame.width / layout.viewport.width;
}

/** Pans `frame` by the shortest distance that brings `rect` into the content area. */
export function revealRect(frame: CanvasRect, rect: Rect, layout: CanvasLayout): CanvasRect {
  const current = toCanvasRect(rect, frame);
  const revealed = nestRect(current, getContentArea(layout));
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

/** How far `pointer` is outside the content area, on each axis along which the image can scroll. */
export function getScrollOvershoot(
  pointer: CanvasPoint,
  frame: CanvasRect,
  layout: CanvasLayout,
): CanvasPoint {
  const area = getContentArea(layout);
  const nearest = nestRect({ ...pointer, width: 0, height: 0 }, area);
  return {
    left: frame.width > area.width ? pointer.left - nearest.left : 0,
    top: frame.height > area.height ? pointer.top - nearest.top : 0,
  };
}
