"worklet";

import { formatCoordinates } from "../../geometry/svg-path";
import type { CanvasPoint, CanvasRect } from "../../geometry/canvas-space";

export function formatLinePath(start: CanvasPoint, end: CanvasPoint): string {
  return `M${formatCoordinates(start.left, start.top)}L${formatCoordinates(end.left, end.top)}`;
}

export function formatBoxPath({ left, top, width, height }: CanvasRect, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const right = left + width;
  const bottom = top + height;
  const arc = `A${formatCoordinates(radius, radius)} 0 0 1 `;
  return [
    `M${formatCoordinates(right - radius, top)}${arc}${formatCoordinates(right, top + radius)}`,
    `L${formatCoordinates(right, bottom - radius)}${arc}${formatCoordinates(right - radius, bottom)}`,
    `L${formatCoordinates(left + radius, bottom)}${arc}${formatCoordinates(left, bottom - radius)}`,
    `L${formatCoordinates(left, top + radius)}${arc}${formatCoordinates(left + radius, top)}Z`,
  ].join("");
}
