import { MARK_COLORS } from "../brand/mark-colors";
import type { Point } from "../geometry/rect";
import type { HotspotBox, ScreenLayout } from "./layout";

const { hotspot: MARK_COLOR, halo: HALO_COLOR } = MARK_COLORS;

/** A hotspot with less than this many points in view counts as scrolled away. */
const MIN_VISIBLE_HEIGHT = 8;

/** The look of the reveal, shared by both surfaces. */
export const REVEAL = {
  durationMs: 600,
  /** The flash is at full strength between these fractions of its duration. */
  holdStart: 0.08,
  holdEnd: 0.65,
  markRadius: 6,
  fillColor: `${MARK_COLOR}3d`,
  /** White on both sides of the blue line keeps it visible on blue and on dark artwork. */
  outline: `inset 0 0 0 2px ${MARK_COLOR}, inset 0 0 0 3px ${HALO_COLOR}99, 0 0 0 1.5px ${HALO_COLOR}`,
  rippleSize: 64,
  rippleStartScale: 0.25,
} as const;

/** A swipe's mark holds this arrow, on a disc. The path points left in a 24-unit box. */
export const SWIPE_ARROW = {
  size: 44,
  path: "M17 12H7m4.5-4.5L7 12l4.5 4.5",
  color: HALO_COLOR,
  discColor: MARK_COLOR,
  discOutline: `0 0 0 2px ${HALO_COLOR}`,
};

export type Edge = "top" | "bottom";

/** The edges of the body beyond which hotspots are scrolled out of view. */
export function listGlowingEdges(layout: ScreenLayout, scrollOffset: number): Edge[] {
  const visibleTop = scrollOffset + layout.headerHeight + MIN_VISIBLE_HEIGHT;
  const visibleBottom =
    scrollOffset + layout.frameHeight - layout.footerHeight - MIN_VISIBLE_HEIGHT;
  const rects = layout.boxes.filter((box) => box.region === "body").map((box) => box.rect);
  const edges: Edge[] = [];
  if (scrollOffset >= 1 && rects.some(({ y, h }) => y + h < visibleTop)) edges.push("top");
  if (scrollOffset <= layout.maxScrollOffset - 1 && rects.some(({ y }) => y > visibleBottom))
    edges.push("bottom");
  return edges;
}

/**
 * The corner of a swipe's arrow, relative to its hotspot: at the edge where the finger starts, in
 * the middle of the part that is in view.
 */
export function getArrowPosition(
  layout: ScreenLayout,
  scrollOffset: number,
  { hotspot, region, rect }: HotspotBox,
): Point {
  const { size } = SWIPE_ARROW;
  const margin = Math.min(size / 3, (rect.w - size) / 2);
  const frameTop = (region === "body" ? scrollOffset : 0) - rect.y;
  const centerY = (Math.max(frameTop, 0) + Math.min(frameTop + layout.frameHeight, rect.h)) / 2;
  return {
    x: hotspot.trigger === "swipe-left" ? rect.w - size - margin : margin,
    y: centerY - size / 2,
  };
}

/** A box shadow for an element that covers the body, between the bars. */
export function getGlowShadow(edge: Edge): string {
  const sign = edge === "top" ? "" : "-";
  return `inset 0 ${sign}1.5px 0 ${HALO_COLOR}, inset 0 ${sign}5px 0 ${MARK_COLOR}, inset 0 ${sign}6px 0 ${HALO_COLOR}99, inset 0 ${sign}52px 32px -32px ${MARK_COLOR}99`;
}
