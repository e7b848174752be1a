"worklet";

/** A coordinate pair of SVG path data. Rounding keeps it short. */
export function formatCoordinates(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}
