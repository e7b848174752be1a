"worklet";

import type { CameraLimits, CameraView } from "../camera/frame";
import type { CanvasRect } from "../geometry/canvas-space";
import { clamp, type Size, type PixelRect } from "../geometry/rect";

/** Keeps nodes clear of their captions and of the controls in the corners. */
const PADDING = { x: 8, top: 104 };
const BOTTOM_PADDING = { smallCanvas: 12, largeCanvas: 72 };
const MAX_SMALL_CANVAS_SIDE = 480;
const COMFORTABLE_SCALE = 0.8;
const MAX_SCALE = 2.5;
/** The zoom goes below this only as far as a large map needs to fit. */
const DEFAULT_MIN_SCALE = 0.2;
/** At least this many points of the map stay on the canvas. */
const MIN_VISIBLE_LENGTH = 60;

export interface MapLayout {
  canvas: Size;
  map: Size;
  legibleScale: number;
  /** The vertical centre of the start screen, in map coordinates. */
  startY: number;
}

type MapView = CameraView<MapLayout>;

/** True on a phone, where all the controls share one row at the top. */
export function isSmallCanvas({ width, height }: Size): boolean {
  return Math.min(width, height) <= MAX_SMALL_CANVAS_SIDE;
}

function getBottomPadding(canvas: Size): number {
  return isSmallCanvas(canvas) ? BOTTOM_PADDING.smallCanvas : BOTTOM_PADDING.largeCanvas;
}

export function getMapScale({ frame, layout }: MapView): number {
  return frame.width / layout.map.width;
}

function centerRect(
  { x, y, w, h }: PixelRect,
  scale: number,
  { canvas, map }: MapLayout,
): CanvasRect {
  return {
    left: canvas.width / 2 - (x + w / 2) * scale,
    top: (canvas.height + PADDING.top - getBottomPadding(canvas)) / 2 - (y + h / 2) * scale,
    width: map.width * scale,
    height: map.height * scale,
  };
}

export function getAvailableSize(canvas: Size): Size {
  const { width, height } = canvas;
  return {
    width: Math.max(width - 2 * PADDING.x, width / 2),
    height: Math.max(height - PADDING.top - getBottomPadding(canvas), height / 2),
  };
}

export function getFittedScale(canvas: Size, map: Size): number {
  const { width, height } = getAvailableSize(canvas);
  return Math.min(width / map.width, height / map.height, 1);
}

export function getMapLimits(layout: MapLayout): CameraLimits {
  const { canvas, map } = layout;
  return {
    canvas,
    content: map,
    minZoom: Math.min(getFittedScale(canvas, map), DEFAULT_MIN_SCALE),
    maxZoom: MAX_SCALE,
    area: {
      left: MIN_VISIBLE_LENGTH,
      top: MIN_VISIBLE_LENGTH,
      width: canvas.width - 2 * MIN_VISIBLE_LENGTH,
      height: canvas.height - 2 * MIN_VISIBLE_LENGTH,
    },
    containment: "touching",
  };
}

/** Shows the whole map, at no more than its natural size. */
export function fitMap(layout: MapLayout): CanvasRect {
  const { canvas, map } = layout;
  const bounds = { x: 0, y: 0, w: map.width, h: map.height };
  return centerRect(bounds, getFittedScale(canvas, map), layout);
}

/** Shows the whole map if it stays legible, and otherwise the start screen and what follows it. */
export function getInitialFrame(layout: MapLayout): CanvasRect {
  const { canvas, map, legibleScale, startY } = layout;
  if (getFittedScale(canvas, map) >= legibleScale) return fitMap(layout);
  const frame = centerRect({ x: 0, y: startY, w: map.width, h: 0 }, legibleScale, layout);
  return { ...frame, left: Math.max(frame.left, PADDING.x), top: Math.min(frame.top, PADDING.top) };
}

function isAtInitialFrame({ frame, layout }: MapView): boolean {
  const { left, top, width } = getInitialFrame(layout);
  return Math.hypot(frame.left - left, frame.top - top, frame.width - width) < 1;
}

/**
 * Carries `view` over to the layout `next`. Once the user has moved the camera, that keeps its scale
 * and what is at the canvas's centre.
 */
export function adaptMapFrame(view: MapView, next: MapLayout): CanvasRect {
  if (isAtInitialFrame(view)) return getInitialFrame(next);
  const { frame, layout } = view;
  const scale = getMapScale(view);
  return {
    left: frame.left + (next.canvas.width - layout.canvas.width) / 2,
    top: frame.top + (next.canvas.height - layout.canvas.height) / 2,
    width: next.map.width * scale,
    height: next.map.height * scale,
  };
}

/** Centres `node`, and zooms in if it is too small to read. */
export function zoomToNode(view: MapView, node: PixelRect): CanvasRect {
  return centerRect(node, Math.max(getMapScale(view), COMFORTABLE_SCALE), view.layout);
}

/** Pans by the shortest distance that brings `node` into view. */
export function revealNode(view: MapView, { x, y, w, h }: PixelRect): CanvasRect {
  const { frame } = view;
  const { width, height } = view.layout.canvas;
  const bottom = height - getBottomPadding(view.layout.canvas);
  const scale = getMapScale(view);
  return {
    ...frame,
    left: clamp(frame.left, PADDING.x - x * scale, width - PADDING.x - (x + w) * scale),
    top: clamp(frame.top, PADDING.top - y * scale, bottom - (y + h) * scale),
  };
}
