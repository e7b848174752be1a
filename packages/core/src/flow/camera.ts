import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, type Size } from "../geometry/rect";
import type { FlowLayout } from "./layout";

/** Keeps nodes clear of their captions and of the controls in the corners. */
const PADDING = { x: 24, top: 88, bottom: 40 };
const MIN_LEGIBLE_SCALE = 0.6;
const COMFORTABLE_SCALE = 0.8;

/** Maps a map point `p` to the viewport point `p * scale + (x, y)`. */
export interface MapCamera {
  x: number;
  y: number;
  scale: number;
}

function centerRect({ x, y, w, h }: Rect, scale: number, viewport: Size): MapCamera {
  return {
    x: viewport.width / 2 - (x + w / 2) * scale,
    y: (viewport.height + PADDING.top - PADDING.bottom) / 2 - (y + h / 2) * scale,
    scale,
  };
}

/** Shows the whole map, at no more than its natural size. */
export function fitMap({ width, height }: Size, viewport: Size): MapCamera {
  const availableWidth = Math.max(viewport.width - 2 * PADDING.x, viewport.width / 2);
  const availableHeight = Math.max(
    viewport.height - PADDING.top - PADDING.bottom,
    viewport.height / 2,
  );
  const scale = Math.min(availableWidth / width, availableHeight / height, 1);
  return centerRect({ x: 0, y: 0, w: width, h: height }, scale, viewport);
}

/** Shows the whole map if it stays legible, and otherwise the start screen and what follows it. */
export function getInitialCamera(layout: FlowLayout, viewport: Size): MapCamera {
  const fittedCamera = fitMap(layout, viewport);
  const [startNode] = layout.nodes;
  if (!startNode || fittedCamera.scale >= MIN_LEGIBLE_SCALE) return fittedCamera;
  const { y, scale } = centerRect(startNode, MIN_LEGIBLE_SCALE, viewport);
  return { x: PADDING.x, y: Math.min(y, PADDING.top), scale };
}

/** Centres `node`, and zooms in if it is too small to read. */
export function zoomToNode(camera: MapCamera, node: Rect, viewport: Size): MapCamera {
  return centerRect(node, Math.max(camera.scale, COMFORTABLE_SCALE), viewport);
}

/** Pans by the shortest distance that brings `node` into view. */
export function revealNode({ x, y, scale }: MapCamera, node: Rect, viewport: Size): MapCamera {
  return {
    x: clamp(x, PADDING.x - node.x * scale, viewport.width - PADDING.x - (node.x + node.w) * scale),
    y: clamp(
      y,
      PADDING.top - node.y * scale,
      viewport.height - PADDING.bottom - (node.y + node.h) * scale,
    ),
    scale,
  };
}
