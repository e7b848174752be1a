import { MARK_COLORS } from "../brand/mark-colors";
import type { PixelPoint } from "../geometry/rect";
import type { Shape } from "./page-model";

export const BADGE_SIZE = 15;

export interface Badge {
  label: string;
  color: string;
}

/** The numbered disc that ties a hotspot's outline to its entry in the link list. */
export function layoutBadge({ label, color }: Badge, center: PixelPoint, size: number): Shape[] {
  const fontSize = size * Math.min(0.56, 1.25 / label.length);
  return [
    {
      type: "rect",
      box: { x: center.x - size / 2, y: center.y - size / 2, width: size, height: size },
      radius: size / 2,
      fill: { color },
      stroke: { color: MARK_COLORS.halo, width: size / 15 },
    },
    {
      type: "text",
      text: label,
      x: center.x,
      baseline: center.y + fontSize * 0.36,
      fontSize,
      color: MARK_COLORS.halo,
      isBold: true,
      anchor: "middle",
    },
  ];
}
