import { clamp, type Size } from "../geometry/rect";
import type { Pixels } from "../play/pixels";
import { getThumbnailCoverage } from "./renditions";

const COLUMN_COUNT = 48;
/**
 * The pixels that are averaged into one value, which evens out the platforms' scaling filters.
 * Rows are finer than columns, because content mostly moves vertically.
 */
const CELL_SIZE = { width: 4, height: 2 };
/** Clipping makes a recoloured edge equal the original. */
const MAX_EDGE_MAGNITUDE = 24;
const NOISE_MAGNITUDE = 2;
const MIN_ROW_DETAIL = 12;
/** Rows of unrelated text with the same margins reach the first value, and equal rows the second. */
const ROW_SIMILARITY_RANGE = { min: 0.55, max: 0.8 };
export const COLOR_GRID_SIZE = { width: 8, height: 16 };
const COLOR_WEIGHT = 0.1;

interface SignatureRow {
  /** The luminance steps between neighbouring columns. */
  edges: number[];
  detail: number;
}

/** A summary of the part of an image that its thumbnail shows. */
export interface ImageSignature {
  /** Without the blank ones. */
  rows: SignatureRow[];
  /** Per column, the sum of its rising edges, and then of its falling ones. */
  profile: number[];
  colors: number[];
}

/** The size to which the thumbnail's part of `image` is scaled before `computeSignature`. */
export function getSignatureSize(image: Size): Size {
  const aspectRatio = (image.height * getThumbnailCoverage(image)) / image.width;
  const width = COLUMN_COUNT * CELL_SIZE.width;
  return { width, height: Math.ceil(width * aspectRatio) };
}

function getCellLuminance({ width, data }: Pixels, column: number, row: number): number {
  let sum = 0;
  for (let y = row * CELL_SIZE.height; y < (row + 1) * CELL_SIZE.height; y++) {
    for (let x = column * CELL_SIZE.width; x < (column + 1) * CELL_SIZE.width; x++) {
      const index = 4 * (y * width + x);
      sum += ((data[index] ?? 0) + 2 * (data[index + 1] ?? 0) + (data[index + 2] ?? 0)) / 4;
    }
  }
  return sum / (CELL_SIZE.width * CELL_SIZE.height);
}

function computeRow(pixels: Pixels, row: number): SignatureRow {
  const values = Array.from({ length: COLUMN_COUNT }, (_, column) =>
    getCellLuminance(pixels, column, row),
  );
  const edges = values.slice(1).map((value, index) => {
    const step = value - (values[index] ?? 0);
    return Math.abs(step) <= NOISE_MAGNITUDE
      ? 0
      : clamp(step, -MAX_EDGE_MAGNITUDE, MAX_EDGE_MAGNITUDE);
  });
  return { edges, detail: edges.reduce((sum, edge) => sum + Math.abs(edge), 0) };
}

/** RGB values on a coarse grid. A placeholder has enough pixels for it. */
export function sampleColors({ width, height, data }: Pixels): number[] {
  const { width: columnCount, height: rowCount } = COLOR_GRID_SIZE;
  return Array.from({ length: columnCount * rowCount }).flatMap((_, cell) => {
    const x = Math.floor((((cell % columnCount) + 0.5) * width) / columnCount);
    const y = Math.floor(((Math.floor(cell / columnCount) + 0.5) * height) / rowCount);
    return [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];
  });
}

export function computeSignature(pixels: Pixels): ImageSignature {
  const rowCount = Math.floor(pixels.height / CELL_SIZE.height);
  const rows = Array.from({ length: rowCount }, (_, row) => computeRow(pixels, row)).filter(
    ({ detail }) => detail >= MIN_ROW_DETAIL,
  );
  const profile = [1, -1].flatMap((sign) =>
    Array.from({ length: COLUMN_COUNT - 1 }, (_, x) =>
      rows.reduce((sum, { edges }) => sum + Math.max(sign * (edges[x] ?? 0), 0), 0),
    ),
  );
  return { rows, profile, colors: sampleColors(pixels) };
}

function sumDifferences(first: number[], second: number[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++)
    sum += Math.abs((first[index] ?? 0) - (second[index] ?? 0));
  return sum;
}

/** Higher for more similar images. Far cheaper than `compareSignatures`, and less exact. */
export function compareProfiles(first: ImageSignature, second: ImageSignature): number {
  return -sumDifferences(first.profile, second.profile);
}

/** From 0 to 1. */
export function compareColors(first: number[], second: number[]): number {
  return 1 - sumDifferences(first, second) / (255 * first.length);
}

/** The detail that two rows have in common, up to the sum of both. */
function measureSharedDetail(first: SignatureRow, second: SignatureRow): number {
  const detail = first.detail + second.detail;
  const { min, max } = ROW_SIMILARITY_RANGE;
  if (Math.abs(first.detail - second.detail) > (1 - min) * detail) return 0;
  const difference = sumDifferences(first.edges, second.edges);
  return detail * clamp((1 - difference / detail - min) / (max - min), 0, 1);
}

/** Aligns the rows as a diff aligns lines, so that inserted content costs only its own detail. */
function compareRows(firstRows: SignatureRow[], secondRows: SignatureRow[]): number {
  let totals = new Float32Array(secondRows.length + 1);
  for (const firstRow of firstRows) {
    const previousTotals = totals;
    totals = new Float32Array(previousTotals.length);
    for (const [index, secondRow] of secondRows.entries()) {
      const alignedTotal = (previousTotals[index] ?? 0) + measureSharedDetail(firstRow, secondRow);
      totals[index + 1] = Math.max(
        alignedTotal,
        totals[index] ?? 0,
        previousTotals[index + 1] ?? 0,
      );
    }
  }
  const totalDetail = [...firstRows, ...secondRows].reduce((sum, row) => sum + row.detail, 0);
  return (totals[secondRows.length] ?? 0) / Math.max(totalDetail, 1);
}

/** From 0 to 1. Colour only breaks ties, so plain images are never similar. */
export function compareSignatures(first: ImageSignature, second: ImageSignature): number {
  return (
    (1 - COLOR_WEIGHT) * compareRows(first.rows, second.rows) +
    COLOR_WEIGHT * compareColors(first.colors, second.colors)
  );
}
