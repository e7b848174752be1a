import type { Hotspot, Rect } from "@taptrail/protocol/entities/hotspot";
import { clamp, clampRect, type Size } from "./rect";

interface RectTransfer {
  source: Size;
  target: Size;
  anchor: Hotspot["anchor"];
}

/**
 * Maps `rect` onto `target` at the same distance from the `anchor` edge, scaled by width.
 * The whole of one image maps to the whole of the other.
 */
export function transferRect(rect: Rect, { source, target, anchor }: RectTransfer): Rect {
  if (rect.w === 1 && rect.h === 1) return clampRect(rect);
  const scale = (source.height * target.width) / (source.width * target.height);
  const y = anchor === "top" || scale === 1 ? rect.y * scale : 1 - (1 - rect.y) * scale;
  return clampRect({ x: rect.x, y, w: rect.w, h: rect.h * scale });
}

export type ScreenRegion = "header" | "body" | "footer";

interface ScreenBars {
  height: number;
  headerPx: number;
  footerPx: number;
}

/** Moves `rect` the least distance that takes it off the header and the footer of `screen`. */
export function keepOffBars(rect: Rect, screen: ScreenBars): Rect {
  if (getRectRegion(rect, screen) === "body") return rect;
  const top = screen.headerPx / screen.height;
  const bottom = 1 - screen.footerPx / screen.height;
  const h = Math.min(rect.h, bottom - top);
  return { x: rect.x, y: clamp(rect.y, top, Math.max(bottom - h, top)), w: rect.w, h };
}

/** The region that holds the centre of `rect`. */
export function getRectRegion(rect: Rect, screen: ScreenBars): ScreenRegion {
  const centerPx = (rect.y + rect.h / 2) * screen.height;
  if (centerPx < screen.headerPx) return "header";
  return centerPx > screen.height - screen.footerPx ? "footer" : "body";
}
