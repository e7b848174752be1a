import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { containsPoint, getCenter, type Point } from "../../geometry/rect";
import { getBounds, getOverlap } from "../../geometry/rect-math";
import { layOutLayer } from "../layer-layout";
import { scaleRect } from "../layout";
import { WHOLE_IMAGE } from "../overlay-shape";
import { CHANNEL_COUNT, type Pixels } from "../pixels";
import type { ScreenLayer } from "../scene";
import {
  createSampledRegion,
  findDominantColor,
  getColorDistance,
  getLuminance,
  mixColors,
  readColor,
  type Color,
  type SampledRegion,
} from "./colors";

/** In points. The widest shadow that is erased, and how far a hotspot may cut into its element. */
const MARGIN = 32;
const EDGE_TOLERANCE = 3;
/** Colour distances: across an element's edge, within one surface, and of text on a surface. */
const MIN_EDGE_STEP = 14;
const MAX_SURFACE_DISTANCE = 12;
const MIN_INK_DISTANCE = 90;
/** A corner of radius r lies this many r from the corner of its box, along each axis. */
const CORNER_INSET = 1 - Math.SQRT1_2;

export const FLOATING_SHADOW = "0 3px 10px rgba(0, 0, 0, 0.26)";

export interface FloatingAppearance {
  /** The element's box, in fractions of the image. */
  rect: Rect;
  /** A fraction of the element's width. */
  radius: number;
  hasShadow: boolean;
  /** Covers the element where it was drawn. It has the size of the region. */
  patch: Pixels | null;
}

export function getFloatingRegion(layer: ScreenLayer, { x, y, w, h }: Rect): SampledRegion {
  const { width, imageHeight } = layOutLayer(layer, layer.designViewport);
  const [marginX, marginY] = [MARGIN / width, MARGIN / imageHeight];
  const rect = { x: x - marginX, y: y - marginY, w: w + 2 * marginX, h: h + 2 * marginY };
  return createSampledRegion(layer.screen, width, getOverlap(rect, WHOLE_IMAGE));
}

