import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getArea } from "../geometry/rect-math";
import { inflateRect, scaleRect } from "./box-math";
import { findComponents, type Component } from "./components";
import type { GradientMap } from "./gradient-map";

/** Strongest first: a low threshold finds faint cards, but also takes in shadows and JPEG noise. */
const GRADIENT_THRESHOLDS = [48, 22, 11, 6, 3, 1];
const CORNER_RADII = [0, 6, 10, 14, 18, 24, 32, Infinity];
const MIN_SURFACE_SIZE = 22;
const DISC_SIZE = { min: 8, max: 40 };
const OUTLINE_TOLERANCE = 1.25;
const MIN_MEAN_FIT = 0.82;
const MIN_SIDE_FIT = 0.5;
/** A weaker outline this close to a stronger one is its border, its shadow or its JPEG halo. */
const HALO_WIDTH = 6;

/** For each of the four sides, how far the outline lies from the bounding box along that side. */
function measureInsets({ bounds, runs }: Component): Float32Array[] {
  const left = new Float32Array(bounds.h);
  const right = left.slice();
  const top = new Float32Array(bounds.w);
  const bottom = top.slice();
  for (const { y, start, end } of runs) {
    right[y - bounds.y] = bounds.x + bounds.w - end;
    bottom.fill(bounds.y + bounds.h - 1 - y, start - bounds.x, end - bounds.x);
  }
  for (const { y, start, end } of [...runs].reverse()) {
    left[y - bounds.y] = start - bounds.x;
    top.fill(y - bounds.y, start - bounds.x, end - bounds.x);
  }
  return [left, right, top, bottom];
}

/**
 * The fraction of one side that follows a rectangle with `cornerRadius`. Either corner may be
 * square instead, as those of a tab or of the first button in a group are.
 */
function scoreSide(insets: Float32Array, cornerRadius: number, tolerance: number): number {
  const [startRadius = 0, endRadius = 0] = [insets[1], insets.at(-2)].map((inset = 0) =>
    inset <= tolerance ? 0 : cornerRadius,
  );
  let matchCount = 0;
  insets.forEach((inset, index) => {
    const radius = index < insets.length / 2 ? startRadius : endRadius;
    const cornerOffset = Math.max(radius - Math.min(index, insets.length - 1 - index) - 0.5, 0);
    const distance =
      cornerOffset === 0 ? inset : Math.abs(Math.hypot(cornerOffset, radius - inset) - radius);
    if (distance <= tolerance && inset <= radius + tolerance) matchCount += 1;
  });
  return matchCount / insets.length;
}

export function isRoundedRect(
  component: Component,
  pixelsPerPoint: number,
  minMeanFit = MIN_MEAN_FIT,
): boolean {
  const sides = measureInsets(component);
  const maxRadius = Math.min(component.bounds.w, component.bounds.h) / 2;
  return CORNER_RADII.some((radius) => {
    const radiusPx = Math.min(radius * pixelsPerPoint, maxRadius);
    const scores = sides.map((insets) =>
      scoreSide(insets, radiusPx, OUTLINE_TOLERANCE * pixelsPerPoint),
    );
    const meanScore = scores.reduce((sum, score) => sum + score) / scores.length;
    return meanScore >= minMeanFit && Math.min(...scores) >= MIN_SIDE_FIT;
  });
}

function isSameSurface(first: Rect, second: Rect): boolean {
  const edgeDistances = [
    first.x - second.x,
    first.y - second.y,
    first.x + first.w - second.x - second.w,
    first.y + first.h - second.y - second.h,
  ];
  return edgeDistances.every((distance) => Math.abs(distance) <= HALO_WIDTH);
}

/** True for a round area of one colour. */
function isDisc({ bounds, runs, isEdge }: Component, pixelsPerPoint: number): boolean {
  const size = bounds.h / pixelsPerPoint;
  if (isEdge || size < DISC_SIZE.min || size > DISC_SIZE.max || Math.abs(bounds.w - bounds.h) > 2)
    return false;
  const pixelCount = runs.reduce((count, { start, end }) => count + end - start, 0);
  return Math.abs(pixelCount / getArea(bounds) - Math.PI / 4) <= 0.05;
}

/** The gradient spreads a boundary one pixel to each side. */
export function getOutline({ bounds, isEdge }: Component, pixelsPerPoint: number): Rect {
  return scaleRect(inflateRect(bounds, isEdge ? -1 : 1), 1 / pixelsPerPoint);
}

/** In points. */
interface Shapes {
  /** Buttons, fields, cards and bars: fills and outlines shaped like a rounded rectangle. */
  roundedRects: Rect[];
  /** A disc is listed once for each threshold that finds it. */
  discs: Rect[];
}

export function findShapes(map: GradientMap, pixelsPerPoint: number): Shapes {
  const roundedRects: Rect[] = [];
  const discs: Rect[] = [];
  for (const threshold of GRADIENT_THRESHOLDS) {
    const components = findComponents(map, threshold);
    // Outlines come before fills, so that a bordered control includes its border.
    const candidates = components
      .filter(({ bounds }) => Math.min(bounds.w, bounds.h) >= MIN_SURFACE_SIZE * pixelsPerPoint)
      .sort((first, second) => Number(second.isEdge) - Number(first.isEdge));
    for (const component of candidates) {
      const rect = getOutline(component, pixelsPerPoint);
      const isKnown = roundedRects.some((other) => isSameSurface(other, rect));
      if (!isKnown && isRoundedRect(component, pixelsPerPoint)) roundedRects.push(rect);
    }
    for (const component of components)
      if (isDisc(component, pixelsPerPoint)) discs.push(getOutline(component, pixelsPerPoint));
  }
  return { roundedRects, discs };
}
