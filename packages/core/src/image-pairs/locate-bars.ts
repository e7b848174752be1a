import { findBorderNear, findNextBorder, hasBorderAt, type LineScan } from "./borders";
import type { ImagePair } from "./correlation";
import { listKeypointsIn } from "./feature-map";
import type { GrayImage } from "./gray-image";
import { matchByContent } from "./match-rect";

/** A bar's innermost row of controls, in points. Its boundary moves with that row. */
const ROW_HEIGHT = 32;
const ROW_PADDING = 4;
/** Limits the search for the boundary of a bar that grew. */
const MAX_GROWTH = 2.5;
const MAX_TOTAL_HEIGHT = 0.9;

/** In fractions of the image height. */
export interface BarFractions {
  header: number;
  footer: number;
}

/** A bar's boundary runs from edge to edge, which a card's or a banner's does not. */
function createBoundaryScan(image: GrayImage): LineScan {
  return { image, axis: "y", span: { start: 1, end: image.width - 2 } };
}

/** `direction` leads from the bar into the body: 1 for the header, -1 for the footer. */
function locateBar(pair: ImagePair, fraction: number, direction: 1 | -1): number {
  if (fraction === 0) return 0;
  const { source, target } = pair;
  /** Converts a distance from the bar's edge of `image` to a y coordinate, and back. */
  const flip = (image: GrayImage, value: number): number =>
    direction === 1 ? value : image.height - value;
  const height = fraction * source.height;
  const bar = { x: 0, y: direction === 1 ? 0 : source.height - height, w: source.width, h: height };
  const contentDepth = listKeypointsIn(source, bar)
    .map(({ y }) => flip(source, y))
    .filter((depth) => depth < height - ROW_PADDING)
    .reduce((max, depth) => Math.max(max, depth), 0);

  const rowEnds = [contentDepth + ROW_PADDING, contentDepth - ROW_HEIGHT].map((depth) =>
    flip(source, depth),
  );
  const match = matchByContent(pair, {
    ...bar,
    y: Math.min(...rowEnds),
    h: ROW_HEIGHT + ROW_PADDING,
  });
  const matchedHeight = match ? flip(target, flip(source, height) + match.offset.y) : height;
  const movedHeight =
    matchedHeight > 0 && matchedHeight < MAX_GROWTH * height ? matchedHeight : height;

  const border = findBorderNear(createBoundaryScan(source), flip(source, height));
  if (!border) return movedHeight / target.height;
  const borderOffset = border.position - flip(source, height);
  const targetScan = createBoundaryScan(target);
  if (hasBorderAt(targetScan, flip(target, movedHeight) + borderOffset))
    return movedHeight / target.height;
  const path = {
    start: flip(target, contentDepth + movedHeight - height),
    end: flip(target, MAX_GROWTH * height),
  };
  const movedBorder = findNextBorder(targetScan, path, border);
  return (
    (movedBorder ? flip(target, movedBorder.position - borderOffset) : movedHeight) / target.height
  );
}

/** The heights of `bars` in the target, or null when they would leave it no body. */
export function locateBars(pair: ImagePair, bars: BarFractions): BarFractions | null {
  const header = Math.max(locateBar(pair, bars.header, 1), 0);
  const footer = Math.max(locateBar(pair, bars.footer, -1), 0);
  return header + footer < MAX_TOTAL_HEIGHT ? { header, footer } : null;
}
