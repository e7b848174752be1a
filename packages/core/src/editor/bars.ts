"worklet";

import type { Edit } from "@taptrail/protocol/edits";
import type { Screen } from "@taptrail/protocol/entities/screen";
import { clamp } from "../geometry/rect";

export const BARS = ["headerPx", "footerPx"] as const;

/** A fixed bar, identified by its field of `Screen`. */
export type Bar = (typeof BARS)[number];

export type BarHeights = Partial<Record<Bar, number>>;

export const BAR_LABELS: Record<Bar, string> = { headerPx: "Header", footerPx: "Footer" };

/** The body that a dragged handle leaves, as a fraction of the image's shorter side. */
const MIN_BODY_FRACTION = 0.15;

/** The bar's inner edge, as a fraction of the image's height. */
export function getBarEdge(screen: Screen, bar: Bar): number {
  const fraction = screen[bar] / screen.height;
  return bar === "headerPx" ? fraction : 1 - fraction;
}

export function getMaxBarHeight(screen: Screen, bar: Bar): number {
  const otherBarPx = bar === "headerPx" ? screen.footerPx : screen.headerPx;
  const minBodyPx = Math.ceil(Math.min(screen.width, screen.height) * MIN_BODY_FRACTION);
  return Math.max(screen.height - otherBarPx - minBodyPx, screen[bar]);
}

/** The height that puts the bar's inner edge at the image fraction `edge`. */
export function getBarHeightAt(screen: Screen, bar: Bar, edge: number): number {
  const fraction = bar === "headerPx" ? edge : 1 - edge;
  return clamp(Math.round(fraction * screen.height), 0, getMaxBarHeight(screen, bar));
}

/**
 * Gives `targets` the `heights` of `source`, scaled by image width. A target on which they would
 * leave no body gets no edit.
 */
export function buildBarEdits(
  source: Screen,
  heights: BarHeights,
  targets: readonly Screen[],
): Edit[] {
  return targets.flatMap((target): Edit[] => {
    const payload: BarHeights = {};
    for (const bar of BARS) {
      const heightPx = heights[bar];
      if (heightPx !== undefined)
        payload[bar] = Math.round((heightPx * target.width) / source.width);
    }
    const { headerPx, footerPx } = { ...target, ...payload };
    const isUnchanged = headerPx === target.headerPx && footerPx === target.footerPx;
    if (isUnchanged || headerPx + footerPx >= target.height) return [];
    return [{ op: "update", entity: "screen", id: target.id, payload }];
  });
}
