import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, containsPoint, getCenter, type Point } from "../../geometry/rect";
import { getOverlap } from "../../geometry/rect-math";
import { getColorDistance } from "../../image-analysis/color-distance";
import { CHANNEL_COUNT, type Pixels } from "../pixels";
import { findColor, findDominantColor, mixColors, readColor, WHITE, type Color } from "./colors";

/** Colour distances: within one surface, and of text on a surface. */
const MAX_SURFACE_DISTANCE = 12;
const MIN_INK_DISTANCE = 90;
/** With a smaller share of its border on flat surfaces, a hole counts as part of a photo. */
const MIN_FLAT_BORDER_SHARE = 0.7;
/** In points. A shadow cannot be measured on a photo, so this much is erased, and then faded out. */
const PHOTO_SHADOW_EXTENT = 10;
const PHOTO_FADE_WIDTH = 5;
/** The higher it is, the narrower the band in which two reflections blend. */
const REFLECTION_FALLOFF = 3;

/** An element to erase. All lengths are in pixels of the bitmap. */
export interface ErasedElement {
  rect: Rect;
  radius: number;
  shadowExtent: number;
  pixelsPerPoint: number;
}

/** The colours just outside both ends of a row or column. Undefined outside the bitmap. */
type LineEnds = (Color | undefined)[];

interface Border {
  rowEnds: LineEnds[];
  columnEnds: LineEnds[];
  background: Color;
}

/** A side of the hole, beyond which the bitmap has `depth` pixels in `direction`. */
interface Mirror {
  axis: "x" | "y";
  position: number;
  direction: 1 | -1;
  depth: number;
}

/** Returns red, green, blue and alpha, or null to leave the pixel uncovered. */
type PixelShader = (point: Point) => Color | null;

function getHole({ width, height }: Pixels, { x, y, w, h }: Rect, extent: number): Rect {
  const hole = { x: x - extent, y: y - extent, w: w + 2 * extent, h: h + 2 * extent };
  return getOverlap(hole, { x: 0, y: 0, w: width, h: height });
}

function readBorder(pixels: Pixels, { x: left, y: top, w, h }: Rect): Border {
  const rowEnds = Array.from({ length: h }, (_, row) =>
    [left - 1, left + w].map((x) => findColor(pixels, { x, y: top + row })),
  );
  const columnEnds = Array.from({ length: w }, (_, column) =>
    [top - 1, top + h].map((y) => findColor(pixels, { x: left + column, y })),
  );
  const colors = [...rowEnds, ...columnEnds].flat().filter((color) => color !== undefined);
  return { rowEnds, columnEnds, background: findDominantColor(colors) };
}

/** The colour between two opposite neighbours of the hole, if they lie on one surface. */
function bridgeColors([first, second]: LineEnds = [], weight = 0): Color | undefined {
  if (!first || !second || getColorDistance(first, second) > MAX_SURFACE_DISTANCE) return undefined;
  return mixColors(first, second, weight);
}

function isFlatBorder({ rowEnds, columnEnds, background }: Border): boolean {
  const lines = [...rowEnds, ...columnEnds];
  const flatFlags = lines.flatMap((ends) =>
    ends
      .filter((color) => color !== undefined)
      .map((color) => Boolean(bridgeColors(ends) ?? bridgeColors([color, background]))),
  );
  return flatFlags.filter(Boolean).length >= MIN_FLAT_BORDER_SHARE * flatFlags.length;
}

/** Continues rows and columns across `hole`. Text that lies in the element's shadow stays. */
function createSurfaceShader(pixels: Pixels, hole: Rect, border: Border, rect: Rect): PixelShader {
  const outline = { x: rect.x - 3, y: rect.y - 3, w: rect.w + 5, h: rect.h + 5 };
  return (point) => {
    const [column, row] = [point.x - hole.x, point.y - hole.y];
    const color =
      bridgeColors(border.rowEnds[row], column / hole.w) ??
      bridgeColors(border.columnEnds[column], row / hole.h) ??
      border.background;
    const isInk = getColorDistance(color, readColor(pixels, point.x, point.y)) >= MIN_INK_DISTANCE;
    return !isInk || containsPoint(outline, point) ? [...color, 255] : null;
  };
}

