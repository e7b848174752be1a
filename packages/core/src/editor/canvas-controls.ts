"worklet";

import { getBarEdge, type Bar } from "./bars";
import { getContentArea } from "./camera";
import type { CanvasRect } from "../geometry/canvas-space";
import type { Scene } from "./scene";

export const BAR_HANDLE = { height: 26, gripWidth: 26, labelledWidth: 112, gap: 6 };
const SCROLL_THUMB = { width: 20, minHeight: 56 };

export interface BarHandle extends CanvasRect {
  /** False where the margin beside the image has room only for the grip. */
  hasLabel: boolean;
}

/** The handle sits left of the image, and stays on the canvas when the image is zoomed past it. */
export function getBarHandle(
  { screen, frame }: Pick<Scene, "screen" | "frame">,
  bar: Bar,
): BarHandle {
  const { height, gripWidth, labelledWidth, gap } = BAR_HANDLE;
  const hasLabel = frame.left >= labelledWidth + 2 * gap;
  const width = hasLabel ? labelledWidth : gripWidth;
  return {
    left: Math.max(frame.left - gap - width, gap / 2),
    top: frame.top + getBarEdge(screen, bar) * frame.height - height / 2,
    width,
    height,
    hasLabel,
  };
}

interface ScrollThumb extends CanvasRect {
  /** The distance that the image moves for each point that the thumb moves. */
  scrollRatio: number;
}

/** Null while the image's whole height is in view. */
export function getScrollThumb({ layout, frame }: Scene): ScrollThumb | null {
  const area = getContentArea(layout);
  const height = Math.max((area.height * area.height) / frame.height, SCROLL_THUMB.minHeight);
  const thumbRange = area.height - height;
  if (thumbRange < 1) return null;
  const scrollRatio = (frame.height - area.height) / thumbRange;
  return {
    left: layout.canvas.width - SCROLL_THUMB.width,
    top: area.top + (area.top - frame.top) / scrollRatio,
    width: SCROLL_THUMB.width,
    height,
    scrollRatio,
  };
}
