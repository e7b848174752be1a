import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getCenter, type Point } from "../../geometry/rect";
import { getBounds, getOverlap } from "../../geometry/rect-math";
import { getColorDistance } from "../../image-analysis/color-distance";
import { layOutLayer } from "../layer-layout";
import { scaleRect } from "../layout";
import { WHOLE_IMAGE } from "../overlay-shape";
import type { Pixels } from "../pixels";
import type { ScreenLayer } from "../scene";
import {
  createSampledRegion,
  findColor,
  getLuminance,
  type Color,
  type SampledRegion,
} from "./colors";
import { createPatch } from "./floating-patch";

/** In points. The widest shadow that is erased, and how far a hotspot may cut into its element. */
const MARGIN = 32;
const EDGE_TOLERANCE = 3;
const TYPICAL_SHADOW_EXTENT = 14;
/** The colour distance across an element's edge. */
const MIN_EDGE_STEP = 14;
/** A corner of radius r lies this many r from the corner of its box, along each axis. */
const CORNER_INSET = 1 - Math.SQRT1_2;

export const FLOATING_SHADOW = "0 3px 10px rgba(0, 0, 0, 0.26)";

/** The part `sourceRect` of an image, stretched horizontally over its part `rect`. */
export interface StretchedCover {
  rect: Rect;
  sourceRect: Rect;
}

export interface FloatingAppearance {
  /** The element's box, in fractions of the image. */
  rect: Rect;
  /** A fraction of the element's width. */
  radius: number;
  hasShadow: boolean;
  /** Covers the element where it was drawn. It has the size of the region. */
  patch: Pixels | null;
  /** Covers the element when there is no `patch`. */
  cover: StretchedCover | null;
}

function padRect({ x, y, w, h }: Rect, marginX: number, marginY: number): Rect {
  const rect = { x: x - marginX, y: y - marginY, w: w + 2 * marginX, h: h + 2 * marginY };
  return getOverlap(rect, WHOLE_IMAGE);
}

export function getFloatingRegion(layer: ScreenLayer, hotspot: Rect): SampledRegion {
  const { width, imageHeight } = layOutLayer(layer, layer.designViewport);
  const rect = padRect(hotspot, MARGIN / width, MARGIN / imageHeight);
  return createSampledRegion(layer.screen, width, rect);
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

/**
 * For pixels that cannot be read: covers the element and a typical shadow with the column of the
 * image beside them, on the side that is nearer to the image's edge and so least likely to hold text.
 */
function getStretchedCover(hotspot: Rect, region: SampledRegion): StretchedCover {
  const pointWidth = (region.pixelsPerPoint * region.rect.w) / region.width;
  const pointHeight = (region.pixelsPerPoint * region.rect.h) / region.height;
  const rect = padRect(
    hotspot,
    TYPICAL_SHADOW_EXTENT * pointWidth,
    TYPICAL_SHADOW_EXTENT * pointHeight,
  );
  const x = getCenter(hotspot).x < 0.5 ? rect.x : rect.x + rect.w - pointWidth;
  return { rect, sourceRect: { ...rect, x, w: pointWidth } };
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
  if (!pixels) {
    return {
      rect: hotspot,
      radius: Math.min(box.h / box.w, 1) / 2,
      hasShadow: true,
      patch: null,
      cover: getStretchedCover(hotspot, region),
    };
  }
  const { pixelsPerPoint } = region;
  const tolerance = EDGE_TOLERANCE * pixelsPerPoint;
  const element = insetSides(pixels, box, (ray) =>
    findEdge(ray, -tolerance, Math.min(box.w, box.h) / 6),
  );
  // The outline can lie inside a rim, so the whole hotspot is erased.
  const erasedRect = getBounds([box, element]);
  const shadowExtent = Math.max(
    ...[erasedRect, element].flatMap((outline) => listSideRays(pixels, outline)).map(measureShadow),
  );
  const radius = measureRadius(pixels, element);
  const rect = scaleRect(element, 1 / scaleX, 1 / scaleY);
  return {
    rect: { ...rect, x: region.rect.x + rect.x, y: region.rect.y + rect.y },
    radius: radius / element.w,
    hasShadow: shadowExtent > tolerance,
    patch: createPatch(pixels, { rect: erasedRect, radius, shadowExtent, pixelsPerPoint }),
    cover: null,
  };
}
