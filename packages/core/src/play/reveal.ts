import { MARK_COLORS } from "../brand/mark-colors";
import type { ScreenLayout } from "./layout";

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
  glowHeight: 48,
  glowStops: `${HALO_COLOR} 0%, ${HALO_COLOR} 3%, ${MARK_COLOR} 3%, ${MARK_COLOR} 9%, ${MARK_COLOR}80 9%, ${MARK_COLOR}00 100%`,
} as const;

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

/** The glow's position in the frame and its CSS gradient. */
export function layOutGlow(layout: ScreenLayout, edge: Edge): { top: number; gradient: string } {
  const isTop = edge === "top";
  return {
    top: isTop ? layout.headerHeight : layout.frameHeight - layout.footerHeight - REVEAL.glowHeight,
    gradient: `linear-gradient(to ${isTop ? "bottom" : "top"}, ${REVEAL.glowStops})`,
  };
}
