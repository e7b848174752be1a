import type { Point } from "../geometry/rect";
import type { GrayImage } from "./gray-image";

const WINDOW_RADIUS = 2;
const SUPPRESSION_RADIUS = 2;
/** Low enough for a white card's corner on light grey, and above JPEG noise. */
const MIN_RESPONSE = 150;

/** Per column, the sums of the products of the gradients in the rows of the window. */
interface TensorColumns {
  xx: Int32Array;
  yy: Int32Array;
  xy: Int32Array;
}

function accumulateRow(
  { xx, yy, xy }: TensorColumns,
  { width, pixels }: GrayImage,
  y: number,
  sign: 1 | -1,
): void {
  for (let x = 1; x < width - 1; x++) {
    const index = y * width + x;
    const gradientX = (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0);
    const gradientY = (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0);
    if (gradientX === 0 && gradientY === 0) continue;
    xx[x] = (xx[x] ?? 0) + sign * gradientX * gradientX;
    yy[x] = (yy[x] ?? 0) + sign * gradientY * gradientY;
    xy[x] = (xy[x] ?? 0) + sign * gradientX * gradientY;
  }
}

function sumWindow(columns: Int32Array, centerX: number): number {
  let sum = 0;
  for (let x = centerX - WINDOW_RADIUS; x <= centerX + WINDOW_RADIUS; x++) sum += columns[x] ?? 0;
  return sum;
}

/** The smaller eigenvalue of the structure tensor (Shi and Tomasi). It is 0 on a straight edge. */
function getResponse(columns: TensorColumns, x: number): number {
  const xx = sumWindow(columns.xx, x);
  const yy = sumWindow(columns.yy, x);
  const xy = sumWindow(columns.xy, x);
  return (xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;
}

/** Of equal neighbours, the first in row order is the maximum. */
function isLocalMaximum(responses: Float32Array, width: number, centerIndex: number): boolean {
  const response = responses[centerIndex] ?? 0;
  for (let y = -SUPPRESSION_RADIUS; y <= SUPPRESSION_RADIUS; y++) {
    for (let x = -SUPPRESSION_RADIUS; x <= SUPPRESSION_RADIUS; x++) {
      const index = centerIndex + y * width + x;
      const neighbor = responses[index] ?? 0;
      if (neighbor > response || (neighbor === response && index < centerIndex)) return false;
    }
  }
  return true;
}

/** The corners that are at least `margin` from the edges of `image`, in row order. */
export function findCorners(image: GrayImage, margin: Point): Point[] {
  const { width, height } = image;
  const columns = {
    xx: new Int32Array(width),
    yy: new Int32Array(width),
    xy: new Int32Array(width),
  };
  const responses = new Float32Array(width * height);
  const candidateIndexes: number[] = [];
  for (let y = margin.y - WINDOW_RADIUS; y < margin.y + WINDOW_RADIUS; y++)
    accumulateRow(columns, image, y, 1);
  for (let y = margin.y; y < height - margin.y; y++) {
    accumulateRow(columns, image, y + WINDOW_RADIUS, 1);
    for (let x = margin.x; x < width - margin.x; x++) {
      const response = columns.xx[x] === 0 ? 0 : getResponse(columns, x);
      if (response < MIN_RESPONSE) continue;
      responses[y * width + x] = response;
      candidateIndexes.push(y * width + x);
    }
    accumulateRow(columns, image, y - WINDOW_RADIUS, -1);
  }
  return candidateIndexes
    .filter((index) => isLocalMaximum(responses, width, index))
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}
