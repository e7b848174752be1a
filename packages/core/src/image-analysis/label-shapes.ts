import type { Rect } from "@taptrail/protocol/entities/hotspot";
import { MAX_GLYPH_HEIGHT } from "./glyph-boxes";

const MAX_DIGIT_HEIGHT = 12.5;

export function isText({ w, h }: Rect): boolean {
  return w >= 22 && h >= 6.5 && w > (h > 15 ? 1.9 : 1.5) * h;
}

export function isIcon({ w, h }: Rect): boolean {
  return Math.max(w, h) >= 13 && Math.max(w, h) <= MAX_GLYPH_HEIGHT && (w <= 1.5 * h || h < 6.5);
}

/** An icon that is as low as body text is square, which one or two digits are not. */
export function isToolbarIcon(rect: Rect): boolean {
  if (rect.h > MAX_DIGIT_HEIGHT) return isIcon(rect);
  return rect.h >= 8 && Math.abs(rect.w - rect.h) <= 1;
}

export function isChevron({ w, h }: Rect): boolean {
  return w < 0.7 * h && w > 0.35 * h;
}

/** One of the lines of a menu icon. */
export function isStroke({ w, h }: Rect): boolean {
  return w >= 10 && h <= 3.5;
}
