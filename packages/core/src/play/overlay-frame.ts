import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, getCenter, type Point, type Size } from "../geometry/rect";
import { layOutLayer } from "./layer-layout";
import { getScrollOffset, projectBox, scaleRect } from "./layout";
import { WHOLE_IMAGE } from "./overlay-shape";
import type { Overlay, ScreenLayer } from "./scene";
import { isOneViewportHigh } from "./viewport";

/** In points of the design viewport. */
const MENU_GAP = 4;
const MENU_MARGIN = 8;
const TOAST_MARGIN = { aboveFooter: 12, aboveEdge: 40 };

/** A drawer at least this fraction of the design viewport high reaches the foot of any window. */
const MIN_FULL_DRAWER_HEIGHT = 0.9;

/** An overlay's image at its displayed scale, before it is positioned. */
interface OverlayMetrics {
  overlay: Overlay;
  viewport: Size;
  /** Viewport points per point of the design viewport. */
  unit: number;
  image: Size;
  /** The solid part of the image. */
  content: Rect;
  /** The room that the content leaves in the viewport. */
  freeSpace: Size;
  /** True for an image of the whole screen, in which the designer has positioned the content. */
  isFullFrame: boolean;
}

function getBaseLayer(layer: ScreenLayer): ScreenLayer {
  return layer.overlay ? getBaseLayer(layer.overlay.parent) : layer;
}

export function measureOverlay(
  layer: ScreenLayer,
  overlay: Overlay,
  viewport: Size,
): OverlayMetrics {
  const { screen, designViewport } = layer;
  const isFull = overlay.kind === "full";
  const scrollsWhole = isFull && !isOneViewportHigh(screen, designViewport);
  const bounds = scrollsWhole ? WHOLE_IMAGE : (overlay.shape?.bounds ?? WHOLE_IMAGE);
  const baseWidthPx = getBaseLayer(layer).screen.width;
  const scale =
    viewport.width / (isFull ? screen.width : Math.max(baseWidthPx, screen.width * bounds.w));
  const image = { width: screen.width * scale, height: screen.height * scale };
  const content = scaleRect(bounds, image.width, image.height);
  const unit = viewport.width / designViewport.width;
  const freeSpace = {
    width: viewport.width - content.w,
    height: Math.max(viewport.height - content.h, 0),
  };
  const isFullFrame =
    screen.width === baseWidthPx && image.height >= designViewport.height * unit - 1;
  return { overlay, viewport, unit, image, content, freeSpace, isFullFrame };
}

/** Shares the free space between the margins above and below the content, as the image does. */
function getDrawnPosition({ image, content, freeSpace }: OverlayMetrics): Point {
  return {
    x: content.x,
    y: (freeSpace.height * content.y) / Math.max(image.height - content.h, 1),
  };
}

/** The viewport rectangle of the hotspot that opened `overlay`. */
function findAnchor({ parent, hotspotId }: Overlay, viewport: Size): Rect | undefined {
  const layout = layOutLayer(parent, viewport);
  const box = layout.boxes.find(({ hotspot }) => hotspot.id === hotspotId);
  return box && projectBox(layout, getScrollOffset(layout, parent.initialScrollY), box);
}

/** Below its hotspot, or above it when only that fits and the designer has not moved the menu. */
function getMenuPosition(
  { overlay, viewport, unit, content, freeSpace }: OverlayMetrics,
  anchor: Rect,
): Point {
  const x = getCenter(anchor).x > viewport.width / 2 ? anchor.x + anchor.w - content.w : anchor.x;
  const belowY = anchor.y + anchor.h + MENU_GAP * unit;
  const aboveY = anchor.y - content.h - MENU_GAP * unit;
  const opensAbove = !overlay.offset && belowY > freeSpace.height && aboveY >= 0;
  return { x, y: opensAbove ? aboveY : belowY };
}

/** The corner of a dialog's, menu's or toast's content, before the designer's offset. */
export function getNaturalPosition(metrics: OverlayMetrics): Point {
  const { overlay, viewport, unit, freeSpace, isFullFrame } = metrics;
  const anchor = overlay.kind === "menu" && findAnchor(overlay, viewport);
  if (anchor) return getMenuPosition(metrics, anchor);
  if (isFullFrame) return getDrawnPosition(metrics);
  const x = freeSpace.width / 2;
  if (overlay.kind !== "toast") return { x, y: freeSpace.height / 2 };
  const { footerHeight } = layOutLayer(getBaseLayer(overlay.parent), viewport);
  const margin = Math.max(
    footerHeight + TOAST_MARGIN.aboveFooter * unit,
    TOAST_MARGIN.aboveEdge * unit,
  );
  return { x, y: freeSpace.height - margin };
}

function getMovedPosition(metrics: OverlayMetrics): Point {
  const { overlay, viewport, unit, freeSpace } = metrics;
  const { kind, offset = { x: 0, y: 0 }, parent } = overlay;
  const { x, y } = getNaturalPosition(metrics);
  // A menu keeps its distance from its hotspot at any window height.
  const offsetHeight = kind === "menu" ? parent.designViewport.height * unit : viewport.height;

  function clampToViewport(position: number, freeLength: number): number {
    const margin = kind === "menu" ? Math.min(MENU_MARGIN * unit, freeLength / 2) : 0;
    return clamp(position, margin, freeLength - margin);
  }

  return {
    x: clampToViewport(x + offset.x * viewport.width, freeSpace.width),
    y: clampToViewport(y + offset.y * offsetHeight, freeSpace.height),
  };
}

/** The corner of the overlay's content in the viewport. */
export function getContentPosition(metrics: OverlayMetrics): Point {
  const { overlay, viewport, image, content, freeSpace } = metrics;
  switch (overlay.kind) {
    case "full": {
      if (image.height > viewport.height) return getDrawnPosition(metrics);
      const frameTop = (viewport.height - image.height) * (overlay.slidesUp ? 1 : 0.5);
      return { x: content.x, y: frameTop + content.y };
    }
    case "sheet":
      return { x: freeSpace.width / 2, y: freeSpace.height };
    case "drawer-left":
      return { x: 0, y: 0 };
    case "drawer-right":
      return { x: freeSpace.width, y: 0 };
    default:
      return getMovedPosition(metrics);
  }
}

/** An overlay's content is always in view; what is too high for the viewport scrolls. */
export function getOverlayFrame(layer: ScreenLayer, overlay: Overlay, viewport: Size): Rect {
  const { designViewport } = layer;
  const metrics = measureOverlay(layer, overlay, viewport);
  const { image, content, unit } = metrics;
  const { x, y } = getContentPosition(metrics);
  const isFullHeight =
    content.h > viewport.height ||
    (overlay.kind.startsWith("drawer") &&
      content.h >= MIN_FULL_DRAWER_HEIGHT * designViewport.height * unit);
  const h = isFullHeight ? image.height - content.h + viewport.height : image.height;
  return { x: x - content.x, y: y - content.y, w: image.width, h };
}