function isInBitmap({ width, height }: Pixels, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

function findColor(pixels: Pixels, point: Point): Color | undefined {
  return isInBitmap(pixels, point) ? readColor(pixels, point.x, point.y) : undefined;
}

/** The colour at a distance from an origin, in one direction. Undefined outside the bitmap. */
type Ray = (distance: number) => Color | undefined;

function createRay(pixels: Pixels, origin: Point, stepX: number, stepY: number): Ray {
  return (distance) =>
    findColor(pixels, {
      x: origin.x + stepX * (distance + 0.5),
      y: origin.y + stepY * (distance + 0.5),
    });
}

/** The inward rays from the middle of the left, right, top and bottom sides. */
function listSideRays(pixels: Pixels, rect: Rect): Ray[] {
  const center = getCenter(rect);
  return [
    createRay(pixels, { ...center, x: rect.x }, 1, 0),
    createRay(pixels, { ...center, x: rect.x + rect.w }, -1, 0),
    createRay(pixels, { ...center, y: rect.y }, 0, 1),
    createRay(pixels, { ...center, y: rect.y + rect.h }, 0, -1),
  ];
}

/** Moves each side of `rect` inwards by what `measure` returns for its ray. */
function insetSides(pixels: Pixels, rect: Rect, measure: (inwardRay: Ray) => number): Rect {
  const [left = 0, right = 0, top = 0, bottom = 0] = listSideRays(pixels, rect).map(measure);
  return { x: rect.x + left, y: rect.y + top, w: rect.w - left - right, h: rect.h - top - bottom };
}

/** The distance of the last sharp change of colour, which is past any content under the element. */
function findEdge(ray: Ray, minDistance: number, maxDistance: number): number {
  for (let distance = Math.floor(maxDistance); distance > minDistance; distance--) {
    const [inner, outer] = [ray(distance), ray(distance - 2)];
    if (inner && outer && getColorDistance(inner, outer) >= MIN_EDGE_STEP) return distance - 1;
  }
  return 0;
}

function measureRadius(pixels: Pixels, { x, y, w, h }: Rect): number {
  const maxRadius = Math.min(w, h) / 2;
  const insets = [
    createRay(pixels, { x, y }, 1, 1),
    createRay(pixels, { x: x + w, y }, -1, 1),
    createRay(pixels, { x, y: y + h }, 1, -1),
    createRay(pixels, { x: x + w, y: y + h }, -1, -1),
  ].map((ray) => findEdge(ray, 0, maxRadius * CORNER_INSET + 4));
  const medianInset = insets.sort((first, second) => first - second)[2] ?? 0;
  const radius = medianInset / CORNER_INSET;
  return radius > 0.85 * maxRadius ? maxRadius : radius;
}

/** How far the colour keeps getting lighter outside the element. */
function measureShadow(inwardRay: Ray): number {
  for (let distance = 3; ; distance++) {
    const [inner, outer] = [inwardRay(-distance), inwardRay(-distance - 8)];
    if (!inner || !outer || getLuminance(outer) <= getLuminance(inner)) return distance;
  }
}

/** The colour between two opposite neighbours of the hole, if they lie on one surface. */
function bridgeColors(
  first: Color | undefined,
  second: Color | undefined,
  weight: number,
): Color | undefined {
  if (!first || !second || getColorDistance(first, second) > MAX_SURFACE_DISTANCE) return undefined;
  return mixColors(first, second, weight);
}

/** Continues the surroundings of `hole` across it. Text that lies in the element's shadow stays. */
function createPatch(pixels: Pixels, hole: Rect, element: Rect): Pixels {
  const { width, height } = pixels;
  const { x: left, y: top, w, h } = getOverlap(hole, { x: 0, y: 0, w: width, h: height });
  const outline = { x: element.x - 3, y: element.y - 3, w: element.w + 5, h: element.h + 5 };
  const rowEnds = Array.from({ length: h }, (_, row) =>
    [left - 1, left + w].map((x) => findColor(pixels, { x, y: top + row })),
  );
  const columnEnds = Array.from({ length: w }, (_, column) =>
    [top - 1, top + h].map((y) => findColor(pixels, { x: left + column, y })),
  );
  const background = findDominantColor(
    [...rowEnds, ...columnEnds].flat().filter((color) => color !== undefined),
  );
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  rowEnds.forEach(([leftColor, rightColor], row) =>
    columnEnds.forEach(([topColor, bottomColor], column) => {
      const [x, y] = [left + column, top + row];
      const color =
        bridgeColors(leftColor, rightColor, column / w) ??
        bridgeColors(topColor, bottomColor, row / h) ??
        background;
      const isInk = getColorDistance(color, readColor(pixels, x, y)) >= MIN_INK_DISTANCE;
      if (!isInk || containsPoint(outline, { x, y }))
        data.set([...color.map(Math.round), 255], (y * width + x) * CHANNEL_COUNT);
    }),
  );
  return { width, height, data };
}

/** Finds the outline of the element under `hotspot`. With null `pixels`, it is taken for a pill. */
export function measureFloatingElement(
  hotspot: Rect,
  region: SampledRegion,
  pixels: Pixels | null,
): FloatingAppearance {
  const [scaleX, scaleY] = [region.width / region.rect.w, region.height / region.rect.h];
  const box = {
    x: Math.round((hotspot.x - region.rect.x) * scaleX),
    y: Math.round((hotspot.y - region.rect.y) * scaleY),
    w: Math.max(Math.round(hotspot.w * scaleX), 1),
    h: Math.max(Math.round(hotspot.h * scaleY), 1),
  };
  if (!pixels)
    return { rect: hotspot, radius: Math.min(box.h / box.w, 1) / 2, hasShadow: true, patch: null };
  const tolerance = EDGE_TOLERANCE * region.pixelsPerPoint;
  const element = insetSides(pixels, box, (ray) =>
    findEdge(ray, -tolerance, Math.min(box.w, box.h) / 6),
  );
  // The outline can lie inside a rim, so the whole hotspot is erased.
  const erasedRect = getBounds([box, element]);
  const shadowExtent = Math.max(
    ...[erasedRect, element].flatMap((outline) => listSideRays(pixels, outline)).map(measureShadow),
  );
  const hole = insetSides(pixels, erasedRect, () => -shadowExtent);
  const rect = scaleRect(element, 1 / scaleX, 1 / scaleY);
  return {
    rect: { ...rect, x: region.rect.x + rect.x, y: region.rect.y + rect.y },
    radius: measureRadius(pixels, element) / element.w,
    hasShadow: shadowExtent > tolerance,
    patch: createPatch(pixels, hole, erasedRect),
  };
}
