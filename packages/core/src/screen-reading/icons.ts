import { clamp, type Point } from "../geometry/rect";
import type { Glyph } from "./glyphs";

type IconKind = "back" | "close";
type Segment = [x1: number, y1: number, x2: number, y2: number];

interface IconShape {
  kind: IconKind;
  /** The range of width over height. */
  ratios: [number, number];
  /** The strokes, in fractions of the icon's box. */
  segments: Segment[];
}

const MIN_INK_OPACITY = 140;
/** In points. */
const ICON_HEIGHTS = { min: 8, max: 30 };
/** In fractions of the icon's height. */
const STROKE_TOLERANCE = 0.13;
const MIN_MATCHING_FRACTION = 0.93;
const SAMPLE_POSITIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

const ICON_SHAPES: IconShape[] = [
  {
    kind: "back",
    ratios: [0.42, 0.76],
    segments: [
      [0.88, 0.07, 0.12, 0.5],
      [0.12, 0.5, 0.88, 0.93],
    ],
  },
  {
    kind: "back",
    ratios: [0.9, 1.7],
    segments: [
      [0.46, 0.05, 0.06, 0.5],
      [0.06, 0.5, 0.46, 0.95],
      [0.06, 0.5, 0.97, 0.5],
    ],
  },
  {
    kind: "close",
    ratios: [0.92, 1.09],
    segments: [
      [0.05, 0.05, 0.95, 0.95],
      [0.05, 0.95, 0.95, 0.05],
    ],
  },
];

function getSegmentDistance({ x, y }: Point, [x1, y1, x2, y2]: Segment): number {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const position = clamp(((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy), 0, 1);
  return Math.hypot(x - x1 - position * dx, y - y1 - position * dy);
}

/** True when nearly all of `ink` lies on `segments`, and every segment is drawn along its length. */
function matchesSegments(ink: Point[], segments: Segment[], tolerance: number): boolean {
  const matchingInk = ink.filter((point) =>
    segments.some((segment) => getSegmentDistance(point, segment) <= tolerance),
  );
  if (matchingInk.length < MIN_MATCHING_FRACTION * ink.length) return false;
  const samples = segments.flatMap(([x1, y1, x2, y2]) =>
    SAMPLE_POSITIONS.map((position) => ({
      x: x1 + position * (x2 - x1),
      y: y1 + position * (y2 - y1),
    })),
  );
  return samples.every((sample) =>
    ink.some(({ x, y }) => Math.hypot(x - sample.x, y - sample.y) <= tolerance),
  );
}

/** Recognises a left chevron, a left arrow and a cross. */
export function classifyIcon({ w, opacities }: Glyph, pixelsPerPoint: number): IconKind | null {
  const ink: Point[] = [];
  opacities.forEach((opacity, index) => {
    if (opacity >= MIN_INK_OPACITY) ink.push({ x: index % w, y: Math.floor(index / w) });
  });
  const top = ink[0]?.y ?? 0;
  const height = (ink.at(-1)?.y ?? 0) - top;
  const heightPoints = height / pixelsPerPoint;
  if (heightPoints < ICON_HEIGHTS.min || heightPoints > ICON_HEIGHTS.max || w > 3 * height)
    return null;
  const left = Math.min(...ink.map(({ x }) => x));
  const width = Math.max(...ink.map(({ x }) => x)) - left;
  const shape = ICON_SHAPES.find(({ ratios: [minRatio, maxRatio], segments }) => {
    if (width / height < minRatio || width / height > maxRatio) return false;
    const scaledSegments = segments.map(([x1, y1, x2, y2]): Segment => [
      left + x1 * width,
      top + y1 * height,
      left + x2 * width,
      top + y2 * height,
    ]);
    return matchesSegments(ink, scaledSegments, STROKE_TOLERANCE * height);
  });
  return shape?.kind ?? null;
}
