import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea, getOverlap } from "../geometry/rect-math";
import { clampRect, getCenter, type Size } from "../geometry/rect";
import { resolveViewport } from "../play/viewport";
import { removeDuplicateRects, scaleRect } from "./box-math";
import { computeGradientMap, type RgbImage } from "./gradient-map";
import { findLabels, hasPlainBackground, MAX_ICON_SIZE } from "./labels";
import { selectElements } from "./layout";
import { findDividers } from "./rows";
import { findSurfaces } from "./surfaces";

const ANALYSIS_PIXELS_PER_POINT = 2;
const MAX_ANALYSIS_PIXELS = 24_000_000;
/** A tall image is analysed in overlapping windows, so time and memory stay linear in its height. */
const WINDOW_HEIGHT = 1400;
const WINDOW_MARGIN = 400;

/** The size to which `image` is scaled before `findElements`. */
export function getAnalysisSize(image: Size): Size {
  const preferredScale =
    (resolveViewport(null, [image]).width * ANALYSIS_PIXELS_PER_POINT) / image.width;
  const scale = Math.min(
    preferredScale,
    ANALYSIS_PIXELS_PER_POINT,
    Math.sqrt(MAX_ANALYSIS_PIXELS / (image.width * image.height)),
  );
  return { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
}

function findWindowElements(window: RgbImage, pixelsPerPoint: number): Rect[] {
  const map = computeGradientMap(window);
  const page = scaleRect({ x: 0, y: 0, w: window.width, h: window.height }, 1 / pixelsPerPoint);
  const surfaces = findSurfaces(map, pixelsPerPoint).filter(
    (surface) =>
      Math.max(surface.w, surface.h) > MAX_ICON_SIZE && getArea(surface) < 0.98 * getArea(page),
  );
  const labels = findLabels(map, pixelsPerPoint, surfaces);
  const dividers = findDividers(map, pixelsPerPoint, surfaces);
  const elements = selectElements({
    page,
    surfaces,
    labels,
    dividers,
    hasPlainBackground: (label) => hasPlainBackground(map, pixelsPerPoint, label),
  });
  return removeDuplicateRects(elements).map((rect) =>
    scaleRect(getOverlap(rect, page), pixelsPerPoint),
  );
}

/** The tappable boxes of `image`, which shows `sourceSize`, in image fractions and smallest first. */
export function findElements(image: RgbImage, sourceSize: Size): Rect[] {
  const { width, height } = image;
  const pixelsPerPoint = width / resolveViewport(null, [sourceSize]).width;
  if (pixelsPerPoint < 1) return [];
  const stridePx = Math.round(WINDOW_HEIGHT * pixelsPerPoint);
  const marginPx = Math.round(WINDOW_MARGIN * pixelsPerPoint);
  const elements: Rect[] = [];
  for (let startPx = 0; startPx < height; startPx += stridePx) {
    const topPx = Math.max(startPx - marginPx, 0);
    const bottomPx = Math.min(startPx + stridePx + marginPx, height);
    const pixels = image.pixels.subarray(topPx * width * 3, bottomPx * width * 3);
    const rects = findWindowElements(
      { width, height: bottomPx - topPx, pixels },
      pixelsPerPoint,
    ).map((rect) => ({ ...rect, y: rect.y + topPx }));
    elements.push(
      ...rects.filter(
        (rect) => getCenter(rect).y >= startPx && getCenter(rect).y < startPx + stridePx,
      ),
    );
  }
  return elements
    .sort((first, second) => getArea(first) - getArea(second))
    .map((rect) => clampRect(scaleRect(rect, 1 / width, 1 / height)));
}
