import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { getVisibleRect } from "../camera/frame";
import { clampRect } from "../geometry/rect";
import type { CanvasLayout } from "./camera";
import type { CanvasRect } from "../geometry/canvas-space";

/** A typical button, in viewport points. */
const DEFAULT_SIZE = { width: 160, height: 48 };

/** The rectangle of a hotspot that is added without a pointer: a button in the middle of the view. */
export function createDefaultRect(frame: CanvasRect, layout: CanvasLayout): Rect {
  const { canvas, obscuredHeight, image, viewport } = layout;
  const visibleRect = getVisibleRect(frame, { ...canvas, height: canvas.height - obscuredHeight });
  const w = DEFAULT_SIZE.width / viewport.width;
  const h = (DEFAULT_SIZE.height * image.width) / (viewport.width * image.height);
  return clampRect({
    x: visibleRect.x + (visibleRect.w - w) / 2,
    y: visibleRect.y + (visibleRect.h - h) / 2,
    w,
    h,
  });
}