/** Folds `distance` back and forth, so that it stays within 0 and `length`. */
function foldDistance(distance: number, length: number): number {
  return length - Math.abs((distance % (2 * length)) - length);
}

/** The mean colour distance between the two ends of `lines`. A missing end counts as the most. */
function getMeanMismatch(lines: LineEnds[]): number {
  const distances = lines.map(([first, second]) => {
    if (first && second) return getColorDistance(first, second);
    return first || second ? 255 : Infinity;
  });
  return distances.reduce((sum, distance) => sum + distance, 0) / lines.length;
}

/** The two sides of `hole` between which the photo changes least, such as along a horizon. */
function listMirrors(pixels: Pixels, hole: Rect): Mirror[] {
  const { rowEnds, columnEnds } = readBorder(pixels, hole);
  const axis = getMeanMismatch(rowEnds) <= getMeanMismatch(columnEnds) ? "x" : "y";
  const [extent, bitmapExtent] = axis === "x" ? [hole.w, pixels.width] : [hole.h, pixels.height];
  const end = hole[axis] + extent;
  const mirrors: Mirror[] = [
    { axis, position: hole[axis], direction: -1, depth: hole[axis] },
    { axis, position: end, direction: 1, depth: bitmapExtent - end },
  ];
  return mirrors.filter(({ depth }) => depth > 0);
}

/** Blends the reflections of `point` in `mirrors`, by how near each mirror is. */
function blendReflections(pixels: Pixels, mirrors: Mirror[], point: Point): Color {
  let color = WHITE;
  let totalWeight = 0;
  for (const { axis, position, direction, depth } of mirrors) {
    const distance = Math.abs(point[axis] + 0.5 - position);
    const source = position + direction * foldDistance(distance, depth);
    const reflection =
      axis === "x" ? readColor(pixels, source, point.y) : readColor(pixels, point.x, source);
    const weight = (depth / distance) ** REFLECTION_FALLOFF;
    totalWeight += weight;
    color = mixColors(color, reflection, weight / totalWeight);
  }
  return color;
}

function getDistanceToOutline({ rect, radius }: ErasedElement, { x, y }: Point): number {
  const center = getCenter(rect);
  const offsetX = Math.max(Math.abs(x - center.x) - rect.w / 2 + radius, 0);
  const offsetY = Math.max(Math.abs(y - center.y) - rect.h / 2 + radius, 0);
  return Math.hypot(offsetX, offsetY) - radius;
}

function drawPatch({ width, height }: Pixels, hole: Rect, shadePixel: PixelShader): Pixels {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let y = hole.y; y < hole.y + hole.h; y++) {
    for (let x = hole.x; x < hole.x + hole.w; x++) {
      const color = shadePixel({ x, y });
      if (color) data.set(color.map(Math.round), (y * width + x) * CHANNEL_COUNT);
    }
  }
  return { width, height, data };
}

/** Reflects the surroundings into the element's outline, which keeps a photo's texture. */
function createPhotoPatch(pixels: Pixels, element: ErasedElement): Pixels {
  const extent = Math.round(PHOTO_SHADOW_EXTENT * element.pixelsPerPoint);
  const fadeWidth = PHOTO_FADE_WIDTH * element.pixelsPerPoint;
  const hole = getHole(pixels, element.rect, extent);
  const mirrors = listMirrors(pixels, hole);
  return drawPatch(pixels, hole, (point) => {
    const opacity = clamp(1 - (getDistanceToOutline(element, point) - extent) / fadeWidth, 0, 1);
    return opacity > 0 ? [...blendReflections(pixels, mirrors, point), 255 * opacity] : null;
  });
}

/** A bitmap of the size of `pixels` that covers `element` and its shadow. */
export function createPatch(pixels: Pixels, element: ErasedElement): Pixels {
  const hole = getHole(pixels, element.rect, element.shadowExtent);
  const border = readBorder(pixels, hole);
  return isFlatBorder(border)
    ? drawPatch(pixels, hole, createSurfaceShader(pixels, hole, border, element.rect))
    : createPhotoPatch(pixels, element);
}
