import { computeGradientMap, type RgbImage } from "./gradient-map";

/** Edges are clipped at this magnitude, so a selected and an unselected tab icon look alike. */
const MAX_EDGE_MAGNITUDE = 40;
const MIN_EDGE_CORRELATION = 0.62;
const COLOR_TOLERANCE = 24;
const MIN_SAME_COLOR_FRACTION = 0.6;

function getEdgeCorrelation(first: RgbImage, second: RgbImage): number {
  const [firstEdges = [], secondEdges = []] = [first, second].map((image) => {
    const edges = Array.from(computeGradientMap(image).magnitudes, (magnitude) =>
      Math.min(magnitude, MAX_EDGE_MAGNITUDE),
    );
    const mean = edges.reduce((sum, edge) => sum + edge, 0) / edges.length;
    return edges.map((edge) => edge - mean);
  });
  const multiply = (left: number[], right: number[]): number =>
    left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
  // The stabilizer makes two regions without edges correlate fully, and one without edges not at all.
  const stabilizer = firstEdges.length;
  return (
    (2 * multiply(firstEdges, secondEdges) + stabilizer) /
    (multiply(firstEdges, firstEdges) + multiply(secondEdges, secondEdges) + stabilizer)
  );
}

function getSameColorFraction(first: RgbImage, second: RgbImage): number {
  const sameValues = first.pixels.filter(
    (value, index) => Math.abs(value - (second.pixels[index] ?? 0)) <= COLOR_TOLERANCE,
  );
  return sameValues.length / first.pixels.length;
}

/** True when two regions of equal size show the same controls, whichever of them is selected. */
export function doRegionsMatch(first: RgbImage, second: RgbImage): boolean {
  return (
    getSameColorFraction(first, second) >= MIN_SAME_COLOR_FRACTION &&
    getEdgeCorrelation(first, second) >= MIN_EDGE_CORRELATION
  );
}
