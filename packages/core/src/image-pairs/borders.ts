import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, getCenter, type Point } from "../geometry/rect";
import { translateRect } from "../geometry/rect-math";
import { inflateRect } from "../image-analysis/box-math";
import { scorePatch, type ImagePair } from "./correlation";
import { listKeypointsIn, sampleEvenly } from "./feature-map";
import type { GrayImage } from "./gray-image";

/** How far from its control's border the side of a hand-drawn rectangle may be. */
const BORDER_SEARCH_RADIUS = 6;
const MIN_BORDER_CONTRAST = 4;
const MIN_CONTRAST_RATIO = 0.4;
const MAX_CONTENT_KEYPOINT_COUNT = 200;
const SAMPLE_COUNT = 12;
/** Keeps the keypoints of rounded corners out of a control's content. */
const CONTENT_INSET = 0.22;
const MAX_GROWTH = { x: 3, y: 1.8 };

type Axis = "x" | "y";

/** A range of coordinates on one axis. */
interface Span {
  start: number;
  end: number;
}

/** A family of parallel lines: each is at one coordinate of `axis`, and covers `span` on the other. */
export interface LineScan {
  image: GrayImage;
  axis: Axis;
  span: Span;
}

/** The luminance step that runs along the whole line at `position`, or 0 where it is interrupted. */
function getBorderContrast({ image, axis, span }: LineScan, position: number): number {
  const { width, height, pixels } = image;
  const [stride, length] = axis === "x" ? [1, width] : [width, height];
  const [crossStride, crossLength] = axis === "x" ? [width, height] : [1, width];
  if (position < 1 || position > length - 2) return 0;
  let minStep = Infinity;
  let maxStep = -Infinity;
  for (let sample = 0; sample <= SAMPLE_COUNT; sample++) {
    const crossPosition = Math.round(
      span.start + ((span.end - span.start) * sample) / SAMPLE_COUNT,
    );
    const index = position * stride + clamp(crossPosition, 0, crossLength - 1) * crossStride;
    const step = (pixels[index + stride] ?? 0) - (pixels[index - stride] ?? 0);
    minStep = Math.min(minStep, step);
    maxStep = Math.max(maxStep, step);
  }
  return minStep > 0 ? minStep : Math.min(maxStep, 0);
}

interface Border {
  position: number;
  contrast: number;
}

/** The strongest border within `radius` of `center`. */
export function findBorderNear(
  scan: LineScan,
  center: number,
  radius = BORDER_SEARCH_RADIUS,
): Border | null {
  let border: Border | null = null;
  for (let position = Math.round(center - radius); position <= center + radius; position++) {
    const contrast = getBorderContrast(scan, position);
    if (Math.abs(contrast) > Math.abs(border?.contrast ?? 0)) border = { position, contrast };
  }
  return border && Math.abs(border.contrast) >= MIN_BORDER_CONTRAST ? border : null;
}

/** Accepts any contrast, so that a faint border is not lost to rounding or to a new colour. */
export function hasBorderAt(scan: LineScan, position: number): boolean {
  return [-1, 0, 1].some(
    (distance) => getBorderContrast(scan, Math.round(position) + distance) !== 0,
  );
}

/** The first border on the way from `path.start` to `path.end` whose contrast resembles `expected`. */
export function findNextBorder(scan: LineScan, path: Span, expected: Border): Border | null {
  const direction = path.end < path.start ? -1 : 1;
  for (let distance = 0; distance <= Math.abs(path.end - path.start); distance++) {
    const position = Math.round(path.start) + direction * distance;
    if (getBorderContrast(scan, position) / expected.contrast > MIN_CONTRAST_RATIO)
      return findBorderNear(scan, position + direction, 1);
  }
  return null;
}

function getSpan(rect: Rect, axis: Axis): Span {
  return { start: rect[axis], end: rect[axis] + (axis === "x" ? rect.w : rect.h) };
}

/** Scans the middle part of the sides of `rect` that cross `axis`. */
function createSideScan(image: GrayImage, rect: Rect, axis: Axis): LineScan {
  const { start, end } = getSpan(rect, axis === "x" ? "y" : "x");
  const inset = (end - start) * CONTENT_INSET;
  return { image, axis, span: { start: start + inset, end: end - inset } };
}

/** True when `rect` has a border at both of its ends on `axis`. */
export function hasBorders(image: GrayImage, rect: Rect, axis: Axis): boolean {
  const { start, end } = getSpan(rect, axis);
  return [start, end].every(
    (side) => findBorderNear(createSideScan(image, rect, axis), side) !== null,
  );
}

/** A letter's stem or a neighbour's divider passes for a border, so all four sides need one. */
export function isClosedBox(image: GrayImage, rect: Rect): boolean {
  return hasBorders(image, rect, "x") && hasBorders(image, rect, "y");
}

interface MovedControl {
  rect: Rect;
  offset: Point;
  /** The keypoints of its label or icon that moved by `offset`. */
  content: Point[];
}

/** The control's extent on `axis` in the target, when it has a border on both sides in both images. */
function fitSpan(
  pair: ImagePair,
  { rect, offset, content }: MovedControl,
  axis: Axis,
): Span | null {
  const span = getSpan(rect, axis);
  const sourceScan = createSideScan(pair.source, rect, axis);
  const targetScan = createSideScan(pair.target, translateRect(rect, offset), axis);
  const positions = content.map((point) => point[axis] + offset[axis]);
  const maxDistance = (span.end - span.start) * (MAX_GROWTH[axis] - 1);

  function fitSide(side: number, direction: -1 | 1): number | null {
    const border = findBorderNear(sourceScan, side);
    if (!border) return null;
    const expectedPosition = border.position + offset[axis];
    if (hasBorderAt(targetScan, expectedPosition)) return side + offset[axis];
    const start = direction === -1 ? Math.min(...positions) : Math.max(...positions);
    const path = { start, end: expectedPosition + direction * maxDistance };
    const movedBorder = findNextBorder(targetScan, path, border);
    return movedBorder && side + movedBorder.position - border.position;
  }

  const start = fitSide(span.start, -1);
  const end = fitSide(span.end, 1);
  return start === null || end === null || end <= start ? null : { start, end };
}

/** Moves `rect` by `offset`, and resizes it where its control became wider, narrower or taller. */
export function fitRectToBorders(pair: ImagePair, rect: Rect, offset: Point): Rect {
  const movedRect = translateRect(rect, offset);
  if (!isClosedBox(pair.source, rect)) return movedRect;
  const interior = inflateRect(rect, -Math.min(rect.w, rect.h) * CONTENT_INSET);
  const content = sampleEvenly(
    listKeypointsIn(pair.source, interior),
    MAX_CONTENT_KEYPOINT_COUNT,
  ).filter((keypoint) => scorePatch(pair, keypoint, offset) > 0.5);
  const control = { rect, offset, content: content.length > 0 ? content : [getCenter(rect)] };
  const columns = fitSpan(pair, control, "x") ?? getSpan(movedRect, "x");
  const rows = fitSpan(pair, control, "y") ?? getSpan(movedRect, "y");
  return {
    x: columns.start,
    y: rows.start,
    w: columns.end - columns.start,
    h: rows.end - rows.start,
  };
}
