import type { CanvasPoint, CanvasRect } from "../canvas-space";

/** Both painters take SVG path data. Rounding keeps it short. */
function formatPoint(left: number, top: number): string {
  return `${Math.round(left * 10) / 10} ${Math.round(top * 10) / 10}`;
}

export function formatLinePath(start: CanvasPoint, end: CanvasPoint): string {
  return `M${formatPoint(start.left, start.top)}L${formatPoint(end.left, end.top)}`;
}

export function formatBoxPath({ left, top, width, height }: CanvasRect, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const right = left + width;
  const bottom = top + height;
  const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
  return [
    `M${formatPoint(right - radius, top)}${arc}${formatPoint(right, top + radius)}`,
    `L${formatPoint(right, bottom - radius)}${arc}${formatPoint(right - radius, bottom)}`,
    `L${formatPoint(left + radius, bottom)}${arc}${formatPoint(left, bottom - radius)}`,
    `L${formatPoint(left, top + radius)}${arc}${formatPoint(left + radius, top)}Z`,
  ].join("");
}
